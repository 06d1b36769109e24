import type { TextRange } from '@gistling/shared';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenDocument } from '../../features/documents/documents';
import { isMarkdownAt } from '../../features/documents/readingBlocks';
import { readableMarkdown } from '../../lib/markdown';
import { directionStyle } from '../../theme/direction';
import { themedStyles } from '../../theme/palette';
import { readable, space } from '../../theme/tokens';
import { Highlighted } from '../markdown/Highlighted';
import { MarkdownText } from '../markdown/MarkdownText';
import { Typography } from '../Typography';

interface ParagraphProps {
  block: TextRange;
  /** Given only where it reaches into this block. */
  passage?: TextRange;
}

/** A longer passage, such as a summary's section, is marked in the margin instead. */
const LONGEST_HIGHLIGHT = 1_500;

export const Paragraph = memo(function Paragraph({ block, passage }: ParagraphProps): ReactElement {
  const document = useOpenDocument();
  const styles = useStyles();
  const isFrontMatter = block.start === 0 && document.text.startsWith('---\n');
  const isMarkdown = isMarkdownAt(document, block) && !isFrontMatter;
  const inMargin = passage && passage.end - passage.start > LONGEST_HIGHLIGHT;

  // Formulas change length as they are made plain, so the three stretches are converted apart.
  const stretch = (start: number, end: number): string => {
    const raw = document.text.slice(Math.max(start, block.start), Math.min(end, block.end));
    return isMarkdown ? readableMarkdown(raw) : raw;
  };
  const { start, end } = passage ?? { start: block.end, end: block.end };
  const [before, marked] = [stretch(0, start), stretch(start, end)];
  const text = before + marked + stretch(end, block.end);
  const range =
    passage && !inMargin ? { start: before.length, end: before.length + marked.length } : undefined;

  return (
    <View style={styles.paragraph}>
      {inMargin && <View testID="highlight" style={styles.marginMark} />}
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

const useStyles = themedStyles((palette) => ({
  paragraph: { ...readable, paddingHorizontal: space.lg + space.xs, paddingTop: space.lg },
  marginMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.sm,
    width: space.xs,
    backgroundColor: palette.amber.base,
  },
}));
