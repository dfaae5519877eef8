// One sync at a time: push, then pull. It also holds what the screens show of that.
import { Refusal, type Reference, type RefusalCode } from '@csc/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NoAnswer, type Api } from '../api';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { countItems, type OutboxCounts } from '../outbox/attention';
import { Queue } from '../queue';
import { pullAll, sizeOf, type FeedPosition } from './pull';
import { Pusher } from './push';

export interface SyncStatus extends OutboxCounts {
  /** Whether the server answered the last call. */
  readonly online: boolean;
  readonly running: boolean;
  /** Why the last sync stopped short, if it did. */
  readonly problem: RefusalCode | 'storage_failed' | null;
  readonly lastSyncAt: number | null;
  /** From 0 to 1 during a pull of several pages. */
  readonly progress: number | null;
  readonly missingOnServer: number;
  readonly clockErrorMs: number;
  readonly reference: Reference;
  /** Rises with each change to what the database holds. */
  readonly revision: number;
}

export class Sync {
  readonly status: StoreApi<SyncStatus>;
  private readonly database: Database;
  private readonly api: Api;
  private readonly clock: Clock;
  private readonly pusher: Pusher;
  private readonly queue = new Queue();
  private position: FeedPosition;
  private mustSettle = true;
  private queued: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    database: Database,
    api: Api,
    clock: Clock,
    start: OutboxCounts & { position: FeedPosition; lastSyncAt: number | null },
  ) {
    const { position, ...known } = start;
    this.database = database;
    this.api = api;
    this.clock = clock;
    this.pusher = new Pusher(database, api);
    this.position = position;
    this.status = createStore<SyncStatus>(() => ({
      ...known,
      online: true,
      running: false,
      problem: null,
      progress: null,
      missingOnServer: position.missingOnServer,
      clockErrorMs: clock.read().offsetMs,
      reference: position.reference,
      revision: 0,
    }));
  }

  /** Never rejects: the outcome is in `status`. Requests made while one waits share it. */
  run(): Promise<void> {
    this.queued ??= this.queue.run(async () => {
      this.queued = null;
      if (!this.isClosed) await this.pushAndPull().catch(() => undefined);
    });
    return this.queued;
  }

  /** Runs a call that changes the server's data: after a full sync, and with none beside it. */
  afterSync<T>(call: () => Promise<T>): Promise<T> {
    return this.queue.run(async () => {
      await this.pushAndPull();
      this.mustSettle = true;
      return call();
    });
  }

  announceChange(news: OutboxCounts & Partial<SyncStatus>): void {
    this.status.setState(({ revision }) => ({ ...news, revision: revision + 1 }));
  }

  /** Waits for the running sync, and gives what is queued a last chance to go up if asked to. */
  close(pushFirst: boolean): Promise<void> {
    this.isClosed = true;
    return this.queue.run(async () => {
      if (pushFirst) await this.pusher.pushAll(async () => undefined).catch(() => undefined);
    });
  }

  private async announceAnswer(news: Partial<SyncStatus>): Promise<void> {
    this.announceChange({ ...news, ...(await countItems(this.database)), online: true });
  }

  private async pushAndPull(): Promise<void> {
    this.status.setState({ running: true });
    try {
      await this.pusher.pushAll(() => {
        this.mustSettle = true;
        return this.announceAnswer({});
      });
      await this.pull();
      this.status.setState({ online: true, problem: null, lastSyncAt: this.clock.now() });
    } catch (error) {
      const problem = error instanceof Refusal ? error.code : 'storage_failed';
      this.status.setState({ online: !(error instanceof NoAnswer), problem });
      throw error;
    } finally {
      this.status.setState({
        running: false,
        progress: null,
        clockErrorMs: this.clock.read().offsetMs,
      });
    }
  }

  private async pull(): Promise<void> {
    let stored = 0;
    await pullAll(this.database, this.api, this.position, this.mustSettle, (position, page) => {
      this.position = position;
      this.mustSettle = page.hasMore;
      stored += sizeOf(page);
      if (this.isClosed) throw new Refusal('session_ended');
      const { reference, missingOnServer } = position;
      const progress = page.hasMore ? stored / (stored + page.remaining) : null;
      return this.announceAnswer({ reference, missingOnServer, progress });
    });
  }
}
