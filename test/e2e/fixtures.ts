// Each test gets a fresh install and its own relay, and must end with a clean console and no
// request to anyone but that relay.
import { test as base, expect } from '@playwright/test';
import { Learner } from '../support/learner';
import { startSite } from '../support/site';
import type { StandInRelay } from '../support/standInRelay';

interface Fixtures {
  site: Awaited<ReturnType<typeof startSite>>;
  relay: StandInRelay;
  learner: Learner;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, provide) => {
    const site = await startSite();
    await provide(site);
    await site.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
  relay: ({ site }, provide) => provide(site.relay),
  learner: async ({ page, site }, provide) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(String(error)));
    page.on('console', (message) => {
      // Chromium itself reports each refusal that a test scripted, and the tab's icon when offline.
      const scripted = /\/relay\/|favicon/.test(message.location().url);
      if (/error|warning/.test(message.type()) && !scripted) complaints.push(message.text());
    });
    page.context().on('request', (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(site.url)) complaints.push(`contacted ${url}`);
    });
    await provide(new Learner(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
