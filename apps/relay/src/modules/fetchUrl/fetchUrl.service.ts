// A web address in, its title and readable text out.
import PQueue from 'p-queue';
import type { Service } from '../../services/job';
import { download, type DownloadLimits } from './download';
import { readInPool } from './readerPool';
import { refusal } from './refusal';

interface PageLimits extends DownloadLimits {
  readMs: number;
  /** Bounds the memory that downloaded pages take; further requests wait their turn. */
  pagesAtOnce: number;
}

export const PAGE_LIMITS: PageLimits = {
  maxBytes: 8 * 1024 * 1024,
  downloadMs: 20_000,
  readMs: 20_000,
  pagesAtOnce: 32,
  allowedAddresses: [],
};

export function createFetchUrl(limits: PageLimits): Service<'fetchUrl'> {
  const queue = new PQueue({ concurrency: limits.pagesAtOnce });
  return ({ url }, { signal }) =>
    queue.add(
      async () => {
        const source = await download(url, limits, signal);
        const reading = await readInPool(source, limits.readMs, signal);
        if ('refused' in reading) throw refusal(reading.refused);
        return reading;
      },
      { signal },
    );
}
