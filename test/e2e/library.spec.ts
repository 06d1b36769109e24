import { expect, test } from './fixtures';

test.beforeEach(async ({ learner }) => {
  await learner.start();
  for (const title of ['Écologie', 'Algebra', 'Volcanoes']) {
    await learner.importText(`${title}\n\nSome words.`, 'notes.txt');
    await learner.tap('Back');
  }
});

/** The list reuses its rows, so their order on screen is not their order in the page. */
const titlesShown = (learner) =>
  expect.poll(() =>
    learner
      .part('library-row')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => row.ariaLabel.split(',')[0]),
      ),
  );

test('the Library sorts, and finds titles despite a typo or an accent', async ({
  page,
  learner,
}) => {
  await titlesShown(learner).toEqual(['Volcanoes', 'Algebra', 'Écologie']);
  await learner.tap('Newest');
  await titlesShown(learner).toEqual(['Algebra', 'Écologie', 'Volcanoes']);

  const search = page.getByRole('searchbox');
  await search.fill('vulcano');
  await titlesShown(learner).toEqual(['Volcanoes']);
  await search.fill('ecol');
  await titlesShown(learner).toEqual(['Écologie']);
  await search.fill('history');
  await learner.sees('No title matches');
});

test('a long press renames and a swipe deletes, after confirmation', async ({ page, learner }) => {
  await learner.button(/^Algebra/).click({ delay: 900 });
  await learner.field('Title').fill('x'.repeat(121));
  await learner.tap('Save');
  await learner.sees('Use at most 120 characters');
  await learner.field('Title').fill('  Linear algebra ');
  await learner.tap('Save');
  await titlesShown(learner).toEqual(['Volcanoes', 'Linear algebra', 'Écologie']);

  for (const answer of ['Cancel', 'Delete']) {
    await learner.button(/^Volcanoes/).hover({ position: { x: 280, y: 60 } });
    const { y } = (await learner.button(/^Volcanoes/).boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(80, y + 60, { steps: 10 });
    await page.mouse.up();
    await learner.sees('This removes “Volcanoes”');
    await learner.tap(answer);
  }
  await titlesShown(learner).toEqual(['Linear algebra', 'Écologie']);
});
