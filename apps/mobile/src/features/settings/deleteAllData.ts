import { documents, drafts, sentRequests, settings } from '../../lib/db/schema';
import { ORIGINALS } from '../documents/originals';
import type { Runtime } from '../runtime/runtime';
import { ensureSettings } from './settingsSql';

/** Returns the app to its first run, with a new install id. */
export async function deleteAllData({
  database,
  files,
  gate,
  queryClient,
}: Runtime): Promise<void> {
  await gate.cancel();
  await database.write(async (sql) => {
    for (const table of [documents, drafts, sentRequests, settings]) await sql.delete(table);
    await ensureSettings(sql);
  });
  queryClient.getMutationCache().clear();
  await queryClient.resetQueries({
    type: 'inactive',
    predicate: ({ queryKey }) => queryKey[0] !== 'settings',
  });
  await files.remove(ORIGINALS);
  await files.clearTemporary();
  await database.shrink();
}
