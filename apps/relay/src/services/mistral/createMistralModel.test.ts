import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { inspect } from 'node:util';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startMistralMock, type MistralMock } from '../../../../../test/support/mistralMock';
import { readConfig } from '../../config/readConfig';
import type { ModelCall } from '../model';
import { createMistralModel } from './createMistralModel';

const call: ModelCall = {
  messages: [{ role: 'user', content: 'Private words' }],
  maxTokens: 100,
  temperature: 0.2,
};
const { signal } = new AbortController();

let mock: MistralMock;
beforeEach(async () => void (mock = await startMistralMock()));
afterEach(() => mock.close());

describe.each([
  ['a plain reply', undefined],
  ['a streamed reply', () => {}],
])('%s', (_name, onDelta) => {
  const complete = () => mock.model.complete({ ...call, onDelta }, signal);

  it('has its text and token counts', async () => {
    expect(await complete()).toEqual({ text: 'A reply.', finished: true, tokens: mock.tokens });
  });

  it("leaves out a reasoning model's thinking", async () => {
    mock.options.reply = () => ({ text: 'Only the answer, please.', asChunks: true });
    expect((await complete()).text).toBe('Only the answer, please.');
  });

  it.each(['length', 'model_length', 'error'])('is unfinished after %s', async (finishReason) => {
    mock.options.reply = () => ({ text: 'Half', finishReason });
    expect(await complete()).toMatchObject({ text: 'Half', finished: false });
  });

  it.each([400, 401, 402, 403, 422])('fails at once on %i and echoes nothing', async (status) => {
    mock.failNext({ status });
    const error = await complete().catch((thrown) => thrown);
    expect(error).toMatchObject({ status: 502, details: { modelStatus: status } });
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('Private words');
    expect(mock.requests).toHaveLength(1);
  });

  it('is aborted at Mistral, also after a garbage collection', async () => {
    Object.assign(mock.options, { paced: true, reply: () => 'word '.repeat(5_000) });
    const abort = new AbortController();
    const listener = onDelta && vi.fn();
    const reply = mock.model.complete(
      { ...call, maxTokens: 9_000, onDelta: listener },
      abort.signal,
    );
    await vi.waitUntil(() => (listener?.mock.calls ?? mock.requests).length, { timeout: 10_000 });
    setFlagsFromString('--expose-gc');
    for (let round = 0; round < 3; round += 1) {
      runInNewContext('gc')();
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    abort.abort(new Error('Hung up'));
    await expect(reply).rejects.toThrow('Hung up');
    await expect.poll(() => mock.requests[0].state, { timeout: 10_000 }).toBe('aborted');
  });
});

it('asks for strict JSON of the given shape', async () => {
  const format = { name: 'quiz', schema: { type: 'object' } };
  await mock.model.complete({ ...call, format }, signal);
  expect(mock.requests[0].headers.authorization).toBe(`Bearer ${mock.env.MISTRAL_API_KEY}`);
  expect(mock.requests[0].body).toMatchObject({
    model: 'mistral-small-latest',
    max_tokens: 100,
    response_format: { type: 'json_schema', json_schema: { ...format, strict: true } },
  });
});

it('hands on each piece of a stream, and knows one that was cut short', async () => {
  const text = 'Plants turn light into sugar, and then';
  mock.options.reply = () => ({ text, finishReason: null });
  const pieces: string[] = [];
  const reply = await mock.model.complete({ ...call, onDelta: (p) => pieces.push(p) }, signal);
  expect(pieces.length).toBeGreaterThan(1);
  expect(pieces.join('')).toBe(text);
  expect(reply).toMatchObject({ text, finished: false });
});

describe('retries', () => {
  it('waits out a rate limit for at least as long as Mistral asks', async () => {
    mock.failNext({ status: 429, retryAfter: '1' }, { status: 429 });
    expect((await mock.model.complete(call, signal)).finished).toBe(true);
    expect(mock.requests).toHaveLength(3);
    expect(mock.requests[1].startedAt - mock.requests[0].startedAt).toBeGreaterThan(1_000);
  });

  it.each(['120', new Date(Date.now() + 3_600_000).toUTCString()])(
    'gives up at once where the wait would pass the deadline (%#)',
    async (retryAfter) => {
      mock.failNext({ status: 429, retryAfter });
      await expect(mock.model.complete(call, signal)).rejects.toMatchObject({ status: 503 });
    },
  );

  it('stops waiting when aborted', async () => {
    mock.failNext({ status: 429, retryAfter: '40' });
    const abort = new AbortController();
    const reply = mock.model.complete(call, abort.signal);
    await vi.waitUntil(() => mock.requests[0]?.endedAt, { timeout: 10_000 });
    abort.abort(new Error('Hung up'));
    await expect(reply).rejects.toThrow('Hung up');
  });

  it.each([{ status: 503 }, { fault: 'drop' }] as const)('forgives %o once', async (failure) => {
    mock.failNext(failure);
    expect((await mock.model.complete(call, signal)).finished).toBe(true);
    mock.failNext(failure, failure);
    await expect(mock.model.complete(call, signal)).rejects.toMatchObject({ status: 502 });
  });
});

it('bounds the calls in flight', async () => {
  const model = createMistralModel(readConfig({ ...mock.env, MAX_MODEL_CALLS: '2' }));
  let open = 0;
  let most = 0;
  mock.options.reply = async () => {
    most = Math.max(most, ++open);
    await vi.waitUntil(() => mock.requests.length > 1, { timeout: 10_000 });
    await new Promise((resolve) => setTimeout(resolve, 20));
    open -= 1;
    return 'A reply.';
  };
  await Promise.all(Array.from({ length: 12 }, () => model.complete(call, signal)));
  expect(most).toBe(2);
});
