// What is on a page but no part of its text: controls, navigation, bylines and promotions.
import {
  all,
  HEADINGS,
  isInSentence,
  linkShare,
  namesOf,
  removeWhere,
  textOf,
  unwrap,
} from '../dom';
import { isDataTable } from '../tables';
import { isCaption } from './captions';

// Struck-out words go too: as plain text they would read as if they still held.
const NON_TEXT_TAGS = new Set(
  `script style noscript template svg canvas video audio iframe object select textarea dialog nav rt
  rp del s strike`.split(/\s+/),
);
const NON_TEXT_ROLE = /^(?:navigation|tooltip|search|dialog|doc-endnotes|doc-footnote)$/;
const UNSEEN_CLASS =
  /(?:^|\s)(?:sr-only|visually-?hidden|screen-reader-text|tooltip-?text|mw-editsection|headerlink|linenos?|viewcode-link)(?:\s|$)/i;
const HIDING_STYLE = /(?:^|[;\s])(?:display: ?none|visibility: ?hidden)/i;

const CLUTTER_NAME = new RegExp(
  `\\b(?:${[
    'byline|timestamp|posted on|(?:post|entry|article|publish(?:ed)?|pub) ?(?:date|meta|info)',
    'author (?:bio|box|info|card|content|description|details)|(?:post|about|about the) author',
    'newsletter|sign ?up|subscribe|cta|promo|advert(?:isement)?|ads|affiliate',
    'related (?:posts?|articles?|stories|links|content|news)|recirc|trending|most (?:read|popular)',
    'share (?:bar|buttons?|links?|tools)|sharing buttons|(?:article|print|page) tools|print header',
    'breadcrumbs?|pagination|skip link|toc|table of contents|footnotes|read(?:ing)? time',
  ].join('|')})\\b`,
);
/** Names that mark clutter only on an element made of links. */
const LINKS_NAME = /\b(?:menu|nav|navigation|related|read more|tags|share|social)\b/;
const LONGEST_CLUTTER_CHARS = 1_200;

const POINTER =
  /^\W{0,3}(?:read (?:more|also|next)|also (?:read|see|on)|related|more|don.t miss|watch|lesen sie|mehr zum thema|[àa] lire|lire aussi|leia (?:também|mais)|lee también|leggi anche|читайте также|اقرأ أيض|相关阅读)/i;
const APPEAL =
  /\b(?:sign(?:ing)? up|subscribe)\b.{0,80}\b(?:newsletters?|inbox|channel|today|here)\b|^follow .{1,60} on (?:twitter|facebook|instagram)|^(?:like|enjoyed|share) this (?:story|article|post)|\baffiliate (?:\S+ ){0,2}(?:links?|commission)\b/i;
const LONGEST_APPEAL_CHARS = 300;

function isHidden(element: Element): boolean {
  // React sends the late parts of a page hidden and then moves them into place.
  const showsLater =
    element.getAttribute('hidden') === 'until-found' || element.id.startsWith('S:');
  if (showsLater) element.removeAttribute('hidden');
  return element.hasAttribute('hidden') || HIDING_STYLE.test(element.getAttribute('style') ?? '');
}

function isNonText(element: Element): boolean {
  return (
    NON_TEXT_TAGS.has(element.localName) ||
    NON_TEXT_ROLE.test(element.getAttribute('role') ?? '') ||
    // A sign for screen readers may be all that parts two numbers, so only words go.
    (UNSEEN_CLASS.test(element.getAttribute('class') ?? '') && !/^[+/]$/.test(textOf(element))) ||
    isHidden(element)
  );
}

export function removeNonText(body: Element): void {
  // A page may hide all of itself until its scripts have run, or leave a tag unclosed around it.
  removeWhere(body, (element) => isNonText(element) && !element.querySelector('main,article h1'));
  for (const button of all(body, 'button')) {
    if (isInSentence(button) && button.closest('p,li')) unwrap(button);
  }
  for (const heading of all(body, HEADINGS)) {
    for (const control of all(heading, 'a,button')) {
      if (/^[#¶§🔗]$/u.test(textOf(control))) control.remove();
      else if (control.localName === 'button' && textOf(control) === textOf(heading))
        unwrap(control);
    }
  }
}

/** "Read more: …" and "Sign up for our newsletter", which sites set as paragraphs of the article. */
function isPromotion(element: Element): boolean {
  if (element.localName !== 'p') return false;
  const text = textOf(element);
  if (text.length > LONGEST_APPEAL_CHARS) return false;
  return POINTER.test(text)
    ? linkShare(element) > 0.6
    : APPEAL.test(text) && linkShare(element) > 0;
}

function isClutter(element: Element): boolean {
  const names = namesOf(element);
  const isNamed = CLUTTER_NAME.test(names) || (LINKS_NAME.test(names) && linkShare(element) > 0.6);
  if (!isNamed && !isCaption(element, names) && !isPromotion(element)) return false;
  // A name proves nothing in a sentence, in code or in a table, where a "credit" may be the lesson.
  const table = element.closest('table');
  if (isInSentence(element) || element.closest('pre') || (table && isDataTable(table)))
    return false;
  const paragraphs = all(element, 'p').filter((paragraph) => textOf(paragraph).length > 100);
  return (
    element.localName === 'figcaption' ||
    linkShare(element) > 0.5 ||
    (textOf(element).length <= LONGEST_CLUTTER_CHARS && paragraphs.length < 3)
  );
}

export function removeClutter(body: Element): void {
  removeWhere(body, isClutter);
}
