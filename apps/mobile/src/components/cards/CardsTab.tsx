import { useState, type ReactElement } from 'react';
import type { Card } from '../../features/cards/cardsSql';
import { useDeck } from '../../features/cards/deck';
import { useSession } from '../../features/cards/session';
import { useOpenDocument } from '../../features/documents/documents';
import { Loading } from '../Loading';
import { CardEditor } from './CardEditor';
import { CardStep } from './CardStep';
import { DeckOverview } from './DeckOverview';
import { EmptyDeck } from './EmptyDeck';
import { SessionEnd } from './SessionEnd';

function DeckOrSession({ onEdit }: { onEdit: (card?: Card) => void }): ReactElement {
  const { id } = useOpenDocument();
  const deck = useDeck(id);
  const session = useSession(id);
  if (!deck) return <Loading />;
  if (deck.cards.length === 0) return <EmptyDeck onAdd={onEdit} />;
  if (!session) return <DeckOverview deck={deck} onEdit={onEdit} />;
  const current = deck.cards.find((card) => card.id === session.cardIds[session.marks.length]);
  return current ? (
    <CardStep card={current} session={session} />
  ) : (
    <SessionEnd deck={deck} session={session} />
  );
}

export function CardsTab(): ReactElement {
  const [editing, setEditing] = useState<{ card?: Card }>();
  return (
    <>
      <DeckOrSession onEdit={(card) => setEditing({ card })} />
      {editing && <CardEditor card={editing.card} onClose={() => setEditing(undefined)} />}
    </>
  );
}
