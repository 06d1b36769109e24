// The things the relay generates. Each points at its source as a range of the document's text.
import { z } from 'zod';

export const offsetSchema = z.int().nonnegative();
export const rangeSchema = z
  .object({ start: offsetSchema, end: offsetSchema })
  .refine(({ start, end }) => start < end);

const plainText = z.string().trim().min(1);

export const summarySectionSchema = z.object({
  /** Null in a summary that is one condensed text. */
  heading: plainText.nullable(),
  body: plainText,
  /** Terms that occur in the body, which the app sets in bold. */
  keyTerms: z.array(plainText),
  source: rangeSchema,
});
export type SummarySection = z.infer<typeof summarySectionSchema>;

export const questionSchema = z.object({
  prompt: plainText,
  options: z
    .array(plainText)
    .length(4)
    .refine((options) => new Set(options).size === options.length),
  correctIndex: z.int().min(0).max(3),
  explanation: plainText,
  source: rangeSchema,
});
export type SourcedQuestion = z.infer<typeof questionSchema>;

export const cardSchema = z.object({ front: plainText, back: plainText, source: rangeSchema });

/** `unsourced`: the model answered but named no sentence that was sent. */
export const GROUNDINGS = ['sourced', 'not-covered', 'unsourced'] as const;

/** A list from which invalid items are dropped, so that one of them cannot spoil the rest. */
export function validItems<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((candidates) =>
    candidates.flatMap((candidate) => {
      const parsed = item.safeParse(candidate);
      return parsed.success ? [parsed.data] : [];
    }),
  );
}
