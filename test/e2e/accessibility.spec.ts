import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { take, WALKS } from './tour';

const SETTINGS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 760 } },
] as const;

/** The names of controls that are too small for a thumb, or reach past the side of the screen. */
const misfits = (controls: Element[]) =>
  controls
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.5 || left < 0 || right > innerWidth;
    })
    .map((control) => control.ariaLabel);

for (const settings of SETTINGS) {
  test.describe(settings.colorScheme, () => {
    test.use({ ...settings, contextOptions: { reducedMotion: 'reduce' } });
    for (const [name, walk] of Object.entries(WALKS)) {
      test(`axe finds nothing serious and every control fits: ${name}`, async ({
        page,
        learner,
        relay,
      }) => {
        test.slow();
        await take(walk, learner, relay, async (stop) => {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) =>
              nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
            );
          expect.soft(serious, stop).toEqual([]);
          const controls = page
            .getByRole('button')
            .or(page.getByRole('tab'))
            .or(page.getByRole('radio'));
          expect.soft(await controls.evaluateAll(misfits), stop).toEqual([]);
        });
      });
    }
  });
}
