import { loadImage } from '@napi-rs/canvas';
import { storedOriginals } from '../support/browserStorage';
import { file } from '../support/learner';
import { LOCATION_MARK, pagePicture, phonePhoto } from '../support/pictures';
import { answers, canned, delayed, emptyOcr, serverError } from '../support/standInRelay';
import { expect, test } from './fixtures';
import { actionsCharged } from './stored';

const pictureOfWidth = (width: number) => file(`${width}.jpg`, pagePicture('', [width, 40]));
const sentPictures = (relay) =>
  relay.requests.flatMap(({ body }) =>
    body.pages.map(({ base64 }) => Buffer.from(base64, 'base64')),
  );

test('scanned pages can be added, retaken, removed and reordered', async ({
  page,
  learner,
  relay,
}) => {
  relay.script(
    'ocr',
    answers(() => ({ text: '', pages: ['12\n\n# Glaciers\n\nIce flows.', ''] })),
  );
  await learner.start();
  await learner.pick('Scan', pictureOfWidth(10));
  await learner.choose('Add page', pictureOfWidth(20));
  await expect(learner.heading('2 pages')).toBeVisible();
  await learner.choose('Add page', pictureOfWidth(30));
  await learner.choose('Retake page 3', pictureOfWidth(35));
  await learner.tap('Remove page 2');
  await expect(learner.heading('2 pages')).toBeVisible();
  await learner.tap('Move page 2 up', 'Done');

  await expect(learner.field('Title')).toHaveValue('Glaciers');
  await learner.sees('No readable text found on page 2');
  const sent = await Promise.all(sentPictures(relay).map((bytes) => loadImage(bytes)));
  expect(sent.map(({ width }) => width)).toEqual([35, 10]);
  await learner.save();
  expect((await storedOriginals(page)).size).toBe(2);
});

test('a photo leaves the phone upright, shrunk and without its location', async ({
  learner,
  relay,
}) => {
  relay.script('ocr', canned);
  await learner.start();
  await learner.pick('Image', file('photo.jpg', phonePhoto()));
  await learner.tap('Done');
  await learner.sees('Review text');
  const [sent] = sentPictures(relay);
  expect(sent.includes(LOCATION_MARK) || sent.includes('Exif')).toBe(false);
  const { width, height } = await loadImage(sent);
  expect([width, height]).toEqual([1650, 2200]);
});

test('recognition that finds nothing says so and costs nothing', async ({
  page,
  learner,
  relay,
}) => {
  relay.script('ocr', emptyOcr);
  await learner.start();
  await learner.pick('Image', pictureOfWidth(10));
  await learner.tap('Done');
  await learner.sees('No readable text found');
  await expect(learner.heading('1 page')).toBeVisible();
  expect(await actionsCharged(page)).toBe(0);
});

test('fifty pages are one action, and a retry sends only what is missing', async ({
  page,
  learner,
  relay,
}) => {
  const pictures = Array.from({ length: 51 }, (_, index) => pictureOfWidth(10 + index));
  await learner.start();
  await learner.pick('Image', ...pictures);
  await learner.sees('at most 50 pages');
  await learner.choose('Image', ...pictures.slice(1));
  await expect(learner.heading('50 pages')).toBeVisible({ timeout: 60_000 });

  relay.script('ocr', canned, canned, delayed(), delayed());
  await learner.tap('Done');
  await learner.sees('Page 11 of 50');
  await expect.poll(() => relay.requests.length).toBe(4);
  await learner.tap('Cancel');

  relay.script('ocr', serverError, serverError);
  await learner.tap('Done');
  await expect(learner.button('Retry')).toBeVisible();
  expect(await actionsCharged(page)).toBe(0);

  relay.requests.length = 0;
  relay.script('ocr', ...Array(8).fill(canned));
  await learner.tap('Retry');
  await learner.sees('150 words');
  expect(sentPictures(relay)).toHaveLength(40);
  expect(await actionsCharged(page)).toBe(1);
});

test('a picture that cannot be opened is named, and the others are kept', async ({ learner }) => {
  await learner.start();
  await learner.pick('Image', pictureOfWidth(10), file('broken.jpg', 'no'), pictureOfWidth(20));
  await learner.sees('Left out of those you chose: page 2.');
  await expect(learner.heading('2 pages')).toBeVisible();
});
