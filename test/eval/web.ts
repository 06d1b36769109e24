// Reads a set of saved web pages as the relay would. It fetches nothing.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readPage } from '../../apps/relay/src/modules/fetchUrl/reading/readPage';
import { importSet } from './importSet';

/** Each page's address and Content-Type: all that is taken from the file with the right answers. */
function originsIn(folder: string) {
  const file = join(folder, 'expected.json');
  const groups = existsSync(file) ? Object.values(JSON.parse(readFileSync(file, 'utf8'))) : [];
  const pages = groups.flatMap((group) => Object.entries(group));
  return new Map(pages.map(([name, { url, contentType }]) => [name, { url, contentType }]));
}

export async function evaluate(setDir: string, outDir: string) {
  const folder = join(setDir, 'web');
  const origins = originsIn(folder);
  await importSet(folder, /\.html(\.gz)?$/, outDir, (bytes, file, name) => {
    const { url = 'https://example.org', contentType = 'text/html' } = origins.get(name) ?? {};
    const reading = readPage({
      bytes: file.endsWith('.gz') ? gunzipSync(bytes) : bytes,
      contentType,
      host: new URL(url).hostname,
    });
    return 'refused' in reading ? { outcome: 'refused' } : { outcome: 'text', text: reading.text };
  });
}
