// Measures what a page shows besides its text.
import type { PDFPageProxy } from 'pdfjs-dist';
import { readDrawingSteps } from './drawingSteps';
import { multiply, type Matrix } from './placeRun';

export interface Artwork {
  /** The pictures' area as a share of the page's. */
  pictureShare: number;
  /** How many numbers describe its lines and curves: a rule takes 6, a drawn letter about 100. */
  pathLength: number;
}

type Path = [paint: number, [points: number[] | null], bounds: number[] | null];

/** Crop marks and a printer's notes, at the very edge, count for nothing. */
function lengthWithin(view: number[], [, [points], bounds]: Path, matrix: Matrix): number {
  const [left = 0, bottom = 0, right = 0, top = 0] = bounds ?? [];
  const [, pageBottom = 0, , pageTop = 0] = view;
  const y = multiply(matrix, [1, 0, 0, 1, (left + right) / 2, (bottom + top) / 2])[5];
  return Math.abs((y - pageBottom) / (pageTop - pageBottom) - 0.5) < 0.42
    ? (points?.length ?? 0)
    : 0;
}

export async function measureArtwork(page: PDFPageProxy): Promise<Artwork> {
  let pictureArea = 0;
  let pathLength = 0;
  // pdf.js leaves out the pictures that it may not decode. A picture fills the unit square, so what
  // remains of one is a change of scale under which nothing is drawn.
  let emptyFrame = 0;
  // Handwriting made on a tablet is stored as annotations.
  for (const { name, args, matrix } of await readDrawingSteps(page, 'ENABLE')) {
    if (name === 'transform') emptyFrame = Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]);
    if (name === 'restore') pictureArea += emptyFrame;
    if (name === 'constructPath') pathLength += lengthWithin(page.view, args as Path, matrix);
    if (['restore', 'constructPath', 'showText', 'shadingFill'].includes(name)) emptyFrame = 0;
  }
  const { width, height } = page.getViewport({ scale: 1 / page.userUnit });
  return { pictureShare: (pictureArea + emptyFrame) / (width * height), pathLength };
}
