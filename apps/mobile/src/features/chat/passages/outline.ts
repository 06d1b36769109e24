// The sections that a document's headings make, and which of them a question names.
import { exactPattern, stemPattern } from './patterns';
import { termsOf } from './terms';
import type { Unit } from './units';

/** Positions of units; `to` is exclusive. */
export interface Span {
  from: number;
  to: number;
}

/** A heading with everything under it, subsections included. */
export interface Section extends Span {
  depth: number;
  /** The heading's terms between edges, for patterns to match. */
  title: string;
}

/** In document order, so a section comes before its subsections. */
export function outlineOf(units: readonly Unit[]): Section[] {
  const outline: Section[] = [];
  let open: Section[] = [];
  units.forEach(({ heading, opens: depth }, from) => {
    if (!heading) return;
    for (const earlier of open) if (earlier.depth >= depth) earlier.to = from;
    const title = termsOf(heading).map(exactPattern).join('');
    const section = { from, to: units.length, depth, title };
    open = [...open.filter((earlier) => earlier.depth < depth), section];
    outline.push(section);
  });
  return outline;
}

/** The sections whose heading holds all the terms, except those that lie inside another. */
export function sectionsAbout(outline: readonly Section[], terms: readonly string[]): Section[] {
  const stems = terms.map(stemPattern);
  const sections: Section[] = [];
  let reached = 0;
  for (const section of outline) {
    if (section.from < reached || !stems.every((stem) => section.title.includes(stem))) continue;
    sections.push(section);
    reached = section.to;
  }
  return sections;
}

/** The highest-level section whose heading holds all the terms, as in "summarise chapter 3". */
export function sectionNamed(outline: readonly Section[], terms: readonly string[]): Span | null {
  return sectionsAbout(outline, terms).reduce<Section | null>(
    (highest, next) => (highest && highest.depth <= next.depth ? highest : next),
    null,
  );
}
