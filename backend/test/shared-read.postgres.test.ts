import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { openPostgres } from '../src/db/postgres';
import { sharedBatchesOf, withReaders } from '../src/db/shared-read';
import { createDatabase } from './support/postgres';

test.each([
  ['no rows', 'false'],
  ['every row', 'true'],
  ['rows with long gaps', 'n % 1700 < 130 or n > 6000'],
  ['rows that all fall to one reader', 'n / 100 % 3 = 1'],
])('three readers give %s once, in order, and none that was added meanwhile', async (_, kept) => {
  const db = openPostgres(await createDatabase(inject('backend').url));
  onTestFinished(() => db.destroy());
  await sql`create table numbers as select n from generate_series(1, 9000) n where ${sql.raw(kept)}`.execute(
    db,
  );
  const inOrder = (share) => sql`select n from numbers where ${share} order by n`;
  const { rows: expected } = await inOrder(sql`true`).execute(db);

  const read = [];
  await withReaders(db, 3, async (readers) => {
    await sql`insert into numbers select generate_series(9001, 9500)`.execute(db);
    for await (const rows of sharedBatchesOf(readers, 'n', inOrder)) read.push(...rows);
  });
  expect(read).toEqual(expected);
});
