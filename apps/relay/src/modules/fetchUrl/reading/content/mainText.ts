// Finds the part of a page that its reader came for.
import { Readability } from '@mozilla/readability';
import { all, isProse, linkShare, namesOf, removeWhere, textOf } from '../dom';
import { paragraphsOf } from '../writeText';
import { removeClutter } from './clutter';
import { removeTrailingHeadings, withoutPreamble } from './edges';
import { markedContent } from './markedContent';
import { forgetTopicNames, shieldLessonParts } from './shield';

const BESIDE_THE_ARTICLE =
  /\b(?:comments?|commentlist|disqus|replies|related|sidebar|footer|teaser|card)\b/;
const LEAST_KEPT_SHARE = 0.6;

function proseChars(element: Element): number {
  return all(element, 'p')
    .filter(isProse)
    .reduce((sum, paragraph) => sum + textOf(paragraph).length, 0);
}

/** A copy of the article or main element that holds the page's heading, less its side matter. */
function landmarkIn(body: Element): Element | null {
  const landmark = body.querySelector('article h1,main h1')?.closest('article,main');
  const copy = (landmark ?? body.querySelector('main'))?.cloneNode(true) as Element | undefined;
  if (!copy) return null;
  removeWhere(
    copy,
    (element) =>
      /^(?:article|aside|footer|form|button)$/.test(element.localName) ||
      element.getAttribute('aria-hidden') === 'true' ||
      BESIDE_THE_ARTICLE.test(namesOf(element)) ||
      (element.localName === 'ul' && linkShare(element) > 0.7),
  );
  return copy;
}

function guessedContent(document: Document): Element | null {
  shieldLessonParts(document.body);
  const landmark = landmarkIn(document.body);
  // Given a title, Readability drops the first heading that shares most of its words.
  document.head.replaceChildren();
  const reader = new Readability(document, {
    serializer: (node) => node as Element,
    charThreshold: 250,
  });
  const guess = reader.parse()?.content;
  if (!guess || !landmark) return guess ?? landmark;
  // Page builders wrap each passage so deeply that Readability settles on only one of them.
  return proseChars(guess) < proseChars(landmark) * LEAST_KEPT_SHARE ? landmark : guess;
}

export function mainText(document: Document, title: string): string[] {
  forgetTopicNames(document.body);
  removeClutter(document.body);
  const content = markedContent(document.body) ?? guessedContent(document);
  if (!content) return [];
  removeTrailingHeadings(content);
  return withoutPreamble(paragraphsOf(content), title);
}
