import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Card } from '../../features/cards/cardsSql';
import { closeSession, markCard, undoMark } from '../../features/cards/session';
import type { Session } from '../../features/cards/sessionSlice';
import { useCommand } from '../../features/runtime/hooks';
import { space, TOUCH_TARGET } from '../../theme/tokens';
import { AiLabel } from '../ai/AiLabel';
import { SourceChip } from '../ai/SourceLinks';
import { ButtonPair } from '../ButtonPair';
import { Dock, PageBody } from '../Page';
import { Pill } from '../Pill';
import { Row } from '../Stacks';
import { StepCounter } from '../StepCounter';
import { FlipCard } from './FlipCard';

export function CardStep({ card, session }: { card: Card; session: Session }): ReactElement {
  const mark = useCommand(markCard);
  const undo = useCommand(undoMark);
  const close = useCommand(closeSession);
  // Every mark and undo makes a new session object, and so turns the card face up again.
  const [flippedIn, setFlippedIn] = useState<Session>();
  const flipped = flippedIn === session;
  const step = session.marks.length;

  return (
    <>
      <StepCounter noun="Card" step={step} done={step} total={session.cardIds.length}>
        <Pill
          label="Undo"
          icon={Undo2}
          disabled={step === 0}
          onPress={() => undo(card.documentId)}
        />
        <Pill label="All cards" onPress={() => close(card.documentId)} />
      </StepCounter>
      <PageBody style={styles.body}>
        <FlipCard
          card={card}
          side={flipped ? 'back' : 'front'}
          onFlip={() => setFlippedIn(flipped ? undefined : session)}
        />
        {flipped && card.source && <SourceChip source={card.source} lines={3} />}
        <Row style={styles.label}>{card.aiGenerated && <AiLabel />}</Row>
      </PageBody>
      <Dock style={styles.dock}>
        <ButtonPair
          first={{ label: 'Not known', icon: X, hue: 'rose', onPress: () => mark(card, false) }}
          second={{ label: 'Known', icon: Check, hue: 'emerald', onPress: () => mark(card, true) }}
        />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingBottom: 0 },
  label: { minHeight: TOUCH_TARGET, marginTop: -space.sm },
  dock: { paddingTop: 0 },
});
