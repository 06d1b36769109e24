// A downloaded page in; its title and readable text out, or the reason why it has none.
import { countWords, MAX_TITLE_CHARS, MIN_WEB_PAGE_WORDS } from '@gistling/shared';
import { decodeBuffer } from 'encoding-sniffer';
import { parseHTML } from 'linkedom';
import { parse, serialize } from 'parse5';
import type { Cause } from '../refusal';
import { mainText } from './content/mainText';
import { removeNonText } from './content/nonText';
import { removeCookieNotices, wallIn } from './content/walls';
import { oneLine } from './dom';
import { flattenFormulas } from './formulas/flattenFormulas';
import { flattenRaisedText } from './formulas/raisedText';
import { plainParagraphs } from './plainPage';
import { titleOf } from './title';

export interface PageSource {
  bytes: Uint8Array;
  contentType: string;
  host: string;
}

export type Reading = { title: string; text: string } | { refused: Cause };

const MAX_TEXT_CHARS = 4_000_000;

/** A stray broken byte is common; more than this share means the wrong charset. */
const GARBLED_SHARE = 0.002;

function checked(title: string, paragraphs: string[], whenShort: Cause = 'too-short'): Reading {
  const text = paragraphs.join('\n\n');
  if (text.length > MAX_TEXT_CHARS) return { refused: 'too-large' };
  const broken = text.length - text.replaceAll('\ufffd', '').length;
  if (broken > Math.max(2, text.length * GARBLED_SHARE)) return { refused: 'garbled' };
  if (countWords(text) < MIN_WEB_PAGE_WORDS) return { refused: whenShort };
  const name = oneLine((title || text).slice(0, MAX_TITLE_CHARS).replace(/\n.*/s, ''));
  return { title: name.replace(/[\ud800-\udbff]$/, ''), text };
}

function readHtml(html: string, host: string): Reading {
  // linkedom is quick but takes tags as they come; parse5 first mends them as a browser would.
  const { document } = parseHTML(serialize(parse(html)));
  document.normalize();
  flattenFormulas(document);
  removeNonText(document.body);
  flattenRaisedText(document.body);
  const title = titleOf(document, host);
  const hadNotice = removeCookieNotices(document.body);
  const paragraphs = mainText(document, title);
  const wall = wallIn(paragraphs);
  return wall ? { refused: wall } : checked(title, paragraphs, hadNotice ? 'consent' : 'too-short');
}

export function readPage({ bytes, contentType, host }: PageSource): Reading {
  const isPlain = /^\s*text\/plain/i.test(contentType);
  const text = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: /charset=["']?([\w:.-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    // Browsers honour a charset tag well past the first 1,024 bytes.
    maxBytes: 64 * 1024,
  });
  if (text.startsWith('%PDF-')) return { refused: 'pdf' };
  if (text.slice(0, 512).includes('\0')) return { refused: 'not-a-page' };
  return isPlain ? checked('', plainParagraphs(text)) : readHtml(text, host);
}
