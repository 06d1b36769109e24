// What a reader of the page never sees as its text: code, controls, and hidden or struck-out parts.
import {
  all,
  HEADINGS,
  isInSentence,
  namesOf,
  neighbour,
  removeWhere,
  textOf,
  unwrap,
} from '../dom';

// As plain text, struck-out words would read as if they still held.
const NON_TEXT_TAGS = new Set(
  `script style noscript template svg canvas video audio iframe object select textarea dialog nav rt
  rp del s strike`.split(/\s+/),
);
const NON_TEXT_ROLE = /^(?:navigation|tooltip|search|dialog|doc-endnotes|doc-footnote)$/;
const UNSEEN_CLASS =
  /(?:^|\s)(?:sr-only|visually-?hidden|screen-reader-text|tooltip-?text|(?:side|margin)note|mw-editsection|headerlink|linenos?|viewcode-link)(?:\s|$)/i;
const HIDING_STYLE = /(?:^|[;\s])(?:display: ?none|visibility: ?hidden)/i;
const HOVER_NAME = /\b(?:tooltip|popover|popup|rollover|hovercard)\b/;
const PAGE_SHARE = 0.7;

/** The second half of a term that explains itself when pointed at. */
function isHoverText(element: Element): boolean {
  const isNamed = (part: Element | null): boolean =>
    part?.localName === 'span' && HOVER_NAME.test(namesOf(part));
  return (
    isNamed(element.parentElement) &&
    isNamed(element) &&
    textOf(neighbour(element, 'previousSibling')) !== ''
  );
}

function isNonText(element: Element): boolean {
  return (
    NON_TEXT_TAGS.has(element.localName) ||
    NON_TEXT_ROLE.test(element.getAttribute('role') ?? '') ||
    // A sign for screen readers may be all that parts two numbers.
    (UNSEEN_CLASS.test(element.getAttribute('class') ?? '') && !/^[+/]$/.test(textOf(element))) ||
    isHoverText(element)
  );
}

function removeHidden(body: Element): void {
  const pageChars = textOf(body).length;
  // Some sites hide the whole article until their scripts have run; React does so with late parts.
  const showsLater = (element: Element, text: string): boolean =>
    element.getAttribute('hidden') === 'until-found' ||
    element.id.startsWith('S:') ||
    element.querySelector('main') !== null ||
    (text.length > pageChars * PAGE_SHARE && !/cookie/i.test(text) && all(element, 'p').length > 1);

  removeWhere(body, (element) => {
    const style = element.getAttribute('style') ?? '';
    if (!element.hasAttribute('hidden') && !HIDING_STYLE.test(style)) return false;
    if (!showsLater(element, textOf(element))) return true;
    element.removeAttribute('hidden');
    element.removeAttribute('style');
    return false;
  });
}

/** A button goes, unless it is a term in a sentence or the heading of a folded section. */
function isWording(button: Element): boolean {
  const heading = button.closest(HEADINGS);
  if (heading) return textOf(button) === textOf(heading);
  return isInSentence(button) && button.closest('p,li') !== null;
}

export function removeNonText(body: Element): void {
  // An unclosed tag can leave the whole article inside the navigation.
  removeWhere(body, (element) => isNonText(element) && !element.querySelector('main,article h1'));
  removeHidden(body);
  all(body, 'button').filter(isWording).forEach(unwrap);
  for (const link of all(body, HEADINGS).flatMap((heading) => all(heading, 'a'))) {
    if (/^[#¶§🔗]$/u.test(textOf(link))) link.remove();
  }
}
