// Text that is on a page but no part of its article: bylines, promotions, menus and captions.
import { all, isInSentence, isProse, linkShare, namesOf, removeWhere, textOf } from '../dom';
import { isDataTable } from '../tables';
import { isCaption } from './captions';

const CLUTTER_NAME = new RegExp(
  `\\b(?:${[
    'byline|timestamp|posted on|(?:post|entry|article|publish(?:ed)?|pub) ?(?:date|meta|info)',
    'author (?:bio|box|info|card|content|description|details)|(?:post|about|about the) author',
    'newsletter|sign ?up|subscribe|cta|promo|advert(?:isement)?|ads|affiliate|copyright',
    'related (?:posts?|articles?|stories|links|content|news)|recirc|trending|most (?:read|popular)',
    'share (?:bar|buttons?|links?|tools)|sharing buttons|(?:article|print|page) tools|print header',
    'breadcrumbs?|pagination|skip link|toc|table of contents|footnotes|read(?:ing)? time',
  ].join('|')})\\b`,
);
/** Names that mark clutter only on an element made of links. */
const LINKS_NAME = /\b(?:menu|nav|navigation|related|read more|tags|share|social)\b/;
const LONGEST_CLUTTER_CHARS = 1_200;

const POINTER =
  /^\W{0,3}(?:read (?:more|also|next)|also (?:read|see|on)|related|more\b|tags:|don.t miss|watch:|lesen sie|mehr zum thema|[àa] lire|lire aussi|leia (?:também|mais)|lee también|leggi anche|читайте также|اقرأ أيض|相关阅读)/i;
const APPEAL =
  /\b(?:sign(?:ing)? up|subscribe)\b.{0,80}\b(?:newsletters?|inbox|channel|today|here)\b|^follow .{1,60} on (?:twitter|facebook|instagram)|^(?:like|enjoyed|share) this (?:story|article|post)|\baffiliate (?:\S+ ){0,2}(?:links?|commission)\b/i;
const LONGEST_APPEAL_CHARS = 300;

/** "Read more: …" and "Sign up for our newsletter", which sites set as paragraphs of the article. */
function isPromotion(element: Element): boolean {
  if (element.localName !== 'p') return false;
  const text = textOf(element);
  if (text.length > LONGEST_APPEAL_CHARS) return false;
  return POINTER.test(text)
    ? linkShare(element) > 0.6
    : APPEAL.test(text) && linkShare(element) > 0;
}

/** The column of links on a page that a table lays out. */
function isMenuColumn(cell: Element): boolean {
  const isBeside = (other: Element | null): boolean => Boolean(other?.querySelector('h1,h2'));
  return (
    cell.localName === 'td' &&
    (isBeside(cell.previousElementSibling) || isBeside(cell.nextElementSibling)) &&
    linkShare(cell) > 0.8
  );
}

function isClutter(element: Element): boolean {
  if (isMenuColumn(element)) return true;
  const names = namesOf(element);
  const isNamed = CLUTTER_NAME.test(names) || (LINKS_NAME.test(names) && linkShare(element) > 0.6);
  if (!isNamed && !isCaption(element, names) && !isPromotion(element)) return false;
  // A wrapper may be named for what the page has, as in "with-menu".
  if (isInSentence(element) || element.querySelector('h1,main')) return false;
  if (element.localName === 'figcaption') return true;
  const isSlight = textOf(element).length <= LONGEST_CLUTTER_CHARS || linkShare(element) > 0.5;
  return isSlight && all(element, 'p').filter(isProse).length < 3;
}

export function removeClutter(body: Element): void {
  // A name proves nothing in code or in a table, where a "credit" may be the lesson.
  const isSpared = (element: Element): boolean =>
    element.localName === 'pre' || (element.localName === 'table' && isDataTable(element));
  removeWhere(body, isClutter, isSpared);
}
