// Makes a summary: plans its sections, has them written, and merges them under the word limit.
import type { Service } from '../../services/job';
import { numberSentences } from '../../services/numberedText';
import { wordsIn } from '../../services/study/parts';
import { startRounds } from '../../services/study/rounds';
import { mergeDrafts } from './summary.merge';
import { planFromPassages, planNotes, planSections, wordLimitFor } from './summary.plan';
import { writeDrafts } from './summary.write';

/** A Short summary has one writer. A longer text is sooner read in parts, with notes taken. */
const READ_IN_ONE_CALL_WORDS = 12_000;

export const summarise: Service<'summary'> = async ({ chunks, length }, job) => {
  const document = numberSentences(chunks);
  const words = wordsIn(document);
  const limit = wordLimitFor(length, words);
  let plans = planSections(document, length, limit);
  const notePlans =
    length === 'short' && words > READ_IN_ONE_CALL_WORDS ? plans.flatMap(planNotes) : [];

  const rounds = startRounds(job, notePlans.length + plans.length);
  if (notePlans.length > 0) {
    const notes = await writeDrafts('notes', notePlans, document, rounds);
    const passages = notes.flatMap((note) => note.passages);
    plans = plans.map((plan) => planFromPassages(plan, passages));
  }
  return { sections: mergeDrafts(await writeDrafts('sections', plans, document, rounds), limit) };
};
