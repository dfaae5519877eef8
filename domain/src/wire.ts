// What phone and server say to each other.
import { configure } from 'safe-stable-stringify';
import * as v from 'valibot';
import { KINDS, type Entity, type RecordList, type Records } from './entities';
import { REFERENCE_LISTS, TIME, USER, type Reference, type Shaped } from './records';
import { REFUSAL_TEXTS, type RefusalCode } from './refusals';
import { uuid } from './shapes';
import { AUDIT_ENTRY, CHAIN_HEAD } from './trail';
import { HOUR_MS, isTime, MINUTE_MS } from './times';

export const MOST_OPERATIONS = 1000;
export const MOST_PAGE_ITEMS = 2000;
export const MOST_BODY_BYTES = 8 * 1024 * 1024;
export const MOST_WRONG_PASSWORDS = 5;
export const LOCKOUT_MS = 15 * MINUTE_MS;
export const IDLE_LOCK_MS = 15 * MINUTE_MS;
/** Where a server has the monitor's pages, and the key under which a tab hands them its sign-in. */
export const MONITOR_PAGES = { path: '/monitor', sessionKey: 'monitor session' } as const;
export const SESSION_MS = 12 * HOUR_MS;

/** On every answer, in epoch milliseconds. Its absence tells a portal's page from the server. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** On every request of the app. */
export const APP_VERSION_HEADER = 'x-app-version';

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
  /** For a signature: the same HMAC under the `signingKey`, which only the password gives. */
  passwordProof: v.nullish(name),
  /** The `verdict` that it once got, so that a restored server dates it as before. */
  verdict: v.nullish(v.string()),
  /** It is sent again only to be resolved, so its refusal stands. */
  wasRefused: v.nullish(v.boolean()),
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

const text = v.string();
const code = v.picklist(Object.keys(REFUSAL_TEXTS) as RefusalCode[]);
const values = v.optional(v.record(text, v.union([text, v.number()])));

export const OPERATION_RESULT = v.object({
  id: v.nullable(text),
  status: v.picklist(['ok', 'conflict', 'rejected']),
  code: v.optional(code),
  reason: v.optional(text),
  values,
  /** For a phone: its refusal under seal, or the time that it was given in place of a future one. */
  verdict: v.optional(text),
});
export type OperationResult = Shaped<typeof OPERATION_RESULT>;

export const PUSH_ANSWER = v.object({
  results: v.array(OPERATION_RESULT),
  chainHead: v.nullable(CHAIN_HEAD),
});
export type PushAnswer = Shaped<typeof PUSH_ANSWER>;

export const ERROR_BODY = v.object({ code, message: text, values, retryAt: v.optional(TIME) });
export type ErrorBody = Shaped<typeof ERROR_BODY>;

export const SIGN_IN_ANSWER = v.object({
  token: text,
  expiresAt: TIME,
  user: USER,
  siteName: text,
  sessionId: text,
  /** Its UTF-8 bytes key the proofs of this sign-in's operations. */
  proofKey: text,
  /** Likewise for its `passwordProof`s. A phone keeps it only wrapped by the password. */
  signingKey: text,
  /** This session under seal. It upholds its proofs on a server that has lost the session. */
  voucher: text,
  /** While true, the token serves only to change the password and to sign out. */
  mustChangePassword: v.boolean(),
});
export type SignInAnswer = Shaped<typeof SIGN_IN_ANSWER>;

export const PASSWORD_ANSWER = v.object({ receipt: text, signingKey: text });
export type PasswordAnswer = Shaped<typeof PASSWORD_ANSWER>;

const PAGE_REST = v.object({
  /** One for each of the page's samples that is in a shipment. */
  shipmentItems: v.array(
    v.object({ shipmentId: text, sampleId: text, scannedAt: TIME, scannedBy: text }),
  ),
  /** In the order in which the server recorded them. */
  auditEntries: v.array(AUDIT_ENTRY),
  cursor: text,
  /** The `cursor` that the next page of this size will have, unless that page or the one after is the last. */
  cursorAhead: v.nullish(text),
  hasMore: v.boolean(),
  /** How many records and entries come after this page. */
  remaining: v.number(),
  /** The cursor was not this database's, so the page starts from the beginning. */
  restarted: v.boolean(),
  /** The last entry of the site's own chain. */
  chainHead: v.nullable(CHAIN_HEAD),
  /** The hash that the entry numbered `witness` has now. */
  witnessedHash: v.nullable(text),
});
const LISTS = [
  ...Object.values(KINDS).map(({ list, shape }) => [list, shape] as const),
  ...Object.entries(REFERENCE_LISTS),
];

/** The lists of records and of reference data that this version knows. */
export const LIST_NAMES: readonly string[] = LISTS.map(([name]) => name);

export const CHANGES_PAGE = v.object({
  ...Object.fromEntries(LISTS.map(([name, shape]) => [name, v.array(shape)])),
  ...PAGE_REST.entries,
});
/** The reference lists are all empty on a page where none has changed. */
export type ChangesPage = Shaped<typeof PAGE_REST> &
  Reference & { readonly [E in Entity as (typeof KINDS)[E]['list']]: readonly Records[E][] };

/** The reference lists among these, with any that is missing empty. */
export function referenceIn(lists: Partial<Reference>): Reference {
  const names = Object.keys(REFERENCE_LISTS) as (keyof Reference)[];
  return Object.fromEntries(names.map((name) => [name, lists[name] ?? []])) as unknown as Reference;
}

/** Records that a new phone is given before the feed reaches them. */
export const EARLY_RECORDS = v.object(
  Object.fromEntries(Object.values(KINDS).map(({ list, shape }) => [list, v.array(shape)])),
);
export type EarlyRecords = Pick<ChangesPage, RecordList>;
