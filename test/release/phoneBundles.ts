// The bundles that `npm run build` exported.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT = join(import.meta.dirname, '../../apps/mobile/dist');

export function phoneBundles() {
  const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT, 'metadata.json'), 'utf8'));
  return ['ios', 'android'].map((platform) => {
    const path = join(EXPORT, fileMetadata[platform].bundle);
    const sources: string[] = JSON.parse(readFileSync(`${path}.map`, 'utf8')).sources;
    return { platform, bytes: readFileSync(path), sources };
  });
}
