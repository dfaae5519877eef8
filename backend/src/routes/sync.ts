import {
  APP_VERSION_HEADER,
  CHANGES_PAGE,
  MOST_OPERATIONS,
  MOST_PAGE_ITEMS,
  PUSH_ANSWER,
  Refusal,
} from '@csc/domain';
import type { OperationResult } from '@csc/domain';
import * as v from 'valibot';
import { changesSince } from '../services/changes';
import { MOST_ENTRIES_A_REQUEST } from '../services/operations';
import { push } from '../services/push';
import { signedInPost, tokenOf, type Endpoint } from './endpoint';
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
      'and whenever one changes. `restarted` says that `since` was not from this database.',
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
        limit: Math.min(countIn(call.params.limit) || Infinity, MOST_PAGE_ITEMS),
        witness: countIn(call.params.witness),
        appVersion: /^[\w.+-]{1,40}$/.exec(call.header(APP_VERSION_HEADER) ?? '')?.[0] ?? null,
      }),
  },
];
