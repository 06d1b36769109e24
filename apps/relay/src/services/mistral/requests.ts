// The three requests that the relay makes of Mistral. Uploads are never used: Mistral stores them.
import type { OcrPage } from '@gistling/shared';
import type { MistralCore } from '@mistralai/mistralai/core.js';
import { chatComplete } from '@mistralai/mistralai/funcs/chatComplete.js';
import { chatStream } from '@mistralai/mistralai/funcs/chatStream.js';
import { ocrProcess } from '@mistralai/mistralai/funcs/ocrProcess.js';
import type {
  ChatCompletionRequest,
  ContentChunk,
  UsageInfo,
} from '@mistralai/mistralai/models/components';
import { MistralError } from '@mistralai/mistralai/models/errors';
import type { ModelCall, ModelReply } from '../model';

function chatRequest(model: string, call: ModelCall): ChatCompletionRequest {
  const { messages, maxTokens, temperature, format } = call;
  return {
    model,
    messages,
    maxTokens,
    temperature,
    responseFormat: format && {
      type: 'json_schema',
      jsonSchema: { name: format.name, schemaDefinition: format.schema, strict: true },
    },
  };
}

/** A reasoning model answers in chunks, of which only the text is meant for the reader. */
function textOf(content: string | ContentChunk[] | null | undefined): string {
  if (!Array.isArray(content)) return content ?? '';
  return content.map((chunk) => (chunk.type === 'text' ? chunk.text : '')).join('');
}

function tokensOf(usage: UsageInfo | undefined): ModelReply['tokens'] {
  return { input: usage?.promptTokens ?? 0, output: usage?.completionTokens ?? 0 };
}

export async function completeChat(
  client: MistralCore,
  model: string,
  call: ModelCall,
): Promise<ModelReply> {
  const answer = await chatComplete(client, chatRequest(model, call));
  if (!answer.ok) throw answer.error;
  const [choice] = answer.value.choices;
  return {
    text: textOf(choice?.message?.content),
    finished: choice?.finishReason === 'stop',
    tokens: tokensOf(answer.value.usage),
  };
}

export async function streamChat(
  client: MistralCore,
  model: string,
  call: ModelCall,
): Promise<ModelReply> {
  const answer = await chatStream(client, chatRequest(model, call));
  if (!answer.ok) throw answer.error;
  let text = '';
  // A stream that is cut short raises nothing, so only a stated stop counts as finished.
  let finished = false;
  let usage: UsageInfo | undefined;
  for await (const { data } of answer.value) {
    const [choice] = data.choices;
    const piece = textOf(choice?.delta.content);
    if (piece) call.onDelta?.(piece);
    text += piece;
    finished ||= choice?.finishReason === 'stop';
    usage = data.usage ?? usage;
  }
  return { text, finished, tokens: tokensOf(usage) };
}

/**
 * Told by the error's type, because a wrong model id is a 400 too and must not pass for a blank
 * page.
 */
function isDamagedFile(error: Error): boolean {
  return (
    error instanceof MistralError &&
    error.statusCode === 400 &&
    /"type":\s*"(invalid_request_file|document_parser_invalid_file)"/.test(error.body)
  );
}

export async function recognisePage(
  client: MistralCore,
  model: string,
  { mediaType, base64 }: OcrPage,
): Promise<string> {
  const dataUri = `data:${mediaType};base64,${base64}`;
  const answer = await ocrProcess(client, {
    model,
    // Mistral bills by the page: however many a PDF holds, it is asked for the first alone.
    ...(mediaType === 'application/pdf'
      ? { document: { type: 'document_url', documentUrl: dataUri }, pages: [0] }
      : { document: { type: 'image_url', imageUrl: dataUri } }),
    extractHeader: true,
    extractFooter: true,
    includeImageBase64: false,
    includeBlocks: false,
  });
  if (answer.ok) return answer.value.pages[0]?.markdown ?? '';
  if (isDamagedFile(answer.error)) return '';
  throw answer.error;
}
