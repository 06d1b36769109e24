import { rangesOverlap, type TextRange } from '@gistling/shared';

const CASED = /[\p{Lu}\p{Ll}]/u;

/** The first place where the term stands, passing over those inside a longer word. */
function firstUse(body: string, term: string): TextRange | null {
  for (let start = body.indexOf(term); start >= 0; start = body.indexOf(term, start + 1)) {
    if (CASED.test(body.charAt(start - 1))) continue;
    let end = start + term.length;
    while (CASED.test(body.charAt(end))) end += 1;
    return { start, end };
  }
  return null;
}

/** The body in pieces, of which every second one is the first use of a key term. */
export function splitAtKeyTerms(body: string, terms: readonly string[]): string[] {
  const uses: TextRange[] = [];
  for (const term of terms) {
    const use = firstUse(body, term);
    if (use && !uses.some((other) => rangesOverlap(other, use))) uses.push(use);
  }
  const cuts = uses.sort((a, b) => a.start - b.start).flatMap(({ start, end }) => [start, end]);
  return [0, ...cuts].map((from, index) => body.slice(from, cuts[index]));
}
