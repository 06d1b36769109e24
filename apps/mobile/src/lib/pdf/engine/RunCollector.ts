// Follows the pen through a page's glyphs, and strings those that stand together into runs.
import type { Run } from '../geometry';
import { UNKNOWN } from '../lines/characters';
import type { Font } from './fonts';
import { multiply, type Matrix } from './matrix';

interface Glyph {
  unicode: string;
  originalCharCode: number;
  width: number;
  vmetric?: number[] | null;
  isSpace: boolean;
}

/** A number moves the pen back by thousandths of an em. */
export type Shown = Glyph | number;

export interface TextState {
  font: Font | null;
  size: number;
  charSpacing: number;
  wordSpacing: number;
  stretch: number;
  rise: number;
  /** How far the text has advanced from the start of its line. */
  pen: number;
}

/** A scan's text layer leans by a few degrees, and is still meant to be level. */
const ANGLE_STEP = 15;
/** Turns a column of characters into a line. */
const FROM_VERTICAL: Matrix = [0, -1, 1, 0, -0.38, 0];

// Gaps in ems. A font that has been seen to draw its spaces needs a wider gap to imply one.
const KERNING = -0.2;
const IMPLIED_SPACE = 0.13;
const UNDRAWN_SPACE = 0.2;
const WIDEST_SPACE = 0.6;

const LOST_TEXT: Shown[] = [{ unicode: UNKNOWN, originalCharCode: 0, width: 1000, isSpace: false }];

const isBlank = (text: string) =>
  text === ' ' || text === '\t' || (text > '~' && text.trim() === '');
const isWide = (text: string) => text >= '\u2e80' && (text < '\ua000' || text >= '\uff00');

export class RunCollector {
  readonly runs: Run[] = [];
  /** The run that the next glyph may extend. */
  private open: Run | null = null;
  private breakAt = Infinity;
  private sawSpace = false;
  private readonly fontsWithSpaces = new Set<Font>();
  private readonly type3Ems = new Map<Font, number>();

  constructor(
    private readonly page: { width: number; height: number },
    private readonly oneGlyphEach: boolean,
  ) {}

  /** Keeps what is drawn next, as far as `right`, in runs of its own. */
  setApart(right: number): void {
    this.open = null;
    this.breakAt = right;
  }

