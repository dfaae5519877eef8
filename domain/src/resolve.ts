// The ways out for a refused operation: replay it with a correction, or set it aside.
import { definitionOf, parseCommand, targetOf, type DirectCommand, type Payload } from './commands';
import { decide, refused, type Decision } from './decide';
import { parseReason } from './fields';
import { auditEntry, MANUAL_ENTRY, type Context } from './ledger';
import { attempt, inField, Refusal, type RefusalCode } from './refusals';
import { parseShape, uuid } from './shapes';
import { toAuditValue } from './trail';
import { canonicalJson } from './wire';
import type { World } from './world';

export interface RefusedOperation {
  readonly name: string;
  readonly payload: unknown;
  /** Null when the server could not confirm its author; whoever resolves it then takes it over. */
  readonly context: Context | null;
  readonly code: RefusalCode | undefined;
}

/** Nothing shows that such an operation came from its signer, so nobody else may put it through. */
export const VOIDING_A_SIGNATURE: readonly (RefusalCode | undefined)[] = [
  'proof_invalid',
  'sign_in_ended',
];

type Resolution = Payload<'operation.resolve'>;
type Values = Record<string, unknown>;

/** The command to replay, or null when the operation is set aside. */
export function correctedCommand(
  original: RefusedOperation,
  { correction }: Resolution,
): DirectCommand | null {
  if (!correction) return null;
  const command = parseCommand(original.name, { ...Object(original.payload), ...correction });
  const { signing, fixes } = definitionOf(command.name);
  // A signature covers exactly what its signer saw, and only its signer can give it.
  const isVoid = !original.context || VOIDING_A_SIGNATURE.includes(original.code);
  const altersSignature = signing && (Object.keys(correction).length > 0 || isVoid);
  if (command.name === 'operation.resolve' || !fixes || altersSignature)
    throw new Refusal('not_correctable');
  return command;
}

/** The replay is credited to its author, and the correction to whoever made it. */
export function decideResolution(
  world: World,
  resolution: Resolution,
  context: Context,
  original: RefusedOperation,
): Decision {
  const outcome = attempt((): Decision => {
    if (context.actor.role === 'admin') throw new Refusal('console_only');
    const reason = inField('reason', () => parseReason(resolution.reason));
    const command = correctedCommand(original, resolution);
    const action = 'resolve';
    if (!command) {
      const recordId = resolution.refusedOperationId;
      const facts = { entity: 'operation', recordId, action, note: 'set aside', reason } as const;
      return { refusal: null, records: [], entries: [auditEntry(context, facts)] };
    }

    const { operationId, serverTime } = context;
    const author = {
      ...(original.context ?? context),
      operationId,
      serverTime,
      // What an online client was refused has not happened, however often it is tried again.
      afterTheFact: serverTime === null || (original.context ?? context).afterTheFact,
    };
    const replay = decide(world, command, author);
    if (replay.refusal) return replay;

    const [given, corrected] = [Object(original.payload), Object(command.payload)];
    const wasTyped = (corrected.manualEntry?.length ?? 0) > (given.manualEntry?.length ?? 0);
    const takeover = original.context ? null : 'taken over from an unconfirmed author';
    const corrections = partsOf(command, given).flatMap(({ id, before, after }) => {
      const target = replay.records.find(({ record }) => record.id === id);
      if (!target) return [];
      const fields = Object.keys(after).filter(
        (field) => field !== 'manualEntry' && !isSame(before[field], after[field]),
      );
      return (fields.length > 0 ? fields : [null]).map((field) =>
        auditEntry(context, {
          entity: target.entity,
          recordId: target.record.id,
          recordVersion: target.record.version,
          action,
          field,
          oldValue: field && storable(before[field]),
          newValue: field && storable(after[field]),
          alsoSet: { refusedOperationId: resolution.refusedOperationId },
          reason,
          note: [wasTyped && field && MANUAL_ENTRY, takeover].filter(Boolean).join('; ') || null,
        }),
      );
    });
    return { ...replay, entries: [...replay.entries, ...corrections] };
  });
  return outcome instanceof Refusal ? refused(outcome) : outcome;
}

/**
 * What was entered for each record, before and after the correction. A preparation's goes on its new
 * tubes: the parent may belong to a clinic, which must not see them.
 */
function partsOf(
  command: DirectCommand,
  given: Values,
): { id: string | null; before: Values; after: Values }[] {
  if (command.name !== 'sample.prepare') {
    return [{ id: targetOf(command), before: given, after: command.payload }];
  }
  const { children, ...shared } = command.payload;
  const givenChildren: Values[] = Array.isArray(given.children) ? given.children.map(Object) : [];
  return children.map(({ sampleId, ...child }) => ({
    id: sampleId,
    before: { ...given, ...givenChildren.find((one) => isSame(one.sampleId, sampleId)) },
    after: { ...shared, ...child },
  }));
}

/** Parsing puts ids in lower case, which corrects nothing. */
function isSame(before: unknown, after: unknown): boolean {
  const id = attempt(() => parseShape(uuid, before));
  return id === after || storable(before) === storable(after);
}

/** A refused value may be any JSON, with characters that no database takes. */
function storable(value: unknown): string | null {
  const text =
    typeof value === 'object' && value !== null ? canonicalJson(value) : toAuditValue(value);
  // eslint-disable-next-line no-control-regex
  return text?.replace(/[\x00\ud800-\udfff]/gu, '\ufffd') ?? null;
}
