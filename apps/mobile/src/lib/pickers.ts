// Lets the learner choose a file or pictures, and hands back their bytes.
import { MAX_FILE_BYTES } from '@gistling/shared';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Problem } from './Problem';
import type { FileStore } from './services';

export const TOO_LARGE = 'This file is over 20 MB. Choose a smaller one.';

/** Enough for small print on an A4 page, at a few hundred kilobytes. */
const LONGEST_SIDE = 2_200;

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export type Picture = Pick<ImagePickerAsset, 'uri' | 'fileSize'>;

export async function pickFile(files: FileStore, type: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
  if (!asset) return null;
  try {
    if ((asset.size ?? 0) > MAX_FILE_BYTES) throw new Problem(TOO_LARGE);
    return { name: asset.name, bytes: await files.readTemporary(asset.uri) };
  } finally {
    await files.clearTemporary();
  }
}

export async function pickPictures(from: 'camera' | 'photos', most: number): Promise<Picture[]> {
  const { assets } = await (from === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        orderedSelection: true,
      }));
  return assets ?? [];
}

/** Upright, shrunk and encoded afresh from its pixels, so that no EXIF or GPS data is left. */
export async function asCleanJpeg(
  files: FileStore,
  { uri, fileSize }: Picture,
): Promise<Uint8Array> {
  if ((fileSize ?? 0) > MAX_FILE_BYTES) throw new Problem(TOO_LARGE);
  const editor = ImageManipulator.manipulate(uri);
  try {
    let image = await editor.renderAsync().catch(() => {
      throw new Problem('This picture could not be opened. Try a JPEG or PNG.');
    });
    const { width, height } = image;
    if (Math.max(width, height) > LONGEST_SIDE) {
      image.release();
      image = await editor
        .resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE })
        .renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
    image.release();
    return await files.readTemporary(saved.uri);
  } finally {
    editor.release();
  }
}
