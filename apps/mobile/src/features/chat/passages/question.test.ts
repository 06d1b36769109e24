import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readQuestion } from './question';

const WHOLE_TEXT = {
  en: [
    'What are the main points?',
    'Explain this text simply',
    'Which key terms should I know?',
    'Give me a short summary in 3 sentences',
    "What's this document about?",
  ],
  de: [
    'Was sind die wichtigsten Punkte?',
    'Erkläre diesen Text einfach',
    'Worum geht es in dem Text?',
    'Fasse das kurz zusammen',
  ],
  es: [
    '¿Cuáles son los puntos principales?',
    'Explica este texto de forma sencilla',
    '¿Qué términos clave debo conocer?',
  ],
  fr: [
    'Quels sont les points principaux ?',
    'De quoi parle ce texte ?',
    'Quels termes clés dois-je connaître ?',
  ],
  pt: ['Quais são os pontos principais?', 'Faça um resumo'],
  it: ['Quali sono i punti principali?', 'Spiega questo testo in modo semplice'],
  nl: ['Wat zijn de belangrijkste punten?'],
  pl: ['Jakie są główne myśli tego tekstu?'],
  tr: ['Ana noktalar nelerdir?', 'Bu metni özetle'],
  id: ['Apa saja poin utamanya?'],
  ru: ['Каковы основные идеи текста?', 'Объясни этот текст простыми словами'],
  ar: ['ما هي النقاط الرئيسية؟', 'اشرح هذا النص ببساطة', 'لخّص النص'],
  hi: ['मुख्य बिंदु क्या हैं?', 'इस पाठ को सरल भाषा में समझाइए'],
  ko: ['핵심 내용은 무엇인가요?', '이 글을 쉽게 설명해 주세요'],
  zh: ['这篇文章的主要内容是什么？', '请总结一下', '我应该知道哪些关键术语？'],
  ja: ['要点は何ですか？', 'この文章を簡単に説明してください', '主なポイントは何ですか'],
  th: ['ประเด็นหลักคืออะไร', 'ช่วยสรุปบทความนี้หน่อย'],
};

describe('readQuestion', () => {
  it.each(Object.entries(WHOLE_TEXT))(
    'knows questions about the whole text in %s',
    (language, questions) => {
      for (const question of questions) {
        expect(readQuestion(question), question).toMatchObject({
          language,
          overview: true,
          terms: [],
        });
      }
    },
  );

  it.each([
    'and why?',
    'Tell me more',
    'Und warum?',
    '¿Y por qué?',
    '为什么？',
    'ولماذا؟',
    'なぜですか',
  ])('finds no topic in the follow-up %s', (question) =>
    expect(readQuestion(question)).toMatchObject({ overview: false, terms: [] }),
  );

  it.each([
    ['What is a key?', ['key']],
    ['What is short-term memory?', ['short', 'term', 'memory']],
    ['When did Tesla die?', ['tesla', 'die']],
    ['Man United results', ['man', 'united', 'results']],
    ['Was ist Größe?', ['grosse']],
    ['什么是熵？', ['熵']],
  ])('keeps the topic of %s', (question, terms) => {
    expect(readQuestion(question)).toMatchObject({ overview: false, terms });
  });

  it('tells an overview of a topic from one of the whole text', () => {
    expect(readQuestion('What are the main points about mitosis?')).toMatchObject({
      overview: true,
      terms: ['mitosis'],
    });
    expect(readQuestion('Summarise chapter 3 in 50 words').terms).toEqual(['3']);
  });

  it('gives only terms that can be looked up, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (question) => {
        for (const term of readQuestion(question).terms) expect(term).toMatch(/^[^\n]+$/);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
