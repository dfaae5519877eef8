// One action's changes. A rule can change a record only by writing its audit entry here.
import { derivedId } from './ids';
import { KINDS, type Entity, type Records, type Tagged } from './entities';
import { MEANINGS, type Actor, type Signature, type Signing, type Time } from './records';
import { Refusal } from './refusals';
import { instantOf } from './times';
import { applyEntry, recordFrom, toAuditValue, type InitialValues } from './trail';
import type { AuditAction, AuditEntry } from './trail';
import type { World } from './world';

export const MANUAL_ENTRY = 'manual entry';
export const UNKNOWN_USER_ID = 'unknown';

/** Who did it, and when. */
export interface Context {
  readonly operationId: string;
  readonly actor: Actor;
  readonly deviceId: string;
  readonly deviceTime: Time;
  readonly correctedTime: Time;
  /** Null on the phone. */
  readonly serverTime: Time | null;
  /** Null when nothing shows that the password was entered. */
  readonly passwordCheckedBy: 'server' | 'phone' | null;
  /** True when the action is judged later than it was saved: on the server, or in a replay. */
  readonly afterTheFact: boolean;
}

export interface Changes {
  readonly records: readonly Tagged[];
  readonly entries: readonly AuditEntry[];
}

export type Remarks = Partial<Pick<AuditEntry, 'reason' | 'note' | 'signature'>>;
type Facts = Pick<AuditEntry, 'entity' | 'recordId' | 'action'> &
  Partial<Pick<AuditEntry, 'recordVersion' | 'field' | 'oldValue' | 'newValue' | 'alsoSet'>> &
  Partial<Pick<AuditEntry, 'userId' | 'userName'>> &
  Remarks;

export function auditEntry(
  context: Context,
  facts: Facts,
  usualNote: string | null = null,
): AuditEntry {
  const { operationId, actor } = context;
  const { entity, recordId, action, field = null } = facts;
  return {
    id: derivedId(operationId, `${recordId} ${action} ${field}`),
    operationId,
    entity,
    recordId,
    recordVersion: facts.recordVersion ?? null,
    action,
    userId: facts.userId ?? actor.id,
    userName: facts.userName ?? actor.displayName,
    deviceId: context.deviceId,
    deviceTime: context.deviceTime,
    correctedTime: context.correctedTime,
    serverTime: context.serverTime,
    field,
    oldValue: facts.oldValue ?? null,
    newValue: facts.newValue ?? null,
    alsoSet: facts.alsoSet ?? null,
    reason: facts.reason ?? null,
    note: facts.note === undefined ? usualNote : facts.note,
    signature: facts.signature,
  };
}

interface Step<R, F extends keyof R> extends Remarks {
  readonly action: AuditAction;
  readonly field: F;
  readonly to: R[F];
  readonly alsoSet?: Partial<R>;
}

export class Ledger {
  readonly world: World;
  readonly context: Context;
  readonly siteId: string;
  /** The corrected time of the action. */
  readonly now: number;
  /** The note of each entry that names none. */
  readonly note: string | null;
  private readonly signing: Signing | null;
  private readonly records = new Map<string, Tagged>();
  private readonly entries: AuditEntry[] = [];
  private readonly entryIds = new Set<string>();

  constructor(world: World, context: Context, note: string | null, signing: Signing | null) {
    this.signing = signing;
    this.world = world;
    this.context = context;
    this.siteId = context.actor.siteId;
    this.now = instantOf(context.correctedTime);
    this.note = note;
  }

  get changes(): Changes {
    return { records: [...this.records.values()], entries: this.entries };
  }

  get<E extends Entity>(entity: E, id: string): Records[E] {
    return this.world.visible(entity, id, this.siteId);
  }

  /** With what this action has changed so far. */
  latest<R extends Records[Entity]>(record: R): R {
    return (this.records.get(record.id)?.record ?? record) as R;
  }

  signature(): Signature {
    const { actor, correctedTime: signedAt, passwordCheckedBy } = this.context;
    if (!this.signing || !passwordCheckedBy) throw new Error('This command is not a signature.');
    return {
      userId: actor.id,
      name: actor.displayName,
      signedAt,
      meaning: MEANINGS[this.signing],
      passwordCheckedBy,
    };
  }

  log(facts: Facts): AuditEntry {
    let entry = auditEntry(this.context, facts, this.note);
    // One action can change a field twice, as when it gives a tube two causes.
    while (this.entryIds.has(entry.id))
      entry = { ...entry, id: derivedId(entry.operationId, entry.id) };
    this.entryIds.add(entry.id);
    this.entries.push(entry);
    return entry;
  }

  create<E extends Entity>(
    entity: E,
    id: string,
    initial: InitialValues<E>,
    remarks?: Pick<Remarks, 'note'>,
  ): void {
    if (this.world.find(id) || this.records.has(id)) {
      throw new Refusal('id_taken', { entity: KINDS[entity].noun });
    }
    const newValue = JSON.stringify(initial);
    const entry = this.log({
      entity,
      recordId: id,
      action: 'create',
      recordVersion: 1,
      newValue,
      note: remarks?.note,
    });
    this.records.set(id, { entity, record: recordFrom(entry, initial) } as Tagged);
  }

  change<E extends Entity, F extends keyof Records[E] & string>(
    entity: E,
    id: string,
    { to, ...step }: Step<Records[E], F>,
  ): void {
    const stored = this.world.find(id);
    const record = (this.records.get(id) ?? stored)?.record as Records[E];
    const entry = this.log({
      entity,
      recordId: id,
      recordVersion: (stored?.record.version ?? 0) + 1,
      oldValue: toAuditValue(record[step.field]),
      newValue: toAuditValue(to),
      ...step,
    });
    this.records.set(id, { entity, record: applyEntry(record, entry) } as Tagged);
  }
}
