// Puts the glyphs of a line with Arabic or Hebrew in it into the order in which they are typed.
import type { Run } from '../geometry';
import { isSpaced, spell } from './spell';

/**
 * The letters of Hebrew, Arabic, Syriac and Thaana, but not their digits, which run left to right.
 */
export const RIGHT_TO_LEFT =
  /[\u05d0-\u05f4\u0621-\u064a\u066e-\u06d3\u06fa-\u07a5\ufb1d-\ufdff\ufe70-\ufefc]/;

const MARKS = /^\p{M}+$/u;
const BRACKETS = '()[]{}«»';

/** One letter for each kind of glyph, so that a pattern can find what runs the other way. */
function kindOf({ text }: Run): string {
  if (RIGHT_TO_LEFT.test(text)) return 'R';
  if (/\p{L}/u.test(text)) return 'L';
  if (/\p{N}/u.test(text)) return '9';
  if (/[%°$€£#]/.test(text)) return '%';
  return /[-.,:/٫٬]/.test(text) ? '.' : '?';
}

/** Moves each vowel sign into the letter that it stands over. */
export function attachMarks(glyphs: Run[]): Run[] {
  const isMark = glyphs.map((glyph) => MARKS.test(glyph.text));
  return glyphs.filter((mark, index) => {
    if (!isMark[index]) return true;
    const x = Math.max(mark.left + 0.1 * mark.size, (mark.left + mark.right) / 2);
    const distance = (glyph: Run) =>
      Math.max(glyph.left - x, x - glyph.right) + Math.abs(glyph.baseline - mark.baseline);
    const from = Math.max(0, index - 3);
    const [letter] = glyphs
      .slice(from, index + 4)
      .filter((_, offset) => !isMark[from + offset])
      .sort((a, b) => distance(a) - distance(b));
    if (letter) letter.text += mark.text;
    return false;
  });
}

/** Files report either a bracket's shape or its meaning; the side that touches a word tells. */
function turnBrackets(text: string): string {
  return text.replace(/[()[\]{}«»]/g, (bracket, at: number) => {
    const index = BRACKETS.indexOf(bracket);
    const opens = /^\s?$/.test(text.charAt(at - 1));
    const closes = /^[\s.,:،؛؟]?$/.test(text.charAt(at + 1));
    return BRACKETS.charAt(opens === closes ? index : index - (index % 2) + Number(closes));
  });
}

export function spellBothWays(glyphs: Run[], isRightToLeftPage: boolean): string {
  const shown = [...glyphs].sort((a, b) => a.left + a.right - b.left - b.right);
  const slots = shown.flatMap((glyph, index) => {
    const before = shown[index - 1];
    return before && isSpaced(glyph, before.right, glyph.size) ? [null, glyph] : [glyph];
  });
  const kinds = slots.map((slot) => (slot ? kindOf(slot) : ' ')).join('');
  const forwards = (from: number, to: number) =>
    spell(slots.slice(from, to).filter((slot) => !!slot));

  function backwards(from: number, to: number): string {
    // Latin phrases and numbers keep their order; everything else is a piece of its own.
    const pieces = kinds.slice(from, to).matchAll(/9*L(?:[^R]*[L9])?%?|9+(?:\.9+)*|./g);
    const texts = [...pieces].map(({ 0: piece, index }) =>
      piece === ' ' ? ' ' : forwards(from + index, from + index + piece.length),
    );
    // Word often leaves the space after a Latin word on the wrong side of it.
    return turnBrackets(texts.reverse().join('')).replace(/[a-z](?=[\u0621-\u064a])/gi, '$& ');
  }

  if (isRightToLeftPage || !kinds.includes('L')) return backwards(0, slots.length);
  return [...kinds.matchAll(/R(?:[^L]*R)?| |[^R ]+/g)]
    .map(({ 0: piece, index }) => {
      if (piece === ' ') return ' ';
      return (piece[0] === 'R' ? backwards : forwards)(index, index + piece.length);
    })
    .join('');
}
