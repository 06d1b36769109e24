// Stands in for Mistral OCR: Tesseract reads English pages on this machine, with no network.
import type { OcrPage } from '@gistling/shared';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import PQueue from 'p-queue';
import { createWorker, OEM, PSM, type Paragraph } from 'tesseract.js';

const PDF_LONG_SIDE_PIXELS = 2_400;
/** Out of 100. Below it, a "paragraph" is the grain of a picture or of the desk. */
const LEAST_CONFIDENCE = 45;

const require = createRequire(import.meta.url);
const readers = new PQueue({ concurrency: 2 });

async function drawPdf(data: Uint8Array): Promise<Buffer> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const { createCanvas } = await import('@napi-rs/canvas');
  const assets = (name: string): string =>
    `${join(dirname(require.resolve('pdfjs-dist/package.json')), name)}/`;
  const loading = getDocument({
    data,
    cMapUrl: assets('cmaps'),
    standardFontDataUrl: assets('standard_fonts'),
    wasmUrl: assets('wasm'),
    isEvalSupported: false,
    verbosity: 0,
  });
  try {
    const page = await (await loading.promise).getPage(1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: PDF_LONG_SIDE_PIXELS / Math.max(width, height) });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    return await canvas.encode('png');
  } finally {
    await loading.destroy();
  }
}

function asMarkdown({ text }: Paragraph): string {
  return text
    .trim()
    .replace(/(?<=\p{L})-\n(?=\p{Ll})/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[*_`~]|^[#>]/g, '\\$&');
}

async function read({ mediaType, base64 }: OcrPage, signal: AbortSignal): Promise<string> {
  const bytes = Buffer.from(base64, 'base64');
  const picture =
    mediaType === 'image/jpeg' ? bytes : await drawPdf(new Uint8Array(bytes)).catch(() => null);
  if (!picture) return '';

  // A thread for each page: ending it is the only way to abort, and none is left running.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: require('@tesseract.js-data/eng').langPath,
    cacheMethod: 'none',
    // Without a handler, a damaged picture would end the process as well as reject.
    errorHandler: () => {},
  });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
    signal.throwIfAborted();
    const result = await Promise.race([
      worker.recognize(picture, { rotateAuto: true }, { blocks: true }).catch(() => null),
      once(signal, 'abort').then(() => null),
    ]);
    return (result?.data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .filter(({ confidence, text }) => confidence >= LEAST_CONFIDENCE && text.trim())
      .map(asMarkdown)
      .join('\n\n');
  } finally {
    await worker.terminate();
  }
}

/** The page's paragraphs as Markdown; an empty string where it is blank or damaged. */
export function readPage(page: OcrPage, signal: AbortSignal): Promise<string> {
  return readers.add(() => read(page, signal), { signal });
}
