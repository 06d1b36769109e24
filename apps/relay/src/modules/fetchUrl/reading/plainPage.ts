// A page served as plain text, such as an e-book or a standard.

const WRAP_WIDTHS = { least: 45, most: 100 };
const OWN_LINE = /^\s*(?:[-*•#>|]|\d{1,3}[.)] )|\S {3}|\S\t|[{}]$/;

/** Prose broken at a fixed width, unlike verse, lists, tables and code. */
function isWrapped(lines: string[]): boolean {
  return (
    lines
      .slice(0, -1)
      .every(({ length }) => length >= WRAP_WIDTHS.least && length <= WRAP_WIDTHS.most) &&
    !lines.slice(1).some((line) => OWN_LINE.test(line))
  );
}

export function plainParagraphs(text: string): string[] {
  return text
    .split(/\r\n|[\r\n\f]/)
    .map((line) => line.trimEnd())
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => {
      const lines = paragraph.split('\n');
      return isWrapped(lines) ? lines.map((line) => line.trim()).join(' ') : paragraph;
    });
}
