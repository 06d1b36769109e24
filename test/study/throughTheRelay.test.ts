// The three routes and the evaluation, through the real relay and Mistral client, on the stand-in.
import { studyReply } from '@gistling/dev/standInModel/studyReply';
import { ROUTES } from '@gistling/shared';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { evaluate } from '../eval/ai';
import { inventedTextbook } from '../support/inventedTextbook';
import { startMistralMock } from '../support/mistralMock';
import { startRelay } from '../support/startRelay';
import { chunksOf } from './scriptedJob';

const TEXTS = {
  English: inventedTextbook(150),
  Chinese:
    '太阳加热海洋，使水分蒸发进入大气。水汽上升以后遇冷，凝结成为云层。云中的水滴变大，形成降雨或者降雪。部分雨水渗入土壤，补充地下水源。河流把其余的水带回海洋，完成循环。植物的叶片也向空气释放水分。',
  Arabic:
    'تسخن الشمس مياه المحيطات فتتبخر إلى الغلاف الجوي. يبرد البخار في الطبقات العليا فيتكاثف سحبا. تكبر القطرات داخل السحب فتسقط مطرا أو ثلجا. يتسرب جزء من الأمطار إلى التربة ويغذي الآبار. تعيد الأنهار بقية المياه إلى البحار فتكتمل الدورة.',
  Thai: 'ดวงอาทิตย์ทำให้น้ำในมหาสมุทรระเหยขึ้นสู่บรรยากาศ\n\nไอน้ำเย็นลงแล้วควบแน่นกลายเป็นก้อนเมฆบนท้องฟ้า\n\nหยดน้ำในเมฆรวมตัวกันแล้วตกลงมาเป็นฝนหรือหิมะ\n\nน้ำฝนบางส่วนซึมลงใต้พื้นดินและสะสมเป็นน้ำบาดาล\n\nแม่น้ำพาน้ำที่เหลือกลับสู่ทะเลจนครบวัฏจักร',
  'lecture notes':
    '# Water cycle\n- Evaporation: sunlight turns seawater into vapour\n- Condensation: cooling vapour forms clouds\n- Precipitation: heavy droplets fall as rain\n- Infiltration: rain soaks into the soil\n- Runoff: rivers return water to the ocean',
};

const mock = await startMistralMock({ reply: studyReply });
const relay = await startRelay(mock.model);
afterAll(() => Promise.all([relay.close(), mock.close()]));

test.each(Object.entries(TEXTS))('%s: a summary, a quiz and cards', async (_, text) => {
  const chunks = chunksOf(text);
  const summary = await relay.post('summary', { chunks, length: 'long' });
  const [{ body }] = ROUTES.summary.result.parse(summary.body).sections;
  expect(text).toContain(body.slice(0, 8));

  const quiz = await relay.post('quiz', { chunks, count: 5 });
  expect(ROUTES.quiz.result.parse(quiz.body).questions).toHaveLength(5);

  const { lines } = await relay.stream('cards', { chunks });
  expect(lines[0]).toEqual({ type: 'progress', done: 0, total: 5 });
  expect(ROUTES.cards.result.parse(lines.at(-1).result).cards.length).toBeGreaterThanOrEqual(5);
});

async function evaluationWith(environment: Record<string, string>) {
  const folder = mkdtempSync(join(tmpdir(), 'gistling-'));
  const printed: string[] = [];
  onTestFinished(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
    rmSync(folder, { recursive: true });
    process.exitCode = undefined;
  });
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  vi.spyOn(console, 'log').mockImplementation((line) => printed.push(line));
  vi.spyOn(console, 'error').mockImplementation((line) => printed.push(line));
  writeFileSync(join(folder, 'text.md'), inventedTextbook(1_500));
  await evaluate(join(folder, 'text.md'));
  return printed.join('\n');
}

test('the evaluation reports validity, source match, coverage and the longest option', async () => {
  const printed = await evaluationWith(mock.env);
  expect(printed).toMatch(/15 questions +100% of 25 valid +source match 100% +by fifths 3 3 3 3 3/);
  expect(printed).toMatch(/10 cards .* by fifths 2 2 2 2 2/);
  expect(printed).toMatch(/Picking the longest option scores +[\d.]+% +target ≤ 35%/);
});

test('the evaluation asks for a key', async () => {
  expect(await evaluationWith({ ...mock.env, MISTRAL_API_KEY: '' })).toContain(
    'Set MISTRAL_API_KEY',
  );
  expect(process.exitCode).toBe(2);
});
