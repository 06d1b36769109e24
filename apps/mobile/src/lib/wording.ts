// Numbers, dates and page lists as the screens word them.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { startOfDay } from 'date-fns/startOfDay';

const numbers = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numbers.format(value);
}

/** "1 card", "2,400 words". */
export function counted(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Page 3", "Pages 2 and 5", "Pages 1–4, 7 and 9", from ascending numbers. */
export function namePages(pages: readonly number[]): string {
  const runs: number[][] = [];
  for (const page of pages) {
    const run = runs.at(-1);
    if (run?.at(-1) === page - 1) run.push(page);
    else runs.push([page]);
  }
  const names = runs.flatMap((run) =>
    run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String),
  );
  const list = names.join(', ').replace(/, (?=[^,]*$)/, ' and ');
  return `${pages.length === 1 ? 'Page' : 'Pages'} ${list}`;
}

export function formatMoment(moment: Date): string {
  return format(moment, 'd MMM yyyy, HH:mm');
}

/** "Today", "Yesterday", "3 days ago", "2 months ago". */
export function relativeDay(moment: Date, now = new Date()): string {
  const days = differenceInCalendarDays(now, moment);
  if (days < 2) return days === 1 ? 'Yesterday' : 'Today';
  return formatDistanceStrict(startOfDay(moment), startOfDay(now), { addSuffix: true });
}
