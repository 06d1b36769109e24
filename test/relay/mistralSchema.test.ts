// Holds the client's requests and the mock's answers against Mistral's own OpenAPI schema.
// Runs where MISTRAL_OPENAPI is the path of that schema as JSON.
import { Ajv2020 } from 'ajv/dist/2020.js';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { pdfSaying } from '../support/ocrPages';
import { markedRequests, standIn } from './markers';
import { startPair } from './startPair';

const schemaPath = process.env.MISTRAL_OPENAPI;

it.skipIf(!schemaPath)("client and mock keep to Mistral's schema", async () => {
  const { components } = JSON.parse(readFileSync(schemaPath!, 'utf8'));
  // In these two places the published schema refuses Mistral's own answers.
  const { ChatCompletionResponse, UsageInfo } = components.schemas;
  for (const part of ChatCompletionResponse.allOf ?? [ChatCompletionResponse]) {
    part.required &&= part.required.filter((name: string) => name !== 'data');
  }
  delete UsageInfo.additionalProperties;
  const ajv = new Ajv2020({ strict: false, validateFormats: false });
  ajv.addSchema({ components }, 'mistral');
  const faults = (name: string, value: unknown) =>
    ajv.validate(`mistral#/components/schemas/${name}`, value) ? [] : ajv.errors;
  expect(faults('OCRRequest', { model: 'no document' })).not.toEqual([]);

  const { mock, relay } = await startPair();
  Object.assign(mock.options, standIn);
  for (const [route, body] of markedRequests(mock.url)) await relay.stream(route, body);
  await relay.post('ocr', { pages: [pdfSaying('One')] });

  const kinds = new Set();
  for (const { call, body, answers } of mock.requests) {
    const name = call ? 'ChatCompletion' : 'OCR';
    const answerName = body.stream ? 'CompletionChunk' : `${name}Response`;
    kinds.add(answerName);
    expect(faults(`${name}Request`, body)).toEqual([]);
    expect(answers.flatMap((answer) => faults(answerName, answer))).toEqual([]);
  }
  expect(kinds.size).toBe(3);
});
