// Sends to the relay, entering each request in "Sent from this phone" before it leaves.
import { countWords, wordsInChunks, type RequestOf, type RouteName } from '@gistling/shared';
import type { Database } from '../../lib/db/database';
import type { RelayClient } from '../../lib/relay/relayClient';
import { logOutcome, logSending, type SentRequest } from '../privacy/sentLogSql';
import type { Send } from './action';

function amountIn(body: RequestOf<RouteName>): number {
  if ('pages' in body) return body.pages.length;
  if ('url' in body) return 1;
  const said = 'question' in body ? [body.question, ...body.history.map((m) => m.content)] : [];
  return wordsInChunks(body.chunks) + countWords(said.join(' '));
}

export function loggedSend(
  { database, relay }: { database: Database; relay: RelayClient },
  installId: string,
  run: { abort: AbortController; cancelled: boolean },
): Send {
  const { signal } = run.abort;
  return async (route, body, listeners) => {
    if (signal.aborted) throw new Error('The action was stopped.');
    const id = await database.write((sql) => logSending(sql, { route, amount: amountIn(body) }));
    let outcome: SentRequest['outcome'] = 'answered';
    try {
      return await relay.send(route, body, { ...listeners, installId, signal });
    } catch (error) {
      outcome = run.cancelled ? 'cancelled' : 'failed';
      throw error;
    } finally {
      await database.write((sql) => logOutcome(sql, id, outcome));
    }
  };
}
