// Each site has its own database, so a user of one would never see what waits in another's.
import { digestOf, type Site } from '@csc/domain';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api';
import { openDatabase } from '../database/open';
import { readJson, type Device } from '../device/ports';
import { countItems, type OutboxCounts } from '../outbox/attention';
import { Queue } from '../queue';
import { Pusher } from '../sync/push';

export type UnsentAt = Pick<Site, 'id' | 'name'> & Pick<OutboxCounts, 'pending' | 'attention'>;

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

  note({ id, name }: Pick<Site, 'id' | 'name'>, { pending, attention }: OutboxCounts): void {
    const last = this.bySite.getState()[id];
    if (last?.pending === pending && last.attention === attention) return;
    this.bySite.setState({ [id]: { id, name, pending, attention } });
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
          if (hasLooked && !this.bySite.getState()[site.id]?.pending) continue;
          const name = databaseNameOf(device.apiUrl, site.id);
          if (
            !(site.id in this.bySite.getState()) &&
            !(await device.settings.getItem(lastSyncKeyOf(name)))
          )
            continue;
          const database = await openDatabase(device, name);
          try {
            const count = async (): Promise<void> => this.note(site, await countItems(database));
            await count();
            await new Pusher(database, api, site.id).pushAll(count).catch(() => undefined);
          } finally {
            await database.close();
          }
        }
      })
      .catch(() => undefined);
  }

  /** Resolves when no other site's database is open. */
  idle(): Promise<void> {
    return this.carrying.run(async () => undefined);
  }
}
