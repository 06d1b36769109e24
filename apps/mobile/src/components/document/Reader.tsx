import { rangesOverlap, type TextRange } from '@gistling/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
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

/** The document's paragraphs. With a passage, the list opens there and marks it. */
export function Reader({ passage, visit }: ReaderProps): ReactElement {
  const document = useOpenDocument();
  const blocks = useMemo(() => readingBlocks(document), [document]);
  const list = useRef<FlashListRef<TextRange>>(null);
  const index = passage ? blocks.findIndex((block) => block.end > passage.start) : -1;

  function bringPassageUp(): void {
    const block = blocks[index];
    const height = block && list.current?.getLayout(index)?.height;
    if (!passage || !block || !height) return;
    const share = Math.max(0, passage.start - block.start) / (block.end - block.start);
    void list.current?.scrollToIndex({
      index,
      viewOffset: share * height - LEAD_IN,
      animated: false,
    });
  }

  return (
    <FlashList
      key={visit}
      ref={list}
      tabIndex={0}
      data={blocks}
      initialScrollIndex={Math.max(0, index)}
      onLoad={bringPassageUp}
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
