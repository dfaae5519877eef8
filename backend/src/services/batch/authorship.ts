// Whose operation this is. Phones are shared, so the bearer of the token need not be its author.
import { createHmac } from 'node:crypto';
import {
  CLOCK_TOLERANCE_MINUTES,
  EARLIEST_MS,
  instantOf,
  MINUTE_MS,
  offsetOf,
  Refusal,
  signedText,
  timeAt,
  type Operation,
  type Time,
} from '@csc/domain';
import { isSameSecret } from '../seals';
import type { Session, Upload } from './ports';

const PROOF = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([0-9a-f]{64})$/;
const TOLERANCE_MS = CLOCK_TOLERANCE_MINUTES * MINUTE_MS;

export function claimedSessionId({ proof }: Operation): string | undefined {
  return PROOF.exec(proof ?? '')?.[1];
}

export function isProvedBy(
  key: string,
  mac: string,
  operation: Operation,
  content: string,
): boolean {
  const expected = createHmac('sha256', key).update(signedText(operation, content));
  return isSameSecret(mac, expected.digest('hex'));
}

export function authorOf(
  operation: Operation,
  content: string,
  { caller, siteId }: Upload,
  sessions: ReadonlyMap<string, Session>,
): Session {
  const { proof, userId } = operation;
  const isOwn = (userId ?? caller.actor.id) === caller.actor.id && siteId === caller.actor.siteId;
  if (!proof && !caller.proofRequired && isOwn) return caller;

  const [, sessionId = '', mac = ''] = PROOF.exec(proof ?? '') ?? [];
  const session = sessions.get(sessionId);
  if (
    session &&
    session.actor.id === userId &&
    session.actor.siteId === siteId &&
    !session.mustChangePassword &&
    isProvedBy(session.proofKey, mac, operation, content)
  )
    return session;
  throw new Refusal('proof_invalid');
}

/** The device's time less its known error. */
export function claimedInstantOf({ deviceTime, clockOffsetMs }: Operation): number {
  return instantOf(deviceTime) + Math.round(clockOffsetMs ?? 0);
}

export function correctedTimeOf(operation: Operation, arrivedAt: number): Time {
  // A client that sends no proofs is online, and has no say in when it acted.
  const instant = Math.min(operation.proof ? claimedInstantOf(operation) : Infinity, arrivedAt);
  if (instant < EARLIEST_MS) throw new Refusal('time_too_old');
  return timeAt(instant, offsetOf(operation.deviceTime));
}

function isByEndOf({ expiresAt, endedAt }: Session, instant: number): boolean {
  return instant <= Math.min(expiresAt, endedAt ?? Infinity) + TOLERANCE_MS;
}

export function isWithinSignIn(session: Session, instant: number): boolean {
  return instant >= session.startedAt - TOLERANCE_MS && isByEndOf(session, instant);
}

/** A sign-in from 0.1.0 is judged as it was then, but only for what existed before it ended. */
export function hasFirstReleaseRules(session: Session, existedSince: Time | undefined): boolean {
  return session.isOfFirstRelease && (!existedSince || isByEndOf(session, instantOf(existedSince)));
}
