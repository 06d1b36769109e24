// Copies one page into a new PDF: its size, its content and the resources that the content names.
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

const KEPT = ['Type', 'Parent', 'MediaBox', 'CropBox', 'Rotate', 'Contents', 'Resources'];

export function openSource(bytes: Uint8Array): Promise<PDFDocument> {
  // The empty password opens files that are only locked against copying.
  return PDFDocument.load(bytes, { password: '', updateMetadata: false });
}

export async function cutPage(source: PDFDocument, page: number): Promise<Uint8Array> {
  const { node } = source.getPage(page - 1);
  for (const key of node.keys()) if (!KEPT.map(PDFName.of).includes(key)) node.delete(key);
  const cut = await PDFDocument.create({ updateMetadata: false });
  for (const copy of await cut.copyPages(source, [page - 1])) cut.addPage(copy);
  return cut.save();
}
