import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { ConfigError, readConfig } from './readConfig';

const defaults = readConfig({});
const rootFile = (path: string) =>
  readFileSync(new URL(`../../../../${path}`, import.meta.url), 'utf8');

it('needs no setting, and then listens on loopback and trusts no proxy', () => {
  expect(defaults).toMatchObject({ HOST: '127.0.0.1', PORT: 8787, TRUST_PROXY_HOPS: 0 });
});

it('takes a blank setting for an unset one, and trims a key', () => {
  expect(readConfig({ MISTRAL_API_KEY: '', PORT: ' ', REDIS_URL: '' })).toEqual(defaults);
  expect(readConfig({ MISTRAL_API_KEY: 'abc\n' }).MISTRAL_API_KEY).toBe('abc');
});

it.each([
  ['PORT', 'eighty'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['DAILY_TOKENS', '-7'],
  ['MISTRAL_API_KEY', 'Bearer s3cret'],
  ['MISTRAL_BASE_URL', 'http://mistral.example'],
  ['MISTRAL_BASE_URL', 'mistral.example'],
  ['MISTRAL_DEBUG', 'false'],
  ['MISTRAL_DEBUG', '\t'],
  ['MISTRAL_SDK_TELEMETRY', 'dedicated'],
  ['REDIS_URL', 'http://user:s3cret@redis.example'],
])('refuses %s=%j by name, without repeating the value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name}: `);
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});

it('answers any environment with settings or a ConfigError', () => {
  const environment = fc.dictionary(fc.constantFrom(...Object.keys(defaults)), fc.string());
  fc.assert(
    fc.property(environment, (given) => {
      try {
        return Number.isInteger(readConfig(given).PORT);
      } catch (error) {
        return error instanceof ConfigError;
      }
    }),
    { seed: 1 },
  );
});

it('has each default written in .env.example and on the deployment page', () => {
  const page = rootFile('docs/technical/deployment.md').replace(/ +/g, ' ');
  for (const [name, value] of Object.entries(defaults)) {
    expect(rootFile('.env.example')).toContain(`${name}=${value}\n`);
    expect(page).toContain(`| \`${name}\` | \`${value}\` |`);
  }
});
