// Plays a page's drawing instructions and notes what they would draw. pdf.js's own text extraction
// is no substitute: it drops hyphens and signs that fonts report under odd codes, swaps the letters
// of Arabic ligatures, and knows nothing of font names, fraction bars or pictures.
import type { PDFPageProxy } from 'pdfjs-dist';
import type { Artwork, Run } from '../geometry';
import { ArtworkCollector } from './ArtworkCollector';
import { loadFont, type Font } from './fonts';
import { IDENTITY, multiply, type Matrix } from './matrix';
import { loadPdfEngine } from './pdfJs';
import { RunCollector, type Shown, type TextState } from './RunCollector';

export interface Drawing {
  runs: Run[];
  artwork: Artwork;
}

interface State extends TextState {
  toPage: Matrix;
  lineStart: Matrix;
  leading: number;
}

const START = {
  font: null,
  size: 0,
  charSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  rise: 0,
  pen: 0,
  leading: 0,
  lineStart: IDENTITY,
};

function startLine(state: State, lineStart: Matrix): void {
  state.lineStart = lineStart;
  state.pen = 0;
}

const moveLine = (state: State, x: number, y: number) =>
  startLine(state, multiply(state.lineStart, [1, 0, 0, 1, x, y]));

/** Gives a function that plays the page, either into runs or into single glyphs. */
export async function readDrawing(page: PDFPageProxy): Promise<(oneGlyphEach: boolean) => Drawing> {
  const { OPS } = (await loadPdfEngine()).library;
  const { fnArray, argsArray } = await page.getOperatorList();
  const names: (keyof typeof OPS)[] = [];
  for (const name of Object.keys(OPS) as typeof names) names[OPS[name]] = name;
  const steps = fnArray.map((code) => names[code]);
  const viewport = page.getViewport({ scale: 1 });

  function fontChoice(index: number): [id: string, size: number] | undefined {
    if (steps[index] === 'setFont') return argsArray[index];
    if (steps[index] !== 'setGState') return undefined;
    return argsArray[index][0].find(([key]: [string]) => key === 'Font')?.[1];
  }

  const fonts = new Map<string, Font>();
  for (let index = 0; index < steps.length; index += 1) {
    const id = fontChoice(index)?.[0];
    if (id && !fonts.has(id)) fonts.set(id, await loadFont(page, id));
  }

  return (oneGlyphEach) => {
    const text = new RunCollector(viewport, oneGlyphEach);
    const artwork = new ArtworkCollector(viewport, (rule) => text.setApart(rule.right));
    const start: State = { ...START, toPage: viewport.transform as Matrix };
    const saved: State[] = [];
    const inArtifact = [false];
    let state = { ...start };
    // pdf.js leaves out the pictures that it may not decode. What remains of one is a change of
    // scale under which nothing is drawn.
    let isFrameEmpty = false;

    for (let index = 0; index < steps.length; index += 1) {
      const args = argsArray[index];
      switch (steps[index]) {
        case 'showText':
          text.show(
            args[0] as Shown[],
            state,
            multiply(state.toPage, state.lineStart),
            !!inArtifact[inArtifact.length - 1],
          );
          isFrameEmpty = false;
          break;
        case 'moveText':
          moveLine(state, args[0], args[1]);
          break;
        case 'setFont':
        case 'setGState': {
          const choice = fontChoice(index);
          if (!choice) break;
          state.font = fonts.get(choice[0]) ?? null;
          state.size = choice[1];
          break;
        }
        case 'setTextMatrix':
          startLine(state, args[0]);
          break;
        case 'beginText':
          startLine(state, IDENTITY);
          break;
        case 'setLeadingMoveText':
          state.leading = -args[1];
          moveLine(state, args[0], args[1]);
          break;
        case 'nextLine':
          moveLine(state, 0, -state.leading);
          break;
        case 'setCharSpacing':
          state.charSpacing = args[0];
          break;
        case 'setWordSpacing':
          state.wordSpacing = args[0];
          break;
        case 'setHScale':
          state.stretch = args[0] / 100;
          break;
        case 'setLeading':
          state.leading = args[0];
          break;
        case 'setTextRise':
          state.rise = args[0];
          break;
        case 'constructPath':
          // A path that only clips draws nothing.
          if (args[0] === OPS.endPath || !args[2]) break;
          artwork.addPath(args[1][0]?.length ?? 0, args[2], state.toPage);
          isFrameEmpty = false;
          break;
        case 'shadingFill':
          isFrameEmpty = false;
          break;
        case 'transform':
          state.toPage = multiply(state.toPage, args);
          isFrameEmpty = true;
          break;
        case 'save':
        case 'paintFormXObjectBegin':
          saved.push({ ...state });
          if (args?.[0]) state.toPage = multiply(state.toPage, args[0]);
          break;
        case 'restore':
        case 'paintFormXObjectEnd':
          if (isFrameEmpty) artwork.addPicture(state.toPage);
          isFrameEmpty = false;
          state = saved.pop() ?? state;
          break;
        case 'beginAnnotation':
          state = { ...start, toPage: multiply(multiply(start.toPage, args[2]), args[3]) };
          break;
        case 'beginMarkedContent':
        case 'beginMarkedContentProps':
          inArtifact.push(
            inArtifact[inArtifact.length - 1] || (args[0]?.name ?? args[0]) === 'Artifact',
          );
          break;
        case 'endMarkedContent':
          inArtifact.pop();
          break;
      }
    }
    if (isFrameEmpty) artwork.addPicture(state.toPage);
    return { runs: text.runs, artwork };
  };
}
