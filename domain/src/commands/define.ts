import type * as v from 'valibot';
import type { Ledger } from '../ledger';
import type { Needs } from '../needs';
import type { Signing } from '../records';
import type { Refusal, RefusalCode } from '../refusals';

/** What a correction can replace. `overCurrent` makes an edit again over the present values. */
export type Fix = 'code' | 'number' | 'time' | 'subject' | 'overCurrent';

/** All that phone and server know of a command. No part is optional, so that none is forgotten. */
export interface Definition<S extends v.GenericSchema, Channel> {
  readonly shape: S;
  /**
   * An online command has its own endpoint and is never queued, so that no tube is shipped twice. What
   * only a phone can have seen is taken from nothing else.
   */
  readonly channel: Channel;
  /** What its author's password is entered for, if it is a signature. */
  readonly signing: Signing | null;
  /** What a resolution may correct after each refusal. Null if it can only be set aside. */
  readonly fixes: Partial<Record<RefusalCode, readonly Fix[]>> | null;
  /** The id of the record that it is about. */
  readonly target: ((payload: v.InferOutput<S>) => string) | null;
  /** Asks for all that `rule` looks at. Looking at anything else throws. */
  readonly reads: (needs: Needs, payload: v.InferOutput<S>) => void;
  /** Throws its refusal. One that it returns instead keeps what was written. */
  readonly rule: (ledger: Ledger, payload: v.InferOutput<S>) => Refusal | void;
}

export type AnyChannel = 'outbox' | 'online' | 'phone';

export function defineCommand<S extends v.GenericSchema, Channel extends AnyChannel>(
  definition: Definition<S, Channel>,
): Definition<S, Channel> {
  return definition;
}
