import { expect, test } from 'vitest';
import { isSoundCard } from './cards.rules';

test.each([
  ['Which organ makes bile?', 'The liver', true],
  ['Who is the author of Faust?', 'Goethe', true],
  ['哪个器官分泌胆汁？', '肝脏', true],
  ['What is the derivative of eˣ?', 'eˣ', true],
  ['How are F, m and a related?', 'F = m · a', true],
  ['What does it do?', 'Makes bile', false],
  ['What does the text say about bile?', 'The liver makes it', false],
  ['Was bildet laut Text die Galle?', 'Die Leber', false],
  ['What makes bile? Where is it stored?', 'The liver; the gall bladder', false],
  ['What does the liver do?', 'It makes bile. It stores sugar. It clears toxins.', false],
  ['Which organ, the liver, makes bile?', 'The liver', false],
  ['Which organ makes bile?', '', false],
])('%s %s', (asked, answer, isSound) => {
  expect(isSoundCard({ asked, answer }, 'The liver makes bile.')).toBe(isSound);
});
