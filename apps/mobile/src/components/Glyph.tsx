import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/palette';
import { colourOf, type Tone } from './Typography';

interface GlyphProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon in a palette colour. Screen readers skip it; its control carries the name. */
export function Glyph({ icon: Icon, tone = 'text', size = 20 }: GlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <Icon size={size} strokeWidth={2.25} color={colourOf(usePalette(), tone)} />
    </View>
  );
}
