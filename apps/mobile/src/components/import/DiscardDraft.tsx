import { useState, type ReactElement } from 'react';
import { discardDraft } from '../../features/import/draft';
import { useCommand } from '../../features/runtime/hooks';
import { ConfirmSheet } from '../ConfirmSheet';
import { Pill } from '../Pill';

export function DiscardDraft(): ReactElement {
  const discard = useCommand(discardDraft);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Pill label="Discard" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Its text, your edits and any pages you photographed are deleted."
          confirmLabel="Discard draft"
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
