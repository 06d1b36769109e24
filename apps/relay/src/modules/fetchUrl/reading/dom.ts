// Small helpers for looking at a parsed page.
import { countWords } from '@gistling/shared';

export type Side = 'previousSibling' | 'nextSibling';

export const HEADINGS = 'h1,h2,h3,h4,h5,h6';
const FARTHEST_NEIGHBOUR = 6;
const PROSE_WORDS = 14;

const BLOCK_TAGS = new Set(
  `address article aside blockquote body caption center dd details div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main nav ol p pre section summary
  table tbody td tfoot th thead tr ul`.split(/\s+/),
);

export function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

export function isText(node: Node): node is Text {
  return node.nodeType === node.TEXT_NODE;
}

export function isBlock(node: Node): boolean {
  return isElement(node) && BLOCK_TAGS.has(node.localName);
}

export function all(root: ParentNode, selector: string): Element[] {
  return [...root.querySelectorAll(selector)];
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function textOf(node: Node | null | undefined): string {
  return oneLine(node?.textContent ?? '');
}

/** The element's classes and id as lower-case words: `photoCredit_x` gives "photo credit x". */
export function namesOf(element: Element): string {
  return `${element.getAttribute('class') ?? ''} ${element.getAttribute('id') ?? ''}`
    .replace(/([a-z])(?=[A-Z])/g, '$1 ')
    .replace(/[^a-z]+/gi, ' ')
    .toLowerCase();
}

/** The nearest sibling that is an element or holds more than white space. */
export function neighbour(node: Node, side: Side): Node | null {
  let next = node[side];
  while (next && !isElement(next) && !(isText(next) && next.data.trim())) next = next[side];
  return next;
}

function hasWordsBeside(element: Element, side: Side): boolean {
  let node = neighbour(element, side);
  for (let steps = 0; node && !isBlock(node) && node.nodeName !== 'BR'; steps += 1) {
    if (isText(node) && /[\p{L}\p{N}]/u.test(node.data)) return true;
    if (steps === FARTHEST_NEIGHBOUR) return element.closest('p') !== null;
    node = neighbour(node, side);
  }
  return false;
}

/** Whether words stand on the element's line, so that removing it would cut into a sentence. */
export function isInSentence(element: Element): boolean {
  if (isBlock(element)) return false;
  return (
    hasWordsBeside(element, 'previousSibling') ||
    hasWordsBeside(element, 'nextSibling') ||
    (element.parentElement !== null && isInSentence(element.parentElement))
  );
}

/** The share of the element's text that is inside links. */
export function linkShare(element: Element): number {
  if (element.localName === 'a' && element.hasAttribute('href')) return 1;
  const linked = all(element, 'a[href]').reduce((sum, link) => sum + textOf(link).length, 0);
  return linked && linked / textOf(element).length;
}

export function isProse(element: Element): boolean {
  return countWords(textOf(element)) >= PROSE_WORDS && linkShare(element) < 0.5;
}

export function replaceWithText(element: Element, text: string, tag = 'span'): void {
  const holder = element.ownerDocument.createElement(tag);
  holder.textContent = text;
  element.replaceWith(holder);
}

/** Puts the element's children in its place. */
export function unwrap(element: Element): void {
  while (element.firstChild) element.before(element.firstChild);
  element.remove();
}

/** Visits the elements under `root` from the top down, but none inside a removed or spared one. */
export function removeWhere(
  root: Element,
  unwanted: (element: Element) => boolean,
  spared?: (element: Element) => boolean,
): void {
  for (const child of [...root.children]) {
    if (unwanted(child)) child.remove();
    else if (!spared?.(child)) removeWhere(child, unwanted, spared);
  }
}
