// The stand-in's side of the chat: it answers the relay's prompt by quoting the text in it.
import { readQuestion } from '@gistling/mobile/src/features/chat/passages/question';
import { stemOf, termsOf } from '@gistling/mobile/src/features/chat/passages/terms';
import type { ModelCall } from '@gistling/relay/src/services/model';

export function chatReply(call: ModelCall): string {
  const prompt = call.messages.at(-1)?.content ?? '';
  const sentences = [...prompt.matchAll(/^\[(\d+)\] ([^#].*)$/gm)].map(([, number, text = '']) => ({
    quote: `${text} [${number}]`,
    stems: new Set(termsOf(text).map(stemOf)),
  }));
  const asked = [...prompt.matchAll(/^(?:user: )?(".*")$/gm)]
    .map((match) => readQuestion(JSON.parse(match[1]!)))
    .findLast(({ terms, wholeText }) => wholeText || terms.length > 0);
  if (!asked || asked.wholeText) {
    const step = Math.ceil(sentences.length / 5);
    return sentences
      .filter((_, at) => at % step === 0)
      .map(({ quote }) => `- ${quote}`)
      .join('\n');
  }
  const [best] = sentences
    .map(({ quote, stems }) => ({
      quote,
      hits: asked.terms.filter((term) => stems.has(stemOf(term))).length,
    }))
    .sort((a, b) => b.hits - a.hits);
  return best && best.hits > asked.terms.length / 2
    ? `> ${best.quote}`
    : '[NONE:en] The document does not cover this.';
}
