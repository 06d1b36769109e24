// Finds wording that points at something the learner cannot see.

/** A pattern that matches any of the alternatives as whole words, in spaced and unspaced scripts. */
export function anyPhrase(alternatives: string[], flags = 'iu'): RegExp {
  const letter = '[\\p{Lu}\\p{Ll}]';
  return new RegExp(`(?<!${letter})(?:${alternatives.join('|')})(?!${letter})`, flags);
}

const SENTENCE_NUMBER = anyPhrase([
  '(?:sentences?|satz|sätzen?|phrases?|frases?|oración|zin|предложени[еия]|الجملة|句子|문장) ?\\[?\\d+',
  '第 ?\\d+ ?句',
  '(?:according to|stated in|see) \\[\\d+\\]',
]);

/** Whether the pattern is found in what the model wrote, other than as a quotation of its source. */
export function addsPhrase(pattern: RegExp, written: string, sourceText: string): boolean {
  const found = pattern.exec(written)?.[0];
  return found !== undefined && !sourceText.toLowerCase().includes(found.toLowerCase());
}

export function namesSentence(written: string, sourceText: string): boolean {
  return addsPhrase(SENTENCE_NUMBER, written, sourceText);
}
