import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { themedStyles } from '../theme/palette';
import { corner } from '../theme/tokens';
import { Glyph } from './Glyph';
import { layout } from './Stacks';
import { Touchable } from './Touchable';
import type { Tone } from './Typography';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: Tone;
  /** A violet disc, for a main action. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'text',
  filled,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[layout.centre, filled && styles.disc, disabled && styles.off]}
    >
      <Glyph icon={icon} size={22} tone={filled ? 'onDeep' : tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: { width: 48, height: 48, borderRadius: corner.pill, backgroundColor: palette.violet.deep },
  off: { opacity: 0.35 },
}));
