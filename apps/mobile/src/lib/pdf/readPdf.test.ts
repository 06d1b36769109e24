import { MAX_FILE_BYTES } from '@gistling/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  makeLongPdf,
  makePasswordPdf,
  makePdf,
  makeScannedPdf,
} from '../../../../../test/support/makePdf';
import { glyphFont, makeRawPdf } from '../../../../../test/support/makeRawPdf';
import { pdfText, tolerateReadAhead } from '../../../../../test/support/pdfText';
import { readPdf } from './readPdf';

const builtIns = () => [JSON.parse, JSON.stringify, Array.prototype.push];
const native = builtIns();
const wasLoadedOnImport = 'pdfjsLib' in globalThis;

it('loads pdf.js on first use, and keeps the native built-ins', async () => {
  await readPdf(await makeLongPdf(1));
  expect([wasLoadedOnImport, 'pdfjsLib' in globalThis]).toEqual([false, true]);
  expect(builtIns()).toEqual(native);
});

it('leaves the bytes usable, also for two readings at once', async () => {
  const bytes = await makePdf(['Still here.']);
  expect(await Promise.all([pdfText(bytes), pdfText(bytes)])).toEqual([
    'Still here.',
    'Still here.',
  ]);
  expect(await pdfText(bytes)).toBe('Still here.');
});

