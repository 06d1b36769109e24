// Sorts characters into the kinds that counting and searching words tell apart.

export const CHARACTER = {
  space: 1,
  /** Chinese or Japanese. */
  ideograph: 2,
  /** Of another script that is written without spaces, such as Thai. */
  unspaced: 3,
  /** Any other letter, or a digit. */
  letter: 4,
  /** An accent, a vowel sign or a soft hyphen. */
  mark: 5,
  other: 6,
} as const;
export type CharacterKind = (typeof CHARACTER)[keyof typeof CHARACTER];

const TESTS: [RegExp, CharacterKind][] = [
  [/\s/, CHARACTER.space],
  [/[^\p{L}\p{N}\p{M}\u00ad]/u, CHARACTER.other],
  [/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]/u, CHARACTER.ideograph],
  [/[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]/u, CHARACTER.unspaced],
  [/[\p{L}\p{N}]/u, CHARACTER.letter],
];

/** Filled as characters are met: a look-up is far quicker than a Unicode property test. */
const knownKinds = new Uint8Array(0x20000);

export function kindOf(codePoint: number): CharacterKind {
  const known = knownKinds[codePoint];
  if (known) return known as CharacterKind;
  const character = String.fromCodePoint(codePoint);
  const kind = TESTS.find(([test]) => test.test(character))?.[1] ?? CHARACTER.mark;
  knownKinds[codePoint] = kind;
  return kind;
}
