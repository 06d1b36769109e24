// What makes a question fair: it can be answered by knowing the text, and in no other way.
import { spellsOut } from '../../services/study/overlap';
import { addsPhrase, anyPhrase, namesSentence } from '../../services/study/references';
import type { Fact } from '../../services/study/sources';
import type { WrittenQuestion } from './quiz.prompt';

export interface Question extends Fact {
  wrong: string[];
  explanation: string;
}

const WRONG_OPTIONS = 3;
const LONGEST_OPTION_CHARS = 200;
const LONGEST_TEXT_CHARS = 600;
/** The right option stands out when it differs from all others by this factor and this width. */
const STANDS_OUT = { factor: 1.3, width: 8 };
const LONGEST_RIGHT_SHARE = 0.3;

const LABEL = /^\(?[a-d][.):] +/i;
const ABOUT_OTHER_OPTIONS = anyPhrase([
  '(?:all|none|both|neither|any|each) (?:of )?(?:the )?(?:above|below|preceding|foregoing)(?! \\d)',
  '^(?:all|none|both|neither)(?: three)?(?: of)?(?: (?:the|these|those|them))?(?: (?:other|listed|previous))?(?: (?:options?|answers?|choices?|statements))?(?: (?:is|are) (?:correct|true|right))?$',
  '(?:alle|keine[rs]?) (?:der |die )?(?:oben ?)?(?:genannten|obigen|antworten)|^(?:alles|nichts|keine[rs]?) davon',
  '(?:toutes|aucune) (?:les|des|de ces|ces) (?:réponses|propositions|options)|ce qui précède',
  '(?:tod[ao]s?|ningun[ao]|nenhuma?) (?:de )?(?:l[ao]s?|d?[ao]s) (?:\\p{L}+ )?(?:anterior(?:es)?|acima)',
  '(?:tutte le|nessuna delle) (?:risposte|precedenti)',
  '(?:alle|geen van(?: de)?) bovenstaande',
  '(?:wszystkie|żadn[ae] z) powyższ\\p{L}+',
  '(?:вс[её]|ничего|ни од\\p{L}+) (?:из )?(?:выше)?(?:перечисленн|указанн)\\p{L}+',
  'yukarıdakilerin|(?:उपरोक्त|उपर्युक्त) सभी|में से कोई नहीं',
  '(?:كل|جميع) ما (?:سبق|ذكر)|مما (?:سبق|ذكر)|جميع الإجابات',
  '^(?:以上|上述)(?:选项|答案|说法)?[都皆均全所].*|上記の?(?:すべて|全て|いずれ|どれ).*|^위의? (?:모두|모든)',
]);
const OPTION_LETTER = anyPhrase(
  [
    '(?:[Oo]ptions?|[Aa]nswers?|[Cc]hoices?|Antwort|[Rr]éponse|[Oo]pción|[Вв]ариант|选项|選択肢|الخيار) ?\\(?[A-D]',
    '(?:[Oo]ption|[Cc]hoice) [1-4]|answer is \\(?[A-D](?=[.,)]| because|$)|^[A-D] is correct',
    '(?:first|second|third|fourth|last) (?:option|answer)',
  ],
  'u',
);
const ONLY_LETTERS =
  /^\(?[a-dA-D]\) |(?<=^(?:(?:[Bb]oth|[Nn]either|[Ee]ither|[Oo]nly|Sowohl) )?)[A-D](?:(?:,? \p{L}{1,3}(?: auch)? |, | ?[&和与と、] ?)[A-D])+(?= only$| are correct$|$)/u;

/** Case counts in symbols ("Aa" and "aa", "CO" and "Co") but not in words. */
function optionKey(option: string): string {
  const key = option.normalize().replace(/^(?:the|an?) (?=\p{L}{2})| /giu, '');
  return /\p{Ll}{4}/u.test(key) ? key.toLowerCase() : key;
}

export function readQuestion(written: WrittenQuestion, plain: (text: string) => string): Question {
  const options = [written.answer, ...written.wrong].map(plain);
  const labels = options.flatMap((option) => LABEL.exec(option) ?? []);
  const areLabelled = new Set(labels).size > WRONG_OPTIONS;
  // A full stop on one option alone would mark it.
  const [answer = '', ...others] = options.map((option) =>
    (areLabelled ? option.replace(LABEL, '') : option).replace(/(?<!\.\p{L}?)[.。]$/u, ''),
  );
  return {
    asked: plain(written.question),
    answer,
    wrong: others.slice(0, WRONG_OPTIONS),
    explanation: plain(written.explanation),
  };
}

/** As the eye measures it: a Chinese, Japanese or Korean character is two letters wide. */
function widthOf(option: string): number {
  return option.replace(/[\u3000-\u9fff\uac00-\ud7af]/g, '..').replace(/\p{Mn}/gu, '').length;
}

function standsOut({ answer, wrong }: Question): boolean {
  const exceeds = (long: number, short: number): boolean =>
    long > short * STANDS_OUT.factor && long - short >= STANDS_OUT.width;
  const widths = wrong.map(widthOf);
  const right = widthOf(answer);
  return exceeds(right, Math.max(...widths)) || exceeds(Math.min(...widths), right);
}

function givesItselfAway({ asked, answer, wrong }: Question): boolean {
  return spellsOut(asked, answer) && !wrong.some((option) => spellsOut(asked, option));
}

export function isFairQuestion(question: Question, sourceText: string): boolean {
  const options = [question.answer, ...question.wrong];
  const isShowable = (text: string): boolean =>
    text.length > 0 &&
    text.length <= LONGEST_TEXT_CHARS &&
    !namesSentence(text, sourceText) &&
    !addsPhrase(OPTION_LETTER, text, sourceText);
  // As with vitamins, blood groups or the corners of a triangle.
  const lettersAreContent =
    /\b[B-D]\b/.test(sourceText) && options.every((option) => /\b[A-Z]{1,2}\b/.test(option));
  const standsAlone = (option: string): boolean =>
    option.length <= LONGEST_OPTION_CHARS &&
    !ABOUT_OTHER_OPTIONS.test(option) &&
    (lettersAreContent || !ONLY_LETTERS.test(option));
  return (
    new Set(options.map(optionKey)).size === WRONG_OPTIONS + 1 &&
    [question.asked, question.explanation, ...options].every(isShowable) &&
    options.every(standsAlone) &&
    !standsOut(question) &&
    !givesItselfAway(question)
  );
}

/** Whether adding the question would let "pick the longest" score more than guessing does. */
export function rewardsTheLongest(question: Question, chosen: Question[]): boolean {
  const isLongest = ({ answer, wrong }: Question): boolean =>
    wrong.every((option) => option.length < answer.length);
  const quiz = [...chosen, question];
  return isLongest(question) && quiz.filter(isLongest).length > quiz.length * LONGEST_RIGHT_SHARE;
}
