import type { Runtime } from '../runtime/runtime';
import { changeSettings } from '../settings/useSettings';

/** Records the learner's answer to the notice. A no also stops whatever is being sent. */
export async function answerNotice(runtime: Runtime, accepted: boolean): Promise<void> {
  await changeSettings(runtime, { noticeSeen: true, privacyAccepted: accepted });
  if (!accepted) void runtime.gate.cancel();
}
