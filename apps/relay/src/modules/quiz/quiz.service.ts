// Makes a quiz: gathers fair questions, then deals the right answers out over the four positions.
import { randomInt } from 'node:crypto';
import type { Service } from '../../services/job';
import { gatherItems } from '../../services/study/gatherItems';
import type { ItemKind } from '../../services/study/itemKind';
import { QUIZ_REMINDER, QUIZ_RULES, writtenQuestion, type WrittenQuestion } from './quiz.prompt';
import { isFairQuestion, readQuestion, rewardsTheLongest, type Question } from './quiz.rules';

const POSITIONS = [0, 1, 2, 3];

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

function shuffled<Value>(values: Value[]): Value[] {
  const left = [...values];
  return values.flatMap(() => left.splice(randomInt(left.length), 1));
}

export const makeQuiz: Service<'quiz'> = async (request, job) => {
  const questions = await gatherItems(QUESTIONS, request, job);
  const turns = shuffled(POSITIONS);
  const positions = shuffled(questions.map((_, index) => turns[index % turns.length]!));
  return {
    questions: questions.map(({ asked, answer, wrong, explanation, source }, index) => {
      const correctIndex = positions[index]!;
      const options = shuffled(wrong).toSpliced(correctIndex, 0, answer);
      return { prompt: asked, options, correctIndex, explanation, source };
    }),
  };
};
