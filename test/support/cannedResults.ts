// A fixed result for each route, with sources that lie in the text that was sent.
import { sentencesOf } from '@gistling/shared';

const sourcesIn = ({ chunks: [{ start, text }] }) =>
  [...sentencesOf(text)].map((range) => ({ start: start + range.start, end: start + range.end }));

const TOPICS =
  'light water sugar oxygen starch roots pores pigments enzymes carbon heat cacti maize algae autumn'.split(
    ' ',
  );

/** One item for each of the first `count` topics, sourced from the text that was sent. */
const itemsFor = (body, count: number, item: (topic: string, index: number) => object) => {
  const sources = sourcesIn(body);
  return TOPICS.slice(0, count).map((topic, index) => ({
    ...item(topic, index),
    source: sources.at(-1 - (index % sources.length)),
  }));
};

export const CANNED = {
  summary: (body) => ({
    sections: [
      {
        heading: null,
        body: `A ${body.length} canned summary.`,
        keyTerms: [],
        source: sourcesIn(body)[0],
      },
    ],
  }),
  quiz: (body) => ({
    questions: itemsFor(body, body.count, (topic, index) => ({
      prompt: `Which claim about ${topic} holds?`,
      options: [0, 1, 2, 3].map((place) =>
        place === index % 4 ? 'The true one' : `False one ${place}`,
      ),
      correctIndex: index % 4,
      explanation: `The text says so about ${topic}.`,
    })),
  }),
  cards: (body) => ({
    cards: itemsFor(body, 10, (topic) => ({
      front: `Define ${topic}`,
      back: `All about ${topic}`,
    })),
  }),
  chat: (body) => ({
    answer: 'A canned answer.',
    grounding: 'sourced',
    sources: sourcesIn(body).slice(-1),
  }),
  ocr: ({ pages }) => ({ text: 'Canned page text.', pages: pages.map(() => 'Canned page text.') }),
  fetchUrl: () => ({ title: 'A canned page', text: 'Rivers carry stones to the sea. '.repeat(10) }),
};
