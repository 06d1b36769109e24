// Bounds the requests in hand, by number and by size, and turns the rest away before reading them.
import type { RouteName } from '@gistling/shared';
import type { RequestHandler } from 'express';
import { addressShare, type RelayConfig } from '../config/readConfig';
import { overloaded } from '../RelayError';
import { addressOf } from './addressOf';
import { onceOver } from './onceOver';
import { expectedBytes } from './readBody';

interface Load {
  actions: number;
  bytes: number;
}

const MEGABYTE = 1024 * 1024;

export function boundWork(config: RelayConfig): (route: RouteName) => RequestHandler {
  const total: Load = { actions: 0, bytes: 0 };
  const byAddress = new Map<string, Load>();
  const totalLimit: Load = {
    actions: config.MAX_ACTIONS,
    bytes: config.MAX_BODY_MEGABYTES * MEGABYTE,
  };
  const addressLimit: Load = {
    actions: addressShare(config, 'MAX_ACTIONS'),
    bytes: addressShare(config, 'MAX_BODY_MEGABYTES') * MEGABYTE,
  };

  return (route) => (request, response, next) => {
    const bytes = expectedBytes(route, request);
    const address = addressOf(request);
    const own = byAddress.get(address) ?? { actions: 0, bytes: 0 };
    // A first request always fits, so that no setting can shut a large page out for good.
    const hasRoom = (load: Load, limit: Load): boolean =>
      load.actions === 0 || (load.actions < limit.actions && load.bytes + bytes <= limit.bytes);
    if (!hasRoom(total, totalLimit) || !hasRoom(own, addressLimit)) throw overloaded();

    const book = (actions: 1 | -1): void => {
      for (const load of [total, own]) {
        load.actions += actions;
        load.bytes += actions * bytes;
      }
      if (own.actions === 0) byAddress.delete(address);
      else byAddress.set(address, own);
    };
    book(1);
    onceOver(request, response, () => book(-1));
    next();
  };
}
