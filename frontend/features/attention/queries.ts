import {
  codeKey,
  codeKeysOf,
  ENTITIES,
  shipmentCodeOf,
  type AuditEntry,
  type Entity,
  type Records,
  type Subject,
  type Time,
} from '@csc/domain';
import { bodies, type Sql } from '@/data/database/database';
import { recordSource, shownRecord } from '@/data/database/read-records';
import { labelled, labelsIn, type HistoryEntry } from '@/data/history';
import { attentionItem, currentPayload } from '@/data/outbox/attention';
import type { AttentionItem } from '@/data/outbox/attention';
import { idsCreatedBy } from '@/data/outbox/items';
import { codesIn } from '@/data/outbox/ways-out';
import { wrongTimes } from '@/data/unsure-times';
import type { Labelled } from '@/shared/sync/refused';

export interface RefusedWork extends AttentionItem, Labelled {
  /** The record that it is about, as it now stands. */
  readonly current: Records[Entity] | undefined;
  /** The subject that it was entered for, if this phone has them. */
  readonly subject: Subject | undefined;
  /** Those of its codes that the server has on another record. */
  readonly takenCodes: readonly string[];
  /** If its time came from a clock that was wrong. */
  readonly likelyTime: Time | undefined;
}

export async function readRefused(sql: Sql, operationId: string): Promise<RefusedWork | null> {
  const found = await attentionItem(sql, operationId);
  if (!found) return null;
  const { item, dependents } = found;
  const entity = ENTITIES.find((one) => item.name.startsWith(`${one}.`)) ?? 'sample';
  const payload = currentPayload(item);
  const codes = codesIn(payload);
  const ownIds = await idsCreatedBy(sql, item.id);
  const rivals =
    codes.length > 0 ? await recordSource(sql, ownIds).byCodeKey(codes.map(codeKey)) : [];
  return {
    ...found,
    subject: (await shownRecord(sql, 'subject', String(payload.subjectId)))?.record,
    takenCodes: codes.filter(
      (code) =>
        code === item.lastError?.values?.code || rivals.flatMap(codeKeysOf).includes(codeKey(code)),
    ),
    likelyTime: (await wrongTimes(sql)).find(({ tube }) => ownIds.includes(tube.id))?.likely,
    labels: await labelsIn(sql, [item, ...dependents].map(currentPayload)),
    current: (await shownRecord(sql, entity, item.recordId ?? ''))?.record,
  };
}

export async function listLost(
  sql: Sql,
): Promise<{ id: string; label: string; history: HistoryEntry[] }[]> {
  const entries = await bodies<AuditEntry>(
    sql,
    'select body from missing_entries order by position desc',
  );
  const lost = entries.map(
    (entry) => ({ entry, state: 'lost', refusal: null, resolution: null }) as const,
  );
  const byRecord = new Map<string, HistoryEntry[]>();
  for (const item of await labelled(sql, lost))
    byRecord.set(item.entry.recordId, [...(byRecord.get(item.entry.recordId) ?? []), item]);
  return [...byRecord].map(([id, history]) => ({
    id,
    label: history[0]?.labels[id] ?? shipmentCodeOf(id),
    history,
  }));
}
