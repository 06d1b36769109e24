// Lets the learner choose a file or pictures, and hands back their bytes.
import { MAX_FILE_BYTES } from '@gistling/shared';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Problem } from './Problem';
import type { FileStore } from './services';

export const CAMERA_DENIED = new Problem('Camera access is off');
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

/** Before Android 10 the camera asks for storage too, which can be refused on its own. */
function explainRefusal(error: { code?: string }): never {
  throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? CAMERA_DENIED : error;
}

export async function pickPictures(from: 'camera' | 'photos', most: number): Promise<Picture[]> {
  const { assets } = await (from === 'camera'
    ? launchCameraAsync().catch(explainRefusal)
    : launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        orderedSelection: true,
      }));
  return assets ?? [];
}

/** Android may close the app behind the camera. The photo then waits for the next start. */
export async function picturesLeftWaiting(): Promise<Picture[]> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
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
