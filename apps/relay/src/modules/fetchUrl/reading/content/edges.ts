// Tidies the ends of the main text: the title and dateline before it, and headings over nothing.
import { countWords } from '@gistling/shared';
import { isElement, isText, textOf } from '../dom';
import { comparable } from '../title';

const LONGEST_PREAMBLE_WORDS = 24;
const PREAMBLE = [
  /^https?:\/\/\S+$/,
  /^(?:By|Von|Par|Por) \p{Lu}\S+ \p{Lu}.{0,50}[^.:?!,]$/u,
  /^(?:• )?(?:last )?(?:updated|published|posted)\b.*\d/i,
  /\b20\d\d\b.{0,12}\b\d\d?:\d\d.{0,20}(?<!\p{L}{3}\.)$/u,
];

/** Removes the short headings at the end, whose sections were links or references. */
export function removeTrailingHeadings(root: Element): void {
  let open: Element[] = [];
  const visit = (node: Node): void => {
    if (isText(node) && open.length > 0 && node.data.trim()) open = [];
    if (!isElement(node)) return;
    if (/^h[1-6]$/.test(node.localName) && textOf(node).length < 60) open.push(node);
    else node.childNodes.forEach(visit);
  };
  visit(root);
  for (const heading of open) heading.remove();
}

export function withoutPreamble(paragraphs: string[], title: string): string[] {
  const name = comparable(title);
  let hasBegun = false;
  return paragraphs.filter((paragraph) => {
    if (hasBegun) return true;
    if (comparable(paragraph) === name) return false;
    hasBegun = countWords(paragraph) > LONGEST_PREAMBLE_WORDS;
    return hasBegun || !PREAMBLE.some((pattern) => pattern.test(paragraph));
  });
}
