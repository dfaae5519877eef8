// expo-sqlite's async API over a real SQLite. A database outlives its connections, as a file does.
import { Database } from 'node-sqlite3-wasm';

const files = new Map();
const connections = new Set();
let failure;

// expo-sqlite takes an array, an object or separate arguments.
const bindings = (params) =>
  params.length === 1 &&
  params[0] &&
  typeof params[0] === 'object' &&
  !ArrayBuffer.isView(params[0])
    ? params[0]
    : params;

export async function openDatabaseAsync(name) {
  const database = files.get(name) ?? new Database(':memory:');
  if (name !== ':memory:') files.set(name, database);

  const call =
    (method) =>
    async (sql, ...params) => {
      if (!connections.has(close)) throw new Error('Access to closed resource');
      if (failure?.test(sql)) {
        failure = undefined;
        throw new Error('database or disk is full');
      }
      return database[method](sql, bindings(params));
    };
  function close() {
    if (connections.delete(close) && database.inTransaction) database.exec('ROLLBACK');
  }
  connections.add(close);

  return {
    databasePath: name,
    execAsync: call('exec'),
    getAllAsync: call('all'),
    getFirstAsync: call('get'),
    async runAsync(...statement) {
      const { changes, lastInsertRowid } = await call('run')(...statement);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    async prepareAsync(sql) {
      let isFinalized = false;
      return {
        async executeAsync(...params) {
          if (isFinalized) throw new Error('Access to closed resource');
          const rows = await call('all')(sql, ...params);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void (isFinalized = true),
      };
    },
    closeAsync: async () => close(),
  };
}

export const databases = {
  names: () => [...files.keys()],
  /** Makes the next statement that matches fail, as on a full disk. */
  failNext(pattern) {
    failure = pattern;
  },
  disconnect: () => connections.forEach((close) => close()),
  wipe() {
    files.forEach((database) => database.close());
    files.clear();
    failure = undefined;
  },
};
