// A site's transactions wait for each other here, where they hold none of the database's connections.
import { Refusal } from '@csc/domain';
import pLimit, { type LimitFunction } from 'p-limit';

export const CONNECTIONS = 16;
/** The other connections are always there for pulls. */
const MOST_AT_ONCE = 10;
/** A phone waits 15 s for its answer. */
const LONGEST_WAIT_MS = 10_000;

export class Lanes {
  private readonly lanes = new Map<string, LimitFunction>();
  private readonly all = pLimit(MOST_AT_ONCE);

  async run<T>(siteId: string, work: () => Promise<T>): Promise<T> {
    const lane = this.lanes.get(siteId) ?? pLimit(1);
    this.lanes.set(siteId, lane);
    const askedAt = performance.now();
    return lane(async () => {
      try {
        if (performance.now() - askedAt > LONGEST_WAIT_MS) throw new Refusal('server_busy');
        return await this.all(work);
      } finally {
        if (lane.pendingCount === 0) this.lanes.delete(siteId);
      }
    });
  }
}
