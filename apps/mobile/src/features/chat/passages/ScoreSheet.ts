// Adds up scores at every scale. A unit scores the sum of the passages and sections it lies in.
import type { Span } from './outline';
import type { PassageIndex } from './passageIndex';
import type { Scale } from './scales';

// BM25's k1 and b.
const SATURATION = 2;
const LENGTH_EFFECT = 0.75;
const CLUSTERING_EFFECT = 0.3;

interface Column extends Scale {
  scores: Float64Array;
  /** All zero between calls. */
  counts: Int32Array;
}

/** The passages that hold a hit, and how many each holds. */
function tally({ passageOf, counts }: Column, hits: readonly number[]): [number[], number[]] {
  const passages: number[] = [];
  for (let hit = 0; hit < hits.length; hit += 1) {
    const passage = passageOf[hits[hit]!]!;
    if (counts[passage] === 0) passages.push(passage);
    counts[passage]! += 1;
  }
  const held = passages.map((passage) => counts[passage]!);
  for (const passage of passages) counts[passage] = 0;
  return [passages, held];
}

/** `hits` are the units of a pattern's occurrences, one entry for each occurrence. */
export class ScoreSheet {
  private readonly columns: Column[];
  private readonly spanScores: Float64Array;

  constructor(private readonly index: PassageIndex) {
    this.columns = index.scales.map((scale) => ({
      ...scale,
      scores: new Float64Array(scale.lengths.length),
      counts: new Int32Array(scale.lengths.length),
    }));
    this.spanScores = new Float64Array(index.units.length);
  }

  /** About 1 for a word strewn at random, and more for one that gathers, as a topic's words do. */
  topicality(hits: readonly number[]): number {
    if (hits.length === 0) return 1;
    const stretches = this.columns[this.columns.length - 1]!;
    const size = stretches.lengths.length;
    const byChance = size * (1 - (1 - 1 / size) ** hits.length);
    return 1 + CLUSTERING_EFFECT * Math.log(byChance / tally(stretches, hits)[0].length);
  }

  add(hits: readonly number[], weight: number): void {
    for (const column of this.columns) {
      const { lengths, scores } = column;
      const [passages, held] = tally(column, hits);
      const worth =
        weight * column.weight * Math.log((lengths.length + 1) / (passages.length + 0.5));
      passages.forEach((passage, at) => {
        const damping = SATURATION * (1 - LENGTH_EFFECT + LENGTH_EFFECT * lengths[passage]!);
        scores[passage]! += (worth * held[at]!) / (held[at]! + damping);
      });
    }
  }

  /** The spans must not overlap. The less of the document they cover, the more each unit gains. */
  addSpans(spans: readonly Span[], weight: number): void {
    const { spanScores } = this;
    const covered = spans.reduce((sum, { from, to }) => sum + to - from, 0);
    const worth = weight * Math.log(spanScores.length / covered);
    for (const { from, to } of spans) {
      for (let unit = from; unit < to; unit += 1) spanScores[unit]! += worth;
    }
  }

  unitScores(): Float64Array {
    const total = this.spanScores.slice();
    for (const { passageOf, scores } of this.columns) {
      passageOf.forEach((passage, unit) => (total[unit]! += scores[passage]!));
    }
    return total;
  }
}
