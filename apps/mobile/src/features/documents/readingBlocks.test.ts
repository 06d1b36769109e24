import { messyText } from '@gistling/test/support/messyText';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readingBlocks } from './readingBlocks';

const blocksOf = (text, markdown = true) =>
  readingBlocks({ text, markdownRanges: markdown ? [{ start: 0, end: text.length }] : [] }).map(
    ({ start, end }) => text.slice(start, end),
  );

it('keeps fenced code whole only where the source was Markdown', () => {
  const text = 'One\n\n```\na\n\nb\n```\n \nTwo';
  expect(blocksOf(text)).toEqual(['One', '```\na\n\nb\n```', 'Two']);
  expect(blocksOf(text, false)).toHaveLength(4);
});

it('keeps a loose list together so that it counts on', () => {
  expect(blocksOf('1. a\n\n1. b\n\nEnd')).toEqual(['1. a\n\n1. b', 'End']);
});

it('lists everything, in rows of bounded length', () => {
  const property = fc.property(messyText, fc.nat(12), fc.boolean(), (piece, times, markdown) => {
    const text = piece.repeat(times);
    const blocks = blocksOf(text, markdown);
    expect(blocks.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    expect(Math.max(0, ...blocks.map(({ length }) => length))).toBeLessThanOrEqual(12_000);
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
});
