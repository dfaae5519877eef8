// The shape of each command. What the values may be is for the rules to say.
import * as v from 'valibot';
import { INVALID_REASONS } from './records';
import { Refusal } from './refusals';

export const MOST_CHILDREN = 200;
export const MOST_TUBES_IN_LIST = 5000;

export const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const text = v.string();
const number = v.number();
const ids = v.pipe(v.array(uuid), v.maxLength(MOST_TUBES_IN_LIST));

const change = <S extends v.GenericSchema>(
  value: S,
): v.NullishSchema<v.ObjectSchema<{ from: S; to: S }, undefined>, undefined> =>
  v.nullish(v.object({ from: value, to: value }));

const manualEntry = v.nullish(v.pipe(v.array(text), v.maxLength(MOST_CHILDREN + 1)));
const passwordUse = v.object({ purpose: v.nullish(v.picklist(['unlock', 'invalidate'])) });

export const PAYLOADS = {
  'subject.create': v.object({
    subjectId: uuid,
    studyId: text,
    subjectNumber: text,
    qrCode: text,
    yearOfBirth: v.nullish(number),
    manualEntry,
  }),
  'subject.edit': v.object({
    subjectId: uuid,
    changes: v.strictObject({
      subjectNumber: change(text),
      qrCode: change(text),
      yearOfBirth: change(v.nullable(number)),
    }),
    reason: text,
    manualEntry,
  }),
  'subject.withdraw': v.object({ subjectId: uuid, reason: text, manualEntry }),
  'sample.collect': v.object({
    sampleId: uuid,
    subjectId: uuid,
    sampleTypeId: text,
    tubeQr: text,
    collectedAt: text,
    volumeMl: number,
    storageTempC: v.nullish(number),
    comments: v.nullish(text),
    replacesSampleId: v.nullish(uuid),
    manualEntry,
  }),
  'sample.replace_aliquot': v.object({
    sampleId: uuid,
    replacesSampleId: uuid,
    tubeQr: text,
    manualEntry,
  }),
  'sample.edit': v.object({
    sampleId: uuid,
    changes: v.strictObject({
      volumeMl: change(number),
      collectedAt: change(text),
      storageTempC: change(v.nullable(number)),
      comments: change(v.nullable(text)),
    }),
    reason: text,
    manualEntry,
  }),
  'sample.invalidate': v.object({
    sampleId: uuid,
    invalidReason: v.picklist(INVALID_REASONS),
    text: v.nullish(text),
    descendantIds: v.nullish(ids),
    passwordReceipt: v.nullish(text),
    manualEntry,
  }),
  'sample.prepare': v.object({
    parentSampleId: uuid,
    sampleTypeId: text,
    children: v.pipe(
      v.array(
        v.object({
          sampleId: uuid,
          tubeQr: text,
          volumeMl: number,
          storageTempC: v.nullish(number),
        }),
      ),
      v.maxLength(MOST_CHILDREN),
    ),
    manualEntry,
  }),
  'shipment.create': v.object({ shipmentId: uuid, toSiteId: text }),
  'shipment.add': v.object({ shipmentId: uuid, sampleId: uuid, manualEntry }),
  'shipment.remove': v.object({ shipmentId: uuid, sampleId: uuid, manualEntry }),
  'shipment.cancel': v.object({ shipmentId: uuid }),
  'shipment.send': v.object({
    shipmentId: uuid,
    courierRef: text,
    sampleIds: v.optional(ids),
    note: v.nullish(text),
    manualEntry,
  }),
  'shipment.receive': v.object({
    shipmentId: uuid,
    sampleIds: v.optional(ids),
    note: v.nullish(text),
    manualEntry,
  }),
  'operation.resolve': v.object({
    refusedOperationId: uuid,
    reason: text,
    correction: v.nullish(v.record(text, v.unknown())),
  }),
  'session.unlock': passwordUse,
  'session.sign_in_failed': passwordUse,
  'session.sign_out': v.object({}),
};

/** An operation's `entity` and `op`, joined by a dot. */
export type CommandName = keyof typeof PAYLOADS;
export type Payload<N extends CommandName> = v.InferOutput<(typeof PAYLOADS)[N]>;
export type Command = { [N in CommandName]: { name: N; payload: Payload<N> } }[CommandName];

/** These have endpoints of their own and are never queued, so that no tube is shipped twice. */
export const ONLINE_ONLY: readonly string[] = ['shipment.send', 'shipment.receive'];

/** Parses a value, or refuses it naming the first field that is wrong. */
export function parseShape<S extends v.GenericSchema>(
  shape: S,
  value: unknown,
  code: 'operation_malformed' | 'request_malformed' = 'operation_malformed',
): v.InferOutput<S> {
  const result = v.safeParse(shape, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  // Neither the value nor an odd key is echoed: it may be a password or unstorable.
  const field = (v.getDotPath(issue) ?? 'the body').slice(0, 80).replace(/[^\w. ]/g, '?');
  const expected = issue.kind === 'schema' ? issue.expected : issue.message.split(':')[0];
  const problem =
    issue.expected === 'never'
      ? `${field} cannot be changed.`
      : issue.input === undefined
        ? `${field} is missing.`
        : `${field} is wrong (${expected}).`;
  throw new Refusal(code, { problem });
}

export function parseCommand(name: string, payload: unknown): Command {
  if (!Object.hasOwn(PAYLOADS, name)) {
    throw new Refusal('operation_malformed', { problem: 'there is no such entity and op.' });
  }
  return { name, payload: parseShape(PAYLOADS[name as CommandName], payload) } as Command;
}

/** The record that a command is about, if any. */
export function targetOf({ name, payload }: Command): string | null {
  if ('parentSampleId' in payload) return payload.parentSampleId;
  if ('sampleId' in payload) return payload.sampleId;
  if ('shipmentId' in payload) return payload.shipmentId;
  return name.startsWith('subject.') && 'subjectId' in payload ? payload.subjectId : null;
}
