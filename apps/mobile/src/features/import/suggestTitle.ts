import { tidyTitle, titleFault } from '../documents/title';

const FRONT_MATTER = /^---\n(\w+:[^]*?)\n---\n/;
const PAGE_NUMBER =
  /^\W*(?:(?:page|seite|p[aá]gina|slide|folie|[ps]\.|第)\s*\d+.{0,8}|[ivx]{1,5})[\s.)–-]*$/i;
/** Where the first line is a whole paragraph, its opening makes a better title than all that fits. */
const OPENING_CHARS = 60;

function withoutMarkup(line: string): string {
  return line
    .replace(/!\[[^\]]*\]\([^)]*\)|<\/?[a-z!][^<>]*>|^```.*/gi, '')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/\*\*|__|`/g, '')
    .replace(/\|/g, ' ')
    .replace(/^[\s#>*_•=-]+|\s#+\s*$|[*_]\s*$/g, '');
}

/** Shortens a title that is too long to be stored, at a word's end where there is one. */
export function fitTitle(title: string): string {
  const tidy = tidyTitle(title);
  if (!tidy || !titleFault(tidy)) return tidy;
  const opening = [...tidy].slice(0, OPENING_CHARS).join('');
  return `${opening.replace(/[,;:.]? \S{0,20}$/, '')}…`;
}

/** A title from the text's first line that says something: never a page number or bare markup. */
export function suggestTitle(text: string): string {
  const opening = text.slice(0, 4_000);
  const declared = /^title:\s*["']?(.*?)["']?$/m.exec(FRONT_MATTER.exec(opening)?.[1] ?? '')?.[1];
  const firstLine = opening
    .replace(FRONT_MATTER, '')
    .split('\n')
    .map((line) => tidyTitle(withoutMarkup(line)))
    .find((line) => /\p{L}.*\p{L}/u.test(line) && !PAGE_NUMBER.test(line));
  return fitTitle(declared || firstLine || '');
}
