import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wholeFields, wholeObjects } from './readReply';

const raw = String.raw;

test('LaTeX survives, whether its backslashes were escaped or not', () => {
  const latex = raw`\frac{\theta}{\beta} \rho \nu \neq \nabla \times \alpha \underline{x} \(y\)`;
  expect(wholeObjects(`{"a":"${latex}"}`)).toEqual([{ a: latex }]);
  expect(wholeObjects(JSON.stringify({ a: latex }))).toEqual([{ a: latex }]);
});

test("JSON's own escapes keep their meaning", () => {
  expect(wholeObjects(raw`{"a":"One\nunder\ne.g.\r\n\treturn \"é\u00e9\" it\'s \/"}`)).toEqual([
    { a: 'One\nunder\ne.g.\r\n\treturn "éé" it\'s /' },
  ]);
});

test('a broken item costs only itself', () => {
  const reply = '```json\n{"list":[{"a":"one",},{"a":"a 5" disk"} {"a":"two\nlines"},{"a":"cut';
  expect(wholeObjects(reply)).toEqual([{ a: 'one' }, { a: 'two\nlines' }]);
});

test('a field that is cut off or broken by a quotation mark is left out', () => {
  const reply = '{"a":"Whole.","b":"He said "no", twice.","c":["x"],"d":"Cut o';
  expect(Object.fromEntries(wholeFields(reply))).toEqual({ a: 'Whole.', c: ['x'] });
});

test('a reply cut anywhere gives exactly the items that ended before the cut', () => {
  const text = fc.string({ unit: fc.constantFrom(...'{}[]",:\\ tnfu水') });
  const item = fc.record({ source: fc.array(fc.nat()), text }, { noNullPrototype: true });
  fc.assert(
    fc.property(fc.array(item, { minLength: 1 }), fc.nat(), (items, at) => {
      const json = JSON.stringify({ items });
      const cut = at % (json.length + 1);
      const ended = items.filter(
        (_, index) => JSON.stringify({ items: items.slice(0, index + 1) }).length - 2 <= cut,
      );
      expect(wholeObjects(json.slice(0, cut))).toEqual(ended);
    }),
    { seed: 4, numRuns: 500 },
  );
});
