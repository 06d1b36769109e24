// Recovers MathML from a MathJax drawing (SVG or CommonHTML) that a site published without it.
// A drawing keeps MathML's tree, but puts the parts in the order in which it draws them.
import { all } from '../dom';

const TOKENS = new Set(['mi', 'mn', 'mo', 'ms', 'mtext']);
const LAYOUTS = new Set(
  `math semantics mrow texatom mstyle mpadded mphantom menclose mspace mfrac msqrt mroot msub msup
  msubsup munder mover munderover mtable mtr mtd`.split(/\s+/),
);
const UNSURE = ['mmultiscripts', 'mlabeledtr', 'merror', 'maction', 'mfenced']
  .map((kind) => `mjx-${kind},[data-mml-node="${kind}"]`)
  .join();
/** The first piece of a sign that is drawn from several, and the whole sign. */
const [PIECES, WHOLES] = ['⎛⎞⎡⎤⎧⎫', '()[]{}'];

function kindOf(drawn: Element): string {
  return (drawn.getAttribute('data-mml-node') ?? drawn.localName.replace('mjx-', '')).toLowerCase();
}

function drawnParts(drawn: Element): Element[] {
  return [...drawn.children].flatMap((child) =>
    TOKENS.has(kindOf(child)) || LAYOUTS.has(kindOf(child)) ? child : drawnParts(child),
  );
}

function charactersOf(token: Element): string {
  const glyphs = all(token, '[data-c],[class^="mjx-c"],text,mjx-utext').map((glyph) => {
    const code = glyph.getAttribute('data-c') ?? glyph.getAttribute('class')?.slice('mjx-c'.length);
    return glyph.textContent || String.fromCodePoint(Number.parseInt(`0${code}`.slice(0, 6), 16));
  });
  const text = glyphs.join('');
  if (kindOf(token) !== 'mo' || !token.querySelector('svg')) return text;
  return WHOLES[PIECES.indexOf(text.charAt(0))] ?? text.replace(/[−=]|(.)(?=\1)/g, '');
}

function height(part: Element): number {
  return Number(/translate\([^,]+,([^)]+)/.exec(part.getAttribute('transform') ?? '')?.[1]);
}

function partsInOrder(drawn: Element): Element[] {
  const parts = drawnParts(drawn);
  const pick = (...places: number[]): Element[] => places.flatMap((place) => parts[place] ?? []);
  const kind = kindOf(drawn);
  if (drawn.hasAttribute('data-mml-node')) {
    if (kind === 'msqrt' || kind === 'mroot') return parts.slice(0, -1);
    if (kind !== 'msubsup' && kind !== 'munderover') return parts;
    return [...pick(0), ...pick(1, 2).sort((a, b) => height(a) - height(b))];
  }
  if (kind === 'msqrt') return parts.slice(1);
  if (kind === 'mroot') return [...parts.slice(2), ...pick(0)];
  if (kind === 'msubsup' || drawn.getAttribute('limits') === 'false') return pick(0, 2, 1);
  if (kind === 'munderover') return [...pick(1).flatMap(drawnParts), ...pick(0)];
  return kind === 'mover' ? pick(1, 0) : parts;
}

function hasBar(fraction: Element): boolean {
  return all(fraction, 'rect,mjx-line').some(
    (bar) => bar.closest('mjx-mfrac,[data-mml-node]') === fraction,
  );
}

function rebuilt(drawn: Element): Element {
  const kind = kindOf(drawn);
  const element = drawn.ownerDocument.createElement(kind);
  if (TOKENS.has(kind)) element.textContent = charactersOf(drawn);
  else for (const part of partsInOrder(drawn)) element.append(rebuilt(part));
  if (kind === 'mfrac' && !hasBar(drawn)) element.setAttribute('linethickness', '0');
  return element;
}

/** Null where the formula holds no drawing, or one that cannot be read back for certain. */
export function mathmlOfDrawing(formula: Element): Element | null {
  const drawing = formula.querySelector('mjx-math,[data-mml-node="math"]');
  const math = drawing && !drawing.querySelector(UNSURE) ? rebuilt(drawing) : null;
  return /[\p{Co}\0]/u.test(math?.textContent ?? '') ? null : math;
}
