// Opens the database, clears up after the last run, and wires the app's parts together.
import { createQueue } from '../../lib/createQueue';
import { openDatabase } from '../../lib/db/database';
import type { Services } from '../../lib/services';
import { createStore } from '../../store/store';
import { createGate, type GatePrompts } from '../actions/gate';
import { failUnanswered } from '../chat/chatSql';
import { failInterruptedRequests } from '../privacy/sentLogSql';
import { ensureSettings } from '../settings/settingsSql';
import { SETTINGS_QUERY } from '../settings/useSettings';
import type { Runtime } from './runtime';
import { createQueryClient, refreshReadersOf, storedQueryOptions } from './storedQueries';

export async function startRuntime(services: Services, prompts: GatePrompts): Promise<Runtime> {
  const { connect, relay, createBilling, ...device } = services;
  const queryClient = createQueryClient();
  const store = createStore();
  const database = await openDatabase(await connect(), (tables) =>
    refreshReadersOf(queryClient, tables),
  );
  await database.write(async (sql) => {
    await ensureSettings(sql);
    await failInterruptedRequests(sql);
    await failUnanswered(sql);
  });
  await queryClient.fetchQuery({
    ...storedQueryOptions(database, SETTINGS_QUERY),
    gcTime: Infinity,
  });

  const { connectivity } = device;
  const { dispatch } = store;
  return {
    ...device,
    database,
    store,
    queryClient,
    changeOriginals: createQueue(),
    billing: createBilling?.(database) ?? null,
    gate: createGate({ database, relay, connectivity, queryClient, dispatch, prompts }),
  };
}
