// Signing in and out, and re-entering the password.
import { hash, randomBytes, randomUUID } from 'node:crypto';
import {
  isSigning,
  Refusal,
  SESSION_MS,
  type PasswordPurpose,
  type SignInAnswer,
} from '@csc/domain';
import type { Session } from './batch/ports';
import { deviceFieldsOf, type Device } from './device';
import { runDirectly, type DirectCall } from './operations';
import { checkPassword } from './password-check';
import type { Services } from './services';

const secret = (): string => randomBytes(32).toString('base64url');

export function hashOfToken(token: string): string {
  return hash('sha256', token);
}

export async function callerOf({ store, now }: Services, token: string): Promise<Session> {
  const session = await store.liveSession(hashOfToken(token), now());
  if (!session) throw new Refusal('session_ended');
  return session;
}

export async function signIn(
  services: Services,
  request: Device & { email: string; password: string; proofRequired?: boolean | null },
  address: string,
): Promise<SignInAnswer> {
  const { email, password } = request;
  const device = deviceFieldsOf(request, 'unknown', services.now());
  const attempt = { email, password, purpose: 'sign_in', device } as const;
  services.failureLimit.check(address, services.now());
  try {
    return await checkPassword(services, attempt, async (tx, { user, siteName }, now) => {
      const { email, ...actor } = user;
      const [token, proofKey, sessionId] = [secret(), secret(), randomUUID()];
      const session = {
        id: sessionId,
        actor,
        deviceId: device.deviceId,
        proofKey,
        proofRequired: request.proofRequired ?? false,
        startedAt: now,
        expiresAt: now + SESSION_MS,
        endedAt: null,
      };
      await tx.startSession(session, hashOfToken(token));
      const expiresAt = new Date(session.expiresAt).toISOString();
      return { token, expiresAt, user, siteName, sessionId, proofKey };
    });
  } catch (error) {
    if (error instanceof Refusal) services.failureLimit.count(address);
    throw error;
  }
}

export async function verifyPassword(
  services: Services,
  caller: Session,
  request: Device & { password: string; purpose?: PasswordPurpose | null },
): Promise<{ receipt: string }> {
  const attempt = {
    email: await services.store.emailOf(caller.actor.id),
    password: request.password,
    purpose: request.purpose ?? 'invalidate',
    device: deviceFieldsOf(request, caller.deviceId, services.now()),
  };
  return checkPassword(services, attempt, async (tx, { user }, issuedAt) => {
    const receipt = { id: randomUUID(), userId: user.id, issuedAt };
    // A password typed to unlock the phone signs nothing, so its receipt is never honoured.
    if (isSigning(attempt.purpose)) await tx.issueReceipt(receipt);
    return { receipt: receipt.id };
  });
}

export async function signOut(
  services: Services,
  caller: Session,
  call: DirectCall,
): Promise<void> {
  const command = { entity: 'session', op: 'sign_out', payload: {} };
  // Whatever is wrong with what the phone said, the session ends and the trail shows it.
  if (await runDirectly(services, caller, command, call)) {
    await runDirectly(services, caller, command, {});
  }
  await services.store.endSession(caller.id, services.now());
}
