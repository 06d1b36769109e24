import type { ReactElement } from 'react';
import type { Question } from '../../features/quiz/quizSql';
import { SourceLink } from '../ai/SourceLinks';
import { IconBadge } from '../IconBadge';
import { Panel } from '../Panel';
import { Column, Row } from '../Stacks';
import { Typography } from '../Typography';
import { VERDICTS } from './OptionTile';

export function MissedQuestion({
  question,
  given,
}: {
  question: Question;
  given: number;
}): ReactElement {
  const answers = [
    { ...VERDICTS.wrong, text: question.options[given] },
    { ...VERDICTS.right, text: question.options[question.correctIndex] },
  ];
  return (
    <Panel gap="sm" testID="missed-question">
      <Typography variant="strong">{question.prompt}</Typography>
      {answers.map(({ hue, icon, label, text }) => (
        <Row key={label} top>
          <IconBadge icon={icon} hue={hue} size={28} />
          <Column fill gap="none">
            <Typography variant="caption" tone={hue}>
              {label}
            </Typography>
            <Typography>{text}</Typography>
          </Column>
        </Row>
      ))}
      <SourceLink source={question.source} />
    </Panel>
  );
}
