// Billing with no store behind it: the flag lives in the Settings row, and Restore always finds a
// purchase.
import { readSettings, updateSettings } from '@gistling/mobile/src/features/settings/settingsSql';
import type { Database } from '@gistling/mobile/src/lib/db/database';
import type { Billing } from '@gistling/mobile/src/lib/services';

export function createLocalBilling(database: Database): Billing {
  const grant = (): Promise<void> =>
    database.write((sql) => updateSettings(sql, { isPremium: true }));
  return {
    getPlan: async () => ({ price: '€3.99 a month (test price)' }),
    buy: () => grant().then(() => 'bought'),
    restore: () => grant().then(() => true),
    isPremium: async () => (await database.read(readSettings)).isPremium,
  };
}
