import type { IncomingMessage } from 'node:http';
import { Refusal } from '@csc/domain';
import getRawBody from 'raw-body';
import { bodyTooLarge } from '../routes/read-body';

export function readBytes(request: IncomingMessage, limit: number): Promise<Buffer> {
  return getRawBody(request, { limit, length: request.headers['content-length'] }).catch(
    ({ status }) => {
      // The rest is thrown away as it comes, so that its sender gets to read the answer.
      request.resume();
      throw status === 413
        ? bodyTooLarge(limit)
        : new Refusal('request_malformed', { problem: 'the body was cut short.' });
    },
  );
}
