import { describe, expect, it } from 'vitest';
import { textFrom } from '../../../../../../../test/support/webPages';

const MATHJAX = '<script src="/mathjax/tex-chtml.js"></script>';
const SQUARE = '<msup><mi>x</mi><mn>2</mn></msup>';
const annotated = `<math><semantics>${SQUARE}<annotation encoding="application/x-tex">\\sq</annotation></semantics></math>`;

describe('a formula appears once, in place', () => {
  it.each(
    Object.entries({
      MathML: `<math>${SQUARE}</math>`,
      Wikipedia: `<span class="mwe-math-element"><span style="display: none;">${annotated}</span><img alt="{\\displaystyle x^{2}}"></span>`,
      'hidden MathML with a picture': `<span><span hidden>${annotated}</span> <img class="math" alt="x^2"></span>`,
      KaTeX: `<span class="katex"><span class="katex-mathml">${annotated}</span><span class="katex-html">x2</span></span>`,
      'MathJax 2': `<span class="MathJax_Preview">x2</span><span class="MathJax">x2${annotated}</span><script type="math/tex">x^2</script>`,
      'MathJax 3': `<mjx-container><mjx-math></mjx-math><mjx-assistive-mml>${annotated}</mjx-assistive-mml></mjx-container>`,
      'a WordPress picture': '<img src="/latex.php?latex=x" alt="x^2">',
      'a data attribute': '<span data-tex="x^2">x2</span>',
      Pandoc: '<span class="math inline">x^2</span>',
      'source in the text': '\\(x^2\\)',
    }),
  )('%s', (_kind, markup) => {
    expect(textFrom(`<p>The area is ${markup}, as before.</p>`)).toBe('The area is x², as before.');
  });

  it('sets a displayed formula apart, even where an editor broke its lines', () => {
    expect(textFrom('<p>$$<br>a &lt; \\frac{b}{2}<br>$$</p>')).toBe('a < b/2');
    expect(textFrom('<p>\\begin{equation}E=mc^2\\label{e}\\end{equation}</p>')).toBe('E=mc²');
  });

  it('converts a formula only once', () => {
    expect(textFrom('<p>Take <span class="math inline">\\(\\{a\\}\\)</span>.</p>')).toBe(
      'Take {a}.',
    );
  });

  it('reads single dollar signs only on a page that typesets them, and never prices or code', () => {
    expect(textFrom('<p>Let $x^2$ grow.</p>', MATHJAX)).toBe('Let x² grow.');
    expect(textFrom('<p>Use $a_1$ as a name.</p>')).toBe('Use $a_1$ as a name.');
    expect(textFrom('<p>It costs $5 or $8.</p>', MATHJAX)).toBe('It costs $5 or $8.');
    expect(textFrom('<p>Type <code>$x^2$</code>.</p>', MATHJAX)).toBe('Type $x^2$.');
  });

  it('shows a gap rather than misread a drawing', () => {
    const half =
      '<span class="katex"><span class="vlist"><span>2</span><span>1</span></span></span>';
    expect(textFrom(`<p>Take ${half} of it.</p>`)).toBe('Take [formula] of it.');
  });
});

describe('MathML keeps its meaning on one line', () => {
  const cells = (...values) =>
    `<mtr>${values.map((v) => `<mtd><mn>${v}</mn></mtd>`).join('')}</mtr>`;
  it.each([
    ['(a+b)/c', '<mfrac><mrow><mi>a</mi><mo>+</mo><mi>b</mi></mrow><mi>c</mi></mfrac>'],
    ['√(x+1)', '<msqrt><mi>x</mi><mo>+</mo><mn>1</mn></msqrt>'],
    ['C(n, k)', '<mfrac linethickness="0"><mi>n</mi><mi>k</mi></mfrac>'],
    ['sin x', '<mi>sin</mi><mo>&#x2061;</mo><mi>x</mi>'],
    ['∑ᵢⁿ', '<munderover><mo>∑</mo><mi>i</mi><mi>n</mi></munderover>'],
    ['v⃗', '<mover><mi>v</mi><mo>→</mo></mover>'],
    ['A → [heat] B', '<mi>A</mi><mover><mo>→</mo><mtext>heat</mtext></mover><mi>B</mi>'],
    ['₆¹⁴C', '<mmultiscripts><mi>C</mi><mprescripts/><mn>6</mn><mn>14</mn></mmultiscripts>'],
    ['(1, 2; 3, 4)', `<mfenced><mtable>${cells(1, 2)}${cells(3, 4)}</mtable></mfenced>`],
    ['x ∈ ℝ', '<mi>x</mi><mo>∈</mo><mi mathvariant="double-struck">R</mi>'],
    ['{$5}', '<mo>{</mo><mtext>$5</mtext><mo>}</mo>'],
  ])('%s', (text, markup) => {
    expect(textFrom(`<math display="block">${markup}</math>`)).toBe(text);
  });
});

