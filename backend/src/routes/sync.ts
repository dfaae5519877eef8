import {
  CHANGES_PAGE,
  MOST_OPERATIONS,
  OPERATION_RESULT,
  Refusal,
  type OperationResult,
} from '@csc/domain';
import * as v from 'valibot';
import { changesSince } from '../services/changes';
import { runOperations } from '../services/operations';
import { signedInPost, tokenOf, type Endpoint } from './endpoint';

/** Each is parsed on its own, so that a malformed one is rejected alone. */
export const ANY_OPERATION = v.unknown();

const LONGEST_ECHOED_ID = 200;

/** Ids are kept in lower case, but a client finds its result by the id that it wrote. */
function withGivenId(result: OperationResult, operation: unknown): OperationResult {
  const { id } = Object(operation);
  return typeof id === 'string' && id.length <= LONGEST_ECHOED_ID ? { ...result, id } : result;
}

export const SYNC_ENDPOINTS: Endpoint[] = [
  signedInPost(
    {
      path: '/sync/outbox',
      summary: `Upload up to ${MOST_OPERATIONS} operations`,
      description:
        'They are decided in order, and each gets its own result. A resend gets the first ' +
        'verdict and changes nothing, except after `unknown_record`, which is decided again.',
      request: v.object({ operations: v.array(ANY_OPERATION) }),
      answer: v.object({ results: v.array(OPERATION_RESULT) }),
      refusals: [],
    },
    async ({ services }, caller, { operations }) => {
      if (operations.length > MOST_OPERATIONS) {
        const problem = `a batch holds at most ${MOST_OPERATIONS} operations.`;
        throw new Refusal('request_too_large', { problem });
      }
      const results = await runOperations(services, caller, operations, 'outbox');
      return { results: results.map((result, index) => withGivenId(result, operations[index])) };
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
      witness: "The `number` of a `chainHead` seen earlier, to learn that entry's hash now.",
    },
    answer: CHANGES_PAGE,
    refusals: [],
    handle(call) {
      const { since = '', witness } = call.params;
      const number = /^\d{1,15}$/.test(String(witness)) ? Number(witness) : 0;
      return changesSince(call.services, tokenOf(call), String(since), number);
    },
  },
];
