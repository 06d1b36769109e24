// Run after `npm run build`, with the MISTRAL_API_KEY that the build had.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { phoneBundles } from './phoneBundles';

const key = process.env.MISTRAL_API_KEY;
assert(key, 'Set MISTRAL_API_KEY, to any value, for both the build and this check.');

for (const { platform, bytes, sources } of phoneBundles()) {
  const ours = sources.filter((source) => !source.includes('node_modules'));
  assert(
    ours.some((source) => source.endsWith('Gistling.tsx')),
    `${platform}: the app is missing`,
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|test|apps\/relay)\/|\.test\./.test(source)),
    [],
  );
  assert(
    !bytes.includes(key) && !bytes.includes('api.mistral.ai'),
    `${platform}: holds the key or Mistral's address`,
  );
  console.log(`${platform}: no stand-in, test or key among ${sources.length} modules`);
}

const relayBuild = new URL('../../apps/relay/dist/', import.meta.url);
for (const name of readdirSync(relayBuild).filter((file) => file.endsWith('.mjs'))) {
  assert(!readFileSync(new URL(name, relayBuild)).includes(key), `relay: ${name} holds the key`);
}
console.log('relay: no key');
