// A phone's services in memory, with SQLite from sql.js.
import initSqlJs from 'sql.js';

export async function createFakePhone(databaseBytes?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(databaseBytes);
  const stored = new Map<string, Uint8Array>();
  const listeners = new Set<() => void>();
  let online = true;
  const within = (path: string) =>
    [...stored.keys()].filter((key) => `${key}/`.startsWith(`${path}/`));

  const query = (statement: string, params: unknown[] = []) =>
    sqlite.exec(statement, params)[0]?.values ?? [];

  /** As after a crash, an earlier connection is dead once the app has connected again. */
  let connections = 0;
  async function connect() {
    const mine = (connections += 1);
    const whileAlive =
      (work) =>
      async (...args) => {
        if (mine !== connections) throw new Error('The app was closed.');
        return work(...args);
      };
    // Exporting reopens the database, which drops an open transaction and every setting.
    sqlite.export();
    return { exec: whileAlive((script) => void sqlite.exec(script)), rows: whileAlive(query) };
  }

  return {
    sqlite,
    query,
    stored,
    setOnline(now: boolean) {
      online = now;
      listeners.forEach((listener) => listener());
    },
    services: {
      connect,
      files: {
        write: async (path, bytes) => void stored.set(path, bytes),
        read: async (path) => stored.get(path)!,
        uriOf: async (path) => `file:///${path}`,
        list: async (folder) => [
          ...new Set(within(folder).map((key) => key.slice(folder.length + 1).split('/')[0])),
        ],
        remove: async (path) => within(path).forEach((key) => stored.delete(key)),
        readTemporary: async (uri) => new Uint8Array(Buffer.from(uri)),
        clearTemporary: async () => {},
      },
      camera: { request: async () => true, openSettings: async () => {} },
      connectivity: {
        isOnline: () => online,
        subscribe(listener) {
          listeners.add(listener);
          return () => void listeners.delete(listener);
        },
      },
      shareTextFile: async () => {},
      PdfViewer: () => null,
    },
  };
}
