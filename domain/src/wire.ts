// What phone and server say to each other.
import { configure } from 'safe-stable-stringify';
import * as v from 'valibot';
import { uuid } from './command-shapes';
import type { AuditEntry, Reference, Sample, Shipment, Subject, Time, User } from './records';
import type { RefusalCode, RefusalValues } from './refusals';
import { HOUR_MS, isTime, MINUTE_MS } from './times';

export const MOST_OPERATIONS = 1000;
export const MOST_BODY_BYTES = 8 * 1024 * 1024;
export const MOST_WRONG_PASSWORDS = 5;
export const LOCKOUT_MS = 15 * MINUTE_MS;
export const IDLE_LOCK_MS = 15 * MINUTE_MS;
export const SESSION_MS = 12 * HOUR_MS;

/** On every answer, in epoch milliseconds. Its absence tells a portal's page from the server. */
export const SERVER_TIME_HEADER = 'x-server-time';

const CENTURY_MS = 100 * 366 * 24 * HOUR_MS;
const name = v.pipe(v.string(), v.regex(/^[\x20-\x7e]{1,200}$/));

export const DEVICE_FIELDS = {
  deviceId: name,
  deviceTime: v.pipe(v.string(), v.check(isTime, 'ISO 8601 with an offset')),
  /** The server's clock less the device's. */
  clockOffsetMs: v.nullish(v.pipe(v.number(), v.minValue(-CENTURY_MS), v.maxValue(CENTURY_MS))),
};

export const OPERATION = v.object({
  id: uuid,
  entity: name,
  op: name,
  payload: v.unknown(),
  ...DEVICE_FIELDS,
  userId: v.nullish(name),
  /** The author's session id, a dot, and the hex HMAC-SHA-256 of `signedText` under its key. */
  proof: v.nullish(name),
});
export type Operation = v.InferOutput<typeof OPERATION>;

export function commandNameOf(operation: { entity: string; op: string }): string {
  return `${operation.entity}.${operation.op}`;
}

/** Sorted keys, and a depth limit so that no nesting overflows the stack. */
export const canonicalJson = configure({ maximumDepth: 10 }) as (value: unknown) => string;

/** What an operation asks for. A resend must ask for the same. */
export function contentOf(operation: Operation): string {
  const { entity, op, payload, userId } = operation;
  return canonicalJson([entity, op, payload, userId ?? null]);
}

export function signedText(operation: Operation, content: string = contentOf(operation)): string {
  const { id, deviceId, deviceTime, clockOffsetMs } = operation;
  return `${id}\n${deviceId}\n${deviceTime}\n${clockOffsetMs ?? 0}\n${content}`;
}

export interface OperationResult {
  readonly id: string | null;
  readonly status: 'ok' | 'conflict' | 'rejected';
  readonly code?: RefusalCode;
  readonly reason?: string;
  readonly values?: RefusalValues;
}

export interface ErrorBody {
  readonly code: RefusalCode;
  readonly message: string;
  readonly values?: RefusalValues;
  readonly retryAt?: Time;
}

export interface SignInAnswer {
  readonly token: string;
  readonly expiresAt: Time;
  readonly user: User;
  readonly siteName: string;
  readonly sessionId: string;
  /** Its UTF-8 bytes key the proofs of this sign-in's operations. */
  readonly proofKey: string;
}

export interface ShipmentItem {
  readonly shipmentId: string;
  readonly sampleId: string;
  readonly scannedAt: Time;
  readonly scannedBy: string;
}

/** The reference lists are all empty on a page where none has changed. */
export interface ChangesPage extends Reference {
  readonly subjects: readonly Subject[];
  readonly samples: readonly Sample[];
  readonly shipments: readonly Shipment[];
  /** One for each of the page's samples that is in a shipment. */
  readonly shipmentItems: readonly ShipmentItem[];
  /** In the order in which the server recorded them. */
  readonly auditEntries: readonly AuditEntry[];
  readonly cursor: string;
  readonly hasMore: boolean;
  /** How many records and entries come after this page. */
  readonly remaining: number;
  /** The cursor was not this database's, so the page starts from the beginning. */
  readonly restarted: boolean;
}
