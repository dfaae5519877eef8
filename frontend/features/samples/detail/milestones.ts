// A specimen's way from its draw to its result, as far as this site can see it.
import type { Sample, Time } from '@csc/domain';
import { LIST, type Sql } from '@/data/database/database';
import { branchesFrom, type TubeFacts } from '@/shared/records/tube';

export interface Milestone {
  readonly kind: 'drawn' | 'prepared' | 'sent' | 'received' | 'reported';
  /** Null for one that is still to come. */
  readonly time: Time | null;
  readonly tube: Sample;
}

const progressOf = ({ reportedAt, receivedAt, destinationSiteId }: Sample): number =>
  reportedAt ? 3 : receivedAt ? 2 : Number(destinationSiteId !== null);

/** A tube that was prepared into others goes on as whichever of them has come furthest. */
function pathOf({ record, family }: TubeFacts): Sample[] {
  const ends = branchesFrom(record, family)
    .map(({ tube }) => tube)
    .filter(
      ({ status, reportedAt }) => reportedAt || (status !== 'Processed' && status !== 'Invalid'),
    );
  const upFrom = (tube: Sample | undefined): Sample[] =>
    tube ? [...upFrom(family.find(({ id }) => id === tube.parentSampleId)), tube] : [];
  return upFrom(ends.sort((one, other) => progressOf(other) - progressOf(one))[0] ?? record);
}

export async function milestonesOf(sql: Sql, facts: TubeFacts): Promise<Milestone[]> {
  const path = pathOf(facts);
  const boxes = await sql.all<{ id: string; sentAt: Time | null; receivedAt: Time | null }>(
    `select id, body ->> 'sentAt' as sentAt, body ->> 'receivedAt' as receivedAt from shipments where id in ${LIST}`,
    JSON.stringify(path.map(({ shipmentId }) => shipmentId)),
  );
  const ofPath = path.flatMap((tube, index): Milestone[] => {
    const box = boxes.find(({ id }) => id === tube.shipmentId);
    // 0.1.0 kept the time of arrival only on the box.
    const receivedAt =
      tube.receivedAt ?? (tube.status === 'Shipped' ? null : (box?.receivedAt ?? null));
    const hasEnded =
      tube.status === 'Processed' || tube.status === 'Invalid' || tube.disposedAt || tube.doNotTest;
    const goesOn = index === path.length - 1 && !hasEnded && !tube.reportedAt;
    const steps: Milestone[] = [
      { kind: 'sent', time: box?.sentAt ?? null, tube },
      { kind: 'received', time: receivedAt, tube },
      { kind: 'reported', time: tube.reportedAt, tube },
    ];
    const made: Milestone[] = tube.parentSampleId
      ? [{ kind: 'prepared', time: tube.collectedAt, tube }]
      : [];
    return [...made, ...steps.filter(({ time }) => time !== null || goesOn)];
  });
  return [{ kind: 'drawn', time: facts.record.drawnAt, tube: facts.record }, ...ofPath];
}
