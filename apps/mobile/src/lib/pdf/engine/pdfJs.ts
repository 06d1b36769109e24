// Loads pdf.js on first use and makes it run on Hermes, which has no workers and no DOM.
import type { PDFDocumentLoadingTask } from 'pdfjs-dist';

type PdfJs = typeof import('pdfjs-dist');
type Listener = (event: { data: unknown }) => void;

interface PdfEngine {
  /** Leaves `bytes` as they are. Destroy the task when done. */
  open: (bytes: Uint8Array) => PDFDocumentLoadingTask;
  library: PdfJs;
}

/**
 * The worker empties and reuses the lists of a chunk once it is sent. Their items stay as they are.
 */
function copyLists(chunk: object): object {
  const entries = Object.entries(chunk);
  return Object.fromEntries(
    entries.map(([key, value]) => [key, Array.isArray(value) ? value.slice() : value]),
  );
}

/**
 * Joins pdf.js to its worker code on this thread. Its own stand-in runs every message through
 * `structuredClone`: Expo's throws at the options, so that reading hangs, and takes seconds to copy
 * a large file.
 */
class SameThreadPort {
  private readonly listeners = new Set<Listener>();

  postMessage(message: { chunk?: object }): void {
    const data = message.chunk ? { ...message, chunk: copyLists(message.chunk) } : message;
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener({ data })));
  }

  addEventListener(_type: string, listener: Listener, options?: { signal?: AbortSignal }): void {
    this.listeners.add(listener);
    options?.signal?.addEventListener('abort', () => this.listeners.delete(listener));
  }
}

class BundledCMaps {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: true }> {
    const base64 = (await import('./cmaps.cjs')).cmaps[name];
    if (typeof base64 !== 'string') throw new Error(`No CMap is named ${name}`);
    const cMapData = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
    return { cMapData, isCompressed: true };
  }
}

async function startEngine(): Promise<PdfEngine> {
  // pdf.js makes one as it loads, and uses it only to draw.
  globalThis.DOMMatrix ??= class {} as typeof DOMMatrix;
  // pdf.js trims each font's buffer with this, and its polyfill needs a native `structuredClone`.
  if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
    // eslint-disable-next-line no-extend-native
    Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
      configurable: true,
      writable: true,
      value(this: ArrayBuffer, length?: number) {
        return this.slice(0, length);
      },
    });
  }

  // Its polyfills replace these, for the whole app, with versions up to 50 times slower.
  const { parse, stringify } = JSON;
  const { push } = Array.prototype;
  const [pdfJs, { WorkerMessageHandler }] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  ]).finally(() => {
    Object.assign(JSON, { parse, stringify });
    Object.assign(Array.prototype, { push });
  });

  const port = new SameThreadPort();
  const verbosity = pdfJs.VerbosityLevel.ERRORS;
  const worker = pdfJs.PDFWorker.create({ port: port as unknown as Worker, verbosity });
  WorkerMessageHandler.initializeFromPort(port);

  return {
    library: pdfJs,
    open: (bytes) =>
      pdfJs.getDocument({
        data: new Uint8Array(bytes),
        worker,
        verbosity,
        CMapReaderFactory: BundledCMaps,
        // No picture is ever decoded.
        maxImageSize: 0,
        // Each default below depends on the platform, and some read globals that a phone lacks.
        isEvalSupported: false,
        isImageDecoderSupported: false,
        isOffscreenCanvasSupported: false,
        disableFontFace: true,
        useSystemFonts: false,
        useWorkerFetch: false,
        useWasm: false,
      }),
  };
}

let engine: Promise<PdfEngine> | undefined;

export function loadPdfEngine(): Promise<PdfEngine> {
  return (engine ??= startEngine());
}
