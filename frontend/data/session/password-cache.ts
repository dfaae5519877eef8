// Half of the password's hash checks it offline. The other half, never stored, wraps the signing key.
import { Refusal } from '@csc/domain';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { Database } from '../database/database';
import { readMeta, writeMeta } from '../database/meta';
import { hashPassword } from './password-hash';

const KEY = 'password hash';
/** That of a hash which does not state its own. */
const FIRST_COST = 2 ** 13;

interface Cached {
  readonly sessionId: string;
  readonly hash: string;
  readonly cost?: number;
  /** A sign-in under 0.1.0 has none. */
  readonly wrappedKey?: string;
}

interface Owner {
  readonly sessionId: string;
  readonly hashSecret: string;
}

const masked = (hex: string, pad: Uint8Array): string =>
  bytesToHex(hexToBytes(hex).map((byte, index) => byte ^ (pad[index] as number)));

export class PasswordCache {
  private readonly database: Database;
  private readonly owner: Owner;
  private readonly cost: number;
  private storing: Promise<void> = Promise.resolve();

  constructor(database: Database, owner: Owner, cost: number) {
    this.database = database;
    this.owner = owner;
    this.cost = cost;
  }

  /** In the background: the hash is slow, and only an offline check waits for it. */
  store(password: string, signingKey: string | undefined): void {
    const { cost, owner } = this;
    this.storing = this.storing
      .then(async () => {
        const { hash, pad } = await this.halvesOf(password, cost);
        const wrappedKey = signingKey && masked(signingKey, pad);
        await writeMeta(this.database, KEY, { sessionId: owner.sessionId, hash, cost, wrappedKey });
      })
      // Without the hash, an offline check says that it needs a connection.
      .catch(() => undefined);
  }

  async isFilled(): Promise<boolean> {
    return (await this.read()) !== null;
  }

  /** Null for a wrong password. */
  async open(password: string): Promise<{ signingKey: string | undefined } | null> {
    await this.storing;
    const cached = await this.read();
    if (!cached) throw new Refusal('connection_required');
    const { hash, pad } = await this.halvesOf(password, cached.cost ?? FIRST_COST);
    if (hash !== cached.hash) return null;
    return { signingKey: cached.wrappedKey && masked(cached.wrappedKey, pad) };
  }

  async erase(): Promise<void> {
    await this.storing;
    await writeMeta(this.database, KEY, null);
  }

  private async read(): Promise<Cached | null> {
    const cached = await readMeta<Cached>(this.database, KEY);
    return cached?.sessionId === this.owner.sessionId ? cached : null;
  }

  private async halvesOf(
    password: string,
    cost: number,
  ): Promise<{ hash: string; pad: Uint8Array }> {
    const bytes = await hashPassword(password, this.owner.hashSecret, this.owner.sessionId, cost);
    return { hash: bytesToHex(bytes.subarray(0, 32)), pad: bytes.subarray(32) };
  }
}
