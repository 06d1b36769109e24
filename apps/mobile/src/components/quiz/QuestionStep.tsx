import type { ReactElement } from 'react';
import type { Question, Quiz } from '../../features/quiz/quizSql';
import { changeRound } from '../../features/quiz/quizzes';
import { advanced, withAnswer } from '../../features/quiz/round';
import { useCommand } from '../../features/runtime/hooks';
import { isRightToLeft } from '../../theme/direction';
import { AiLabel } from '../ai/AiLabel';
import { Banner } from '../Banner';
import { PageBody } from '../Page';
import { Pill } from '../Pill';
import { Column, Row } from '../Stacks';
import { StepCounter } from '../StepCounter';
import { Typography } from '../Typography';
import { OptionTile } from './OptionTile';
import { VerdictDock } from './VerdictDock';

interface QuestionStepProps {
  quiz: Quiz;
  question: Question;
  onNewQuiz: () => void;
}

export function QuestionStep({ quiz, question, onNewQuiz }: QuestionStepProps): ReactElement {
  const change = useCommand(changeRound);
  const { documentId, questionCount, round } = quiz;
  const total = quiz.questions.length;
  const given = round.answers[question.position] ?? null;
  const answered = given !== null;

  function verdictOn(option: number): 'right' | 'wrong' | null {
    if (answered && option === question.correctIndex) return 'right';
    return option === given ? 'wrong' : null;
  }

  return (
    <>
      <StepCounter
        noun="Question"
        step={round.step}
        done={round.step + Number(answered)}
        total={total}
      >
        <Pill label="New quiz" onPress={onNewQuiz} />
      </StepCounter>
      <PageBody key={question.id}>
        {round.step === 0 && total < questionCount && (
          <Banner
            kind="info"
            message={`This text gave ${total} good questions, not ${questionCount}.`}
          />
        )}
        <Typography role="heading" variant="lead" testID="prompt">
          {question.prompt}
        </Typography>
        <Column gap="sm">
          {round.optionOrders[question.position]?.map((option, place) => (
            <OptionTile
              key={option}
              letter={'ABCD'.charAt(place)}
              text={question.options[option] ?? ''}
              verdict={verdictOn(option)}
              rightToLeft={isRightToLeft(question.prompt)}
              disabled={answered}
              onPress={() => change(documentId, (current) => withAnswer(current, option))}
            />
          ))}
          <Row>
            <AiLabel />
          </Row>
        </Column>
      </PageBody>
      {answered && (
        <VerdictDock
          question={question}
          right={given === question.correctIndex}
          last={round.step === total - 1}
          onNext={() => change(documentId, advanced)}
        />
      )}
    </>
  );
}
