import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import type { Message } from '../../features/chat/chatSql';
import { space } from '../../theme/tokens';
import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

interface ConversationProps {
  messages: Message[];
  canRetry: boolean;
  onRetry: (message: Message) => void;
}

const NEAR_THE_END = 80;

/** The messages. The list follows a growing answer unless the learner has scrolled up to read. */
export function Conversation({ messages, canRetry, onRetry }: ConversationProps): ReactElement {
  const list = useRef<FlashListRef<Message>>(null);
  const following = useRef(true);
  const lastOffset = useRef(0);
  const asking = messages.at(-1)?.state === 'sending';

  useEffect(() => {
    if (!asking) return;
    following.current = true;
    list.current?.scrollToEnd({ animated: false });
  }, [asking]);

  function follow(): void {
    if (following.current) list.current?.scrollToEnd({ animated: false });
  }

  function noteScroll({
    contentOffset: { y },
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    if (contentSize.height - layoutMeasurement.height - y < NEAR_THE_END) following.current = true;
    else if (y < lastOffset.current) following.current = false;
    lastOffset.current = y;
  }

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      scrollsChildToFocus={false}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      renderItem={({ item }) =>
        item.role === 'user' ? (
          <QuestionBubble message={item} canRetry={canRetry} onRetry={() => onRetry(item)} />
        ) : (
          <AnswerBubble message={item} />
        )
      }
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      onContentSizeChange={follow}
      onLayout={follow}
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.sm } });
