import { describe, expect, it } from 'vitest';
import { makePdf } from '../../../../../../test/support/makePdf';
import { makeRawPdf } from '../../../../../../test/support/makeRawPdf';
import { pdfText, stacked } from '../../../../../../test/support/pdfText';

const read = (...pages) => pdfText(makePdf(pages.map((placed) => ({ placed }))));
const rowByRow = (...columns) => columns.flat().sort((a, b) => a.y - b.y);

describe('columns', () => {
  const bees = [
    'Bees visit flowers for their nectar and',
    'carry pollen as they go. A single hive',
    'may call on millions of blooms, and so',
    'an orchard depends on its visitors.',
  ];
  const ants = [
    'Ants follow trails of scent that other',
    'workers have laid. The shorter a trail,',
    'the more often it is renewed, and so',
    'the colony finds the quickest way.',
  ];
  const [left, right] = [stacked(bees), stacked(ants, { x: 300 })];
  const title = { text: 'How social insects find and share their food', x: 72, y: 170, size: 18 };

  it.each([
    ['one after the other', [title, ...left, ...right]],
    ['row by row', [title, ...rowByRow(left, right)]],
    ['backwards', [...right, ...left, title]],
  ])('reads them from the left when drawn %s', async (_, placed) => {
    expect(await read(placed)).toBe([title.text, bees.join(' '), ants.join(' ')].join('\n\n'));
  });
});

describe('tables', () => {
  const metals = stacked(['Metal', 'Tin', 'Lead', 'Zinc'], { pitch: 1.8 });
  const points = stacked(['Melts at', '232 °C', '327 °C', '420 °C'], { x: 300, pitch: 1.8 });

  it.each([
    ['row by row', rowByRow(metals, points)],
    ['column by column', [...metals, ...points]],
  ])('reads one by rows when drawn %s', async (_, placed) => {
    expect(await read(placed)).toBe('Metal | Melts at\nTin | 232 °C\nLead | 327 °C\nZinc | 420 °C');
  });

  it('keeps a wrapped cell whole, and an empty cell in its place', async () => {
    const rows = [
      [['Organ'], ['Task'], ['Weight']],
      [['Spleen'], [], ['150 g']],
      [['Liver'], ['Stores sugar and breaks', 'down poisons'], ['1500 g']],
    ];
    const placed = rows.flatMap((row, r) =>
      row.flatMap((cell, c) => stacked(cell, { x: 72 + 170 * c, y: 200 + 20 * r })),
    );
    expect(await read(placed)).toBe(
      'Organ | Task | Weight\nSpleen | | 150 g\nLiver | Stores sugar and breaks down poisons | 1500 g',
    );
  });
});

describe('slides', () => {
  it('reads boxes from the top, whatever their order in the file', async () => {
    const [a, b, c, d] = stacked(['Solids', '• keep their shape', 'Gases', '• fill any vessel'], {
      size: 20,
      pitch: 2,
    });
    expect(await read([d, a, c, b])).toBe(
      'Solids\n\n• keep their shape\n\nGases\n\n• fill any vessel',
    );
  });

  it.each([
    ['box by box', [0, 1, 2, 3]],
    ['headings first', [0, 2, 1, 3]],
  ])('keeps two lists under their own headings when drawn %s', async (_, order) => {
    const boxes = [
      stacked(['Acids']),
      stacked(['• taste sour', '• give protons', '• redden litmus'], { y: 230 }),
      stacked(['Bases'], { x: 320 }),
      stacked(['• feel soapy', '• take protons', '• turn it blue'], { x: 320, y: 230 }),
    ];
    const texts = boxes.map((box) => box.map(({ text }) => text).join('\n'));
    expect(await read(order.flatMap((index) => boxes[index]))).toBe(texts.join('\n\n'));
  });

  it('sees bullets that are drawn as shapes', async () => {
    const content =
      '90 501.5 3 3 re f 90 488.5 3 3 re f BT /F 10 Tf 100 500 Td (red cells) Tj 0 -13 Td (platelets) Tj ET';
    expect(await pdfText(makeRawPdf(content))).toBe('• red cells\n• platelets');
  });
});

describe('running heads', () => {
  const bodies = ['Granite cools slowly.', 'Basalt cools quickly.', 'Pumice floats on water.'];
  const readWith = (extras) =>
    read(...bodies.map((body, page) => [...extras(page), ...stacked([body])]));
  const top = (text: string, size = 9, x = 72) => ({ text, x, y: 50, size });

  it.each([
    [
      'a repeated head and a page number',
      (page) => [top('Geology reader'), { text: `${page + 7}`, x: 290, y: 800 }],
    ],
    [
      'a footer that counts the pages',
      (page) => [{ text: `Rocks, page ${page + 1} of 3`, x: 72, y: 800 }],
    ],
    [
      'a changing head beside the page number',
      (page) => [top(['Depth', 'Lava', 'Foam'][page]), top(`${page + 1}`, 9, 500)],
    ],
    ['a watermark', () => [{ text: 'DRAFT', x: 200, y: 500, size: 60, turn: 45 }]],
  ])('drops %s', async (_, extras) => {
    expect(await readWith(extras)).toBe(bodies.join('\n\n'));
  });

  it.each([
    ['a slide title that repeats', () => top('Igneous rock', 24)],
    ['a numbered question on each page', (page) => top(`Question ${page + 1}`, 11)],
    [
      'a figure that changes from page to page',
      (page) => top(`Density: ${[27, 30, 6][page]} units`),
    ],
  ])('keeps %s', async (_, line) => {
    const kept = bodies.flatMap((body, page) => [line(page).text, body]);
    expect(await readWith((page) => [line(page)])).toBe(kept.join('\n\n'));
  });

  it('keeps the rows of a table that fills every page', async () => {
    const pages = ['Granite', 'Basalt'].map((rock) =>
      rowByRow(
        stacked(['Rock', rock, `Old ${rock}`], { y: 60, pitch: 2 }),
        stacked(['Sinks', 'yes', 'yes'], { x: 300, y: 60, pitch: 2 }),
      ),
    );
    expect(await read(...pages)).toContain('Rock | Sinks\nGranite | yes\nOld Granite | yes');
  });
});
