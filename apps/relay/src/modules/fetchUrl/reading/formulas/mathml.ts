// MathML as LaTeX. MathJax's drawings keep MathML's tree under other names, so they read the same way.
import { all, textOf } from '../dom';
import { latexText, literal } from './latexText';

const KINDS = new Set(
  `math semantics annotation annotation-xml mrow texatom mstyle mpadded mphantom menclose merror
  maction mfenced mi mn mo ms mtext mspace mfrac msqrt mroot msub msup msubsup munder mover
  munderover mmultiscripts mprescripts none mtable mtr mlabeledtr mtd`.split(/\s+/),
);
const RELATION = '[=≠<>≤≥≈≡∝∼≅∈∉⊂⊆→⟶⇒⟹⇔⟺⇌↦]';
const IS_RELATION = new RegExp(`^${RELATION}$`);
const ALIGNMENT_POINT = new RegExp(`(?<=${RELATION}), |, (?=${RELATION})`, 'g');
const ACCENTS: [marks: string, command: string][] = [
  ['^ˆ\u0302', 'hat'],
  ['~˜∼\u0303', 'tilde'],
  ['→⇀\u20d7', 'vec'],
  ['˙.\u0307', 'dot'],
  ['¨\u0308', 'ddot'],
];

function kindOf(element: Element): string {
  const name = element.getAttribute('data-mml-node') ?? element.localName;
  return name.toLowerCase().replace(/^(?:mjx-|\w+:)/, '');
}

function partsOf(element: Element): Element[] {
  return [...element.children].flatMap((child) =>
    KINDS.has(kindOf(child)) ? child : partsOf(child),
  );
}

function isDrawn(element: Element): boolean {
  return element.hasAttribute('data-mml-node') || element.localName.startsWith('mjx-');
}

/** MathJax names a drawn character by its code, and builds a tall bracket from several pieces. */
function drawnCharacters(token: Element): string {
  const codes = all(token, '[data-c],[class^="mjx-c"]').map((glyph) => {
    const name = glyph.getAttribute('data-c') ?? glyph.getAttribute('class')?.slice(5);
    return Number.parseInt(name?.slice(0, 5) ?? '', 16);
  });
  return String.fromCodePoint(...codes.filter((code) => code > 0)).replace(
    /^[⎛⎞⎡⎤⎧⎫].*/,
    (pieces) => '()[]{}'.charAt('⎛⎞⎡⎤⎧⎫'.indexOf(pieces.charAt(0))),
  );
}

function charactersOf(token: Element): string {
  // Italic is only how variables are set, and phones lack glyphs for those letters.
  return (token.textContent || drawnCharacters(token)).replace(/[𝐀-𝒛𝚨-𝝕ℎ]/gu, (letter) =>
    letter.normalize('NFKC'),
  );
}

function symbol(token: Element): string {
  const text = literal(charactersOf(token).trim());
  if (token.getAttribute('mathvariant') === 'double-struck') return `\\mathbb{${text}}`;
  if (/^[a-z]{2,}$/.test(text)) return `\\operatorname{${text}}`;
  if (/^[\u2061-\u2064]$/.test(text)) return '';
  return IS_RELATION.test(text) ? ` ${text} ` : text;
}

function overset(base: string, above: string): string {
  const mark = above.replace(/[\s{}\\]/g, '');
  if (/^[¯ˉ‾―—–_\u0304\u0305]+$/.test(mark)) {
    return literal(latexText(base).replace(/\S\p{M}*/gu, '$&\u0305'));
  }
  const accent = ACCENTS.find(([marks]) => mark.length === 1 && marks.includes(mark));
  return accent ? `\\${accent[1]}${base}` : `${base}^${above}`;
}

function fenced(element: Element, parts: string[]): string {
  const attribute = (name: string, usual: string): string =>
    literal((element.getAttribute(name) ?? usual).trim().charAt(0));
  return (
    attribute('open', '(') + parts.join(attribute('separators', ',')) + attribute('close', ')')
  );
}

function multiscripts(element: Element, [base, ...scripts]: string[]): string {
  const divider = partsOf(element).findIndex((part) => kindOf(part) === 'mprescripts');
  const pairs = (list: string[]): string =>
    list.map((script, place) => (place % 2 ? '^' : '_') + script).join('');
  if (divider < 0) return base + pairs(scripts);
  return pairs(scripts.slice(divider)) + base + pairs(scripts.slice(0, divider - 1));
}

function tableRow(cells: string[]): string {
  return literal(cells.map(latexText).filter(Boolean).join(', ').replace(ALIGNMENT_POINT, ' '));
}

export function mathmlToLatex(element: Element): string {
  const parts = partsOf(element).map(mathmlToLatex);
  const groups = parts.map((part) => `{${part}}`);
  const [first = '{}', second = '{}', third = '{}'] = groups;
  // A drawn root has its sign among its parts.
  const radicand = (): string[] => parts.filter((part) => !isDrawn(element) || !/^[√⎷]/.test(part));
  switch (kindOf(element)) {
    case 'mi':
    case 'mo':
      return parts.join('') || symbol(element);
    case 'mn':
    case 'ms':
    case 'mtext':
      return parts.join('') || literal(charactersOf(element));
    case 'mspace':
      return element.getAttribute('linebreak') === 'newline' ? '; ' : ' ';
    case 'annotation':
    case 'annotation-xml':
    case 'mphantom':
      return '';
    case 'maction':
      return first;
    case 'mfrac': {
      const hasBar = Number.parseFloat(element.getAttribute('linethickness') ?? '') !== 0;
      return `\\${hasBar ? 'frac' : 'binom'}${first}${second}`;
    }
    case 'msqrt':
      return `\\sqrt{${radicand().join('')}}`;
    case 'mroot': {
      const [value, degree] = element.localName === 'mjx-mroot' ? radicand().reverse() : radicand();
      return `\\sqrt[${degree ?? ''}]{${value ?? ''}}`;
    }
    case 'msub':
    case 'munder':
      return `${first}_${second}`;
    case 'msup':
      return `${first}^${second}`;
    case 'mover':
      return overset(first, second);
    case 'msubsup':
      return isDrawn(element) ? `${first}_${third}^${second}` : `${first}_${second}^${third}`;
    case 'munderover':
      return `${first}_${second}^${third}`;
    case 'mmultiscripts':
      return multiscripts(element, groups);
    case 'mfenced':
      return fenced(element, parts);
    case 'mtable':
      return parts.filter(Boolean).join('; ');
    case 'mtr':
      return tableRow(parts);
    case 'mlabeledtr':
      return tableRow(parts.slice(1));
    default:
      return parts.length > 0 ? parts.join('') : literal(textOf(element));
  }
}
