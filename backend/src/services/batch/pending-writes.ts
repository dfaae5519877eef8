// Gathers the decisions of a batch into a few bulk writes, and works out who may see what.
import {
  audienceOf,
  codeKeysOf,
  type AuditEntry,
  type Changes,
  type Tagged,
  type World,
} from '@csc/domain';
import { noFeedItems, type BatchSource, type BatchWrites, type FeedItems } from './ports';

export class PendingWrites {
  private readonly world: World;
  private readonly siteId: string;
  private readonly records = new Map<string, { before: Tagged | undefined; after: Tagged }>();
  readonly entries: AuditEntry[] = [];

  constructor(world: World, siteId: string) {
    this.world = world;
    this.siteId = siteId;
  }

  /** Also updates the world, so that the next operation is decided against these changes. */
  add(changes: Changes): void {
    for (const after of changes.records) {
      const { id } = after.record;
      const { before } = this.records.get(id) ?? { before: this.world.find(id) };
      this.records.set(id, { before, after });
      this.world.put(after);
    }
    for (const entry of changes.entries) this.entries.push(entry);
  }

  async finish(
    source: BatchSource,
  ): Promise<Pick<BatchWrites, 'created' | 'changed' | 'newCodes' | 'entries' | 'feeds'>> {
    const created: Tagged[] = [];
    const changed: Tagged[] = [];
    const newCodes: BatchWrites['newCodes'][number][] = [];
    for (const { before, after } of this.records.values()) {
      (before ? changed : created).push(after);
      const held = before ? codeKeysOf(before) : [];
      for (const key of codeKeysOf(after)) {
        if (!held.includes(key))
          newCodes.push({ key, recordId: after.record.id, entity: after.entity });
      }
    }
    return { created, changed, newCodes, entries: this.entries, feeds: await this.feeds(source) };
  }

  private async feeds(source: BatchSource): Promise<Map<string, FeedItems>> {
    const feeds = new Map<string, FeedItems>();
    const feedOf = (siteId: string): FeedItems => {
      const feed = feeds.get(siteId) ?? noFeedItems();
      feeds.set(siteId, feed);
      return feed;
    };

    const newlySeen = new Map<string, string[]>();
    for (const { before, after } of this.records.values()) {
      for (const siteId of audienceOf(after)) {
        feedOf(siteId)[after.entity].push(after.record.id);
        if (!before || audienceOf(before).includes(siteId)) continue;
        if (!newlySeen.has(siteId)) newlySeen.set(siteId, []);
        newlySeen.get(siteId)?.push(after.record.id);
      }
    }
    // A site that gains sight of a record gains its earlier history too.
    for (const [siteId, recordIds] of newlySeen) {
      for (const id of await source.entryIdsOf(recordIds)) feedOf(siteId).entries.push(id);
    }
    for (const entry of this.entries) {
      const record = this.records.get(entry.recordId)?.after;
      for (const siteId of record ? audienceOf(record) : [this.siteId])
        feedOf(siteId).entries.push(entry.id);
    }
    return feeds;
  }
}
