import { readTextFile } from '@gistling/mobile/src/features/import/textFile';
import { Problem } from '@gistling/mobile/src/lib/Problem';
import { join } from 'node:path';
import { importSet } from './importSet';

export function evaluate(setDir: string, outDir: string) {
  return importSet(join(setDir, 'text'), /\.(txt|md)$/i, outDir, (bytes, name) => {
    try {
      return { outcome: 'text', text: readTextFile({ name, bytes }).text };
    } catch (error) {
      if (error instanceof Problem) return { outcome: 'refused' };
      throw error;
    }
  });
}
