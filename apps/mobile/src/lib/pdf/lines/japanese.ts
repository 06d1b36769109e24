// Two habits of Japanese typesetting: upright characters in columns, and readings above kanji.
import { overlapOf, usualSize, type Run } from '../geometry';

const MOST_READINGS = 1000;

const isWideCharacter = ({ text }: Run) => text.length === 1 && text >= '\u2e80';

/** Many programs write vertically by placing a horizontal font's characters one under another. */
export function turnStackedCharacters(runs: Run[], pageWidth: number): Run[] {
  const stacked = runs.filter((run, index) => {
    const above = runs[index - 1];
    if (!above || !isWideCharacter(run) || Math.abs(run.left - above.left) > 0.2 * run.size)
      return false;
    return run.baseline > above.baseline && run.baseline < above.baseline + 1.3 * run.size;
  });
  if (stacked.length < 10) return runs;
  const wide = runs.reduce(
    (sum, { text }) => sum + (text >= '\u2e80' ? text.length : 0.2 * text.length),
    0,
  );
  if (stacked.length < wide / 2) return runs;
  return runs.map((run) => {
    if (run.angle !== 0 || run.text.length > 2) return run;
    const left = run.baseline - 0.88 * run.size;
    return {
      ...run,
      angle: 90,
      left,
      right: left + run.size,
      baseline: pageWidth - run.left - 0.12 * run.size,
    };
  });
}

/** Drops the tiny kana that spell out a kanji: in the text they would split its sentence. */
export function withoutReadings(runs: Run[]): Run[] {
  const kana = runs.filter(({ text }) => text >= 'ぁ' && /^[ぁ-ー ]+$/.test(text));
  if (kana.length === 0) return runs;
  const largest = 0.6 * usualSize(runs.filter(({ text }) => text >= '\u2e80'));
  const isOver = (reading: Run, base: Run) =>
    reading.size < 0.6 * base.size &&
    Math.abs(base.baseline - reading.baseline - base.size) < 0.4 * base.size &&
    overlapOf(reading, base) > -reading.size;
  const small = kana.filter((run) => run.size < largest).slice(0, MOST_READINGS);
  const readings = new Set(small.filter((run) => runs.some((base) => isOver(run, base))));
  return runs.filter((run) => !readings.has(run));
}
