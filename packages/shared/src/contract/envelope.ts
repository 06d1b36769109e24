// What surrounds every result: the install id header, errors, and the lines of a streamed answer.
import { z } from 'zod';

export const INSTALL_ID_HEADER = 'X-Install-Id';
export const NDJSON = 'application/x-ndjson';

export const installIdSchema = z.uuid();

/** `message` is fit to show to a learner. */
const faultSchema = z.object({ code: z.string(), message: z.string() });
export const errorBodySchema = z.object({ error: faultSchema });

export const streamLineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('progress'), done: z.int(), total: z.int() }),
  z.object({ type: z.literal('delta'), text: z.string() }),
  z.object({ type: z.literal('result'), result: z.unknown() }),
  z.object({ type: z.literal('error'), status: z.int(), error: faultSchema }),
]);
export type StreamLine = z.infer<typeof streamLineSchema>;

export interface Progress {
  done: number;
  total: number;
}
