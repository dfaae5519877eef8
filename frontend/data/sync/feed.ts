// Reads the site's feed from the server, with the next pages on their way while one is stored.
import { MOST_PAGE_ITEMS, Refusal, type ChangesPage } from '@csc/domain';
import type { Api } from '../api';
import { Portion } from './portion';
import type { FeedPosition } from './position';

const LEAST_PAGE_ITEMS = 25;
/** On a slower link, two requests at once would only hold each other up. */
const QUICK_PAGE_MS = 1500;

type Place = Pick<FeedPosition, 'cursor' | 'witness'>;

interface Request extends Place {
  readonly size: number;
  readonly page: Promise<ChangesPage>;
  isQuick: boolean;
}

export class Feed {
  private readonly api: Api;
  private readonly portion = new Portion(LEAST_PAGE_ITEMS, MOST_PAGE_ITEMS);

  constructor(api: Api) {
    this.api = api;
  }

  /** Hands over each page in turn, until the last or until `take` gives false. */
  async read(from: Place, take: (page: ChangesPage) => Promise<boolean>): Promise<void> {
    let ahead = null as Request | null;
    for (let next: Request | null = this.ask(from); next;) {
      const current: Request = next;
      const page = await current.page;
      const { cursor, cursorAhead, chainHead: witness, hasMore } = page;
      // Every page's witness has to be checked, or a restore between two pages would go unseen.
      if (!hasMore) next = null;
      else if (ahead?.cursor === cursor && ahead.witness?.hash === witness?.hash) next = ahead;
      else next = this.ask({ cursor, witness });
      const isSteady: boolean =
        current.isQuick && [next?.size, this.portion.size].every((size) => size === current.size);
      ahead = cursorAhead && isSteady ? this.ask({ cursor: cursorAhead, witness }) : null;
      if (!(await take(page))) return;
    }
  }

  private ask(place: Place): Request {
    const [{ size }, askedAt] = [this.portion, performance.now()];
    const request: Request = {
      cursor: place.cursor,
      witness: place.witness,
      size,
      page: this.fetch(place, size),
      isQuick: false,
    };
    // Its failure is met when it is awaited.
    request.page.then(
      () => (request.isQuick = performance.now() - askedAt < QUICK_PAGE_MS),
      () => undefined,
    );
    return request;
  }

  /** The server is not told the hash that is expected of it. */
  private async fetch({ cursor, witness }: Place, size: number): Promise<ChangesPage> {
    const query = `since=${encodeURIComponent(cursor ?? '')}&limit=${size}&witness=${witness?.number ?? 0}`;
    const page = await this.portion.measure(size, () =>
      this.api.get<ChangesPage>(`/sync/changes?${query}`),
    );
    if (witness && page.witnessedHash !== witness.hash) throw new Refusal('past_changed', witness);
    if (page.restarted) throw new Refusal('past_changed');
    return page;
  }
}
