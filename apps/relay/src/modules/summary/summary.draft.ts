// Reads one section from the model's reply, keeping only whole sentences about the text sent.
import { countWords, offsetAfterWords, sentencesOf } from '@gistling/shared';
import { isLatinProse, leftTheScript, overlapWith } from '../../services/study/overlap';
import { textOf } from '../../services/study/parts';
import { endsAsSentence, plainText } from '../../services/study/plainText';
import { wholeFields } from '../../services/study/readReply';
import type { SectionPlan } from './summary.plan';
import { passageField } from './summary.prompt';

export interface Draft {
  plan: SectionPlan;
  heading: string | null;
  /** The sentences written for each of the plan's stretches; none where that failed. */
  passages: string[][];
  keyTerms: string[];
  /** It shares so little wording with the text that it may be in another language. */
  seemsForeign: boolean;
}

const LONGEST_HEADING_CHARS = 80;
/** Below this the reply is about something else, as when it obeyed the document. */
const LEAST_OVERLAP = 0.2;
/** English shares about 0.4 with a German or Spanish text, and their own language about 0.7. */
const OWN_LANGUAGE_OVERLAP = 0.52;
const WITHOUT_FULL_STOPS = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Tibetan}]/u;
/** "Gen." or "18." may or may not end a sentence, so a summary is never cut there. */
const PERHAPS_ABBREVIATED = /(?:^| )(?:\p{Lu}\p{Ll}{1,3}|\d{1,2})\.$/u;
const OPENING = { words: 3, chars: 6 };

function wholeSentences(text: string): string[] {
  const sentences: string[] = [];
  let from = 0;
  for (const { end } of sentencesOf(text)) {
    const sentence = text.slice(from, end).trim();
    const isWhole =
      end < text.length
        ? endsAsSentence(sentence) && !PERHAPS_ABBREVIATED.test(sentence)
        : endsAsSentence(sentence) || WITHOUT_FULL_STOPS.test(sentence);
    if (isWhole) {
      if (countWords(sentence) > 0) sentences.push(sentence);
      from = end;
    }
  }
  return sentences;
}

export function readDraft(plan: SectionPlan, reply: string): Draft {
  const fields = wholeFields(reply);
  const original = textOf(plan.stretches.flat());
  const plain = (value: unknown): string =>
    typeof value === 'string' ? plainText(value, original) : '';

  const passages = plan.stretches.map((_, at) =>
    wholeSentences(plain(fields.get(passageField(at)))),
  );
  const body = passages.flat().join(' ');
  const overlap = overlapWith(body)(original);
  if (leftTheScript(body, original) || overlap < LEAST_OVERLAP) {
    return {
      plan,
      heading: null,
      passages: passages.map(() => []),
      keyTerms: [],
      seemsForeign: true,
    };
  }
  const heading = plain(fields.get('heading')).replace(/ ?[.:。：]$/, '');
  const keyTerms = fields.get('keyTerms');
  return {
    plan,
    heading: plan.headed && heading && heading.length <= LONGEST_HEADING_CHARS ? heading : null,
    passages,
    keyTerms: Array.isArray(keyTerms) ? keyTerms.map(plain) : [],
    seemsForeign: isLatinProse(body) && overlap < OWN_LANGUAGE_OVERLAP,
  };
}

export function draftWords({ heading, passages }: Pick<Draft, 'heading' | 'passages'>): number {
  return countWords([heading, ...passages.flat()].join(' '));
}

export function openingOf({ passages }: Pick<Draft, 'passages'>): string {
  const sentence = passages.flat()[0] ?? '';
  const length = Math.max(OPENING.chars, offsetAfterWords(sentence, OPENING.words));
  return [...sentence.toLowerCase()].slice(0, length).join('');
}
