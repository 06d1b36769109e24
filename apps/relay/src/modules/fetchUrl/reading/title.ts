// The page's own title, without the name of its site.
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

/** The other page to which the heading leads, if any. */
function linkOf(heading: Element): string {
  const link = heading.querySelector('a') ?? heading.closest('a');
  return link?.getAttribute('href')?.replace(/^#.*/, '') ?? '';
}

function isShort(name: string): boolean {
  return name.split(' ').length <= LONGEST_SITE_NAME_WORDS;
}

function withoutSiteName(title: string, isSiteName: (text: string) => boolean): string {
  // Parts stand at the even places, their separators at the odd ones.
  const parts = title.split(SEPARATOR);
  if (parts.length < 3) return title;
  const site = parts.findIndex((part, place) => place % 2 === 0 && isSiteName(part));
  if (site === 0) return parts.slice(2).join('');
  if (site > 0) return parts.slice(0, site - 1).join('');
  const [separator = '', last = ''] = parts.slice(-2);
  const looksLikeSite = /[|｜_]/.test(separator) || isShort(last);
  return looksLikeSite ? parts.slice(0, -2).join('') : title;
}

/** Each run of parts from the title's start, and each up to its end. */
function partRuns(title: string): { leading: string[]; trailing: string[] } {
  const parts = title.split(SEPARATOR, 15).map(comparable);
  return {
    leading: parts.map((_, place) => parts.slice(0, place + 1).join('')),
    trailing: parts.map((_, place) => parts.slice(place).join('')),
  };
}

/** A heading that the declared title repeats shows exactly where the site's name begins. */
function repeatedHeading(title: string, headings: Element[]): Element | undefined {
  const { leading, trailing } = partRuns(title);
  const whole = comparable(title).length;
  // A site's name is more often at the end, and more often the shorter part.
  const runs = [...leading.reverse(), ...trailing.filter((run) => run.length > whole / 2)];
  const names = headings.map((heading) => comparable(textOf(heading)));
  const repeated = runs.flatMap((run) => headings[names.indexOf(run)] ?? []);
  return repeated.find((heading) => !linkOf(heading)) ?? repeated[0];
}

/** Empty if the page names none. */
export function titleOf(document: Document, host: string): string {
  const headings = all(document, 'h1,h2')
    .slice(0, 100)
    .filter((heading) => comparable(textOf(heading)));
  const logos = headings.filter((heading) => HOME_LINK.test(linkOf(heading)));
  const siteNames = [
    ...[meta(document, 'og:site_name'), meta(document, 'application-name')],
    ...[host.replace(/^www\./, ''), ...host.split('.').slice(-2, -1)],
    ...logos.map(textOf),
  ]
    .filter((name) => name && isShort(name))
    .map(comparable);
  const isSiteName = (text: string): boolean => siteNames.includes(comparable(text));

  const declared = [meta(document, 'og:title'), textOf(document.querySelector('title'))].filter(
    (title) => title && !isSiteName(title),
  );
  const own = headings.filter((heading) => !isSiteName(textOf(heading)));
  const repeated = declared.map((title) => repeatedHeading(title, own)).find(Boolean);
  return declared[0] && !repeated
    ? withoutSiteName(declared[0], isSiteName)
    : textOf(repeated ?? own[0]);
}
