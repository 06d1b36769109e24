import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';
import { makePdf } from '../../../../../test/support/makePdf';
import { pdfText } from '../../../../../test/support/pdfText';
import { openPageCutter } from './pageCutter';

/** Every object of the file, with its streams unpacked. */
async function everythingIn(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  const unpacked = (stream: PDFRawStream) =>
    `${stream.dict}${Buffer.from(decodePDFRawStream(stream).decode())}`;
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => (object instanceof PDFRawStream ? unpacked(object) : `${object}`))
    .join('\n');
}

/** Two pages that share their resources. All that is not drawn on the first says SECRET. */
async function makeEntangledPdf() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  const secret = PDFString.of('SECRET');
  const stream = (text: string, dict = {}) => context.register(context.flateStream(text, dict));
  const form = (text: string, dict = {}) =>
    stream(text, { Subtype: 'Form', BBox: [0, 0, 9, 9], ...dict });
  const [first, second] = [pdf.addPage(), pdf.addPage()];

  const Resources = context.nextRef();
  const XObject = {
    Outer: form('/Borrowing Do', {
      Resources,
      Metadata: stream('SECRET'),
      PieceInfo: { Editor: secret },
    }),
    Borrowing: form('/In#20most Do'),
    'In most': form('% wanted'),
    Other: form('% SECRET'),
  };
  context.assign(Resources, context.obj({ XObject }));
  const set = ({ node }, entries) => {
    for (const [key, value] of Object.entries(entries))
      node.set(PDFName.of(key), context.obj(value));
  };
  set(second, { Resources, Contents: stream('/Other Do % SECRET') });
  set(first, {
    Resources,
    Contents: stream('/Outer Do'),
    Thumb: stream('SECRET'),
    Annots: [
      { Subtype: 'Text', Contents: secret },
      { Subtype: 'Link', Dest: [second.ref, 'Fit'] },
    ],
  });
  context.trailerInfo.Info = context.register(context.obj({ Author: secret }));
  return pdf.save();
}

it('gives what the page draws, and nothing of other pages, notes or metadata', async () => {
  const whole = await makeEntangledPdf();
  expect(await everythingIn(whole)).toContain('SECRET');
  const cut = await everythingIn(await (await openPageCutter(whole))(1));
  expect(cut).toContain('% wanted');
  expect(cut).not.toMatch(/SECRET|Producer|CreationDate/);
});

it.each([{}, { ownerPassword: 'owner' }])(
  'cuts any page, any number of times, from %j',
  async (spec) => {
    const bytes = await makePdf(['One.', { picture: true }, 'Three.'], spec);
    const before = bytes.slice();
    const cutPage = await openPageCutter(bytes);
    const texts = await Promise.all([3, 2, 1, 3].map((page) => pdfText(cutPage(page))));
    expect(texts).toEqual(['Three.', '[page 1]', 'One.', 'Three.']);
    expect(bytes).toEqual(before);
  },
);

it('rejects a file that is no PDF', async () => {
  await expect(openPageCutter(Buffer.from('hello'))).rejects.toThrow();
});
