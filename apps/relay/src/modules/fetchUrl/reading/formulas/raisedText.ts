// Raised and lowered text. An exponent must stay one, and a footnote mark must never become one.
import { all, isBlock, replaceWithText, textOf, type Side } from '../dom';
import { latexText, literal } from './latexText';

const RAISED = 'sup,.superscript,span[style*="vertical-align"][style*="super"]';
const LOWERED = 'sub,.subscript,span[style*="vertical-align"][style*="sub"]';
const NOTE_MARKS = `sup.reference,sup.noprint,.mw-ref,.footnote-ref,.footnote-reference,
  .footnote-anchor,.footnoteRef,.ltx_note,[role="doc-noteref"],[data-type="footnote-link"],
  a[rel="footnote"],sup[id*="fnref"],sup[class*="footnote"],sup[class*="cite"],sup.citation`;
const NOTE_NUMBERS = /^\d{1,3}(?: ?[,–-] ?\d{1,3})*$/;
const ORDINAL_ENDING = /^(?:st|nd|rd|th|er|re|ère|ème|nde?)$/;
const NEVER_A_POWER = /^(?:[®™©℠*†‡°]+|\[.*\])$/;
const CONTEXT_CHARS = 40;

/** The text beside an element on the same line. */
function beside(element: Element, side: Side): string {
  let text = '';
  let node: Node | null = element;
  for (let steps = 0; node && steps < 20 && text.length < CONTEXT_CHARS; steps += 1) {
    const neighbour: Node | null = node[side];
    node = neighbour ?? node.parentNode;
    if (!node || isBlock(node) || node.nodeName === 'BR') break;
    const piece = neighbour?.nodeName === '#comment' ? '' : (neighbour?.textContent ?? '');
    text =
      side === 'nextSibling'
        ? text + piece.slice(0, CONTEXT_CHARS)
        : piece.slice(-CONTEXT_CHARS) + text;
  }
  return text.replace(/\s+/g, ' ');
}

function isLinkedNote(raised: Element): boolean {
  const links = [raised.closest('a'), ...all(raised, 'a')].filter((link) => link !== null);
  const bare = (text: string): string => text.replace(/[^\p{L}\p{N}]/gu, '');
  return (
    links.length > 0 &&
    // An exponent may itself link to an article, as e does in xᵉ.
    links.every((link) => !/\/wiki\/[^#]*$/.test(link.getAttribute('href') ?? '')) &&
    bare(links.map(textOf).join('')) === bare(textOf(raised))
  );
}

/** Whether a raised number stands where no power could: after a sentence, a year or a plain word. */
function followsProse(before: string, after: string): boolean {
  const opensIsotopeOrFraction = /^(?:[\p{Lu}\p{No}√]| ?[/⁄])/u.test(after);
  if (opensIsotopeOrFraction) return false;
  if (/[.,;:!?%”"»。，；] ?$/.test(before)) return true;
  const isQuantity = /(?:\d|\bper) ?\p{L}+$|(?:sinh|cosh|tanh|cosec)$/u.test(before);
  if (isQuantity || /[=×·/+÷∝]/.test(before + after)) return false;
  return /(?:\p{Ll}{4}|(?<![\d.,])(?:1[5-9]|20)\d\d)\)?$/u.test(before);
}

function script(mark: '^' | '_', text: string, after: string): string {
  const small = text && latexText(`${mark}{${literal(text.replace(/[–‒]/g, '−'))}}`);
  // Where Unicode has no small form, the end of the script must still show.
  return /[\p{Lu}\p{Ll}\d]$/u.test(small) && /^[\p{L}\d]/u.test(after) ? `${small} ` : small;
}

function raisedText(raised: Element): string {
  const text = textOf(raised);
  if (isLinkedNote(raised)) return '';
  const [before, after] = [beside(raised, 'previousSibling'), beside(raised, 'nextSibling')];
  if (NEVER_A_POWER.test(text) || (ORDINAL_ENDING.test(text) && /[\dIVXn]$/.test(before)))
    return text;
  if (text === 'o' && /\d ?$/.test(before)) return '°';
  if (NOTE_NUMBERS.test(text) && followsProse(before, after)) return `[${text}]`;
  return script('^', text, after);
}

/** Wikipedia stacks a charge over a count, as in SO₄²⁻; on one line the lower comes first. */
function unstack(body: Element): void {
  const stacks = all(body, 'span > br')
    .filter((br) => br.previousSibling?.nodeName === 'SUP' && br.nextSibling?.nodeName === 'SUB')
    .flatMap((br) => br.parentElement ?? []);
  for (const stack of new Set([...all(body, '.template-chem2-su'), ...stacks])) {
    const [upper, lower] = [textOf(stack.firstElementChild), textOf(stack.lastElementChild)];
    if (textOf(stack).replaceAll(' ', '') !== (upper + lower).replaceAll(' ', '')) continue;
    replaceWithText(stack, script('_', lower, '') + script('^', upper, ''));
  }
}

/** A fraction that style sheets stack, with the whole number that may stand before it. */
function flattenFraction(fraction: Element): void {
  const [above, below] = ['.num', '.den'].map((part) => fraction.querySelector(part));
  if (!above || !below) return;
  const latex = `\\frac{${literal(textOf(above))}}{${literal(textOf(below))}}`;
  above.remove();
  below.remove();
  const plain = latexText(literal(textOf(fraction).replace(/[+/⁄\s\u2060]/g, '')) + latex);
  const touching =
    beside(fraction, 'previousSibling').slice(-1) + beside(fraction, 'nextSibling').charAt(0);
  replaceWithText(fraction, /[\p{L}\p{N}]/u.test(touching) ? `(${plain})` : plain);
}

export function flattenRaisedText(body: Element): void {
  for (const mark of all(body, NOTE_MARKS)) mark.remove();
  unstack(body);
  // Last first, so that a script inside a script is done before it.
  for (const element of all(body, `${RAISED},${LOWERED}`).reverse()) {
    const written = element.textContent ?? '';
    // Some editors use these tags for small print.
    if (/\p{L}{3} \p{L}+ \p{L}{2}/u.test(written) || !written.trim()) continue;
    const plain = element.matches(RAISED)
      ? raisedText(element)
      : script('_', textOf(element), beside(element, 'nextSibling'));
    replaceWithText(
      element,
      written.replace(written.trim(), () => plain),
    );
  }
  all(body, '.frac,.sfrac').reverse().forEach(flattenFraction);
}
