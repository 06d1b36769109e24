// Chooses a title for the document.
import { countWords } from '@gistling/shared';
import { areSameSize, isUnder, usualSize, type Line } from '../geometry';
import { PAGE_NUMBER } from '../layout/margins';
import { stretchesOf } from '../lists';
import type { LineJoiner } from './lineJoiner';

const LONGEST_CHARS = 200;
/** What programs write when the author gave no title. */
const MADE_UP =
  /^(?:microsoft |powerpoint|untitled|unbenannt|sans titre|sin título|no title|about:|https?:|(?:title|document|dokument|pr[eäé]sentation|slide|folie|layout|print|scan)\W*\d*$)|\.[a-z]{2,4}\d?$|[_\\\ufffd\0-\x1f]|^\S*\d{3}\S*$/i;

const lettersOf = (text: string) => text.toLowerCase().replace(/[\s\-–—:.,'’]+/g, '');

function isSensible(text: string): boolean {
  return (
    text.length <= LONGEST_CHARS &&
    !text.includes('。') &&
    /\p{L}{2}/u.test(text) &&
    !PAGE_NUMBER.test(text)
  );
}

/** A title may be no larger than the text: then it is a short first paragraph that is no sentence. */
function openingHeading(text: string): string | null {
  const [heading = ''] = text.slice(0, LONGEST_CHARS + 1).split('\n');
  return isSensible(heading) &&
    countWords(heading) <= 16 &&
    !/^[\p{Ll}•]|[.,;:]$| \| /u.test(heading)
    ? heading
    : null;
}

interface Opening {
  /** The first page's, in reading order. */
  lines: Line[];
  /** The document's text, if it starts on the first page. */
  text: string;
  bodySize: number;
}

/** `stated` is the title in the file's metadata. */
export function chooseTitle(
  { lines, text, bodySize }: Opening,
  stated: unknown,
  join: LineJoiner,
): string | null {
  const smallest = 1.12 * Math.min(bodySize, usualSize(lines));
  const [largest] = stretchesOf(
    lines,
    (line, above) => areSameSize(line, above) && isUnder(line, above, 2),
  )
    .filter(([line]) => line.size > smallest && line.angle === lines[0]?.angle)
    .sort(([a], [b]) => Math.round(b.size) - Math.round(a.size))
    .map(join)
    .filter(isSensible);

  const title = typeof stated === 'string' ? stated.trim().replace(/\s+/g, ' ') : '';
  if (!isSensible(title) || MADE_UP.test(title)) return largest ?? openingHeading(text);
  // A stated title is often left over from a template, but one that is on the page beats a masthead.
  const isOnPage =
    countWords(title) > 1 && lettersOf(join(lines.slice(0, 40))).includes(lettersOf(title));
  return !largest || (isOnPage && !lettersOf(largest).includes(lettersOf(title))) ? title : largest;
}
