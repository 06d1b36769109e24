import type { TextStyle } from 'react-native';

const RIGHT_TO_LEFT_LETTERS = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const RIGHT_TO_LEFT: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };

/** Judged by most of the opening letters, since an Arabic sentence may well start with "DNA". */
export function isRightToLeft(text: string): boolean {
  const opening = text.slice(0, 120);
  const found = opening.match(RIGHT_TO_LEFT_LETTERS)?.length ?? 0;
  return found > 0 && found * 2 > (opening.match(/\p{L}/gu)?.length ?? 0);
}

/** Phones align text by the app's language, not by the text's own script. */
export function directionStyle(text: unknown): TextStyle | undefined {
  return typeof text === 'string' && isRightToLeft(text) ? RIGHT_TO_LEFT : undefined;
}
