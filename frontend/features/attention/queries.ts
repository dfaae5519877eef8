import type { Sample, Subject } from '@csc/domain';
import type { Sql } from '@/data/database/database';
import { shownRecord } from '@/data/database/read-records';
import { labelsIn } from '@/data/history';
import { attentionItem, attentionItems, currentPayload } from '@/data/outbox/attention';
import type { AttentionItem } from '@/data/outbox/attention';
import type { Glossary } from '@/features/audit/values';

export interface Labelled {
  readonly labels: Glossary['labels'];
}

export interface RefusedWork extends AttentionItem, Labelled {
  /** The record that it is about, as it now stands. */
  readonly current: Subject | Sample | undefined;
}

export async function listRefused(sql: Sql): Promise<Labelled & { rows: AttentionItem[] }> {
  const rows = await attentionItems(sql);
  const recordIds = rows.map(({ item }) => item.recordId);
  return { rows, labels: await labelsIn(sql, recordIds) };
}

export async function readRefused(sql: Sql, operationId: string): Promise<RefusedWork | null> {
  const found = await attentionItem(sql, operationId);
  if (!found) return null;
  const { item, dependents } = found;
  const entity = item.name.startsWith('subject.') ? 'subject' : 'sample';
  return {
    ...found,
    labels: await labelsIn(sql, [item, ...dependents].map(currentPayload)),
    current: (await shownRecord(sql, entity, item.recordId ?? ''))?.record,
  };
}
