// The production entry. It runs the relay on a thread, because a thread's heap can be sized here:
// given a large machine's heap, V8 lets garbage grow to three times the live data.
import { Worker } from 'node:worker_threads';

const relay = new Worker(new URL('./relay.worker.mjs', import.meta.url), {
  resourceLimits: { maxOldGenerationSizeMb: 1_024, maxYoungGenerationSizeMb: 24 },
});

relay.on('exit', (code) => {
  process.exitCode = code;
});
for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => relay.postMessage('drain'));
