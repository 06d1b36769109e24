// Takes the sentence numbers out of what the model wrote, in the forms that models drift into.
import { plainFormulas } from '@gistling/shared';

/** "[3-40]" points at no passage in particular, so only its beginning counts. */
const LONGEST_SPAN = 4;

const DIGIT_ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];
const DIGITS = `[${DIGIT_ZEROS.map((zero) => String.fromCharCode(zero, 0x2d, zero + 9)).join('')}]{1,5}`;
const DASH = '[-–—~]';
const NUMBERS = `${DIGITS}(?: ?(?:[,;，、،&]|${DASH}|,? ?and) ?${DIGITS}){0,20}`;
const LABEL =
  '(?:sentences?|sources?|see|sätze|satz|quellen?|fuentes?|frases?|phrases?|источники?|المصدر|来源|句子)';
const BRACKET =
  `(?:\\\\?[[【［⟦]){1,2} ?(?:${LABEL}:? ?|[\\^#S]|REF\\])?${NUMBERS}` +
  `(?:\\[/REF|†\\w{0,12})? ?(?:\\\\?[\\]】］⟧]){1,2}`;
const BRACKETS = `${BRACKET}(?:(?:[,;，、،]|${DASH})? ?${BRACKET}){0,40}`;
const CITATION = [
  `[(（](?:${LABEL}[:：]? ?)?${BRACKETS}[)）]`,
  `[(（]sentences? ${NUMBERS}[)）]`,
  `\\n\\s{0,4}[*_]{0,2}${LABEL}[*_]{0,2} ?[:：][*_]{0,2} ?${BRACKETS}\\.?`,
  `\\*\\*${BRACKETS}\\*\\*`,
  BRACKETS,
].join('|');

const CODE_OR_CITATION = new RegExp(
  `(${/```[^]*?(?:```|$)|`[^`\n]+`|\\sqrt\[\d+\]/.source})|[ \\u00a0]{0,4}(?:${CITATION})`,
  'gi',
);
const SPAN = new RegExp(`(${DIGITS})(?:\\]? ?${DASH} ?\\[?(${DIGITS}))?`, 'g');
const FIRST_BRACKET = /^ ?[[⟦][^\]⟧]*[\]⟧]+/;

function valueOf(digits: string): number {
  return [...digits].reduce((value, digit) => {
    const code = digit.charCodeAt(0);
    return value * 10 + code - DIGIT_ZEROS.findLast((zero) => zero <= code)!;
  }, 0);
}

function numbersIn(citation: string): number[] {
  // The prompt shows the document's own footnote marks in these brackets.
  const named = citation.replace(/⟦[^⟧]*⟧/g, ' ');
  return [...named.matchAll(SPAN)].flatMap(([, from = '', to = from]) => {
    const length = Math.min(LONGEST_SPAN, Math.max(1, valueOf(to) - valueOf(from) + 1));
    return Array.from({ length }, (_, step) => valueOf(from) + step);
  });
}

const squared = (text: string): string => text.replaceAll('⟦', '[').replaceAll('⟧', ']');

/** An index such as a[1] or an interval such as [2, 5] that the document holds, or one from 0. */
function isContent(bracket: string, before: string, sentText: string): boolean {
  if (/\w/.test(before) && bracket.startsWith('[') && sentText.includes(before + bracket))
    return true;
  const tight = bracket.replaceAll(' ', '');
  if (!tight.includes(',')) return false;
  return (
    /^\[0,[\d,]+\]$/.test(tight) ||
    sentText.includes(tight) ||
    sentText.includes(tight.replaceAll(',', ', '))
  );
}

/** What the learner sees of `written`, and the sentence numbers of each of its citations. */
export function separateCitations(
  written: string,
  sentText: string,
): { text: string; citations: number[][] } {
  const citations: number[][] = [];
  const text = written.replace(CODE_OR_CITATION, (found, code: string | undefined, at: number) => {
    if (code) return code;
    const first = FIRST_BRACKET.exec(found)?.[0] ?? '';
    const kept =
      [found, first].find((part) => isContent(squared(part), written.charAt(at - 1), sentText)) ??
      '';
    citations.push(numbersIn(found.slice(kept.length)));
    return kept;
  });
  return { text: plainFormulas(text.replace(/⟦\d[^⟦⟧]{0,40}⟧/g, squared)), citations };
}
