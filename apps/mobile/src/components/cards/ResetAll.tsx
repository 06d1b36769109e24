import { useState, type ReactElement } from 'react';
import { resetAll } from '../../features/cards/session';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

export function ResetAll(): ReactElement {
  const { id } = useOpenDocument();
  const reset = useCommand(resetAll);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label="Reset all" look="bare" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Reset all cards?"
          message="Every card becomes new again. The cards themselves stay."
          confirmLabel="Reset"
          onConfirm={() => reset(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
