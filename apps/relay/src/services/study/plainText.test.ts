import { expect, test } from 'vitest';
import { plainText } from './plainText';

test.each([
  ['## The **Calvin cycle** fixes *carbon*.', 'The Calvin cycle fixes carbon.'],
  ['- Call `len` on [a list](https://example.org).', 'Call len on a list.'],
  [
    'Ice floats [3][4]. It is light. [5, 6] It melts (sentence 7).',
    'Ice floats. It is light. It melts.',
  ],
  ['冰浮在水上[3]。', '冰浮在水上。'],
  ['It lies in ⟦2, 5⟧.', 'It lies in [2, 5].'],
  ['Water\u0000 is\nH$_2$O.', 'Water is H₂O.'],
])('cleans %j', (written, plain) => expect(plainText(written, '')).toBe(plain));

test.each([
  'A chance lies in [0, 1].',
  'The first is items[0].',
  '[1, 2, 3]',
  'a*b*c and 2**3**2 and 4 * 5 * 6',
  '__init__ fills the _____.',
  '- 5',
  'The <p> tag',
])('keeps %j', (written) => expect(plainText(written, 'It is in [0,1].')).toBe(written));
