import { describe, expect, it } from 'vitest';
import { indexPassages } from '.';
import { sectionNamed, sectionsAbout } from './outline';

const HEADINGS = ['# Plants', '## Plant cells', '### Walls', '## Roots', '# Cells', '## Nuclei'];

describe('the outline', () => {
  const { outline } = indexPassages(HEADINGS.join('\n\n'));
  const spans = (sections) => sections.map(({ from, to }) => `${from}-${to}`);

  it('runs each section to the next heading of its level or a higher one', () => {
    expect(spans(outline)).toEqual(['0-4', '1-3', '2-3', '3-4', '4-6', '5-6']);
  });

  it('counts a word once where a subheading repeats it', () => {
    expect(spans(sectionsAbout(outline, ['plant']))).toEqual(['0-4']);
    expect(spans(sectionsAbout(outline, ['cell']))).toEqual(['1-3', '4-6']);
  });

  it('names the highest section that holds every term', () => {
    expect(sectionNamed(outline, ['cell'])).toMatchObject({ from: 4, to: 6 });
    expect(sectionNamed(outline, ['cell', 'plant'])).toMatchObject({ from: 1, to: 3 });
    expect(sectionNamed(outline, ['cell', 'root'])).toBeNull();
  });

  it.each([
    [1_200, 6],
    [900, 5],
    [400, 2],
    [200, 1],
  ])('with %i words under each heading makes %i topics', (words, topics) => {
    const body = 'Four words stand here. '.repeat(words / 4);
    const text = HEADINGS.map((heading) => `${heading}\n\n${body}`).join('\n\n');
    expect(indexPassages(text).topics.lengths).toHaveLength(topics);
  });
});
