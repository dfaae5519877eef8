// Works out from the signatures, subjects and lineages which tubes must not be tested, and why.
import { applyEntry, type Cause, type Sample } from '@csc/domain';
import { expect } from 'vitest';
import { Tally } from './tally';
import type { ServerRecords } from './truth-checker';

class CauseChecker {
  readonly tally = new Tally();
  private readonly tubes: Map<string, Sample>;
  /** By the first record of the specimen, the sites that hold it. */
  private readonly holds = new Map<string, Set<string>>();

  constructor(private readonly records: ServerRecords) {
    this.tubes = new Map(records.samples.map((tube) => [tube.id, tube]));
    for (const { action, recordId, userId } of records.auditEntries) {
      if (action !== 'hold' && action !== 'lift_hold') continue;
      const specimen = this.specimenOf(recordId);
      const sites = this.holds.get(specimen) ?? new Set();
      const siteId = userId.replace(/-(staff|tech)$/, '');
      if (action === 'hold') sites.add(siteId);
      else sites.delete(siteId);
      this.holds.set(specimen, sites);
      this.tally.add(action === 'hold' ? 'holds' : 'holds lifted');
    }
  }

  private along(id: string | null, link: keyof Sample): Sample[] {
    const tube = this.tubes.get(id);
    return tube ? [tube, ...this.along(tube[link] as string, link)] : [];
  }

  private specimenOf(id: string) {
    return this.along(id, 'replacesSampleId').at(-1).id;
  }

  private expectedOf(tube: Sample) {
    const lineage = this.along(tube.id, 'parentSampleId');
    const above = lineage.slice(1).flatMap(({ id }) => this.along(id, 'replacedBySampleId'));
    const isDoubtful = ({ invalidReason, subjectId }: Sample) =>
      /mislabelled|wrong_tube/.test(invalidReason) || subjectId !== tube.subjectId;
    const holds = lineage
      .map(({ id }) => this.specimenOf(id))
      .flatMap((id) => [...(this.holds.get(id) ?? [])].map((siteId) => `hold ${id} ${siteId}`));
    return [
      ...holds,
      this.subjectOf(tube).useRevokedAt && 'revoked',
      above.some(isDoubtful) && 'identity',
      lineage.some(({ lateInvalidation }) => lateInvalidation) && 'late',
    ].filter(Boolean);
  }

  private subjectOf({ subjectId }: Sample) {
    return this.records.subjects.find(({ id }) => id === subjectId);
  }

  checkLiveTube(tube: Sample) {
    const nameOf = ({ kind, sampleId, siteId }: Cause) =>
      kind === 'hold' ? `hold ${this.specimenOf(sampleId)} ${siteId}` : kind;
    expect(new Set(tube.causes.map(nameOf)), `a tube without its causes: ${tube.tubeQr}`).toEqual(
      new Set(this.expectedOf(tube)),
    );
    expect(tube, `a tube with a wrong warning: ${tube.tubeQr}`).toMatchObject({
      doNotTest: tube.causes.length > 0,
      subjectWithdrawn: this.subjectOf(tube).status === 'Withdrawn',
    });
    for (const { kind, sampleId, siteId } of tube.causes) {
      if (sampleId !== tube.id) this.tally.add(`tubes with a cause from above: ${kind}`);
      if (siteId !== tube.siteId) this.tally.add('aliquots with a cause from another site');
    }
  }
}

/** Throws at a tube with a cause too few or too many. Otherwise counts what it compared. */
export function checkCauses(records: ServerRecords) {
  const checker = new CauseChecker(records);
  for (const tube of records.samples) if (tube.status !== 'Invalid') checker.checkLiveTube(tube);
  return checker.tally.counts;
}

/** Holds only until a restore, after which a cause can come back before the send that it followed. */
export function checkNoneSentWithCause({ auditEntries }: ServerRecords) {
  const tubes = new Map<string, Sample>();
  for (const entry of auditEntries.filter(({ entity }) => entity === 'sample')) {
    const tube = applyEntry(tubes.get(entry.recordId), entry);
    tubes.set(tube.id, tube);
    if (entry.action === 'send')
      expect(tube, `sent against a warning: ${tube.tubeQr}`).toMatchObject({
        doNotTest: false,
        disposedAt: null,
      });
  }
}
