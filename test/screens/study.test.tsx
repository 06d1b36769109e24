import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp, sees } from './renderApp';

// The fake phone reads a picked file's address as its content.
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [
      {
        name: 'tides.md',
        size: 90,
        uri: '# Tides\n\n- The **moon** pulls.\n\n| a | b |\n|---|---|\n| 1 | 2 |\n\n> The sun helps.',
      },
    ],
  }),
}));

it('takes a file through summary, quiz, cards and chat', async () => {
  const { phone, send } = await renderApp();
  await press('Not now', 'Import', 'File', 'Save', 'Summary', 'Generate');
  await sees('Privacy notice');
  expect(send).not.toHaveBeenCalled();
  await press('Understood');
  await sees('A short canned summary.');

  await press('Quiz', 'Generate', /The true one/, /^Show in text/, 'Back');
  for (let answered = 1; answered < 5; answered += 1) await press('Next question', /^A: /);
  await press('See result');
  await sees('2 out of 5');

  await press('Cards', 'Generate', 'Question: Define light');
  await sees('All about light');
  await press('Not known');
  await sees('Card 2 of 10');

  await press('Chat');
  fireEvent.changeText(await screen.findByLabelText('Ask about this document'), 'Why?');
  await press('Send');
  await sees('A canned answer.');
  await sees('6 of 10 AI actions left today');

  act(() => phone.setOnline(false));
  await sees('Needs internet');
  await press('Back');
  await sees('0 of 10 cards known · 1 not known');
});
