import fc from 'fast-check';
import { decode } from 'html-entities';
import { expect, it } from 'vitest';
import { ankiFile } from './ankiFile';
import { afterReview, dueCutoff, pileOf, UNSEEN } from './revision';

const MONDAY = new Date(2027, 2, 1, 21);
const waitOf = ({ dueAt, lastReviewedAt }) => dueAt - lastReviewedAt;

it('a known card rests longer each time, and less after it was forgotten', () => {
  const once = afterReview(UNSEEN, true, MONDAY);
  const twice = afterReview(once, true, once.dueAt);
  const forgotten = afterReview(twice, false, twice.dueAt);
  expect(pileOf(once, dueCutoff('2027-03-01'))).toBe('known');
  expect(pileOf(once, dueCutoff('2027-03-20'))).toBe('due');
  expect(pileOf(forgotten, dueCutoff('2027-03-01'))).toBe('unknown');
  expect(waitOf(twice)).toBeGreaterThan(waitOf(once));
  expect(waitOf(afterReview(forgotten, true, twice.dueAt))).toBeLessThan(waitOf(twice));
});

it('a review still works after the clock was put back', () => {
  const earlier = new Date(2027, 0, 1);
  expect(afterReview(afterReview(UNSEEN, true, MONDAY), true, earlier).lastReviewedAt).toBe(
    earlier,
  );
});

it('an exported card stays text, whatever it holds', () => {
  const side = fc
    .array(
      fc.oneof(fc.string(), fc.constantFrom('\t', '\n', '"', '#', '<br>', '[sound:a]', '&amp;')),
    )
    .map((parts) => parts.join(''));
  const property = fc.property(side, side, side, (title, front, back) => {
    const { name, content } = ankiFile(title, [{ front, back }]);
    const [separator, html, row, ...rest] = content.split('\n');
    expect([separator, html, rest]).toEqual(['#separator:tab', '#html:true', ['']]);
    expect(row).not.toMatch(/^#|["[]|<(?!br>)/);
    expect(row.split('\t').map((field) => decode(field.replaceAll('<br>', '\n')))).toEqual([
      front,
      back,
    ]);
    expect(name).toMatch(/^[\w ]+\.txt$/);
  });
  fc.assert(property, { seed: 9, numRuns: 200 });
});
