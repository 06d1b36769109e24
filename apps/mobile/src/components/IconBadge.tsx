import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/palette';
import type { Hue } from '../theme/tokens';
import { Glyph } from './Glyph';
import { layout } from './Stacks';

interface IconBadgeProps {
  icon: LucideIcon;
  /** Null draws it grey, as switched off. */
  hue: Hue | null;
  size?: number;
}

export function IconBadge({ icon, hue, size = 44 }: IconBadgeProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = hue ? palette[hue].deep : palette.muted;
  return (
    <View
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Glyph icon={icon} tone="onDeep" size={size / 2} />
    </View>
  );
}
