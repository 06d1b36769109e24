// List helpers that Hermes lacks.

export function groupBy<T, K>(items: T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export type Filled<T> = [T, ...T[]];

export const lastOf = <T>(items: Filled<T>): T => items[items.length - 1] as T;

/** Cuts a list into stretches, starting a new one at each item that does not continue the last. */
export function stretchesOf<T>(
  items: T[],
  continues: (item: T, previous: T, stretch: Filled<T>) => boolean,
): Filled<T>[] {
  const stretches: Filled<T>[] = [];
  let stretch: Filled<T> | undefined;
  for (const item of items) {
    if (stretch && continues(item, lastOf(stretch), stretch)) stretch.push(item);
    else stretches.push((stretch = [item]));
  }
  return stretches;
}

/** From 0 to 1; 0 for an empty list. */
export function shareOf<T>(items: T[], test: (item: T, index: number) => boolean): number {
  return items.filter(test).length / Math.max(1, items.length);
}
