import type { ReactElement } from 'react';
import { useAttempts } from '../../features/quiz/quizzes';
import { formatMoment } from '../../lib/wording';
import { Panel } from '../Panel';
import { Column, Row } from '../Stacks';
import { Typography } from '../Typography';

const SHOWN = 10;

export function EarlierScores({
  documentId,
  quizId,
}: {
  documentId: string;
  quizId: string;
}): ReactElement | null {
  // The latest attempt is the result on screen.
  const earlier = useAttempts(documentId)?.slice(1, 1 + SHOWN) ?? [];
  if (earlier.length === 0) return null;
  return (
    <>
      <Typography role="heading" variant="heading">
        Earlier scores
      </Typography>
      <Panel>
        {earlier.map((attempt) => (
          <Row key={attempt.id} testID="earlier-score">
            <Column fill gap="none">
              <Typography variant="label">
                {attempt.quizId === quizId ? 'This quiz' : 'An earlier quiz'}
              </Typography>
              <Typography variant="note" tone="secondary">
                {formatMoment(attempt.finishedAt)}
              </Typography>
            </Column>
            <Typography variant="button">{`${attempt.score} / ${attempt.answers.length}`}</Typography>
          </Row>
        ))}
      </Panel>
    </>
  );
}
