// A deck in the text format that Anki imports: two header lines, then front and back on each row.

// Besides HTML's own characters: `"` quotes a field, `#` starts a comment, a tab ends a field,
// and `[` and `{` open Anki's sound, LaTeX and cloze tags.
const MEANINGFUL = /[&<>"#\t[{]/g;

function asField(text: string): string {
  return text
    .replace(MEANINGFUL, (char) => `&#${char.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

export function ankiFile(
  title: string,
  cards: readonly { front: string; back: string }[],
): { name: string; content: string } {
  const safeTitle = [...title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')].slice(0, 50).join('').trim();
  const rows = cards.map(({ front, back }) => `${asField(front)}\t${asField(back)}\n`);
  return {
    name: `${safeTitle || 'Gistling'} cards.txt`,
    content: `#separator:tab\n#html:true\n${rows.join('')}`,
  };
}
