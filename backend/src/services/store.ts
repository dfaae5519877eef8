// What the services ask of a database. PostgreSQL and the stand-in's maps both provide it.
import type {
  ChangesPage,
  Entity,
  RecordList,
  Records,
  RecordSource,
  Reference,
  User,
} from '@csc/domain';
import type { BatchSource, BatchWrites, Session } from './batch/ports';

export interface Account {
  readonly user: User;
  readonly siteName: string;
  readonly active: boolean;
  readonly passwordHash: string;
  readonly mustChangePassword: boolean;
}

/** Kept for each address that was tried, whether or not an account has it, and for each session. */
export interface Lockout {
  readonly failures: number;
  readonly lockedUntil: number | null;
}

/** A place in a site's feed. The random token tells it from the same place in another database. */
export interface FeedMark {
  readonly position: number;
  readonly token: string;
}

export interface Cursor extends FeedMark {
  readonly referenceVersion: string;
}

export type ChainState = Pick<ChangesPage, 'chainHead' | 'witnessedHash'>;

export interface Asker {
  /** The number of an entry in its site's chain. */
  readonly witness: number;
  readonly appVersion: string | null;
}

export interface FeedHead extends Cursor, ChainState {
  readonly siteId: string;
  readonly mustChangePassword: boolean;
}

/** Each list is its items' JSON joined by commas, so that a pull parses nothing. */
export interface FeedPage extends Readonly<Record<RecordList, string>> {
  readonly shipmentItems: string;
  readonly auditEntries: string;
  /** Null when the cursor's version is current. */
  readonly reference: Reference | null;
  /** False when the feed has no such mark, and the page starts from the beginning. */
  readonly resumed: boolean;
  readonly cursor: Cursor;
  /** That of the place as many items further on. */
  readonly tokenAhead: string;
  readonly remaining: number;
}

/** The statuses of what a site has yet to send off. Every subject counts. */
export const IN_USE: Record<Entity, string[]> = {
  subject: ['Active', 'Withdrawn'],
  shipment: ['Open'],
  sample: ['Collected', 'Prepared', 'InShipment'],
} satisfies { [E in Entity]: Records[E]['status'][] };

/** Of records by falling id, which for those that phones make is the newest first. */
export interface Stretch {
  readonly beforeId: string;
  readonly limit: number;
}

export interface Transaction extends BatchSource {
  /** May go on in the background, until the transaction ends. `siteId` is where it happened. */
  write(writes: BatchWrites, siteId: string | null): Promise<void>;
  /** Holds the account still until the transaction ends. */
  account(email: string): Promise<Account | undefined>;
  /** Holds the row until the transaction ends. */
  lockout(key: string): Promise<Lockout>;
  saveLockout(key: string, lockout: Lockout): Promise<void>;
  startSession(session: Session, tokenHash: string): Promise<void>;
  /** Ends the user's other sessions. This one goes on. */
  setOwnPassword(session: Session, passwordHash: string): Promise<void>;
}

export interface Store {
  readonly records: RecordSource;
  ping(): Promise<void>;
  account(email: string): Promise<Account | undefined>;
  emailOf(userId: string): Promise<string>;
  liveSession(tokenHash: string, now: number): Promise<Session | undefined>;
  endSession(id: string, at: number): Promise<void>;
  chainAt(siteId: string, witness: number): Promise<ChainState>;
  /** For a live session's site. It also notes the contact. */
  feedHead(tokenHash: string, now: number, asker: Asker): Promise<FeedHead | undefined>;
  /** Up to `mostItems` after the cursor, from one snapshot. */
  feedPage(siteId: string, after: Cursor, mostItems: number): Promise<FeedPage>;
  inUse<E extends Entity>(siteId: string, entity: E, stretch: Stretch): Promise<Records[E][]>;
  /** Locks the sites in id order. Work that loses a race is undone and run again. */
  transaction<T>(siteIds: readonly string[], work: (tx: Transaction) => Promise<T>): Promise<T>;
}
