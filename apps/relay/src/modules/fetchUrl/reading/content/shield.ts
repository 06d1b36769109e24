// Readability is made for news and judges elements by their names. On a lesson that would drop a
// section called "extracellular-matrix" as an extra, or a worked example as an aside.
import { countWords } from '@gistling/shared';
import {
  all,
  HEADINGS,
  isInSentence,
  isProse,
  isText,
  linkShare,
  namesOf,
  neighbour,
  textOf,
  unwrap,
} from '../dom';
import { comparable } from '../title';
import { codeOf } from '../writeText';

const LESSON_BOX =
  /\b(?:note|tip|warning|callout|sidebar|topic|admonition|definition|example|theorem|lemma|proof|remark|key (?:points?|terms?|takeaways?|facts?))\b/;
/** Classes that tell a post's topic or an element's styling, not what the element is. */
const BESIDE_THE_POINT = /(?:^|\s)(?:(?:category|tag|overflow|scroll)-|\w+:)\S+/g;
const CLAUSE_WORDS = 7;

function forgetNames(element: Element): void {
  for (const name of ['class', 'id', 'role']) element.removeAttribute(name);
}

/** Drops the names that only repeat what a part is about. */
export function forgetTopicNames(body: Element): void {
  for (const element of all(body, '[class]')) {
    const classes = element.getAttribute('class') ?? '';
    const telling = classes.replace(BESIDE_THE_POINT, '');
    if (telling !== classes) element.setAttribute('class', telling);
  }
  for (const heading of all(body, HEADINGS)) {
    heading.removeAttribute('id');
    const section = heading.parentElement;
    const slug = comparable(section?.id ?? '');
    const isSlug = slug && comparable(textOf(heading)).endsWith(slug);
    if (isSlug && !/^(?:comments|related)/.test(slug)) section?.removeAttribute('id');
  }
}

/** Takes away the elements around this one that hold nothing else. */
function unwrapAround(element: Element): void {
  const isAlone = (): boolean =>
    [neighbour(element, 'previousSibling'), neighbour(element, 'nextSibling')].every(
      (node) => !node || node.nodeName === 'BUTTON',
    );
  while (element.parentElement?.matches('div,header') && isAlone()) unwrap(element.parentElement);
}

/** Joins a run of like sections, of which Readability might keep only the longest. */
function joinSections(body: Element): void {
  const sections = new Set<Element>(
    all(body, 'h2,h3,h4')
      .filter((heading) => !heading.previousElementSibling)
      .filter((heading) => !heading.querySelector('a[href]:not([href^="#"])'))
      .flatMap((heading) => heading.parentElement ?? [])
      .filter(
        (section) =>
          section.matches('section,div[class],div:not([id])') &&
          !/comment/.test(section.id) &&
          linkShare(section) < 0.5,
      ),
  );
  const isInRun = (section: Element): boolean =>
    [section.previousElementSibling, section.nextElementSibling].some(
      (other) => other && sections.has(other) && other.className === section.className,
    );
  [...sections].filter(isInRun).forEach(unwrap);
}

/** Some sites set their paragraphs as divs. */
function isParagraph(element: Element): boolean {
  if (element.localName !== 'div') return element.localName === 'p';
  return [...element.childNodes].some(
    (node) => isText(node) && countWords(node.data) >= CLAUSE_WORDS,
  );
}

/** Notes, examples and side boxes that stand in the flow of the text. */
function keepBoxes(body: Element): void {
  const kept = new Set<Element>();
  for (const box of all(body, 'aside[class],div[class]')) {
    if (!LESSON_BOX.test(namesOf(box))) continue;
    const isInFlow = [box.previousElementSibling, box.nextElementSibling].some(
      (other) => other && (kept.has(other) || isParagraph(other) || other.matches('pre,h2,h3,h4')),
    );
    if (!isInFlow || linkShare(box) > 0.3) continue;
    all(box, '[class]').forEach(forgetNames);
    const section = box.ownerDocument.createElement('section');
    box.replaceWith(section);
    section.append(box);
    unwrap(box);
    kept.add(section);
  }
}

function keepHeadings(body: Element): void {
  for (const heading of all(body, 'h2,h3,h4')) {
    const next = heading.nextElementSibling ?? heading.parentElement?.nextElementSibling;
    if (!next || !isParagraph(next) || !isProse(next) || linkShare(heading) > 0.5) continue;
    forgetNames(heading);
    unwrapAround(heading);
  }
}

/** A sentence is no menu however many of its terms are links, nor is the list that it announces. */
function keepLinkedProse(body: Element): void {
  for (const paragraph of all(body, 'p,div').filter(isParagraph)) {
    const next = paragraph.nextElementSibling;
    const announces =
      next?.matches('ul,ol,table') && /.{30}[:：]$/.test(textOf(paragraph).slice(-31));
    if (next && announces) all(next, 'a').forEach(unwrap);
    if (isProse(paragraph)) all(paragraph, 'a').forEach(unwrap);
  }
}

export function shieldLessonParts(body: Element): void {
  for (const inline of all(body, 'p [class],p [id],li span[class]')) {
    if (isInSentence(inline)) forgetNames(inline);
  }
  for (const block of all(body, 'pre')) {
    block.replaceChildren(codeOf(block));
    forgetNames(block);
    unwrapAround(block);
  }
  keepBoxes(body);
  keepHeadings(body);
  joinSections(body);
  keepLinkedProse(body);
}
