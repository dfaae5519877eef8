// Every command, by its operation's `entity` and `op`.
import * as v from 'valibot';
import { Refusal } from '../refusals';
import { parseShape, text, uuid } from '../shapes';
import type { AnyChannel, Definition } from './define';
import { confirmTime, editSample } from './edit-sample';
import { disposeOfSample, holdSample, liftHold } from './holds';
import { invalidateSample } from './invalidate';
import { collectSample, prepareSample } from './new-tubes';
import { acknowledgeProblem, receiveLate, receiveShipment } from './receipt';
import { replaceAliquot } from './record-again';
import { reportAllResults, reportResults } from './results';
import * as session from './session';
import * as shipments from './shipments';
import { createSubject, editSubject, revokeUse, withdrawSubject } from './subjects';
import { missDraw, recordDose } from './visits';

export const COMMANDS = {
  'subject.create': createSubject,
  'subject.edit': editSubject,
  'subject.withdraw': withdrawSubject,
  'subject.revoke_use': revokeUse,
  'visit.dose': recordDose,
  'visit.miss': missDraw,
  'sample.collect': collectSample,
  'sample.replace_aliquot': replaceAliquot,
  'sample.edit': editSample,
  'sample.confirm_time': confirmTime,
  'sample.invalidate': invalidateSample,
  'sample.prepare': prepareSample,
  'sample.hold': holdSample,
  'sample.lift_hold': liftHold,
  'sample.dispose': disposeOfSample,
  'sample.receive_late': receiveLate,
  'sample.report': reportResults,
  'sample.report_all': reportAllResults,
  'shipment.create': shipments.createShipment,
  'shipment.add': shipments.addToShipment,
  'shipment.remove': shipments.removeFromShipment,
  'shipment.cancel': shipments.cancelShipment,
  'shipment.send': shipments.sendShipment,
  'shipment.receive': receiveShipment,
  'shipment.edit': shipments.editShipment,
  'problem.acknowledge': acknowledgeProblem,
  'session.unlock': session.unlock,
  'session.sign_in_failed': session.failPassword,
  'session.sign_out': session.signOut,
  'session.miss_entry': session.missEntry,
  'session.give_up_lost': session.giveUpLost,
} satisfies Record<`${string}.${string}`, Record<keyof AnyDefinition, unknown>>;

/** It has no rule of its own: it replays another command, or sets that aside. */
const RESOLUTION = {
  shape: v.object({
    refusedOperationId: uuid,
    reason: text,
    correction: v.nullish(v.record(text, v.unknown())),
  }),
  channel: 'outbox',
  signing: null,
  fixes: null,
  target: null,
} as const;

const OPERATIONS = { ...COMMANDS, 'operation.resolve': RESOLUTION };

type AnyDefinition = Definition<v.GenericSchema, AnyChannel>;
export type CommandName = keyof typeof OPERATIONS;
export type Payload<N extends CommandName> = v.InferOutput<(typeof OPERATIONS)[N]['shape']>;
type Named<Names extends CommandName> = { [N in Names]: { name: N; payload: Payload<N> } }[Names];

export type Command = Named<CommandName>;
export type DirectCommand = Named<keyof typeof COMMANDS>;
export type OnlineCommand = Named<
  {
    [N in CommandName]: (typeof OPERATIONS)[N]['channel'] extends 'online' ? N : never;
  }[CommandName]
>;

export const COMMAND_NAMES = Object.keys(OPERATIONS) as CommandName[];

export function definitionOf(name: DirectCommand['name']): AnyDefinition;
export function definitionOf(name: CommandName): Omit<AnyDefinition, 'reads' | 'rule'>;
export function definitionOf(name: CommandName): unknown {
  return OPERATIONS[name];
}

export function isOnlineOnly(name: CommandName): boolean {
  return definitionOf(name).channel === 'online';
}

export function parseCommand(name: string, payload: unknown): Command {
  if (!Object.hasOwn(OPERATIONS, name)) {
    throw new Refusal('operation_malformed', { problem: 'there is no such entity and op.' });
  }
  return { name, payload: parseShape(definitionOf(name as CommandName).shape, payload) } as Command;
}

export function targetOf({ name, payload }: Command): string | null {
  return definitionOf(name).target?.(payload) ?? null;
}
