// `npm run -s eval -- KIND …` runs the product's own code over a set of files.
const KINDS = ['pdf', 'text', 'web', 'chat', 'ai'];
const [kind, ...args] = process.argv.slice(2);

if (!KINDS.includes(kind) || args.length < (kind === 'ai' ? 1 : 2)) {
  console.error('Usage: npm run -s eval -- pdf|text|web|chat SET_DIR OUT_DIR');
  console.error('       npm run -s eval -- ai FILE…');
  process.exit(2);
}

// npm starts scripts in the project's root; paths on the command line are the caller's.
process.chdir(process.env.INIT_CWD ?? '.');
const { evaluate } = await import(`./${kind}.ts`);
await evaluate(...args);
