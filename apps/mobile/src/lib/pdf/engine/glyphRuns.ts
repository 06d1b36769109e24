// A page's text glyph by glyph, for right-to-left scripts. pdf.js's own extraction reverses these
// letter by letter, which also swaps the letters within a ligature: خلال comes out as خالل.
import type { PDFPageProxy } from 'pdfjs-dist';
import type { Run } from '../geometry';
import { IDENTITY, readDrawingSteps, type DrawingStep } from './drawingSteps';
import { multiply, placeRun, type Matrix } from './placeRun';

/** A number moves the pen back by thousandths of an em. */
type Shown = number | { unicode: string; width: number; isSpace: boolean };

const START = {
  font: '',
  size: 0,
  charSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  leading: 0,
  rise: 0,
  lineStart: IDENTITY,
  pen: 0,
};
type TextState = typeof START;

function moved(state: TextState, x: number, y: number): Partial<TextState> {
  return { lineStart: multiply(state.lineStart, [1, 0, 0, 1, x, y]), pen: 0 };
}

function changeOf({ name, args }: DrawingStep, state: TextState): Partial<TextState> | null {
  const [first, second] = args as [number, number];
  if (name === 'beginText') return { lineStart: IDENTITY, pen: 0 };
  if (name === 'setTextMatrix') return { lineStart: args[0] as Matrix, pen: 0 };
  if (name === 'moveText') return moved(state, first, second);
  if (name === 'setLeadingMoveText') return { ...moved(state, first, second), leading: -second };
  if (name === 'nextLine') return moved(state, 0, -state.leading);
  if (name === 'setFont') return { font: args[0] as string, size: second };
  if (name === 'setCharSpacing') return { charSpacing: first };
  if (name === 'setWordSpacing') return { wordSpacing: first };
  if (name === 'setHScale') return { stretch: first / 100 };
  if (name === 'setLeading') return { leading: first };
  if (name === 'setTextRise') return { rise: first };
  return null;
}

export async function readGlyphRuns(page: PDFPageProxy): Promise<Run[]> {
  const viewport = page.getViewport({ scale: 1 });
  const runs: Run[] = [];
  const saved: TextState[] = [];
  let state = { ...START };
  let spaced = false;

  function show(glyphs: Shown[], toPage: Matrix): void {
    const { font, size, stretch, rise, charSpacing, wordSpacing } = state;
    const scale = Math.hypot(toPage[0], toPage[1]) * page.userUnit;
    const fontMatrix = page.commonObjs.has(font) ? page.commonObjs.get(font).fontMatrix : null;
    for (const glyph of glyphs) {
      if (typeof glyph === 'number') {
        state.pen -= (glyph / 1000) * size * stretch;
        continue;
      }
      const width = glyph.width * (fontMatrix?.[0] ?? 0.001) * size * stretch;
      const text = glyph.unicode.trim();
      if (text !== '') {
        const matrix = multiply(toPage, [size * stretch, 0, 0, size, state.pen, rise]);
        const content = { text, font, spaced, artifact: false };
        runs.push(placeRun(content, matrix, Math.abs(width) * scale, viewport));
      }
      spaced = text === '';
      state.pen += width + (charSpacing + (glyph.isSpace ? wordSpacing : 0)) * stretch;
    }
  }

  for (const step of await readDrawingSteps(page, 'DISABLE')) {
    if (step.name === 'save') saved.push({ ...state });
    else if (step.name === 'restore') state = saved.pop() ?? state;
    else if (step.name !== 'showText') Object.assign(state, changeOf(step, state));
    else show(step.args[0] as Shown[], multiply(step.matrix, state.lineStart));
  }
  return runs;
}
