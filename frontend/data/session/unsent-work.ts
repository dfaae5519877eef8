// Each site has its own database, so a user of one would never see what waits in another's.
import { digestOf, Refusal, type Site } from '@csc/domain';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api';
import type { Database } from '../database/database';
import { openDatabase } from '../database/open';
import { readJson, type Device } from '../device/ports';
import { countItems, type OutboxCounts } from '../outbox/attention';
import { Queue } from '../queue';
import { Pusher } from '../sync/push';

export interface UnsentAt
  extends Pick<Site, 'id' | 'name'>, Pick<OutboxCounts, 'pending' | 'attention'> {
  /** The server was restored, and only a user of that site can find out what it lost. */
  readonly needsOwnUser: boolean;
}

/** Each server and site has its own database, so a user from another site sees nothing of it. */
export function databaseNameOf(apiUrl: string, siteId: string): string {
  return `site-${bytesToHex(digestOf(`${apiUrl} ${siteId}`)).slice(0, 16)}.db`;
}

/** Set for each database that has ever been synced. */
export const lastSyncKeyOf = (databaseName: string): string => `last-sync ${databaseName}`;

/** The counts are kept beside the databases, so that Sign-in can show them without opening any. */
export class UnsentWork {
  readonly bySite: StoreApi<Record<string, UnsentAt>> = createStore(() => ({}));
  private readonly device: Device;
  private readonly key: string;
  private readonly carrying = new Queue();
  private hasLooked = false;

  constructor(device: Device) {
    this.device = device;
    this.key = `unsent ${device.apiUrl}`;
  }

  async load(): Promise<void> {
    this.bySite.setState((await readJson(this.device.settings, this.key)) ?? {});
  }

  note(
    { id, name }: Pick<Site, 'id' | 'name'>,
    { pending, attention }: OutboxCounts,
    needsOwnUser = false,
  ): void {
    const last = this.bySite.getState()[id];
    if (
      last?.pending === pending &&
      last.attention === attention &&
      last.needsOwnUser === needsOwnUser
    )
      return;
    this.bySite.setState({ [id]: { id, name, pending, attention, needsOwnUser } });
    // Counted again from the databases at the next start.
    this.device.settings
      .setItem(this.key, JSON.stringify(this.bySite.getState()))
      .catch(() => undefined);
  }

  /** Uploads it under its authors' own proofs. It never rejects: what fails is tried at the next sync. */
  carry(api: Api, otherSites: readonly Site[]): Promise<void> {
    return this.carrying
      .run(async () => {
        const { device, hasLooked } = this;
        this.hasLooked = true;
        for (const site of otherSites) {
          const name = databaseNameOf(device.apiUrl, site.id);
          const hasDatabase =
            site.id in this.bySite.getState() ||
            (!hasLooked && (await device.settings.getItem(lastSyncKeyOf(name))));
          if (!hasDatabase) continue;
          const database = await openDatabase(device, name);
          await this.carryFrom(database, api, site).finally(() => database.close());
        }
      })
      .catch(() => undefined);
  }

  private async carryFrom(database: Database, api: Api, site: Site): Promise<void> {
    const pusher = new Pusher(database, api, site.id);
    let needsOwnUser = this.bySite.getState()[site.id]?.needsOwnUser;
    const count = async (): Promise<void> =>
      this.note(site, await countItems(database), needsOwnUser);
    try {
      await pusher.checkPast();
      needsOwnUser = (await pusher.pushAll(count)) > 0;
    } catch (error) {
      needsOwnUser ||= error instanceof Refusal && error.code === 'past_changed';
    }
    await count();
  }

  /** Resolves when no other site's database is open. */
  idle(): Promise<void> {
    return this.carrying.run(async () => undefined);
  }
}
