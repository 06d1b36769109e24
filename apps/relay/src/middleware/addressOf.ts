import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** One household gets a whole /56 of IPv6 addresses, so it is counted as one. */
const IPV6_NETWORK_BYTES = 7;

/** The caller's network as the limits count it, the same however the address was written. */
export function addressOf({ ip = '' }: Pick<Request, 'ip'>): string {
  // Some proxies add the caller's port.
  const bare = ip.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  return ipaddr.process(bare).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}
