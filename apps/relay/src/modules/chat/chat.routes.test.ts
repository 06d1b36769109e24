// The chat route through the real Mistral client, against the loopback mock.
import { startMistralMock } from '@gistling/test/support/mistralMock';
import { startRelay } from '@gistling/test/support/startRelay';
import { afterAll, expect, it } from 'vitest';

const mistral = await startMistralMock();
const relay = await startRelay(mistral.model);
afterAll(() => Promise.all([relay.close(), mistral.close()]));

const request = {
  chunks: [{ start: 40, text: 'The moon pulls the ocean. Tides follow it.' }],
  history: [{ role: 'assistant', content: 'Tides come twice a day.' }],
  question: 'And why?',
};
const REPLY = 'The **moon** pulls on the ocean [1], and so the tides follow it [2].';
const result = {
  answer: 'The **moon** pulls on the ocean, and so the tides follow it.',
  grounding: 'sourced',
  sources: [{ start: 40, end: 82 }],
};

it('answers as JSON', async () => {
  mistral.options.reply = () => REPLY;
  expect(await relay.post('chat', request)).toMatchObject({ status: 200, body: result });
  expect(mistral.requests.at(-1).call.format).toBeUndefined();
});

it('streams clean text and then the result', async () => {
  mistral.options.reply = () => ({ text: REPLY, asChunks: true });
  const { lines } = await relay.stream('chat', request);
  expect(lines.pop()).toEqual({ type: 'result', result });
  expect(lines.length).toBeGreaterThan(2);
  expect(lines.map(({ text }) => text).join('')).toBe(result.answer);
});

it.each(['length', 'error', null])('fails when the reply ends with %s', async (finishReason) => {
  mistral.options.reply = () => ({ text: REPLY, finishReason });
  const { lines } = await relay.stream('chat', request);
  expect(lines.at(-1)).toMatchObject({ type: 'error', status: 502 });
  expect((await relay.post('chat', request)).status).toBe(502);
});
