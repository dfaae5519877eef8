// Counts wrong passwords and audits each check. Any wrong one counts toward locking sign-in, but a
// session is locked only by its own, so that a stranger cannot stop someone who is at work.
import { hash, randomUUID } from 'node:crypto';
import {
  auditEntry,
  isSigning,
  LOCKOUT_MS,
  MOST_WRONG_PASSWORDS,
  offsetOf,
  Refusal,
  timeAt,
  UNKNOWN_USER_ID,
  type Actor,
  type Operation,
  type PasswordPurpose,
} from '@csc/domain';
import { NO_WRITES, noFeedItems } from './batch/ports';
import type { Services } from './services';
import type { Account, Lockout, Transaction } from './store';

export interface PasswordAttempt {
  readonly email: string;
  readonly password: string;
  readonly purpose: 'sign_in' | 'change_password' | PasswordPurpose;
  readonly sessionId?: string;
  readonly device: Pick<Operation, 'deviceId' | 'deviceTime'>;
}

/** What is not an address may be a password typed into the wrong field, and is never stored. */
const ADDRESS = /^\S+@\S+\.[a-z]{2,}$/;
const CLEAR: Lockout = { failures: 0, lockedUntil: null };

function lockoutAfter(before: Lockout, isRight: boolean, now: number): Lockout {
  if (before.lockedUntil !== null && now < before.lockedUntil) return before;
  if (isRight) return CLEAR;
  const failures = (before.lockedUntil === null ? before.failures : 0) + 1;
  return { failures, lockedUntil: failures >= MOST_WRONG_PASSWORDS ? now + LOCKOUT_MS : null };
}

function refusalOf({ purpose }: PasswordAttempt, { failures, lockedUntil }: Lockout): Refusal {
  if (lockedUntil !== null) {
    return new Refusal('locked', { retryAt: new Date(lockedUntil).toISOString() });
  }
  return purpose === 'sign_in'
    ? new Refusal('wrong_credentials')
    : new Refusal('wrong_password', { failures });
}

function strangerAt(email: string): Actor {
  const displayName = ADDRESS.test(email) ? email : 'Not an e-mail address';
  return { id: UNKNOWN_USER_ID, displayName, role: 'site_staff', siteId: '' };
}

function audit(
  tx: Transaction,
  { email, purpose, device }: PasswordAttempt,
  account: Account | undefined,
  action: 'sign_in' | 'sign_in_failed' | 'update',
  now: number,
): Promise<void> {
  const actor = account?.user ?? strangerAt(email);
  const entry = auditEntry(
    {
      operationId: randomUUID(),
      actor,
      deviceId: device.deviceId,
      deviceTime: device.deviceTime,
      correctedTime: timeAt(now, offsetOf(device.deviceTime)),
      serverTime: new Date(now).toISOString(),
      passwordCheckedBy: 'server',
      afterTheFact: false,
    },
    {
      entity: 'user',
      recordId: actor.id,
      action,
      field: action === 'update' ? 'password' : null,
      note: purpose === 'sign_in' ? null : `${purpose}, checked by the server`,
    },
  );
  const items = { ...noFeedItems(), entries: [entry.id] };
  const writes = {
    ...NO_WRITES,
    entries: [entry],
    feeds: new Map(actor.siteId ? [[actor.siteId, items]] : []),
  };
  return tx.write(writes, actor.siteId || null);
}

/** Runs `grant` in the transaction that accepts the password, or throws the refusal. */
export async function checkPassword<T>(
  services: Services,
  attempt: PasswordAttempt,
  grant: (tx: Transaction, account: Account, now: number) => Promise<T>,
): Promise<T> {
  const { store } = services;
  const { email } = attempt;
  const compared = await store.account(email);
  // The slow comparison holds no lock, so whatever it relied on is read again afterwards.
  const matches = await services.passwordMatches(
    attempt.password,
    compared?.passwordHash,
    'sessionId' in attempt,
  );
  const lockoutKey = compared || ADDRESS.test(email) ? email : hash('sha256', email);

  const siteId = compared?.user.siteId;
  const outcome = await store.transaction(siteId ? [siteId] : [], async (tx) => {
    const ofSignIn = await tx.lockout(lockoutKey);
    const sessionKey = attempt.sessionId && `${lockoutKey} ${attempt.sessionId}`;
    const before = sessionKey ? await tx.lockout(sessionKey) : ofSignIn;
    const account = await tx.account(email);
    const now = services.now();
    const isRight = matches && !!account?.active && account.passwordHash === compared?.passwordHash;
    const lockout = lockoutAfter(before, isRight, now);
    const passes = isRight && lockout.lockedUntil === null;
    if (sessionKey) await tx.saveLockout(sessionKey, lockout);
    await tx.saveLockout(lockoutKey, lockoutAfter(ofSignIn, passes, now));
    if (!passes) {
      await audit(tx, attempt, account, 'sign_in_failed', now);
      return refusalOf(attempt, lockout);
    }
    // A signature is in the entry of what it signs.
    const action = attempt.purpose === 'change_password' ? 'update' : 'sign_in';
    if (!isSigning(attempt.purpose)) await audit(tx, attempt, account, action, now);
    return grant(tx, account, now);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
