import { rangesOverlap, type TextRange } from '@gistling/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenDocument } from '../../features/documents/documents';
import { readingBlocks } from '../../features/documents/readingBlocks';
import { space } from '../../theme/tokens';
import { Paragraph } from './Paragraph';

/** Leaves a few lines visible above the passage. */
const LEAD_IN = 110;

export interface ReaderProps {
  passage?: TextRange;
  /** Differs each time a passage is asked for, also the same one again. */
  visit?: string;
}

/** First to the paragraph, which gets it measured, then to the place within it. */
async function scrollTo(
  offset: number,
  blocks: TextRange[],
  list: FlashListRef<TextRange>,
): Promise<void> {
  const index = blocks.findIndex(({ end }) => end > offset);
  const block = blocks[index];
  if (!block) return;
  const share = Math.max(0, offset - block.start) / (block.end - block.start);
  for (let pass = 0; pass < 2; pass += 1) {
    const viewOffset = share * (list.getLayout(index)?.height ?? 0) - LEAD_IN;
    await list.scrollToIndex({ index, viewOffset, animated: false });
  }
}

/** The document's paragraphs. With a passage, the list scrolls there and marks it. */
export function Reader({ passage, visit }: ReaderProps): ReactElement {
  const document = useOpenDocument();
  const blocks = useMemo(() => readingBlocks(document), [document]);
  const list = useRef<FlashListRef<TextRange>>(null);
  const [loaded, setLoaded] = useState(false);
  const start = passage?.start;

  useEffect(() => {
    if (loaded && list.current && start !== undefined) void scrollTo(start, blocks, list.current);
  }, [blocks, loaded, start, visit]);

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      // Android would jump to a paragraph that is tapped, since selectable text takes focus.
      scrollsChildToFocus={false}
      data={blocks}
      onLoad={() => setLoaded(true)}
      keyExtractor={({ start }) => String(start)}
      renderItem={({ item }) => (
        <Paragraph
          block={item}
          passage={passage && rangesOverlap(item, passage) ? passage : undefined}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.xxl } });
