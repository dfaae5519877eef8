// What deciding a batch asks of a database, and what it hands back to be stored.
import { perEntity } from '@csc/domain';
import type {
  Actor,
  AuditEntry,
  Context,
  Entity,
  OperationResult,
  RecordSource,
  Reference,
  Tagged,
} from '@csc/domain';

/** One sign-in, with the role and site that its user had then. It is kept after it ends. */
export interface Session {
  readonly id: string;
  readonly actor: Actor;
  readonly deviceId: string;
  readonly proofKey: string;
  /** The app asks for this, so that nobody can slip an unsigned operation into its outbox. */
  readonly proofRequired: boolean;
  /** Whoever set the password may be the one who signed in, so nothing is done under it yet. */
  readonly mustChangePassword: boolean;
  /** Begun under 0.1.0. */
  readonly isOfFirstRelease: boolean;
  readonly startedAt: number;
  readonly expiresAt: number;
  readonly endedAt: number | null;
}

/** Issued, under seal, for a password that the server checked. It serves one signature. */
export interface PasswordReceipt {
  readonly id: string;
  readonly userId: string;
  readonly issuedAt: number;
}

export interface KeptRefusal {
  readonly result: OperationResult;
  /** The operation as it came, as JSON. */
  readonly operation: string;
  /** Null when its author could not be confirmed. */
  readonly context: Context | null;
  readonly resolvedBy: string | null;
}

export interface Verdict {
  readonly id: string;
  readonly siteId: string;
  /** 32 hex digits. */
  readonly fingerprint: string;
  /** The time that it was given because its own was in the future. */
  readonly datedAt: string | null;
  readonly refusal: KeptRefusal | null;
}

/** No list is ever empty. */
export interface BatchSource extends RecordSource {
  reference(): Promise<Reference>;
  verdicts(ids: string[]): Promise<Verdict[]>;
  sessions(ids: string[]): Promise<Session[]>;
  /** Those that were spent, and any that 0.1.0 issued, which had no seal. */
  receipts(ids: string[]): Promise<(PasswordReceipt & { spent: boolean })[]>;
  /** Oldest first. */
  entryIdsOf(recordIds: string[]): Promise<string[]>;
  /** Ends once the reads asked for so far go on without this thread. */
  readsBegun(): Promise<void>;
}

/** The ids of what a site gets to see, with entries in the order in which they were recorded. */
export type FeedItems = Readonly<Record<Entity | 'entries', string[]>>;

export function noFeedItems(): FeedItems {
  return { ...perEntity(() => []), entries: [] };
}

/** To be stored in one transaction, holding the lock of every site in `feeds`. */
export interface BatchWrites {
  readonly created: readonly Tagged[];
  readonly changed: readonly Tagged[];
  readonly newCodes: readonly { key: string; recordId: string; entity: Tagged['entity'] }[];
  readonly entries: readonly AuditEntry[];
  readonly newVerdicts: readonly Verdict[];
  /** A refusal that was not final, or that has now been resolved. */
  readonly changedVerdicts: readonly Verdict[];
  readonly spentReceipts: readonly PasswordReceipt[];
  readonly endedSessions: readonly { id: string; at: number }[];
  readonly feeds: ReadonlyMap<string, FeedItems>;
}

export const NO_WRITES: BatchWrites = {
  created: [],
  changed: [],
  newCodes: [],
  entries: [],
  newVerdicts: [],
  changedVerdicts: [],
  spentReceipts: [],
  endedSessions: [],
  feeds: new Map(),
};

export interface Upload {
  readonly caller: Session;
  /** Whose work it is: the caller's site, unless a phone carries another's. */
  readonly siteId: string;
  readonly operations: readonly unknown[];
  readonly vouchers: readonly string[];
  /** Queued on a phone, or a call that the caller makes right now. */
  readonly channel: 'outbox' | 'endpoint';
}
