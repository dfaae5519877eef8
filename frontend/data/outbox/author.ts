// Turns a command into an operation that only its author's sign-in could have made.
import { instantOf, offsetOf, signedText, timeAt } from '@csc/domain';
import type { Actor, Command, Context, Operation, SignInAnswer } from '@csc/domain';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Clock } from '../clock';

export interface Author {
  readonly actor: Actor;
  readonly clock: Clock;
  /** A signature also needs the key that its author's password gives. */
  sign(command: Command, signingKey?: string): Operation;
}

export function authorOf(
  signIn: Pick<SignInAnswer, 'user' | 'sessionId' | 'proofKey'>,
  deviceId: string,
  clock: Clock,
  newId: () => string,
): Author {
  const { email, ...actor } = signIn.user;
  return {
    actor,
    clock,
    sign({ name, payload }, signingKey) {
      const [entity = '', op = ''] = name.split('.');
      const operation = {
        id: newId(),
        entity,
        op,
        payload,
        deviceId,
        ...clock.stamp(),
        userId: actor.id,
      };
      const text = utf8ToBytes(signedText(operation));
      const macUnder = (key: string): string => bytesToHex(hmac(sha256, utf8ToBytes(key), text));
      const proof = `${signIn.sessionId}.${macUnder(signIn.proofKey)}`;
      return { ...operation, proof, passwordProof: signingKey && macUnder(signingKey) };
    },
  };
}

export function contextOf(operation: Operation, actor: Actor): Context {
  const { id, deviceId, deviceTime, clockOffsetMs, payload } = operation;
  return {
    operationId: id,
    actor,
    deviceId,
    deviceTime,
    correctedTime: timeAt(instantOf(deviceTime) + (clockOffsetMs ?? 0), offsetOf(deviceTime)),
    serverTime: null,
    passwordCheckedBy: Object(payload).passwordReceipt ? 'server' : 'phone',
    afterTheFact: false,
  };
}
