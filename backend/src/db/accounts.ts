// Accounts, their lockouts and their sessions.
import { Refusal } from '@csc/domain';
import type { Selectable } from 'kysely';
import type { Session } from '../services/batch/ports';
import type { Account, Transaction } from '../services/store';
import type { Database, Tables } from './tables';

const dateOrNull = (instant: number | null): Date | null =>
  instant === null ? null : new Date(instant);

export function sessionFrom(row: Selectable<Tables['sessions']>): Session {
  return {
    id: row.id,
    actor: {
      id: row.user_id,
      displayName: row.display_name,
      role: row.role,
      siteId: row.site_id ?? '',
    },
    deviceId: row.device_id,
    proofKey: row.proof_key,
    proofRequired: row.proof_required,
    mustChangePassword: row.must_change_password,
    isOfFirstRelease: row.is_of_first_release,
    startedAt: row.started_at.getTime(),
    expiresAt: row.expires_at.getTime(),
    endedAt: row.ended_at?.getTime() ?? null,
  };
}

export async function findAccount(db: Database, email: string): Promise<Account | undefined> {
  const row = await db
    .selectFrom('users')
    .leftJoin('sites', 'sites.id', 'users.site_id')
    .select(['users.id', 'email', 'display_name as displayName', 'role', 'site_id as siteId'])
    .select(['sites.name as siteName', 'active', 'password_hash as passwordHash'])
    .select('must_change_password as mustChangePassword')
    .where('email', '=', email)
    .$if(db.isTransaction, (query) => query.forShare('users'))
    .execute();
  return row.map(({ siteId, siteName, active, passwordHash, mustChangePassword, ...user }) => ({
    user: { ...user, siteId: siteId ?? '' },
    siteName: siteName ?? '',
    active,
    passwordHash,
    mustChangePassword,
  }))[0];
}

export function signInStepsOf(
  db: Database,
): Pick<Transaction, 'account' | 'lockout' | 'saveLockout' | 'startSession' | 'setOwnPassword'> {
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
        site_id: actor.siteId || null,
        device_id: session.deviceId,
        proof_key: session.proofKey,
        proof_required: session.proofRequired,
        must_change_password: session.mustChangePassword,
        started_at: new Date(session.startedAt),
        expires_at: new Date(session.expiresAt),
      };
      await db.insertInto('sessions').values(row).execute();
    },

    async setOwnPassword({ id, actor }, password_hash) {
      const own = db.updateTable('sessions').where('id', '=', id);
      const live = await own
        .set({ must_change_password: false })
        .where('ended_at', 'is', null)
        .returning('id')
        .execute();
      if (live.length === 0) throw new Refusal('session_ended');
      // A trigger ends all the user's sessions.
      await db
        .updateTable('users')
        .set({ password_hash, must_change_password: false })
        .where('id', '=', actor.id)
        .execute();
      await own.set({ ended_at: null }).execute();
    },
  };
}
