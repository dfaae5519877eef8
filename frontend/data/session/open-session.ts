// One sign-in while it lasts: its database, its sync and its password checks.
import { Refusal } from '@csc/domain';
import type { PasswordAnswer, PasswordPurpose, SignInAnswer } from '@csc/domain';
import { Api, isUndecided } from '../api';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { openDatabase } from '../database/open';
import { indexOlderSubjects } from '../database/write-records';
import { newIdOn, readJson, type Device } from '../device/ports';
import { authorOf } from '../outbox/author';
import { countItems } from '../outbox/attention';
import { Queue } from '../queue';
import { SiteData } from '../site';
import { readPosition } from '../sync/position';
import { Sync, type SyncStart } from '../sync/sync';
import { PasswordCache } from './password-cache';
import { PasswordGuard } from './password-guard';
import { databaseNameOf, lastSyncKeyOf, type UnsentWork } from './unsent-work';

/** On Wi-Fi that leads nowhere, the phone does not keep its user waiting for what it can check. */
const PATIENCE_MS = 3000;

/** What shows the server that the password was entered. There is no receipt if the phone checked. */
export type PasswordEvidence = Partial<PasswordAnswer>;

/** Without the signing key, which is kept only wrapped by the password. */
export interface Credentials extends Omit<SignInAnswer, 'signingKey'> {
  readonly apiUrl: string;
  readonly hashSecret: string;
}

export interface Surroundings {
  readonly device: Device;
  readonly clock: Clock;
  readonly deviceId: string;
  readonly unsent: UnsentWork;
}

export class OpenSession {
  readonly site: SiteData;
  readonly passwords: PasswordCache;
  private readonly around: Surroundings;
  private readonly credentials: Credentials;
  private readonly database: Database;
  private readonly api: Api;
  /** One check at a time, so that no wrong password goes uncounted. */
  private readonly checks = new Queue();

  private constructor(
    around: Surroundings,
    credentials: Credentials,
    database: Database,
    start: SyncStart,
  ) {
    const { device, deviceId, clock } = around;
    const api = new Api(device, clock, credentials.token);
    const author = authorOf(credentials, deviceId, clock, () => newIdOn(device));
    this.around = around;
    this.credentials = credentials;
    this.database = database;
    this.api = api;
    this.passwords = new PasswordCache(database, credentials, device.hashCost);
    this.site = new SiteData(
      database,
      api,
      new Sync({ database, api, clock, author }, start),
      author,
    );
  }

  static async open(around: Surroundings, credentials: Credentials): Promise<OpenSession> {
    const { device, unsent } = around;
    const { user, siteName, sessionId, voucher } = credentials;
    const name = databaseNameOf(device.apiUrl, user.siteId);
    const database = await openDatabase(device, name);
    await database.transaction(async (sql) => {
      await indexOlderSubjects(sql);
      if (voucher)
        await sql.write('insert or ignore into vouchers values (?, ?)', sessionId, voucher);
    });
    const session = new OpenSession(around, credentials, database, {
      ...(await countItems(database)),
      position: await readPosition(database),
      lastSyncAt: await readJson<number>(device.settings, lastSyncKeyOf(name)),
    });
    const site = { id: user.siteId, name: siteName };
    const { status } = session.site.sync;
    unsent.note(site, status.getState());
    status.subscribe((now, before) => {
      unsent.note(site, now);
      if (now.lastSyncAt === before.lastSyncAt) return;
      // Written again by the next sync.
      device.settings.setItem(lastSyncKeyOf(name), String(now.lastSyncAt)).catch(() => undefined);
      void unsent.carry(
        session.api,
        now.reference.sites.filter(({ id }) => id !== site.id),
      );
    });
    return session;
  }

  checkPassword(password: string, purpose: PasswordPurpose): Promise<PasswordEvidence> {
    return this.guarded(async (guard, device) => {
      const canDecide = (await this.passwords.isFilled()) && (await guard.isOpen());
      const body = { password, purpose, ...device };
      try {
        const patience = canDecide ? PATIENCE_MS : undefined;
        const answer = await this.api.post<PasswordAnswer>('/auth/verify-password', body, patience);
        // What is stored may be missing, of an older cost, or from before a change whose answer was lost.
        this.passwords.store(password, answer.signingKey);
        return answer;
      } catch (error) {
        if (!isUndecided(error)) throw error;
        await guard.checkOpen('phone');
        return this.checkOnPhone(password, purpose);
      }
    });
  }

  changePassword(password: string, newPassword: string): Promise<void> {
    return this.guarded(async (_, device) => {
      await this.api.post('/auth/change-password', { password, newPassword, ...device });
      const opened = await this.passwords.open(password).catch(() => null);
      if (opened) this.passwords.store(newPassword, opened.signingKey);
      else await this.passwords.erase();
    });
  }

  async close(pushFirst: boolean): Promise<void> {
    await this.site.sync.close(pushFirst);
    await this.around.unsent.idle();
    await this.passwords.erase().finally(() => this.database.close());
  }

  private guarded<T>(check: (guard: PasswordGuard, device: object) => Promise<T>): Promise<T> {
    const { device, clock, deviceId } = this.around;
    const guard = new PasswordGuard(device.settings, clock, this.credentials.user.email);
    return this.checks.run(async () => {
      await guard.checkOpen('server');
      try {
        const result = await check(guard, { deviceId, deviceTime: clock.stamp().deviceTime });
        await guard.passed();
        return result;
      } catch (error) {
        throw await guard.failed(error);
      }
    });
  }

  private async checkOnPhone(
    password: string,
    purpose: PasswordPurpose,
  ): Promise<PasswordEvidence> {
    const evidence = await this.passwords.open(password);
    if (!evidence) {
      await this.site.save({ name: 'session.sign_in_failed', payload: { purpose } });
      throw new Refusal('wrong_password');
    }
    if (purpose === 'unlock') await this.site.save({ name: 'session.unlock', payload: {} });
    return evidence;
  }
}
