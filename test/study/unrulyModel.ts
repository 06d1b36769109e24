// A model that misbehaves at random. Each item that it spoils carries a mark for tests to look for.
import { RelayError } from '@gistling/relay/src/RelayError';
import type { ModelCall } from '@gistling/relay/src/services/model';
import { seededRandom } from '../support/inventedTextbook';
import { editedReply } from './scriptedJob';

export const SPOILT = '¤';

type Vice = (item: any) => object;

const SOURCE_VICES: Vice[] = [
  () => ({ source: [] }),
  () => ({ source: [0] }),
  () => ({ source: 'the beginning' }),
  ({ source }) => ({ source: [...source, 99_999] }),
  ({ source }) => ({ source: [source[0] + 0.5] }),
];
const QUESTION_VICES: Vice[] = [
  ...SOURCE_VICES,
  ({ wrong }) => ({ wrong: wrong.slice(1) }),
  ({ wrong }) => ({ wrong: wrong.with(0, ' ') }),
  ({ wrong, answer }) => ({ wrong: wrong.with(1, `${answer}.`) }),
  ({ wrong }) => ({ wrong: wrong.with(2, 'None of the above') }),
  ({ wrong }) => ({ wrong: wrong.with(2, 'Both A and B') }),
  ({ answer }) => ({ answer: `${answer}, whenever the outer layer runs low` }),
  ({ question, answer }) => ({ question: `Is ${answer} meant? ${question.slice(0, 3)}` }),
  () => ({ explanation: 'Option A is correct.' }),
  () => ({ question: 'Who won the cup?', answer: 'Italy', wrong: ['Spain', 'Peru', 'Ghana'] }),
];
const CARD_VICES: Vice[] = [
  ...SOURCE_VICES,
  ({ back }) => ({ back: `The ${back} matters. `.repeat(30) }),
  ({ front, back }) => ({ front: front.replace('_____', back) }),
  ({ front }) => ({ front: `According to the passage: ${front}` }),
  () => ({ front: '' }),
  () => ({ front: 'Who won the cup?', back: 'Italy' }),
];
const PASSAGE_VICES: ((passage: string) => unknown)[] = [
  (passage) => passage + [...Array(30).keys()].map((n) => ` Layer ${n} can store energy.`).join(''),
  (passage) => `${passage.replaceAll('.', ', and').repeat(4)} that is the end.`,
  (passage) => `${passage} ${passage}`,
  (passage) => `This section discusses the layer. ${passage}`,
  (passage) => `${passage} And ${SPOILT} then the`,
  (passage) => `## ${passage.replace(/\w{6,}/, '**$&**').replace(/\.$/, ' [3].')}`,
  () => '',
  () => 7,
];

/** `percent` is how often it misbehaves, at each chance that it gets. */
export function unrulyModel(seed: number, percent: number) {
  const below = seededRandom(seed);
  const misbehaves = () => below(100) < percent;
  const pick = <Value>(values: Value[]) => values[below(values.length)];

  const spoil = (items: any[] | undefined, vices: Vice[], marked: string) =>
    items?.flatMap((item) => {
      if (!misbehaves()) return item;
      const spoilt = { ...item, ...pick(vices)(item) };
      return pick([[item, item], [{ ...spoilt, [marked]: `${spoilt[marked]} ${SPOILT}` }]]);
    });

  return (call: ModelCall) => {
    const json = editedReply(call, (reply) => {
      reply.questions = spoil(reply.questions, QUESTION_VICES, 'explanation');
      reply.cards = spoil(reply.cards, CARD_VICES, 'back');
      for (const field of Object.keys(reply).filter((name) => name.startsWith('passage'))) {
        if (misbehaves()) reply[field] = pick(PASSAGE_VICES)(reply[field]);
      }
      if (reply.heading && misbehaves()) reply.heading = pick(['Overview', '', 'Long '.repeat(40)]);
      reply.keyTerms?.push('absent term', '');
    });
    if (!misbehaves()) return json;
    return pick([
      () => json.slice(0, below(json.length)),
      () => `Here you are:\n\`\`\`json\n${json}\n\`\`\``,
      () => json.replace(' the ', ` the "${SPOILT}" `),
      () => json.replaceAll('},{', ',}{'),
      () => 'I am sorry, I cannot help with that.',
      () => {
        throw new RelayError(502, 'model-failed', 'The AI could not answer.');
      },
    ])();
  };
}
