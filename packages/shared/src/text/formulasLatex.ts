// Turns one LaTeX formula into a line of Unicode, adding the brackets that a line needs.
import {
  ACCENTS,
  ALIGNMENTS,
  FUNCTIONS,
  LAYOUT,
  NUMBER_SETS,
  PROSE,
  SPACES,
  SUBSCRIPTS,
  SUPERSCRIPTS,
  SYMBOLS,
  TABLE_BRACKETS,
  TYPEFACES,
} from './formulasSymbols';

/** A token, or the contents of a pair of braces. */
type Node = string | Node[];

interface Atom {
  text: string;
  /** `open` ends in a way that would swallow a following letter, like √x or t_f. */
  kind?: 'fraction' | 'open' | 'word' | 'script';
}

const TOKEN = /\\[a-zA-Z]+|\\[^]|\s+|_{2,}|[^]\p{M}*/gu;
const DEEPEST = 20;
const FRACTION = /^[dtc]?frac$/;
const ONE_VALUE = /^(?:\d+(?:\.\d+)?|[Δδ∂]?\p{L}\p{M}*|∞)[\p{No}\p{Lm}⁺⁻′]*$/u;
const SUM_OR_QUOTIENT = /[^\p{L}\p{N}\p{M}.∂⁺⁻′!]/u;
const BINDS_LOOSELY = /[-−+±∓=≠<>≤≥≈≡∝→⇒⇔,;]/;

/** Null where the braces do not pair up. */
function parse(latex: string): Node[] | null {
  const parents: Node[][] = [];
  let group: Node[] = [];
  for (const token of latex.match(TOKEN) ?? []) {
    if (token === '{') {
      if (parents.push(group) > DEEPEST) return null;
      group = [];
    } else if (token === '}') {
      const parent = parents.pop();
      if (!parent) return null;
      parent.push(group);
      group = parent;
    } else {
      group.push(token);
    }
  }
  return parents.length === 0 ? group : null;
}

const written = (node: Node): string =>
  typeof node === 'string' ? node : `{${node.map(written).join('')}}`;
const bracketed = (text: string): string => (ONE_VALUE.test(text) ? text : `(${text})`);

// `rest` holds the nodes still to read, the next one last.
function takeArgument(rest: Node[]): Node[] {
  const node = rest.pop() ?? [];
  if (typeof node !== 'string') return node;
  if (!node.trim()) return takeArgument(rest);
  const taken: Node[] = [node];
  const hasArguments = node.startsWith('\\') && !SYMBOLS.has(node.slice(1));
  while (hasArguments && Array.isArray(rest.at(-1))) taken.push(rest.pop() ?? []);
  return taken;
}

function takeOption(rest: Node[]): Node[] {
  const close = rest.at(-1) === '[' ? rest.lastIndexOf(']') : -1;
  return close < 0 ? [] : rest.splice(close).slice(1, -1).reverse();
}

function script(mark: string, text: string): Atom {
  const glyphs = mark === '^' ? SUPERSCRIPTS : SUBSCRIPTS;
  const small = [...text.replace(/ /g, '')].map((character) => glyphs.get(character));
  if (small.every(Boolean)) return { text: small.join(''), kind: 'script' };
  const isOneName = (mark === '_' ? /^[\p{L}\d]+$/u : /^.$/u).test(text);
  return isOneName ? { text: mark + text, kind: 'open' } : { text: `${mark}(${text})` };
}

function environment(name: string, rest: Node[]): Atom {
  if (name === 'array') takeArgument(rest);
  const body = rest.splice(rest.lastIndexOf('\\end')).slice(1).reverse();
  takeArgument(rest);
  const [before = '', after = ''] = TABLE_BRACKETS.get(name) ?? '';
  const cells = body.map((node) => (node !== '&' ? node : before ? ', ' : ' '));
  return { text: before + render(cells).replace(/,? ?, /g, ', ') + after };
}

