// A photo that is pasted into a PDF keeps its EXIF data, location included. A cut page must not.
import { decodePDFRawStream, PDFArray, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

const [FILTER, PARAMETERS, JPEG] = [
  PDFName.of('Filter'),
  PDFName.of('DecodeParms'),
  PDFName.of('DCTDecode'),
];
const END_OF_IMAGE = 0xd9;

/** APP1 to APP15 and comments, except APP14, which says how the colours are coded. */
const isMetadata = (marker: number): boolean =>
  (marker > 0xe0 && marker <= 0xef && marker !== 0xee) || marker === 0xfe;
/** Not padding, a stuffed byte, a restart or the start of the image. */
const opensSegment = (marker: number): boolean =>
  marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > END_OF_IMAGE);

/** Also drops what follows the image, where cameras put further pictures. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
  const kept = new Uint8Array(jpeg.length);
  let size = 0;
  let from = 0;
  const keepUpTo = (end: number): void => {
    const piece = jpeg.subarray(from, end);
    kept.set(piece, size);
    size += piece.length;
  };

  let at = jpeg.indexOf(0xff);
  while (at >= 0 && jpeg[at + 1] !== END_OF_IMAGE) {
    const [, marker = 0, high = 0, low = 0] = jpeg.subarray(at, at + 4);
    const next = opensSegment(marker) ? at + 2 + high * 256 + low : at + 1;
    if (isMetadata(marker)) {
      keepUpTo(at);
      from = next;
    }
    at = jpeg.indexOf(0xff, next);
  }
  keepUpTo(at < 0 ? jpeg.length : at + 2);
  return kept.subarray(0, size);
}

/**
 * A JPEG stream as the picture alone, also where it was packed once more. Other streams are left as
 * they are.
 */
export function bareIfJpeg(stream: PDFRawStream): PDFRawStream {
  const filter = stream.dict.lookup(FILTER);
  const filters = filter instanceof PDFArray ? filter.asArray() : [filter];
  if (filters.at(-1) !== JPEG) return stream;
  if (filters.length === 1) return PDFRawStream.of(stream.dict, withoutMetadata(stream.contents));

  const dict = stream.dict.clone();
  dict.set(FILTER, dict.context.obj(filters.slice(0, -1)));
  const jpeg = decodePDFRawStream(PDFRawStream.of(dict, stream.contents)).decode();
  const parameters = dict.lookup(PARAMETERS);
  if (parameters instanceof PDFArray)
    dict.set(PARAMETERS, dict.context.obj(parameters.asArray().slice(filters.length - 1)));
  dict.set(FILTER, dict.context.obj([JPEG]));
  return PDFRawStream.of(dict, withoutMetadata(jpeg));
}
