// How the stand-in reads the document in a prompt: its statements, and the terms that matter in them.
import { endsAsSentence, plainText } from '@gistling/relay/src/services/study/plainText';
import { countWords } from '@gistling/shared';

export interface Line {
  number: number;
  text: string;
  words: number;
  isHeading: boolean;
  /** The weightiest first, as they are spelt here. */
  terms: string[];
  /** How well the line would serve as a key sentence. */
  score: number;
}

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
const TERM = /^(?:[\p{sc=Han}\p{sc=Katakana}\p{sc=Hangul}ー]{2,}|[\p{L}\p{M}]{4,}|\d{3,4})$/u;
const COMMON = new Set(
  `about above after again also although among another around based because been before being below
  between both called cannot could despite does down during each either even every example first from
  have here however include includes including into just known less like made make many might more
  most much must need often once only other others over same several should since some still such take
  than that their them then there therefore these they this those though through thus under until used
  uses using very well were what when where whether which while whose will with within without would
  your aber allem auch bereits dabei damit dass diese diesem diesen dieser durch eine einem einen einer
  eines etwa gegen hatte hatten jedoch konnte mehr nach nicht noch oder schon seit sich sind sondern
  sowie über unter waren werden wird wurde wurden zwischen 一个 一些 我们 可以 可能 这些 这个 这种 这样
  因此 如果 例如 比如 通常 其中 或者 但是 然而 以及 它们 需要 使用 通过 进行 因为 没有 称为 التي الذي
  هناك والتي ولكن كانت يمكن حوالي خلال بسبب أكثر يكون تكون وذلك`.split(/\s+/),
);
const LEANS_ON_CONTEXT =
  /^(?:(?:it|its|this|these|that|those|they|their|he|she|we|you|but|and|so|thus|also|however|therefore|here|then|for example|for instance|figure|table|dies\p{L}*|sie|er|es|dabei)(?!\p{L})|[这它但而]|因此|例如|比如|然而)/iu;
const DEFINES = / (?:is|are) (?:an?|the|called) | refers? to | bezeichnet |称为|是一| ه[وي] /;
/** Longer sentences make poor questions and cards. */
const READABLE_CHARS = 240;

function termsOf(text: string): string[] {
  // Neither what stands in brackets nor half of a hyphenated word makes a good gap.
  const prose = text.replace(/[(（[][^()（）[\]]*[)）\]]|(?<!\p{L})\p{L}+(?:-\p{L}+)+/gu, ' ');
  return Array.from(segmenter.segment(prose), ({ segment }) => segment).filter(
    (word) => TERM.test(word) && !COMMON.has(word.toLowerCase()) && !word.endsWith('ly'),
  );
}

/** From 0 to 1: how well a line reads when taken out of the text. */
function fitness(text: string, words: number): number {
  const isStatement = endsAsSentence(text) && !/[?？؟|[]|\([a-h]\)/.test(text) && words >= 5;
  const leans = /^[(\p{Ll}]/u.test(text) || LEANS_ON_CONTEXT.test(text);
  return (isStatement ? 1 : 0.05) * (leans ? 0.3 : 1) * (text.length > READABLE_CHARS ? 0.5 : 1);
}

export function readLines(prompt: string): Line[] {
  const lines = [...prompt.matchAll(/^\[(\d+)\] (.*)$/gm)].map(([, number, written = '']) => {
    const text = plainText(written.replace(/⟦\d+⟧/g, '').replace(/^#+ /, ''), '');
    const isTitle = text.length < 50 && /^\p{L}[^.,:;=|?，：；。]*$/u.test(written);
    const isHeading = written.startsWith('#') || isTitle;
    return { number: Number(number), text, words: countWords(text), isHeading, all: termsOf(text) };
  });
  const uses = new Map<string, number>();
  for (const term of lines.flatMap(({ all }) => all)) {
    uses.set(term.toLowerCase(), (uses.get(term.toLowerCase()) ?? 0) + 1);
  }
  // A term that is in every other sentence is the subject itself, and too easy to guess.
  const weight = (term: string): number => {
    const count = uses.get(term.toLowerCase())!;
    const isWeak = /(?:ed|ing)$/.test(term) || count > 3 + lines.length / 4;
    return Math.log(1 + Math.min(count, 5)) * Math.min(term.length, 11) ** 1.5 * (isWeak ? 0.5 : 1);
  };

  return lines.map(({ all, ...line }) => {
    const terms = [...new Set(all)].sort((a, b) => weight(b) - weight(a));
    const density = terms.reduce((sum, term) => sum + weight(term), 1) / (line.words + 10);
    const score = density * fitness(line.text, line.words) * (DEFINES.test(line.text) ? 1.4 : 1);
    return { ...line, terms, score };
  });
}

/** The lines numbered `first` to `last`, the best key sentences first. */
export function bestBetween(lines: Line[], first: number, last: number): Line[] {
  return lines
    .filter(({ number, words }) => number >= first && number <= last && words > 0)
    .sort((a, b) => b.score - a.score);
}
