// Many rows or keys in one statement, with one parameter a column.
import { sql, type RawBuilder } from 'kysely';

type SqlType = 'uuid' | 'text' | 'json';
type Value = string | null;

/** Each column's type, and how to get its text from an item. */
export type Columns<T> = Record<string, [SqlType, (item: T) => Value]>;

/** Lines need no escaping, unlike an array's literal. Neither JSON nor any key has a line break. */
export function arrayOf(type: SqlType, values: readonly Value[]): RawBuilder<unknown> {
  return sql`string_to_array(${values.join('\n')}::text, chr(10), '')::${sql.raw(type)}[]`;
}

export function anyOf(type: SqlType, values: readonly string[]): RawBuilder<string> {
  return sql`any(${arrayOf(type, values)})`;
}

function namesOf(columns: object, table?: string): RawBuilder<unknown> {
  return sql.join(Object.keys(columns).map((name) => (table ? sql.id(table, name) : sql.id(name))));
}

function rowsOf<T>(columns: Columns<T>, items: readonly T[]): RawBuilder<unknown> {
  const arrays = Object.values(columns).map(([type, valueOf]) => arrayOf(type, items.map(valueOf)));
  return sql`unnest(${sql.join(arrays)}) as given (${namesOf(columns)})`;
}

/** No statement for no items. */
export function insertAll<T>(
  table: string,
  columns: Columns<T>,
  items: readonly T[],
): RawBuilder<unknown>[] {
  if (items.length === 0) return [];
  const rows = rowsOf(columns, items);
  return [sql`insert into ${sql.id(table)} (${namesOf(columns)}) select * from ${rows}`];
}

/** Finds each row by its `id`. No statement for no items. */
export function updateAll<T>(
  table: string,
  columns: Columns<T>,
  items: readonly T[],
): RawBuilder<unknown>[] {
  if (items.length === 0) return [];
  const { id, ...rest } = columns;
  return [
    sql`update ${sql.id(table)} stored set (${namesOf(rest)}) = row(${namesOf(rest, 'given')})
      from ${rowsOf(columns, items)} where stored.id = given.id`,
  ];
}
