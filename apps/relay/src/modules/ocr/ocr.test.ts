import fc from 'fast-check';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { startMistralMock } from '../../../../../test/support/mistralMock';
import { jpegSaying, pdfSaying, textOfPage } from '../../../../../test/support/ocrPages';
import { startRelay } from '../../../../../test/support/startRelay';
import { recognisePages } from './ocr.service';

const mock = await startMistralMock();
const relay = await startRelay(mock.model);
beforeEach(() => {
  mock.reset();
  mock.options.recognise = textOfPage;
});
afterAll(() => Promise.all([relay.close(), mock.close()]));

const read = async (...texts: string[]) =>
  (await relay.post('ocr', { pages: texts.map(jpegSaying) })).body;

it('reads the pages side by side, reports each, and keeps their order', async () => {
  mock.options.recognise = async (page) => {
    const othersAreDone = () => mock.requests.filter(({ endedAt }) => endedAt).length === 2;
    if (textOfPage(page) === 'One') await vi.waitUntil(othersAreDone, { timeout: 10_000 });
    return textOfPage(page);
  };
  const pages = [jpegSaying('One'), pdfSaying('Two'), jpegSaying('Three')];
  expect((await relay.stream('ocr', { pages })).lines).toEqual([
    ...[1, 2, 3].map((done) => ({ type: 'progress', done, total: 3 })),
    { type: 'result', result: { text: 'One\n\nTwo\n\nThree', pages: ['One', 'Two', 'Three'] } },
  ]);
});

it('sends a page inline, without its running heads, and only the first page of a PDF', async () => {
  const [photo, pdf] = [jpegSaying('One'), pdfSaying('Two')];
  await relay.post('ocr', { pages: [photo] });
  await relay.post('ocr', { pages: [pdf] });
  const both = { model: 'mistral-ocr-latest', extract_header: true, extract_footer: true };
  expect(mock.requests.map(({ body }) => body)).toMatchObject([
    { ...both, document: { image_url: `data:image/jpeg;base64,${photo.base64}` } },
    {
      ...both,
      document: { document_url: `data:application/pdf;base64,${pdf.base64}` },
      pages: [0],
    },
  ]);
});

it.each([
  ['# Cells\n\n![img-0.jpeg](img-0.jpeg)\n\nA cell divides.', '# Cells\n\nA cell divides.'],
  ['Press ![img-1.jpeg](img-1.jpeg) twice.', 'Press twice.'],
  ['Water is $H_2O$, and the count is $10^{9}$/L.', 'Water is H₂O, and the count is 10⁹/L.'],
  ['It costs $5, or $8 for two. See [the map](map).', null],
  ['| a | b |\n| --- | --- |\n| 1 | 2 |\n\n- one\n\n  still one', null],
])('cleans %j', async (markdown, cleaned) => {
  expect((await read(markdown)).pages).toEqual([cleaned ?? markdown]);
});

it('answers an empty string for a page without words', async () => {
  expect(await read('', '![img-0.jpeg](img-0.jpeg)', 'Words', '.\n\n| --- |')).toEqual({
    text: 'Words',
    pages: ['', '', 'Words', ''],
  });
});

it('takes a file that Mistral cannot open for an unreadable page', async () => {
  mock.failNext({ status: 400, type: 'invalid_request_file' });
  expect(await read('Damaged')).toEqual({ text: '', pages: [''] });
});

it('fails, rather than pass a page off as blank, where the fault is not in the page', async () => {
  mock.failNext({ status: 400, type: 'invalid_model' });
  expect(await read('One', 'Two')).toMatchObject({ error: { code: 'model-failed' } });
});

it.each([
  ['a web address', { ...jpegSaying(''), base64: 'https://example.com/a.jpg' }],
  ['broken base64', { ...jpegSaying(''), base64: `${jpegSaying('One').base64}=?` }],
  ['a PDF called a JPEG', { ...pdfSaying('One'), mediaType: 'image/jpeg' }],
  ['a JPEG called a PDF', { ...jpegSaying('One'), mediaType: 'application/pdf' }],
  ['a PDF behind the mark of a JPEG', jpegSaying('%PDF-1.7')],
])('refuses %s before anything is billed', async (_name, page) => {
  const { status, body } = await relay.post('ocr', { pages: [jpegSaying('Fine'), page] });
  expect([status, body.error.code, mock.requests]).toEqual([400, 'bad-page', []]);
});

it('leaves no placeholder and loses no word, whatever the model returns', async () => {
  const piece = fc.constantFrom(' word ', '![img-0.jpeg](img-0.jpeg)', '\n', ' ', '#', '|', '!');
  const job: any = { model: { recognise: textOfPage }, onProgress() {} };
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: piece, size: 'medium' }), async (markdown) => {
      const { text } = await recognisePages({ pages: [jpegSaying(markdown)] }, job);
      expect(text).not.toMatch(/img-0|\n{3}/);
      expect(text.match(/word/g)).toEqual(markdown.match(/word/g));
    }),
    { seed: 1 },
  );
});
