import { expect, it } from 'vitest';
import { namePages, relativeDay } from './wording';

it.each([
  [[3], 'Page 3'],
  [[2, 3], 'Pages 2 and 3'],
  [[1, 2, 3, 4, 7, 9], 'Pages 1–4, 7 and 9'],
])('names pages %j', (pages, words) => expect(namePages(pages)).toBe(words));

it.each([
  [new Date(2027, 2, 10, 0, 1), 'Today'],
  [new Date(2027, 2, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 2, 7, 23, 0), '3 days ago'],
  [new Date(2027, 0, 9), '2 months ago'],
])('words %s by calendar days', (moment, words) => {
  expect(relativeDay(moment, new Date(2027, 2, 10, 0, 5))).toBe(words);
});
