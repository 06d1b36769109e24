// Sentence boundaries in any script. Hermes has no Intl.Segmenter, and both sides must agree.
import { trimRange, type TextRange } from './ranges';
import { offsetAfterWords } from './words';

const LONGEST_WORDS = 120;
const LONGEST_CHARS = 1_200;
/** A shorter line was ended on purpose, not wrapped by an editor. */
const WRAPPED_LINE_CHARS = 45;

const CLOSERS = `["'”“’»«)\\]」』）*_]{0,4}`;
const CANDIDATE = new RegExp(
  `[.!?…؟۔।॥։።។။]${CLOSERS}(?:\\[\\d{1,3}\\]){0,6}(?=\\s)|[。！？]+${CLOSERS.replace('“', '')}|\\n`,
  'g',
);
const ABBREVIATION =
  /(?:^|[\s(.])(?:\p{L}|Mrs?|Ms|Dr|Prof|St|Mt|Sra?|Jr|Figs?|Eqs?|No|Nr|Vol|Abb|Kap|vs|al|ca|cf|pp|approx|bzw|vgl|ggf|sog)\.$/u;
const CASED_END = /[\p{Lu}\p{Ll}]\.$/u;
const LIST_NUMBER = /^[\s#]*\d{1,3}(?:\.\d{1,3})*\.$/;
const GERMAN_ORDINAL = /(?:^|\s)(?:[aiAI]m|vom|zum|de[rsmn]|das|bis) \d{1,2}\.$/;
const LOWER_CASE_NEXT = /^[^\S\n]*\p{Ll}+(?![\p{L}\p{N}])/u;
const OWN_LINE = /^[^\S\n]*(?:#{1,6} |\||```|\$\$)| \| /;
const NEW_BLOCK = /^[^\S\n]*(?:\n|$|[-*+•▪◦–>] |\d{1,3}[.)] )/;

function endsLine(line: string, next: string): boolean {
  if (OWN_LINE.test(line) || OWN_LINE.test(next) || NEW_BLOCK.test(next)) return true;
  return line.length < WRAPPED_LINE_CHARS && !LOWER_CASE_NEXT.test(next);
}

function endsSentence(line: string, mark: string, next: string): boolean {
  if (/^[。！？]/.test(mark)) return true;
  if (LOWER_CASE_NEXT.test(next)) return false;
  if (mark !== '.') return true;
  const tail = line.slice(-24);
  if (ABBREVIATION.test(tail) && CASED_END.test(tail)) return false;
  return !GERMAN_ORDINAL.test(tail) && !(tail === line && LIST_NUMBER.test(line));
}

/** Where to cut a run that never ends: after a clause, else at a space, else at the limit. */
function cutPoint(run: string): number {
  if (run.length <= LONGEST_WORDS) return run.length;
  const window = run.slice(0, LONGEST_CHARS).replace(/[\ud800-\udbff]$/, '');
  const limit = offsetAfterWords(window, LONGEST_WORDS);
  if (run.length - limit <= 4) return run.length;
  const half = Math.floor(limit / 2);
  const secondHalf = window.slice(half, limit);
  const upToPause = /^[^]*(?:[,;:،]\s|[，；、])/.exec(secondHalf) ?? /^[^]*\s/.exec(secondHalf);
  return upToPause ? half + upToPause[0].length : limit;
}

function* pieces(text: string, start: number, end: number): Generator<TextRange> {
  for (let from = start; from < end;) {
    // A bounded slice: Hermes copies each one, which would make a long run quadratic.
    const cut = from + cutPoint(text.slice(from, Math.min(end, from + 2 * LONGEST_CHARS)));
    const piece = trimRange(text, from, cut);
    if (piece) yield piece;
    from = cut;
  }
}

/**
 * The text's sentences in order; together they hold everything but white space. A heading, list
 * item or table row counts as a sentence, and a run without punctuation is cut into several.
 */
export function* sentencesOf(text: string): Generator<TextRange> {
  let start = 0;
  let lineStart = 0;
  for (const { 0: mark, index } of text.matchAll(CANDIDATE)) {
    const end = index + mark.length;
    const line = text.slice(Math.max(lineStart, end - LONGEST_CHARS), end);
    const next = text.slice(end, end + 32);
    if (mark === '\n') lineStart = end;
    if (mark === '\n' ? endsLine(line, next) : endsSentence(line, mark, next)) {
      yield* pieces(text, start, end);
      start = end;
    }
  }
  yield* pieces(text, start, text.length);
}
