// Everything about a document that choosing passages needs, worked out once.
import { CHAT_WORDS, MAX_CHARS_PER_WORD, trimRange, type TextRange } from '@gistling/shared';
import { concordanceOf, type Concordance } from './concordance';
import { outlineOf, type Section } from './outline';
import { scalesOf, topicsOf, type Scale } from './scales';
import { unitsOf, type Unit } from './units';

export interface PassageIndex {
  /** All of the text, if one request can hold it. */
  whole: TextRange | null;
  units: Unit[];
  outline: Section[];
  /** The coarsest of the scales. */
  topics: Scale;
  scales: Scale[];
  concordance: Concordance;
}

export function indexPassages(text: string): PassageIndex {
  const units = unitsOf(text);
  const words = units.reduce((sum, unit) => sum + unit.words, 0);
  const fits = words > 0 && words <= CHAT_WORDS && text.length <= CHAT_WORDS * MAX_CHARS_PER_WORD;
  const topics = topicsOf(units, words);
  return {
    whole: fits ? trimRange(text, 0, text.length) : null,
    units,
    outline: outlineOf(units),
    topics,
    scales: [topics, ...scalesOf(units)],
    concordance: concordanceOf(text, units),
  };
}
