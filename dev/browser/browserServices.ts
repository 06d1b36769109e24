// The browser's nearest equivalents of small phone services.
import { Problem } from '@gistling/mobile/src/lib/Problem';
import type { CameraAccess, Connectivity } from '@gistling/mobile/src/lib/services';

export const browserCamera: CameraAccess = {
  request: async () => (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  openSettings: async () =>
    window.alert(
      'On a phone this opens the system settings. Here, use the site settings beside the address bar.',
    ),
};

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    const listening = new AbortController();
    for (const event of ['online', 'offline']) window.addEventListener(event, onChange, listening);
    return () => listening.abort();
  },
};

export async function downloadTextFile(name: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/plain;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

let claimed = false;

/** Only one tab can hold the database, so a second one is told why it cannot start. */
export async function claimThisTab(): Promise<void> {
  claimed ||= await new Promise<boolean>((resolve) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('gistling', { signal: AbortSignal.timeout(5_000) }, holdUntilClosed)
      .catch(() => resolve(false));
  });
  if (!claimed) throw new Problem('Gistling is open in another tab. Close that one and try again.');
}
