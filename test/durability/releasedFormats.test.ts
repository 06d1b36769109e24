// What a released version stored must open, whole, in this one. The fixtures never change.
import { readDeck } from '@gistling/mobile/src/features/cards/cardsSql';
import { readMessages } from '@gistling/mobile/src/features/chat/chatSql';
import { readDocument } from '@gistling/mobile/src/features/documents/documentsSql';
import { readDraft, readSections } from '@gistling/mobile/src/features/import/draftSql';
import { readLibrary } from '@gistling/mobile/src/features/library/librarySql';
import { readSentLog } from '@gistling/mobile/src/features/privacy/sentLogSql';
import { readAttempts, readLatestQuiz } from '@gistling/mobile/src/features/quiz/quizSql';
import { readSettings } from '@gistling/mobile/src/features/settings/settingsSql';
import { readSummaries } from '@gistling/mobile/src/features/summary/summarySql';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { startHeadlessApp } from '../support/headlessApp';

const fixture = (name) => readFileSync(new URL(name, import.meta.url));

async function readEverything(sql) {
  const documents = [];
  for (const { id } of await readLibrary(sql, new Date())) {
    documents.push({
      document: await readDocument(sql, id),
      summaries: await readSummaries(sql, id),
      quiz: await readLatestQuiz(sql, id),
      attempts: await readAttempts(sql, id),
      deck: await readDeck(sql, id),
      messages: await readMessages(sql, id),
    });
  }
  return {
    documents,
    draft: await readDraft(sql),
    sections: await readSections(sql),
    settings: await readSettings(sql),
    sent: await readSentLog(sql),
  };
}

it.each([1])('opens every record of format %i', async (format) => {
  const { runtime } = await startHeadlessApp({ databaseBytes: fixture(`format-${format}.sqlite`) });
  const found = JSON.parse(JSON.stringify(await runtime.database.read(readEverything)));
  expect(found).toMatchObject(JSON.parse(fixture(`format-${format}.json`).toString()));
});
