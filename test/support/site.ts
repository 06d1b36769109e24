// Serves the exported browser build, with a relay beside it at /relay.
import { standInModel } from '@gistling/dev/standInModel/index';
import { createRelay } from '@gistling/relay/src/createRelay';
import express from 'express';
import { join } from 'node:path';
import { listen } from './listen';
import { createStandInRelay } from './standInRelay';

const WEB_BUILD = join(import.meta.dirname, '../../dev/dist');

/** Unless a test scripts otherwise, the real relay answers, on the stand-in model. */
export async function startSite() {
  const realRelay = createRelay({ model: standInModel });
  const relay = createStandInRelay(() => realRelay);
  const app = express()
    .use('/relay', relay.app)
    .get('/blank', (_request, response) => void response.send('<title>Blank</title>'))
    .use(express.static(WEB_BUILD))
    .use((_request, response) => response.sendFile('index.html', { root: WEB_BUILD }));
  return { relay, ...(await listen(app)) };
}
