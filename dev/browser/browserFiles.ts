// The file store on the browser's origin-private file system.
import type { FileStore } from '@gistling/mobile/src/lib/services';

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  const name = names.pop() ?? '';
  return [await folderAt(names, create), name];
}

async function fileAt(path: string): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

function ignoreMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

export const browserFiles: FileStore = {
  async write(path, bytes) {
    const [folder, name] = await locate(path, true);
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  },
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  uriOf: async (path) => URL.createObjectURL(await fileAt(path)),
  async list(path) {
    const folder = await folderAt(path.split('/')).catch(ignoreMissing);
    const names: string[] = [];
    for await (const name of folder?.keys() ?? []) names.push(name);
    return names;
  },
  remove: (path) =>
    locate(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ignoreMissing),
  readTemporary: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  // A browser's pickers make no copies.
  clearTemporary: async () => undefined,
};
