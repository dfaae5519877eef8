// Each site's feed, as a list of slices.
import { randomBytes } from 'node:crypto';
import { DEMO_REFERENCE } from '@csc/backend/demo/data';
import type { FeedItems } from '@csc/backend/services/batch/ports';
import { slicesOf } from '@csc/backend/services/changes';
import type { Cursor, FeedMark, FeedPage } from '@csc/backend/services/store';
import { ENTITIES, KINDS, type RecordList } from '@csc/domain';
import { pick, type Tables } from './tables';

const randomToken = (): string => randomBytes(16).toString('hex');
const joined = (items: object[]): string => JSON.stringify(items).slice(1, -1);

export class Feeds {
  private readonly slices = new Map<string, (FeedMark & FeedItems)[]>();
  private readonly referenceVersion = randomToken();

  private cursorAt(mark: FeedMark | undefined): Cursor {
    const { position = 0, token = '' } = mark ?? {};
    return { position, token, referenceVersion: this.referenceVersion };
  }

  head(siteId: string): Cursor {
    return this.cursorAt(this.slices.get(siteId)?.at(-1));
  }

  append(siteId: string, items: FeedItems): void {
    const feed = this.slices.get(siteId) ?? [];
    this.slices.set(siteId, feed);
    for (const slice of slicesOf(items)) {
      const position = this.head(siteId).position + Object.values(slice).flat().length;
      feed.push({ ...slice, position, token: randomToken() });
    }
  }

  page(tables: Tables, siteId: string, after: Cursor, mostItems: number): FeedPage {
    const feed = this.slices.get(siteId) ?? [];
    const mark = feed.find(
      (slice) => slice.position === after.position && slice.token === after.token,
    );
    const start = mark?.position ?? 0;
    const slices = feed.filter(({ position }) => position > start && position <= start + mostItems);
    const idsOf = (kind: keyof FeedItems): string[] => slices.flatMap((slice) => slice[kind]);

    const samples = pick(tables.records.sample, idsOf('sample'));
    const items = samples.flatMap(({ id, shipmentId, scannedAt, scannedBy }) =>
      shipmentId ? { shipmentId, sampleId: id, scannedAt, scannedBy } : [],
    );
    const lists = ENTITIES.map((entity) => [
      KINDS[entity].list,
      joined(pick<object>(tables.records[entity], idsOf(entity))),
    ]);
    const entryIds = new Set(idsOf('entries'));
    const cursor = this.cursorAt(slices.at(-1) ?? mark);
    return {
      ...(Object.fromEntries(lists) as Record<RecordList, string>),
      shipmentItems: joined(items),
      auditEntries: joined([...tables.entries.values()].filter(({ id }) => entryIds.has(id))),
      reference: mark && after.referenceVersion === this.referenceVersion ? null : DEMO_REFERENCE,
      resumed: mark !== undefined,
      cursor,
      remaining: this.head(siteId).position - cursor.position,
    };
  }
}
