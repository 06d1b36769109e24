// Groups units into larger passages, so that a unit is also judged by what surrounds it.
import { PARAGRAPH, type Unit } from './units';

const PARAGRAPH_WORDS = { least: 50, most: 200 };
const SECTION_WORDS = { least: 100, most: 1_000 };
const TOPIC_WORDS = { least: 100, most: 4_000 };

/** One way of dividing the whole document into passages. */
export interface Scale {
  weight: number;
  /** For each unit, the passage it lies in. */
  passageOf: Int32Array;
  /** For each passage, its length against the average. */
  lengths: number[];
}

type StartsPassage = (unit: Unit, wordsSoFar: number, isFirstPassage: boolean) => boolean;

function scaleOf(units: readonly Unit[], weight: number, starts: StartsPassage): Scale {
  const passageOf = new Int32Array(units.length);
  const words = [0];
  let passage = 0;
  units.forEach((unit, position) => {
    if (position > 0 && starts(unit, words[passage]!, passage === 0)) passage = words.push(0) - 1;
    passageOf[position] = passage;
    words[passage]! += unit.words;
  });
  const average = words.reduce((sum, each) => sum + each) / words.length;
  return { weight, passageOf, lengths: words.map((each) => each / average) };
}

const atBreaks =
  (weakest: number, { least, most }: typeof SECTION_WORDS): StartsPassage =>
  (unit, words) =>
    words >= (unit.opens <= weakest ? least : most);

/** Lessons, articles or stories: cut at the deepest level of headings that makes long sections. */
export function topicsOf(units: readonly Unit[], words: number): Scale {
  const headingsTo = (depth: number): number => units.filter(({ opens }) => opens <= depth).length;
  let depth = PARAGRAPH - 1;
  while (headingsTo(depth) * SECTION_WORDS.most > words) depth -= 1;
  return scaleOf(units, 0.7, atBreaks(depth, TOPIC_WORDS));
}

/** The scales below a topic. The last has passages of equal length. */
export function scalesOf(units: readonly Unit[]): Scale[] {
  const { most } = SECTION_WORDS;
  return [
    scaleOf(units, 1, () => true),
    scaleOf(units, 1, atBreaks(PARAGRAPH, PARAGRAPH_WORDS)),
    scaleOf(units, 0.5, atBreaks(PARAGRAPH - 1, SECTION_WORDS)),
    // Stretches that ignore the layout, twice and half a stretch apart, so that no cut decides.
    scaleOf(units, 0.5, (_, words, isFirst) => words >= (isFirst ? most / 2 : most)),
    scaleOf(units, 0.5, (_, words) => words >= most),
  ];
}
