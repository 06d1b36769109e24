import { addDocument, startHeadlessApp } from '@gistling/test/support/headlessApp';
import { delayed, serverError } from '@gistling/test/support/standInRelay';
import { expect, it, vi } from 'vitest';
import { importWebPage } from '../import/importWebPage';
import { answerNotice } from '../privacy/consent';
import { generateSummary } from '../summary/summaries';

const sendOne = { work: ({ send }) => send('fetchUrl', { url: 'https://example.org' }) };

it('lets exactly ten of thirteen simultaneous actions through, and a web address after them', async () => {
  const { phone, relay, prompts, runtime } = await startHeadlessApp();
  const outcomes = await Promise.all(
    Array.from({ length: 13 }, (_, n) => runtime.gate.run(`test/${n}`, sendOne)),
  );
  expect(outcomes).toEqual([...Array(10).fill('done'), ...Array(3).fill('held')]);
  expect(relay.requests).toHaveLength(10);
  expect(prompts.offerPremium).toHaveBeenCalledTimes(3);

  const imported = vi.fn();
  await importWebPage(runtime, 'https://example.org', imported);
  expect(imported).toHaveBeenCalled();
  expect(phone.query('SELECT ai_usage_count FROM settings')).toEqual([[10]]);
});

it('gives the place of a failed action back', async () => {
  const { phone, relay, runtime } = await startHeadlessApp();
  phone.query('UPDATE settings SET ai_usage_count = 9');
  relay.script('fetchUrl', serverError);
  const run = () => runtime.gate.run('test/one', sendOne);
  expect([await run(), await run(), await run()]).toEqual(['failed', 'done', 'held']);
});

it('starts the count afresh on another day', async () => {
  const { phone, runtime } = await startHeadlessApp();
  phone.query("UPDATE settings SET ai_usage_count = 10, ai_usage_date = '2020-01-01'");
  expect(await runtime.gate.run('test/one', sendOne)).toBe('done');
  expect(phone.query('SELECT ai_usage_count FROM settings')).toEqual([[1]]);
});

it('sends nothing while offline', async () => {
  const { phone, relay, runtime } = await startHeadlessApp();
  phone.setOnline(false);
  expect(await runtime.gate.run('test/one', sendOne)).toBe('held');
  expect(relay.requests).toEqual([]);
});

it.each([
  ['AI is turned off', ({ runtime }) => answerNotice(runtime, false), 'cancelled'],
  ['the network goes', ({ phone }) => phone.setOnline(false), 'failed'],
])('stops a request under way when %s, and lists it truly', async (_, interrupt, outcome) => {
  const app = await startHeadlessApp();
  const slow = delayed();
  app.relay.script('summary', slow);
  const running = generateSummary(app.runtime, await addDocument(app.runtime), 'short');
  await expect.poll(() => app.relay.requests).toHaveLength(1);
  await interrupt(app);
  expect(await running).toBe(outcome);
  await expect.poll(() => slow.hungUp).toBe(true);
  expect(app.phone.query('SELECT route, amount, outcome FROM sent_requests')).toEqual([
    ['summary', 9, outcome],
  ]);
});

it('lists only the last 50 requests', async () => {
  const { phone, runtime } = await startHeadlessApp();
  for (let n = 0; n < 53; n += 1) await runtime.gate.run('test/free', { ...sendOne, free: true });
  expect(phone.query('SELECT count(*), min(id) FROM sent_requests')).toEqual([[50, 4]]);
});
