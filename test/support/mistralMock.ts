// A loopback mock of Mistral's chat (plain and streamed) and OCR, for the real client to talk to.
import { readConfig } from '@gistling/relay/src/config/readConfig';
import { createMistralModel } from '@gistling/relay/src/services/mistral/createMistralModel';
import type { ModelCall } from '@gistling/relay/src/services/model';
import type { OcrPage } from '@gistling/shared';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen } from './listen';

export type MockFailure =
  /** An HTTP error whose body echoes the request, as Mistral's may. */
  | { status: number; retryAfter?: string; type?: string }
  /** Never answers, closes the socket, or answers 200 with the request in place of a reply. */
  | { fault: 'hang' | 'drop' | 'garbage' };

/** A reply's text, or its text and how it ends; a stream with `null` just stops. */
export type MockReply =
  string | { text: string; finishReason?: string | null; asChunks?: boolean } | MockFailure;

export interface MockOptions {
  reply?: (call: ModelCall) => MockReply | Promise<MockReply>;
  recognise?: (page: OcrPage) => string | MockFailure | Promise<string | MockFailure>;
  /** Takes 0.4 s, plus input at 10,000 tokens a second, plus output at 100 tokens a second. */
  paced?: boolean;
}

export interface MockRequest {
  path: string;
  headers: IncomingHttpHeaders;
  /** As it travelled, in Mistral's own field names. */
  body: any;
  /** Present for chat. */
  call?: ModelCall;
  /** The JSON that was sent back: one body, or each event of a stream. */
  answers: unknown[];
  state: 'open' | 'answered' | 'aborted';
  /** By `performance.now()`. */
  startedAt: number;
  endedAt?: number;
}

const CHARS_PER_TOKEN = 4;
const CHARS_PER_EVENT = 16;

const countTokens = (text: string) => Math.ceil(text.length / CHARS_PER_TOKEN);

const isFailure = (reply: MockReply): reply is MockFailure =>
  typeof reply === 'object' && !('text' in reply);

function callOf({ messages, max_tokens, temperature, response_format }: any): ModelCall {
  const format = response_format?.json_schema;
  return {
    messages: messages.map(({ role, content }: any) => ({ role, content })),
    maxTokens: max_tokens,
    temperature,
    format: format && { name: format.name, schema: format.schema },
  };
}

function pageOf({ document }: any): OcrPage {
  const [mediaType, base64] = (document.image_url ?? document.document_url)
    .slice('data:'.length)
    .split(';base64,');
  return { mediaType, base64 };
}

/** The two rules on messages that Mistral enforces beyond its schema. */
const breaksTurnRules = ({ messages }: ModelCall) =>
  messages.at(-1)?.role !== 'user' ||
  messages.some(({ role, content }) => role === 'assistant' && !content);

