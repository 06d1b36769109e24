import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { article, CLOSING, OPENING, read, textFrom } from '../../../../../../test/support/webPages';

describe('layout', () => {
  it('parts blocks by a blank line and adds no Markdown', () => {
    const markup =
      '<h2>Kinds</h2><p>A <b>shield</b>\n is 2*3*4<br>wide.</p><pre>if x:\n    y</pre>';
    expect(textFrom(markup)).toBe('Kinds\n\nA shield is 2*3*4\nwide.\n\nif x:\n    y');
  });

  it('gives list items the marks that the page shows', () => {
    const markup =
      '<ol start="3"><li>Melt<ul><li>Slowly</ul><li>Rise</ol><ol type="a"><li>Yes<li>No</ol>';
    expect(textFrom(markup)).toBe('3. Melt\n  • Slowly\n4. Rise\n\na. Yes\nb. No');
  });

  it('keeps each table value in its column, through spans, gaps and unclosed tags', () => {
    const markup = `<table><caption>Peaks</caption><tr><th>Land<th>Peak<th>Active
      <tr><td rowspan="2"><font>Italy<td>Etna<td><img src="tick.png" alt="yes"><tr><td><td>no</table>`;
    expect(textFrom(markup)).toBe('Peaks\nLand | Peak | Active\nItaly | Etna | yes\nItaly |  | no');
  });

  it('reads a table that only lays out the page as paragraphs', () => {
    const page = `<table><tr><td><a href="/">Home</a><td><h1>Etna</h1><p>${OPENING}<p>${CLOSING}</table>`;
    expect(read(page).text).toBe(`${OPENING}\n\n${CLOSING}`);
  });

  it('unwraps the prose of a plain-text page and keeps its lists and tags', () => {
    const wrapped = OPENING.replace(/(.{55,70}) /g, '$1\r\n');
    const page = `Volcanoes\r\n\r\n${wrapped}\r\n\r\n\r\n- <ash>\r\n- lava\r\n\r\n${CLOSING}`;
    expect(read(page, { contentType: 'text/plain' })).toEqual({
      title: 'Volcanoes',
      text: `Volcanoes\n\n${OPENING}\n\n- <ash>\n- lava\n\n${CLOSING}`,
    });
  });
});

describe('title', () => {
  it.each([
    ['Lava', '<title>Lava - Wikipedia</title>'],
    ['Lava', '<title>Example | Lava</title>'],
    ['Lava', '<title>Lava | Rocks | The Earth School</title><h1>Lava</h1>'],
    ['Lava', '<title>Rock Notes » Lava</title><h1><a href="/">Rock Notes</a></h1>'],
    ['Lava', '<title>Lava | Rock Notes</title><h1>Rock Notes</h1><h2>Lava</h2>'],
    ['Lava - a short guide', '<title>Lava - a short guide</title><h1>Lava - a short guide</h1>'],
    ['Acid-base reactions', '<title>Acid-base reactions</title>'],
    ['SO₂ in the air', '<h1>SO<sub>2</sub> in the air<a href="#top">¶</a></h1>'],
    ['火山', '<title>火山_地理百科</title>'],
    ['بركان', '<title>بركان - موسوعة الأرض</title>'],
  ])('%s from %s', (title, markup) => {
    expect(read(markup + article()).title).toBe(title);
  });
});

describe('characters', () => {
  const latin1 = (head) => Buffer.from(head + article('<p>Größe, Höhe, 5 µm</p>'), 'latin1');

  it('follows the header before the page’s own tag', () => {
    const contentType = 'text/html; charset="ISO-8859-1"';
    expect(read(latin1('<meta charset="utf-8">'), { contentType }).text).toContain('Höhe, 5 µm');
  });

  it('follows a tag far into the page', () => {
    const head = `<!--${' '.repeat(3000)}--><meta charset="iso-8859-1">`;
    expect(read(latin1(head)).text).toContain('Höhe, 5 µm');
  });

  it('refuses garbled text', () => {
    expect(read(latin1(''))).toEqual({ refused: 'garbled' });
  });

  it.each([
    ['Chinese', '地下的岩石受热熔化，慢慢聚集起来，最后从山顶喷出。'.repeat(3)],
    ['Arabic', 'تنصهر الصخور في باطن الأرض، ثم تخرج من فوهة البركان. '.repeat(6).trim()],
  ])('keeps %s as it is', (_language, text) => {
    expect(read(`<p>${text}</p>`).text).toBe(text);
  });
});

it('needs fifty words', () => {
  expect(read(`<p>${'ash '.repeat(49)}</p>`)).toEqual({ refused: 'too-short' });
  expect(read(`<p>${'ash '.repeat(50)}</p>`)).toHaveProperty('text');
  expect(read('')).toEqual({ refused: 'too-short' });
});

describe('random pages', () => {
  const TAGS =
    `p div span a ul ol li table tr td th pre sup sub h1 h2 br img figure button main article
    nav math mfrac mroot mover mmultiscripts mi mtable mtr mjx-container mjx-math mjx-mo mjx-munderover
    svg title body frameset template`.split(/\s+/);
  const ATTRIBUTES = [
    '',
    '',
    ' hidden',
    ' class="katex"',
    ' class="frac"',
    ' class="note"',
    ' colspan="-1"',
    ' rowspan="99"',
    ' type="i" start="-4"',
    ' data-c="FFFFFFFF"',
    ' href="//["',
    ' alt="\\frac{"',
  ];
  const tag = fc.constantFrom(...TAGS);
  const piece = fc.oneof(
    fc.tuple(tag, fc.constantFrom(...ATTRIBUTES)).map(([name, rest]) => `<${name}${rest}>`),
    tag.map((name) => `</${name}>`),
    fc.constantFrom(OPENING, CLOSING, '$$', '\\(', '\\)', '{', '2'),
    fc.string(),
  );

  it('end in tidy text or a refusal, never a crash', () => {
    const property = fc.property(fc.array(piece, { maxLength: 80, size: 'max' }), (pieces) => {
      const reading = read(pieces.join(''));
      if ('text' in reading) expect(reading.text).toBe(reading.text.trimEnd());
      else expect(reading.refused).toBe('too-short');
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });

  it('keep every word of a sentence under any inline markup', () => {
    const wrapper = fc.tuple(
      fc.constantFrom('span', 'b', 'em', 'abbr', 'cite'),
      fc.constantFrom('caption', 'byline', 'promo', 'share', 'sidebar', 'comment', 'extra'),
    );
    const property = fc.property(fc.array(wrapper, { minLength: 1 }), (wrappers) => {
      const words = wrappers.map(([name, style], n) => `<${name} class="${style}">w${n}</${name}>`);
      const expected = `See ${wrappers.map((_, n) => `w${n}`).join(' ')} here.`;
      expect(textFrom(`<p>See ${words.join(' ')} here.</p>`)).toBe(expected);
    });
    fc.assert(property, { seed: 7, numRuns: 60 });
  });
});
