// pdf.js's character maps as base64, by name. Without them, some Chinese, Japanese and Korean PDFs
// come out empty. Node runs this file as it is; for a bundle, Babel runs it and keeps the result.
const { readdirSync, readFileSync } = require('node:fs');
const { basename, dirname, join } = require('node:path');

const folder = join(dirname(require.resolve('pdfjs-dist/package.json')), 'cmaps');

exports.cmaps = Object.fromEntries(
  readdirSync(folder)
    // PDF does not predefine the UTF-8 and UTF-32 maps, and they would add 0.6 MB to the app.
    .filter((file) => file.endsWith('.bcmap') && !/UTF(8|32)/.test(file))
    .map((file) => [basename(file, '.bcmap'), readFileSync(join(folder, file), 'base64')]),
);
