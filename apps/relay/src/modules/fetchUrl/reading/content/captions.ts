// Captions and credits. Without their pictures they only interrupt the text.
import { isElement, neighbour, textOf } from '../dom';

const CAPTION_NAME =
  /\b(?:\w*caption\w*|(?:photo|image|img|media|picture) ?(?:credits?|source|desc\w*)|cutline|bildunterschrift|gallery|slideshow)\b/;
const LONGEST_UNMARKED_CHARS = 140;
const CREDIT =
  /^\(?(?:photo|foto|image|picture|bild|illustration)(?: credits?| source)?(?::| by | courtesy )|(?:getty images|shutterstock(?:\.com)?|ap photo\S*)\)?$/i;

function isPicture(node: Node | null): boolean {
  if (!node || !isElement(node)) return false;
  return node.localName === 'img' || (node.querySelector('img') !== null && !textOf(node));
}

/** A credit, or a short line in italics or small print under a picture that is no sentence. */
function isUnmarkedCaption(element: Element): boolean {
  if (!['p', 'center'].includes(element.localName)) return false;
  const text = textOf(element);
  if (!text || text.length > LONGEST_UNMARKED_CHARS) return false;
  if (CREDIT.test(text)) return true;
  return (
    textOf(element.querySelector('em,i,small')) === text &&
    !/[.?:。]$|[=→]/.test(text) &&
    (element.querySelector('img') !== null || isPicture(neighbour(element, 'previousSibling')))
  );
}

export function isCaption(element: Element, names: string): boolean {
  if (element.localName === 'figcaption') {
    // It says what a table holds, or whose words a quotation gives.
    return !element.parentElement?.querySelector('table,blockquote');
  }
  const isPictureBox = element.localName === 'figure' && element.querySelector('img') !== null;
  if (isPictureBox || CAPTION_NAME.test(names))
    return !element.querySelector('table,pre,blockquote');
  if (/\bcredits?\b/.test(names)) return Boolean(element.parentElement?.querySelector('img'));
  return isUnmarkedCaption(element);
}
