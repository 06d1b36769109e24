// Where text stands. Each box is measured in its own frame: the page turned until the text is
// upright, with x to the right and y downwards.
import type { Filled } from './lists';

export interface Box {
  left: number;
  right: number;
  baseline: number;
  /** The type size, which is also the unit ("em") of every tolerance. */
  size: number;
}

/** Characters drawn in one go. */
export interface Run extends Box {
  text: string;
  font: string;
  /** The direction of writing, in degrees clockwise. */
  angle: number;
  /** The file has a space just before it. */
  spaced: boolean;
  /** The file tags it as no part of the content. */
  artifact: boolean;
}

/** A line of one column or table cell. */
export interface Line extends Box {
  text: string;
  angle: number;
  artifact: boolean;
}

export interface TextPage {
  number: number;
  /** The angle of most of the text; `height` is measured in its frame. */
  angle: number;
  height: number;
  /** In the order in which they are drawn. */
  lines: Line[];
}

export type Span = Pick<Box, 'left' | 'right'>;

export interface Shape extends Span {
  middle: number;
  height: number;
}

/** What a page shows besides its text, in the frame of upright text. */
export interface Artwork {
  /** The pictures' area as a share of the page's. */
  pictureShare: number;
  /** How many numbers describe its curves. A drawn letter takes about 100. */
  pathLength: number;
  /** Thin horizontal lines. */
  rules: Shape[];
  /** Small discs and squares. */
  dots: Shape[];
}

export const topOf = (box: Box): number => box.baseline - 0.7 * box.size;
export const bottomOf = (box: Box): number => box.baseline + 0.1 * box.size;
export const widthOf = (span: Span): number => span.right - span.left;
export const centreOf = (span: Span): number => (span.left + span.right) / 2;

/** The width that two spans share; negative for the gap between them. */
export function overlapOf(a: Span, b: Span): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function spanOf(spans: Span[]): Span {
  let left = Infinity;
  let right = -Infinity;
  for (const span of spans) {
    left = Math.min(left, span.left);
    right = Math.max(right, span.right);
  }
  return { left, right };
}

export function areLevel(a: Box, b: Box): boolean {
  return Math.abs(a.baseline - b.baseline) < 0.3 * Math.max(a.size, b.size);
}

export function areSameSize(a: Box, b: Box): boolean {
  return Math.abs(a.size - b.size) < 0.07 * a.size;
}

/** Whether `lower` stands beneath `upper`, at most `ems` further down. */
export function isUnder(lower: Box, upper: Box, ems: number): boolean {
  const drop = (lower.baseline - upper.baseline) / Math.min(upper.size, lower.size);
  return drop > 0.5 && drop <= ems && overlapOf(upper, lower) > 0;
}

/** The median size, counted by characters. */
export function usualSize(pieces: { text: string; size: number }[]): number {
  let remaining = pieces.reduce((sum, piece) => sum + piece.text.length, 0) / 2;
  const bySize = [...pieces].sort((a, b) => b.size - a.size);
  return bySize.find((piece) => (remaining -= piece.text.length) <= 0)?.size ?? 0;
}

/** `pieces` stand side by side. */
export function asOneLine(pieces: Filled<Line>): Line {
  const text = pieces.map((piece) => piece.text).join(' ');
  return { ...pieces[0], ...spanOf(pieces), size: usualSize(pieces), text };
}
