// What the learner's plan allows, and how much of it is used.
import { PLAN_WORDS } from '@gistling/shared';
import { format } from 'date-fns/format';

/** The local calendar day, as stored in `aiUsageDate`. */
export function dayOf(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}

export function actionsUsed(
  stored: { aiUsageDate: string; aiUsageCount: number },
  day: string,
): number {
  return stored.aiUsageDate === day ? stored.aiUsageCount : 0;
}

export function planWordLimit({ isPremium }: { isPremium: boolean }): number {
  return isPremium ? PLAN_WORDS.premium : PLAN_WORDS.free;
}
