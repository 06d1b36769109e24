// 200 seeded steps of careless use against an unreliable relay.
import { generateCards } from '@gistling/mobile/src/features/cards/deck';
import { ask } from '@gistling/mobile/src/features/chat/chat';
import { deleteDocument } from '@gistling/mobile/src/features/documents/documents';
import { removeOrphanedFiles } from '@gistling/mobile/src/features/documents/originals';
import { discardDraft } from '@gistling/mobile/src/features/import/draft';
import { readDraft } from '@gistling/mobile/src/features/import/draftSql';
import { importPdf } from '@gistling/mobile/src/features/import/importFile';
import { recogniseDraft } from '@gistling/mobile/src/features/import/recognition';
import { generateQuiz } from '@gistling/mobile/src/features/quiz/quizzes';
import { changeSettings } from '@gistling/mobile/src/features/settings/useSettings';
import { generateSummary } from '@gistling/mobile/src/features/summary/summaries';
import fc from 'fast-check';
import { setTimeout as pause } from 'node:timers/promises';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { addDocument, saveOpenDraft, startHeadlessApp } from '../support/headlessApp';
import { makePdf } from '../support/makePdf';
import { breaksOff, canned, delayed, serverError } from '../support/standInRelay';

/** Each action, with the table in which its success must show and how many rows that makes. */
const ACTIONS = {
  summaries: {
    run: (app, document) => generateSummary(app, document, 'short'),
    rows: (n) => Math.min(n, 1),
  },
  quizzes: { run: (app, document) => generateQuiz(app, document, 5), rows: (n) => n },
  flashcards: { run: generateCards, rows: (n) => Math.min(n, 1) * 10 },
  chat_messages: {
    run: (app, document) => ask(app, document, { content: 'Why?' }),
    rows: (n) => 2 * n,
  },
};

// Keeps the whole run on one calendar day.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

it.each([1, 2, 3])('seed %i ends with no orphan, no lost work and an exact count', async (seed) => {
  const draws = (offset) => fc.sample(fc.noBias(fc.nat()), { seed: seed + offset, numRuns: 2_000 });
  const picker = (numbers) => (choices) => choices[numbers.pop() % choices.length];
  const [pick, pickFate] = [picker(draws(0)), picker(draws(100))];
  const app = await startHeadlessApp({
    timeoutMs: 250,
    behaviour: (route) =>
      pickFate([canned, canned, canned, canned, serverError, breaksOff, delayed()])(route),
  });
  const { phone } = app;
  let { runtime } = app;
  await changeSettings(runtime, { isPremium: true });

  const pdf = {
    name: 'a.pdf',
    bytes: await makePdf(['Rain falls on the hills.', { picture: true }]),
  };
  const documents = new Map();
  const successes: string[] = [];
  const underWay: Promise<unknown>[] = [];
  const track = (name, outcome) =>
    underWay.push(
      outcome.then(
        (result) => result === 'done' && successes.push(name),
        () => 'the app was closed',
      ),
    );
  const keep = (document) => documents.set(document.id, document);
  const withDraft = (work) => async () => {
    const draft = await runtime.database.read(readDraft);
    if (draft) await work(draft);
  };
  const withDocument = (work) => () => documents.size > 0 && work(pick([...documents.values()]));

  const importText = async () =>
    keep(await addDocument(runtime, `Note ${documents.size}\n\nSnow melts.`));
  const act = withDocument((document) => {
    const table = pick(Object.keys(ACTIONS));
    track(`${document.id} ${table}`, ACTIONS[table].run(runtime, document));
  });
  const steps = [
    importText,
    () => importPdf(runtime, pdf),
    withDraft(({ id }) => track('recognition', recogniseDraft(runtime, id))),
    withDraft(async () => keep(await saveOpenDraft(runtime))),
    withDraft(() => discardDraft(runtime)),
    withDocument(({ id }) => documents.delete(id) && deleteDocument(runtime, id)),
    () => phone.setOnline(pick([true, true, false])),
    () => Promise.all(underWay),
    async () => removeOrphanedFiles((runtime = await app.restart())),
    ...Array(8).fill(act),
  ];
  await importText();
  for (let step = 0; step < 200; step += 1) {
    await pick(steps)();
    await pause(pick([0, 0, 10]));
  }
  await Promise.all(underWay);

  expect(successes.length).toBeGreaterThan(5);
  expect(phone.query('SELECT ai_usage_count FROM settings')).toEqual([[successes.length]]);
  expect(phone.query('PRAGMA foreign_key_check')).toEqual([]);
  expect(phone.query("SELECT * FROM chat_messages WHERE state = 'sending'")).toEqual([]);
  expect(new Map(phone.query('SELECT id, text FROM documents'))).toEqual(
    new Map([...documents].map(([id, { text }]) => [id, text])),
  );
  for (const id of documents.keys()) {
    for (const [table, { rows }] of Object.entries(ACTIONS)) {
      const done = table === 'chat_messages' ? "AND state = 'done'" : '';
      const saved = phone.query(`SELECT id FROM ${table} WHERE document_id = ? ${done}`, [id]);
      expect(saved, table).toHaveLength(
        rows(successes.filter((name) => name === `${id} ${table}`).length),
      );
    }
  }
  const paths = phone.query(
    'SELECT original_file_path FROM documents UNION SELECT original_file_path FROM drafts',
  );
  expect(new Set(phone.stored.keys())).toEqual(new Set(paths.flat().filter(Boolean)));
});
