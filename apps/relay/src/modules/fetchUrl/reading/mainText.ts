// Finds the part of a page that its reader came for.
import { Readability } from '@mozilla/readability';

export function mainText(document: Document): Element | null {
  const reader = new Readability(document, { serializer: (node) => node as Element });
  return reader.parse()?.content ?? null;
}
