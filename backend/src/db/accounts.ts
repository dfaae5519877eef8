// Accounts, their lockouts and their sessions.
import type { Selectable } from 'kysely';
import type { Session } from '../services/batch/ports';
import type { Account, Transaction } from '../services/store';
import type { Database, Tables } from './tables';

const dateOrNull = (instant: number | null): Date | null =>
  instant === null ? null : new Date(instant);

export function sessionFrom(row: Selectable<Tables['sessions']>): Session {
  return {
    id: row.id,
    actor: { id: row.user_id, displayName: row.display_name, role: row.role, siteId: row.site_id },
    deviceId: row.device_id,
    proofKey: row.proof_key,
    proofRequired: row.proof_required,
    startedAt: row.started_at.getTime(),
    expiresAt: row.expires_at.getTime(),
    endedAt: row.ended_at?.getTime() ?? null,
  };
}

export async function findAccount(db: Database, email: string): Promise<Account | undefined> {
  const row = await db
    .selectFrom('users')
    .innerJoin('sites', 'sites.id', 'users.site_id')
    .select(['users.id', 'email', 'display_name as displayName', 'role', 'site_id as siteId'])
    .select(['sites.name as siteName', 'active', 'password_hash as passwordHash'])
    .where('email', '=', email)
    .$if(db.isTransaction, (query) => query.forShare('users'))
    .execute();
  return row.map(({ siteName, active, passwordHash, ...user }) => ({
    user,
    siteName,
    active,
    passwordHash,
  }))[0];
}

export function signInStepsOf(
  db: Database,
): Pick<Transaction, 'account' | 'lockout' | 'saveLockout' | 'startSession' | 'issueReceipt'> {
  return {
    account: (email) => findAccount(db, email),

    async lockout(email) {
      // The update changes nothing, but locks a row that already exists.
      const row = await db
        .insertInto('lockouts')
        .values({ email })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow();
      return { failures: row.failures, lockedUntil: row.locked_until?.getTime() ?? null };
    },

    async saveLockout(email, { failures, lockedUntil }) {
      await db
        .updateTable('lockouts')
        .set({ failures, locked_until: dateOrNull(lockedUntil) })
        .where('email', '=', email)
        .execute();
    },

    async startSession({ actor, ...session }, tokenHash) {
      const row = {
        id: session.id,
        token_hash: tokenHash,
        user_id: actor.id,
        display_name: actor.displayName,
        role: actor.role,
        site_id: actor.siteId,
        device_id: session.deviceId,
        proof_key: session.proofKey,
        proof_required: session.proofRequired,
        started_at: new Date(session.startedAt),
        expires_at: new Date(session.expiresAt),
      };
      await db.insertInto('sessions').values(row).execute();
    },

    async issueReceipt({ id, userId, issuedAt }) {
      const row = { id, user_id: userId, issued_at: new Date(issuedAt) };
      await db.insertInto('password_receipts').values(row).execute();
    },
  };
}
