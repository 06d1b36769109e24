// How questions and their options are put in a random order, for a new quiz and for a retry.

const PLACES = [0, 1, 2, 3];

export function shuffled<Item>(items: readonly Item[], random = Math.random): Item[] {
  const left = [...items];
  return items.flatMap(() => left.splice(Math.floor(random() * left.length), 1));
}

/** For each of `count` questions the place of its right option, spread evenly over the four. */
export function dealRightPlaces(count: number, random = Math.random): number[] {
  const deals = Array.from({ length: Math.ceil(count / PLACES.length) }, () =>
    shuffled(PLACES, random),
  );
  return shuffled(deals.flat().slice(0, count), random);
}
