// A page's text as pdf.js extracts it.
import type { PDFPageProxy } from 'pdfjs-dist';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import type { Run } from '../geometry';
import { multiply, placeRun, type Matrix } from './placeRun';

// Both turn a column of characters into a line. A vertical font's origin is at the top centre of a
// character, a horizontal font's at the left of its baseline.
const FROM_VERTICAL_FONT: Matrix = [0, -1, 1, 0, -0.38, 0];
const FROM_STACKED_CHARACTER: Matrix = [0, -1, 1, 0, 0.12, 0.88];

const isWideCharacter = ({ str }: TextItem): boolean => str.length === 1 && str >= '\u3000';

/** Many programs write vertically by placing a horizontal font's characters one under another. */
function isStacked(items: TextItem[]): boolean {
  let characters = 0;
  let stacked = 0;
  let above: TextItem | undefined;
  for (const item of items) {
    characters += item.str.length;
    if (!isWideCharacter(item)) continue;
    const drop = above ? above.transform[5] - item.transform[5] : 0;
    const shift = above ? Math.abs(above.transform[4] - item.transform[4]) : 0;
    if (drop > 0 && drop < 1.3 * item.height && shift < 0.2 * item.height) stacked += 1;
    above = item;
  }
  return stacked > characters / 2;
}

export async function readTextRuns(page: PDFPageProxy): Promise<Run[]> {
  // pdf.js's normalisation is NFKC for some characters, such as the micro sign.
  const { items } = await page.getTextContent({
    disableNormalization: true,
    includeMarkedContent: true,
  });
  const viewport = page.getViewport({ scale: 1 });
  const stacked = isStacked(items.filter((item) => 'str' in item));
  const runs: Run[] = [];
  const inArtifact: boolean[] = [];
  let spaced = false;

  for (const item of items) {
    const artifact = inArtifact[inArtifact.length - 1] ?? false;
    if (!('str' in item)) {
      if (item.type === 'endMarkedContent') inArtifact.pop();
      else inArtifact.push(artifact || ('tag' in item && item.tag === 'Artifact'));
    } else if (item.str === ' ') {
      spaced = true;
    } else if (item.str !== '') {
      let matrix = item.transform as Matrix;
      let length = item.height;
      if (item.dir === 'ttb') matrix = multiply(matrix, FROM_VERTICAL_FONT);
      else if (stacked && isWideCharacter(item)) matrix = multiply(matrix, FROM_STACKED_CHARACTER);
      else length = item.width;
      const content = { text: item.str, font: item.fontName, spaced, artifact };
      runs.push(placeRun(content, matrix, length * page.userUnit, viewport));
      spaced = false;
    }
  }
  return runs;
}
