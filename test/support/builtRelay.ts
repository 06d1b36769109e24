// Builds the production relay into a folder outside the checkout, and runs it there.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, realpath } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { relayCaller } from './startRelay';

/** Returns a new folder that holds nothing but `dist`. */
export async function buildRelay() {
  const folder = await realpath(await mkdtemp(join(tmpdir(), 'gistling-relay-')));
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'build.ts', folder], {
    cwd: join(import.meta.dirname, '../../apps/relay'),
  });
  return folder;
}

/** Rejects with all that it printed if the relay stops before it listens. */
export async function startBuiltRelay(folder: string, settings: Record<string, string>) {
  // Any file that the relay wrote would land in its folder.
  const env = { HOME: folder, TMPDIR: folder, PORT: '0', ...settings };
  const child = spawn(process.execPath, ['dist/main.mjs'], { cwd: folder, env });
  const exitCode = once(child, 'close').then(([code]) => code);

  let output = '';
  const port = await new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      const listening = /"port":(\d+),/.exec(text);
      if (listening) resolve(listening[1]);
    });
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output}`)));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    ...relayCaller(url),
    output: () => output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
