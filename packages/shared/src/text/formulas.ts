// Finds the LaTeX in a text, telling it from prices, paths and code, and makes it plain Unicode.
import { latexToUnicode } from './formulasLatex';
import { FUNCTIONS, SYMBOLS } from './formulasSymbols';

const BRACES = /\{(?:[^{}\n]|\{(?:[^{}\n]|\{[^{}\n]{0,80}\}){0,120}\}){0,200}\}/.source;

const CODE = /```[^]*?(?:```|$)|`[^`\n]{1,500}`/;
const ADDRESS = /\bhttps?:\/\/\S+|\b[A-Za-z]:\\(?:[^\\\n$]{0,60}[^\\\s$]\\(?![([]))*[^\s$]*/;
const IN_DOLLARS = /\\\$|\$\$(?:[^$\\]|\\[^]){1,4000}\$\$|\$(?:[^$\\\n]|\\.){1,1000}\$/;
const IN_BRACKETS = /\\\((?:[^\\]|\\[^()]){1,1000}\\\)|\\\[(?:[^\\]|\\[^[\]]){1,4000}\\\]/;
const BARE_PIECE =
  /\\{1,2}[a-zA-Z]+(?:\[\w\])?|(?![a-zA-Z]:\\|https?:)[\w^=+/()-]|\.(?=\w|\\[a-zA-Z])/;

// Every alternative is bounded or stops at the next opener, so the scan is linear.
const CANDIDATE = [CODE, ADDRESS, IN_DOLLARS, IN_BRACKETS]
  .map(({ source }) => source)
  .concat(`(?:${BARE_PIECE.source}|${BRACES}){1,300}`)
  .join('|');

const LATEX_MARK = /\\[a-zA-Z]|[_^]/;
const PROSE = /\s\p{L}{2,}[\s,.]|\p{Lo}/u;
const PATH = /^\.|\\\\|(?:^|[^\\a-zA-Z])[a-zA-Z]{3,}\d*\\|\\\w+\.[a-zA-Z]/;
const TEMPLATE = /[a-z]{3}_\{[a-z]/;

function isInlineFormula(body: string, before: string, after: string): boolean {
  const spacedStart = /^\s/.test(body);
  if (spacedStart !== /\s$/.test(body)) return false;
  if (/^\d/.test(body) && /\d/.test(after)) return false;
  if (/\w/.test(before + after)) return !spacedStart && /^[_^]|[\\]|[_^]\{|^[a-z]$/i.test(body);
  if (LATEX_MARK.test(body) || body.includes('=')) return true;
  return spacedStart
    ? /^ [a-z] $/i.test(body)
    : !PROSE.test(body) && /[\p{L}\p{N}]|^[-+<>]$/u.test(body);
}

/** Outside delimiters a run is converted only if all of it is understood. */
function bareFormula(run: string): string | null {
  if (!/\\|[_^]\{/.test(run) || PATH.test(run) || TEMPLATE.test(run)) return null;
  for (const [, name = '', opener] of run.matchAll(/\\([a-zA-Z]+)([{[(]?)/g)) {
    if (!opener && !SYMBOLS.has(name) && !FUNCTIONS.has(name) && name !== 'right') return null;
  }
  // Whoever writes 10^23 without delimiters means the whole number.
  const plain = latexToUnicode(run.replace(/\^(-?\d+(?:\.\d+)?)/g, '^{$1}'));
  return plain?.includes('\\') ? null : plain;
}

/** What stands in place of a candidate; null where its opener opens no formula. */
function replacement(found: string, before: string, after: string): string | null {
  if (/^(?:`|https?:|[a-z]:\\|\\\$)/i.test(found)) return found;
  if (/^(?:\$\$|\\\()/.test(found)) {
    const body = found.slice(2, -2);
    return PROSE.test(body) && !/[\\_^=]/.test(body) ? null : latexToUnicode(body);
  }
  if (found.startsWith('\\[')) {
    // Markdown writes a plain bracket the same way.
    const body = found.slice(2, -2);
    return /[\\_^=+<>]/.test(body) ? latexToUnicode(body) : null;
  }
  if (found.startsWith('$')) {
    const body = found.slice(1, -1);
    return isInlineFormula(body, before, after) ? latexToUnicode(body) : null;
  }
  return bareFormula(found) || found;
}

/**
 * The text with its LaTeX as plain Unicode: x², H₂O, (a+b)/c. Prices, paths and Markdown code are
 * left alone, and so is whatever has no faithful plain form.
 */
export function plainFormulas(text: string): string {
  if (!/[$\\]|[_^]\{/.test(text)) return text;
  const candidates = new RegExp(CANDIDATE, 'g');
  const pieces: string[] = [];
  let copied = 0;
  for (let match = candidates.exec(text); match; match = candidates.exec(text)) {
    const { 0: found, index } = match;
    const plain = replacement(found, text.charAt(index - 1), text.charAt(index + found.length));
    if (!plain) {
      candidates.lastIndex = index + 1;
    } else if (plain !== found) {
      pieces.push(text.slice(copied, index), plain);
      copied = index + found.length;
    }
  }
  return pieces.join('') + text.slice(copied);
}
