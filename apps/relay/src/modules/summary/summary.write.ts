// Has all sections written at once, and spends the further round on those that are flawed.
import { isNearDuplicate } from '@gistling/shared';
import type { ModelCall } from '../../services/model';
import { asideBlock } from '../../services/numberedText';
import type { Part } from '../../services/study/parts';
import { partFailed, type Rounds } from '../../services/study/rounds';
import { draftWords, openingOf, readDraft, type Draft } from './summary.draft';
import { planFromPassages, type SectionPlan } from './summary.plan';
import { AIMED_SHARE, placeNotes, sectionCall } from './summary.prompt';

/** The worst first. */
const FLAWS = [
  'incomplete',
  'uncuttable',
  'foreign',
  'thin',
  'overlong',
  'unheaded',
  'echo',
  'none',
] as const;
type Flaw = (typeof FLAWS)[number];

/** Shares of a section's words. Past `overlong`, condensing loses less than cutting sentences. */
const SIZE = { overlong: 1.3, thin: 0.3, leastAimed: 0.5 };

function flawOf(draft: Draft, earlier: Draft[]): Flaw {
  const { plan, heading, passages } = draft;
  if (passages.some((sentences) => sentences.length === 0)) return 'incomplete';
  const firstSentences = passages.map((sentences) => sentences.slice(0, 1));
  if (draftWords({ heading, passages: firstSentences }) > plan.words) return 'uncuttable';
  if (draft.seemsForeign) return 'foreign';
  const repeatsPassage = new Set(passages.map(String)).size < passages.length;
  if (repeatsPassage || draftWords(draft) < plan.words * SIZE.thin) return 'thin';
  if (draftWords(draft) > plan.words * SIZE.overlong) return 'overlong';
  if (plan.headed && !heading) return 'unheaded';
  const echoes = (other: Draft): boolean =>
    openingOf(other) === openingOf(draft) ||
    (heading !== null && isNearDuplicate(heading, other.heading ?? ''));
  return earlier.some(echoes) ? 'echo' : 'none';
}

function remedy(flaw: Flaw, draft: Draft, all: Draft[], document: Part): ModelCall {
  const notes = placeNotes(draft.plan, all.indexOf(draft), all.length);
  if (flaw === 'uncuttable' || flaw === 'overlong') {
    // The model is likely to overshoot by as much again.
    const overshoot = draftWords(draft) / (draft.plan.words * AIMED_SHARE);
    return sectionCall(
      planFromPassages(draft.plan, draft.passages),
      document,
      [...notes, 'These lengths are strict upper limits. Write short sentences.'],
      Math.max(SIZE.leastAimed, AIMED_SHARE / overshoot),
    );
  }
  if (draft.seemsForeign) notes.push("Do not translate: keep to the document's own terms.");
  if (flaw === 'echo') {
    const used = all.flatMap((other) => [other.heading ?? '', openingOf(other)]).filter(Boolean);
    notes.push('Use none of these as your heading or first words:', asideBlock('used', used));
  }
  return sectionCall(draft.plan, document, notes);
}

/** A second attempt, with what it lacks taken from the first. */
function completed(second: Draft, first: Draft): Draft {
  if (second.passages.flat().length === 0) return first;
  return {
    ...second,
    heading: second.heading ?? first.heading,
    passages: second.passages.map((own, at) => (own.length > 0 ? own : first.passages[at]!)),
    keyTerms: [...second.keyTerms, ...first.keyTerms],
  };
}

/** A complete draft for each plan. Notes are never shown, so they need be no more than complete. */
export async function writeDrafts(
  purpose: 'notes' | 'sections',
  plans: SectionPlan[],
  document: Part,
  rounds: Rounds,
): Promise<Draft[]> {
  const replies = await rounds.planned(
    plans.map((plan, index) => sectionCall(plan, document, placeNotes(plan, index, plans.length))),
  );
  const drafts = plans.map((plan, index) => readDraft(plan, replies[index]!.text));

  const flawed = drafts
    .map((draft, index) => ({ draft, index, flaw: flawOf(draft, drafts.slice(0, index)) }))
    .filter(({ flaw }) => (purpose === 'notes' ? flaw === 'incomplete' : flaw !== 'none'));
  const further = await rounds.further(
    flawed.map(({ flaw, draft }) => remedy(flaw, draft, drafts, document)),
  );
  flawed.forEach(({ draft, index, flaw }, at) => {
    const second = completed(readDraft(draft.plan, further[at]!.text), draft);
    const secondFlaw = flawOf(second, drafts.slice(0, index));
    if (FLAWS.indexOf(secondFlaw) >= FLAWS.indexOf(flaw)) drafts[index] = second;
  });

  if (drafts.some((draft) => flawOf(draft, []) === 'incomplete')) throw partFailed();
  return drafts;
}
