import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BODY_LIMITS, parseBody } from '../../../backend/src/routes/read-body';
import { pack } from '../api';

test('the server reads a packed body as it was, wherever the slices cut its characters', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.nat(5000), async (text, length) => {
      const given = Array(length).fill(text);
      const { headers, body } = await pack(JSON.stringify(given));
      expect(parseBody(Buffer.from(body), headers['content-encoding'], BODY_LIMITS.batch)).toEqual(
        given,
      );
    }),
    { seed: 19, numRuns: 40 },
  ));
