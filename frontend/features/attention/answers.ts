// What the user has answered, and the resolution that it makes.
import type { Fix, Subject } from '@csc/domain';
import { currentPayload } from '@/data/outbox/attention';
import { overCurrent, timeFieldOf, withCode, withTyped, withValue } from '@/data/outbox/ways-out';
import type { Correction, WayOut } from '@/data/outbox/ways-out';
import type { SiteData } from '@/data/site';
import type { Scan } from '@/shared/scanner/scanning';
import { typedCodes } from '@/shared/scanner/typedCodes';
import type { RefusedWork } from './queries';

export interface CardAnswer {
  readonly subject: Subject;
  readonly scan: Scan;
  /** That the two records are one person's, whatever differs between them. */
  readonly isConfirmed: boolean;
  readonly yearOfBirth?: number;
}

/** By the place of the code that each replaces. */
export type NewLabels = Readonly<Record<number, Scan>>;

export interface Answers {
  readonly way: WayOut;
  readonly reason: string;
  readonly subjectNumber: string;
  readonly collectedAt: string;
  readonly card: CardAnswer | null;
  readonly newLabels: NewLabels;
}

function correctionOf(work: RefusedWork, fixes: readonly Fix[], answers: Answers): Correction {
  const { subjectNumber, collectedAt, card, newLabels } = answers;
  const correction: Correction = {};
  const amend = (change: (payload: Correction) => Correction): void =>
    void Object.assign(correction, change({ ...currentPayload(work.item), ...correction }));

  if (fixes.includes('number')) amend((it) => withValue(it, 'subjectNumber', subjectNumber));
  if (fixes.includes('time')) amend((it) => withValue(it, timeFieldOf(it), collectedAt));
  if (fixes.includes('overCurrent')) amend((it) => overCurrent(it, work.current ?? {}));
  if (fixes.includes('subject')) amend(() => ({ subjectId: card?.subject.id }));
  for (const [index, { code }] of Object.entries(newLabels))
    amend((it) => withCode(it, Number(index), code));
  const scans = [...Object.values(newLabels), fixes.includes('subject') ? card?.scan : null];
  amend((it) => withTyped(it, typedCodes(...scans) ?? []));
  return correction;
}

export function resolve(
  site: SiteData,
  work: RefusedWork,
  fixes: readonly Fix[],
  answers: Answers,
): Promise<void> {
  const { way, reason, card } = answers;
  const { id } = work.item;
  if (way === 'setAside') return site.setAside(id, reason);
  if (way === 'samePerson' && card) {
    const { subject, scan, yearOfBirth } = card;
    const typedCode = typedCodes(scan)?.[0];
    return site.mergeIntoSubject(id, reason, { subjectId: subject.id, typedCode, yearOfBirth });
  }
  return site.correct(id, reason, way === 'correct' ? correctionOf(work, fixes, answers) : {});
}
