import bcrypt from 'bcrypt';

export const BCRYPT_COST = 10;
/** bcrypt ignores what comes after, so a longer password is never set and never matches. */
export const LONGEST_PASSWORD_BYTES = 72;

const NOBODYS_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

export async function passwordMatches(password: string, hash?: string): Promise<boolean> {
  const matches = await bcrypt.compare(password, hash ?? NOBODYS_HASH);
  return matches && Buffer.byteLength(password) <= LONGEST_PASSWORD_BYTES;
}
