// `npm run smoke:hermes` reads PDFs through the app's own modules on Hermes, where pdf.js fails in
// ways that neither Node nor a browser shows.
import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import rewritePattern from 'regexpu-core';
import { makeLongPdf, makePasswordPdf, makePdf } from '../support/makePdf';
import { glyphFont, makeRawPdf, utf16 } from '../support/makeRawPdf';

const { resolve } = createRequire(import.meta.url);
const BINARIES = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};

/** This Hermes has no `\p{…}`. Babel expands it in literals; other patterns need this table. */
function propertyTable(code: string) {
  const properties = [...new Set(code.match(/(?<=\\)\\p\{[\w=]+\}/g))];
  const rangesOf = (property: string) =>
    rewritePattern(`[${property}]`, 'u', { unicodePropertyEscapes: 'transform' }).replace(
      /^\[|\]$/g,
      '',
    );
  return JSON.stringify(
    Object.fromEntries(properties.map((property) => [property, rangesOf(property)])),
  );
}

/** With the app's Babel configuration, as Metro would, but down to this Hermes's older syntax. */
async function compile(path: string) {
  const { code } = await transformAsync(readFileSync(path, 'utf8'), {
    filename: path,
    configFile: resolve('@gistling/mobile/babel.config.cjs'),
    caller: { name: 'metro', bundler: 'metro', platform: 'android' },
    presets: [
      [
        'babel-preset-expo',
        { unstable_transformProfile: 'hermes-v0', worklets: false, reanimated: false },
      ],
    ],
    sourceType: 'unambiguous',
    compact: false,
  });
  return { contents: code, loader: 'js' as const };
}

const throughBabel: Plugin = {
  name: 'babel',
  setup(bundler) {
    // Babel writes CommonJS. Given a bare path, esbuild forgets that the package is of ES modules.
    bundler.onResolve({ filter: /./ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData) return undefined;
      const found = await bundler.resolve(path, { kind, resolveDir, pluginData: true });
      return { path: `${found.path}.cjs`, errors: found.errors };
    });
    bundler.onLoad({ filter: /./ }, ({ path }) => {
      const file = path.slice(0, -'.cjs'.length);
      return file.endsWith('.json')
        ? { contents: readFileSync(file), loader: 'json' }
        : compile(file);
    });
  },
};

const textOf = (text: string) => ({ kind: 'text', text });
const arabic = glyphFont(['ل', 'لا', 'خ']);
const samples = {
  mixed: await makePdf([
    {
      heading: 'Blood counts',
      placed: [
        { text: 'The usual concen-', x: 72, y: 140 },
        { text: 'tration is 7 × 10', x: 72, y: 154 },
        { text: '9', x: 146.5, y: 150, size: 7 },
        { text: '/L.', x: 150.5, y: 154 },
      ],
    },
    { picture: true },
    'Platelets seal a wound.',
  ]),
  japanese: await makeRawPdf(`BT /F 12 Tf 72 700 Td ${utf16('細胞は小さい。')} Tj ET`, {
    F: { cmap: 'UniJIS-UCS2-H' },
  }),
  arabic: await makeRawPdf(`BT /F 12 Tf 72 700 Td ${arabic.shown} Tj ET`, { F: arabic.font }),
  copyLocked: await makePdf(['It opens without a password.'], { ownerPassword: 'owner' }),
  locked: await makePasswordPdf(),
  long: await makeLongPdf(51),
  damaged: Buffer.from('%PDF-1.7 and nothing more'),
};
const expected = {
  loadedAtStart: false,
  mixed: {
    refusal: null,
    title: 'Blood counts',
    parts: [
      textOf('Blood counts\n\nThe usual concentration is 7 × 10⁹/L.'),
      { kind: 'unread', page: 2 },
      textOf('Platelets seal a wound.'),
    ],
  },
  japanese: { refusal: null, title: null, parts: [textOf('細胞は小さい。')] },
  arabic: { refusal: null, title: 'خلال', parts: [textOf('خلال')] },
  copyLocked: { refusal: null, title: null, parts: [textOf('It opens without a password.')] },
  locked: { refusal: 'password' },
  long: { refusal: 'too-many-pages' },
  damaged: { refusal: 'damaged' },
  cut: { refusal: null, title: null, parts: [textOf('Platelets seal a wound.')] },
  keptJson: true,
};

const machine = `${process.platform} ${process.arch}`;
if (!BINARIES[machine]) {
  console.log(`SKIPPED the Hermes smoke test: hermes-engine-cli has no binary for ${machine}.`);
  process.exit(0);
}

const folder = mkdtempSync(join(tmpdir(), 'gistling-hermes-'));
try {
  const bundle = join(folder, 'bundle.js');
  const {
    outputFiles: [{ text }],
  } = await build({
    entryPoints: [join(import.meta.dirname, 'onHermes.ts')],
    write: false,
    bundle: true,
    logLevel: 'error',
    define: {
      global: 'globalThis',
      SAMPLES: JSON.stringify(
        Object.fromEntries(Object.entries(samples).map(([name, bytes]) => [name, [...bytes]])),
      ),
    },
    plugins: [throughBabel],
  });
  writeFileSync(bundle, `var PROPERTIES = ${propertyTable(text)};\n${text}`);
  const hermes = resolve(`hermes-engine-cli/${BINARIES[machine]}`);
  const output = execFileSync(hermes, ['-w', bundle], { encoding: 'utf8', timeout: 180_000 });
  assert.match(output, /^\{.*\}\s*$/, `Hermes hung or failed:\n${output}`);
  assert.deepEqual(JSON.parse(output), expected);
  console.log(
    `Hermes read ${Object.keys(samples).length} PDFs and cut out a page, all as expected.`,
  );
} finally {
  rmSync(folder, { recursive: true });
}
