// `npm run dev`: the relay and the app together, until Ctrl-C.
import { ConfigError, readConfig } from '@gistling/relay/src/config/readConfig';
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startDevRelay } from './startDevRelay';

const APP_PORT = 8081;
const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

function lanAddress(): string {
  const cards = Object.values(networkInterfaces()).flat();
  const address = cards.find((card) => card?.family === 'IPv4' && !card.internal)?.address;
  if (!address) throw new ConfigError('--lan needs a network connection.');
  return address;
}

function startApp(settings: Record<string, string>): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--port', `${APP_PORT}`, lan ? '--lan' : '--localhost'],
    {
      cwd: import.meta.dirname,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        MISTRAL_API_KEY: undefined,
        ...settings,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
}

try {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const host = lan ? lanAddress() : '127.0.0.1';
  const config = readConfig({ ...process.env, HOST: host });
  const relayUrl = `http://${host}:${config.PORT}`;
  const model = config.MISTRAL_API_KEY ? 'mistral' : 'stand-in';

  await startDevRelay(config, [`http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`]);
  console.log(`\n  App    http://localhost:${APP_PORT}`);
  if (lan) console.log(`  Phone  point a dev build at ${host}:${APP_PORT}`);
  console.log(`  Relay  ${relayUrl}`);
  console.log(
    `  Model  ${model === 'mistral' ? 'Mistral' : 'a stand-in (set MISTRAL_API_KEY to use Mistral)'}`,
  );
  console.log('\n  The first page load takes up to a minute. Ctrl-C stops both.\n');
  startApp({ EXPO_PUBLIC_DEV_RELAY_URL: relayUrl, EXPO_PUBLIC_DEV_MODEL: model });
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
