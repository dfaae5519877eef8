// Streams a console view to a file. One cursor reads it all, and so sees one snapshot.
import type { Writable } from 'node:stream';
import { STUDY_EXPORTS, type ExportFormat } from '@csc/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import { batchesOf } from '../db/cursor';
import { AS_ENTERED } from '../db/routines/real-times';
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
    const cast = { bigint: '::float8', date: '::text' }[type] ?? '';
    return { name, isTime: type.startsWith('timestamp'), value: sql`${column}${sql.raw(cast)}` };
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
  { kind, format, scope, only }: Export,
  destination: Writable,
  onProgress?: (rows: number) => void,
): Promise<number> {
  const { view, order, within } = SOURCES[kind];
  const write = format === 'csv' ? writeCsv : (await import('./xlsx')).writeXlsx;
  const inView = await columnsOf(db, view);
  const columns = format === 'csv' ? withTimesAsEntered(inView) : inView;
  const query = sql`select ${sql.join(columns.map(({ name, value }) => sql`${value} as ${sql.id(name)}`))}
    from ${sql.id('console', view)} source where ${allOf(within(scope), only)}
    order by ${sql.join(order.split(', ').map((name) => sql.id('source', name)))}`;
  let count = 0;
  async function* batches(tx: Database): AsyncGenerator<Row[]> {
    for await (const rows of batchesOf<Row>(tx, query)) {
      yield rows;
      count += rows.length;
      onProgress?.(count);
    }
  }
  await db
    .transaction()
    .execute((tx) =>
      write(
        { name: kind, columns, batches: batches(tx), isVerbatim: kind === 'chains' },
        destination,
      ),
    );
  return count;
}
