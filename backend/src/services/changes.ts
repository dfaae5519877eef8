// A site's feed: slices of the ids that it may see, each numbered by the count of ids so far.
import { ENTITIES, KINDS, referenceIn, Refusal, type RecordList } from '@csc/domain';
import { noFeedItems, type FeedItems } from './batch/ports';
import type { Services } from './services';
import { callerOf, checkHasSite, hashOfToken } from './sessions';
import type { Asker, Cursor, FeedHead, FeedPage } from './store';

export const SLICE_ITEMS = 1000;
const CURSOR = /^(\d{1,15})\.([0-9a-f]{0,32})\.([0-9a-f]{32})$/;
const BEGINNING: Cursor = { position: 0, token: '', referenceVersion: '' };
const NO_ITEMS = {
  ...(Object.fromEntries(ENTITIES.map((entity) => [KINDS[entity].list, ''])) as Record<
    RecordList,
    string
  >),
  shipmentItems: '',
  auditEntries: '',
};

/** Records come before their entries. A page may begin or end inside a slice. */
export function slicesOf(items: FeedItems): FeedItems[] {
  const slices: FeedItems[] = [];
  let count = 0;
  for (const kind of [...ENTITIES, 'entries'] as const) {
    for (const id of items[kind]) {
      if (count++ % SLICE_ITEMS === 0) slices.push(noFeedItems());
      slices.at(-1)?.[kind].push(id);
    }
  }
  return slices;
}

function textOf({ position, token, referenceVersion }: Cursor): string {
  return `${position}.${token}.${referenceVersion}`;
}

function cursorIn(text: string): Cursor {
  const [, position, token = '', referenceVersion = ''] = CURSOR.exec(text) ?? [];
  return position ? { position: Number(position), token, referenceVersion } : BEGINNING;
}

interface PageRequest {
  readonly since: string;
  readonly limit: number;
}

function jsonOf(
  page: FeedPage,
  { since, limit }: PageRequest,
  { chainHead, witnessedHash }: FeedHead,
): string {
  const { cursor, reference, remaining, resumed, tokenAhead, ...lists } = page;
  const ahead = { ...cursor, position: cursor.position + limit, token: tokenAhead };
  const rest = JSON.stringify({
    ...referenceIn(reference ?? {}),
    cursor: textOf(cursor),
    // The last page must be read last, since a record that changes meanwhile moves to the feed's end.
    cursorAhead: remaining > 2 * limit ? textOf(ahead) : null,
    hasMore: remaining > 0,
    remaining,
    restarted: since !== '' && !resumed,
    chainHead,
    witnessedHash,
  });
  const members = Object.entries(lists).map(([name, items]) => `"${name}":[${items}],`);
  return `{${members.join('')}${rest.slice(1)}`;
}

/** The JSON of a `ChangesPage`. With nothing new, it costs one query, the token's check included. */
export async function changesSince(
  services: Services,
  token: string,
  { since, limit, ...asker }: Asker & PageRequest,
): Promise<string> {
  const { store, now } = services;
  const head = await store.feedHead(hashOfToken(token), now(), asker);
  if (!head) {
    checkHasSite(await callerOf(services, token));
    throw new Refusal('session_ended');
  }
  if (head.mustChangePassword) throw new Refusal('password_change_required');
  const page =
    since === textOf(head)
      ? { ...NO_ITEMS, reference: null, resumed: true, cursor: head, tokenAhead: '', remaining: 0 }
      : await store.feedPage(head.siteId, cursorIn(since), limit);
  return jsonOf(page, { since, limit }, head);
}
