import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanced, completeAnswers, firstRound, reshuffledRound, withAnswer } from './round';

it('a reshuffled round spreads the right answer evenly and keeps answers in stored order', () => {
  const rightAnswers = fc.array(fc.nat(3), { minLength: 3, maxLength: 15 });
  const chance = fc.infiniteStream(fc.noBias(fc.nat(999)));
  const property = fc.property(rightAnswers, chance, (rights, draws) => {
    let round = reshuffledRound(
      rights.map((correctIndex) => ({ correctIndex })),
      () => draws.next().value / 1_000,
    );
    const places = rights.map((right, index) => round.optionOrders[index].indexOf(right));
    const counts = [0, 1, 2, 3].map((place) => places.filter((at) => at === place).length);
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    for (const order of round.optionOrders) expect([...order].sort()).toEqual([0, 1, 2, 3]);

    for (const index of round.questionOrder) round = advanced(withAnswer(round, rights[index]));
    expect(completeAnswers(round)).toEqual(rights);
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});

it('a second tap neither changes an answer nor skips a question', () => {
  const round = firstRound([{ correctIndex: 0 }, { correctIndex: 1 }]);
  expect(advanced(advanced(withAnswer(withAnswer(round, 2), 0)))).toMatchObject({
    answers: [2, null],
    step: 1,
  });
});
