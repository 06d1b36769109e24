// Decides whether a page's embedded text can stand for what the page shows.
import type { Artwork, Run, TextPage } from './geometry';
import { PAGE_NUMBER } from './layout/margins';
import { groupBy } from './lists';

const SAMPLE_CHARS = 500;
/** About four drawn letters. */
const WRITING_PATH_LENGTH = 400;

const UNNAMED = /\ufffd/g;
/** A vowel sign cannot start a word: Indic text was reported in the order of drawing. */
const STRAY_SIGN = / [\u093f\u09bf\u09c7\u0a3f\u0abf\u0bc6-\u0bc8\u0d46-\u0d48]/g;
const RARE_PUNCTUATION = /[!"#$%&'*+;<>?@\\^`~]/g;
const ACCENTED = /[\u00a1-\u00ff]/g;

/** Latin Extended-B, Cyrillic, Indic, Southeast Asian, Ethiopic to Mongolian, and rare Chinese. */
const SCRIPTS = [
  /[\u0180-\u024f]/,
  /[\u0400-\u052f]/,
  /[\u0900-\u0dff]/,
  /[\u0e00-\u10ff]/,
  /[\u1200-\u18af]/,
  /[\u3400-\u4dbf]/,
];

const count = (text: string, pattern: RegExp) => text.length - text.replace(pattern, '').length;
const variety = (text: string, pattern: RegExp) => new Set(text.match(pattern)).size;

/** A font without a Unicode map reports its own glyph numbers, which read as no language does. */
function isGibberish(text: string): boolean {
  if (count(text, UNNAMED) > 0.05 * text.length) return true;
  if (count(text, STRAY_SIGN) > 0.01 * text.length) return true;
  if (count(text, RARE_PUNCTUATION) > 0.25 * text.length)
    return variety(text, RARE_PUNCTUATION) > 5;
  if (count(text, ACCENTED) > 0.5 * text.length) return variety(text, ACCENTED) > 10;
  if (SCRIPTS.filter((script) => script.test(text)).length > 3)
    return count(text, / /g) < 0.1 * text.length;
  const letters = [...new Set(text.match(/[a-z]{4,}/gi))].join('').replace(/(.)\1+/g, '$1');
  return (
    letters.length > Math.max(100, text.length / 3) &&
    count(letters, /[aeiouy]/gi) < 0.24 * letters.length &&
    variety(letters, /./g) > 15
  );
}

/** Fonts are judged one by one, since a sound heading often stands over a garbled body. */
export function isGarbled(runs: Run[]): boolean {
  let all = 0;
  let garbled = 0;
  for (const ofFont of groupBy(runs, (run) => run.font).values()) {
    const text = ofFont.map((run) => (run.spaced ? ` ${run.text}` : run.text)).join('');
    all += text.length;
    // A font of bullets or mathematical signs is drawn one character at a time, among others.
    const isSigns = ofFont.length <= runs.length / 2 && ofFont.every((run) => run.text.length < 2);
    if (!isSigns && isGibberish(text.slice(0, SAMPLE_CHARS))) garbled += text.length;
  }
  return garbled > Math.min(300, 0.2 * all);
}

/** Whether a page with next to no text shows a scan, a photograph or letters drawn as curves. */
export function hidesTextInArtwork(
  { lines, height, angle }: TextPage,
  { pictureShare, pathLength }: Artwork,
  longestSide: number,
): boolean {
  if (pictureShare < 0.03 && pathLength < WRITING_PATH_LENGTH) return false;
  // Page numbers, and the stamps of scanners and libraries, are small and keep to the edges.
  const isSmall = (size: number) => size < 0.018 * longestSide;
  const body = lines.filter(
    (line) =>
      line.angle === angle &&
      (!isSmall(line.size) || Math.abs(line.baseline / height - 0.5) < 0.41) &&
      !PAGE_NUMBER.test(line.text),
  );
  const characters = body.reduce((sum, line) => sum + line.text.length, 0);
  if (characters > 100 || body.some((line) => !isSmall(line.size))) return false;
  return characters === 0 || pictureShare > 0.75;
}
