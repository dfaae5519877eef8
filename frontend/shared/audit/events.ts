// Turns audit entries into events: one action's entries together, in plain words.
import { canonicalJson, type AuditEntry, type Signature } from '@csc/domain';
import type { HistoryEntry } from '@/data/history';
import type { Names } from '@/shared/records/names';
import { i18n } from '@/i18n';
import type { audit } from './texts';
import {
  isKnownField,
  partsOf,
  showField,
  showInvalidReason,
  showValue,
  type Glossary,
} from './values';

export interface Line {
  readonly label: string;
  /** Absent for a first value. */
  readonly from?: string;
  readonly to: string;
}

export interface HistoryEvent extends Omit<HistoryEntry, 'labels'> {
  readonly kind: keyof typeof audit.action;
  /** In a shipment's history, the tube that went in or came out. */
  readonly tube: string | null;
  readonly lines: readonly Line[];
  readonly reason: string | null;
  readonly note: string | null;
  readonly signature: Signature | null;
}

/** The rest of `alsoSet` repeats the entry's own user, time, reason or note. */
const NEWS = [
  'shipmentId',
  'destinationSiteId',
  'courierRef',
  'transport',
  'receiptCondition',
  'receivedAt',
  'unexpectedCodes',
];

const SAID_BY_TITLE = [
  'parentReplaced',
  'leftInShipmentId',
  'subjectWithdrawn',
  'useRevokedAt',
  'disposedAt',
];

const t = i18n.getFixedT(null, 'audit');

/** `collectedAt` is the time of the draw, or for a derived tube that of its preparation. */
function labelOf(field: string, isDraw: boolean): string {
  if (field !== 'collectedAt') return showField(field);
  return showField(isDraw ? 'collectionTime' : 'preparationTime');
}

function firstValues(values: [string, unknown][], glossary: Glossary, isDraw = false): Line[] {
  return values
    .filter(
      ([field, value]) =>
        isKnownField(field) && value !== null && value !== false && String(value) !== '',
    )
    .map(([field, value]) => ({
      label: labelOf(field, isDraw),
      to: showValue(field, value, glossary),
    }));
}

/** An edit that was made again: what it asked for at first, and what it asked for in the end. */
function correctedEdit(first: string | null, last: string | null, glossary: Glossary): Line[] {
  const lines = (json: string | null, which: 'asEntered' | 'asCorrected'): Line[] =>
    partsOf(json ?? '').map(([name, { from, to }]) => ({
      label: t(which, { label: showField(name) }),
      from: showValue(name, from, glossary),
      to: showValue(name, to, glossary),
    }));
  return [...lines(first, 'asEntered'), ...lines(last, 'asCorrected')];
}

/** A subject's list is stored whole, and an entry concerns one item of it. */
function changedItem(
  field: string,
  before: string | null,
  after: string | null,
  glossary: Glossary,
): Line {
  const itemsIn = (json: string | null): string[] =>
    partsOf(json ?? '').map(([, item]) => canonicalJson(item));
  const onlyIn = (one: string | null, other: string | null): string =>
    showValue(
      field,
      `[${itemsIn(one).filter((item) => !itemsIn(other).includes(item))}]`,
      glossary,
    );
  return { label: showField(field), from: onlyIn(before, after), to: onlyIn(after, before) };
}

function linesOf(
  { action, field, oldValue, newValue, alsoSet }: AuditEntry,
  glossary: Glossary,
): Line[] {
  if (action === 'create') {
    const initial: Record<string, unknown> = JSON.parse(newValue ?? '{}');
    const repeated = [
      'subjectId',
      'expectedTubeId',
      ...(initial.parentSampleId ? [] : ['drawnAt']),
    ];
    return firstValues(
      Object.entries(initial).filter(([name]) => !repeated.includes(name)),
      glossary,
      !initial.parentSampleId,
    );
  }
  if (field === null || SAID_BY_TITLE.includes(field)) return [];
  if (field === 'changes') return correctedEdit(oldValue, newValue, glossary);
  if (field === 'doses' || field === 'missedDraws')
    return oldValue === newValue ? [] : [changedItem(field, oldValue, newValue, glossary)];
  const to = showValue(field, newValue, glossary);
  if (action === 'link_qr' && oldValue === null) return [{ label: showField('linkedCode'), to }];
  const label = action === 'resolve' ? showField(field) : labelOf(field, Boolean(alsoSet?.drawnAt));
  if (oldValue === newValue) return [{ label: t('already', { label }), to }];
  const line = { label, from: showValue(field, oldValue, glossary), to };
  const news = Object.entries(alsoSet ?? {}).filter(([name]) => NEWS.includes(name));
  return [line, ...firstValues(news, glossary)];
}

function kindOf({ action, field }: AuditEntry): HistoryEvent['kind'] {
  if (action === 'resolve' && field === null) return 'sentAgain';
  if (field === 'leftInShipmentId') return 'takenOut';
  if (action === 'receive' && field === 'receiptCondition') return 'missing';
  if (action !== 'update') return action;
  if (field === 'causes' || field === 'subjectWithdrawn' || field === 'foundAtSiteId') return field;
  if (field === 'replacedBySampleId') return 'replaced';
  if (field === 'parentReplaced') return field;
  if (field === 'status') return 'processed';
  const isEcho = field === 'parentInvalid' || field === 'lateInvalidation' || field === 'drawnAt';
  return isEcho ? field : action;
}

/** An action is named for its weightiest entry: an invalidation also unpacks its tube. */
const WEIGHTIEST: HistoryEvent['kind'][] = [
  'invalidate',
  'lateInvalidation',
  'create',
  'revoke_use',
  'parentInvalid',
  'causes',
  'update',
];

function eventOf(group: HistoryEntry[], names: Names, ownId?: string): HistoryEvent {
  const { entry, state, refusal, resolution, labels } = group[0] as HistoryEntry;
  const isPacking = ownId !== undefined && entry.recordId !== ownId;
  const entries = group.map((item) => item.entry);
  const kinds = entries.map(kindOf);
  const kind = WEIGHTIEST.find((one) => kinds.includes(one)) ?? kindOf(entry);
  const reason = entries.find((one) => one.reason)?.reason ?? null;
  const hasListedReason = [
    'invalidate',
    'lateInvalidation',
    'parentInvalid',
    'remove_from_shipment',
  ].includes(kind);
  return {
    entry,
    state,
    refusal,
    resolution,
    kind,
    tube: isPacking ? showValue('sampleId', entry.recordId, { names, labels }) : null,
    lines: isPacking ? [] : group.flatMap((item) => linesOf(item.entry, { names, labels })),
    reason: reason && hasListedReason ? showInvalidReason(reason) : reason,
    note: entries.find((one) => one.note)?.note ?? null,
    signature:
      entries.map((one) => one.signature ?? (one.alsoSet?.signature as Signature)).find(Boolean) ??
      null,
  };
}

/** Takes and gives the newest first. A correction is its own event, apart from the work it replays. */
export function eventsOf(
  history: readonly HistoryEntry[],
  names: Names,
  ownId?: string,
): HistoryEvent[] {
  const groups = new Map<string, HistoryEntry[]>();
  for (const item of history) {
    const key = `${item.entry.operationId} ${item.entry.recordId} ${item.state} ${item.entry.action === 'resolve'}`;
    groups.set(key, [item, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()].map((group) => eventOf(group, names, ownId));
}