function command(name: string, rest: Node[]): Atom {
  const argument = (): string => render(takeArgument(rest));
  const symbol = SYMBOLS.get(name);
  if (symbol) {
    if (/[Δ∂]/.test(symbol) && rest.at(-1) === ' ' && /^[a-z]$/i.test(`${rest.at(-2)}`)) rest.pop();
    return { text: symbol };
  }
  if (name === '\\') return { text: '; ' };
  if (SPACES.has(name) || !name.trim()) return { text: ' ' };
  if (FUNCTIONS.has(name)) return { text: name.replace('bmod', 'mod'), kind: 'word' };
  if (name === 'operatorname') return { text: argument(), kind: 'word' };
  if (PROSE.has(name)) {
    const prose = takeArgument(rest).map((node) => (node === '_' ? '\\_' : node));
    return { text: join(atomsOf(prose)) };
  }
  if (LAYOUT.has(name) || TYPEFACES.has(name)) {
    if (/^(left|right)$/.test(name) && rest.at(-1) === '.') rest.pop();
    return { text: '' };
  }
  if (FRACTION.test(name)) {
    const [above, below] = [argument(), argument()];
    if (!above || !below) return { text: `\\${name}{${above}}{${below}}` };
    const numerator = SUM_OR_QUOTIENT.test(above) ? `(${above})` : above;
    const isDerivative = above.startsWith('d') && /^d\p{L}\p{No}?$/u.test(below);
    return { text: `${numerator}/${isDerivative ? below : bracketed(below)}`, kind: 'fraction' };
  }
  if (name === 'sqrt') {
    const degree = render(takeOption(rest));
    const raised = script('^', degree);
    const value = argument().replace(/^(?![\d.]+$|.$).*/u, '($&)');
    const text = raised.kind === 'script' ? `${raised.text}√${value}` : `${value}^(1/(${degree}))`;
    return degree ? { text: `(${text})` } : { text, kind: 'open' };
  }
  if (name === 'binom') return { text: `C(${argument()}, ${argument()})`, kind: 'word' };
  if (name === 'pmod') return { text: ` (mod ${argument()})` };
  if (name === 'mathbb') {
    const letter = argument();
    return { text: NUMBER_SETS.get(letter) ?? `\\mathbb{${letter}}` };
  }
  const accent = ACCENTS.get(name);
  if (accent) {
    const base = argument();
    return { text: /^.$/u.test(base) ? (base + accent).normalize() : `\\${name}{${base}}` };
  }
  const innermost = name === 'begin' && rest.lastIndexOf('\\end') > rest.lastIndexOf('\\begin');
  const kind = innermost ? written(rest.at(-1) ?? '').slice(1, -1) : '';
  if (TABLE_BRACKETS.has(kind) || ALIGNMENTS.has(kind)) {
    rest.pop();
    return environment(kind, rest);
  }
  let text = `\\${name}`;
  while (Array.isArray(rest.at(-1))) text += `{${argument()}}`;
  return { text, kind: 'open' };
}

function atomsOf(nodes: Node[]): Atom[] {
  const rest = [...nodes].reverse();
  const atoms: Atom[] = [];
  for (let node = rest.pop(); node !== undefined; node = rest.pop()) {
    if (typeof node !== 'string') {
      const inner = atomsOf(node);
      // An unknown command, such as \over, may reach as far as its braces do.
      if (inner.some(({ text }) => text.startsWith('\\'))) atoms.push({ text: `{${join(inner)}}` });
      else atoms.push(...inner);
    } else if ((node === '^' || node === '_') && rest.length > 0) {
      atoms.push(script(node, render(takeArgument(rest))));
    } else if (node.length > 1 && node.startsWith('\\')) {
      atoms.push(command(node.slice(1), rest));
    } else {
      atoms.push({ text: node.replace(/^(?:\s+|~)$/, ' ').replace('*', '∗') });
    }
  }
  return atoms.filter(({ text }) => text);
}

function fractionBetween(before: string, fraction: string, after: string): string {
  const isMixedNumber = /\d/.test(before) && /^\d+\/\d+$/.test(fraction);
  const freeBefore = /^[([{]?$/.test(before) || BINDS_LOOSELY.test(before);
  const freeAfter = /^[)\]}.]?$/.test(after) || BINDS_LOOSELY.test(after);
  if (isMixedNumber) return freeAfter ? ` ${fraction}` : ` ${fraction} `;
  return freeBefore && freeAfter ? fraction : `(${fraction})`;
}

function join(atoms: Atom[]): string {
  let line = '';
  atoms.forEach(({ text, kind }, index) => {
    const previous = atoms[index - 1]?.kind;
    const next = atoms.slice(index + 1, index + 6).find((atom) => atom.text.trim());
    const after = next?.text.trim()[0] ?? '';
    if (kind === 'fraction') {
      line += fractionBetween(line.trimEnd().slice(-1), text, after);
    } else if (text.startsWith('√') && (next?.kind === 'script' || after === '^')) {
      line += `(${text})`;
    } else {
      const apart = kind === 'word' || previous === 'word' || previous === 'open';
      const touch = /[\p{L}\p{N}]/u.test(line.slice(-1)) && /^[\p{L}\d]/u.test(text);
      line += apart && touch && kind !== 'script' ? ` ${text}` : text;
    }
  });
  return line;
}

function render(nodes: Node[]): string {
  return join(atomsOf(nodes)).replace(/ +/g, ' ').replace(/ ;/g, ';').trim();
}

/** Null where the formula is broken. A command that is not known stays as it is written. */
export function latexToUnicode(latex: string): string | null {
  // A formula that was escaped once too often has \\frac for \frac.
  const isDoubled =
    /\\\\(?:frac|sqrt|text|times|cdot|[a-z]+eta|alpha|pi|Delta)\b/.test(latex) &&
    !/(?<!\\)\\[a-zA-Z]|\\{3}[a-zA-Z]/.test(latex);
  const nodes = parse(isDoubled ? latex.replace(/\\\\/g, '\\') : latex);
  return nodes && render(nodes);
}
