/** A stretch of a document's text, in UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** The range without white space at either end, or null if nothing else is in it. */
export function trimRange(text: string, start: number, end: number): TextRange | null {
  const piece = text.slice(start, end).trimEnd();
  if (!piece) return null;
  const trimmedEnd = start + piece.length;
  return { start: trimmedEnd - piece.trimStart().length, end: trimmedEnd };
}

export function rangesOverlap(a: TextRange, b: TextRange): boolean {
  return a.start < b.end && b.start < a.end;
}