function sendJson(seen: MockRequest, response: ServerResponse, body: unknown, status = 200) {
  seen.answers.push(body);
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function fail(seen: MockRequest, response: ServerResponse, failure: MockFailure) {
  const echo = { detail: [{ type: 'error', loc: ['body'], msg: 'Refused', input: seen.body }] };
  if ('status' in failure) {
    if (failure.retryAfter) response.setHeader('Retry-After', failure.retryAfter);
    sendJson(seen, response, { ...echo, type: failure.type }, failure.status);
  } else if (failure.fault === 'garbage') sendJson(seen, response, echo);
  else if (failure.fault === 'drop') response.destroy();
}

export async function startMistralMock(options: MockOptions = {}) {
  const requests: MockRequest[] = [];
  const tokens = { input: 0, output: 0 };
  const scripted: MockFailure[] = [];

  async function answerChat(seen: MockRequest, call: ModelCall, response: ServerResponse) {
    if (breaksTurnRules(call)) return fail(seen, response, { status: 400 });
    const reply = (await options.reply?.(call)) ?? 'A reply.';
    if (isFailure(reply)) return fail(seen, response, reply);
    const whole = typeof reply === 'string' ? { text: reply } : reply;
    const text = whole.text.slice(0, call.maxTokens * CHARS_PER_TOKEN);
    const { finishReason = 'stop', asChunks } = whole;
    const finish_reason = text.length < whole.text.length ? 'length' : finishReason;

    const prompt = call.messages.map(({ content }) => content).join('\n');
    const input = countTokens(prompt + (call.format ? JSON.stringify(call.format.schema) : ''));
    const output = countTokens(text);
    tokens.input += input;
    tokens.output += output;
    const usage = { prompt_tokens: input, completion_tokens: output, total_tokens: input + output };

    const untilWritten = async (chars: number) => {
      const due = seen.startedAt + 400 + input / 10 + (chars / CHARS_PER_TOKEN) * 10;
      if (options.paced) await sleep(Math.max(0, due - performance.now()), null, { ref: false });
    };
    const message = (piece: string) => {
      const thinking = { type: 'thinking', thinking: [{ type: 'text', text: 'Let me think.' }] };
      const content = asChunks ? [thinking, { type: 'text', text: piece }] : piece;
      return { role: 'assistant', content };
    };
    const head = { id: `mock-${requests.length}`, model: seen.body.model, created: 1 };

    if (!seen.body.stream) {
      await untilWritten(text.length);
      const choices = [{ index: 0, message: message(text), finish_reason }];
      return sendJson(seen, response, { ...head, object: 'chat.completion', choices, usage });
    }
    const sendEvent = (piece: string, reason: string | null) => {
      const choices = [{ index: 0, delta: message(piece), finish_reason: reason }];
      const event = { ...head, object: 'chat.completion.chunk', choices, ...(reason && { usage }) };
      seen.answers.push(event);
      response.write(`data: ${JSON.stringify(event)}\n\n`);
    };
    response.writeHead(200, { 'Content-Type': 'text/event-stream' });
    for (let at = 0; at < text.length && seen.state === 'open'; at += CHARS_PER_EVENT) {
      const piece = text.slice(at, at + CHARS_PER_EVENT);
      await untilWritten(at + piece.length);
      sendEvent(piece, null);
    }
    if (finish_reason) sendEvent('', finish_reason);
    response.end(finish_reason ? 'data: [DONE]\n\n' : '');
  }

  async function answerOcr(seen: MockRequest, response: ServerResponse) {
    const markdown = (await options.recognise?.(pageOf(seen.body))) ?? 'A page.';
    if (isFailure(markdown)) return fail(seen, response, markdown);
    sendJson(seen, response, {
      model: seen.body.model,
      pages: [{ index: 0, markdown, images: [], dimensions: null }],
      usage_info: { pages_processed: 1 },
    });
  }

  const { url, close } = await listen(async (request, response) => {
    const body = await json(request).catch(() => null);
    if (!body) return void response.destroy();
    const { url: path = '', headers } = request;
    const call = path === '/v1/chat/completions' ? callOf(body) : undefined;
    const startedAt = performance.now();
    const seen: MockRequest = { path, headers, body, call, answers: [], state: 'open', startedAt };
    requests.push(seen);
    response.on('close', () => {
      seen.state = response.writableEnded ? 'answered' : 'aborted';
      seen.endedAt = performance.now();
    });

    const failure = scripted.shift();
    if (failure) fail(seen, response, failure);
    else if (call) await answerChat(seen, call, response);
    else if (path === '/v1/ocr') await answerOcr(seen, response);
    else fail(seen, response, { status: 404 });
  });

  const env = { MISTRAL_API_KEY: 'key-of-the-mock', MISTRAL_BASE_URL: url };
  return {
    url,
    /** The settings that point a relay at this mock. */
    env,
    /** The real Mistral client, pointed at this mock. */
    model: createMistralModel(readConfig(env)),
    /** Read at each request, so a test may change them. */
    options,
    requests,
    tokens,
    /** The next requests fail, one for each failure. The client retries a 5xx once. */
    failNext: (...failures: MockFailure[]) => void scripted.push(...failures),
    /** Forgets the requests, the token totals and any failures still scripted. */
    reset() {
      requests.length = scripted.length = tokens.input = tokens.output = 0;
    },
    close,
  };
}

export type MistralMock = Awaited<ReturnType<typeof startMistralMock>>;
