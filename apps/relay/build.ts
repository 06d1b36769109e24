// `tsx build.ts [FOLDER]` bundles the relay and its libraries into `dist`, here or in that folder.
// The result needs only Node to run.
import { build } from 'esbuild';
import { cpSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';

/** It starts its threads from files of its own, so it travels as a whole package. */
const UNBUNDLED = 'piscina';

const root = import.meta.dirname;
const outdir = resolve(process.argv[2] ?? root, 'dist');
const workers = readdirSync(join(root, 'src'), { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.worker.ts'),
);

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  // A worker thread loads a file of its own, which it looks for beside the main one.
  entryPoints: ['main.ts', ...workers].map((file) => ({
    in: join('src', file),
    out: basename(file, '.ts'),
  })),
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  // Mistral's SDK tries to load its tracing, and goes without where OpenTelemetry is missing.
  // Splitting keeps that import optional.
  external: [UNBUNDLED, '@opentelemetry/*'],
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The CommonJS libraries in the bundle call `require`.
  banner: {
    js: `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
  },
  // The source stays in memory. Names are kept for the stack frames in the log.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'external',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'warning',
});

const installed = createRequire(import.meta.url)
  .resolve.paths(UNBUNDLED)
  ?.map((modules) => join(modules, UNBUNDLED))
  .find((folder) => existsSync(folder));
if (!installed) throw new Error(`${UNBUNDLED} is not installed. Run npm ci first.`);
cpSync(installed, join(outdir, 'node_modules', UNBUNDLED), { recursive: true });

console.log(`Built the relay. Start it with: node ${join(outdir, 'main.mjs')}`);
