// Reads and replaces what the browser build has stored, as one would look at a phone's app folder.
import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

/** expo-sqlite's browser files start with a header that names the file they hold. */
const HEADER_BYTES = 4096;

/** Every stored file by path, the database's among them. */
async function storedFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const found: [string, string][] = [];
    const folders: [string, FileSystemDirectoryHandle][] = [
      ['', await navigator.storage.getDirectory()],
    ];
    for (const [path, folder] of folders) {
      for await (const [name, entry] of folder) {
        if (entry.kind === 'directory') folders.push([`${path}${name}/`, entry]);
        else
          found.push([
            path + name,
            new Uint8Array(await (await entry.getFile()).arrayBuffer()).toBase64(),
          ]);
      }
    }
    return found;
  });
  return new Map(files.map(([path, base64]) => [path, Buffer.from(base64, 'base64')]));
}

/** A file that changes while it is read cannot be read, so this tries again. */
async function steadyFiles(page: Page, tries = 20): ReturnType<typeof storedFiles> {
  return storedFiles(page).catch((error) =>
    tries > 0 ? steadyFiles(page, tries - 1) : Promise.reject(error),
  );
}

export async function storedOriginals(page: Page) {
  return new Map([...(await steadyFiles(page))].filter(([path]) => path.startsWith('originals/')));
}

export async function storageHolds(page: Page, text: string) {
  return [...(await steadyFiles(page)).values()].some((bytes) => bytes.includes(text));
}

async function databaseFile(page: Page) {
  return [...(await steadyFiles(page))].find(([, bytes]) =>
    bytes.subarray(0, 512).includes('gistling.db\0'),
  )!;
}

export async function queryStored(page: Page, statement: string) {
  const [, bytes] = await databaseFile(page);
  const database = new (await initSqlJs()).Database(bytes.subarray(HEADER_BYTES));
  const rows = database.exec(statement)[0]?.values ?? [];
  database.close();
  return rows;
}

/** Closes the app, lets `change` work on its database, and leaves the app closed. */
export async function changeStored(page: Page, change: (database) => void) {
  await page.goto('/blank');
  const [path, bytes] = await databaseFile(page);
  const database = new (await initSqlJs()).Database(bytes.subarray(HEADER_BYTES));
  change(database);
  const changed = Buffer.concat([bytes.subarray(0, HEADER_BYTES), database.export()]);
  await page.evaluate(
    async ([file, base64]) => {
      const names = file.split('/');
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
      const handle = await folder.getFileHandle(names.at(-1)!);
      // The closed app's worker lets go of the file a moment after the page does.
      let stream;
      while (!(stream = await handle.createWritable().catch(() => null))) {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      await stream.write(Uint8Array.fromBase64(base64));
      await stream.close();
    },
    [path, changed.toString('base64')],
  );
}
