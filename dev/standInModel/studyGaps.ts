// The stand-in's questions and cards: key sentences with a term left out.
import { isSoundCard } from '@gistling/relay/src/modules/cards/cards.rules';
import { isFairQuestion } from '@gistling/relay/src/modules/quiz/quiz.rules';
import { bestBetween, type Line } from './studyText';

interface Gap {
  line: Line;
  asked: string;
  answer: string;
}

const BLANK = '_____';
const MOST_GAPS_IN_A_SENTENCE = 6;
const AROUND_THE_BLANK = new RegExp(`(?<=^|[\\s，；、]).{0,140}${BLANK}.{0,140}(?=$|[\\s，；、])`);

function withBlank(text: string, term: string): string {
  const gapped = text.replace(term, BLANK);
  const near = AROUND_THE_BLANK.exec(gapped);
  if (gapped.length <= 290 || !near) return gapped;
  return `${near.index > 0 ? '… ' : ''}${near[0]}${gapped.endsWith(near[0]) ? '' : ' …'}`;
}

/** One gap in each sentence, the best sentences first, then a second gap in each, and so on. */
function* gapsIn(lines: Line[]): Generator<Gap> {
  const answers = new Set<string>();
  const unused = lines.map(({ text, terms }) =>
    terms.filter((term) => text.split(term).length === 2),
  );
  for (let turn = 0; turn < MOST_GAPS_IN_A_SENTENCE; turn += 1) {
    for (const [at, line] of lines.entries()) {
      const terms = unused[at]!;
      const fresh = terms.findIndex((term) => !answers.has(term.toLowerCase()));
      const [answer] = terms.splice(Math.max(0, fresh), 1);
      if (!answer) continue;
      answers.add(answer.toLowerCase());
      yield { line, answer, asked: withBlank(line.text, answer) };
    }
  }
}

/** Other terms of the text that look like the answer: in case, ending and length. */
function lookalikes({ line, answer }: Gap, lines: Line[]): string[] {
  const shape = (term: string): number =>
    [/^\d/, /^\p{Lu}/u, /^\p{Ll}/u].findIndex((start) => start.test(term));
  const distance = (term: string): number =>
    Math.abs(term.length - answer.length) +
    (shape(term) === shape(answer) ? 0 : 20) +
    (term.at(-1) === answer.at(-1) ? 0 : 2) +
    (term.slice(-2) === answer.slice(-2) ? 0 : 2) +
    (line.terms.includes(term) ? 10 : 0) +
    (term.includes(answer.slice(-4)) && !/^[a-z]+$/i.test(term) ? 10 : 0);
  const stem = (term: string): string => term.toLowerCase().replace(/s$/, '').slice(0, 7);
  const byStem = new Map(lines.flatMap(({ terms }) => terms.map((term) => [stem(term), term])));
  byStem.delete(stem(answer));
  return [...byStem.values()]
    .map((term) => ({ term, distance: distance(term) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, 3)
    .map(({ term }) => (shape(answer) === 1 ? term[0]!.toUpperCase() + term.slice(1) : term));
}

/** As many items as the task asks for, from the sentences that it allows. */
function itemsFor(task: string, lines: Line[], write: (gap: Gap) => object | null): object[] {
  const [, count, first, last] = /^Write (\d+) \w+ from sentences (\d+) to (\d+)/m.exec(task) ?? [];
  const avoided = /^Do not use these sentences: (.*)\.$/m.exec(task)?.[1]?.split(', ') ?? [];
  const inSpan = bestBetween(lines, Number(first), Number(last)).filter(({ words }) => words > 1);
  const prose = inSpan.filter(({ isHeading }) => !isHeading);
  const allowed = (prose.length > 0 ? prose : inSpan).filter(
    ({ number }) => !avoided.includes(`${number}`),
  );
  const items: object[] = [];
  for (const gap of gapsIn(allowed)) {
    const item = task.includes(gap.asked) ? null : write(gap);
    if (item && items.push({ source: [gap.line.number], ...item }) >= Number(count)) break;
  }
  return items;
}

export function questionsReply(task: string, lines: Line[]): object {
  const questions = itemsFor(task, lines, (gap) => {
    const { asked, answer, line } = gap;
    const rest = {
      answer,
      wrong: lookalikes(gap, lines),
      explanation: asked.replace(BLANK, answer),
    };
    return isFairQuestion({ asked, ...rest }, line.text) ? { question: asked, ...rest } : null;
  });
  return { questions };
}

export function cardsReply(task: string, lines: Line[]): object {
  const cards = itemsFor(task, lines, (gap) =>
    isSoundCard(gap, gap.line.text) ? { front: gap.asked, back: gap.answer } : null,
  );
  return { cards };
}
