// Streams a console view as CSV. One cursor reads it all, and so sees one snapshot.
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql, type RawBuilder } from 'kysely';
import { batchesOf } from '../db/cursor';
import type { Database } from '../db/tables';
import { textCell } from './cells';

type Row = Record<string, unknown>;

export const EXPORTS = ['samples', 'shipments', 'audit', 'chains'] as const;
export type ExportKind = (typeof EXPORTS)[number];

const VIEWS = { samples: 'tubes', shipments: 'shipments', audit: 'audit_trail', chains: 'chains' };
const MEASURES = ['volumeMl', 'storageTempC', 'default_volume_ml'];

const FORMAT: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  cast: { string: textCell, boolean: String, date: (date) => date.toISOString() },
};

function queryOf(kind: ExportKind, study: string | undefined): RawBuilder<unknown> {
  if (kind === 'chains') {
    if (study !== undefined)
      throw new Error('A chain can only be checked whole. Leave out --study.');
    return sql`select * from console.chains order by chain, number`;
  }
  // Sign-ins, accounts and shipments belong to no one study, so they go with each.
  if (kind === 'shipments')
    return sql`select * from console.shipments order by sent_at::timestamptz, id`;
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
  const query = queryOf(kind, study);
  // First, so that an export which is stopped halfway is in the trail too.
  await sql`select console.audit_export(${kind}, ${study ?? null})`.execute(db);
  let count = 0;
  async function* chunks(tx: Database): AsyncGenerator<string> {
    const { rows: names } = await sql<{ name: string }>`select attname as name from pg_attribute
      where attrelid = ${`console.${VIEWS[kind]}`}::text::regclass order by attnum`.execute(tx);
    yield stringify([names.map(({ name }) => name)], { ...FORMAT, bom: true });

    for await (const rows of batchesOf<Row>(tx, query)) {
      yield stringify(rows.map(withNumbers).map(Object.values), FORMAT);
      onProgress((count += rows.length));
    }
  }
  await db.transaction().execute((tx) => pipeline(chunks(tx), destination));
  return count;
}
