import type { ReactElement } from 'react';
import { useSentLog } from '../../features/privacy/useSentLog';
import { counted, formatMoment } from '../../lib/wording';
import { Panel } from '../Panel';
import { Column, layout, Row } from '../Stacks';
import { Typography } from '../Typography';
import { REQUEST_KINDS } from './requestKinds';

const OUTCOMES = {
  sending: { label: 'Under way', tone: 'sky' },
  answered: { label: 'Answered', tone: 'emerald' },
  failed: { label: 'Failed', tone: 'rose' },
  cancelled: { label: 'Cancelled', tone: 'secondary' },
} as const;

export function SentLog(): ReactElement {
  const requests = useSentLog();
  return (
    <Panel>
      <Typography variant="note" tone="secondary">
        {requests?.length === 0
          ? 'Nothing has been sent yet.'
          : 'Your last 50 requests. This list stays on your phone and holds no content or titles.'}
      </Typography>
      {requests?.map(({ id, route, amount, sentAt, outcome }) => (
        <Row key={id} wrap justify="space-between" accessible testID="sent-request">
          <Column gap="none" style={layout.shrink}>
            <Typography variant="label">{`${REQUEST_KINDS[route].title} · ${counted(amount, REQUEST_KINDS[route].unit)}`}</Typography>
            <Typography variant="note" tone="secondary">
              {formatMoment(sentAt)}
            </Typography>
          </Column>
          <Typography variant="label" tone={OUTCOMES[outcome].tone}>
            {OUTCOMES[outcome].label}
          </Typography>
        </Row>
      ))}
    </Panel>
  );
}
