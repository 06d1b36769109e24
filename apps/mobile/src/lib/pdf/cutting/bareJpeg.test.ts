import { PDFContext } from '@cantoo/pdf-lib';
import { makeScannedPdf } from '@gistling/test/support/makePdf';
import { LOCATION_MARK, pagePicture, phonePhoto } from '@gistling/test/support/pictures';
import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { openPageCutter } from '../pageCutter';
import { bareIfJpeg, withoutMetadata } from './bareJpeg';

const QUANTISATION_TABLE = Buffer.from([0xff, 0xdb, 0]);

it('a cut page holds its photo without the location', async () => {
  const photo = phonePhoto();
  const pdf = Buffer.from(await makeScannedPdf(new Uint8Array(photo)));
  const cut = Buffer.from(await (await openPageCutter(pdf))(1));
  expect([pdf.includes(LOCATION_MARK), cut.includes(LOCATION_MARK)]).toEqual([true, false]);
  expect(cut.includes(photo.subarray(photo.indexOf(QUANTISATION_TABLE)))).toBe(true);
});

it('a photo that was packed twice loses it too, with whatever follows the picture', () => {
  const packed = deflateSync(Buffer.concat([phonePhoto(), pagePicture('Second')]));
  const bare = bareIfJpeg(
    PDFContext.create().stream(packed, { Filter: ['FlateDecode', 'DCTDecode'] }),
  );
  expect(Buffer.compare(bare.contents, withoutMetadata(phonePhoto()))).toBe(0);
  expect(String(bare.dict)).toContain('/Filter [ /DCTDecode ]');
});

it('copes with any bytes', () => {
  const byte = fc.oneof(fc.constantFrom(0xff, 0xe1, 0xfe, 0xda, 0), fc.nat(255));
  const property = fc.property(fc.array(byte, { size: 'medium' }), (bytes) => {
    expect(withoutMetadata(Uint8Array.from(bytes)).length).toBeLessThanOrEqual(bytes.length);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
