// One sign-in while it lasts: its database, its sync and its password checks.
import { digestOf, Refusal, type PasswordPurpose, type SignInAnswer } from '@csc/domain';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Api, isUndecided } from '../api';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { readMeta, writeMeta } from '../database/meta';
import { openDatabase } from '../database/open';
import { indexOlderSubjects } from '../database/write-records';
import { newIdOn, readJson, type Device } from '../device/ports';
import { authorOf } from '../outbox/author';
import { countItems } from '../outbox/attention';
import { Queue } from '../queue';
import { SiteData } from '../site';
import { readPosition } from '../sync/pull';
import { Sync } from '../sync/sync';
import { PasswordGuard } from './password-guard';
import { hashPassword } from './password-hash';

const HASH = 'password hash';
/** That of a hash which does not state its own. */
const FIRST_COST = 2 ** 13;
/** On Wi-Fi that leads nowhere, the phone does not keep its user waiting for what it can check. */
const PATIENCE_MS = 3000;

interface CachedHash {
  readonly sessionId: string;
  readonly hash: string;
  readonly cost?: number;
}

export interface Credentials extends SignInAnswer {
  readonly apiUrl: string;
  readonly hashSecret: string;
}

export interface Surroundings {
  readonly device: Device;
  readonly clock: Clock;
  readonly deviceId: string;
}

/** Each server and site has its own database, so a user from another site sees nothing of it. */
export function databaseNameOf(apiUrl: string, siteId: string): string {
  return `site-${bytesToHex(digestOf(`${apiUrl} ${siteId}`)).slice(0, 16)}.db`;
}

export class OpenSession {
  readonly site: SiteData;
  private readonly around: Surroundings;
  private readonly credentials: Credentials;
  private readonly database: Database;
  private readonly api: Api;
  /** One check at a time, so that no wrong password goes uncounted. */
  private readonly checks = new Queue();
  private hashing: Promise<void> = Promise.resolve();

  private constructor(
    around: Surroundings,
    credentials: Credentials,
    database: Database,
    api: Api,
    sync: Sync,
  ) {
    const { device, deviceId, clock } = around;
    this.around = around;
    this.credentials = credentials;
    this.database = database;
    this.api = api;
    this.site = new SiteData(
      database,
      api,
      sync,
      authorOf(credentials, deviceId, clock, () => newIdOn(device)),
    );
  }

  static async open(around: Surroundings, credentials: Credentials): Promise<OpenSession> {
    const { device, clock } = around;
    const name = databaseNameOf(device.apiUrl, credentials.user.siteId);
    const database = await openDatabase(device, name);
    await database.transaction(indexOlderSubjects);
    const api = new Api(device, clock, credentials.token);
    const lastSyncKey = `last-sync ${name}`;
    const sync = new Sync(database, api, clock, {
      ...(await countItems(database)),
      position: await readPosition(database),
      lastSyncAt: await readJson<number>(device.settings, lastSyncKey),
    });
    sync.status.subscribe(({ lastSyncAt }, before) => {
      if (lastSyncAt === before.lastSyncAt) return;
      // Only ever shown, and written again by the next sync.
      device.settings.setItem(lastSyncKey, String(lastSyncAt)).catch(() => undefined);
    });
    return new OpenSession(around, credentials, database, api, sync);
  }

  /** In the background: the hash is slow, and only an offline check waits for it. */
  cachePassword(password: string): void {
    const { sessionId } = this.credentials;
    this.hashing = this.hashing
      .then(async () => {
        const cost = this.around.device.hashCost;
        if ((await this.cachedHash())?.cost === cost) return;
        const hash = await this.hashOf(password, cost);
        await writeMeta(this.database, HASH, { sessionId, hash, cost });
      })
      // Without the hash, an offline check says that it needs a connection.
      .catch(() => undefined);
  }

  /** Resolves to the server's receipt, or to null if the phone had to check. */
  checkPassword(password: string, purpose: PasswordPurpose): Promise<string | null> {
    const { device, clock, deviceId } = this.around;
    const guard = new PasswordGuard(device.settings, clock, this.credentials.user.email);
    return this.checks.run(async () => {
      await guard.checkOpen('server');
      try {
        const body = { password, purpose, deviceId, deviceTime: clock.stamp().deviceTime };
        const canDecide = (await this.cachedHash()) && (await guard.isOpen());
        const { receipt } = await this.api
          .post<{ receipt: string | null }>(
            '/auth/verify-password',
            body,
            canDecide ? PATIENCE_MS : undefined,
          )
          .catch(async (error) => {
            if (!isUndecided(error)) throw error;
            await guard.checkOpen('phone');
            await this.checkCachedHash(password, purpose);
            return { receipt: null };
          });
        await guard.passed();
        // The sign-in's own hash may be of an older cost, or the app was killed before it was stored.
        this.cachePassword(password);
        return receipt;
      } catch (error) {
        throw await guard.failed(error);
      }
    });
  }

  async close(pushFirst: boolean): Promise<void> {
    await this.site.sync.close(pushFirst);
    await this.hashing;
    await writeMeta(this.database, HASH, null).finally(() => this.database.close());
  }

  private hashOf(password: string, cost: number): Promise<string> {
    return hashPassword(password, this.credentials.hashSecret, this.credentials.sessionId, cost);
  }

  private async cachedHash(): Promise<CachedHash | null> {
    const cached = await readMeta<CachedHash>(this.database, HASH);
    return cached?.sessionId === this.credentials.sessionId ? cached : null;
  }

  private async checkCachedHash(password: string, purpose: PasswordPurpose): Promise<void> {
    await this.hashing;
    const cached = await this.cachedHash();
    if (!cached) throw new Refusal('connection_required');
    if ((await this.hashOf(password, cached.cost ?? FIRST_COST)) !== cached.hash) {
      await this.site.save({ name: 'session.sign_in_failed', payload: { purpose } });
      throw new Refusal('wrong_password');
    }
    if (purpose === 'unlock') await this.site.save({ name: 'session.unlock', payload: {} });
  }
}
