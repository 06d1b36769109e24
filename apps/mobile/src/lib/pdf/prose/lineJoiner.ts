// Joins the lines of a paragraph. The document's own words are the dictionary, so a hyphen at the
// end of a line is judged alike in any language.
import { UNSPACED } from '../lines/spell';
import { koreanSpacing } from './koreanSpacing';

export type LineJoiner = (lines: { text: string }[]) => string;

const LONGEST_WORD = 40;
const HYPHEN_AT_END = /\S[-¬]$/;
const SEPARATORS = /[\s.,;:!?()[\]"“”„«»‘’'/–—*]+/;
const CONJUNCTION = /^(?:und|oder|bzw|sowie|bis|and|or|och|og|eller)$/;
// English keeps the hyphen after and before these.
const PREFIX =
  /^(?:self|non|well|half|quasi|cross|semi|two|three|four|five|ten|long|short|high|low)$/;
const SUFFIX =
  /^(?:based|related|dependent|specific|free|driven|dimensional|known|called|scale|term)$/;
/** Halves of many closed English words, although each is a word too. */
const WORD_PART =
  /^(?:over|under|out|with|there|where|some|any|every|how|for|the|off|per|pro|con|able|less|ing|ion|ions|ever|more|work|ground|selves|er|est|ly|ness|sion|ded|dency)$/;

const lastWord = (text: string) =>
  /[\p{L}\p{M}]*$/u.exec(text.slice(text.lastIndexOf(' ') + 1).slice(-LONGEST_WORD))?.[0] ?? '';
const firstWord = (text: string) => /^[\p{L}\p{M}]*/u.exec(text)?.[0] ?? '';

/** Every whole word, and every pair of words that a hyphen joins, in lower case. */
function vocabularyOf(text: string): Set<string> {
  const words = new Set(
    text
      .toLowerCase()
      .replace(/[-¬]\n/g, '\0')
      .split(SEPARATORS),
  );
  for (const word of [...words].filter((each) => each.includes('-'))) {
    word.split('-').forEach((part, index, parts) => {
      words.add(part).add(`${part}-${parts[index + 1] ?? ''}`);
    });
  }
  return words;
}

/** `documentLines` are all the document's lines, in reading order. */
export function createLineJoiner(documentLines: string[]): LineJoiner {
  const wholeText = documentLines.join('\n');
  const breaks = documentLines.flatMap((line, index) =>
    HYPHEN_AT_END.test(line.slice(-2))
      ? (lastWord(line.slice(0, -1)) + firstWord(documentLines[index + 1] ?? '')).toLowerCase()
      : [],
  );
  const words = breaks.length > 0 ? vocabularyOf(wholeText) : new Set();
  const isEnglish = ['the', 'and', 'of'].every((word) => words.has(word)) && !words.has('nicht');
  // Word processors break lines only at the hyphens that the author typed.
  const breaksNoWords =
    breaks.length < documentLines.length / 50 && !breaks.some((word) => words.has(word));
  const hasKoreanSpace = koreanSpacing(wholeText);

  /** What stands between the two halves in place of the hyphen. */
  function mendHyphen(before: string, after: string): string {
    const head = lastWord(before);
    const tail = firstWord(after);
    const [start, end] = [head.toLowerCase(), tail.toLowerCase()];
    const isSuspended = CONJUNCTION.test(tail) && after.charAt(tail.length) !== '-';
    if (head === '' || tail === '') return isSuspended ? '- ' : '-';
    if (words.has(`${start}-${end}`)) return '-';
    if (words.has(start + end)) return '';
    if (isSuspended) return '- ';
    const isCapitals = (word: string) => word.length > 1 && word === word.toUpperCase();
    if (isCapitals(head) && isCapitals(tail)) return words.has(start) && words.has(end) ? '-' : '';
    if (head.length === 1 || /\p{Lu}$/u.test(head) || tail !== end) return '-';
    const isWord = (word: string) => word.length > 2 && words.has(word);
    if (breaksNoWords && (isWord(start) || isWord(end))) return '-';
    if (!isEnglish || WORD_PART.test(start) || WORD_PART.test(end)) return '';
    return PREFIX.test(start) || SUFFIX.test(end) || (isWord(start) && isWord(end)) ? '-' : '';
  }

  /** `line` with whatever belongs between it and the next. */
  function leadInto(line: string, next: string): string {
    const end = line.slice(-1);
    const start = next.charAt(0);
    const lastToken = line.slice(line.lastIndexOf(' ') + 1);
    if (
      /^\(?(?:https?:|www\.)/.test(lastToken) &&
      /[-/._=:]/.test(end) &&
      /^[a-z\d/]\S*[/.]\S/.test(next)
    )
      return line;
    if (HYPHEN_AT_END.test(line.slice(-2)))
      return line.slice(0, -1) + mendHyphen(line.slice(0, -1), next);
    if (
      (/\S[–—/]$/.test(line.slice(-2)) && !lastToken.includes('://')) ||
      UNSPACED.test(end + start)
    )
      return line;
    return hasKoreanSpace(end, start) ? `${line} ` : line;
  }

  return (lines) =>
    lines
      .map(({ text }, index) => {
        const next = lines[index + 1];
        return next ? leadInto(text, next.text) : text;
      })
      .join('');
}
