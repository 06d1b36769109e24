import { expect, test } from 'vitest';
import { isFairQuestion, readQuestion } from './quiz.rules';

const FAIR = {
  source: [1],
  question: 'Where is bile made?',
  answer: 'In the liver',
  wrong: ['In the spleen', 'In the kidneys', 'In the colon'],
  explanation: 'The liver makes bile.',
};
const read = (changes) => readQuestion({ ...FAIR, ...changes }, (text) => text);
const isFair = (changes) =>
  isFairQuestion(read(changes), 'It makes bile and stores vitamins A and D.');

test.each([
  'All of the above',
  'None of these.',
  'All answers are correct',
  'Both A and B',
  'A, B and C',
  'D) In the colon',
  'Keine der oben genannten',
  'Toutes les réponses ci-dessus',
  'Ninguna de las anteriores',
  'Все вышеперечисленное',
  'جميع ما سبق',
  '以上都不对',
  '上記のすべて',
  'in the Liver.',
  '',
])('the option %j spoils a question', (option) => {
  expect(isFair({ wrong: FAIR.wrong.with(2, option) })).toBe(false);
});

test.each([
  { answer: 'In the cells of the liver, from cholesterol' },
  { answer: 'Liver', wrong: ['In the spleen wall', 'In the left kidney', 'In the upper colon'] },
  { answer: '由肝细胞利用胆固醇合成', wrong: ['由脾脏合成', '由肾脏合成', '由结肠合成'] },
  { question: 'Bile is made in the liver. Where is bile made?' },
  {
    question: 'Which organ do liver cells form?',
    answer: 'The liver',
    wrong: ['The spleen', 'The colon', 'The heart'],
  },
  { question: 'What does sentence 4 say about bile?' },
  { explanation: 'Option B is right, since the liver makes bile.' },
  { explanation: 'The first option names the organ.' },
])('%j is unfair', (changes) => expect(isFair(changes)).toBe(false));

test.each([
  {},
  { answer: 'Aa', wrong: ['AA', 'aa', 'AB'] },
  { answer: 'A and D', wrong: ['B and C', 'C and D', 'A and B'] },
  { answer: 'All cells', wrong: ['None of the bones', 'Both kidneys', 'All above 40 °C'] },
  {
    question: 'Which makes bile, liver or spleen?',
    answer: 'Liver',
    wrong: ['Spleen', 'Colon', 'Heart'],
  },
  {
    question: 'Which photosystem splits water?',
    answer: 'Photosystem II',
    wrong: ['Photosystem I', 'Rubisco', 'ATP synthase'],
  },
])('%j is fair', (changes) => expect(isFair(changes)).toBe(true));

test('letters before all options are taken off, but not an initial', () => {
  const labelled = { answer: 'B) Liver.', wrong: ['A) Spleen', 'C) Colon', 'D) Heart'] };
  expect(read(labelled)).toMatchObject({ answer: 'Liver', wrong: ['Spleen', 'Colon', 'Heart'] });
  const species = { answer: 'C. elegans', wrong: ['E. coli', 'B. subtilis', 'A. thaliana'] };
  expect(read(species)).toMatchObject(species);
});
