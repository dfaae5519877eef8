// The one path that every change takes, on the phone and on the server.
import { definitionOf, type DirectCommand } from './commands';
import { Ledger, MANUAL_ENTRY, type Changes, type Context } from './ledger';
import { attempt, Refusal } from './refusals';
import type { World } from './world';

/** A refusal comes with no changes, except for the warning of an invalidation that came too late. */
export interface Decision extends Changes {
  readonly refusal: Refusal | null;
}

export function refused(refusal: Refusal): Decision {
  return { refusal, records: [], entries: [] };
}

/** Leaves the world as it is; the caller stores the changes. */
export function decide(world: World, { name, payload }: DirectCommand, context: Context): Decision {
  if (context.actor.role === 'admin' && name !== 'session.sign_out')
    return refused(new Refusal('console_only'));
  const { rule, signing } = definitionOf(name);
  if (signing && !context.passwordCheckedBy) return refused(new Refusal('signature_missing'));
  const wasTyped = 'manualEntry' in payload && Boolean(payload.manualEntry?.length);
  const ledger = new Ledger(world, context, wasTyped ? MANUAL_ENTRY : null, signing);
  const outcome = attempt(() => {
    const refusal = rule(ledger, payload) ?? null;
    const { records, entries } = ledger.changes;
    // A phone would take this for work that the server has lost, and send it for ever.
    if (!refusal && entries.length === 0)
      throw new Error(`${name} was accepted, and wrote nothing.`);
    return { refusal, records, entries };
  });
  return outcome instanceof Refusal ? refused(outcome) : outcome;
}
