// Bullets and item numbers.
import type { Line, Run, Shape } from '../geometry';
import { UNKNOWN } from './characters';

const BULLETS = '•◦▪▫■□●○◆◇❖►▶▸▹‣⁃➢➤❑❒';
const MARKS = `[${BULLETS}✓✔✗✘☐①-⑳]`;
const COUNTER = '(?:\\d{1,3}|[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})';
const LABEL = `[-–*·]|${COUNTER}[.)]|\\(${COUNTER}\\)|\\[\\d{1,3}\\]`;

export const STARTS_WITH_BULLET = new RegExp(`^${MARKS}`);
export const STARTS_LIST_ITEM = new RegExp(`^(?:${MARKS}|(?:${LABEL}) (?![A-Za-z]\\.))`);
export const IS_LIST_MARKER = new RegExp(`^(?:[${BULLETS}]|${LABEL})$`);

const IS_BULLET = new RegExp(`^[${BULLETS}${UNKNOWN}]$`);

/** Rewrites every kind of bullet as "•", including an unnamed dingbat that starts a line. */
export function unifyBullets(runs: Run[]): void {
  runs.forEach((run, index) => {
    if (run.text.length > 1 || !IS_BULLET.test(run.text)) return;
    const isBeside = (other?: Run) =>
      other && Math.abs(other.baseline - run.baseline) < 0.8 * other.size;
    const after = runs[index + 1];
    const isSetOff = after && after.left - run.right > 0.25 * run.size;
    if (isSetOff && isBeside(after) && !isBeside(runs[index - 1])) run.text = '•';
  });
}

/** Browsers draw a list's bullets as shapes. */
export function addDrawnBullets(lines: Line[], dots: Shape[]): Line[] {
  const leadsInto = (dot: Shape, { left, baseline, size, angle }: Line) =>
    Math.abs(baseline - 0.3 * size - dot.middle) < 0.2 * size &&
    Math.abs(left - size - dot.right) < 0.8 * size &&
    Math.abs(dot.height - 0.37 * size) < 0.18 * size &&
    angle === 0;
  return lines.map((line) => {
    const bullet = dots.find((dot) => leadsInto(dot, line));
    return bullet ? { ...line, text: `• ${line.text}`, left: bullet.left } : line;
  });
}
