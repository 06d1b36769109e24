// TeX hangs sums, roots and large brackets from a point well above the line that they belong to.
import { overlapOf, type Run } from '../geometry';

const TALL_SIGN = /^[()[\]{}⟨⟩〈〉|∣∥√∑∏∫∮⋃⋂⨁⨂\ufffd ]{1,4}$/;

export const isTallSign = ({ text }: Run): boolean => text.length <= 4 && TALL_SIGN.test(text);

/** Sets each on the baseline of the text beside it. A bar built from several pieces keeps one. */
export function lowerTallSigns(drawn: Run[]): Run[] {
  const runs = drawn.filter((run, index) => {
    const above = drawn[index - 1];
    return !(above?.left === run.left && above.text === run.text && /^[∣∥]$/.test(run.text));
  });
  runs.forEach((sign, index) => {
    if (!isTallSign(sign)) return;
    const isBeside = (run: Run, ems: number) =>
      Math.abs(run.size - sign.size) < 0.2 * sign.size &&
      overlapOf(run, sign) < 0.2 * sign.size &&
      overlapOf(run, sign) > -ems * sign.size &&
      run.baseline > sign.baseline - 0.1 * sign.size &&
      run.baseline < sign.baseline + 3 * sign.size;
    const text =
      runs.slice(Math.max(0, index - 1), index).find((run) => isBeside(run, 1)) ??
      runs.slice(index + 1, index + 12).find((run) => isBeside(run, 4) && !isTallSign(run));
    if (text && text.baseline > sign.baseline + 0.6 * sign.size) sign.baseline = text.baseline;
  });
  return runs;
}
