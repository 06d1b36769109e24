// Questions that tests put to the app's database.
import type { Page } from '@playwright/test';
import { changeStored, queryStored } from '../support/browserStorage';

export async function actionsCharged(page: Page) {
  return (await queryStored(page, 'SELECT ai_usage_count FROM settings'))[0][0];
}

export async function rowCount(page: Page, table: string) {
  return (await queryStored(page, `SELECT count(*) FROM ${table}`))[0][0];
}

/** Restarts the app on the same screen, with that many actions already used today. */
export async function spendActions(page: Page, count: number) {
  const screen = page.url();
  await changeStored(page, (database) =>
    database.run('UPDATE settings SET ai_usage_count = ?', [count]),
  );
  await page.goto(screen);
}
