// Passes a reply on as it is written, holding back whatever could still become a marker or formula.
import { separateCitations } from './citations';
import { findNotCovered } from './notCovered';

/** Stretches that are never cut, finished or not, and then the places where a cut is safe. */
const UNBROKEN_OR_CUT = new RegExp(
  [
    /```[^]*?(?:```|$)|\$\$[^]*?(?:\$\$|$)|\\\[[^]*?(?:\\\]|$)/.source,
    // Only the rest of the sentence tells a price from a formula.
    /[$\\{`](?:(?![.!?]\s|。|```|\$\$|\\\[)[^\n])*/.source,
    /[(（][^)）\n]{0,160}|[[【［⟦][^\]】］⟧\n]{0,160}/.source,
    /((?<!\s)\s+(?=[\p{L}\p{N}])|(?<=\p{Lo})(?=\p{Lo}{4}))/u.source,
  ].join('|'),
  'gu',
);

function lastSafeCut(pending: string): number {
  const cuts = [...pending.matchAll(UNBROKEN_OR_CUT)].filter((match) => match[1] !== undefined);
  return cuts.at(-1)?.index ?? 0;
}

export class AnswerStream {
  private written = '';
  private passedUpTo = 0;
  private cleaned = '';
  private shown = '';

  constructor(
    private readonly sentText: string,
    private readonly onDelta: (text: string) => void,
  ) {}

  push(delta: string): void {
    this.written += delta;
    if (findNotCovered(this.written)) return;
    const pending = this.written.slice(this.passedUpTo);
    const settled = pending.slice(0, lastSafeCut(pending));
    this.passedUpTo += settled.length;
    this.cleaned += separateCitations(settled, this.sentText).text;
    this.extendTo(this.cleaned.trim());
  }

  /** Shows the rest of `text`. One that takes back what was shown arrives only as the result. */
  extendTo(text: string): void {
    if (text.length <= this.shown.length || !text.startsWith(this.shown)) return;
    this.onDelta(text.slice(this.shown.length));
    this.shown = text;
  }
}
