// Brings a page's bytes from the public web, within limits of size and time.
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import axios, { isAxiosError } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { RelayError } from '../../RelayError';
import type { PageSource } from './reading/readPage';
import { refusal, type Cause } from './refusal';

export interface DownloadLimits {
  maxBytes: number;
  downloadMs: number;
  /** Private addresses that may be reached all the same. */
  allowedAddresses: string[];
}

const MAX_REDIRECTS = 8;
const PAGE_TYPE = /^\s*(?:text\/(?:html|plain)|application\/xhtml\+xml)?\s*(?:;|$)/i;

// The same for every learner, so a site cannot tell them apart.
const HEADERS = {
  'User-Agent':
    'Mozilla/5.0 (compatible; Gistling/1.0; reads one page at the request of a learner)',
  Accept: 'text/html,application/xhtml+xml,text/plain;q=0.8,*/*;q=0.1',
};

function webAddress(address: string): URL {
  const url = URL.parse(address);
  if (!url || !['http:', 'https:'].includes(url.protocol)) throw refusal('not-web');
  // axios would sign in with these.
  url.username = url.password = '';
  return url;
}

function faultOf(status: number, contentType: string, fileName: string): Cause | null {
  if ([404, 410].includes(status)) return 'missing';
  if ([401, 402, 403, 429, 451].includes(status)) return 'closed';
  if (status >= 300 || status === 206) return 'site-error';
  if (PAGE_TYPE.test(contentType)) return null;
  return /\bpdf\b/i.test(`${contentType} ${fileName}`) ? 'pdf' : 'not-a-page';
}

export async function download(
  address: string,
  { maxBytes, downloadMs, allowedAddresses }: DownloadLimits,
  signal: AbortSignal,
): Promise<PageSource> {
  const url = webAddress(address);
  const deadline = AbortSignal.timeout(downloadMs);
  // The agents check the address of each connection, so redirects and DNS tricks gain nothing.
  const httpAgent = new RequestFilteringHttpAgent({ allowIPAddressList: allowedAddresses });
  const httpsAgent = new RequestFilteringHttpsAgent({ allowIPAddressList: allowedAddresses });
  try {
    const { status, headers, data } = await axios.get<Readable>(url.href, {
      adapter: 'http',
      httpAgent,
      httpsAgent,
      proxy: false,
      headers: HEADERS,
      maxRedirects: MAX_REDIRECTS,
      maxContentLength: maxBytes,
      responseType: 'stream',
      validateStatus: null,
      signal: AbortSignal.any([signal, deadline]),
    });
    const contentType = String(headers['content-type'] ?? '');
    const fileName = String(headers['content-disposition'] ?? url.pathname);
    const fault = faultOf(status, contentType, fileName);
    if (fault) throw refusal(fault);
    return { bytes: await buffer(data), contentType, host: url.hostname };
  } catch (thrown) {
    signal.throwIfAborted();
    if (thrown instanceof RelayError) throw thrown;
    if (deadline.aborted) throw refusal('slow');
    // What was thrown names the address, so it goes no further, not even as a cause.
    const tooLarge = isAxiosError(thrown) && thrown.message.startsWith('maxContentLength');
    throw refusal(tooLarge ? 'too-large' : 'unreachable');
  } finally {
    // Hangs up on a body that was left unread.
    httpAgent.destroy();
    httpsAgent.destroy();
  }
}
