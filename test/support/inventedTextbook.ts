// A seeded text of any length with the build of a textbook: headings at uneven distances, and
// sentences of about 20 words and 130 characters.
import { countWords } from '@gistling/shared';

const SYLLABLES =
  'ba cor del fen gri hal is jun kel lom mar nor os pra qui ros sul tor ul ven'.split(' ');
const PATTERNS = [
  'A * is a structure that carries * from the * to the outer * whenever the * runs low.',
  'When the * meets the *, it releases * and slowly turns into a stable form of *.',
  'Researchers first described the * after they saw how * protects the * against *, even in cold water.',
  'Most * depends on the *, because neither * nor * can store energy for more than a few hours.',
  'The layer between the * and the * is called the *.',
  'Unlike the *, which needs a steady supply of *, the * breaks down * by itself and passes what is left to the * for later use.',
];

/** Whole numbers below a limit, the same ones for the same seed. */
export function seededRandom(seed: number) {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;
  return (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

/** As many whole sentences as fit into `words`. */
export function inventedTextbook(words: number, seed = 1) {
  const below = seededRandom(seed);
  const term = () => Array.from({ length: 3 }, () => SYLLABLES[below(SYLLABLES.length)]).join('');
  const title = '# Life in the deep';
  let text = title;
  for (let left = words - countWords(text); ;) {
    const opensParagraph = text.length === title.length || below(5) === 0;
    const heading = opensParagraph && below(5) === 0 ? `\n\n## The ${term()}` : '';
    const sentence = PATTERNS[below(PATTERNS.length)].replaceAll('*', term);
    const next = heading + (opensParagraph ? '\n\n' : ' ') + sentence;
    left -= countWords(next);
    if (left < 0) return text;
    text += next;
  }
}
