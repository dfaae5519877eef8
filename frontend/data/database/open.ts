import type { Device, SqlConnection } from '../device/ports';
import { Queue } from '../queue';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

/** A query may ask for several things at once, but a prepared statement has only one cursor. */
function oneCallAtATime(connection: SqlConnection): SqlConnection {
  const queue = new Queue();
  return {
    execAsync: (sql) => queue.run(() => connection.execAsync(sql)),
    getAllAsync: (sql, params) => queue.run(() => connection.getAllAsync(sql, params)),
    closeAsync: () => queue.run(() => connection.closeAsync()),
  };
}

/** Opens a database and brings it to the current version, each step all or nothing. */
export async function openDatabase(
  device: Device,
  name: string,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const connection = oneCallAtATime(await device.openDatabase(name));
  const database = new Database(connection);
  try {
    await connection.execAsync(
      `pragma page_size = 16384; pragma journal_mode = wal; pragma synchronous = full;
       pragma cache_size = -24000; pragma temp_store = memory`,
    );
    const [row] = await database.all<{ user_version: number }>('select * from pragma_user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length)
      throw new Error('This data was saved by a newer version of the app.');
    for (const [index, step] of migrations.entries()) {
      if (index < version) continue;
      await database.transaction((sql) =>
        sql.script(`${step}; pragma user_version = ${index + 1}`),
      );
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
