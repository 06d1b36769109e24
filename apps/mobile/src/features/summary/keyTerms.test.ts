import { expect, it } from 'vitest';
import { splitAtKeyTerms } from './keyTerms';

it.each([
  ['A reaction frees ions; ions move.', ['ion'], ['A reaction frees ', 'ions', '; ions move.']],
  [
    'The Calvin cycle turns.',
    ['Calvin cycle', 'cycle', 'absent'],
    ['The ', 'Calvin cycle', ' turns.'],
  ],
  ['植物进行光合作用。', ['光合作用', '植物'], ['', '植物', '进行', '光合作用', '。']],
])('marks each key term of %j once', (body, terms, pieces) => {
  expect(splitAtKeyTerms(body, terms)).toEqual(pieces);
});
