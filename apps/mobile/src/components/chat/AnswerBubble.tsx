import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { keepAnswerAsCard } from '../../features/chat/answerCard';
import type { Message } from '../../features/chat/chatSql';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { copyText } from '../../features/toast/copyText';
import { markdownToPlain } from '../../lib/markdown';
import { AiLabel } from '../ai/AiLabel';
import { SourceChip } from '../ai/SourceLinks';
import { Glyph } from '../Glyph';
import { MarkdownText } from '../markdown/MarkdownText';
import { Pill } from '../Pill';
import { layout, Row } from '../Stacks';
import { Typography } from '../Typography';
import { Bubble } from './Bubble';

const CAUTIONS = {
  'not-covered': { icon: SearchX, words: 'Not in this document' },
  unsourced: { icon: TriangleAlert, words: 'No passage of the document backs this' },
};

interface AnswerBubbleProps {
  message: Message;
}

export const AnswerBubble = memo(function AnswerBubble({
  message,
}: AnswerBubbleProps): ReactElement {
  const document = useOpenDocument();
  const copy = useCommand(copyText);
  const keep = useCommand(keepAnswerAsCard);
  const { content, grounding, sources } = message;
  const caution = grounding && grounding !== 'sourced' ? CAUTIONS[grounding] : null;

  const actions = (
    <>
      <Pill label="Copy" icon={Copy} onPress={() => copy(markdownToPlain(content))} />
      {sources.length > 0 && (
        <Pill label="Make a card" icon={Layers} onPress={() => keep(message)} />
      )}
      <AiLabel />
    </>
  );
  return (
    <Bubble kind={caution ? 'aside' : 'answer'} footer={actions}>
      {caution && (
        <Row>
          <Glyph icon={caution.icon} tone="amber" size={16} />
          <Typography variant="label" tone="amber" style={layout.shrink}>
            {caution.words}
          </Typography>
        </Row>
      )}
      <MarkdownText markdown={content} variant="body" linksFrom={document.text} />
      {sources.map((range, index) => (
        <SourceChip key={index} source={range} lines={sources.length > 1 ? 1 : 2} />
      ))}
    </Bubble>
  );
});
