// Rows and columns spaced by the theme's steps.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: StackProps): ReactElement {
  return <View style={[gaps[gap], fill && layout.fill, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  justify?: 'center' | 'space-between' | 'flex-end';
  /** Lines children up along their top edge, not their middle. */
  top?: boolean;
}

export function Row({ gap = 'sm', wrap, justify, top, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        layout.row,
        wrap && layout.wrap,
        top && layout.top,
        { justifyContent: justify },
        style,
      ]}
      {...rest}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])),
);

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
