import type { Progress } from '@gistling/shared';
import type { ReactElement } from 'react';
import { Spinner } from './Loading';
import { Meter } from './Meter';
import { Panel } from './Panel';
import { Pill } from './Pill';
import { Column, Row } from './Stacks';
import { Typography } from './Typography';

interface WorkInProgressProps {
  label: string;
  unit: 'Part' | 'Page';
  progress: Progress | undefined;
  onCancel: () => void;
}

export function WorkInProgress({
  label,
  unit,
  progress,
  onCancel,
}: WorkInProgressProps): ReactElement {
  const { done, total } = progress ?? { done: 0, total: 0 };
  return (
    <Panel gap="sm">
      <Row gap="md">
        <Spinner label="Working" />
        <Column fill gap="none" role="status" aria-live="polite">
          <Typography variant="strong">{label}</Typography>
          {total > 1 && (
            <Typography
              variant="note"
              tone="secondary"
            >{`${unit} ${Math.min(done + 1, total)} of ${total}`}</Typography>
          )}
        </Column>
        <Pill label="Cancel" onPress={onCancel} />
      </Row>
      {total > 1 && <Meter label={label} value={done} total={total} />}
    </Panel>
  );
}
