// MathML as LaTeX, from which the product's one formula writer makes a line of plain text.
import { textOf } from '../dom';
import { latexText, literal } from './latexText';

const RELATION = '[=≠<>≤≥≈≡∝∼≅∈∉⊂⊆→⟶⇒⟹⇔⟺⇌↦]';
const IS_RELATION = new RegExp(`^${RELATION}$`);
/** Where two cells only line up the halves of an equation, or hold its number. */
const ALIGNMENT_POINT = new RegExp(`(?<=${RELATION}|,), |, (?=${RELATION}|\\([\\d.]+\\)$)`, 'g');
const BRACE = /^[⏞⏟︷︸⎴⎵]$/;
const BAR = /^[¯ˉ‾―—–_\u0304\u0305\u0332]+$/;
const ACCENTS: [marks: string, command: string][] = [
  ['^ˆ\u0302', 'hat'],
  ['˜∼\u0303', 'tilde'],
  ['→⇀\u20d7', 'vec'],
  ['˙.\u0307', 'dot'],
  ['¨\u0308', 'ddot'],
];

function kindOf(element: Element): string {
  return element.localName.replace(/^\w+:/, '');
}

function charactersOf(token: Element): string {
  // Italic is only how variables are set, and phones lack glyphs for Unicode's italic letters.
  const text = token.textContent ?? '';
  return literal(text.replace(/[𝐀-𝒛𝚨-𝝕ℎ]/gu, (letter) => letter.normalize('NFKC')));
}

function symbol(token: Element): string {
  const text = charactersOf(token).trim().replace('∣', '|');
  if (token.getAttribute('mathvariant') === 'double-struck') return `\\mathbb{${text}}`;
  if (/^[a-z]{2,}$/.test(text)) return `\\operatorname{${text}}`;
  if (/^[\u2061-\u2064]$/.test(text)) return '';
  return IS_RELATION.test(text) ? ` ${text} ` : text;
}

/**
 * What stands over or under a base: an accent, a limit, or a label that must not pass for a power.
 */
function stacked(element: Element, base: string, side: '^' | '_', script: string): string {
  const mark = script.replace(/[\s{}\\]/g, '');
  if (BRACE.test(mark)) return `(${base})`;
  if (BAR.test(mark)) {
    return literal(latexText(base).replace(/\S\p{M}*/gu, side === '^' ? '$&\u0305' : '$&\u0332'));
  }
  const accent = ACCENTS.find(([marks]) => mark.length === 1 && marks.includes(mark));
  if (accent && side === '^') return `\\${accent[1]}${base}`;
  const takesLimits = /^(?:[∏-∑∫-∳⋀-⋃⨀-⨆]|lim|arg|max|min|sup|inf)/.test(textOf(element));
  const isBraced = base.startsWith('{(');
  return !mark || (takesLimits && !isBraced) ? base + side + script : `${base} [${script}] `;
}

function fenced(element: Element, parts: string[]): string {
  const sign = (name: string, usual: string): string =>
    literal((element.getAttribute(name) ?? usual).trim().charAt(0));
  return sign('open', '(') + parts.join(sign('separators', ',')) + sign('close', ')');
}

function multiscripts(element: Element, [base = '', ...scripts]: string[]): string {
  const divider = [...element.children].findIndex((part) => kindOf(part) === 'mprescripts');
  const pairs = (list: string[]): string =>
    list.map((script, place) => (place % 2 ? '^' : '_') + script).join('');
  if (divider < 0) return base + pairs(scripts);
  return pairs(scripts.slice(divider)) + base + pairs(scripts.slice(0, divider - 1));
}

function tableRow(cells: string[]): string {
  const filled = cells.map((cell) => cell.trim()).filter(Boolean);
  return filled.join(', ').replace(ALIGNMENT_POINT, ' ');
}

export function mathmlToLatex(element: Element): string {
  const kind = kindOf(element);
  if (['annotation', 'annotation-xml', 'mphantom'].includes(kind)) return '';
  const parts = [...element.children].map(mathmlToLatex);
  const groups = parts.map((part) => `{${part}}`);
  const [first = '{}', second = '{}', third = '{}'] = groups;
  switch (kind) {
    case 'mi':
    case 'mo':
      return parts.join('') || symbol(element);
    case 'mspace':
      return element.getAttribute('linebreak') === 'newline' ? '; ' : ' ';
    case 'maction':
      return first;
    case 'mfrac': {
      const hasBar = Number.parseFloat(element.getAttribute('linethickness') ?? '') !== 0;
      return `\\${hasBar ? 'frac' : 'binom'}${first}${second}`;
    }
    case 'msqrt':
      return `\\sqrt{${parts.join('')}}`;
    case 'mroot':
      return `\\sqrt[${groups.at(-1) ?? ''}]{${parts.slice(0, -1).join('')}}`;
    case 'msub':
      return `${first}_${second}`;
    case 'msup':
      return `${first}^${second}`;
    case 'msubsup':
    case 'munderover':
      return `${first}_${second}^${third}`;
    case 'munder':
      return stacked(element, first, '_', second);
    case 'mover':
      return stacked(element, first, '^', second);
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
      return parts.length > 0 ? parts.join('') : charactersOf(element);
  }
}
