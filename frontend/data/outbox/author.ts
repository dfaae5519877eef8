// Turns a command into an operation that only its author's sign-in could have made.
import { instantOf, offsetOf, signedText, timeAt } from '@csc/domain';
import type { Actor, Command, Context, Operation, SignInAnswer } from '@csc/domain';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Clock } from '../clock';

export interface Author {
  readonly actor: Actor;
  sign(command: Command): Operation;
}

export function authorOf(
  signIn: SignInAnswer,
  deviceId: string,
  clock: Clock,
  newId: () => string,
): Author {
  const { email, ...actor } = signIn.user;
  const key = utf8ToBytes(signIn.proofKey);
  return {
    actor,
    sign({ name, payload }) {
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
      const mac = hmac(sha256, key, utf8ToBytes(signedText(operation)));
      return { ...operation, proof: `${signIn.sessionId}.${bytesToHex(mac)}` };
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
