// Each site's feed, as a list of ids.
import { randomBytes } from 'node:crypto';
import { DEMO_REFERENCE } from '@csc/backend/demo/data';
import type { FeedItems } from '@csc/backend/services/batch/ports';
import type { Cursor, FeedPage } from '@csc/backend/services/store';
import { ENTITIES, KINDS, type RecordList } from '@csc/domain';
import { pick, type Tables } from './tables';

const joined = (items: object[]): string => JSON.stringify(items).slice(1, -1);

export class Feeds {
  private readonly ids = new Map<string, string[]>();
  private readonly token = randomBytes(16).toString('hex');

  private cursorAt(position: number): Cursor {
    return { position, token: position > 0 ? this.token : '', referenceVersion: this.token };
  }

  head(siteId: string): Cursor {
    return this.cursorAt(this.ids.get(siteId)?.length ?? 0);
  }

  append(siteId: string, items: FeedItems): void {
    this.ids.set(siteId, (this.ids.get(siteId) ?? []).concat(...Object.values(items)));
  }

  page(tables: Tables, siteId: string, after: Cursor, mostItems: number): FeedPage {
    const feed = this.ids.get(siteId) ?? [];
    const resumed = after.token === this.token && after.position <= feed.length;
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
      reference: resumed && after.referenceVersion === this.token ? null : DEMO_REFERENCE,
      resumed,
      cursor: this.cursorAt(start + ids.length),
      remaining: feed.length - start - ids.length,
    };
  }
}
