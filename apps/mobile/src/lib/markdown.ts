// How the app reads Markdown, for drawing it and for turning it into plain text.
import { plainFormulas } from '@gistling/shared';
import { decode } from 'html-entities';
import { MarkedLexer, MarkedTokenizer, type Token, type Tokens } from 'react-native-marked';

/** Leaves alone what Markdown would take for styling but a study text means literally. */
export class StudyTokenizer extends MarkedTokenizer {
  /** `2*3*4` and `x**2` are arithmetic. */
  override emStrong(
    source: string,
    masked: string,
    before = '',
  ): Tokens.Em | Tokens.Strong | undefined {
    return /[a-z\d)]/i.test(before) ? undefined : super.emStrong(source, masked, before);
  }

  /** A single tilde means "about" or a range. */
  override del(source: string, masked: string, before?: string): Tokens.Del | undefined {
    return source.startsWith('~~') ? super.del(source, masked, before) : undefined;
  }

  /** Quotes nested this deep are a row of arrows, and drawing them would overflow the stack. */
  override blockquote(source: string): Tokens.Blockquote | undefined {
    const quote = /^ {0,3}>.*(?:\n.+)*/.exec(source)?.[0];
    return !quote || /(?:> *){12}/.test(quote) ? undefined : super.blockquote(source);
  }

  /** A footnote or link definition stays visible. */
  override def(): undefined {
    return undefined;
  }
}

/**
 * Settles what a phone cannot draw as written: formulas, raised and lowered text, task boxes,
 * comments.
 */
export function readableMarkdown(markdown: string): string {
  if (/^(?:```|~~~)/.test(markdown)) return markdown;
  return plainFormulas(
    markdown
      .replace(/<!--[^<>]*-->/g, '')
      .replace(
        /<(su[bp])>([\p{L}\p{N}+−-]{1,20})<\/\1>/gu,
        (_, tag, small) => `\\(${tag === 'sup' ? '^' : '_'}{${small}}\\)`,
      )
      .replace(
        /^( *[-*+] )\[([ xX])\]/gm,
        (_, bullet, tick) => bullet + (tick === ' ' ? '☐' : '☑\ufe0e'),
      )
      .replace(/^#{1,6} .*/gm, (heading) => heading.replace(/\*\*(.+?)\*\*/g, '$1')),
  );
}

function plainOf(tokens: Token[], separator: string): string {
  return tokens.map(plainToken).filter(Boolean).join(separator);
}

function plainToken(token: Token): string {
  if (token.type === 'list') {
    const { items, ordered, start } = token as Tokens.List;
    return items
      .map(
        (item, index) =>
          `${ordered ? `${Number(start) + index}.` : '•'} ${plainOf(item.tokens, '\n')}`,
      )
      .join('\n');
  }
  if (token.type === 'table') {
    const { header, rows } = token as Tokens.Table;
    return [header, ...rows]
      .map((row) => row.map((cell) => plainOf(cell.tokens, '')).join(' | '))
      .join('\n');
  }
  if (token.type === 'br') return '\n';
  if ('tokens' in token && token.tokens)
    return plainOf(token.tokens, token.type === 'blockquote' ? '\n' : '');
  return 'text' in token ? decodeEntities(token.text) : '';
}

export function decodeEntities(text: string): string {
  return decode(text, { scope: 'strict' });
}

export function markdownToPlain(markdown: string): string {
  return plainOf(MarkedLexer(markdown, { gfm: true, tokenizer: new StudyTokenizer() }), '\n');
}
