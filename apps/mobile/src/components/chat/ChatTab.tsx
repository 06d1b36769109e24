import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useActionStatus } from '../../features/actions/useActionStatus';
import { ask, chatSlot, clearChat, useMessages } from '../../features/chat/chat';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand, useOnline } from '../../features/runtime/hooks';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { Loading } from '../Loading';
import { Dock, PageBody } from '../Page';
import { Pill } from '../Pill';
import { Spotlight } from '../Spotlight';
import { Row } from '../Stacks';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

const STARTERS = [
  'What are the main points?',
  'Explain this text simply',
  'Which key terms should I know?',
];

export function ChatTab(): ReactElement {
  const document = useOpenDocument();
  const messages = useMessages(document.id);
  const { running, problem, cancel, dismiss } = useActionStatus(chatSlot(document.id));
  const canAsk = useOnline() && !running;
  const send = useCommand(ask);
  const clear = useCommand(clearChat);
  const [clearing, setClearing] = useState(false);
  if (!messages) return <Loading />;

  return (
    <>
      {messages.length > 0 ? (
        <Conversation
          messages={messages}
          canRetry={canAsk}
          onRetry={({ id, content }) => send(document, { content, retryOf: id })}
        />
      ) : (
        <PageBody style={styles.empty}>
          <Spotlight
            icon={MessageCircle}
            hue="emerald"
            title="Ask the text"
            message="Answers come from this document only, each with the passages behind it."
          />
          <Row wrap style={styles.starters}>
            {STARTERS.map((content) => (
              <Pill
                key={content}
                label={content}
                hue="violet"
                disabled={!canAsk}
                onPress={() => send(document, { content })}
              />
            ))}
          </Row>
        </PageBody>
      )}
      <Dock>
        {problem && <Banner kind="problem" message={problem.message} />}
        <Composer
          answering={running}
          onSend={(content, onAccepted) => send(document, { content, onAccepted })}
          onStop={cancel}
        >
          {messages.length > 0 && (
            <IconButton
              label="Clear chat"
              icon={Trash}
              tone="secondary"
              onPress={() => setClearing(true)}
            />
          )}
        </Composer>
      </Dock>
      {clearing && (
        <ConfirmSheet
          title="Clear this chat?"
          message="All its messages are deleted. Cards you made from them stay."
          confirmLabel="Clear"
          onConfirm={() => clear(document.id).then(dismiss)}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ empty: { paddingBottom: 0 }, starters: { rowGap: 0 } });
