import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { deleteDocument, renameDocument } from '../../features/documents/documents';
import { titleFault } from '../../features/documents/title';
import type { LibraryEntry } from '../../features/library/librarySql';
import { useCommand } from '../../features/runtime/hooks';
import { ConfirmSheet } from '../ConfirmSheet';
import { Field } from '../Field';
import { FormSheet } from '../FormSheet';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import type { Errand } from './LibraryRow';

function RenameSheet({
  entry,
  onClose,
}: {
  entry: LibraryEntry;
  onClose: () => void;
}): ReactElement {
  const rename = useCommand(renameDocument);
  const [title, setTitle] = useState(entry.title);
  const fault = titleFault(title);
  const save = async (): Promise<boolean> => !fault && rename(entry.id, title);
  return (
    <FormSheet title="Rename" changed={title !== entry.title} onSave={save} onClose={onClose}>
      <Field
        label="Title"
        autoFocus
        returnKeyType="done"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={async () => (await save()) && onClose()}
        error={fault}
      />
    </FormSheet>
  );
}

interface ErrandSheetProps {
  errand: Errand;
  onChange: (errand: Errand | null) => void;
}

/** Renaming or deleting a document, or the menu that leads to both without a gesture. */
export function ErrandSheet({ errand: { kind, entry }, onChange }: ErrandSheetProps): ReactElement {
  const remove = useCommand(deleteDocument);
  const close = (): void => onChange(null);

  if (kind === 'rename') return <RenameSheet entry={entry} onClose={close} />;
  if (kind === 'delete') {
    return (
      <ConfirmSheet
        title="Delete this document?"
        message={`This removes “${entry.title}” from your phone, with its summaries, quizzes, cards and chat.`}
        confirmLabel="Delete"
        onConfirm={() => remove(entry.id)}
        onClose={close}
      />
    );
  }
  return (
    <Sheet title={entry.title} onClose={close}>
      <ListRow
        icon={Pencil}
        hue="violet"
        title="Rename"
        onPress={() => onChange({ kind: 'rename', entry })}
      />
      <ListRow
        icon={Trash}
        hue="rose"
        title="Delete"
        onPress={() => onChange({ kind: 'delete', entry })}
      />
    </Sheet>
  );
}
