import fc from 'fast-check';

const AWKWARD = [
  '. ',
  '\n',
  '\n\n',
  ' ',
  '。',
  '? ',
  '# ',
  '- ',
  '\n```',
  '\n| ',
  '光合',
  'ภาษาไทย',
  'Dr. ',
  '😀',
];

/** Prose, markup, several scripts and random characters, jumbled. */
export const messyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({ unit: 'grapheme' }),
      fc.lorem({ maxCount: 200 }),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((parts) => parts.join(''));
