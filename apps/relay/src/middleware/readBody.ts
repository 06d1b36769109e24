// Reads a request's JSON within its route's size limit, and checks it against the contract.
import {
  CHAT_ANSWER_CHARS,
  CHAT_HISTORY_MESSAGES,
  CHAT_QUESTION_CHARS,
  CHAT_WORDS,
  MAX_CHARS_PER_WORD,
  MAX_CHUNKS,
  MAX_COVERED_RANGES,
  MAX_URL_CHARS,
  OCR_REQUEST_CHARS,
  PLAN_WORDS,
  ROUTES,
  type RequestOf,
  type RouteName,
} from '@gistling/shared';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { RelayError } from '../RelayError';

/** The most that one UTF-16 unit takes in UTF-8. */
const BYTES_PER_CHAR = 3;
/** The names, numbers and punctuation of one chunk or range. */
const BYTES_PER_ITEM = 48;
const ENVELOPE_BYTES = 1024;

const chunkBytes = (words: number): number =>
  words * MAX_CHARS_PER_WORD * BYTES_PER_CHAR + MAX_CHUNKS * BYTES_PER_ITEM;

const CONTENT_BYTES: Record<RouteName, number> = {
  summary: chunkBytes(PLAN_WORDS.premium),
  quiz: chunkBytes(PLAN_WORDS.premium),
  cards: chunkBytes(PLAN_WORDS.premium) + MAX_COVERED_RANGES * BYTES_PER_ITEM,
  chat:
    chunkBytes(CHAT_WORDS) +
    (CHAT_HISTORY_MESSAGES * CHAT_ANSWER_CHARS + CHAT_QUESTION_CHARS) * BYTES_PER_CHAR,
  ocr: OCR_REQUEST_CHARS,
  fetchUrl: MAX_URL_CHARS * BYTES_PER_CHAR,
};

const limitOf = (route: RouteName): number => CONTENT_BYTES[route] + ENVELOPE_BYTES;

/** Each chunk or range is an object of two fields. */
const MAX_VALUES = 3 * (MAX_CHUNKS + MAX_COVERED_RANGES) + 100;
const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = Buffer.from('"\\,{[');

const TOO_LARGE = 'This is too large to send.';
const NOT_UNDERSTOOD = 'The request was not understood. Please update Gistling and try again.';

const tooLarge = (): RelayError => new RelayError(413, 'too-large', TOO_LARGE);
const badRequest = (message = NOT_UNDERSTOOD): RelayError =>
  new RelayError(400, 'bad-request', message);

/** Millions of tiny values fit the size limit, but would take seconds to parse and to refuse. */
function checkValueCount(json: Buffer): void {
  let values = 0;
  for (let at = 0; at < json.length; at += 1) {
    const byte = json[at];
    if (byte === QUOTE) {
      at += 1;
      while (at < json.length && json[at] !== QUOTE) at += json[at] === BACKSLASH ? 2 : 1;
    } else if (byte === COMMA || byte === BRACE || byte === BRACKET) {
      values += 1;
      if (values > MAX_VALUES) throw tooLarge();
    }
  }
}

/** The most that this request's body can weigh. One announced as too large is refused unread. */
export function expectedBytes(route: RouteName, request: Request): number {
  const bytes = Number(request.get('Content-Length') ?? limitOf(route));
  if (bytes > limitOf(route)) throw tooLarge();
  return bytes;
}

export function bodyReader<Name extends RouteName>(
  route: Name,
): (request: Request, response: Response) => Promise<RequestOf<Name>> {
  const parseJson = promisify(
    express.json({
      limit: limitOf(route),
      // A compressed body would weigh more than it announced.
      inflate: false,
      verify: (_request, _response, json, encoding) => {
        if (encoding !== 'utf-8') throw badRequest();
        checkValueCount(json);
      },
    }),
  );

  return async (request, response) => {
    // The parser's errors quote the body, so only their status is kept.
    await parseJson(request, response).catch(({ status }: { status?: number }) => {
      throw status === 413 ? tooLarge() : badRequest();
    });
    // The contract's own messages stay. Zod's are replaced, since they may name what was sent.
    const body = ROUTES[route].request.safeParse(request.body, {
      error: ({ code }) => (code === 'too_big' ? TOO_LARGE : NOT_UNDERSTOOD),
    });
    // An open connection may outlive the answer, and must not keep the text alive.
    request.body = undefined;
    if (!body.success) throw badRequest(body.error.issues[0]?.message);
    return body.data as RequestOf<Name>;
  };
}
