import { describe, expect, it } from 'vitest';
import { makePdf } from '../../../../../../test/support/makePdf';
import { pdfText, stacked } from '../../../../../../test/support/pdfText';
import { createLineJoiner } from './lineJoiner';

describe('line ends', () => {
  it.each([
    ['a high tempera-', 'ture', 'a high temperature', ''],
    ['the light-', 'sensitive cells', 'the light-sensitive cells', 'a light-sensitive film'],
    ['is self-', 'evident', 'is self-evident', 'the sun and all of it'],
    ['and there-', 'fore', 'and therefore', 'the fore and aft of it is there'],
    ['die Vor-', 'und Nachteile', 'die Vor- und Nachteile', ''],
    ['das RNA-', 'Molekül', 'das RNA-Molekül', ''],
    ['die Arbeits-', 'weise', 'die Arbeitsweise', 'auf diese Weise'],
    ['from 10-', '20 mg', 'from 10-20 mg', ''],
    ['an x-', 'ray', 'an x-ray', ''],
    ['a pause -', 'then more', 'a pause - then more', ''],
    [
      'see https://example.org/cell-',
      'biology/notes',
      'see https://example.org/cell-biology/notes',
      '',
    ],
    ['细胞是生命的', '基本单位', '细胞是生命的基本单位', ''],
    ['모든 세', '포는 작다', '모든 세포는 작다', '세포가 모여 조직이 된다'],
    ['세포가', '모여 산다', '세포가 모여 산다', '세포가 모여 조직이 된다'],
  ])('joins "%s" and "%s"', (first, second, joined, elsewhere) => {
    const join = createLineJoiner([first, second, elsewhere]);
    expect(join([{ text: first }, { text: second }])).toBe(joined);
  });
});

describe('paragraphs', () => {
  const opening = [
    'Leaves catch the light and use it to make sugar from air and',
    'water, which the veins then carry away to every part of the',
  ];

  it('ends one at a short line, an indent or a gap', async () => {
    const placed = [
      ...stacked([
        ...opening,
        'plant.',
        'Roots draw water and salts from the soil by night and by day.',
      ]),
      ...stacked(['Stems hold the leaves up where the light can reach them.'], { x: 86, y: 257.2 }),
      ...stacked(['Flowers come last.'], { y: 285 }),
    ];
    const paragraphs = (await pdfText(makePdf([{ placed }]))).split('\n\n');
    expect(paragraphs.map((text) => text.split(' ')[0])).toEqual([
      'Leaves',
      'Roots',
      'Stems',
      'Flowers',
    ]);
  });

  it('joins one across pages, and puts the footnote after it', async () => {
    const note = 'Cacti use their stems.';
    const pages = [
      [...stacked(opening), ...stacked([note], { y: 700, size: 8 })],
      stacked(['growing plant.']),
    ];
    expect(await pdfText(makePdf(pages.map((placed) => ({ placed }))))).toBe(
      `${opening.join(' ')} growing plant.\n\n${note}`,
    );
  });

  it('joins nothing across a page that is unread', async () => {
    const file = makePdf([{ placed: stacked(opening) }, { picture: true }, 'and so on.']);
    expect(await pdfText(file)).toBe(`${opening.join(' ')}\n\n[page 2]\n\nand so on.`);
  });

  it('gives each list item one line', async () => {
    const placed = stacked([
      '1. Warm the water until the first small bubbles rise from',
      'the bottom.',
      '2. Stir in the salt.',
    ]);
    expect(await pdfText(makePdf([{ placed }]))).toBe(
      '1. Warm the water until the first small bubbles rise from the bottom.\n2. Stir in the salt.',
    );
  });

  it('gives a large initial to its word', async () => {
    const lines = stacked([opening[0].slice(1), opening[1]], { x: 94 });
    const placed = [{ text: 'L', x: 72, y: 214.3, size: 34 }, ...lines];
    expect(await pdfText(makePdf([{ placed }]))).toBe(opening.join(' '));
  });
});
