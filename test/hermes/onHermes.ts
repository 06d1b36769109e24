// Runs under Hermes: reads the sample files with the app's own modules and prints what came out.
import './standIns';
import { openPageCutter } from '../../apps/mobile/src/lib/pdf/pageCutter';
import { readPdf } from '../../apps/mobile/src/lib/pdf/readPdf';

/** Put in by the bundler. */
declare const SAMPLES: Record<string, number[]>;

async function readSamples() {
  const { parse, stringify } = JSON;
  const results = { loadedAtStart: 'pdfjsLib' in globalThis };
  for (const [name, bytes] of Object.entries(SAMPLES))
    results[name] = await readPdf(Uint8Array.from(bytes));
  const cutPage = await openPageCutter(Uint8Array.from(SAMPLES.mixed));
  return {
    ...results,
    cut: await readPdf(await cutPage(3)),
    keptJson: JSON.parse === parse && JSON.stringify === stringify,
  };
}

// Otherwise a failure between pdf.js and its worker ends the run without a word.
globalThis.HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_, error) => console.log(`${error}`),
});

readSamples().then(
  (results) => console.log(JSON.stringify(results)),
  (error) => console.log(`${error}`),
);
