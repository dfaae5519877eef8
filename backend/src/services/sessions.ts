// Signing in and out, and re-entering the password.
import { hash, randomBytes, randomUUID } from 'node:crypto';
import {
  isSigning,
  Refusal,
  SESSION_MS,
  type PasswordAnswer,
  type PasswordPurpose,
  type SignInAnswer,
} from '@csc/domain';
import type { Session } from './batch/ports';
import { deviceFieldsOf, type Device } from './device';
import { auditMonitor } from './monitor-audit';
import { runDirectly, type DirectCall } from './operations';
import { checkPassword, type PasswordAttempt } from './password-check';
import { checkNewPassword } from './password-rule';
import type { Services } from './services';

export function hashOfToken(token: string): string {
  return hash('sha256', token);
}

export async function callerOf({ store, now }: Services, token: string): Promise<Session> {
  const session = await store.liveSession(hashOfToken(token), now());
  if (!session) throw new Refusal('session_ended');
  return session;
}

export function checkHasSite({ actor }: Session): void {
  if (actor.role === 'monitor') throw new Refusal('monitor_only');
}

export async function signIn(
  services: Services,
  request: Device & { email: string; password: string; proofRequired?: boolean | null },
  address: string,
): Promise<SignInAnswer> {
  const { email, password } = request;
  const device = deviceFieldsOf(request, 'unknown', services.now());
  const attempt = { email, password, purpose: 'sign_in', device } as const;
  return services.failureLimit.run(address, services.now(), () =>
    checkPassword(services, attempt, async (tx, account, now) => {
      const { user, siteName, mustChangePassword } = account;
      const { email, ...actor } = user;
      const [token, sessionId] = [randomBytes(32).toString('base64url'), randomUUID()];
      const proofKey = services.seals.keyFor('proofs', sessionId);
      const signingKey = services.seals.keyFor('signing', sessionId);
      const session = {
        id: sessionId,
        actor,
        deviceId: device.deviceId,
        proofKey,
        proofRequired: request.proofRequired ?? false,
        mustChangePassword,
        isOfFirstRelease: false,
        startedAt: now,
        expiresAt: now + SESSION_MS,
        endedAt: null,
      };
      await tx.startSession(session, hashOfToken(token));
      const expiresAt = new Date(session.expiresAt).toISOString();
      // It counts only where the session's row is lost, and cannot learn of a change of password.
      const voucher = services.seals.seal('session', {
        ...session,
        proofKey: undefined,
        mustChangePassword: false,
      });
      return {
        voucher,
        token,
        expiresAt,
        user,
        siteName,
        sessionId,
        proofKey,
        signingKey,
        mustChangePassword,
      };
    }),
  );
}

async function attemptIn(
  { store, now }: Services,
  caller: Session,
  request: Device & { password: string },
  purpose: PasswordAttempt['purpose'],
): Promise<PasswordAttempt> {
  return {
    email: await store.emailOf(caller.actor.id),
    password: request.password,
    purpose,
    sessionId: caller.id,
    device: deviceFieldsOf(request, caller.deviceId, now()),
  };
}

export async function verifyPassword(
  services: Services,
  caller: Session,
  request: Device & { password: string; purpose?: PasswordPurpose | null },
): Promise<PasswordAnswer> {
  const { seals } = services;
  const attempt = await attemptIn(services, caller, request, request.purpose ?? 'invalidate');
  return checkPassword(services, attempt, async (_, { user }, issuedAt) => {
    const receipt = { id: randomUUID(), userId: user.id, issuedAt };
    return {
      // A password typed to unlock the phone signs nothing, so its receipt has no seal.
      receipt: isSigning(attempt.purpose) ? seals.seal('receipt', receipt) : receipt.id,
      signingKey: seals.keyFor('signing', caller.id),
    };
  });
}

export async function changePassword(
  services: Services,
  caller: Session,
  request: Device & { password: string; newPassword: string },
): Promise<void> {
  const { password, newPassword } = request;
  if (newPassword === password) throw new Refusal('password_unchanged');
  checkNewPassword(newPassword);
  const passwordHash = await services.hashPassword(newPassword);
  const attempt = await attemptIn(services, caller, request, 'change_password');
  await checkPassword(services, attempt, (tx) => tx.setOwnPassword(caller, passwordHash));
}

export async function signOut(
  services: Services,
  caller: Session,
  call: DirectCall,
): Promise<void> {
  const command = { entity: 'session', op: 'sign_out', payload: {} };
  if (caller.actor.role === 'monitor') {
    await auditMonitor(services, caller, {
      entity: 'user',
      recordId: caller.actor.id,
      action: 'sign_out',
    });
  }
  // Whatever is wrong with what the phone said, the session ends and the trail shows it.
  else if (await runDirectly(services, caller, command, call)) {
    await runDirectly(services, caller, command, {});
  }
  await services.store.endSession(caller.id, services.now());
}
