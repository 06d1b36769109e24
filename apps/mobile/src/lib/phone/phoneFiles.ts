import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileStore } from '../services';

export const EXPORTS_FOLDER = 'Exports';
/** Where Expo's pickers and image encoder leave their copies, and where ours go. */
const TEMPORARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', EXPORTS_FOLDER];

const entriesOf = (folder: Directory): (Directory | File)[] => (folder.exists ? folder.list() : []);

function removeFrom(parent: Directory, path: string): void {
  const { exists, isDirectory } = Paths.info(Paths.join(parent, path));
  if (exists) (isDirectory ? new Directory(parent, path) : new File(parent, path)).delete();
}

/** iOS makes its own copy of a picked file, in `tmp/<bundle id>-Inbox`, and leaves it there. */
function emptyInboxes(): void {
  for (const inbox of entriesOf(new Directory(Paths.document.parentDirectory, 'tmp'))) {
    if (inbox instanceof Directory && inbox.name.endsWith('-Inbox'))
      inbox.list().forEach((copy) => copy.delete());
  }
}

export const phoneFiles: FileStore = {
  async write(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  read: (path) => new File(Paths.document, path).bytes(),
  uriOf: async (path) => new File(Paths.document, path).uri,
  list: async (path) => entriesOf(new Directory(Paths.document, path)).map(({ name }) => name),
  remove: async (path) => removeFrom(Paths.document, path),
  readTemporary: (uri) => new File(uri).bytes(),
  async clearTemporary() {
    for (const folder of TEMPORARY_FOLDERS) removeFrom(Paths.cache, folder);
    if (Platform.OS === 'ios') emptyInboxes();
  },
};
