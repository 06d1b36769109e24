import {
  CHAT_ANSWER_CHARS,
  CHAT_HISTORY_MESSAGES,
  CHAT_QUESTION_CHARS,
  CHAT_WORDS,
  errorBodySchema,
  INSTALL_ID_HEADER,
  MAX_CHARS_PER_WORD,
  MAX_CHUNKS,
  MAX_COVERED_RANGES,
  MAX_URL_CHARS,
  OCR_PAGES_PER_REQUEST,
  OCR_REQUEST_CHARS,
  PLAN_WORDS,
  ROUTES,
  type RouteName,
} from '@gistling/shared';
import express from 'express';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { listen } from '../../../../test/support/listen';
import { relayCaller, startRelay } from '../../../../test/support/startRelay';
import { bodyReader } from './readBody';

const model = { complete: vi.fn(), recognise: vi.fn() };
const relay = await startRelay(model);
afterAll(() => relay.close());

/** Three bytes in UTF-8, and no word. */
const WIDE = '…';

function widestChunks(words: number) {
  const chars = Math.floor((words * MAX_CHARS_PER_WORD) / MAX_CHUNKS);
  const text = '한'.padEnd(chars, WIDE);
  return Array.from({ length: MAX_CHUNKS }, (_, i) => ({ start: 1e7 + i * chars, text }));
}

const chunks = widestChunks(PLAN_WORDS.premium);
const LARGEST: Record<RouteName, unknown> = {
  summary: { chunks, length: 'medium' },
  quiz: { chunks, count: 15 },
  cards: { chunks, covered: Array(MAX_COVERED_RANGES).fill({ start: 1e7, end: 2e7 }) },
  chat: {
    chunks: widestChunks(CHAT_WORDS),
    history: Array(CHAT_HISTORY_MESSAGES).fill({
      role: 'assistant',
      content: WIDE.repeat(CHAT_ANSWER_CHARS),
    }),
    question: WIDE.repeat(CHAT_QUESTION_CHARS),
  },
  ocr: {
    pages: Array(OCR_PAGES_PER_REQUEST).fill({
      mediaType: 'application/pdf',
      base64: 'A'.repeat(OCR_REQUEST_CHARS / OCR_PAGES_PER_REQUEST),
    }),
  },
  fetchUrl: { url: WIDE.repeat(MAX_URL_CHARS) },
};

/** Sends exactly these headers and bytes; without bytes, the body never comes. */
async function statusOf(route: RouteName, headers: Record<string, string>, bytes?: Uint8Array) {
  const sent = request(relay.url + ROUTES[route].path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', [INSTALL_ID_HEADER]: randomUUID(), ...headers },
  });
  sent.flushHeaders();
  if (bytes) sent.end(bytes);
  const [{ statusCode }] = await once(sent, 'response');
  sent.destroy();
  return statusCode;
}

describe.each(Object.keys(ROUTES) as RouteName[])('%s', (route) => {
  it('takes the largest body of the contract, and little more', async ({ onTestFinished }) => {
    const read = bodyReader(route);
    const reader = await listen(express().use(async (q, s) => void s.json(!!(await read(q, s)))));
    onTestFinished(reader.close);
    const json = JSON.stringify(LARGEST[route]);
    expect((await relayCaller(reader.url).post(route, json)).body).toBe(true);

    const length = String(Math.ceil(Buffer.byteLength(json) * 1.03) + 1_024);
    expect(await statusOf(route, { 'Content-Length': length })).toBe(413);
  });

  it('refuses any body outside the contract with a whole sentence', async () => {
    const fields = fc.constantFrom('chunks', 'length', 'count', 'covered', 'history', 'pages');
    const json = fc.dictionary(fields, fc.jsonValue()).map((body) => JSON.stringify(body));
    await fc.assert(
      fc.asyncProperty(fc.oneof(json, fc.json(), fc.string()), async (text) => {
        const { status, body } = await relay.post(route, text);
        expect(status).toBe(400);
        expect(errorBodySchema.parse(body).error.message).toMatch(/^Th[\w ,.]+\.$/);
      }),
      { seed: 1, numRuns: 40 },
    );
    expect(model.complete).not.toHaveBeenCalled();
  });
});

it.each([
  ['word '.repeat(3_001), 'This text is too long to send.'],
  ['…', 'This text has no words to work from.'],
  ['\\",{['.repeat(9_000), 'This text has no words to work from.'],
])("gives the contract's own reason (%#)", async (text, message) => {
  const { body } = await relay.post('quiz', { chunks: [{ start: 0, text }], count: 5 });
  expect(body.error.message).toBe(message);
});

it('refuses a flood of tiny values before parsing it', async () => {
  expect((await relay.post('ocr', `{"pages":[${'{},'.repeat(1e6)}{}]}`)).status).toBe(413);
});

it('holds a body of unannounced length to the same limit', async () => {
  expect(await statusOf('chat', {}, Buffer.alloc(400_000, ' '))).toBe(413);
});

it('takes only plain JSON in UTF-8', async () => {
  const json = JSON.stringify({ chunks: [{ start: 0, text: 'Ice floats.' }], question: 'Why?' });
  const utf16 = { 'Content-Type': 'application/json; charset=utf-16le' };
  expect(await statusOf('chat', utf16, Buffer.from(json, 'utf16le'))).toBe(400);
  expect(await statusOf('chat', { 'Content-Encoding': 'gzip' }, gzipSync(json))).toBe(400);
  expect(await statusOf('chat', { 'Content-Type': 'text/plain' }, Buffer.from(json))).toBe(400);
});
