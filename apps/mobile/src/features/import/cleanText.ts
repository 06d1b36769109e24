/**
 * Text as it is stored: one kind of line end, composed accents, and no control characters or
 * terminal colours. Never NFKC, which turns 10⁹ into 109.
 */
export function cleanText(raw: string): string {
  return raw
    .replace(/\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\ufeff]/g, '')
    .replace(/\r{1,2}\n|[\r\v\x85\u2028]/g, '\n')
    .replace(/[\f\u2029]/g, '\n\n')
    .normalize('NFC')
    .trim();
}
