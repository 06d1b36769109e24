// The stand-in relay server: canned JSON, an empty OCR result, a delayed response and a 500.
// A test scripts what a route does next; unscripted requests go to `otherwise`.
import { NDJSON, ROUTES, type RouteName } from '@gistling/shared';
import express, { type RequestHandler } from 'express';
import { CANNED } from './cannedResults';

export type Behaviour = (route: RouteName) => RequestHandler;

const line = (content: object) => `${JSON.stringify(content)}\n`;

export const answers =
  (result: (body, route: RouteName) => unknown): Behaviour =>
  (route) =>
  (request, response) => {
    const value = result(request.body, route);
    if (request.get('Accept') !== NDJSON) response.json(value);
    else response.end(line({ type: 'result', result: value }));
  };

export const canned = answers((body, route) => CANNED[route](body));
export const emptyOcr = answers(({ pages }) => ({ text: '', pages: pages.map(() => '') }));

export const refuses =
  (status: number, message: string): Behaviour =>
  () =>
  (_request, response) => {
    response.status(status).json({ error: { code: 'scripted', message } });
  };
export const serverError = refuses(500, 'Something went wrong on our side.');

/** Streams some text and then ends without a result. */
export const breaksOff: Behaviour = () => (_request, response) => {
  response.type(NDJSON).end(line({ type: 'delta', text: 'Half an ans' }));
};

/** Sends `opening` lines, then waits for `release()` before giving the canned answer. */
export function delayed(...opening: object[]) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));

  const behaviour: Behaviour = (route) => async (request, response, next) => {
    response.on('close', () => (held.hungUp = !response.writableEnded));
    if (opening.length > 0) response.type(NDJSON).write(opening.map(line).join(''));
    await released;
    canned(route)(request, response, next);
  };
  const held = Object.assign(behaviour, { release, hungUp: false });
  return held;
}

export function createStandInRelay(otherwise: Behaviour = canned) {
  const requests: { route: RouteName; body: any; headers: Record<string, unknown> }[] = [];
  const scripts = new Map<RouteName, Behaviour[]>();
  const app = express();
  for (const route of Object.keys(ROUTES) as RouteName[]) {
    app.post(ROUTES[route].path, express.json({ limit: '20mb' }), (request, response, next) => {
      requests.push({ route, body: request.body, headers: request.headers });
      return (scripts.get(route)?.shift() ?? otherwise)(route)(request, response, next);
    });
  }
  return {
    app,
    requests,
    script: (route: RouteName, ...next: Behaviour[]) => void scripts.set(route, next),
  };
}

export type StandInRelay = ReturnType<typeof createStandInRelay>;
