// From the lines of every page to the document's title and parts.
import { usualSize, type Line, type TextPage } from './geometry';
import { inReadingOrder } from './layout/readingOrder';
import { withoutRunningHeads } from './layout/runningHeads';
import { findTables, type Table } from './layout/tables';
import { stretchesOf } from './lists';
import type { PdfPart, PdfReading } from './pdfTypes';
import { createLineJoiner } from './prose/lineJoiner';
import { measureLinePitch } from './prose/paragraphs';
import { chooseTitle } from './prose/title';
import { blocksOf, writeText } from './prose/writeText';

/** `pages` has null for each page that needs recognition. `pause` lets the screen draw. */
export async function composeReading(
  pages: (TextPage | null)[],
  statedTitle: unknown,
  pause: () => Promise<void>,
): Promise<PdfReading> {
  const laidOut = new Map<number, (Line | Table)[]>();
  for (const page of withoutRunningHeads(pages.filter((each) => each !== null))) {
    await pause();
    laidOut.set(page.number, findTables(inReadingOrder(page)));
  }

  const lines = [...laidOut.values()].flat(4);
  const join = createLineJoiner(lines.map((line) => line.text));
  await pause();
  const pitchOf = measureLinePitch(lines);
  const bodySize = usualSize(lines);

  const numbers = pages.map((_, index) => index + 1);
  const parts = stretchesOf(numbers, (a, b) => laidOut.has(a) && laidOut.has(b)).flatMap<PdfPart>(
    (stretch) => {
      if (!laidOut.has(stretch[0])) return { kind: 'unread', page: stretch[0] };
      const blocks = stretch.map((number) => blocksOf(laidOut.get(number) ?? [], pitchOf));
      const text = writeText(blocks, join, bodySize);
      return text === '' ? [] : { kind: 'text', text };
    },
  );
  const opening = {
    lines: laidOut.get(1)?.flat(3) ?? [],
    text: parts[0]?.kind === 'text' ? parts[0].text : '',
    bodySize,
  };
  const title = chooseTitle(opening, statedTitle, join);
  return { refusal: null, title, parts };
}
