// Every address in these tests leads to the one loopback server that they start.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startRelay } from '../../../../../test/support/startRelay';
import { article, CLOSING, OPENING } from '../../../../../test/support/webPages';
import { createFetchUrl, PAGE_LIMITS } from './fetchUrl.service';
import { readInPool } from './readerPool';

const PAGE = `<title>Volcanoes | Rock Notes</title>${article()}`;
const READ = { title: 'Volcanoes', text: `${OPENING}\n\n${CLOSING}` };
const HTML = { 'Content-Type': 'text/html' };

let answer;
let requests;
let port;
const site = createServer((request, response) => {
  requests.push(request);
  if (request.url === '/page') response.writeHead(200, HTML).end(PAGE);
  else answer(response);
});

beforeAll(async () => {
  await once(site.listen(0, '127.0.0.1'), 'listening');
  port = site.address().port;
});
beforeEach(() => {
  requests = [];
});
afterAll(() => site.close().closeAllConnections());

const never = new AbortController().signal;
const at = (path) => `http://127.0.0.1:${port}${path}`;

function fetchUrl(url, limits = {}, signal = never) {
  const service = createFetchUrl({ ...PAGE_LIMITS, allowedAddresses: ['127.0.0.1'], ...limits });
  return service({ url }, { signal });
}

async function expectRefusal(attempt, cause) {
  const error = await attempt.catch((thrown) => thrown);
  expect(error.status).toBe(422);
  expect(error.message).toMatch(/^Page could not be read\. /);
  expect(error.message).toContain(cause);
  expect(error.cause).toBeUndefined();
  expect(error.stack).not.toMatch(/127\.0\.0\.1|marker/);
}

describe('fetching', () => {
  it('follows a redirect and tells the site nothing but who is asking', async () => {
    answer = (response) =>
      response.writeHead(302, { Location: '/page', 'Set-Cookie': 'a=1' }).end();
    expect(await fetchUrl(at('/moved').replace('//', '//me:secret@'))).toEqual(READ);
    expect(requests.map(({ headers }) => Object.keys(headers).sort().join())).toEqual(
      Array(2).fill('accept,accept-encoding,connection,host,user-agent'),
    );
  });

  it.each([
    [404, HTML, PAGE, 'no page at this address'],
    [403, HTML, PAGE, 'sign-in'],
    [500, HTML, PAGE, 'an error'],
    [200, HTML, '<p>Soon.</p>', 'fewer than 50 words'],
    [200, { 'Content-Type': 'image/png' }, 'PNG', 'not to a web page'],
    [200, { 'Content-Type': 'application/pdf' }, '%PDF-1.7', 'import it as a PDF'],
    [200, HTML, '%PDF-1.7', 'import it as a PDF'],
  ])('refuses %i %o', async (status, headers, body, cause) => {
    answer = (response) => response.writeHead(status, headers).end(body);
    await expectRefusal(fetchUrl(at('/marker')), cause);
  });

  it('refuses a page that breaks off, rather than give half of it', async () => {
    answer = (response) => response.writeHead(200, HTML).write(PAGE, () => response.destroy());
    await expectRefusal(fetchUrl(at('/marker')), 'answered');
  });

  it('gives up on endless redirects', async () => {
    answer = (response) => response.writeHead(302, { Location: '/marker' }).end();
    await expectRefusal(fetchUrl(at('/marker')), 'answered');
  });
});

