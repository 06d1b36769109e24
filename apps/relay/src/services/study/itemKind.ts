// What sets questions and cards apart, and how a reply becomes candidates of either kind.
import { wordingOf, type Wording } from '@gistling/shared';
import type { z } from 'zod';
import { leftTheScript } from './overlap';
import { textOf, type Part } from './parts';
import { plainText } from './plainText';
import { wholeObjects } from './readReply';
import { sourceOf, type Fact } from './sources';

export interface ItemKind<Item extends Fact, Written extends { source: number[] }> {
  /** The name of the list in the reply: "questions" or "cards". */
  name: string;
  rules: string;
  reminder: string;
  written: z.ZodType<Written>;
  /** Generous, since some scripts take several times the tokens of English. */
  tokensPerItem: number;
  /** How many are asked for, for each one that is needed. */
  withSpares: number;
  /** Whether the app takes an empty list for a text without new facts, and not for a failure. */
  noneMeansNoFacts: boolean;
  read(written: Written, plain: (text: string) => string): Item;
  isSound(item: Item, sourceText: string): boolean;
  /** Whether the item, though sound, is better left as a spare beside those chosen. */
  isSecondChoice?(item: Item, chosen: Item[]): boolean;
}

export interface Candidate<Item> {
  item: Item;
  source: Part;
  asked: Wording;
  answer: Wording;
}

export interface Harvest<Item> {
  /** How many whole items the reply held, sound or not; null if it could not be read. */
  written: number | null;
  sound: Candidate<Item>[];
}

export function harvest<Item extends Fact, Written extends { source: number[] }>(
  kind: ItemKind<Item, Written>,
  reply: string,
  sent: Part,
): Harvest<Item> {
  const whole = wholeObjects(reply).flatMap((object) => kind.written.safeParse(object).data ?? []);
  const original = textOf(sent);
  const sound = whole.flatMap((written) => {
    const item = kind.read(written, (text) => plainText(text, original));
    const source = sourceOf(item, written.source, sent);
    if (!source || !kind.isSound(item, textOf(source))) return [];
    if (leftTheScript(item.asked + item.answer, textOf(source))) return [];
    return { item, source, asked: wordingOf(item.asked), answer: wordingOf(item.answer) };
  });
  const saysNone = new RegExp(`"${kind.name}"\\s*:\\s*\\[\\s*\\]`).test(reply);
  return { written: whole.length > 0 || saysNone ? whole.length : null, sound };
}
