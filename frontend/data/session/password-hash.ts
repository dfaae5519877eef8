// The slow hash that checks a password, and unwraps the signing key, when the server cannot be reached.
import { hmac } from '@noble/hashes/hmac.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { WORK_BETWEEN_PAUSES_MS } from '../device/ports';

/** 64 bytes. `secret` stays in secure storage, so a copy of the database alone allows no guessing. */
export function hashPassword(
  password: string,
  secret: string,
  salt: string,
  cost: number,
): Promise<Uint8Array> {
  const keyed = hmac(sha256, utf8ToBytes(secret), utf8ToBytes(password));
  const options = { N: cost, r: 8, p: 1, dkLen: 64, asyncTick: WORK_BETWEEN_PAUSES_MS };
  return scryptAsync(keyed, utf8ToBytes(salt), options);
}
