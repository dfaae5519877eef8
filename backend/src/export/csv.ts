// Streams a console view as CSV. One cursor reads it all, and so sees one snapshot.
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/tables';
import { textCell } from './cells';

type Row = Record<string, unknown>;

export const EXPORTS = ['samples', 'audit'] as const;
export type ExportKind = (typeof EXPORTS)[number];

/** Few enough that each batch is collected young, which keeps the heap small. */
const ROWS_A_FETCH = 200;
const VIEWS = { samples: 'tubes', audit: 'audit_trail' };
const MEASURES = ['volumeMl', 'storageTempC', 'default_volume_ml'];

const FORMAT: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  cast: { string: textCell, boolean: String, date: (date) => date.toISOString() },
};

function queryOf(kind: ExportKind, study: string | undefined): RawBuilder<unknown> {
  // Sign-ins, accounts and shipments belong to no one study, so they go with each.
  const chosen = study === undefined ? sql`true` : sql`coalesce(study = ${study}, true)`;
  const order = kind === 'audit' ? sql`sequence` : sql`drawn_at::timestamptz, created_at, id`;
  return sql`select * from ${sql.id('console', VIEWS[kind])} where ${chosen} order by ${order}`;
}

/** The trail keeps every value as text, but -80 degrees is a number. */
function withNumbers(row: Row): Row {
  if (!MEASURES.includes(row.field as string)) return row;
  for (const column of ['old_value', 'new_value']) {
    if (/^-?\d{1,3}(\.\d\d?)?$/.test(String(row[column]))) row[column] = Number(row[column]);
  }
  return row;
}

/** Gives the number of rows. */
export async function exportCsv(
  db: Database,
  { kind, study }: { kind: ExportKind; study?: string },
  destination: Writable,
  onProgress: (rows: number) => void,
): Promise<number> {
  let count = 0;
  async function* chunks(tx: Database): AsyncGenerator<string> {
    const { rows: names } = await sql<{ name: string }>`select attname as name from pg_attribute
      where attrelid = ${`console.${VIEWS[kind]}`}::text::regclass order by attnum`.execute(tx);
    yield stringify([names.map(({ name }) => name)], { ...FORMAT, bom: true });

    await sql`set local cursor_tuple_fraction = 1`.execute(tx);
    await sql`declare exported no scroll cursor for ${queryOf(kind, study)}`.execute(tx);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_A_FETCH)} from exported`.execute(tx);
      if (rows.length === 0) return;
      yield stringify(rows.map(withNumbers).map(Object.values), FORMAT);
      onProgress((count += rows.length));
    }
  }
  await db.transaction().execute((tx) => pipeline(chunks(tx), destination));
  return count;
}