it('reports each page, and stops at the page where the signal aborts', async () => {
  const signal = { aborted: false };
  const seen = [];
  const onProgress = (progress) => (signal.aborted = seen.push(progress) === 2);
  await expect(readPdf(await makeLongPdf(5), { signal, onProgress })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(seen).toEqual([
    { done: 1, total: 5 },
    { done: 2, total: 5 },
  ]);
});

describe('refusals', () => {
  it.each([
    ['password', makePasswordPdf],
    ['too-many-pages', () => makeLongPdf(51)],
    ['too-large', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    ['damaged', () => new Uint8Array(0)],
    ['damaged', () => Buffer.from('<html>Not found</html>')],
    ['damaged', async () => (await makeLongPdf(9)).slice(0, 900)],
  ])('%s', async (refusal, make) => {
    expect(await readPdf(await make())).toEqual({ refusal });
  });

  it('reads exactly 50 pages, however alike they are', async () => {
    expect((await pdfText(makeLongPdf(50))).match(/Fact \d+ is/g)).toHaveLength(50);
  });

  it('reads a file that is only locked against copying', async () => {
    expect(await pdfText(makePdf(['Open to all.'], { ownerPassword: 'owner' }))).toBe(
      'Open to all.',
    );
  });
});

describe('pages that need recognition', () => {
  it('names scans in their place, also under a page number or a stamp, but no blank page', async () => {
    const file = makePdf([
      'First.',
      { picture: true },
      { picture: true, placed: [{ text: '3', x: 290, y: 700 }] },
      {},
      'Fifth.',
      { picture: true, placed: [{ text: 'Scanned with a phone', x: 400, y: 820 }] },
    ]);
    expect(await pdfText(file)).toBe('First.\n\n[page 2]\n\n[page 3]\n\nFifth.\n\n[page 6]');
  });

  it('reads a slide whose title stands on a picture', async () => {
    expect(await pdfText(makePdf([{ picture: true, heading: 'Volcanoes' }]))).toBe('Volcanoes');
  });

  it('tells letters drawn as curves from an empty frame', async () => {
    const curves = Array.from(
      { length: 40 },
      (_, i) => `${72 + 9 * i} 500 m ${'80 505 82 509 85 500 c '.repeat(6)}f`,
    );
    expect(await pdfText(makeRawPdf(curves.join('\n')))).toBe('[page 1]');
    expect(await pdfText(makeRawPdf('q 2 0 0 2 0 0 cm 20 20 250 380 re S Q'))).toBe('');
  });

  const sentence =
    'Water leaves every ocean as vapour, rises until cooler air makes clouds, and comes down again over distant mountains where streams gather into rivers before reaching their coast.';
  it.each([
    ['control codes', (code) => code % 8],
    ['private-use characters', (code) => 0xe000 + code],
    ['shifted letters', (code) => (code > 96 ? code - 29 : code)],
    ['punctuation', (code) => 33 + (code % 11)],
  ])('does not pass on a text layer of %s', async (_, garble) => {
    const { font, shown } = glyphFont(
      [...sentence].map((char) => String.fromCharCode(garble(char.charCodeAt(0)))),
    );
    const content = `BT /Sound 14 Tf 40 740 Td (Rain) Tj /Garbled 5 Tf 0 -30 Td ${shown} Tj ET`;
    expect(await pdfText(makeRawPdf(content, { Sound: {}, Garbled: font }))).toBe('[page 1]');
  });
});

describe('title', () => {
  const text = 'Magma rises through the crust and gathers in a chamber below the summit.';
  const folio = { text: '12', x: 290, y: 400, size: 40 };
  it.each([
    [
      'the largest words',
      { heading: 'Volcanoes', text, placed: [folio] },
      'Old template',
      'Volcanoes',
    ],
    ['the stated title when nothing stands out', { text }, 'Geology, week 2', 'Geology, week 2'],
    ['a short first line', { text: `Volcanoes\n\n${text}` }, undefined, 'Volcanoes'],
    ['not what a program made up', { text }, 'Microsoft Word - notes.doc', null],
    ['not a page number', { text, placed: [folio] }, 'Page 1', null],
  ])('is %s', async (_, page, stated, title) => {
    expect(await readPdf(await makePdf([page], { title: stated }))).toMatchObject({ title });
  });

  it('is missing for a scan', async () => {
    expect(await readPdf(await makeScannedPdf())).toMatchObject({ title: null });
  });
});

describe('random input', () => {
  it('loses no word, wherever and however it is placed', async () => {
    const place = fc.record({
      x: fc.integer({ min: 150, max: 400 }),
      y: fc.integer({ min: 200, max: 400 }),
      size: fc.constantFrom(6, 11, 11, 24),
      turn: fc.constantFrom(0, 0, 0, 0, 45, 90),
    });
    const words = ['quartz', 'aquifer', 'equator', 'liquid', 'quake', 'squall', 'quarry'];
    const property = fc.asyncProperty(
      fc.array(place, { maxLength: words.length }),
      async (places) => {
        const placed = places.map((each, index) => ({ ...each, text: words[index] }));
        const text = await pdfText(makePdf([{ placed }]));
        for (const { text: word } of placed) expect(text).toContain(word);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });

  it('gives clean text for any drawing instructions', async () => {
    const number = fc.constantFrom(0, 1, -1, 0.2, 5, 12, 300, 99999999);
    const arity = {
      cm: 6,
      Tm: 6,
      Td: 2,
      TD: 2,
      Tc: 1,
      Tw: 1,
      Tz: 1,
      Ts: 1,
      're f': 4,
      q: 0,
      Q: 0,
      BT: 0,
      EMC: 0,
      'T*': 0,
    };
    const step = fc.oneof(
      fc
        .tuple(fc.constantFrom(...Object.entries(arity)), fc.array(number, { minLength: 6 }))
        .map(([[name, count], args]) => [...args.slice(0, count), name].join(' ')),
      number.map((size) => `/F ${size} Tf`),
      fc
        .string({ unit: 'binary-ascii' })
        .map((text) => `<${Buffer.from(text).toString('hex')}> Tj`),
      fc.lorem().map((text) => `(${text}) Tj`),
    );
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 40, size: 'max' }),
      async (steps) => {
        const text = await pdfText(makeRawPdf(`BT /F 11 Tf 72 500 Td ${steps.join('\n')} ET`));
        expect(text).not.toMatch(/[\0-\t\v-\x1f]|\n{3}|^\s|\s$/);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 150 });
  });

  it('reads or refuses a corrupted file, and never throws', async () => {
    tolerateReadAhead();
    const sound = await makePdf(['One.', { picture: true }, 'Three.']);
    const flips = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), { minLength: 1 });
    const property = fc.asyncProperty(flips, async (changes) => {
      const bytes = sound.slice();
      for (const [at, value] of changes) bytes[at] = value;
      expect([null, 'damaged']).toContain((await readPdf(bytes)).refusal);
    });
    await fc.assert(property, { seed: 7, numRuns: 80 });
  });
});
