// Reads whatever is whole in a model's JSON, though the reply be cut off, fenced or malformed.

const STRING = /"(?:[^"\\]|\\[^])*"/.source;
// Lookaheads, so that a match spoilt by a stray quotation mark does not swallow the next one.
const FLAT_OBJECT = new RegExp(`(?=(\\{\\s*${STRING}(?:[^{}"]|${STRING})*\\}))`, 'g');
const FIELD = new RegExp(
  `"(\\w+)"\\s*:\\s*(?=(${STRING}|\\[(?:[^[\\]"]|${STRING})*\\])\\s*(?:\\}|$|,\\s*(?:["}]|$)))`,
  'g',
);
const STRING_OR_LAST_COMMA = new RegExp(`(${STRING})|,(?=\\s*[}\\]])`, 'g');

/** The LaTeX commands that begin like a line break, without their \n. */
const N_COMMAND =
  /(?:[eiu](?![.)])|e[qg]|abla|ot(?:in)?|mid|[lg]eq|exists|subseteq|parallel|[rR]ightarrow)(?!\p{L})/u;
/** What is meant as JSON, which would also read \frac, \theta, \beta and \rho as control codes. */
const MEANT_ESCAPE = [
  /["\\/]|u[\da-fA-F]{4}|[rt](?![a-z])/.source,
  `n(?!${N_COMMAND.source})${/(?:\\t(?!heta|imes|ext|a[nu]\b))*/.source}`,
].join('|');
const ESCAPE_OR_BACKSLASH = new RegExp(`(\\\\(?:${MEANT_ESCAPE}))|\\\\(')?`, 'gu');

function mendString(json: string): string {
  return json
    .replace(ESCAPE_OR_BACKSLASH, (_, escape?: string, quote?: string) => escape ?? quote ?? '\\\\')
    .replace(/\p{Cc}/gu, '\\n');
}

function parse(json: string): unknown {
  try {
    return JSON.parse(json.replace(STRING_OR_LAST_COMMA, (_, string = '') => mendString(string)));
  } catch {
    return undefined;
  }
}

/** The reply's innermost objects that were written to their end. */
export function wholeObjects(reply: string): unknown[] {
  return [...reply.matchAll(FLAT_OBJECT)].flatMap(([, json = '']) => parse(json) ?? []);
}

/** The reply's strings and flat lists that were written to their end, by name. */
export function wholeFields(reply: string): Map<string, unknown> {
  return new Map([...reply.matchAll(FIELD)].map(([, name = '', json = '']) => [name, parse(json)]));
}
