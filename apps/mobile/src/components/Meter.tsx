import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/palette';
import { corner, type Hue } from '../theme/tokens';

interface MeterProps {
  label: string;
  value: number;
  total: number;
  hue?: Hue;
  /** Thin and white, for a coloured card. */
  onDeep?: boolean;
}

export function Meter({ label, value, total, hue = 'violet', onDeep }: MeterProps): ReactElement {
  const palette = usePalette();
  const track = onDeep
    ? { height: 6, backgroundColor: palette.shade }
    : { height: 10, backgroundColor: palette.track };
  const backgroundColor = onDeep ? palette.onDeep : palette[hue].base;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.bar, track]}
    >
      <View
        style={[styles.bar, { width: `${total && (100 * value) / total}%`, backgroundColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: '100%', borderRadius: corner.pill, overflow: 'hidden' },
});
