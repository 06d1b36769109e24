// The app without its screens: the real features and relay client, on a fake phone.
import { saveDraft } from '@gistling/mobile/src/features/import/draft';
import { readDocument } from '@gistling/mobile/src/features/documents/documentsSql';
import { readDraft } from '@gistling/mobile/src/features/import/draftSql';
import { importTextFile } from '@gistling/mobile/src/features/import/importFile';
import { answerNotice } from '@gistling/mobile/src/features/privacy/consent';
import { startRuntime } from '@gistling/mobile/src/features/runtime/startRuntime';
import { createRelayClient } from '@gistling/mobile/src/lib/relay/relayClient';
import { onTestFinished, vi } from 'vitest';
import { createFakePhone } from './fakePhone';
import { listen } from './listen';
import { createStandInRelay, type Behaviour } from './standInRelay';

interface Options {
  databaseBytes?: Uint8Array;
  behaviour?: Behaviour;
  timeoutMs?: number;
}

export async function startHeadlessApp({ databaseBytes, behaviour, timeoutMs }: Options = {}) {
  const phone = await createFakePhone(databaseBytes);
  const relay = createStandInRelay(behaviour);
  const server = await listen(relay.app);
  onTestFinished(server.close);

  const prompts = { showNotice: vi.fn(async () => {}), offerPremium: vi.fn() };
  const services = {
    ...phone.services,
    relay: createRelayClient(server.url, timeoutMs),
    createBilling: null,
  };
  const restart = () => startRuntime(services, prompts);
  const runtime = await restart();
  await answerNotice(runtime, true);
  return { phone, relay, prompts, runtime, restart };
}

export async function saveOpenDraft(runtime) {
  const { id } = (await runtime.database.read(readDraft))!;
  await saveDraft(runtime, id, { sections: {} });
  return runtime.database.read((sql) => readDocument(sql, id));
}

export async function addDocument(
  runtime,
  text = 'Tides\n\nThe moon pulls the sea. The sun helps.',
) {
  await importTextFile(runtime, { name: 'notes.md', bytes: Buffer.from(text) });
  return saveOpenDraft(runtime);
}
