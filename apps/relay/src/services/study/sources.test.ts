import { expect, test } from 'vitest';
import { numberSentences } from '../numberedText';
import { sourceOf } from './sources';

const text = `Not sent. Bees live in hives. A bee dances longer when food is farther away.
  Other bees then fly there. Wax makes up the comb. Queens lay eggs. Drones have no sting.`;
const sent = numberSentences([{ start: 0, text }]).slice(1);
const fact = {
  asked: "What does the length of a bee's dance show?",
  answer: 'How far away food is',
};

test.each([
  ['the sentence that states it', [3], [3]],
  ['neighbours in any order', [4, 2, 2], [2, 3, 4]],
  ['the better of two that lie far apart', [7, 3], [3]],
  ['a sentence that was not sent', [1, 3], undefined],
  ['a sentence on the same subject', [2], undefined],
  ['a sentence on another subject', [6], undefined],
  ['no sentence', [], undefined],
])('naming %s', (_, named, numbers) => {
  expect(sourceOf(fact, named, sent)?.map(({ number }) => number)).toEqual(numbers);
});
