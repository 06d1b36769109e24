// Groups a page's lines into paragraphs and list items.
import { areSameSize, centreOf, isUnder, spanOf, widthOf, type Line, type Span } from '../geometry';
import { STARTS_LIST_ITEM, STARTS_WITH_BULLET } from '../lines/listMarkers';
import { UNSPACED } from '../lines/spell';
import { groupBy, lastOf, shareOf, stretchesOf, type Filled } from '../lists';

export interface Paragraph {
  lines: Filled<Line>;
  /** Nothing stands close above it, so it may be the rest of an earlier paragraph. */
  startsColumn: boolean;
  /** It stops in mid-sentence, on a full line, with nothing of its kind close beneath. */
  isCutOff: boolean;
}

/** The usual distance from one baseline to the next, for a line of that size. */
export type LinePitch = (line: Line) => number;

/** Double spacing, in ems. */
const WIDEST_PITCH = 2.9;
const NEARBY_LINES = 5;

const endsSentence = ({ text }: Line) => /[.!?:。！？：؟][)"”’»」\]⁰¹²³⁴-⁹]*$/.test(text.slice(-6));

/** Addresses and code are in lower case wherever they stand, so they do not count. */
export const startsInLowerCase = ({ text }: Line): boolean =>
  /^\p{Ll}(?![^ ]{0,30}(?:[.@_]\p{Ll}{2}|:\/|\p{Ll}{3}\())/u.test(text);

/** `lines` are all the document's, in reading order. */
export function measureLinePitch(lines: Line[]): LinePitch {
  const steps = lines.flatMap((line, index) => {
    const next = lines[index + 1];
    const wraps =
      next &&
      isUnder(next, line, WIDEST_PITCH) &&
      widthOf(line) > 10 * line.size &&
      !endsSentence(line);
    return wraps ? { size: Math.round(line.size), pitch: next.baseline - line.baseline } : [];
  });
  const pitches = new Map<number, number | undefined>();
  for (const [size, ofSize] of groupBy(steps, (step) => step.size)) {
    ofSize.sort((a, b) => a.pitch - b.pitch);
    if (ofSize.length > 1) pitches.set(size, ofSize[Math.floor((ofSize.length - 1) / 2)]?.pitch);
  }
  return (line) => pitches.get(Math.round(line.size)) ?? 1.35 * line.size;
}

/**
 * How wide a line could be, judged by the lines set closely with it or, lacking those, any nearby.
 */
function columnAround(stack: Line[], index: number, pitchOf: LinePitch): Span {
  const nearby = stack.slice(Math.max(0, index - NEARBY_LINES), index + NEARBY_LINES);
  const close =
    stretchesOf(
      nearby,
      (line, above) =>
        areSameSize(line, above) && line.baseline - above.baseline < 1.3 * pitchOf(above),
    ).find((lines) => lines.includes(stack[index] as Line)) ?? [];
  const span = spanOf(close);
  // Short lines of uneven length are a list or an address, not a narrow column.
  const isColumn =
    close.length > 2 && shareOf(close, (line) => widthOf(line) > 0.85 * widthOf(span)) > 0.6;
  return isColumn ? span : spanOf(nearby);
}

/** Whether the first word of `next` would have fitted at the end of `line`. */
function endsEarly(line: Line, next: Line, column: Span): boolean {
  const letters = UNSPACED.test(next.text.charAt(0)) ? 1 : `${next.text} `.indexOf(' ');
  const wordWidth = (widthOf(next) * letters) / next.text.length;
  return column.right - line.right > 1.2 * wordWidth + line.size;
}

function continuesParagraph(line: Line, paragraph: Filled<Line>, column: Span, pitch: number) {
  const above = lastOf(paragraph);
  const isInList = STARTS_LIST_ITEM.test(paragraph[0].text);
  // Justified lines end together, also beside a picture or under a wider paragraph.
  const isFlush = [line, paragraph[paragraph.length - 2]].some(
    (other) =>
      other &&
      Math.abs(other.right - above.right) < 0.03 * line.size &&
      widthOf(above) > 15 * line.size,
  );
  const isShort = !isFlush && endsEarly(above, line, column);
  const isClosed = endsSentence(above);
  const indent = (line.left - above.left) / line.size;
  const spacing = (line.baseline - above.baseline) / pitch;

  if (STARTS_WITH_BULLET.test(line.text)) return false;
  // A wrapped sentence can put "3." or a dash at the start of a line too.
  if (STARTS_LIST_ITEM.test(line.text) && (isShort || isClosed || (isInList && indent < 0.5)))
    return false;
  const isLong = widthOf(above) > Math.max(0.6 * widthOf(column), 8 * above.size);
  if (!isClosed && (isLong || above.text.endsWith('-')) && startsInLowerCase(line))
    return spacing < 1.7 && Math.abs(Math.log(line.size / above.size)) < 0.3;
  if (spacing > 1.2 || !areSameSize(above, line)) return false;

  const isCentred =
    Math.abs(indent) > 0.5 && Math.abs(centreOf(line) - centreOf(above)) < 0.1 * line.size;
  const hangsUnderItem =
    isInList && line.left - paragraph[0].left > 0.4 * line.size && indent < 2.5;
  if (isCentred) return !isClosed;
  if (hangsUnderItem && paragraph.length === 1) return true;
  if (isShort || widthOf(column) < 8 * line.size) return false;
  if (indent > 0.6) return !isClosed;
  return indent > -0.6 || paragraph.length === 1 || (!isClosed && !/\d$/.test(above.text));
}

/** `lines` follow each other in reading order on one page. */
export function paragraphsOf(lines: Line[], pitchOf: LinePitch): Paragraph[] {
  const stacks = stretchesOf(
    lines,
    (line, above) => line.angle === above.angle && isUnder(line, above, 2 * WIDEST_PITCH),
  );
  return stacks.flatMap((stack) => {
    let at = 0;
    const groups = stretchesOf(stack, (line, above, paragraph) =>
      continuesParagraph(line, paragraph, columnAround(stack, at++, pitchOf), pitchOf(above)),
    );

    let end = 0;
    return groups.map((group, index) => {
      const last = lastOf(group);
      const before = groups[index - 1];
      const after = groups[index + 1];
      const column = columnAround(stack, (end += group.length) - 1, pitchOf);
      const isFull =
        widthOf(last) > 8 * last.size && column.right - last.right < 0.25 * widthOf(column);
      return {
        lines: group,
        startsColumn: !before || !areSameSize(lastOf(before), group[0]),
        isCutOff: isFull && !endsSentence(last) && (!after || !areSameSize(last, after[0])),
      };
    });
  });
}
