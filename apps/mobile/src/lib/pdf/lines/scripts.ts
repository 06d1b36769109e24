// Keeps raised and lowered characters apart from the rest: 10⁹ is not 109.
import type { Run } from '../geometry';

type Script = 'raised' | 'lowered';

const FORMS = {
  raised: [
    '0123456789+-−–=()abcdefghijklmnoprstuvwxyzABDEGHIJKLMNOPRTUVW◦∘',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁⱽᵂ°°',
  ],
  lowered: ['0123456789+-−–=()aehijklmnoprstuvx', '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ'],
} as const;

/** These read the same at any height. */
const UNCHANGED = ",*∗⋆†‡§′″'’°®©™[]";
const ORDINAL_ENDING = /^(?:st|nd|rd|th|er|ère|re|ème|TM)$/;
const NAME = /^\p{L}{3}/u;

/** Whether `run` is a superscript or subscript of `base`. */
export function scriptOf(run: Run, base: Run): Script | null {
  const rise = (base.baseline - run.baseline) / base.size;
  if (rise > -0.07 && rise < 0.18) return null;
  const isSmall = run.size < 0.9 * base.size;
  const isShiftedNumber =
    Math.abs(rise) > 0.2 &&
    Math.abs(rise) < 0.55 &&
    Math.abs(run.left - base.right) < 0.1 * base.size &&
    /^[-−]?\d+$/.test(run.text);
  if (!isSmall && !isShiftedNumber) return null;
  return rise > 0 ? 'raised' : 'lowered';
}

/** In Unicode's small characters where it has them all, and otherwise as one would type it. */
export function writeScript(text: string, script: Script): string {
  if (script === 'raised' ? ORDINAL_ENDING.test(text) : NAME.test(text)) return text;
  const [plain, small] = FORMS[script];
  const chars = [...text.replace(/ (?!\w)|(?<!\w) /g, '')];
  const written = chars.map((char) =>
    char === ' ' || UNCHANGED.includes(char) ? char : small[plain.indexOf(char)],
  );
  if (!written.includes(undefined)) return written.join('');
  // A lowered letter only names a thing, so it can stand on the line without changing a value.
  if (script === 'lowered' && /^\p{L}[\p{L}\d, ]*$/u.test(text)) return text;
  return (script === 'raised' ? '^' : '_') + (chars.length > 1 ? `(${text})` : text);
}
