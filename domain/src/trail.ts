// How audit entries make a record. Replaying a record's entries gives the record.
import * as v from 'valibot';
import { completed, ENTITIES, KINDS, type Entity, type Records } from './entities';
import { SIGNATURE, TIME, type Shaped, type STAMPS } from './records';

const text = v.string();
const maybeText = v.nullable(text);

export const AUDIT_ENTRY = v.object({
  id: text,
  /** Shared by all the entries of one action. */
  operationId: text,
  entity: v.picklist([...ENTITIES, 'user', 'operation', 'trail']),
  recordId: text,
  recordVersion: v.nullable(v.number()),
  action: v.picklist([
    ...(['create', 'update', 'invalidate', 'withdraw', 'link_qr', 'resolve', 'confirm'] as const),
    ...(['hold', 'lift_hold', 'revoke_use', 'dispose', 'acknowledge'] as const),
    ...(['dose', 'miss_draw', 'report_results'] as const),
    ...(['add_to_shipment', 'remove_from_shipment', 'send', 'receive', 'cancel'] as const),
    ...(['sign_in', 'sign_out', 'sign_in_failed', 'report'] as const),
  ]),
  userId: text,
  userName: text,
  deviceId: text,
  deviceTime: TIME,
  /** `deviceTime` less the known error of the device's clock. */
  correctedTime: TIME,
  serverTime: v.nullable(TIME),
  field: maybeText,
  oldValue: maybeText,
  /** For `create`, the initial values as JSON. */
  newValue: maybeText,
  /** Fields that move with `field`, such as the signature of an invalidation. */
  alsoSet: v.nullable(v.record(text, v.unknown())),
  reason: maybeText,
  note: maybeText,
  /** An invalidation's is in `alsoSet`, as its tube keeps it too. */
  signature: v.optional(SIGNATURE),
});
export type AuditEntry = Shaped<typeof AUDIT_ENTRY>;
export type AuditAction = AuditEntry['action'];

/** An entry's place in its chain, with the hash that covers it and all before it. */
export const CHAIN_HEAD = v.object({
  number: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  hash: v.pipe(text, v.regex(/^[0-9a-f]{64}$/)),
});
export type ChainHead = Shaped<typeof CHAIN_HEAD>;

export type InitialValues<E extends Entity> = Omit<
  v.InferInput<(typeof KINDS)[E]['shape']>,
  keyof typeof STAMPS
>;

export function toAuditValue(value: unknown): string | null {
  if (value === null || value === undefined || value === '') return null;
  return typeof value === 'string' ? value : JSON.stringify(value);
}

type FieldShape = v.GenericSchema & { wrapped?: FieldShape };

/** The trail keeps text as it is, anything else as JSON, and nothing for empty text. */
export function fromAuditValue(shape: FieldShape, value: string | null): unknown {
  if (value === null) return v.is(shape, null) ? null : '';
  if (shape.wrapped) return fromAuditValue(shape.wrapped, value);
  return shape.type === 'string' || shape.type === 'picklist' ? value : JSON.parse(value);
}

export function recordFrom(created: AuditEntry, initial: object): Records[Entity] {
  const record = completed(created.entity as Entity, {
    id: created.recordId,
    createdBy: created.userId,
    createdAt: created.correctedTime,
    updatedAt: created.correctedTime,
    version: 1,
  });
  return Object.assign(record, initial);
}

export function applyEntry<R extends Records[Entity] | undefined>(record: R, entry: AuditEntry): R {
  const { entity, action, field, newValue } = entry;
  if (action === 'create') return recordFrom(entry, JSON.parse(newValue ?? '{}')) as R;
  if (!record || action === 'resolve' || field === null) return record;
  const shape = (KINDS[entity as Entity].shape.entries as Record<string, FieldShape>)[field];
  if (!shape) throw new Error(`A ${entity} has no field ${field}.`);
  const changed: Record<string, unknown> = { ...record };
  changed[field] = fromAuditValue(shape, newValue);
  const stamps = { updatedAt: entry.correctedTime, version: entry.recordVersion };
  return Object.assign(changed, entry.alsoSet, stamps) as R;
}
