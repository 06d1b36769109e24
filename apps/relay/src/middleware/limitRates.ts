// Hourly limits on requests, for each network address and each install id.
import { INSTALL_ID_HEADER, installIdSchema } from '@gistling/shared';
import type { RequestHandler } from 'express';
import type { RelayConfig } from '../config/readConfig';
import { RelayError } from '../RelayError';
import type { Counters } from '../services/counters/createCounters';
import { addressOf } from './addressOf';

export function limitRates(counters: Counters, config: RelayConfig): RequestHandler {
  async function count(sender: 'network' | 'phone', id: string, limit: number): Promise<void> {
    const { total, secondsLeft } = await counters.hourly(`${sender} ${id}`)(1);
    if (total <= limit) return;
    const minutes = Math.ceil(secondsLeft / 60);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    const message = `This ${sender} has sent a lot of requests. Please try again in ${wait}.`;
    throw new RelayError(429, 'rate-limited', message, { retryAfterSeconds: secondsLeft });
  }

  return async (request, _response, next) => {
    // The address comes first, so that forged ids cannot create counters without end.
    await count('network', addressOf(request), config.ADDRESS_REQUESTS_PER_HOUR);
    const installId = installIdSchema.safeParse(request.get(INSTALL_ID_HEADER));
    if (!installId.success) {
      const message = 'The request had no valid install id. Please update Gistling and try again.';
      throw new RelayError(400, 'no-install-id', message);
    }
    await count('phone', installId.data.toLowerCase(), config.INSTALL_REQUESTS_PER_HOUR);
    next();
  };
}
