import { CHAT_WORDS, chunkAt, countWords, ROUTES } from '@gistling/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { choosePassages, indexPassages } from '.';
import { readQuestion } from './question';
import { rankUnits } from './relevance';

const FILLER = 'The committee met on a rainy morning and read the minutes aloud before lunch. ';
const TIDES = 'Tides rise because the moon pulls the ocean towards itself.';
const YEAST = 'Yeast ferments sugar, and the bubbles lift the dough.';

/** 200 paragraphs of filler, with the facts in place of some of them. */
function documentWith(facts, filler = FILLER) {
  return Array.from({ length: 200 }, (_, at) => facts[at] ?? filler.repeat(7).trim()).join('\n\n');
}

const exchange = (question, answer) => [
  { role: 'user', content: question },
  { role: 'assistant', content: answer },
];

function sentFor(text, question, history = []) {
  const ranges = choosePassages(indexPassages(text), question, history);
  return ranges.map(({ start, end }) => text.slice(start, end)).join('\n');
}

describe('choosePassages', () => {
  const text = documentWith({
    41: `${FILLER.repeat(9)}${TIDES}`,
    163: `${FILLER.repeat(9)}${YEAST}`,
  });

  it('sends a text of 3,000 words whole, and no more of a longer one', () => {
    const whole = 'Word after word. '.repeat(1_000).trim();
    expect(sentFor(whole, 'Football?')).toBe(whole);
    expect(countWords(sentFor(`${whole} More.`, 'Word?'))).toBeLessThanOrEqual(CHAT_WORDS);
  });

  it.each(['What does yeast do?', 'Explain fermentation', 'What is fermantation of yeest sugars?'])(
    'finds the passage for "%s" and leaves the others',
    (question) => {
      expect(sentFor(text, question)).toContain(YEAST);
      expect(sentFor(text, question)).not.toContain(TIDES);
    },
  );

  it.each([
    [
      'Wer baute die Dampfmaschine?',
      'Trevithick erfand Hochdruckdampfmaschinen.',
      'Der Rat tagte am Morgen und las das Protokoll vor. ',
    ],
    [
      'Что такое энтропия?',
      'Рост энтропии необратим.',
      'Совет собрался утром и зачитал протокол заседания. ',
    ],
    [
      'ما هي الأقمار؟',
      'يدور حوله قمران وللأَقْمار مدارات.',
      'اجتمع المجلس في الصباح وقرأ محضر الجلسة. ',
    ],
    ['ज्वार क्यों आता है?', 'चंद्रमा से ज्वारों का जन्म होता है।', 'समिति सुबह मिली और उसने विवरण पढ़ा। '],
    ['什么是熵？', '系统的熵总在增加。', '委员会早上开会并宣读了会议记录。'],
    ['光合成とは何ですか', '植物は光合成で糖を作る。', '委員会は朝に集まり議事録を読んだ。'],
    [
      '광합성은 무엇인가요?',
      '식물은 광합성으로 당을 만든다.',
      '위원회는 아침에 모여 회의록을 읽었다. ',
    ],
    ['ดวงจันทร์คืออะไร', 'น้ำขึ้นเพราะดวงจันทร์ดึงดูดมหาสมุทร', 'คณะกรรมการประชุมตอนเช้าและอ่านรายงาน '],
  ])('finds the passage for %s', (question, fact, filler) => {
    const foreign = documentWith({ 123: filler.repeat(40) + fact }, filler);
    expect(sentFor(foreign, question)).toContain(fact);
    expect(sentFor(foreign, 'What are the main points?')).not.toContain(fact);
  });

  it('follows the latest exchange for a follow-up', () => {
    const history = [
      ...exchange('Who met?', FILLER.repeat(20)),
      ...exchange('What are tides?', 'The ocean rises.'),
    ];
    for (const question of ['and why?', 'Put that in simple terms', 'Seriously?']) {
      expect(sentFor(text, question, history), question).toContain(TIDES);
    }
  });

  it('drops a long conversation for a new topic', () => {
    const history = [1, 2, 3].flatMap(() =>
      exchange('When did the committee meet?', FILLER.repeat(20)),
    );
    expect(sentFor(text, 'And yeast?', history)).toContain(YEAST);
  });

  it.each([
    'What are the main points?',
    'Explain this text simply',
    'Which key terms should I know?',
    '请总结一下',
    'Quidditch?',
    '???',
  ])('spreads "%s" across the text, also after other questions', (question) => {
    const baited = documentWith({
      20: 'The main points and key terms of this text. '.repeat(50),
      41: TIDES,
    });
    for (const history of [[], exchange('What are tides?', TIDES)]) {
      const ranges = choosePassages(indexPassages(baited), question, history);
      const tenths = ranges
        .flatMap(({ start, end }) => [start, end - 1])
        .map((offset) => Math.floor((10 * offset) / baited.length));
      expect(new Set(tenths).size).toBe(10);
      expect(ranges[0].start).toBe(0);
    }
  });

  it('spreads an overview of a named section across that section', () => {
    const book = documentWith({
      0: '# Chapter 1',
      60: '# Chapter 2',
      90: '## Part 1',
      140: '# Chapter 3',
    });
    const [from, to] = [book.indexOf('# Chapter 2'), book.indexOf('# Chapter 3')];
    const ranges = choosePassages(indexPassages(book), 'Summarise chapter 2', []);
    expect(ranges.filter(({ start, end }) => end <= from || start >= to)).toEqual([]);
    expect(ranges.at(-1).end).toBeGreaterThan(to - (to - from) / 10);
  });

  it('prefers the chapter whose heading is named, however far below it the answer stands', () => {
    const laws = Array(120).fill('The assembly passed laws in the open air. '.repeat(8));
    const book = ['# Athens', ...laws, '# Sparta', ...laws, '# Thebes', ...laws].join('\n\n');
    const [from, to] = [book.indexOf('# Sparta'), book.indexOf('# Thebes')];
    const index = indexPassages(book);
    const ranked = rankUnits(index, readQuestion('Who passed laws in Sparta?'), []);
    const rankAt = (offset) => ranked.indexOf(index.units.findIndex(({ end }) => end > offset));
    expect(rankAt(to - 5_000)).toBeGreaterThanOrEqual(0);
    expect(rankAt(to - 5_000)).toBeLessThan(rankAt(from / 2));
  });

  it('leaves room for a second topic when the best one could fill the request', () => {
    const chapter = (sentence) => Array(160).fill(FILLER + sentence);
    const book = [
      ['# One', ...chapter('Salt keeps fish, and salt is cheap.')],
      ['# Two', ...chapter('Salt melts ice, and salt is spread on roads.')],
      ['# Three', ...chapter(TIDES), '# Four', ...chapter(YEAST)],
    ].flat();
    const sent = sentFor(book.join('\n\n'), 'What is salt for?');
    expect(sent).toContain('Salt keeps fish');
    expect(sent.split('Salt melts ice').length).toBeGreaterThan(10);
  });

  it('sends nothing of a text without words', () => {
    for (const empty of ['', ' \n', '* * *\n'.repeat(20_000)]) {
      expect(choosePassages(indexPassages(empty), 'Why stars?', exchange('Tides?', TIDES))).toEqual(
        [],
      );
    }
  });

  it('always gives ranges that the relay accepts, merged where adjacent', () => {
    const piece = fc.oneof(
      fc.constantFrom(
        FILLER,
        'a ',
        'A.\n\n',
        '# a\n',
        '熵',
        '熵增。',
        'น้ำขึ้น',
        '𠮷',
        '-',
        ' ',
        '\n',
        'ﷺ ',
        `a.${' '.repeat(500)}`,
        `${'x'.repeat(90)} `,
        `a ${'-'.repeat(400)}\n\n`,
      ),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 12 }),
    );
    const run = fc
      .tuple(piece, fc.constantFrom(1, 300, 9_000, 60_000, 200_000))
      .map(([each, chars]) => each.repeat(Math.min(4_000, Math.ceil(chars / each.length))));
    const question = fc.oneof(
      piece,
      fc.constantFrom('Summarise a', 'Main points?', 'x 熵 committee'),
    );
    fc.assert(
      fc.property(
        fc.array(run, { minLength: 1, maxLength: 5 }),
        question,
        piece,
        (runs, asked, earlier) => {
          const odd = runs.join('');
          fc.pre(countWords(odd) > 0);
          const ranges = choosePassages(indexPassages(odd), asked, exchange(earlier, earlier));
          const chunks = ranges.map((range) => chunkAt(odd, range));
          expect(ROUTES.chat.request.safeParse({ chunks, question: 'Why?' }).error).toBeUndefined();
          const gaps = ranges.slice(1).map(({ start }, at) => odd.slice(ranges[at].end, start));
          expect(gaps.filter((gap) => /^\s{0,64}$/.test(gap))).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 150 },
    );
  });
});
