import { saveDraft } from '@gistling/mobile/src/features/import/draft';
import { readDraft } from '@gistling/mobile/src/features/import/draftSql';
import { importPdf, importTextFile } from '@gistling/mobile/src/features/import/importFile';
import { generateSummary } from '@gistling/mobile/src/features/summary/summaries';
import { asProblem } from '@gistling/mobile/src/lib/Problem';
import { expect, it } from 'vitest';
import { addDocument, startHeadlessApp } from '../support/headlessApp';
import { makePdf } from '../support/makePdf';
import { CANNED } from '../support/cannedResults';
import { answers } from '../support/standInRelay';

it('a full disk is named, and loses neither saved work nor the draft nor an action', async () => {
  const { phone, relay, runtime } = await startHeadlessApp();
  const document = await addDocument(runtime);
  await generateSummary(runtime, document, 'short');
  await importTextFile(runtime, { name: 'draft.txt', bytes: Buffer.from('My draft') });
  const draft = await runtime.database.read(readDraft);
  phone.query('PRAGMA max_page_count = 1');
  const much = 'Far too much to fit. '.repeat(2_000);
  const messageOf = (work) =>
    work.then(
      () => 'it worked',
      (error) => asProblem(error).message,
    );

  relay.script(
    'summary',
    answers((body) => ({ sections: [{ ...CANNED.summary(body).sections[0], body: much }] })),
  );
  expect(await generateSummary(runtime, document, 'short')).toBe('failed');
  const edits = { sections: { [draft.sections[0].id]: { text: much, wordCount: 10_000 } } };
  expect(await messageOf(saveDraft(runtime, draft.id, edits))).toMatch('storage is full');
  const bytes = await makePdf(
    [...'abcdefghijklmnopqrst'].map((letter) => `Page ${letter.repeat(5)} is long. `.repeat(100)),
  );
  expect(await messageOf(importPdf(runtime, { name: 'a.pdf', bytes }))).toMatch('storage is full');

  expect(phone.query('SELECT content FROM summaries')).toEqual([['A short canned summary.']]);
  expect(phone.query('SELECT text FROM draft_sections')).toEqual([['My draft']]);
  expect(phone.query('SELECT ai_usage_count FROM settings')).toEqual([[1]]);
  expect(phone.stored.size).toBe(0);
});
