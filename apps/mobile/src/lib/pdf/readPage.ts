// Reads one page into lines of text.
import type { PDFPageProxy } from 'pdfjs-dist';
import { readDrawing } from './engine/readDrawing';
import type { Line, Run, TextPage } from './geometry';
import { buildLines, buildLinesBothWays } from './lines/buildLines';
import { plainCharacters } from './lines/characters';
import { turnStackedCharacters } from './lines/japanese';
import { RIGHT_TO_LEFT } from './lines/rightToLeft';
import { hidesTextInArtwork, isGarbled } from './recognition';

function inPlainCharacters(runs: Run[]): Run[] {
  for (const run of runs) run.text = plainCharacters(run.text);
  return runs.filter((run) => Number.isFinite(run.right + run.baseline + run.size));
}

function mainAngle(lines: Line[]): number {
  const characters = new Map<number, number>();
  for (const { angle, text } of lines)
    characters.set(angle, (characters.get(angle) ?? 0) + text.length);
  return [...characters].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}

/** Null for a page that needs recognition. A blank page has no lines. */
export async function readPage(source: PDFPageProxy): Promise<TextPage | null> {
  const { width, height } = source.getViewport({ scale: 1 });
  const play = await readDrawing(source);
  const { artwork, runs: drawn } = play(false);
  const runs = inPlainCharacters(drawn);
  if (isGarbled(runs)) return null;

  const lines = runs.some((run) => RIGHT_TO_LEFT.test(run.text))
    ? buildLinesBothWays(inPlainCharacters(play(true).runs), artwork)
    : buildLines(turnStackedCharacters(runs, width), artwork);
  const angle = mainAngle(lines);
  const page = {
    number: source.pageNumber,
    angle,
    height: angle % 180 === 90 ? width : height,
    lines,
  };
  return hidesTextInArtwork(page, artwork, Math.max(width, height)) ? null : page;
}