  /** `toPage` maps the start of the line onto the page as it is shown. */
  show(glyphs: Shown[], state: TextState, toPage: Matrix, artifact: boolean): void {
    const { font, size, charSpacing, wordSpacing } = state;
    if (!font) return;
    const stretch = font.isVertical ? 1 : state.stretch;
    const direction = font.isVertical ? -1 : 1;
    const em = multiply(toPage, [size * stretch, 0, 0, size, 0, state.rise]);
    const frame = this.frameOf(font.isVertical ? multiply(em, FROM_VERTICAL) : em);
    const shownSize = frame.size * this.emOf(font, glyphs) || 1;
    const perPenUnit = 1 / (size * stretch);
    const baseline = frame.baseline + state.pen * perPenUnit * frame.slope;
    const isOnPage = baseline >= 0 && baseline <= frame.height;
    // Even spacing across a whole word is style; across two letters it stands for a space.
    const isTracked =
      charSpacing > 0 &&
      charSpacing < 0.4 * size &&
      glyphs.slice(0, 4).filter((glyph) => typeof glyph !== 'number').length === 4;
    const tracking = isTracked ? charSpacing : 0;

    const last = this.open;
    const goesOn =
      last?.font === font.id &&
      last.angle === frame.angle &&
      last.artifact === artifact &&
      Math.abs(last.size - shownSize) + Math.abs(last.baseline - baseline) < 0.04 * shownSize;
    let run = goesOn ? last : null;
    let space = this.fontsWithSpaces.has(font) ? UNDRAWN_SPACE : IMPLIED_SPACE;

    for (const glyph of font.isBroken ? LOST_TEXT : glyphs) {
      if (typeof glyph === 'number') {
        state.pen -= (direction * glyph * size * stretch) / 1000;
        continue;
      }
      const advance =
        (font.isVertical && glyph.vmetric ? -(glyph.vmetric[0] ?? 0) : glyph.width) * font.unit;
      const left = frame.left + state.pen * perPenUnit * frame.length;
      const right = left + (advance + tracking / size) * frame.length;
      state.pen +=
        (advance * size + direction * (charSpacing + (glyph.isSpace ? wordSpacing : 0))) * stretch;

      const text =
        (font.nameGlyph ? font.nameGlyph(glyph.originalCharCode, glyph.unicode) : glyph.unicode) ||
        UNKNOWN;
      if (isBlank(text)) {
        this.sawSpace = true;
        if (space !== UNDRAWN_SPACE) this.fontsWithSpaces.add(font);
        space = UNDRAWN_SPACE;
        continue;
      }
      if (!(isOnPage && right >= 0 && left <= frame.width)) continue;

      const gap = run ? (left - run.right) / shownSize : Infinity;
      // A glyph of no width is printed over a neighbour.
      const standsAlone =
        this.oneGlyphEach ||
        (advance === 0 && text < '\u0370') ||
        (advance === 0 && text > '\u2000');
      const isPastBreak = left > this.breakAt - 0.1 * shownSize;
      if (isPastBreak) this.breakAt = Infinity;
      if (run && gap > KERNING && gap < WIDEST_SPACE && !standsAlone && !isPastBreak) {
        const isSpaced = this.sawSpace ? gap > 0.03 : gap > space && !isWide(text);
        run.text += isSpaced ? ` ${text}` : text;
        run.right = right;
      } else {
        const { angle } = frame;
        run = {
          text,
          font: font.id,
          spaced: this.sawSpace,
          artifact,
          angle,
          left,
          right,
          baseline,
          size: shownSize,
        };
        this.runs.push(run);
        if (standsAlone) run = null;
      }
      this.sawSpace = false;
    }
    this.open = run;
  }

  /** Measures one em at the start of a line, with the page turned until the text is upright. */
  private frameOf(em: Matrix) {
    const { 0: a, 1: b, 2: c, 3: d, 4: x, 5: y } = em;
    const steps =
      a > 0 && b === 0 ? 0 : Math.round((Math.atan2(b, a) * 180) / Math.PI / ANGLE_STEP);
    const angle = (steps * ANGLE_STEP + 360) % 360;
    const cos = angle === 0 ? 1 : Math.cos((angle * Math.PI) / 180);
    const sin = angle === 0 ? 0 : Math.sin((angle * Math.PI) / 180);
    const { width, height } = this.page;
    return {
      angle,
      left: x * cos + y * sin - Math.min(0, width * cos) - Math.min(0, height * sin),
      baseline: y * cos - x * sin - Math.min(0, height * cos) + Math.max(0, width * sin),
      length: a * cos + b * sin,
      slope: b * cos - a * sin,
      size: Math.abs(d * cos - c * sin),
      width: Math.abs(width * cos) + Math.abs(height * sin),
      height: Math.abs(height * cos) + Math.abs(width * sin),
    };
  }

  /** A font's true em as a multiple of its stated one. A letter is about half an em wide. */
  private emOf(font: Font, glyphs: Shown[]): number {
    if (!font.isType3) return 1;
    if (!this.type3Ems.has(font)) {
      const widths = glyphs.flatMap((glyph) => (typeof glyph === 'number' ? [] : glyph.width));
      const mean = Math.abs((font.unit * widths.reduce((a, b) => a + b, 0)) / widths.length);
      if (mean > 0) this.type3Ems.set(font, mean > 0.15 && mean < 1.5 ? 1 : 2 * mean);
    }
    return this.type3Ems.get(font) ?? 1;
  }
}
