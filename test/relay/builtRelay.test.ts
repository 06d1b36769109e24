// The production build, run in its own process outside the checkout.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { buildRelay, startBuiltRelay } from '../support/builtRelay';
import { listen } from '../support/listen';
import { startMistralMock } from '../support/mistralMock';
import { ANY_MARKER, MARKED_SENDER, markedRequests, MISTRAL_FAILURES, standIn } from './markers';
import { ONE_PAGE, until } from './startPair';

const folder = await buildRelay();
const mock = await startMistralMock();
afterAll(async () => {
  await mock.close();
  rmSync(folder, { recursive: true });
});

const filesInFolder = () => readdirSync(folder, { recursive: true, encoding: 'utf8' });

async function start(settings: Record<string, string> = {}) {
  mock.reset();
  Object.assign(mock.options, standIn);
  const relay = await startBuiltRelay(folder, { ...mock.env, ...settings });
  onTestFinished(async () => void (await relay.stop('SIGKILL')));
  return relay;
}

it('is made of shipped code and libraries alone', () => {
  const dist = join(folder, 'dist');
  const checkout = resolve(import.meta.dirname, '../..');
  const ours = readdirSync(dist)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(dist, file), 'utf8')).sources)
    // Some libraries' own maps name their sources by web address.
    .filter((source) => !/node_modules|^https:/.test(source))
    .map((source) => relative(checkout, resolve(dist, decodeURI(source))));
  expect(ours).toContain('apps/relay/src/main.ts');
  for (const source of ours)
    expect(source).toMatch(/^(apps\/relay|packages\/shared)\/(?!.*\.test\.)/);
});

it('stops with a clear message where it cannot work', async () => {
  await expect(start({ MISTRAL_API_KEY: '' })).rejects.toThrow(
    /^Exit code 1: The relay cannot start\.\nMISTRAL_API_KEY is not set\. .*\n$/,
  );
  await expect(start({ PORT: new URL(mock.url).port })).rejects.toThrow('Cannot listen on');
  const gone = await listen(() => {});
  await gone.close();
  const REDIS_URL = gone.url.replace('http://', 'redis://user:s3cret@');
  await expect(start({ REDIS_URL })).rejects.toThrow(/^(?!.*s3cret).*REDIS_URL: /s);
});

it('finishes what it has on SIGTERM, and takes nothing new', async () => {
  const relay = await start();
  let isReleased = false;
  mock.options.recognise = () => until(() => isReleased).then(() => 'Done');
  const answer = relay.post('ocr', ONE_PAGE);
  await until(() => mock.requests.length === 1);

  const exitCode = relay.stop();
  await until(() => relay.output().includes('finishing'));
  await expect(fetch(`${relay.url}/health`)).rejects.toThrow();
  isReleased = true;
  expect((await answer).body.text).toBe('Done');
  expect(await exitCode).toBe(0);
});

it('prints no marker and writes no file, on success or failure', async () => {
  const before = filesInFolder();
  const relay = await start({ REDIS_URL: process.env.TEST_REDIS_URL ?? '' });
  const requests = markedRequests(mock.url);
  const postAll = async () => {
    const answers = requests.map(([route, body]) => relay.post(route, body, MARKED_SENDER));
    return (await Promise.all(answers)).filter(({ status }) => status === 200).length;
  };
  // The web address is on loopback, so the production relay refuses it.
  expect(await postAll()).toBe(requests.length - 1);
  for (const failure of MISTRAL_FAILURES) {
    mock.options.reply = mock.options.recognise = () => failure;
    expect(await postAll()).toBe(0);
  }

  expect(await relay.stop()).toBe(0);
  const logged = relay.output().match(/"route"/g);
  expect(logged).toHaveLength(requests.length * (MISTRAL_FAILURES.length + 1));
  expect(relay.output()).not.toMatch(ANY_MARKER);
  expect(relay.output()).not.toContain(mock.env.MISTRAL_API_KEY);
  expect(filesInFolder()).toEqual(before);
});

it('can read a web page on a worker thread', () => {
  // No page on loopback gets past the address guard, so the worker is given one directly.
  const sentence = 'Rivers carry sand down from the hills and drop it where the water slows.';
  const html = `<title>Rivers</title><article><p>${`${sentence} `.repeat(8)}</p></article>`;
  const script = `
    const { Piscina } = require('piscina');
    const pool = new Piscina({ filename: require.resolve('./readPage.worker.mjs'), maxThreads: 1 });
    const page = { bytes: Buffer.from(process.argv[1]), contentType: 'text/html', host: 'a.example' };
    pool.run(page).then(({ text }) => console.log(text));`;
  const options = { cwd: join(folder, 'dist'), env: {}, encoding: 'utf8' } as const;
  expect(execFileSync(process.execPath, ['--eval', script, html], options)).toContain(sentence);
});
