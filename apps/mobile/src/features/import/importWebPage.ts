import type { ResultOf } from '@gistling/shared';
import { randomUUID } from 'expo-crypto';
import type { ActionSlot } from '../actions/action';
import type { Runtime } from '../runtime/runtime';
import { beginDraft } from './draft';
import { fitTitle, suggestTitle } from './suggestTitle';

export const WEB_PAGE_SLOT: ActionSlot = 'import/web';

function draftFromPage(
  runtime: Runtime,
  url: string | undefined,
  { title, text }: ResultOf<'fetchUrl'>,
): Promise<void> {
  return beginDraft(
    runtime,
    {
      id: randomUUID(),
      sourceType: 'url',
      sourceUrl: url,
      title: fitTitle(title) || suggestTitle(text),
    },
    [{ kind: 'text', text }],
  );
}

export async function importWebPage(
  runtime: Runtime,
  url: string,
  onImported: () => void,
): Promise<void> {
  const outcome = await runtime.gate.run(WEB_PAGE_SLOT, {
    free: true,
    work: async ({ send }) => draftFromPage(runtime, url, await send('fetchUrl', { url })),
  });
  if (outcome === 'done') onImported();
}

/** An empty draft, for the text of a page that could not be read. */
export function beginPasting(runtime: Runtime, url?: string): Promise<void> {
  return draftFromPage(runtime, url, { title: '', text: '' });
}

/** On leaving the screen: a page that arrived later would replace whatever draft came next. */
export async function abandonWebPage({ gate }: Runtime): Promise<void> {
  await gate.cancel(WEB_PAGE_SLOT);
  gate.dismiss(WEB_PAGE_SLOT);
}
