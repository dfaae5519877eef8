// Streams a console view to a file, from one snapshot.
import type { Writable } from 'node:stream';
import { STUDY_EXPORTS, type ExportFormat } from '@csc/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import { batchesOf } from '../db/cursor';
import { AS_ENTERED } from '../db/routines/real-times';
import { sharedBatchesOf, withReaders } from '../db/shared-read';
import type { Database } from '../db/tables';
import { allOf, atSites, boxIdsIn, subjectsIn, tubesIn } from '../reports/scope';
import type { Condition, Scope } from '../reports/scope';
import { writeCsv } from './csv';
import type { Column, Row } from './sheet';

export const EXPORTS = [...STUDY_EXPORTS, 'chains'] as const;
export type ExportKind = (typeof EXPORTS)[number];

interface Source {
  readonly view: string;
  readonly order: string;
  readonly within: (scope: Scope) => Condition;
}

const SOURCES: Record<ExportKind, Source> = {
  samples: { view: 'tubes', order: 'drawn_at, created_at, id', within: tubesIn },
  subjects: { view: 'subjects', order: 'study, created_at, id', within: subjectsIn },
  turnaround: { view: 'turnaround', order: 'drawn_at, id', within: tubesIn },
  shipments: {
    view: 'shipments',
    order: 'sent_at, id',
    within: (scope) => allOf((scope.studyId ?? scope.siteIds) && sql`id in ${boxIdsIn(scope)}`),
  },
  audit: {
    view: 'audit_trail',
    order: 'sequence',
    // Sign-ins, accounts and shipments belong to no one study, so they go with each.
    within: (scope) =>
      allOf(
        scope.studyId &&
          sql`coalesce(study = (select code from console.studies where id = ${scope.studyId}), true)`,
        atSites(scope, 'site_id'),
      ),
  },
  chains: { view: 'chains', order: 'chain, number', within: () => sql`true` },
};

export interface Export {
  readonly kind: ExportKind;
  readonly format: ExportFormat;
  readonly scope: Scope;
  /** Narrows the rows further. */
  readonly only?: Condition;
  /** How many connections may share the reading of the trail. */
  readonly connections?: number;
}

type Selected = Column & { value: RawBuilder<unknown> };

async function columnsOf(db: Database, view: string): Promise<Selected[]> {
  const { rows } = await sql<{ name: string; type: string }>`
    select attname as name, atttypid::regtype::text as type from pg_attribute
    where attrelid = ${`console.${view}`}::text::regclass order by attnum`.execute(db);
  return rows.map(({ name, type }) => {
    const column = sql.id(name);
    // No file has a type for a length of time that every reader knows.
    if (type === 'interval') {
      const value = sql`round(extract(epoch from ${column}) / 60, 2)::float8`;
      return { name: `minutes_${name}`, isTime: false, value };
    }
    const isTime = type.startsWith('timestamp');
    return {
      name,
      isTime,
      value: isTime ? sql`floor(extract(epoch from ${column}) * 1000)` : column,
    };
  });
}

/** As text, a time is needed once: as it was entered, it holds both the instant and the offset. */
function withTimesAsEntered(columns: Selected[]): Selected[] {
  return columns
    .filter(({ name }) => !name.endsWith(AS_ENTERED))
    .map((column) => {
      const entered = columns.find(({ name }) => name === column.name + AS_ENTERED);
      return entered ? { ...entered, name: column.name } : column;
    });
}

/** Gives the number of rows. The caller audits it first, so that one which is stopped is in the trail too. */
export async function writeExport(
  db: Database,
  { kind, format, scope, only, connections = 1 }: Export,
  destination: Writable,
  onProgress?: (rows: number) => void,
): Promise<number> {
  const { view, order, within } = SOURCES[kind];
  const write = format === 'csv' ? writeCsv : (await import('./xlsx')).writeXlsx;
  const inView = await columnsOf(db, view);
  const columns = format === 'csv' ? withTimesAsEntered(inView) : inView;
  const keys = sql.join(order.split(', ').map((name) => sql.id('source', name)));
  const queryOf = (share?: Condition): RawBuilder<unknown> => sql`
    select json_build_array(${sql.join(columns.map(({ value }) => value))}) as row, ${keys}
    from ${sql.id('console', view)} source where ${allOf(within(scope), only, share)}
    order by ${keys}`;
  let count = 0;
  async function* batches(readers: Database[]): AsyncGenerator<Row[]> {
    const read =
      readers.length > 1
        ? sharedBatchesOf<{ row: Row }>(readers, order, queryOf)
        : batchesOf<{ row: Row }>(readers[0] as Database, queryOf());
    for await (const rows of read) {
      yield rows.map(({ row }) => row);
      count += rows.length;
      onProgress?.(count);
    }
  }
  await withReaders(db, kind === 'audit' ? connections : 1, (readers) =>
    write(
      { name: kind, columns, batches: batches(readers), isVerbatim: kind === 'chains' },
      destination,
    ),
  );
  return count;
}
