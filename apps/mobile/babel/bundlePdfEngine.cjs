// Fits the PDF libraries into one bundle that Hermes accepts and that works offline.
const PDF_JS = /[\\/]pdfjs-dist[\\/]/;
const OUR_PDF_CODE = /[\\/]src[\\/]lib[\\/]pdf[\\/]/;
const CMAPS = require.resolve('../src/lib/pdf/engine/cmaps.cjs');

module.exports = ({ template, types }) => ({
  name: 'bundle-pdf-engine',
  visitor: {
    // That module reads files, which a phone cannot do, so the bundle gets its result.
    Program(path, { filename }) {
      if (filename !== CMAPS) return;
      const cmaps = types.valueToNode(require(CMAPS));
      path.node.body = [template.statement.ast`module.exports = ${cmaps};`];
    },

    CallExpression(path, { filename }) {
      if (!types.isImport(path.node.callee)) return;
      if (PDF_JS.test(filename)) {
        // Hermes cannot compile these two imports of a URL, and reading text never reaches them.
        path.replaceWith(template.expression.ast`Promise.reject(new Error('Not bundled'))`);
      } else if (OUR_PDF_CODE.test(filename)) {
        // Still run on first use, but never split off into a chunk that has to be fetched.
        const [source] = path.node.arguments;
        path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${source}))`);
      }
    },
  },
});
