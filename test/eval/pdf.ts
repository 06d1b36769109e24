// Reads each PDF of a set with the app's own reader.
import { join } from 'node:path';
import { readPdf } from '../../apps/mobile/src/lib/pdf/readPdf';
import { tolerateReadAhead } from '../support/pdfText';
import { importSet } from './importSet';

export function evaluate(setDir: string, outDir: string) {
  tolerateReadAhead();
  return importSet(join(setDir, 'pdf'), /\.pdf$/i, outDir, async (bytes) => {
    const reading = await readPdf(bytes);
    if (reading.refusal === 'password' || reading.refusal === 'too-many-pages')
      return { outcome: reading.refusal };
    if (reading.refusal !== null) return { outcome: 'refused' };

    const text = reading.parts.flatMap((part) => (part.kind === 'text' ? part.text : []));
    const unread = reading.parts.flatMap((part) => (part.kind === 'unread' ? part.page : []));
    return unread.length > 0
      ? { outcome: 'needs-recognition', text: text.join('\n\n'), recognitionPages: unread }
      : { outcome: 'text', text: text.join('\n\n') };
  });
}
