// One sync at a time: push, then pull. It also holds what the screens show of that.
import { Refusal } from '@csc/domain';
import type { ChainHead, Reference, RefusalCode } from '@csc/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NoAnswer, type Api } from '../api';
import type { Clock, ClockFinding } from '../clock';
import type { Database } from '../database/database';
import { countItems, type OutboxCounts } from '../outbox/attention';
import type { Author } from '../outbox/author';
import { save } from '../outbox/save';
import { Queue } from '../queue';
import { applyFindings } from '../unsure-times';
import { HeadStart } from './head-start';
import { heldSeqs } from './held';
import { beginRecheck } from './lost';
import { movePosition, readPosition, type FeedPosition } from './position';
import { Puller, sizeOf } from './pull';
import { Pusher } from './push';

/** A server whose past keeps changing must not hold the phone in one sync for ever. */
const MOST_ROUNDS = 6;
/** During a long pull, screens read again only this often. */
const SHOW_EVERY_MS = 1000;

export interface SyncStatus extends OutboxCounts, Pick<FeedPosition, 'hasPastChanged'> {
  /** Whether the server answered the last call. */
  readonly online: boolean;
  readonly running: boolean;
  /** Why the last sync stopped short, if it did. */
  readonly problem: RefusalCode | 'storage_failed' | null;
  readonly lastSyncAt: number | null;
  /** From 0 to 1 during a pull of several pages. */
  readonly progress: number | null;
  /** Pending items that wait for another phone, after a restore. */
  readonly held: number;
  readonly clockErrorMs: number;
  readonly reference: Reference;
  /** Rises with each change to what the database holds. */
  readonly revision: number;
}

export type SyncStart = OutboxCounts & { position: FeedPosition; lastSyncAt: number | null };

interface Parts {
  readonly database: Database;
  readonly api: Api;
  readonly clock: Clock;
  readonly author: Author;
}

export class Sync {
  readonly status: StoreApi<SyncStatus>;
  readonly headStart: HeadStart;
  private readonly parts: Parts;
  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private readonly queue = new Queue();
  private mustSettle = true;
  private mayHaveStrays = true;
  private appliedFindings: readonly ClockFinding[] = [];
  private queued: Promise<void> | null = null;
  private isClosed = false;

  constructor(parts: Parts, start: SyncStart) {
    const { database, api, clock, author } = parts;
    const { position, ...known } = start;
    this.parts = parts;
    this.pusher = new Pusher(database, api, author.actor.siteId);
    this.puller = new Puller(database, api);
    this.headStart = new HeadStart(database, api, () => this.announceChange({}));
    this.status = createStore<SyncStatus>(() => ({
      ...known,
      online: true,
      running: false,
      problem: null,
      progress: null,
      held: 0,
      hasPastChanged: position.hasPastChanged,
      clockErrorMs: clock.read().offsetMs,
      reference: position.reference,
      revision: 0,
    }));
  }

  /** False until this phone's first sync has ended. */
  get hasAllRecords(): boolean {
    return this.status.getState().lastSyncAt !== null;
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

  announceChange(news: Partial<SyncStatus>): void {
    this.status.setState(({ revision }) => ({ ...news, revision: revision + 1 }));
  }

  async dismissChangedPast(): Promise<void> {
    await this.parts.database.transaction((sql) => movePosition(sql, { hasPastChanged: false }));
    this.status.setState({ hasPastChanged: false });
  }

  /** Waits for the running sync, and gives what is queued a last chance to go up if asked to. */
  close(pushFirst: boolean): Promise<void> {
    this.isClosed = true;
    return this.queue.run(async () => {
      if (pushFirst)
        await this.pusher.pushAll(() => this.announceAnswer({})).catch(() => undefined);
    });
  }

  private async announceAnswer(news: Partial<SyncStatus>): Promise<void> {
    this.announceChange({ ...news, ...(await countItems(this.parts.database)), online: true });
  }

  private async pushAndPull(): Promise<void> {
    const { clock } = this.parts;
    this.status.setState({ running: true });
    try {
      for (let round = 1; !(await this.round()); round++)
        if (round === MOST_ROUNDS) throw new Refusal('past_changed');
      await this.noteWrongTimes();
      this.status.setState({ online: true, problem: null, lastSyncAt: clock.now() });
    } catch (error) {
      const problem = error instanceof Refusal ? error.code : 'storage_failed';
      this.status.setState({ online: !(error instanceof NoAnswer), problem });
      throw error;
    } finally {
      this.status.setState({ running: false, progress: null, clockErrorMs: clock.read().offsetMs });
    }
  }

  /** False when it has given the next push something to do. */
  private async round(): Promise<boolean> {
    try {
      const wereHeld = await this.pusher.pushAll(() => {
        this.mustSettle = true;
        return this.announceAnswer({});
      });
      await this.pull();
      await this.checkHeadStart();
      const held = wereHeld && (await this.parts.database.snapshot(heldSeqs)).length;
      this.status.setState({ held });
      return held >= wereHeld;
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== 'past_changed') throw error;
      await this.recheck(error.values as Partial<ChainHead>);
      return false;
    }
  }

  /** A record that came early, and that no later pull brings, shows that the server was restored. */
  private async checkHeadStart(): Promise<void> {
    if (!this.mayHaveStrays) return;
    // Until then more look-ups can begin, so a later sync checks again.
    const isFinal = this.hasAllRecords;
    if (isFinal) await this.headStart.idle();
    const strays = new Set(await this.headStart.strays());
    if (strays.size > 0) {
      await this.pull();
      if ((await this.headStart.strays()).some((one) => strays.has(one)))
        throw new Refusal('past_changed');
    }
    this.mayHaveStrays = !isFinal;
  }

  private async recheck({ number, hash }: Partial<ChainHead>): Promise<void> {
    const { database, author } = this.parts;
    await database.transaction(async (sql) => {
      const { reference } = await beginRecheck(sql);
      if (number && hash)
        await save(
          { sql, author, reference },
          { name: 'session.miss_entry', payload: { number, hash } },
        );
    });
    await this.announceAnswer({ hasPastChanged: true });
  }

  private async pull(): Promise<void> {
    let [stored, shown, shownAt] = [0, 0, -Infinity];
    const startedAt = performance.now();
    const checkOpen = (): void => {
      if (this.isClosed) throw new Refusal('session_ended');
    };
    const from = await readPosition(this.parts.database);
    try {
      await this.puller.pullAll(from, this.mustSettle, async ({ reference }, page) => {
        this.mustSettle = page.hasMore;
        stored += sizeOf(page);
        checkOpen();
        const hasLists = page.sites.length > 0;
        if (page.hasMore && !hasLists && performance.now() - shownAt < SHOW_EVERY_MS) return;
        [shown, shownAt] = [stored, performance.now()];
        const progress = page.hasMore ? stored / (stored + page.remaining) : null;
        // The same lists, so that no screen redraws for them.
        await this.announceAnswer(hasLists ? { reference, progress } : { progress });
        const rest = { items: page.remaining, msAnItem: (shownAt - startedAt) / stored };
        if (!this.hasAllRecords) await this.headStart.fetchInUse(rest, checkOpen);
      });
    } finally {
      if (stored > shown) this.announceChange({});
    }
  }

  private async noteWrongTimes(): Promise<void> {
    const { findings } = this.parts.clock.read();
    if (findings.length === 0 || findings === this.appliedFindings) return;
    await this.parts.database.transaction((sql) => applyFindings(sql, findings));
    this.appliedFindings = findings;
    await this.announceAnswer({});
  }
}
