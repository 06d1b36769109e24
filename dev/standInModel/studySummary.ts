// The stand-in's summary: the key sentences of each stretch, in the order of the text.
import { endsAsSentence } from '@gistling/relay/src/services/study/plainText';
import { countWords, offsetAfterWords } from '@gistling/shared';
import { bestBetween, type Line } from './studyText';

const PASSAGE = /^"(passage\d+)": sentences (\d+) to (\d+) in about (\d+)/gm;
/** The relay aims a little under its limit. */
const LEEWAY = 1.1;
const KEY_TERMS = 4;

function asSentence(text: string): string {
  if (endsAsSentence(text)) return text;
  return text.replace(/[\s,;:.…،，；：、]+$/, '') + (/\p{sc=Han}/u.test(text) ? '。' : '.');
}

/** The first clauses that fit, for when no whole sentence does. */
function shortened(text: string, words: number): string {
  const fitting = text.slice(0, offsetAfterWords(text, words));
  const clauses = /^.*(?:[,;:،] |[，；：])/.exec(fitting)?.[0] ?? '';
  return countWords(clauses) > words / 2 ? clauses : fitting;
}

function keySentences(best: Line[], words: number): Line[] {
  const picked: Line[] = [];
  let left = words;
  for (const line of best) {
    const isWeak = line.score < best[0]!.score / 8;
    if (line.words > left || isWeak || picked.some(({ text }) => text === line.text)) continue;
    picked.push(line);
    left -= line.words;
  }
  if (picked.length > 0) return picked.sort((a, b) => a.number - b.number);
  return best.slice(0, 1).map((line) => ({ ...line, text: shortened(line.text, words) }));
}

export function summaryReply(task: string, lines: Line[]): object {
  const passages = [...task.matchAll(PASSAGE)].map(([, field = '', first, last, words]) => ({
    field,
    picked: keySentences(
      bestBetween(lines, Number(first), Number(last)),
      Math.floor(Number(words) * LEEWAY),
    ),
  }));
  const leading = passages.flatMap(({ picked }) => picked.flatMap(({ terms }) => terms[0] ?? []));
  const keyTerms = [...new Map(leading.map((term) => [term.toLowerCase(), term])).values()];
  const ownHeading = lines.find(
    ({ isHeading, text }, at) => isHeading && text.length <= 80 && at < lines.length / 2,
  );
  const heading =
    ownHeading?.text ??
    keyTerms
      .slice(0, 2)
      .join(', ')
      .replace(/^./u, (first) => first.toUpperCase());
  return {
    ...(task.includes('"heading"') && { heading }),
    ...Object.fromEntries(
      passages.map(({ field, picked }) => [
        field,
        picked.map(({ text }) => asSentence(text)).join(' '),
      ]),
    ),
    keyTerms: keyTerms.slice(0, KEY_TERMS),
  };
}
