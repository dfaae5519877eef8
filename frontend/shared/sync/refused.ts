import { shipmentCodeOf } from '@csc/domain';
import type { Sql } from '@/data/database/database';
import { labelsIn } from '@/data/history';
import { attentionItems, type AttentionItem } from '@/data/outbox/attention';
import type { OutboxItem } from '@/data/outbox/items';
import { i18n } from '@/i18n';
import type { Glossary } from '@/shared/audit/values';
import type { sync } from './texts';

export interface Labelled {
  readonly labels: Glossary['labels'];
}

export async function listRefused(sql: Sql): Promise<Labelled & { rows: AttentionItem[] }> {
  const rows = await attentionItems(sql);
  const recordIds = rows.map(({ item }) => item.recordId);
  return { rows, labels: await labelsIn(sql, recordIds) };
}

export function titleOf({ name, recordId }: OutboxItem, labels: Glossary['labels']): string {
  const id = recordId ?? '';
  const record = labels[id] ?? (/^(shipment|problem)\./.test(name) ? shipmentCodeOf(id) : '');
  return i18n.t(`sync:kind.${name as keyof typeof sync.kind}`, { record });
}
