// Reads pages on other threads, so that a heavy one holds up no other request.
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { PageSource, Reading } from './reading/readPage';

let pool: Piscina<PageSource, Reading> | undefined;

function startPool(): Piscina<PageSource, Reading> {
  const started = new Piscina<PageSource, Reading>({
    filename: new URL('./readPage.worker.mjs', import.meta.url).href,
    // Only below this floor does piscina replace a stopped thread for the pages still waiting.
    minThreads: 1,
    maxThreads: Math.min(4, availableParallelism() + 1),
    idleTimeout: 60_000,
    stricterFIFO: true,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  // A thread that dies between tasks is replaced; unheard, the event would end the relay.
  return started.on('error', () => {});
}

/** The thread is ended when the signal aborts, the time is up or its memory is spent. */
export async function readInPool(
  source: PageSource,
  readMs: number,
  signal: AbortSignal,
): Promise<Reading> {
  const deadline = AbortSignal.timeout(readMs);
  pool ??= startPool();
  try {
    return await pool.run(source, { signal: AbortSignal.any([signal, deadline]) });
  } catch (thrown) {
    signal.throwIfAborted();
    const { name, code } = thrown as NodeJS.ErrnoException;
    const exhausted = code === 'ERR_WORKER_OUT_OF_MEMORY' || name === 'RangeError';
    if (deadline.aborted || exhausted) return { refused: 'too-large' };
    throw thrown;
  }
}
