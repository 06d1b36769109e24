import { plainFormulas, type TextRange } from '@gistling/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenDocument } from '../../features/documents/documents';
import { isMarkdownAt } from '../../features/documents/readingBlocks';
import { directionStyle } from '../../theme/direction';
import { readable, space } from '../../theme/tokens';
import { Highlighted } from '../markdown/Highlighted';
import { MarkdownText } from '../markdown/MarkdownText';
import { Typography } from '../Typography';

interface ParagraphProps {
  block: TextRange;
  /** Given only where it reaches into this block. */
  passage?: TextRange;
}

export const Paragraph = memo(function Paragraph({ block, passage }: ParagraphProps): ReactElement {
  const document = useOpenDocument();
  const isMarkdown = isMarkdownAt(document, block);

  // Formulas change length as they are made plain, so the three stretches are converted apart.
  const stretch = (start: number, end: number): string => {
    const raw = document.text.slice(Math.max(start, block.start), Math.min(end, block.end));
    return isMarkdown ? plainFormulas(raw) : raw;
  };
  const { start, end } = passage ?? { start: block.end, end: block.end };
  const [before, marked] = [stretch(0, start), stretch(start, end)];
  const text = before + marked + stretch(end, block.end);
  const range = passage && { start: before.length, end: before.length + marked.length };

  return (
    <View style={styles.paragraph}>
      {isMarkdown ? (
        <MarkdownText markdown={text} variant="reading" linksFrom={text} highlight={range} />
      ) : (
        <Typography selectable variant="reading" style={directionStyle(text)}>
          <Highlighted text={text} range={range} />
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  paragraph: { ...readable, paddingHorizontal: space.lg + space.xs, paddingTop: space.lg },
});
