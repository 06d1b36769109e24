// The units chosen so far, kept within what one chat request may hold.
import { CHAT_WORDS, MAX_CHARS_PER_WORD, MAX_CHUNKS, type TextRange } from '@gistling/shared';
import type { Unit } from './units';

/** Neighbours further apart than this travel separately, so that blank space costs little. */
const JOINED_GAP_CHARS = 64;

export class Selection {
  words = 0;
  private chars = 0;
  private chunks = 0;
  private readonly taken = new Set<number>();

  constructor(private readonly units: readonly Unit[]) {}

  /** Takes the unit at `position`; false if the request would then be too large. */
  take(position: number, wordLimit = CHAT_WORDS): boolean {
    if (this.taken.has(position)) return true;
    const unit = this.units[position]!;
    if (this.words + unit.words > wordLimit) return false;
    const gaps = [
      this.taken.has(position - 1) ? this.gapBefore(position) : Infinity,
      this.taken.has(position + 1) ? this.gapBefore(position + 1) : Infinity,
    ].filter((gap) => gap <= JOINED_GAP_CHARS);
    const chars = gaps.reduce((sum, gap) => sum + gap, this.chars + unit.end - unit.start);
    const chunks = this.chunks + 1 - gaps.length;
    if (chars > wordLimit * MAX_CHARS_PER_WORD || chunks > MAX_CHUNKS) return false;
    this.taken.add(position);
    this.words += unit.words;
    this.chars = chars;
    this.chunks = chunks;
    return true;
  }

  ranges(): TextRange[] {
    const ranges: TextRange[] = [];
    for (const position of [...this.taken].sort((a, b) => a - b)) {
      const { start, end } = this.units[position]!;
      const joins = this.taken.has(position - 1) && this.gapBefore(position) <= JOINED_GAP_CHARS;
      if (joins) ranges[ranges.length - 1]!.end = end;
      else ranges.push({ start, end });
    }
    return ranges;
  }

  private gapBefore(position: number): number {
    return this.units[position]!.start - this.units[position - 1]!.end;
  }
}
