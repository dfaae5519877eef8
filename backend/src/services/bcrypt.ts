import bcrypt from 'bcrypt';
import { LONGEST_PASSWORD_BYTES } from './password-rule';

export const BCRYPT_COST = 10;

const NOBODYS_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

export async function passwordMatches(password: string, hash?: string): Promise<boolean> {
  const matches = await bcrypt.compare(password, hash ?? NOBODYS_HASH);
  return matches && Buffer.byteLength(password) <= LONGEST_PASSWORD_BYTES;
}
