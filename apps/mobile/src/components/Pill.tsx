import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/palette';
import { corner, space, type Hue } from '../theme/tokens';
import { Glyph } from './Glyph';
import { layout, Row } from './Stacks';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Without a hue the pill is a quiet grey. */
  hue?: Hue;
  hint?: string;
  disabled?: boolean;
}

/** A small action. It looks slim, but its touch area is full size. */
export function Pill({ label, onPress, icon, hue, hint, disabled }: PillProps): ReactElement {
  const palette = usePalette();
  const tone = disabled ? 'muted' : (hue ?? 'secondary');
  const backgroundColor = hue && !disabled ? palette[hue].tint : palette.track;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.pill, { backgroundColor }]}>
        {icon && <Glyph icon={icon} tone={tone} size={15} />}
        <Typography variant="label" tone={tone} style={layout.shrink}>
          {label}
        </Typography>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', alignItems: 'flex-start', maxWidth: '100%' },
  pill: {
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: corner.large,
  },
});
