import { TextDecoder } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { MOST_BODY_BYTES, Refusal } from '@csc/domain';

export interface BodyLimit {
  /** Before and after gzip. */
  readonly bytes: number;
  /** Levels of objects and lists. */
  readonly depth: number;
}

/** Each takes many times its two bytes once it is parsed. */
const MOST_CONTAINERS = 250_000;

export const BODY_LIMITS = {
  credentials: { bytes: 16 * 1024, depth: 4 },
  shipment: { bytes: 1024 * 1024, depth: 8 },
  // An operation that nests too deep is rejected alone, and holds up no other.
  batch: { bytes: MOST_BODY_BYTES, depth: MOST_CONTAINERS },
} satisfies Record<string, BodyLimit>;

const [QUOTE, BACKSLASH, OPENING, CLOSING] = Buffer.from('"\\{}');
/** Setting this bit turns a square bracket into a curly one. */
const CURLY = 0x20;

const tooLarge = (problem: string): Refusal => new Refusal('request_too_large', { problem });

export function bodyTooLarge(mostBytes: number): Refusal {
  const size = mostBytes < 2 ** 20 ? `${mostBytes / 1024} KiB` : `${mostBytes / 2 ** 20} MiB`;
  return tooLarge(`this body holds at most ${size}.`);
}

function inflate(bytes: Buffer, mostBytes: number): Buffer {
  try {
    return gunzipSync(bytes, {
      maxOutputLength: mostBytes,
      chunkSize: Math.min(mostBytes, 256 * 1024),
    });
  } catch (error) {
    if (Object(error).code === 'ERR_BUFFER_TOO_LARGE') throw bodyTooLarge(mostBytes);
    throw new Refusal('request_malformed', { problem: 'the body is not valid gzip.' });
  }
}

/** `JSON.parse` has no limits of its own. */
function checkNesting(json: Buffer, mostDepth: number): void {
  let [depth, containers] = [0, 0];
  for (let at = 0; at < json.length; at++) {
    const byte = json[at] as number;
    if (byte === QUOTE) {
      while (++at < json.length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
    } else if ((byte | CURLY) === CLOSING) {
      depth--;
    } else if ((byte | CURLY) === OPENING) {
      if (++depth > mostDepth) throw tooLarge(`this body nests at most ${mostDepth} deep.`);
      if (++containers > MOST_CONTAINERS)
        throw tooLarge(`a body holds at most ${MOST_CONTAINERS} objects and lists.`);
    }
  }
}

/** A body's JSON. No body at all counts as an empty object. */
export function parseBody(bytes: Buffer, encoding = 'identity', limit: BodyLimit): unknown {
  if (bytes.length === 0) return {};
  if (!/^(identity|gzip)$/i.test(encoding)) {
    throw new Refusal('request_malformed', { problem: 'the only content encoding is gzip.' });
  }
  const plain = encoding.toLowerCase() === 'gzip' ? inflate(bytes, limit.bytes) : bytes;
  checkNesting(plain, limit.depth);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(plain));
  } catch {
    throw new Refusal('request_malformed', { problem: 'the body is not JSON in UTF-8.' });
  }
}
