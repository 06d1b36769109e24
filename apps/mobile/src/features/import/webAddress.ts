import { MAX_URL_CHARS } from '@gistling/shared';

/** A colon followed by digits is a port, not a scheme. */
const SCHEME = /^([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$))\/*/i;
const HOST =
  /^(?:[^\s/?#.@]+(?:\.[^\s/?#.@]+)+\.?|localhost(?::\d+)?|\[[\da-f:.]+\](?::\d+)?)(?:[/?#]|$)/i;

/** Makes a web address of what someone typed or pasted, or says why it is none. */
export function parseWebAddress(typed: string): { url?: string; fault?: string } {
  const address = typed
    .replace(/[\u200b-\u200f]/g, '')
    .trim()
    .replace(/^[<"“](.*)[>"”]$/, '$1');
  const scheme = SCHEME.exec(address)?.[1]?.toLowerCase() ?? 'https';
  if (scheme !== 'http' && scheme !== 'https') {
    return { fault: 'Only http:// and https:// addresses can be read.' };
  }
  const rest = address.replace(SCHEME, '').replace(/^\/\//, '');
  if (!HOST.test(rest)) return { fault: 'Enter a web address, such as example.org/article.' };
  const url = `${scheme}://${rest.replace(/\s/g, '%20')}`;
  return url.length > MAX_URL_CHARS ? { fault: 'This address is too long.' } : { url };
}
