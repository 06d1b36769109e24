import { useState, type ReactElement } from 'react';
import { useActionStatus } from '../../features/actions/useActionStatus';
import { useOpenDocument } from '../../features/documents/documents';
import { quizSlot, useLatestQuiz } from '../../features/quiz/quizzes';
import { Loading } from '../Loading';
import { QuestionStep } from './QuestionStep';
import { QuizSetup } from './QuizSetup';
import { ScoreReport } from './ScoreReport';

export function QuizTab(): ReactElement {
  const { id } = useOpenDocument();
  const quiz = useLatestQuiz(id);
  const { running, problem, dismiss } = useActionStatus(quizSlot(id));
  /** The quiz that the learner has left to set up a new one. */
  const [leftQuizId, setLeftQuizId] = useState<string>();

  if (quiz === undefined) return <Loading />;
  if (quiz === null || quiz.id === leftQuizId || running || problem) {
    const resume = (): void => {
      dismiss();
      setLeftQuizId(undefined);
    };
    return <QuizSetup onResume={quiz && !running ? resume : undefined} />;
  }

  const onNewQuiz = (): void => setLeftQuizId(quiz.id);
  const question = quiz.questions[quiz.round.questionOrder[quiz.round.step] ?? -1];
  if (!question) return <ScoreReport quiz={quiz} onNewQuiz={onNewQuiz} />;
  return <QuestionStep quiz={quiz} question={question} onNewQuiz={onNewQuiz} />;
}
