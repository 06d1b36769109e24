// A page's drawing instructions. They cost more to get than its text, so few pages are asked.
import type { PDFPageProxy } from 'pdfjs-dist';
import { loadPdfEngine, type PdfEngine } from './pdfJs';
import { multiply, type Matrix } from './placeRun';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export interface DrawingStep {
  name: keyof PdfEngine['library']['OPS'];
  args: unknown[];
  /** From the step's coordinates to the page's. */
  matrix: Matrix;
}

/** A nested form comes as a `save` and a `restore` around its steps. */
export async function readDrawingSteps(
  page: PDFPageProxy,
  annotations: 'ENABLE' | 'DISABLE',
): Promise<DrawingStep[]> {
  const { OPS, AnnotationMode } = (await loadPdfEngine()).library;
  const names = new Map(Object.entries(OPS).map(([name, code]) => [code, name]));
  names.set(OPS.paintFormXObjectBegin, 'save').set(OPS.paintFormXObjectEnd, 'restore');
  const list = await page.getOperatorList({ annotationMode: AnnotationMode[annotations] });

  const saved: Matrix[] = [];
  let matrix = IDENTITY;
  return list.fnArray.map((code, index) => {
    const name = names.get(code) as DrawingStep['name'];
    const args: unknown[] = list.argsArray[index] ?? [];
    if (name === 'save') saved.push(matrix);
    if (name === 'restore') matrix = saved.pop() ?? matrix;
    if (name === 'save' && args[0]) matrix = multiply(matrix, args[0] as Matrix);
    if (name === 'transform') matrix = multiply(matrix, args as Matrix);
    return { name, args, matrix };
  });
}
