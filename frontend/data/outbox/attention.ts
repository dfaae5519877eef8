// Which items need attention, and which others wait on them.
import type { Sql } from '../database/database';
import { idsCreatedBy, itemsWhere, type OutboxItem } from './items';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface AttentionItem {
  readonly item: OutboxItem;
  /** Oldest first. */
  readonly dependents: readonly OutboxItem[];
}

/** The payload as it now stands, with the corrections tried so far. */
export function currentPayload({ operation, correction }: OutboxItem): Record<string, unknown> {
  return { ...Object(operation.payload), ...correction };
}

function unresolvedItems(sql: Sql): Promise<OutboxItem[]> {
  return itemsWhere(sql, `state in ('pending', 'failed', 'waiting') and resolved_by is null`);
}

/** The items that name a record which this one, or one of those in turn, creates. */
async function dependentsAmong(
  sql: Sql,
  item: OutboxItem,
  items: OutboxItem[],
): Promise<OutboxItem[]> {
  const created = new Set(await idsCreatedBy(sql, item.id));
  const dependents: OutboxItem[] = [];
  for (const later of created.size > 0 ? items : []) {
    if (later.seq <= item.seq || later.name === 'operation.resolve') continue;
    const named = JSON.stringify(currentPayload(later)).match(UUIDS) ?? [];
    if (!named.some((id) => created.has(id))) continue;
    dependents.push(later);
    for (const id of await idsCreatedBy(sql, later.id)) created.add(id);
  }
  return dependents;
}

/** Each refused item, with what waits on it listed under it rather than by itself. */
export async function attentionItems(sql: Sql): Promise<AttentionItem[]> {
  const items = await unresolvedItems(sql);
  const listed = new Set<string>();
  const found: AttentionItem[] = [];
  for (const item of items) {
    if (item.state === 'pending' || listed.has(item.id)) continue;
    const dependents = await dependentsAmong(sql, item, items);
    for (const { id } of dependents) listed.add(id);
    found.push({ item, dependents });
  }
  return found;
}

export async function attentionItem(sql: Sql, operationId: string): Promise<AttentionItem | null> {
  const items = await unresolvedItems(sql);
  const item = items.find(({ id, state }) => id === operationId && state !== 'pending');
  return item ? { item, dependents: await dependentsAmong(sql, item, items) } : null;
}
