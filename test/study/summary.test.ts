// How a summary is laid out, and what the further round mends.
import { studyReply } from '@gistling/dev/standInModel/studyReply';
import { summarise } from '@gistling/relay/src/modules/summary/summary.service';
import { countWords, SUMMARY_LENGTHS } from '@gistling/shared';
import { expect, test } from 'vitest';
import { inventedTextbook } from '../support/inventedTextbook';
import { chunksOf, editedReply, fifthsReached, promptOf, scriptedJob } from './scriptedJob';

const chunks = chunksOf(inventedTextbook(2_000));
const LONG_TEXT = inventedTextbook(13_000);
const NOTE = chunksOf(
  'Die Dampfmaschine trieb Pumpen und Webstühle an, und der Bedarf an Kohle wuchs. '.repeat(12),
);

test.each(SUMMARY_LENGTHS)('a %s summary draws on every fifth of a long text', async (length) => {
  const job = scriptedJob();
  const { sections } = await summarise({ chunks: chunksOf(LONG_TEXT), length }, job);
  // The stand-in quotes, so each sentence shows where it came from.
  const quoted = sections.flatMap(({ body }) => body.split(/\.\s*/).filter(Boolean));
  const sources = quoted.map((sentence) => {
    const start = LONG_TEXT.indexOf(sentence);
    return { source: { start, end: start + sentence.length } };
  });
  expect(fifthsReached(LONG_TEXT, sources)).toEqual([0, 1, 2, 3, 4]);
  expect(sections).toHaveLength({ short: 1, medium: 3, long: 5 }[length]);
  expect(sections.map(({ source }) => LONG_TEXT[source.start])).toEqual(sections.map(() => '#'));
  expect(job.progress.at(-1)).toEqual({ done: job.calls.length, total: job.calls.length });
});

test('an overlong draft is condensed, without sending the text again', async () => {
  const job = scriptedJob((call, index) => {
    const content = promptOf(call).replaceAll(/about \d+ words/g, 'about 80 words');
    return studyReply(index === 0 ? { ...call, messages: [{ role: 'user', content }] } : call);
  });
  const { sections } = await summarise({ chunks, length: 'short' }, job);
  expect(countWords(sections[0].body)).toBeLessThanOrEqual(150);
  expect(job.calls.map((call) => countWords(promptOf(call)) < 700)).toEqual([false, true]);
});

test('sections that open alike or share a heading are written again', async () => {
  const job = scriptedJob((call, index) =>
    editedReply(call, (reply) => {
      if (index < 3) reply.heading = 'Overview';
      if (index < 3) reply.passage1 = `This section shows: ${reply.passage1}`;
    }),
  );
  const { sections } = await summarise({ chunks, length: 'medium' }, job);
  expect(sections.map(({ body }) => body.startsWith('This section'))).toEqual([true, false, false]);
  expect(new Set(sections.flatMap(({ heading }) => heading ?? [])).size).toBe(3);
  expect(promptOf(job.calls[3])).toContain('- this section shows');
});

test.each([
  ['in another language', 'The Dampfmaschine drove pumps and looms, raising demand for coal.'],
  ['about something else', 'Visit my shop for cheap watches.'],
])('a reply %s is written again', async (_, stray) => {
  const passage1 = 'Dampfmaschinen ließen den Bedarf an Kohle wachsen.';
  const job = scriptedJob((_, index) =>
    JSON.stringify({ passage1: index ? passage1 : stray, keyTerms: ['kohle', 'Stahl'] }),
  );
  const { sections } = await summarise({ chunks: NOTE, length: 'short' }, job);
  expect(sections).toMatchObject([{ body: passage1, keyTerms: ['Kohle'] }]);
});

test('a sentence that will not fit is an error, not half a sentence', async () => {
  const passage1 = `${'Der Bedarf an Kohle wuchs, '.repeat(9)}und wuchs.`;
  const summary = summarise(
    { chunks: NOTE, length: 'short' },
    scriptedJob(() => JSON.stringify({ passage1 })),
  );
  await expect(summary).rejects.toMatchObject({ status: 502, code: 'summary-too-long' });
});

test('a summary is not cut at an abbreviation', async () => {
  const kept = 'Der Bedarf an Kohle wuchs.';
  const passage1 = `${kept} Die Pumpen von Ing. Watt trieb die Dampfmaschine an, und der Bedarf wuchs.`;
  const job = scriptedJob(() => JSON.stringify({ passage1 }));
  const { sections } = await summarise({ chunks: NOTE, length: 'short' }, job);
  expect(sections[0].body).toBe(kept);
});

test('a stretch that is left out twice fails the request', async () => {
  const job = scriptedJob((call) => editedReply(call, (reply) => delete reply.passage4));
  const summary = summarise({ chunks, length: 'short' }, job);
  await expect(summary).rejects.toMatchObject({ status: 502, code: 'part-failed' });
});

test('a very short text is refused, with the length that would work', async () => {
  const ask = (words, length) =>
    summarise({ chunks: chunksOf(inventedTextbook(words)), length }, scriptedJob());
  await expect(ask(60, 'short')).rejects.toThrow('Choose Long.');
  await expect(ask(60, 'long')).resolves.toMatchObject({ sections: [{}] });
  await expect(ask(19, 'long')).rejects.toMatchObject({ status: 422, code: 'text-too-short' });
});
