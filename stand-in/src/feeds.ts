// Each site's feed, as a list of ids.
import { hash, randomUUID } from 'node:crypto';
import { DEMO_REFERENCE } from '@csc/backend/demo/data';
import type { FeedItems } from '@csc/backend/services/batch/ports';
import type { Cursor, FeedPage } from '@csc/backend/services/store';
import { ENTITIES, KINDS, type RecordList } from '@csc/domain';
import { pick, type Tables } from './tables';

const joined = (items: object[]): string => JSON.stringify(items).slice(1, -1);

export class Feeds {
  private readonly ids = new Map<string, string[]>();
  private readonly version = randomUUID();

  private cursorAt(siteId: string, position: number): Cursor {
    const token = hash('md5', this.version + siteId);
    return { position, token, referenceVersion: token };
  }

  idsOf(siteId: string): string[] {
    return this.ids.get(siteId) ?? [];
  }

  head(siteId: string): Cursor {
    return this.cursorAt(siteId, this.idsOf(siteId).length);
  }

  append(siteId: string, items: FeedItems): void {
    this.ids.set(siteId, this.idsOf(siteId).concat(...Object.values(items)));
  }

  page(tables: Tables, siteId: string, after: Cursor, mostItems: number): FeedPage {
    const feed = this.idsOf(siteId);
    const resumed = after.token === this.head(siteId).token && after.position <= feed.length;
    const start = resumed ? after.position : 0;
    const ids = feed.slice(start, start + mostItems);

    const items = pick(tables.records.sample, ids).flatMap(
      ({ id, shipmentId, scannedAt, scannedBy }) =>
        shipmentId ? { shipmentId, sampleId: id, scannedAt, scannedBy } : [],
    );
    const lists = ENTITIES.map((entity) => [
      KINDS[entity].list,
      joined(pick<object>(tables.records[entity], ids)),
    ]);
    const listed = new Set(ids);
    return {
      ...(Object.fromEntries(lists) as Record<RecordList, string>),
      shipmentItems: joined(items),
      auditEntries: joined([...tables.entries.values()].filter(({ id }) => listed.has(id))),
      reference: resumed && after.referenceVersion === after.token ? null : DEMO_REFERENCE,
      resumed,
      cursor: this.cursorAt(siteId, start + ids.length),
      tokenAhead: this.head(siteId).token,
      remaining: feed.length - start - ids.length,
    };
  }
}
