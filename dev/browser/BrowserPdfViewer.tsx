import type { PdfViewerProps } from '@gistling/mobile/src/lib/services';
import type { ReactElement } from 'react';

/** The browser's own PDF viewer. */
export function BrowserPdfViewer({ uri }: PdfViewerProps): ReactElement {
  return (
    <iframe
      title="Original PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
