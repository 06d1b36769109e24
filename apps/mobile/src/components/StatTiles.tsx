import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/palette';
import { corner, space, type Hue } from '../theme/tokens';
import { Row } from './Stacks';
import { Typography } from './Typography';

interface Stat {
  label: string;
  value: number | string;
  hue: Hue;
}

export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  const palette = usePalette();
  return (
    <Row wrap>
      {stats.map(({ label, value, hue }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: palette[hue].tint }]}
        >
          <Typography variant="title" tone={hue}>
            {value}
          </Typography>
          <Typography variant="caption" tone="secondary" centred maxFontSizeMultiplier={1.5}>
            {label}
          </Typography>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 64,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: space.md,

    borderRadius: corner.medium,
  },
});
