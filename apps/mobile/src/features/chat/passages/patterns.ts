// What a question's term is looked up as: itself, its stem, and its parts.
import { gramsOf, isIdeographic, isUnspaced } from './terms';

/** In a pattern, the beginning or end of a term. */
export const EDGE = '\n';

const AFFIXES = [
  // English, German and the Romance languages
  /(?<=...)(?:ations?|ions?|ings?|ungen|ung|ie[sd]|ed|ly|e[mnr]|[aeo]s|(?<!s)s|[aeioy])$/,
  // Russian
  /(?<=...)(?:[аяыи]ми|[ое]го|[ое]му|[аеиоуыя][вемхюяи]|[аеиоуыьюя])$/,
  // Arabic
  /^(?:[وف]?(?:[بك]?ال|لل)(?=..)|و(?=...))/,
  /(?<=...)(?:ها|ان|ات|ون|ين|يه|ه|ي|ا)$/,
  // Hindi
  /(?<=..)(?:ियों|ियां|ों|ें|[ािीुूेो])$/,
  // Korean
  /(?<=.)(?:에서|으로|이란|[은는을를의에])$|(?<=..)[이가란와과로]$/,
];
const ARABIC = /\p{sc=Arabic}/u;
const HANGUL = /\p{sc=Hangul}/u;

/** From this length a stem is telling enough to count inside a compound. */
const FREE_STEM_CHARS = 6;
const SHORTEST_STEM_CHARS = 3;
const PART_CHARS = 4;

/** The term without a common inflection. Rough on purpose: what follows a stem is not compared. */
export function stemOf(term: string): string {
  return AFFIXES.reduce((stem, affix) => stem.replace(affix, ''), term);
}

export function exactPattern(term: string): string {
  return EDGE + term + EDGE;
}

/** Matches the term's other forms too. */
export function stemPattern(term: string): string {
  if (isUnspaced(term)) return term;
  const stem = stemOf(term);
  if (HANGUL.test(stem)) return EDGE + stem;
  if (stem.length < SHORTEST_STEM_CHARS) return exactPattern(term);
  // Arabic joins articles and prepositions to the front of a word.
  return stem.length >= FREE_STEM_CHARS || ARABIC.test(stem) ? stem : EDGE + stem;
}

/** Overlapping pieces, which still match after a typo, a derivation or another compound. */
export function partPatterns(term: string): string[] {
  if (isUnspaced(term)) return isIdeographic(term) ? [...term] : [];
  return HANGUL.test(term) ? gramsOf(term, 2) : gramsOf(exactPattern(term), PART_CHARS);
}

/** A pattern for two neighbouring terms, and what the token before it must match, if anything. */
export function pairPatterns(first: string, second: string): [pattern: string, after?: string] {
  const inOneRun = isIdeographic(first) && first.endsWith(second.charAt(0));
  return inOneRun ? [first + second.slice(1)] : [stemPattern(second), stemPattern(first)];
}
