import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import { makePdf, makeScannedPdf } from '../../test/support/makePdf';
import { readPage } from './readPage';

const PARAGRAPHS = [
  'Rivers carry sand and mud down from the hills, and they drop this load wherever the water slows, so that wide and fertile plains grow along their lower course.',
  'Where a river meets the sea it may split into many channels, and the low land that lies between those channels is known as a delta.',
].join('\n\n');

const { signal } = new AbortController();
const page = (mediaType: 'image/jpeg' | 'application/pdf', bytes: Uint8Array | string) => ({
  mediaType,
  base64: Buffer.from(bytes).toString('base64'),
});

it('reads a PDF page as paragraphs, not as wrapped lines', async () => {
  const pdf = await makePdf([PARAGRAPHS]);
  expect(await readPage(page('application/pdf', pdf), signal)).toBe(PARAGRAPHS);
});

it('reads a JPEG', async () => {
  const font = 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf';
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(font), 'Print');
  const canvas = createCanvas(1_000, 200);
  const pen = canvas.getContext('2d');
  Object.assign(pen, { fillStyle: 'white' }).fillRect(0, 0, 1_000, 200);
  Object.assign(pen, { fillStyle: 'black', font: '36px Print' });
  pen.fillText('Rivers carry sand down from the hills.', 60, 100);
  const text = await readPage(page('image/jpeg', await canvas.encode('jpeg')), signal);
  expect(text).toBe('Rivers carry sand down from the hills.');
});

it('finds nothing on a blank or damaged page', async () => {
  const pages = [
    page('application/pdf', await makeScannedPdf()),
    page('application/pdf', '%PDF-1.7 and no more'),
    page('image/jpeg', 'not a picture'),
  ];
  expect(await Promise.all(pages.map((each) => readPage(each, signal)))).toEqual(['', '', '']);
});
