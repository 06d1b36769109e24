// The loop that the pdf, text and web evaluations share.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Imported {
  outcome: 'text' | 'needs-recognition' | 'password' | 'too-many-pages' | 'refused';
  text?: string;
  recognitionPages?: number[];
}

/** Writes NAME.txt and outcomes.json for each file of `folder` whose name matches `ending`. */
export async function importSet(
  folder: string,
  ending: RegExp,
  outDir: string,
  importOne: (bytes: Buffer, file: string, name: string) => Promise<Imported> | Imported,
) {
  mkdirSync(outDir, { recursive: true });
  const outcomes = {};
  for (const file of readdirSync(folder).filter((entry) => ending.test(entry))) {
    const name = file.replace(ending, '');
    const { text, ...outcome } = await importOne(readFileSync(join(folder, file)), file, name);
    if (text !== undefined) writeFileSync(join(outDir, `${name}.txt`), text);
    outcomes[name] = outcome;
  }
  writeFileSync(join(outDir, 'outcomes.json'), JSON.stringify(outcomes, null, 2));
}
