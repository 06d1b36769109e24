// Puts each formula into the page once, as plain text. Sites give most of them two or three times:
// as source, as MathML for screen readers, and as a drawing.
import { plainFormulas } from '@gistling/shared';
import { all, isBlock, isElement, isText, neighbour, replaceWithText, textOf } from '../dom';
import { latexText, literal, withoutLabels } from './latexText';
import { mathmlOfDrawing } from './mathjax';
import { mathmlToLatex } from './mathml';

const RENDERINGS = '.katex,mjx-container,.mwe-math-element,.MathJax,.MathJax_SVG,.MathJax_CHTML';
const DRAWINGS = '.vlist,.mrow,.mjx-math,mjx-math,svg';
const UNREAD_FORMULA = '[formula]';
const SOURCE_ATTRIBUTES = ['data-tex', 'data-latex', 'data-math', 'data-formula'];
const FORMULAS = [
  `${RENDERINGS},math,m\\:math,mml\\:math,script[type^="math/tex"],img[alt]`,
  ...SOURCE_ATTRIBUTES.map((name) => `[${name}]`),
].join();
const DISPLAYED = '[display="block"],[display="true"],[type*="mode=display"]';
const FORMULA_PICTURE = /\b(?:(?:la|math|mime)?tex|math|equation)\b/i;
const FORMULA_SERVICE = /latex\.php|codecogs|quicklatex|\/math\/render\/|[?&]tex=|tex\.cgi/i;
const VERBATIM = new Set(['pre', 'code', 'kbd', 'samp', 'tt', 'script', 'style', 'math']);

const DELIMITER = /\\[([]|\$\$|\$[^$]{0,200}\\[a-z]/i;
const BARE_ENVIRONMENT =
  /(?<!(?:\$|\\\[)\s{0,20})\\begin\{((?:equation|align|gather)\*?)\}[^]{1,4000}?\\end\{\1\}/g;
const DISPLAY_EDGES = /\$\$|(?<!\\)\\[[\]]|\\(?:begin|end)\{(?:equation|align|gather)\*?\}/g;
const MACRO_DEFINITIONS = /\\\(\s*\\(?:(?:re)?newcommand|def|definecolor)\b[^]{0,4000}?\\\)/g;

function pictureSource(picture: Element): string | null {
  const classes = `${picture.getAttribute('class')} ${picture.parentElement?.className}`;
  const alt = picture.getAttribute('alt') ?? '';
  const isFormula =
    FORMULA_SERVICE.test(picture.getAttribute('src') ?? '') ||
    /^\$.+\$$|\\(?:frac|sqrt|displaystyle)/s.test(alt) ||
    (FORMULA_PICTURE.test(classes) && !/(?<!\\)\b\p{L}{3,} \p{L}{2,}/u.test(alt));
  return isFormula ? alt.replace(/^\${1,2}|\${1,2}$/g, '') : null;
}

function latexOf(formula: Element): string | null {
  if (formula.localName === 'img') return pictureSource(formula);
  if (formula.localName === 'script') return textOf(formula).replace(/% <!\[CDATA\[|%\]\]>/g, '');
  // MathML comes before the source, since the author's own macros are spelled out in it.
  const math = /^(?:\w+:)?math$/.test(formula.localName)
    ? formula
    : (formula.querySelector('math') ?? mathmlOfDrawing(formula));
  if (math) return mathmlToLatex(math) || math.getAttribute('alttext');
  const source = SOURCE_ATTRIBUTES.map((name) => formula.getAttribute(name)).find(Boolean);
  // On a container, such an attribute is a switch for the page's scripts.
  if (source && !formula.querySelector('p')) return source;
  if (!formula.matches(RENDERINGS)) return null;
  // Read as it stands, a drawing would turn ½ into 21. A gap that shows is the lesser harm.
  return formula.querySelector(DRAWINGS) ? UNREAD_FORMULA : literal(textOf(formula));
}

/** The formula with the wrappers that hide it and the picture that stands in for it. */
function withStandIns(formula: Element): Element {
  const next = neighbour(formula, 'nextSibling');
  const last = next?.nodeName === 'IMG' ? next : formula;
  const isAlone = !neighbour(formula, 'previousSibling') && !neighbour(last, 'nextSibling');
  const wrapper = isAlone && formula.localName !== 'img' ? formula.parentElement : null;
  return wrapper?.matches('span,div') ? withStandIns(wrapper) : formula;
}

function flattenMarkedFormulas(body: Element): void {
  for (const script of all(body, 'script[type^="math/tex"]')) {
    while (script.previousElementSibling?.matches('[class*="MathJax"],.MJXc-display')) {
      script.previousElementSibling.remove();
    }
  }
  for (const formula of all(body, FORMULAS)) {
    const latex = formula.isConnected ? latexOf(formula) : null;
    if (!latex) continue;
    const whole = withStandIns(formula);
    const displayed =
      isBlock(whole) || formula.matches(DISPLAYED) || formula.querySelector(DISPLAYED);
    replaceWithText(whole, latexText(latex), displayed ? 'p' : 'span');
  }
}

/** Pandoc and Markdown renderers leave the source, without delimiters, for a script to typeset. */
function flattenBareSources(body: Element): void {
  for (const source of all(body, '.math.inline,.math.display,.language-math')) {
    const latex = textOf(source);
    if (!source.firstElementChild && !/^(?:\$|\\[([])/.test(latex)) {
      replaceWithText(source, latexText(latex));
    }
  }
}

/** Blog editors put a line break element at each line end of a displayed formula. */
function joinBrokenFormula(text: Text): void {
  const isOpen = (): boolean => (text.data.match(DISPLAY_EDGES) ?? []).length % 2 === 1;
  for (let lines = 0; lines < 40 && text.nextSibling?.nodeName === 'BR' && isOpen(); lines += 1) {
    const line = text.nextSibling.nextSibling;
    if (!line || !isText(line)) return;
    text.data += ` ${line.data}`;
    text.nextSibling.remove();
    line.remove();
  }
}

/** LaTeX in the running text, which a browser would have typeset. */
function flattenTypedFormulas(element: Element, delimiter: RegExp): void {
  for (let node = element.firstChild; node; node = node.nextSibling) {
    if (isElement(node) && !VERBATIM.has(node.localName)) flattenTypedFormulas(node, delimiter);
    if (!isText(node) || !(delimiter.test(node.data) || node.data.includes('\\begin{'))) continue;
    joinBrokenFormula(node);
    node.data = plainFormulas(
      withoutLabels(node.data)
        .replace(MACRO_DEFINITIONS, '')
        .replace(BARE_ENVIRONMENT, (latex) => `$$${latex}$$`),
    );
  }
}

export function flattenFormulas(document: Document): void {
  const typesets = all(document, 'script,link').some((tag) => /mathjax|katex/i.test(tag.outerHTML));
  flattenBareSources(document.body);
  // Only on a page that typesets can a lone dollar sign open a formula with no command in it.
  flattenTypedFormulas(document.body, typesets ? /\$|\\[([]/ : DELIMITER);
  flattenMarkedFormulas(document.body);
}
