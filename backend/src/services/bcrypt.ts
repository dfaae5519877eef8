import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import { LONGEST_PASSWORD_BYTES } from './password-rule';

export const BCRYPT_COST = 10;

const NOBODYS_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

/**
 * One hash at a time in each, which leaves Node's other threads to compress the sites' pages. Those
 * who are signed in never wait behind strangers.
 */
const lanes = { strangers: pLimit(1), signedIn: pLimit(1) };

export function hashPassword(password: string): Promise<string> {
  return lanes.signedIn(() => bcrypt.hash(password, BCRYPT_COST));
}

export async function passwordMatches(
  password: string,
  hash?: string,
  isSignedIn = false,
): Promise<boolean> {
  const lane = isSignedIn ? lanes.signedIn : lanes.strangers;
  const matches = await lane(() => bcrypt.compare(password, hash ?? NOBODYS_HASH));
  return matches && Buffer.byteLength(password) <= LONGEST_PASSWORD_BYTES;
}
