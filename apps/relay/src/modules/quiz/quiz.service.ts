// Makes a quiz: gathers fair questions, then deals the right answers out over the four positions.
import { dealRightPlaces, shuffled } from '@gistling/shared';
import type { Service } from '../../services/job';
import { gatherItems } from '../../services/study/gatherItems';
import type { ItemKind } from '../../services/study/itemKind';
import { QUIZ_REMINDER, QUIZ_RULES, writtenQuestion, type WrittenQuestion } from './quiz.prompt';
import { isFairQuestion, readQuestion, rewardsTheLongest, type Question } from './quiz.rules';

export const QUESTIONS: ItemKind<Question, WrittenQuestion> = {
  name: 'questions',
  rules: QUIZ_RULES,
  reminder: QUIZ_REMINDER,
  written: writtenQuestion,
  tokensPerItem: 350,
  withSpares: 1.4,
  noneMeansNoFacts: false,
  read: readQuestion,
  isSound: isFairQuestion,
  isSecondChoice: rewardsTheLongest,
};

export const makeQuiz: Service<'quiz'> = async (request, job) => {
  const questions = await gatherItems(QUESTIONS, request, job);
  const positions = dealRightPlaces(questions.length);
  return {
    questions: questions.map(({ asked, answer, wrong, explanation, source }, index) => {
      const correctIndex = positions[index]!;
      const options = shuffled(wrong).toSpliced(correctIndex, 0, answer);
      return { prompt: asked, options, correctIndex, explanation, source };
    }),
  };
};
