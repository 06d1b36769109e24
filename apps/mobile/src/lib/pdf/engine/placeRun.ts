// Turns a position in the PDF's coordinates into one in the text's own upright frame.
import type { PageViewport } from 'pdfjs-dist';
import type { Run } from '../geometry';

export type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number];

/** A scan's text layer leans by a few degrees, and is still meant to be level. */
const ANGLE_STEP = 15;

/** `inner` applied first, then `outer`. */
export function multiply(outer: Matrix, inner: Matrix): Matrix {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
  ];
}

/** `matrix` maps one em at the run's start onto the page; `length` is how far the run advances. */
export function placeRun(
  { text, font, spaced, artifact }: Pick<Run, 'text' | 'font' | 'spaced' | 'artifact'>,
  matrix: Matrix,
  length: number,
  { transform, width, height }: PageViewport,
): Run {
  const shown = multiply(transform as Matrix, matrix);
  const degrees = (Math.atan2(shown[1], shown[0]) * 180) / Math.PI;
  const angle = (Math.round(degrees / ANGLE_STEP) * ANGLE_STEP + 360) % 360;
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  const x = shown[4];
  const y = shown[5];
  const left = x * cos + y * sin - Math.min(0, width * cos) - Math.min(0, height * sin);
  const baseline = y * cos - x * sin - Math.min(0, height * cos) + Math.max(0, width * sin);
  const size = Math.abs(shown[3] * cos - shown[2] * sin) || 1;
  return { text, font, spaced, artifact, angle, left, right: left + length, baseline, size };
}
