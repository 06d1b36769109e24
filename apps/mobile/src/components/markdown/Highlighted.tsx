import type { TextRange } from '@gistling/shared';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { usePalette } from '../../theme/palette';

/**
 * Text for use inside a Typography, with the part in `range` marked. The range may reach past
 * either end.
 */
export function Highlighted({ text, range }: { text: string; range?: TextRange }): ReactNode {
  const { highlight, text: color } = usePalette();
  if (!range || range.end <= 0 || range.start >= text.length) return text;
  const start = Math.max(0, range.start);
  return (
    <>
      {text.slice(0, start)}
      <Text testID="highlight" style={{ backgroundColor: highlight, color }}>
        {text.slice(start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  );
}
