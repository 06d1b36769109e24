// The page's own title, without the name of its site.
import { countWords } from '@gistling/shared';
import { all, oneLine, textOf } from './dom';

// Chinese and Japanese titles set their separators without spaces.
const SEPARATOR =
  /( (?:[-–—·•»«›>/]|::|--) | ?[|｜] ?|(?<=[\p{sc=Han}）》？！”])(?:_|--?(?=\p{sc=Han}))|_(?=\p{sc=Han}))/u;
const HOME_LINK = /^(?:(?:https?:)?\/\/[^/]+\/?|\/)$/;
const LONGEST_SITE_NAME_WORDS = 5;

export function comparable(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function meta(document: Document, name: string): string {
  const tag = document.querySelector(`meta[property="${name}"],meta[name="${name}"]`);
  return oneLine(tag?.getAttribute('content') ?? '');
}

function leadsHome(heading: Element): boolean {
  const link = heading.querySelector('a') ?? heading.closest('a');
  return HOME_LINK.test(link?.getAttribute('href') ?? '');
}

function withoutSiteName(title: string, isSiteName: (text: string) => boolean): string {
  // Parts stand at the even places, their separators at the odd ones.
  const parts = title.split(SEPARATOR);
  if (parts.length < 3) return title;
  const site = parts.findIndex((part, place) => place % 2 === 0 && isSiteName(part));
  if (site === 0) return parts.slice(2).join('');
  if (site > 0) return parts.slice(0, site - 1).join('');
  const [separator = '', last = ''] = parts.slice(-2);
  const looksLikeSite =
    /[|｜_]/.test(separator) || last.split(' ').length <= LONGEST_SITE_NAME_WORDS;
  return looksLikeSite ? parts.slice(0, -2).join('') : title;
}

/** Empty if the page names none. */
export function titleOf(document: Document, host: string): string {
  const headings = all(document, 'h1,h2').slice(0, 100);
  const siteNames = [
    ...[meta(document, 'og:site_name'), meta(document, 'application-name')],
    ...[host.replace(/^www\./, ''), ...host.split('.').slice(-2, -1)],
    ...headings.filter(leadsHome).map(textOf),
  ].map(comparable);
  const isSiteName = (text: string): boolean =>
    countWords(text) > 0 && siteNames.includes(comparable(text));

  const declared = [meta(document, 'og:title'), textOf(document.querySelector('title'))].filter(
    (title) => title && !isSiteName(title),
  );
  const own = headings.filter((h) => countWords(textOf(h)) > 0 && !isSiteName(textOf(h)));
  const topLevel = own.filter((heading) => heading.localName === 'h1').map(textOf);

  // A heading that the declared title repeats shows exactly where the site's name begins.
  const spans = new Set(declared.flatMap(partSpans));
  const repeated = topLevel.filter((heading) => spans.has(comparable(heading)));
  const longest = repeated.sort((a, b) => b.length - a.length)[0];
  return longest ?? withoutSiteName(declared[0] ?? topLevel[0] ?? textOf(own[0]), isSiteName);
}

/** Each part of the title, and each run of parts from its start or up to its end. */
function partSpans(title: string): string[] {
  const parts = title.split(SEPARATOR, 15).map(comparable);
  return parts.flatMap((part, place) => [
    part,
    parts.slice(0, place + 1).join(''),
    parts.slice(place).join(''),
  ]);
}
