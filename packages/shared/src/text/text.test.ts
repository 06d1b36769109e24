import { messyText } from '@gistling/test/support/messyText';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ROUTES } from '../contract/routes';
import { splitIntoChunks, wasSent, wordsInChunks } from './chunks';
import { sentencesOf } from './sentences';
import { countWords } from './words';

const sentences = (text) => [...sentencesOf(text)].map(({ start, end }) => text.slice(start, end));

describe('countWords', () => {
  it.each([
    ['', 0],
    ['# A well-known fact — 10⁹/L, (really).', 5],
    ['one\u00a0two\tthree\r\nfour', 4],
    ['光合作用。', 4],
    ['コーヒーとDNA', 6],
    ['광합성은 중요하다', 2],
    ['التمثيل الضوئي مهم', 3],
    ['การสังเคราะห์ด้วยแสง', 4],
  ])('counts %j as %i', (text, words) => expect(countWords(text)).toBe(words));
});

describe('sentencesOf', () => {
  it.each([
    [['Dr. Lee saw 3.5 g, e.g. in Fig. 2.', 'Why?', '“Light!”', 'mRNA moves.']],
    [['Am 3. Oktober kam z. B. Regen.', 'Er blieb bis 1990.', 'Dann nicht.']],
    [['ما هذا؟', 'هذا كتاب.']],
    [['It grew.[3]', 'It fell.']],
  ])('splits %j', (expected) => expect(sentences(expected.join(' '))).toEqual(expected));

  it('splits Chinese without spaces', () => {
    expect(sentences('植物需要光。“为什么？”因为能量。')).toEqual([
      '植物需要光。',
      '“为什么？”',
      '因为能量。',
    ]);
  });

  it('keeps a hard-wrapped sentence whole, and headings and list items apart', () => {
    const wrapped = 'The light reactions take place in the membranes of the\nThylakoid stacks.';
    expect(sentences(`# Light\n${wrapped}\n1. Absorb\n2. Split water`)).toEqual([
      '# Light',
      wrapped,
      '1. Absorb',
      '2. Split water',
    ]);
  });

  it('keeps the long rows of a table apart', () => {
    const row = 'Paracetamol | 500 mg every six hours | at most 4 g a day';
    expect(sentences(`${row}\n${row}`)).toEqual([row, row]);
  });

  it('loses and repeats nothing, whatever the text', () => {
    const property = fc.property(messyText, (text) => {
      expect(sentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('splitIntoChunks', () => {
  it('ends each chunk at a sentence and stops at the limit', () => {
    const text = 'Plants turn light into sugar and oxygen. '.repeat(3_200);
    const chunks = splitIntoChunks(text, 15_000);
    expect(wordsInChunks(chunks)).toBe(14_994);
    for (const chunk of chunks) {
      expect(countWords(chunk.text)).toBeLessThanOrEqual(3_000);
      expect(chunk.text).toMatch(/^Plants.*oxygen\.$/);
      expect(text.startsWith(chunk.text, chunk.start)).toBe(true);
    }
  });

  it.each([
    ['no punctuation', 'word '.repeat(70_000)],
    ['no spaces', 'x'.repeat(1_200_000)],
    ['unbroken Chinese', '光'.repeat(70_000)],
    ['unbroken Thai', 'การสังเคราะห์ด้วยแสง'.repeat(25_000)],
  ])('gives chunks that the relay accepts for a text with %s', (_, text) => {
    const request = { chunks: splitIntoChunks(text, 60_000), length: 'short' };
    expect(ROUTES.summary.request.safeParse(request).error).toBeUndefined();
  });

  it('knows which ranges were sent', () => {
    const chunks = [{ start: 10, text: 'abcde' }];
    expect(wasSent({ start: 10, end: 15 }, chunks)).toBe(true);
    expect(wasSent({ start: 9, end: 12 }, chunks)).toBe(false);
    expect(wasSent({ start: 12, end: 16 }, chunks)).toBe(false);
  });
});
