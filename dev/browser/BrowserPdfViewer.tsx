import { loadPdfEngine } from '@gistling/mobile/src/lib/pdf/engine/pdfJs';
import type { PdfViewerProps } from '@gistling/mobile/src/lib/services';
import { useEffect, useRef, type ReactElement } from 'react';

async function drawPages(uri: string, holder: HTMLElement): Promise<void> {
  const { library } = await loadPdfEngine();
  const data = await (await fetch(uri)).arrayBuffer();
  const task = library.getDocument({
    data,
    isEvalSupported: false,
    verbosity: library.VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    for (let number = 1; number <= pdf.numPages && holder.isConnected; number += 1) {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: 1_000 / page.getViewport({ scale: 1 }).width });
      const { width, height } = viewport;
      const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height,
        role: 'img',
        ariaLabel: `Page ${number} of the original`,
      });
      canvas.style.cssText = 'display: block; width: 100%; max-width: 680px; margin: 0 auto 8px';
      await page.render({ canvas, viewport }).promise;
      holder.append(canvas);
    }
  } finally {
    await task.destroy();
  }
}

/** Draws the pages with pdf.js, since a phone-sized browser has no PDF viewer of its own. */
export function BrowserPdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (holder.current) drawPages(uri, holder.current).catch(onError);
  }, [uri, onError]);
  return <div ref={holder} tabIndex={0} style={{ flex: 1, overflowY: 'auto' }} />;
}
