import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Pill } from './Pill';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  /** Whether closing now would lose something typed. */
  changed: boolean;
  /** Resolves to whether it was saved; the sheet closes only then. */
  onSave: () => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function FormSheet({
  title,
  changed,
  onSave,
  onClose,
  children,
  footer,
}: FormSheetProps): ReactElement {
  const [leaving, setLeaving] = useState(false);
  const [saving, setSaving] = useState(false);

  async function save(): Promise<void> {
    setSaving(true);
    if (await onSave()) onClose();
    else setSaving(false);
  }

  return (
    <Sheet title={title} onClose={changed ? () => setLeaving(true) : onClose}>
      {leaving && (
        <Banner kind="warning" message="Your changes are not saved.">
          <Pill label="Discard changes" hue="rose" onPress={onClose} />
        </Banner>
      )}
      {children}
      <Button label="Save" disabled={saving} onPress={save} />
      {footer}
    </Sheet>
  );
}
