// Every setting of the relay, read from the environment and checked once, at start.
import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
/** Mistral's SDK reads these by itself, and takes even MISTRAL_DEBUG=false for a yes. */
const LEAKING_SETTINGS = ['MISTRAL_DEBUG', 'MISTRAL_SDK_TELEMETRY'];

const wholeNumber = z.coerce.number().int().nonnegative();
const limit = wholeNumber.positive();

const encryptedUrl = z.url({ protocol: /^https?$/, abort: true }).refine((address) => {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname);
}, 'Must be an https address');

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65_535).default(8787),
  TRUST_PROXY_HOPS: wholeNumber.max(10).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),

  MISTRAL_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'Must hold only the key')
    .optional(),
  MISTRAL_BASE_URL: encryptedUrl.default('https://api.mistral.ai'),
  MISTRAL_CHAT_MODEL: z.string().default('mistral-small-latest'),
  MISTRAL_OCR_MODEL: z.string().default('mistral-ocr-latest'),

  MAX_MODEL_CALLS: limit.default(1_000),
  MAX_ACTIONS: limit.default(1_000),
  ACTIONS_AT_ONCE: limit.default(64),
  MAX_BODY_MEGABYTES: limit.default(128),
  INSTALL_REQUESTS_PER_HOUR: limit.default(600),
  ADDRESS_REQUESTS_PER_HOUR: limit.default(6_000),
  DAILY_TOKENS: limit.default(100_000_000),
  DAILY_OCR_PAGES: limit.default(10_000),
  ADDRESS_SHARE_PERCENT: limit.max(100).default(50),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
});

export type RelayConfig = z.infer<typeof environmentSchema>;

/** Names each wrong setting, but never its value, which may be a secret. */
export class ConfigError extends Error {}

/** A blank setting counts as unset. Only the entry that uses Mistral needs the key. */
export function readConfig(environment: Record<string, string | undefined>): RelayConfig {
  const leaking = LEAKING_SETTINGS.find((name) => environment[name]);
  if (leaking)
    throw new ConfigError(`${leaking}: Must be unset, since it records learners' texts.`);

  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}.`);
  throw new ConfigError(faults.join('\n'));
}

/**
 * How much of a limit that everyone shares one address may take, so that it cannot lock others out.
 */
export function addressShare(
  config: RelayConfig,
  shared: 'MAX_ACTIONS' | 'MAX_BODY_MEGABYTES' | 'DAILY_TOKENS' | 'DAILY_OCR_PAGES',
): number {
  return Math.ceil((config[shared] * config.ADDRESS_SHARE_PERCENT) / 100);
}
