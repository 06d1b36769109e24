// Bullets and item numbers.
import type { Run } from '../geometry';
import { groupBy } from '../lists';

const BULLETS = '•◦▪▫■□●○◆◇❖►▶▸▹‣⁃➢➤❑❒';
const MARKS = `[${BULLETS}✓✔✗✘☐①-⑳]`;
const COUNTER = '(?:\\d{1,3}|[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})';
const LABEL = `[-–*·]|${COUNTER}[.)]|\\(${COUNTER}\\)|\\[\\d{1,3}\\]`;

export const STARTS_WITH_BULLET = new RegExp(`^${MARKS}`);
export const STARTS_LIST_ITEM = new RegExp(`^(?:${MARKS}|(?:${LABEL}) )`);
export const IS_LIST_MARKER = new RegExp(`^(?:[${BULLETS}]|${LABEL})$`);

const IS_BULLET = new RegExp(`^[${BULLETS}\\ufffd]$`);
/** What the shapes of a dingbat font are reported as. */
const IS_DISGUISED = /^[a-z¡-¨Øüλνθυϖ]$/;

/** Rewrites every kind of bullet as "•", including a dingbat that passes for a letter. */
export function unifyBullets(runs: Run[]): void {
  const leading = runs.filter((run, index) => {
    const before = runs[index - 1];
    const after = runs[index + 1];
    if (run.text.length > 1 || !after || after.left - run.right < 0.25 * run.size) return false;
    const isBeside = (other: Run) => Math.abs(other.baseline - run.baseline) < 0.8 * other.size;
    return isBeside(after) && !(before && isBeside(before));
  });

  for (const [font, marks] of groupBy(leading, (run) => run.font)) {
    const isDingbatFont =
      marks.length > 1 &&
      marks.every(({ text }) => IS_DISGUISED.test(text) && text === marks[0]?.text) &&
      runs.filter((run) => run.font === font).length === marks.length;
    for (const mark of marks) if (isDingbatFont || IS_BULLET.test(mark.text)) mark.text = '•';
  }
}
