// The stand-in's side of the chat: it answers the relay's prompt by quoting the text in it.
import { stemOf } from '@gistling/mobile/src/features/chat/passages/patterns';
import { readQuestion, type Asked } from '@gistling/mobile/src/features/chat/passages/question';
import { isUnspaced, termsOf } from '@gistling/mobile/src/features/chat/passages/terms';
import { notCoveredSentence } from '@gistling/relay/src/modules/chat/notCovered';
import type { ModelCall } from '@gistling/relay/src/services/model';
import { readLines, type Line } from './studyText';

const KEY_SENTENCES = 5;
/** A word in this many sentences is one that the text is about, unless it is a short one. */
const TOPIC_SENTENCES = 4;
const EVERYDAY_STEM = /^[a-z]{1,5}$/;
const MOST_TERMS = 0.7;
/** Words that fit any subject, so they say nothing about whether the text covers a question. */
const ANY_SUBJECT = new Set(
  `between called come compare define definition difference first function happen last made make
  matter need next occur place play purpose role second take today two use used work`
    .split(/\s+/)
    .map(stemOf),
);

function quotedIn(prompt: string, prefix: string): string[] {
  const lines = prompt.matchAll(new RegExp(`^${prefix}(".*")$`, 'gm'));
  return Array.from(lines, ([, json = '']) => JSON.parse(json) as string);
}

function subjectOf({ terms }: Asked): string[] {
  return terms.filter((term) => !ANY_SUBJECT.has(stemOf(term)));
}

const stemsOf = (text: string): string[] => termsOf(text).map(stemOf);

/** Where the term first stands among a line's stems, or -1. */
function placeOf(term: string, stems: string[]): number {
  return isUnspaced(term)
    ? stems.findIndex((gram) => gram.includes(term))
    : stems.indexOf(stemOf(term));
}

/** A stray word in common is not enough: one line holds most terms, or the text dwells on them. */
function isCovered(subject: string[], lines: Line[]): boolean {
  const held = lines.map(({ text }) => {
    const stems = stemsOf(text);
    return subject.filter((term) => placeOf(term, stems) >= 0);
  });
  if (held.some(({ length }) => length > subject.length * MOST_TERMS)) return true;
  const uses = subject.map((term) => held.filter((terms) => terms.includes(term)).length);
  const absent = uses.filter((count) => count === 0).length;
  const enough = absent > 0 ? TOPIC_SENTENCES : TOPIC_SENTENCES / 2;
  const topics = subject.filter(
    (term, at) => uses[at]! >= enough && !EVERYDAY_STEM.test(stemOf(term)),
  );
  return topics.length >= Math.max(1, absent);
}

/** The lines that hold any of the terms, best first. */
function linesAbout(terms: string[], lines: Line[]): Line[] {
  const stems = lines.map(({ text }) => stemsOf(text));
  const scores = new Map<Line, number>();
  for (const term of terms) {
    const holders = lines
      .map((line, at) => ({ line, place: placeOf(term, stems[at]!) }))
      .filter(({ place }) => place >= 0);
    const rarity = Math.log(1 + lines.length / holders.length);
    for (const { line, place } of holders) {
      // A sentence is about what it begins with.
      const worth = rarity * (1 + 1 / (place + 3)) * line.score ** 0.2;
      scores.set(line, (scores.get(line) ?? 0) + worth);
    }
  }
  return [...scores.keys()].sort((a, b) => scores.get(b)! - scores.get(a)!);
}

function linesFor(asked: Asked, worded: Line[]): Line[] {
  const statements = worded.filter(({ isHeading }) => !isHeading);
  // Slides and lists can be nothing but short lines.
  const lines = statements.length > worded.length / 2 ? statements : worded;
  if (asked.terms.length === 0 || (asked.overview && !asked.namesTopic)) return lines;
  const subject = subjectOf(asked);
  if (!isCovered(subject.length > 0 ? subject : asked.terms, worded)) return [];
  const found = linesAbout(asked.terms, lines);
  if (found.length > 0) return found;
  const [heading] = linesAbout(asked.terms, worded);
  return lines.filter(({ number }) => number > heading!.number);
}

const cite = ({ text, number }: Line): string => `${text} [${number}]`;

function keySentences(lines: Line[]): string {
  const inOrder = lines.toSorted((a, b) => a.number - b.number);
  const size = Math.ceil(lines.length / KEY_SENTENCES);
  return Array.from({ length: Math.ceil(lines.length / size) }, (_, part) =>
    inOrder
      .slice(part * size, (part + 1) * size)
      .reduce((best, line) => (line.score > best.score ? line : best)),
  )
    .map((line) => `- ${cite(line)}`)
    .join('\n');
}

export function chatReply(call: ModelCall): string {
  const prompt = call.messages.at(-1)?.content ?? '';
  const asked = readQuestion(quotedIn(prompt, '').at(-1) ?? '');
  const conversation = [...quotedIn(prompt, 'user: ').map(readQuestion), asked];
  const topical =
    conversation.findLast(
      (turn) => turn.overview || (turn.namesTopic && subjectOf(turn).length > 0),
    ) ?? asked;
  const found = linesFor(
    topical,
    readLines(prompt).filter(({ words }) => words > 0),
  );

  // A follow-up gets something that has not been quoted yet.
  const said = topical === asked ? '' : quotedIn(prompt, 'assistant: ').join('\n');
  const fresh = found.filter(({ text }) => !said.includes(text));
  const candidates = fresh.length > 0 ? fresh : found;
  const [best] = candidates;
  if (!best) return `[NONE:${asked.language}] ${notCoveredSentence(asked.language)}`;
  if (topical.overview || topical.terms.length === 0) return keySentences(candidates);
  const passage = found.filter(({ number }) => number === best.number + 1);
  return `> ${[best, ...passage].map(cite).join(' ')}`;
}
