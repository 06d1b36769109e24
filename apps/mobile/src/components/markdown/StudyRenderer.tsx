// Draws Markdown with the app's text styles. It loads no image and follows only vetted links.
import type { TextRange } from '@gistling/shared';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { Renderer } from 'react-native-marked';
import { holdsAddress } from '../../lib/holdsAddress';
import { decodeEntities } from '../../lib/markdown';
import { directionStyle } from '../../theme/direction';
import { typeface } from '../../theme/tokens';
import { Column } from '../Stacks';
import { Typography, type TypographyProps } from '../Typography';
import { Highlighted } from './Highlighted';
import { Grid, Inset, ListEntry, Rule } from './MarkdownBlocks';

export interface Drawing {
  markdown: string;
  variant: 'reading' | 'body';
  /** A link works only if this text holds its address. */
  linksFrom: string;
  highlight?: TextRange;
}

type Inline = string | ReactNode[];
const HEADINGS = ['display', 'title', 'heading'] as const;

export class StudyRenderer extends Renderer {
  /** Text arrives in source order, so each piece is looked for from where the last one ended. */
  private reached = 0;
  private readonly drawing: Drawing;
  private readonly direction: TextStyle | undefined;

  constructor(drawing: Drawing) {
    super();
    this.drawing = drawing;
    this.direction = directionStyle(drawing.markdown);
  }

  private inline(content: Inline, decode = decodeEntities): ReactNode {
    if (typeof content !== 'string') return content;
    const { markdown, highlight } = this.drawing;
    const at = highlight ? markdown.indexOf(content, this.reached) : -1;
    const offset = at < 0 ? this.reached : at;
    if (at >= 0) this.reached = at + content.length;
    const range = highlight && { start: highlight.start - offset, end: highlight.end - offset };
    return <Highlighted key={this.getKey()} text={decode(content)} range={range} />;
  }

  private span(content: Inline, style: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} style={style}>
        {this.inline(content)}
      </Text>
    );
  }

  private line(children: ReactNode, props?: TypographyProps): ReactNode {
    return (
      <Typography
        key={this.getKey()}
        selectable
        variant={this.drawing.variant}
        style={this.direction}
        {...props}
      >
        {children}
      </Typography>
    );
  }

  override text(content: Inline): ReactNode {
    // A line end inside a paragraph is where an editor wrapped it.
    if (typeof content === 'string')
      return this.inline(content, (raw) => decodeEntities(raw).replaceAll('\n', ' '));
    return this.line(content);
  }

  override paragraph(children: ReactNode[]): ReactNode {
    return super.paragraph(children);
  }

  override heading(content: Inline, _style?: TextStyle, depth = 1): ReactNode {
    return this.line(this.inline(content), {
      role: 'heading',
      variant: HEADINGS[depth - 1] ?? 'button',
    });
  }

  override strong(content: Inline): ReactNode {
    return this.span(content, styles.strong);
  }

  override em(content: Inline): ReactNode {
    return this.span(content, styles.emphasis);
  }

  override del(content: Inline): ReactNode {
    return this.span(content, styles.struck);
  }

  override codespan(content: string): ReactNode {
    return this.span(content, styles.code);
  }

  override escape(content: string): ReactNode {
    return this.inline(content);
  }

  override html(content: Inline): ReactNode {
    return /^<br\s*\/?>$/i.test(String(content)) ? this.br() : this.line(this.inline(content));
  }

  override link(content: Inline, address: string): ReactNode {
    if (!holdsAddress(this.drawing.linksFrom, address)) return this.span(content, {});
    return (
      <Text
        key={this.getKey()}
        role="link"
        onPress={() => void openURL(address)}
        style={styles.link}
      >
        {this.inline(content)}
      </Text>
    );
  }

  override image(_address: string, description?: string): ReactNode {
    return description ? this.line(this.inline(description), { tone: 'secondary' }) : null;
  }

  override linkImage(_link: string, address: string, description?: string): ReactNode {
    return this.image(address, description);
  }

  override code(content: string): ReactNode {
    const code = this.line(this.inline(content, String), { variant: 'note', style: styles.code });
    return <Inset key={this.getKey()}>{code}</Inset>;
  }

  override blockquote(children: ReactNode[]): ReactNode {
    return (
      <Inset key={this.getKey()} quote>
        {children}
      </Inset>
    );
  }

  override hr(): ReactNode {
    return <Rule key={this.getKey()} />;
  }

  override listItem(children: ReactNode[]): ReactNode {
    return children;
  }

  override list(
    ordered: boolean,
    items: ReactNode[],
    _list?: unknown,
    _text?: unknown,
    first = 1,
  ): ReactNode {
    return (
      <Column key={this.getKey()} gap="xs">
        {items.map((item, index) => (
          <ListEntry
            key={index}
            marker={this.line(ordered ? `${first + index}.` : '•')}
            rightToLeft={Boolean(this.direction)}
          >
            {item}
          </ListEntry>
        ))}
      </Column>
    );
  }

  override table(header: ReactNode[][], body: ReactNode[][][]): ReactNode {
    const rows = [header, ...body].map((cells, row) =>
      cells.map((cell) => this.line(cell, { variant: row === 0 ? 'label' : 'note' })),
    );
    return <Grid key={this.getKey()} rows={rows} />;
  }
}

const styles = StyleSheet.create({
  strong: { fontFamily: typeface.bold },
  emphasis: { fontFamily: typeface.italic },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: typeface.code },
  link: { textDecorationLine: 'underline' },
});
