// Korean puts spaces between words but breaks lines anywhere, with no hyphen to show for it.

const SYLLABLE = /[가-힣]/;
const NEIGHBOURS = /([가-힣])(?=( ?)([가-힣]))/g;

/** Judges from the rest of `text` whether a space stands between two characters. */
export function koreanSpacing(text: string): (before: string, after: string) => boolean {
  const counts = new Map<string, number>();
  for (const [, before, space, after] of text.matchAll(NEIGHBOURS)) {
    for (const key of [`${before}${space}${after}`, `${before}${space}*`, `*${space}${after}`])
      counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const oddsOfSpace = (before: string, after: string, doubt: number) =>
    ((counts.get(`${before} ${after}`) ?? 0) + doubt) / ((counts.get(before + after) ?? 0) + doubt);

  return (before, after) => {
    if (!SYLLABLE.test(before) || !SYLLABLE.test(after)) return true;
    const odds =
      oddsOfSpace(before, after, 0.05) *
      oddsOfSpace(before, '*', 0.5) *
      oddsOfSpace('*', after, 0.5);
    // Two in five neighbours have a space between them, and both single odds include that.
    return odds > 0.4;
  };
}
