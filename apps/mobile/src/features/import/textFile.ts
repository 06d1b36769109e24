import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Problem } from '../../lib/Problem';
import { cleanText } from './cleanText';
import { hasWords, NO_READABLE_TEXT, type TextPart } from './parts';

/**
 * A stray control character is dropped; this many mean that the bytes are not what they were read
 * as.
 */
function isGarbled(decoded: string): boolean {
  const opening = decoded.slice(0, 2_000);
  const controls = opening.match(/[\0-\x08\x0e-\x1f]/g)?.length ?? 0;
  return decoded.includes('\ufffd') || controls > 2 + opening.length / 10;
}

/**
 * The text of a .txt or .md file. Throws a Problem that names the cause if there is none to be had.
 */
export function readTextFile({ name, bytes }: { name: string; bytes: Uint8Array }): TextPart {
  const ending = /\.(txt|md|markdown)$/i.exec(name)?.[1];
  if (!ending) throw new Problem('Only .txt and .md files can be imported with File.');
  const decoded = legacyHookDecode(bytes, 'utf-8');
  if (isGarbled(decoded)) {
    throw new Problem('This file is not saved as UTF-8 or UTF-16. Save it as UTF-8 and try again.');
  }
  const text = cleanText(decoded);
  if (!hasWords(text)) throw new Problem(NO_READABLE_TEXT);
  return { kind: 'text', text, isMarkdown: ending.toLowerCase() !== 'txt' };
}
