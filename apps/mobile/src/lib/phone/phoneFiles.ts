import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services';

export const EXPORTS_FOLDER = 'Exports';
/** Where Expo's pickers and image encoder leave their copies, and where ours go. */
const TEMPORARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', EXPORTS_FOLDER];

function removeFrom(parent: Directory, path: string): void {
  const { exists, isDirectory } = Paths.info(Paths.join(parent, path));
  if (exists) (isDirectory ? new Directory(parent, path) : new File(parent, path)).delete();
}

export const phoneFiles: FileStore = {
  async write(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  read: (path) => new File(Paths.document, path).bytes(),
  uriOf: async (path) => new File(Paths.document, path).uri,
  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  remove: async (path) => removeFrom(Paths.document, path),
  readTemporary: (uri) => new File(uri).bytes(),
  async clearTemporary() {
    for (const folder of TEMPORARY_FOLDERS) removeFrom(Paths.cache, folder);
  },
};
