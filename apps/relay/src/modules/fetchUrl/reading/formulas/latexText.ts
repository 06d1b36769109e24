import { plainFormulas } from '@gistling/shared';
import { oneLine } from '../dom';

/** Drops the names by which equations are cited, and writes their numbers out. */
export function withoutLabels(latex: string): string {
  return latex
    .replace(/\\label ?\{[^{}]{0,80}\}/g, '')
    .replace(/\\tag ?\{([^{}]{1,20})\}/g, ' [$1]');
}

/** Plain Unicode for what the page's markup says is LaTeX; a broken formula stays as written. */
export function latexText(latex: string): string {
  const formula = oneLine(withoutLabels(latex));
  // The command settles that this is a formula, however much it may look like prose.
  const plain = plainFormulas(`$$\\displaystyle ${formula}$$`);
  return plain.startsWith('$$') ? formula : plain;
}

/** LaTeX that stands for exactly these characters. */
export function literal(text: string): string {
  return text
    .replaceAll('\\', '∖')
    .replaceAll('~', '∼')
    .replace(/[{}$&%#_^]/g, '\\$&');
}
