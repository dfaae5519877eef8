// "Do not test" is one state with several causes. Each reaches every tube derived from its own.
import type { Ledger } from './ledger';
import type { Cause, InvalidReason, Sample, Subject } from './records';
import type { AuditEntry } from './trail';

type Flags = Pick<Sample, 'causes' | 'doNotTest'>;
type Remarks = Partial<Pick<AuditEntry, 'action' | 'reason' | 'signature'>>;

export const isSameCause = (one: Cause, other: Cause): boolean =>
  one.kind === other.kind && one.sampleId === other.sampleId && one.siteId === other.siteId;

export const flagsFor = (causes: Cause[]): Flags => ({ causes, doNotTest: causes.length > 0 });

export const castsDoubt = (reason: InvalidReason | null): boolean =>
  reason === 'mislabelled' || reason === 'wrong_tube';

export const revocationBy = ({ siteId }: Subject): Cause => ({
  kind: 'revoked',
  sampleId: null,
  siteId,
  reason: null,
});

function setCauses(ledger: Ledger, tube: Sample, to: Cause[], remarks: Remarks): void {
  const alsoSet = { doNotTest: to.length > 0 };
  ledger.change('sample', tube.id, { action: 'update', field: 'causes', to, alsoSet, ...remarks });
}

export function raise(
  ledger: Ledger,
  tubes: readonly Sample[],
  cause: Cause,
  remarks: Remarks = {},
): void {
  for (const tube of tubes) {
    const { causes } = ledger.latest(tube);
    if (!causes.some((one) => isSameCause(one, cause)))
      setCauses(ledger, tube, [...causes, cause], { reason: cause.reason, ...remarks });
  }
}

/** A doubt is never lifted, so a tube needs only the first. */
export function raiseDoubt(
  ledger: Ledger,
  tubes: readonly Sample[],
  { id: sampleId, siteId }: Sample,
  reason: string | null,
): void {
  const unwarned = tubes.filter(
    (tube) => !ledger.latest(tube).causes.some(({ kind }) => kind === 'identity'),
  );
  raise(ledger, unwarned, { kind: 'identity', sampleId, siteId, reason });
}

export function lift(
  ledger: Ledger,
  tubes: readonly Sample[],
  lifted: readonly Cause[],
  remarks: Remarks,
): void {
  for (const tube of tubes) {
    const { causes } = ledger.latest(tube);
    const left = causes.filter((one) => !lifted.some((cause) => isSameCause(one, cause)));
    if (left.length < causes.length) setCauses(ledger, tube, left, remarks);
  }
}

/** The reason stays with the subject, which a destination must not see. */
export function markWithdrawn(ledger: Ledger, tubes: readonly Sample[]): void {
  for (const { id } of tubes.filter(({ subjectWithdrawn }) => !subjectWithdrawn))
    ledger.change('sample', id, {
      action: 'update',
      field: 'subjectWithdrawn',
      to: true,
      note: null,
    });
}
