// Pictures of pages, drawn for tests.
import { createCanvas } from '@napi-rs/canvas';

export const LOCATION_MARK = 'GPS 48.8584N 2.2945E';

export function pagePicture(line: string, [width, height] = [900, 1200]) {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = 'black';
  pen.font = '44px sans-serif';
  pen.fillText(line, 60, 160);
  return canvas.toBuffer('image/jpeg');
}

/** As a phone saves it: the pixels lie on their side, and EXIF says so and where it was taken. */
export function phonePhoto() {
  const jpeg = pagePicture('Sideways', [4000, 3000]);
  const orientation6 = '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000';
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(orientation6, 'hex'),
    Buffer.from(LOCATION_MARK),
  ]);
  const marker = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]);
}
