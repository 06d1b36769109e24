// Small pages for the tests of the web page reader.
import { readPage } from '../../apps/relay/src/modules/fetchUrl/reading/readPage';

export const OPENING =
  'A volcano begins far below the ground, where rock melts and collects in a chamber. Gas builds up ' +
  'in the melt, and when the roof can no longer hold it, the mountain splits open.';
export const CLOSING =
  'Ash from the eruption settles on the slopes, weathers over the years, and turns into rich soil. ' +
  'That is why farmers keep coming back, although they know the danger well.';

export const article = (middle = '') =>
  `<article><p>${OPENING}</p>${middle}<p>${CLOSING}</p></article>`;

export function read(page, { contentType = 'text/html', host = 'example.org' } = {}) {
  return readPage({ bytes: Buffer.from(page), contentType, host });
}

/** The text that this markup gives in the middle of an article. */
export function textFrom(markup, head = '') {
  const { text } = read(head + article(markup));
  if (!text.startsWith(OPENING) || !text.endsWith(CLOSING)) throw new Error(`Cut short: ${text}`);
  return text.slice(OPENING.length, -CLOSING.length).trim();
}
