// The rules of one pass through a quiz.
import { dealRightPlaces, shuffled } from '@gistling/shared';
import type { QuizRound } from '../../lib/db/schema';

interface Keyed {
  correctIndex: number;
}

const OPTIONS = [0, 1, 2, 3];

/** A new quiz runs in its stored order, which follows the text. */
export function firstRound(questions: readonly Keyed[]): QuizRound {
  return {
    questionOrder: questions.map((_, index) => index),
    optionOrders: questions.map(() => OPTIONS),
    answers: questions.map(() => null),
    step: 0,
  };
}

/** Questions and options in a new order, with the right answer spread evenly over the four places. */
export function reshuffledRound(questions: readonly Keyed[], random = Math.random): QuizRound {
  const round = firstRound(questions);
  const places = dealRightPlaces(questions.length, random);
  return {
    ...round,
    questionOrder: shuffled(round.questionOrder, random),
    optionOrders: questions.map(({ correctIndex }, index) => {
      const order = shuffled(
        OPTIONS.filter((option) => option !== correctIndex),
        random,
      );
      order.splice(places[index] ?? 0, 0, correctIndex);
      return order;
    }),
  };
}

/** Answers the question on screen. The first answer stands. */
export function withAnswer(round: QuizRound, option: number): QuizRound {
  const current = round.questionOrder[round.step];
  return {
    ...round,
    answers: round.answers.map((given, index) => (index === current ? (given ?? option) : given)),
  };
}

/** Moves on, once the question on screen is answered. */
export function advanced(round: QuizRound): QuizRound {
  return { ...round, step: round.answers.filter((given) => given !== null).length };
}

export function completeAnswers({ answers }: QuizRound): number[] | null {
  return answers.every((given) => given !== null) ? answers : null;
}

export function missedIn<Question extends Keyed>(
  questions: readonly Question[],
  answers: readonly (number | null)[],
): { question: Question; given: number }[] {
  return questions.flatMap((question, index) => {
    const given = answers[index] ?? null;
    return given === null || given === question.correctIndex ? [] : [{ question, given }];
  });
}
