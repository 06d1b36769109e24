import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useStreamedText } from '../../features/actions/useActionStatus';
import { chatSlot } from '../../features/chat/chat';
import type { Message } from '../../features/chat/chatSql';
import { useOpenDocument } from '../../features/documents/documents';
import { Spinner } from '../Loading';
import { MarkdownText } from '../markdown/MarkdownText';
import { Pill } from '../Pill';
import { layout, Row } from '../Stacks';
import { Typography } from '../Typography';
import { Bubble } from './Bubble';

function ArrivingAnswer(): ReactElement {
  const { id, text } = useOpenDocument();
  const arrived = useStreamedText(chatSlot(id));
  return (
    <Bubble kind="answer">
      {arrived ? (
        <MarkdownText markdown={arrived} variant="body" linksFrom={text} />
      ) : (
        <Row>
          <Spinner label="Waiting for the answer" />
          <Typography tone="secondary" style={layout.shrink}>
            Reading the text
          </Typography>
        </Row>
      )}
    </Bubble>
  );
}

interface QuestionBubbleProps {
  message: Message;
  canRetry: boolean;
  onRetry: () => void;
}

/** The learner's message and, while it is being answered, the answer so far. */
export function QuestionBubble({ message, canRetry, onRetry }: QuestionBubbleProps): ReactElement {
  const retry = message.state === 'failed' && (
    <>
      <Typography variant="caption" tone="secondary">
        Not answered
      </Typography>
      <Pill label="Retry" icon={RotateCw} hue="rose" disabled={!canRetry} onPress={onRetry} />
    </>
  );
  return (
    <>
      <Bubble kind="learner" footer={retry}>
        <Typography tone="onDeep" selectable>
          {message.content}
        </Typography>
      </Bubble>
      {message.state === 'sending' && <ArrivingAnswer />}
    </>
  );
}
