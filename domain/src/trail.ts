// How audit entries make a record. Replaying a record's entries gives the record.
import type { AuditEntry, Entity, Records } from './records';

/** The fields that no `create` sets. */
const BLANKS = {
  subject: { formerCodes: [], withdrawnAt: null },
  sample: {
    invalidReason: null,
    invalidText: null,
    signature: null,
    parentInvalid: false,
    lateInvalidation: null,
    replacesSampleId: null,
    replacedBySampleId: null,
    parentReplaced: false,
    leftInShipmentId: null,
    shipmentId: null,
    scannedAt: null,
    scannedBy: null,
    destinationSiteId: null,
  },
  shipment: {
    courierRef: null,
    sentAt: null,
    receivedAt: null,
    receivedBy: null,
    receiptNote: null,
  },
} as const;

type Stamps = 'id' | 'createdBy' | 'createdAt' | 'updatedAt' | 'version';
export type InitialValues<E extends Entity> = Omit<Records[E], Stamps | keyof (typeof BLANKS)[E]> &
  Partial<Omit<Records[E], Stamps>>;

const NOT_TEXT = new Set([
  'volumeMl',
  'storageTempC',
  'yearOfBirth',
  'parentInvalid',
  'parentReplaced',
]);

export function toAuditValue(value: unknown): string | null {
  if (value === null || value === undefined || value === '') return null;
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function fromAuditValue(field: string, value: string | null): unknown {
  if (value === null) return field === 'comments' ? '' : null;
  return NOT_TEXT.has(field) ? JSON.parse(value) : value;
}

export function recordFrom(created: AuditEntry, initial: object): Records[Entity] {
  return {
    id: created.recordId,
    ...BLANKS[created.entity as Entity],
    ...initial,
    createdBy: created.userId,
    createdAt: created.correctedTime,
    updatedAt: created.correctedTime,
    version: 1,
  } as Records[Entity];
}

export function applyEntry<R extends Records[Entity] | undefined>(record: R, entry: AuditEntry): R {
  const { action, field, newValue } = entry;
  if (action === 'create') return recordFrom(entry, JSON.parse(newValue ?? '{}')) as R;
  if (!record || action === 'resolve' || field === null) return record;
  return {
    ...record,
    [field]: fromAuditValue(field, newValue),
    ...entry.alsoSet,
    updatedAt: entry.correctedTime,
    version: entry.recordVersion,
  };
}
