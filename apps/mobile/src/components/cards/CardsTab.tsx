import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import type { Card } from '../../features/cards/cardsSql';
import { deckSlot, useDeck } from '../../features/cards/deck';
import { generateAndStart, useSession } from '../../features/cards/session';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { ActionControl } from '../ai/ActionControl';
import { CoverageNote } from '../ai/CoverageNote';
import { Button } from '../Button';
import { Loading } from '../Loading';
import { Dock, PageBody } from '../Page';
import { Spotlight } from '../Spotlight';
import { CardEditor } from './CardEditor';
import { CardStep } from './CardStep';
import { DeckOverview } from './DeckOverview';
import { SessionEnd } from './SessionEnd';

export function CardsTab(): ReactElement {
  const document = useOpenDocument();
  const deck = useDeck(document.id);
  const session = useSession(document.id);
  const generate = useCommand(generateAndStart);
  const [editing, setEditing] = useState<{ card?: Card }>();
  if (!deck) return <Loading />;

  if (session) {
    const card = deck.cards.find(({ id }) => id === session.cardIds[session.marks.length]);
    return card ? (
      <CardStep card={card} session={session} />
    ) : (
      <SessionEnd deck={deck} session={session} />
    );
  }
  return (
    <>
      {deck.cards.length > 0 ? (
        <DeckOverview deck={deck} onEdit={(card) => setEditing({ card })} />
      ) : (
        <>
          <PageBody>
            <Spotlight
              icon={Layers}
              hue="pink"
              title="Make it stick"
              message="One fact on each card. Those you don’t know yet come back first."
            >
              <CoverageNote />
              <Button label="Add card" icon={Plus} look="bare" onPress={() => setEditing({})} />
            </Spotlight>
          </PageBody>
          <Dock>
            <ActionControl
              slot={deckSlot(document.id)}
              label="Generate"
              icon={Sparkles}
              working="Writing your cards"
              onPress={() => generate(document)}
            />
          </Dock>
        </>
      )}
      {editing && <CardEditor card={editing.card} onClose={() => setEditing(undefined)} />}
    </>
  );
}
