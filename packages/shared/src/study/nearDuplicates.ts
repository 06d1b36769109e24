// Tells a reworded question from a different one. One changed word can change the fact asked for
// ("mitosis", "meiosis"), so a share of common words is not enough.

const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}';
const TERM = new RegExp(`[${UNSPACED}\\p{Sm}]|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+`, 'gu');
const OPTIONAL_VOWEL_MARKS = /[\u0591-\u05bd\u0640\u064b-\u0652]/g;

/** Articles, copulas and "what": wording that may differ freely. Other languages compare strictly. */
const FILLERS = new Set(
  `a an the is are was were do does did what which of s following main
  der die das den dem des ein eine einer ist sind welche welcher welches
  le la les un une est sont que qu ce quel quelle de du el los las una es son qué cuál
  что такое это ما ماذا هو هي 什 么 是 的 吗 呢 何 は と で す か`.split(/\s+/),
);
/** Terms that change the question by being there: numbers, single letters or signs, negations. */
const DECISIVE = /\p{N}|^.$|^[ivx]+$|^(?:not?|non|never|except|nicht|kein\p{L}*|pas|не|لا|غير)$/u;
const SHARED_TERMS = 0.75;

function termsOf(text: string): string[] {
  const plain = text.normalize('NFKC').toLowerCase().replace(OPTIONAL_VOWEL_MARKS, '');
  const terms = plain.replace(/-(?= ?\d)/g, '−').match(TERM) ?? [plain.trim()];
  const telling = terms.filter((term) => !FILLERS.has(term));
  // A plural is the same term.
  return (telling.length > 0 ? telling : terms).map((term) => term.replace(/(\p{L}{3})s$/u, '$1'));
}

/** "Celsius to Fahrenheit" and "Fahrenheit to Celsius" have the same terms. */
function swapsTwoTerms(a: string[], b: string[]): boolean {
  return a.length === b.length && a.filter((term, index) => term !== b[index]).length === 2;
}

/** A text prepared once, for comparing with many others. */
export interface Wording {
  terms: string[];
  distinct: Set<string>;
}

export function wordingOf(text: string): Wording {
  const terms = termsOf(text);
  return { terms, distinct: new Set(terms) };
}

export function isSameWording(a: Wording, b: Wording): boolean {
  const [{ distinct: fewer }, { distinct: more }] =
    a.distinct.size <= b.distinct.size ? [a, b] : [b, a];
  return (
    fewer.size >= more.size * SHARED_TERMS &&
    [...fewer].every((term) => more.has(term)) &&
    [...more].every((term) => fewer.has(term) || !DECISIVE.test(term)) &&
    !swapsTwoTerms(a.terms, b.terms)
  );
}

/** Whether two question prompts or card fronts ask the same thing in nearly the same words. */
export function isNearDuplicate(a: string, b: string): boolean {
  return isSameWording(wordingOf(a), wordingOf(b));
}
