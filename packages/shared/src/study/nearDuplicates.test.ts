import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isNearDuplicate } from './nearDuplicates';

test.each([
  ['What is photosynthesis?', 'what is  Photosynthesis'],
  ['Which pigment absorbs light?', 'What pigments absorb light?'],
  ['Where in the cell does glycolysis occur?', 'Where does glycolysis occur in a cell?'],
  ['Why do leaves look green?', 'Why do leaves usually look green?'],
  ['Was ist die Industrielle Revolution?', 'Was ist eine industrielle Revolution?'],
  ['什么是监督学习？', '监督学习是什么?'],
  ['ما هو المِرِّيخ؟', 'ما المريخ؟'],
  ['???', '???'],
])('%s repeats %s', (a, b) => expect(isNearDuplicate(a, b)).toBe(true));

test.each([
  ['What is hostile aggression?', 'What is instrumental aggression?'],
  ['What is aggression?', 'What is hostile aggression?'],
  ['How many daughter cells come out of mitosis?', 'How many daughter cells come out of meiosis?'],
  ['What does photosystem I pass on?', 'What does photosystem II pass on?'],
  ['What does a lack of vitamin A cause?', 'What does a lack of vitamin D cause?'],
  ['Which gas is made by green plants?', 'Which gas is not made by green plants?'],
  ['Convert Celsius to Fahrenheit', 'Convert Fahrenheit to Celsius'],
  ['What is 6 + 2?', 'What is 6 - 2?'],
  ['什么是监督学习？', '什么是无监督学习？'],
  ['كم يبلغ قطر المريخ؟', 'كم يبلغ قطر الأرض؟'],
  ['der', 'die'],
  ['🙂', '🙁'],
])('%s differs from %s', (a, b) => expect(isNearDuplicate(a, b)).toBe(false));

test('any text repeats itself, and the order of the two never matters', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.lorem());
  fc.assert(
    fc.property(text, text, (a, b) => {
      expect(isNearDuplicate(a, a)).toBe(true);
      expect(isNearDuplicate(a, `${a} ${b}`)).toBe(isNearDuplicate(`${a} ${b}`, a));
    }),
    { seed: 4 },
  );
});
