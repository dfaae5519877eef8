import { TextDecoder } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { MOST_BODY_BYTES, Refusal } from '@csc/domain';

export function bodyTooLarge(): Refusal {
  const problem = `a body holds at most ${MOST_BODY_BYTES / 2 ** 20} MiB.`;
  return new Refusal('request_too_large', { problem });
}

function inflate(bytes: Buffer): Buffer {
  try {
    return gunzipSync(bytes, { maxOutputLength: MOST_BODY_BYTES, chunkSize: 256 * 1024 });
  } catch (error) {
    if (Object(error).code === 'ERR_BUFFER_TOO_LARGE') throw bodyTooLarge();
    throw new Refusal('request_malformed', { problem: 'the body is not valid gzip.' });
  }
}

/** A body's JSON. No body at all counts as an empty object. */
export function readBody(bytes: Buffer | undefined, encoding = 'identity'): unknown {
  if (!bytes?.length) return {};
  if (bytes.length > MOST_BODY_BYTES) throw bodyTooLarge();
  if (!/^(identity|gzip)$/i.test(encoding)) {
    throw new Refusal('request_malformed', { problem: 'the only content encoding is gzip.' });
  }
  const plain = encoding.toLowerCase() === 'gzip' ? inflate(bytes) : bytes;
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(plain));
  } catch {
    throw new Refusal('request_malformed', { problem: 'the body is not JSON in UTF-8.' });
  }
}
