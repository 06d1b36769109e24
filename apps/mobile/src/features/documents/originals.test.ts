import { startHeadlessApp } from '@gistling/test/support/headlessApp';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { beginDraft } from '../import/draft';
import { removeOrphanedFiles } from './originals';

it('removes files without an owner, but not that of a draft which is just being stored', async () => {
  const { phone, runtime } = await startHeadlessApp();
  const { write } = runtime.files;
  await write('originals/gone/original.pdf', new Uint8Array());
  runtime.files.write = (path, bytes) => write(path, bytes).then(() => pause(20));

  const original = { path: 'originals/new/original.pdf', bytes: new Uint8Array() };
  await Promise.all([
    beginDraft(runtime, { id: 'new', sourceType: 'pdf' }, [], original),
    pause(5).then(() => removeOrphanedFiles(runtime)),
  ]);
  expect([...phone.stored.keys()]).toEqual([original.path]);
});
