import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import type { ActionSlot } from '../../features/actions/action';
import { useActionStatus } from '../../features/actions/useActionStatus';
import { useOnline } from '../../features/runtime/hooks';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Column } from '../Stacks';
import { WorkInProgress } from '../WorkInProgress';
import { AllowanceHint } from './AllowanceHint';

interface ActionControlProps extends ButtonProps {
  slot: ActionSlot;
  /** What the learner reads while it runs. */
  working: string;
  unit?: 'Part' | 'Page';
  free?: boolean;
  /** Further ways on from a failure. */
  remedies?: ReactNode;
}

/**
 * The button of anything that reaches the relay, in all its states: ready, offline, running,
 * failed.
 */
export function ActionControl({
  slot,
  working,
  unit = 'Part',
  free,
  remedies,
  ...button
}: ActionControlProps): ReactElement {
  const { running, progress, problem, cancel } = useActionStatus(slot);
  const online = useOnline();
  if (running)
    return <WorkInProgress label={working} unit={unit} progress={progress} onCancel={cancel} />;
  return (
    <Column gap="sm">
      {problem && (
        <Banner kind="problem" message={problem.message}>
          {remedies}
        </Banner>
      )}
      <Button
        {...button}
        {...(problem?.retryable && { label: 'Retry', icon: RotateCw })}
        disabled={!online || button.disabled}
      />
      <AllowanceHint free={free} />
    </Column>
  );
}
