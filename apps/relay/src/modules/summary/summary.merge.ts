// Joins the drafts into one summary that repeats nothing and keeps to the word limit.
import {
  countWords,
  isSameWording,
  wordingOf,
  type SummarySection,
  type Wording,
} from '@gistling/shared';
import { RelayError } from '../../RelayError';
import { draftWords, openingOf, type Draft } from './summary.draft';

const KEY_TERMS = { most: 6, longestChars: 60 };
/** Passages as long as this are paragraphs of their own. */
const PARAGRAPH_WORDS = 55;

/** A test that passes each wording the first time that it is given. */
function firstTimeOnly(): (text: string) => boolean {
  const seen: Wording[] = [];
  return (text) => {
    const wording = wordingOf(text);
    if (seen.some((other) => isSameWording(other, wording))) return false;
    seen.push(wording);
    return true;
  };
}

function withoutRepeats(drafts: Draft[]): Draft[] {
  const [isNewSentence, isNewHeading] = [firstTimeOnly(), firstTimeOnly()];
  const kept: Draft[] = [];
  for (const draft of drafts) {
    const passages = draft.passages
      .map((sentences) => sentences.filter(isNewSentence))
      .filter((sentences) => sentences.length > 0);
    const [first] = passages;
    const previous = kept.at(-1);
    if (first) {
      const echoes = kept.some((other) => openingOf(other) === openingOf({ passages }));
      if (echoes && first.length > 1) first.shift();
      const heading = draft.heading && isNewHeading(draft.heading) ? draft.heading : null;
      kept.push({ ...draft, heading, passages });
    } else if (previous) {
      // This part of the text says nothing new, so the section before it stands for both.
      const source = { start: previous.plan.source.start, end: draft.plan.source.end };
      previous.plan = { ...previous.plan, source };
    }
  }
  return kept;
}

/** Takes last sentences off the passages that most exceed their share; each keeps its first. */
function cutToLimit(drafts: Draft[], limit: number): void {
  const passages = drafts.flatMap(({ plan, passages: own }) =>
    own.map((sentences) => ({
      sentences,
      words: countWords(sentences.join(' ')),
      share: plan.words / own.length,
    })),
  );
  let excess = drafts.reduce((sum, draft) => sum + draftWords(draft), 0) - limit;
  while (excess > 0) {
    const [fullest] = passages
      .filter(({ sentences }) => sentences.length > 1)
      .sort((a, b) => b.words - b.share - (a.words - a.share));
    if (!fullest) {
      const message = 'The AI could not keep the summary short enough. Please try again.';
      throw new RelayError(502, 'summary-too-long', message);
    }
    const words = countWords(fullest.sentences.pop()!);
    fullest.words -= words;
    excess -= words;
  }
}

/** The terms that occur in the body, in its spelling. */
function termsIn(body: string, terms: string[]): string[] {
  const found = terms
    .filter((term) => countWords(term) > 0 && term.length <= KEY_TERMS.longestChars)
    .flatMap(
      (term) => new RegExp(term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'), 'iu').exec(body) ?? [],
    );
  return [...new Set(found)].slice(0, KEY_TERMS.most);
}

function sectionOf({ plan, heading, passages, keyTerms }: Draft): SummarySection {
  const areParagraphs = plan.headed && plan.words / plan.stretches.length >= PARAGRAPH_WORDS;
  const body = passages
    .map((sentences) => sentences.join(' '))
    .join(areParagraphs ? '\n\n' : ' ')
    .replace(/(?<=[。！？]) /g, '');
  return { heading, body, keyTerms: termsIn(body, keyTerms), source: plan.source };
}

export function mergeDrafts(drafts: Draft[], limit: number): SummarySection[] {
  const kept = withoutRepeats(drafts);
  cutToLimit(kept, limit);
  return kept.map(sectionOf);
}
