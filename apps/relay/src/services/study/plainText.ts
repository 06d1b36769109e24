// Makes what the model wrote fit to show as it is: no Markdown, LaTeX or sentence numbers.
import { plainFormulas } from '@gistling/shared';

const CITATION = / ?(?:\[\d[\d, –-]{0,40}\]|\((?:see )?sentences? \d[\d, –-]{0,40}\))/gi;
const LINK = /!?\[([^[\]]{0,200})\]\((?:https?:|[./#])[^\s()]{0,500}\)/g;
const CODE_OR_EMPHASIS =
  /`([^`]{1,300})`|(?<![\w*)])(\*{1,3})(?=[^\s*.,])([^*]{1,300})(?<=\S)\2(?![\w*])/g;
const LINE_MARK = /^ {0,8}(?:#{1,6} (?=\S)|[-*•] (?=[\p{L}*] ?[\p{L}*]))/gmu;
const SENTENCE_END = /(?<!\.)[.!?؟۔।॥։።។။。！？．] ?["'”“’»«)\]」』）]{0,4}$/;

export function endsAsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-8));
}

/** `original` is the text it was written from: a bracket found there, like [0, 1], is content. */
export function plainText(written: string, original: string): string {
  const isContent = (found: string): boolean =>
    [found, found.replace(/, ?/g, ', '), found.replace(/ /g, '')].some((spelling) =>
      original.includes(spelling.trim()),
    );
  return plainFormulas(written)
    .replace(LINE_MARK, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(LINK, '$1')
    .replace(CODE_OR_EMPHASIS, '$1$3')
    .replace(CITATION, (found, at: number, text: string) => {
      // A citation follows a statement, whereas a list, an interval or an index is part of one.
      const trails = /^(?:$|[.。[]| \[| \p{Lu})/u.test(text.slice(at + found.length).slice(0, 2));
      const isIndex = found.startsWith('[') && /\w/.test(text.charAt(at - 1));
      return at > 0 && trails && !isIndex && !isContent(found) ? '' : found;
    })
    .replace(/⟦(\d[^⟦⟧]{0,40})⟧/g, '[$1]')
    .trim();
}
