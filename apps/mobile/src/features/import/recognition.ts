// Has the draft's pictures or unread PDF pages recognised: several requests, but one action.
import type { Sql } from '../../lib/db/database';
import { openPageCutter } from '../../lib/pdf/pageCutter';
import { Problem } from '../../lib/Problem';
import { namePages } from '../../lib/wording';
import type { ActionOutcome, ActionSlot, ActionTools } from '../actions/action';
import type { Runtime } from '../runtime/runtime';
import { readDraft, readSections, replaceSections, updateDraft, type Draft } from './draftSql';
import { ocrBatches, type PageToRead } from './ocrBatches';
import { hasWords, NO_READABLE_TEXT, toSections, withPagesRead } from './parts';
import { suggestTitle } from './suggestTitle';

type TextByPage = Map<number, string>;

export function recognitionSlot(draftId: string): ActionSlot {
  return `${draftId}/recognition`;
}

async function pagesOf({ files }: Runtime, draft: Draft): Promise<PageToRead[]> {
  if (!draft.originalFilePath) {
    return draft.picturePaths.map((path, index) => ({
      key: path,
      number: index + 1,
      mediaType: 'image/jpeg',
      load: () => files.read(path),
    }));
  }
  const cut = await openPageCutter(await files.read(draft.originalFilePath)).catch(() => {
    throw new Problem('These pages could not be taken out of the PDF. Try a screenshot of each.');
  });
  return draft.unreadPages.map((number) => ({
    key: String(number),
    number,
    mediaType: 'application/pdf',
    load: () => cut(number),
  }));
}

/** Each answer is held in the draft as it comes, so that a retry sends only what is missing. */
async function readPages(
  runtime: Runtime,
  draftId: string,
  { send, onProgress }: ActionTools,
): Promise<TextByPage> {
  const draft = await runtime.database.read(readDraft);
  if (draft?.id !== draftId) throw new Problem('This draft is gone.');
  const pages = await pagesOf(runtime, draft);
  const heldPages = { ...draft.heldPages };
  const missing = (): PageToRead[] => pages.filter(({ key }) => !(key in heldPages));
  const report = (): void =>
    onProgress({ done: pages.length - missing().length, total: pages.length });

  // Two senders draw on one supply of batches. A failure in either closes it for both.
  const batches = ocrBatches(missing());
  const sender = async (): Promise<void> => {
    for await (const batch of batches) {
      const result = await send('ocr', { pages: batch.pages });
      batch.keys.forEach((key, index) => (heldPages[key] = result.pages[index] ?? ''));
      await runtime.database.write((sql) => updateDraft(sql, draftId, () => ({ heldPages })));
      report();
    }
  };
  report();
  for (const outcome of await Promise.allSettled([sender(), sender()])) {
    if (outcome.status === 'rejected') throw outcome.reason;
  }

  const texts: TextByPage = new Map();
  for (const { key, number } of pages)
    if (heldPages[key] !== undefined) texts.set(number, heldPages[key]);
  if ([...texts.values()].some(hasWords)) return texts;
  await runtime.database.write((sql) => updateDraft(sql, draftId, () => ({ heldPages: {} })));
  const tooLarge = missing().map(({ number }) => number);
  throw new Problem(
    tooLarge.length > 0
      ? `${namePages(tooLarge)}: too large to send. Try a photo of each.`
      : NO_READABLE_TEXT,
  );
}

async function fillDraft(sql: Sql, draftId: string, texts: TextByPage): Promise<void> {
  const stored = await readSections(sql);
  const places =
    stored.length > 0
      ? stored
      : [...texts.keys()].flatMap((page) => toSections({ kind: 'unread', page }));
  const sections = withPagesRead(places, texts);
  await replaceSections(sql, draftId, sections);
  await updateDraft(sql, draftId, ({ title, blankPages }) => ({
    title: title || suggestTitle(sections.find(({ text }) => text)?.text ?? ''),
    heldPages: {},
    blankPages: [
      ...blankPages,
      ...[...texts].flatMap(([page, text]) => (hasWords(text) ? [] : page)),
    ],
  }));
}

export function recogniseDraft(runtime: Runtime, draftId: string): Promise<ActionOutcome> {
  return runtime.gate.run(recognitionSlot(draftId), {
    work: (tools) => readPages(runtime, draftId, tools),
    save: (sql, texts) => fillDraft(sql, draftId, texts),
  });
}
