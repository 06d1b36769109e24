import { MAX_TITLE_CHARS } from '@gistling/shared';

/** A title as it is stored: on one line, with no white space at its ends. */
export function tidyTitle(typed: string): string {
  return typed.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function titleFault(typed: string): string | null {
  const { length } = [...tidyTitle(typed)];
  if (length === 0) return 'Enter a title.';
  if (length <= MAX_TITLE_CHARS) return null;
  return `Use at most ${MAX_TITLE_CHARS} characters; this has ${length}.`;
}
