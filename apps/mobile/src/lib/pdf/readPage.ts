// Reads one page into lines of text.
import type { PDFPageProxy } from 'pdfjs-dist';
import { measureArtwork } from './engine/artwork';
import { readGlyphRuns } from './engine/glyphRuns';
import { readTextRuns } from './engine/textRuns';
import type { Line, Run, TextPage } from './geometry';
import { buildLines, buildLinesBothWays } from './lines/buildLines';
import { plainCharacters } from './lines/characters';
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
  const runs = inPlainCharacters(await readTextRuns(source));
  if (isGarbled(runs)) return null;
  const lines = runs.some((run) => RIGHT_TO_LEFT.test(run.text))
    ? buildLinesBothWays(inPlainCharacters(await readGlyphRuns(source)))
    : buildLines(runs);

  const angle = mainAngle(lines);
  const { width, height } = source.getViewport({ scale: 1 });
  const page = {
    number: source.pageNumber,
    angle,
    height: angle % 180 === 90 ? width : height,
    lines,
  };
  return (await hidesTextInArtwork(page, () => measureArtwork(source))) ? null : page;
}
