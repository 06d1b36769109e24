import { CHAT_QUESTION_CHARS } from '@gistling/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnsentText } from '../../features/chat/useUnsentText';
import { useOpenDocument } from '../../features/documents/documents';
import { useOnline } from '../../features/runtime/hooks';
import { counted } from '../../lib/wording';
import { corner } from '../../theme/tokens';
import { AllowanceHint } from '../ai/AllowanceHint';
import { TextBox } from '../Field';
import { IconButton } from '../IconButton';
import { Row } from '../Stacks';
import { Typography } from '../Typography';

const COUNT_DOWN_FROM = 100;

interface ComposerProps {
  answering: boolean;
  /** `onAccepted` empties the input; until then the text is safe there. */
  onSend: (content: string, onAccepted: () => void) => void;
  onStop: () => void;
  /** A button before the input. */
  children: ReactNode;
}

export function Composer({ answering, onSend, onStop, children }: ComposerProps): ReactElement {
  const online = useOnline();
  const [typed, setTyped] = useUnsentText(useOpenDocument().id);
  const left = CHAT_QUESTION_CHARS - typed.length;
  return (
    <>
      <Row style={styles.row}>
        {children}
        <TextBox
          aria-label="Ask about this document"
          placeholder="Ask a question"
          multiline
          maxLength={CHAT_QUESTION_CHARS}
          value={typed}
          onChangeText={setTyped}
          style={styles.input}
        />
        {answering ? (
          <IconButton label="Stop" icon={Square} filled onPress={onStop} />
        ) : (
          <IconButton
            label="Send"
            icon={ArrowUp}
            filled
            disabled={!online || !typed.trim()}
            onPress={() => onSend(typed, () => setTyped(''))}
          />
        )}
      </Row>
      {online && left <= COUNT_DOWN_FROM ? (
        <Typography
          variant="caption"
          tone={left === 0 ? 'rose' : 'secondary'}
          centred
          aria-live="polite"
        >
          {`${counted(left, 'character')} left`}
        </Typography>
      ) : (
        <AllowanceHint />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { flex: 1, maxHeight: 140, borderRadius: corner.large },
});