describe('the address guard', () => {
  it('is on in the relay’s own route', async () => {
    const relay = await startRelay({});
    const { status, body } = await relay.post('fetchUrl', { url: at('/page') });
    await relay.close();
    expect([status, body.error.code, requests]).toEqual([422, 'page-unreadable', []]);
  });

  it.each(['file:///marker', `data:text/html,${PAGE}`, 'javascript:marker', 'marker'])(
    'refuses other schemes (%#)',
    (url) => expectRefusal(fetchUrl(url), 'http or https'),
  );

  it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'by default never connects to %s',
    async (host) => {
      let connections = 0;
      const count = () => (connections += 1);
      site.on('connection', count);
      for (const scheme of ['http', 'https']) {
        await expectRefusal(fetchUrl(`${scheme}://${host}:${port}/page`, PAGE_LIMITS), 'public');
      }
      site.off('connection', count);
      expect(connections).toBe(0);
    },
  );

  it.each(['http://[::ffff:127.0.0.1]:PORT/page', 'file:///marker'])(
    'holds after a redirect to %s',
    async (target) => {
      answer = (response) =>
        response.writeHead(302, { Location: target.replace('PORT', port) }).end();
      await expectRefusal(fetchUrl(at('/moved')), 'public');
      expect(requests.map(({ url }) => url)).toEqual(['/moved']);
    },
  );
});

describe('limits', () => {
  /** Answers without end, and resolves when the relay hangs up. */
  const endless = (headers, started = () => {}) =>
    new Promise((hungUp) => {
      answer = (response) =>
        response.on('close', hungUp).writeHead(200, headers).write(PAGE, started);
    });

  it('counts a page’s size after unpacking it', async () => {
    const packed = gzipSync(Buffer.alloc(PAGE_LIMITS.maxBytes + 1, 'a'));
    answer = (response) =>
      response.writeHead(200, { ...HTML, 'Content-Encoding': 'gzip' }).end(packed);
    await expectRefusal(fetchUrl(at('/marker')), 'too large');
  });

  it('hangs up on a page that never ends', async () => {
    const hungUp = endless(HTML);
    await expectRefusal(fetchUrl(at('/marker'), { downloadMs: 1000 }), 'too long');
    await hungUp;
  });

  it('hangs up on a file without downloading it', async () => {
    const hungUp = endless({ 'Content-Type': 'video/mp4' });
    await expectRefusal(fetchUrl(at('/marker')), 'not to a web page');
    await hungUp;
  });

  it('hangs up when the learner does', async () => {
    const abort = new AbortController();
    const hungUp = endless(HTML, () => abort.abort(new Error('gone')));
    await expect(fetchUrl(at('/slow'), {}, abort.signal)).rejects.toThrow('gone');
    await hungUp;
  });
});

describe('the reader pool', () => {
  const source = (html) => ({ bytes: Buffer.from(html), contentType: 'text/html', host: 'a' });
  const heavy = source('<p>ash <b>and</b> lava'.repeat(300_000));

  it('reads other pages beside a heavy one, and stops that on abort', async () => {
    const abort = new AbortController();
    const slow = readInPool(heavy, 60_000, abort.signal);
    expect(await fetchUrl(at('/page'))).toEqual(READ);
    abort.abort(new Error('gone'));
    await expect(slow).rejects.toThrow('gone');
  });

  it('still reads a waiting page after every thread ran out of time', async () => {
    const late = Array.from({ length: 4 }, () => readInPool(heavy, 1500, never));
    const waiting = readInPool(source(PAGE), 25_000, never);
    expect(await Promise.all(late)).toEqual(Array(4).fill({ refused: 'too-large' }));
    expect(await waiting).toEqual(READ);
  });

  it('refuses a page that is nested without end', async () => {
    const nested = source('<span>'.repeat(50_000) + OPENING);
    expect(await readInPool(nested, 20_000, never)).toEqual({ refused: 'too-large' });
  });

  it('lets the process end', async () => {
    const script = `import('${new URL('readerPool.ts', import.meta.url)}')
      .then(({ readInPool }) => readInPool({ bytes: [], contentType: '', host: '' }, 60000, new AbortController().signal))
      .then(({ refused }) => console.log(refused))`;
    const { stdout } = await promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      '-e',
      script,
    ]);
    expect(stdout.trim()).toBe('too-short');
  });
});
