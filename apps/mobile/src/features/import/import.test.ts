import { countWords } from '@gistling/shared';
import { messyText } from '@gistling/test/support/messyText';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Problem } from '../../lib/Problem';
import { titleFault } from '../documents/title';
import { cleanText } from './cleanText';
import { ocrBatches } from './ocrBatches';
import { joinSections, SECTION_CHARS, toSections } from './parts';
import { suggestTitle } from './suggestTitle';
import { readTextFile } from './textFile';
import { parseWebAddress } from './webAddress';

const SEEDED = { seed: 7, numRuns: 100 };

describe('a text file', () => {
  const text = 'Gefäße\n\n5 × 10⁹/L, 光合作用 and H₂O.';
  const utf16 = Buffer.from(`\ufeff${text}`, 'utf16le');

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a mark', Buffer.from(`\ufeff${text}`)],
    ['UTF-16LE', utf16],
    ['UTF-16BE', Buffer.from(utf16).swap16()],
    ['Windows line ends', Buffer.from(text.replaceAll('\n', '\r\n'))],
    ['old Mac line ends', Buffer.from(text.replaceAll('\n', '\r'))],
    ['decomposed accents', Buffer.from(text.normalize('NFD'))],
    ['terminal colours', Buffer.from(`\x1b[1;32m${text}\x1b[0m`)],
    ['a stray NUL', Buffer.from(text.replace(' ', '\0 '))],
  ])('reads the same with %s', (_, bytes) => {
    expect(readTextFile({ name: 'Notes.MD', bytes })).toMatchObject({ text, isMarkdown: true });
  });

  it.each([
    ['Latin-1', Buffer.from('Gefäße', 'latin1')],
    ['UTF-16 without a mark', Buffer.from('Клетки растений', 'utf16le')],
  ])('names the cause for %s', (_, bytes) => {
    expect(() => readTextFile({ name: 'a.txt', bytes })).toThrow('not saved as UTF-8 or UTF-16');
  });

  it('gives clean text or a message for any bytes', () => {
    const property = fc.property(fc.uint8Array(), (bytes) => {
      try {
        return !/[\0\r\ufffd]/.test(readTextFile({ name: 'a.txt', bytes }).text);
      } catch (error) {
        return error instanceof Problem;
      }
    });
    expect(fc.check(property, SEEDED).counterexample).toBeNull();
  });
});

describe('the suggested title', () => {
  it.each([
    ['# Cell biology #\n\nText', 'Cell biology'],
    ['- 12 -\nPage 3 of 10\niv\n#\n**C# basics**', 'C# basics'],
    ['---\ntitle: "Week 4"\ntags: x\n---\nText', 'Week 4'],
    ['---\ntags: x\n---\n![logo](a.png)\n[Tides](https://example.org)', 'Tides'],
    ['光合作用\n正文', '光合作用'],
    [
      'A long opening sentence '.repeat(9),
      'A long opening sentence A long opening sentence A long…',
    ],
  ])('of %j', (text, title) => expect(suggestTitle(text)).toBe(title));

  it('can always be saved', () => {
    const property = fc.property(messyText, (text) => {
      expect(titleFault(suggestTitle(text) || 'none')).toBeNull();
    });
    fc.assert(property, SEEDED);
  });
});

describe('a web address', () => {
  it.each([
    [' example.org/a b ', 'https://example.org/a%20b'],
    ['HTTP://Example.org', 'http://Example.org'],
    ['example.org:8080/x', 'https://example.org:8080/x'],
    ['<https:/de.wikipedia.org/wiki/Öl>', 'https://de.wikipedia.org/wiki/Öl'],
  ])('%j is accepted', (typed, url) => expect(parseWebAddress(typed)).toEqual({ url }));

  it.each(['', 'how do tides work', 'javascript:alert(1)', 'file:///notes.txt', 'me@example.org'])(
    '%j is refused',
    (typed) => {
      expect(parseWebAddress(typed)).toEqual({ fault: expect.any(String) });
    },
  );

  it('is http(s) whatever was typed', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.domain()), (typed) => {
      expect(parseWebAddress(typed).url ?? 'https://refused').toMatch(/^https?:\/\/\S+$/);
    });
    fc.assert(property, SEEDED);
  });
});

it('sections fit an input and join to exactly the text they came from', () => {
  const property = fc.property(messyText, fc.nat(30), (piece, times) => {
    const text = cleanText(piece.repeat(times));
    const sections = toSections({ kind: 'text', text });
    expect(joinSections(sections).text).toBe(text);
    for (const section of sections) {
      expect(section.text.length).toBeLessThanOrEqual(SECTION_CHARS);
      expect(section.wordCount).toBe(countWords(section.text));
    }
  });
  fc.assert(property, SEEDED);
});

it('pages go in small requests, and one too large for any request is passed over', async () => {
  const kilobytes = [300, 300, 300, 2_000, 9_000, 1, 1, 1, 1, 1, 1];
  const pages = kilobytes.map((size, key) => ({
    key,
    load: async () => new Uint8Array(size * 1_000),
  }));
  const batches = [];
  for await (const { keys } of ocrBatches(pages)) batches.push(keys);
  expect(batches).toEqual([[0, 1], [2], [3], [5, 6, 7, 8, 9], [10]]);
});
