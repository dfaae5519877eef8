// The stand-in's records, and the look-ups that deciding a batch needs.
import type {
  BatchSource,
  BatchWrites,
  PasswordReceipt,
  Session,
  Verdict,
} from '@csc/backend/services/batch/ports';
import { DEMO_REFERENCE } from '@csc/backend/demo/data';
import { KINDS, perEntity, subjectNumberKey } from '@csc/domain';
import type { AuditEntry, Entity, Records, Sample, SampleLink, Subject, Tagged } from '@csc/domain';

export function pick<T>(map: ReadonlyMap<string, T>, keys: readonly string[]): T[] {
  return [...new Set(keys)].flatMap((key) => map.get(key) ?? []);
}

export class Tables implements BatchSource {
  readonly records: { [E in Entity]: Map<string, Records[E]> } = perEntity(() => new Map());
  /** In the order in which they were recorded. */
  readonly entries = new Map<string, AuditEntry>();
  readonly sessionsById = new Map<string, Session>();
  readonly spentReceipts = new Map<string, PasswordReceipt & { spent: true }>();
  /** By e-mail address, where it is not the one that all accounts start with. */
  readonly passwords = new Map<string, { passwordHash: string; mustChangePassword: boolean }>();
  /** Records of a site that nobody can sign in to, by code key. */
  readonly foreignOwners = new Map<string, Tagged>();
  private readonly codes = new Map<string, BatchWrites['newCodes'][number]>();
  private readonly verdictsById = new Map<string, Verdict>();

  reference: BatchSource['reference'] = async () => DEMO_REFERENCE;
  verdicts: BatchSource['verdicts'] = async (ids) => pick(this.verdictsById, ids);
  sessions: BatchSource['sessions'] = async (ids) => pick(this.sessionsById, ids);
  receipts: BatchSource['receipts'] = async (ids) => pick(this.spentReceipts, ids);

  async byId<E extends Entity>(entity: E, ids: string[]): Promise<Records[E][]> {
    return pick(this.records[entity], ids);
  }

  async byCodeKey(keys: string[]): Promise<Tagged[]> {
    const owners = pick(this.codes, keys).map(
      ({ entity, recordId }) => ({ entity, record: this.records[entity].get(recordId) }) as Tagged,
    );
    return [...pick(this.foreignOwners, keys), ...owners];
  }

  async byNumberKey(keys: string[]): Promise<Subject[]> {
    const wanted = new Set(keys);
    return [...this.records.subject.values()].filter((one) => wanted.has(subjectNumberKey(one)));
  }

  async samplesWith(link: SampleLink, ids: string[]): Promise<Sample[]> {
    const wanted = new Set<string | null>(ids);
    return [...this.records.sample.values()].filter((sample) => wanted.has(sample[link]));
  }

  async readsBegun(): Promise<void> {}

  async entryIdsOf(recordIds: string[]): Promise<string[]> {
    const wanted = new Set(recordIds);
    return [...this.entries.values()]
      .filter(({ entity, recordId }) => entity in KINDS && wanted.has(recordId))
      .map(({ id }) => id);
  }

  endSession(id: string, at: number): void {
    const session = this.sessionsById.get(id);
    if (!session) return;
    this.sessionsById.set(id, { ...session, endedAt: Math.min(session.endedAt ?? at, at) });
  }

  apply(writes: BatchWrites): void {
    for (const { entity, record } of [...writes.created, ...writes.changed]) {
      (this.records[entity] as Map<string, Records[Entity]>).set(record.id, record);
    }
    for (const code of writes.newCodes) this.codes.set(code.key, code);
    for (const entry of writes.entries) this.entries.set(entry.id, entry);
    for (const verdict of [...writes.newVerdicts, ...writes.changedVerdicts]) {
      this.verdictsById.set(verdict.id, verdict);
    }
    for (const one of writes.spentReceipts) this.spentReceipts.set(one.id, { ...one, spent: true });
    for (const { id, at } of writes.endedSessions) this.endSession(id, at);
  }
}
