import { FREE_ACTIONS_PER_DAY } from '@gistling/shared';
import { settings } from '../../lib/db/schema';
import { useStored } from '../runtime/hooks';
import type { Runtime } from '../runtime/runtime';
import type { StoredQuery } from '../runtime/storedQueries';
import { readSettings, updateSettings, type Settings } from './settingsSql';
import { actionsUsed } from './usage';
import { useToday } from './useToday';

export const SETTINGS_QUERY: StoredQuery<Settings> = {
  key: ['settings'],
  tables: [settings],
  read: readSettings,
};

export function useSettings(): Settings {
  const current = useStored(SETTINGS_QUERY);
  if (!current) throw new Error('Settings are read before the first screen.');
  return current;
}

export function changeSettings({ database }: Runtime, changes: Partial<Settings>): Promise<void> {
  return database.write((sql) => updateSettings(sql, changes));
}

/** Today's AI actions. `left` is null on Premium, which has no limit. */
export function useUsage(): { used: number; left: number | null } {
  const current = useSettings();
  const used = actionsUsed(current, useToday());
  return { used, left: current.isPremium ? null : Math.max(0, FREE_ACTIONS_PER_DAY - used) };
}
