import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../theme/palette';
import { corner, space, type Hue } from '../theme/tokens';

interface StitchedTileProps {
  /** Null draws it grey, as switched off. */
  hue: Hue | null;
  children: ReactNode;
  faceStyle?: StyleProp<ViewStyle>;
}

/** A tinted patch inside a dashed outline. It grows to fill its parent. */
export function StitchedTile({ hue, children, faceStyle }: StitchedTileProps): ReactElement {
  const palette = usePalette();
  const { base, tint } = hue ? palette[hue] : { base: palette.muted, tint: palette.track };
  return (
    <View style={[styles.stitches, { borderColor: base }]}>
      <View style={[styles.face, { backgroundColor: tint }, faceStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stitches: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.xs,
    borderRadius: corner.large,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.large - 6,
  },
});
