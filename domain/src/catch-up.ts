// Gives the tubes that 0.1.0 stored the copies and warnings that they would have been given since.
import { castsDoubt, markWithdrawn, raise, raiseDoubt } from './do-not-test';
import type { Ledger } from './ledger';
import type { Subject } from './records';

export function catchUp(ledger: Ledger, subject: Subject): void {
  const tubes = ledger.world.samplesWith('subjectId', subject.id);
  if (subject.status === 'Withdrawn') markWithdrawn(ledger, tubes);
  for (const tube of tubes) {
    const { id: sampleId, tubeQr, sampleTypeId, siteId, invalidReason, lateInvalidation } = tube;
    const derived = ledger.world.descendantsOf(sampleId);
    const parent = tubes.find(({ id }) => id === tube.parentSampleId);
    if (lateInvalidation && !parent?.lateInvalidation) {
      const cause = { kind: 'late', sampleId, siteId, reason: lateInvalidation } as const;
      raise(ledger, [tube, ...derived], cause);
    }
    if (castsDoubt(invalidReason)) raiseDoubt(ledger, derived, tube, invalidReason);
    for (const { id } of tube.parentSampleId ? [] : derived.filter(({ origin }) => !origin))
      ledger.change('sample', id, {
        action: 'update',
        field: 'origin',
        to: { tubeQr, sampleTypeId, siteId },
      });
  }
}
