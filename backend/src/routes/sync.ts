import {
  APP_VERSION_HEADER,
  CHANGES_PAGE,
  EARLY_RECORDS,
  ENTITIES,
  MOST_OPERATIONS,
  MOST_PAGE_ITEMS,
  parseShape,
  PUSH_ANSWER,
  Refusal,
  uuid,
} from '@csc/domain';
import type { OperationResult } from '@csc/domain';
import * as v from 'valibot';
import { changesSince } from '../services/changes';
import { recordsAround, recordsInUse } from '../services/early-records';
import { MOST_ENTRIES_A_REQUEST } from '../services/operations';
import { push } from '../services/push';
import { admitted, signedInPost, tokenOf, type Call, type Endpoint } from './endpoint';
import { BODY_LIMITS } from './read-body';

/** Each is parsed on its own, so that a malformed one is rejected alone. */
export const ANY_OPERATION = v.unknown();

const LONGEST_ECHOED_ID = 200;

/** Ids are kept in lower case, but a client finds its result by the id that it wrote. */
function withGivenId(result: OperationResult, operation: unknown): OperationResult {
  const { id } = Object(operation);
  return typeof id === 'string' && id.length <= LONGEST_ECHOED_ID ? { ...result, id } : result;
}

/** Zero for anything that is not one. */
const countIn = (given: unknown): number => (/^\d{1,15}$/.test(String(given)) ? Number(given) : 0);

const limitIn = (given: unknown): number => Math.min(countIn(given) || Infinity, MOST_PAGE_ITEMS);

const IN_USE_QUERY = v.object({
  entity: v.picklist(ENTITIES),
  before: v.optional(uuid, 'ffffffff-ffff-ffff-ffff-ffffffffffff'),
});

export const SYNC_ENDPOINTS: Endpoint[] = [
  signedInPost(
    {
      path: '/sync/outbox',
      summary: `Upload up to ${MOST_OPERATIONS} operations`,
      description:
        'They are decided in order, and each gets its own result. A resend gets the first ' +
        'verdict and changes nothing, except after `unknown_record`, which is decided again. ' +
        `After ${MOST_ENTRIES_A_REQUEST} audit entries the answer is 413. What was decided by then ` +
        'stands, so send the batch again, or in parts.',
      query: {
        witness: 'The `number` of the last `chainHead` seen.',
        hash: 'Its `hash`. If the server has another, as after a restore, nothing is decided.',
        site: 'For work that a phone holds for another site. Only operations with a proof count.',
      },
      limit: BODY_LIMITS.batch,
      request: v.object({
        operations: v.array(ANY_OPERATION),
        vouchers: v.optional(v.pipe(v.array(v.string()), v.maxLength(MOST_OPERATIONS)), []),
      }),
      answer: PUSH_ANSWER,
      refusals: ['past_changed', 'server_busy', 'monitor_only'],
    },
    async ({ services, params }, caller, { operations, vouchers }) => {
      if (operations.length > MOST_OPERATIONS) {
        const problem = `a batch holds at most ${MOST_OPERATIONS} operations.`;
        throw new Refusal('request_too_large', { problem });
      }
      const siteId = String(params.site ?? caller.actor.siteId);
      if (!/^[\w.-]+$/.test(siteId))
        throw new Refusal('request_malformed', { problem: 'site is wrong.' });
      const witness = { number: countIn(params.witness), hash: String(params.hash) };
      const upload = { caller, siteId, operations, vouchers, channel: 'outbox' } as const;
      const { results, chainHead } = await push(services, upload, witness);
      return {
        results: results.map((result, index) => withGivenId(result, operations[index])),
        chainHead,
      };
    },
  ),
  {
    method: 'GET',
    path: '/sync/changes',
    summary: "Download a page of what the user's site may see",
    description:
      'Ask again with `cursor` while `hasMore`. The reference lists are filled on the first page ' +
      'and whenever one changes. `restarted` says that `since` was not from this database. ' +
      '`cursorAhead`, if given, is the `cursor` that the next page of this `limit` will have, so ' +
      'two pages can be asked for at once.',
    needsToken: true,
    query: {
      since: 'The `cursor` of the last page. Leave it out to start from the beginning.',
      limit: `Fewer records and entries than ${MOST_PAGE_ITEMS}, for a slow link.`,
      witness: "The `number` of a `chainHead` seen earlier, to learn that entry's hash now.",
    },
    answer: CHANGES_PAGE,
    refusals: ['monitor_only'],
    handle: (call) =>
      changesSince(call.services, tokenOf(call), {
        since: String(call.params.since ?? ''),
        limit: limitIn(call.params.limit),
        witness: countIn(call.params.witness),
        appVersion: /^[\w.+-]{1,40}$/.exec(call.header(APP_VERSION_HEADER) ?? '')?.[0] ?? null,
      }),
  },
  {
    method: 'GET',
    path: '/sync/in-use',
    summary: "List the site's subjects, open shipments or unshipped tubes",
    description:
      'For a new phone, ahead of the feed. They come by falling id, without their entries.',
    needsToken: true,
    query: {
      entity: `One of ${ENTITIES.join(', ')}.`,
      before: 'The last id of the page before.',
      limit: `Fewer records than ${MOST_PAGE_ITEMS}. A page with fewer than asked for is the last.`,
    },
    answer: EARLY_RECORDS,
    refusals: ['request_malformed', 'monitor_only'],
    async handle(call: Call): Promise<object> {
      const { actor } = await admitted(call);
      const { entity, before } = parseShape(IN_USE_QUERY, call.params, 'request_malformed');
      return recordsInUse(call.services.store, actor.siteId, entity, {
        beforeId: before,
        limit: limitIn(call.params.limit),
      });
    },
  },
  {
    method: 'GET',
    path: '/sync/look-up',
    summary: 'Look up a code',
    description:
      'For a new phone, ahead of the feed. It gives the subject and the shipment that the code belongs ' +
      'to, each with all its tubes, as far as the site may see them.',
    needsToken: true,
    query: { code: 'As it was scanned.' },
    answer: EARLY_RECORDS,
    refusals: ['monitor_only'],
    async handle(call: Call): Promise<object> {
      const { actor } = await admitted(call);
      return recordsAround(call.services.store, actor.siteId, String(call.params.code ?? ''));
    },
  },
];