describe('a MathJax drawing without MathML', () => {
  const hex = (character) => character.codePointAt(0).toString(16).toUpperCase();

  it('is read from SVG, where the upper script is drawn first', () => {
    const glyph = (c, y) =>
      `<g data-mml-node="mi" transform="translate(9,${y})"><use data-c="${hex(c)}"/></g>`;
    const drawing = `<g data-mml-node="msubsup">${glyph('𝑥', 0)}${glyph('3', 400)}${glyph('1', -200)}</g>`;
    const markup = `<mjx-container><svg><g data-mml-node="math">${drawing}</g></svg></mjx-container>`;
    expect(textFrom(markup)).toBe('x₁³');
  });

  it('is read from CommonHTML, where only a line tells a fraction from a binomial', () => {
    const glyph = (c) => `<mjx-mi><mjx-c class="mjx-c${hex(c)} TEX-I"></mjx-c></mjx-mi>`;
    const stack = (line) =>
      `<mjx-container><mjx-math><mjx-mfrac>${glyph('𝑛')}${line}${glyph('𝑘')}</mjx-mfrac></mjx-math></mjx-container>`;
    expect(textFrom(stack('<mjx-line></mjx-line>'))).toBe('n/k');
    expect(textFrom(stack(''))).toBe('C(n, k)');
  });
});

describe('raised and lowered text', () => {
  it.each([
    ['7 × 10⁹/L of H₂O', '7 × 10<sup>9</sup>/L of H<sub>2</sub>O'],
    ['10⁻³ m', '10<sup>–3 </sup>m'],
    ['5 metres² of it', '5 metres<sup>2</sup> of it'],
    ['area = π × radius²', 'area = π × radius<sup>2</sup>'],
    ['Isotopes: ¹⁴C', 'Isotopes: <sup>14</sup>C'],
    ['Half: ¹/₂', 'Half: <sup>1</sup>/<sub>2</sub>'],
    ['2^(0.5)', '2<sup>0.5</sup>'],
    ['9 m²', '9 <a href="/units#area">m<sup>2</sup></a>'],
    ['10³', '10<span style="vertical-align: super">3</span>'],
    ['SO₄²⁻', 'SO<span><sup>2−</sup><br><sub>4</sub></span>'],
    ['the 19th century', 'the 19<sup>th</sup> century'],
    [
      '4 1/2 cups',
      '<span class="frac">4<span class="sr-only">+</span><span class="num">1</span>⁄<span class="den">2</span></span> cups',
    ],
  ])('gives %s', (text, markup) => {
    expect(textFrom(`<p>${markup}</p>`)).toBe(text);
  });

  it.each([
    ['about 10 cells', 'about 10<sup class="reference"><a href="#n3">[3]</a></sup> cells'],
    ['about 10 cells', 'about 10<sup><a href="#n3">3</a>,<a href="#n4">4</a></sup> cells'],
    ['about 10 cells', 'about 10<a href="notes.html#n3"><sup>3</sup></a> cells'],
    ['It grew.[3] Then', 'It grew.<sup>3</sup> Then'],
    ['in 1905[2] and later', 'in 1905<sup>2</sup> and later'],
    ['many studies[4,5] agree', 'many studies<sup>4,5</sup> agree'],
  ])('makes no power of a footnote mark: %s', (text, markup) => {
    expect(textFrom(`<p>${markup}</p>`)).toBe(text);
  });
});
