import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Card } from '../../features/cards/cardsSql';
import { addOwnCard, deleteCard, editCard } from '../../features/cards/deck';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Field } from '../Field';
import { FormSheet } from '../FormSheet';

export function CardEditor({ card, onClose }: { card?: Card; onClose: () => void }): ReactElement {
  const document = useOpenDocument();
  const add = useCommand(addOwnCard);
  const edit = useCommand(editCard);
  const remove = useCommand(deleteCard);
  const [front, setFront] = useState(card?.front ?? '');
  const [back, setBack] = useState(card?.back ?? '');
  const [checked, setChecked] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const sides = { front: front.trim(), back: back.trim() };

  async function save(): Promise<boolean> {
    setChecked(true);
    if (!sides.front || !sides.back) return false;
    return card ? edit(card.id, sides) : add(document.id, sides);
  }

  const deletion =
    card &&
    (deleting ? (
      <ButtonPair
        first={{ label: 'Keep card', look: 'tinted', onPress: () => setDeleting(false) }}
        second={{
          label: 'Delete',
          hue: 'rose',
          onPress: async () => (await remove(card.id)) && onClose(),
        }}
      />
    ) : (
      <Button label="Delete card" icon={Trash} look="bare" onPress={() => setDeleting(true)} />
    ));

  return (
    <FormSheet
      title={card ? 'Edit card' : 'Add card'}
      changed={sides.front !== (card?.front ?? '') || sides.back !== (card?.back ?? '')}
      onSave={save}
      onClose={onClose}
      footer={deletion}
    >
      <Field
        label="Front"
        multiline
        value={front}
        onChangeText={setFront}
        error={checked && !sides.front ? 'Write a question or a term.' : null}
      />
      <Field
        label="Back"
        multiline
        value={back}
        onChangeText={setBack}
        error={checked && !sides.back ? 'Write the answer.' : null}
      />
    </FormSheet>
  );
}
