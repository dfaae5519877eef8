// The one path that every change takes, on the phone and on the server.
import type { Command } from './command-shapes';
import { editSample } from './commands/edit-sample';
import { invalidateSample } from './commands/invalidate';
import { collectSample, prepareSample } from './commands/new-tubes';
import { replaceAliquot } from './commands/record-again';
import * as shipments from './commands/shipments';
import { createSubject, editSubject, withdrawSubject } from './commands/subjects';
import { Ledger, MANUAL_ENTRY, type Changes, type Context } from './ledger';
import { attempt, Refusal } from './refusals';
import type { World } from './world';

/** A refusal comes with no changes, except for the warning of an invalidation that came too late. */
export interface Decision extends Changes {
  readonly refusal: Refusal | null;
}

export type DirectCommand = Exclude<Command, { name: 'operation.resolve' }>;

export function refused(refusal: Refusal): Decision {
  return { refusal, records: [], entries: [] };
}

function run(ledger: Ledger, { name, payload }: DirectCommand): Refusal | void {
  const { actor } = ledger.context;
  const account = { entity: 'user', recordId: actor.id } as const;
  if (name === 'session.sign_out') return void ledger.log({ ...account, action: 'sign_out' });
  if (actor.role === 'admin') throw new Refusal('console_only');
  switch (name) {
    case 'subject.create':
      return createSubject(ledger, payload);
    case 'subject.edit':
      return editSubject(ledger, payload);
    case 'subject.withdraw':
      return withdrawSubject(ledger, payload);
    case 'sample.collect':
      return collectSample(ledger, payload);
    case 'sample.replace_aliquot':
      return replaceAliquot(ledger, payload);
    case 'sample.edit':
      return editSample(ledger, payload);
    case 'sample.invalidate':
      return invalidateSample(ledger, payload);
    case 'sample.prepare':
      return prepareSample(ledger, payload);
    case 'shipment.create':
      return shipments.createShipment(ledger, payload);
    case 'shipment.add':
      return shipments.addToShipment(ledger, payload);
    case 'shipment.remove':
      return shipments.removeFromShipment(ledger, payload);
    case 'shipment.cancel':
      return shipments.cancelShipment(ledger, payload);
    case 'shipment.send':
      return shipments.sendShipment(ledger, payload);
    case 'shipment.receive':
      return shipments.receiveShipment(ledger, payload);
    case 'session.unlock':
    case 'session.sign_in_failed': {
      const action = name === 'session.unlock' ? 'sign_in' : 'sign_in_failed';
      const note = `${payload.purpose ?? 'unlock'}, checked by the phone`;
      return void ledger.log({ ...account, action, note });
    }
  }
}

/** Leaves the world as it is; the caller stores the changes. */
export function decide(world: World, command: DirectCommand, context: Context): Decision {
  const { payload } = command;
  const wasTyped = 'manualEntry' in payload && Boolean(payload.manualEntry?.length);
  const ledger = new Ledger(world, context, wasTyped ? MANUAL_ENTRY : null);
  const outcome = attempt(() => {
    const refusal = run(ledger, command) ?? null;
    const { records, entries } = ledger.changes;
    return { refusal, records, entries };
  });
  return outcome instanceof Refusal ? refused(outcome) : outcome;
}
