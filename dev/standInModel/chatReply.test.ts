import { answerQuestion } from '@gistling/relay/src/modules/chat/chat.service';
import { expect, it } from 'vitest';
import { chatReply } from './chatReply';

const LEAVES = `# Photosynthesis

Photosynthesis is the process by which plants turn light into sugar. Photosynthesis takes place in the chloroplasts of many leaves. Chlorophyll plays a role by absorbing red and blue light. A second photon results in the formation of a carrier. The final stage of photosynthesis builds a group of sugars.

## Breathing

Stomata are small openings on the underside of a leaf. On hot days the stomata close because the plant must save water. Without photosynthesis the world would have little oxygen.`;

function ask(question, { text = LEAVES, history = [] } = {}) {
  const model = { complete: async (call) => ({ text: chatReply(call), finished: true }) };
  return answerQuestion(
    { chunks: [{ start: 0, text }], history, question },
    { model, onDelta() {} },
  );
}

const STOMATA = [
  { role: 'user', content: 'What are stomata?' },
  { role: 'assistant', content: '> Stomata are small openings on the underside of a leaf.' },
];

it.each([
  [
    'What does chlorophyll do?',
    LEAVES,
    'Chlorophyll plays a role by absorbing red and blue light.',
  ],
  [
    '什么是气孔？',
    '植物利用阳光制造糖分。气孔是叶片背面的小孔。根部吸收水分。',
    '气孔是叶片背面的小孔。',
  ],
  [
    'ما هي الثغور؟',
    'تصنع النباتات السكر من الضوء. الثغور فتحات صغيرة في أسفل الورقة.',
    'الثغور فتحات صغيرة في أسفل الورقة.',
  ],
])('quotes the passage for %s, with its source', async (question, text, passage) => {
  const { answer, sources } = await ask(question, { text });
  expect(answer).toBe(`> ${passage}`);
  expect(sources.map(({ start, end }) => text.slice(start, end))).toEqual([passage]);
});

it('answers a follow-up with more on the last topic', async () => {
  expect((await ask('and why?', { history: STOMATA })).answer).toMatch(/^> On hot days/);
});

it.each([
  'What are the main points?',
  'Explain this text simply',
  'Which key terms should I know?',
])('lists key sentences for "%s"', async (question) => {
  const { answer, grounding } = await ask(question, { history: STOMATA });
  expect(grounding).toBe('sourced');
  expect(answer.match(/^- /gm).length).toBeGreaterThanOrEqual(4);
});

it.each([
  'What were the football results?',
  'football results',
  'Who won the World Cup final?',
  'What was the result of the second match?',
  'Who played in the final last night?',
  'Man United results?',
  'Summarise the main football results',
])('does not cover "%s"', async (question) => {
  for (const history of [[], STOMATA]) {
    expect(await ask(question, { history })).toEqual({
      answer: 'The document does not cover this.',
      grounding: 'not-covered',
      sources: [],
    });
  }
});

it('says so in the language of the question', async () => {
  expect((await ask('Wer hat das Spiel gewonnen?')).answer).toBe('Dazu steht nichts im Dokument.');
});
