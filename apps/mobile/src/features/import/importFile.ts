// Text files and PDFs, both read on the phone.
import { randomUUID } from 'expo-crypto';
import type { PdfReadOptions, PdfRefusal } from '../../lib/pdf/pdfTypes';
import { readPdf } from '../../lib/pdf/readPdf';
import { TOO_LARGE, type PickedFile } from '../../lib/pickers';
import { Problem } from '../../lib/Problem';
import { folderOf } from '../documents/originals';
import type { Runtime } from '../runtime/runtime';
import { beginDraft } from './draft';
import { NO_READABLE_TEXT } from './parts';
import { fitTitle, suggestTitle } from './suggestTitle';
import { readTextFile } from './textFile';

const PDF_REFUSALS: Record<PdfRefusal, string> = {
  password: 'This PDF is password-protected. Save a copy without the password and try again.',
  damaged: 'This file is damaged or is not a PDF.',
  'too-large': TOO_LARGE,
  'too-many-pages': 'This PDF has more than 50 pages. Split it and import each part.',
};

export async function importTextFile(runtime: Runtime, file: PickedFile): Promise<void> {
  const part = readTextFile(file);
  const title = suggestTitle(part.text) || fitTitle(file.name);
  await beginDraft(runtime, { id: randomUUID(), sourceType: 'file', title }, [part]);
}

export async function importPdf(
  runtime: Runtime,
  { bytes }: PickedFile,
  options?: PdfReadOptions,
): Promise<void> {
  const reading = await readPdf(bytes, options);
  if (reading.refusal) throw new Problem(PDF_REFUSALS[reading.refusal]);
  const { parts } = reading;
  if (parts.length === 0) throw new Problem(NO_READABLE_TEXT);

  const id = randomUUID();
  const path = `${folderOf(id)}/original.pdf`;
  const firstText = parts.find((part) => part.kind === 'text')?.text ?? '';
  const title = fitTitle(reading.title ?? '') || suggestTitle(firstText);
  await beginDraft(runtime, { id, sourceType: 'pdf', title, originalFilePath: path }, parts, {
    path,
    bytes,
  });
}
