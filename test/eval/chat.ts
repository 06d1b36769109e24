// Writes, for each question of a set, the ranges that the chat would send with it.
import { choosePassages, indexPassages } from '@gistling/mobile/src/features/chat/passages';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function evaluate(setDir: string, outDir: string) {
  const folder = join(setDir, 'questions');
  mkdirSync(outDir, { recursive: true });
  for (const file of readdirSync(folder).filter((entry) => entry.endsWith('.json'))) {
    const { text, questions } = JSON.parse(readFileSync(join(folder, file), 'utf8'));
    const index = indexPassages(text);
    const ranges = questions.map(({ question, history = [] }) =>
      choosePassages(index, question, history),
    );
    writeFileSync(join(outDir, file), JSON.stringify(ranges));
  }
}
