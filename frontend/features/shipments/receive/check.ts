// A box as far as it has been checked, and the receipt that it makes.
import { whyNotSign } from '@csc/domain';
import type { Condition, Payload, Sample, Shipment, Time } from '@csc/domain';
import type { Scan } from '@/shared/scanner/scanning';
import { typedCodes } from '@/shared/scanner/typedCodes';

export interface Mark {
  readonly scan?: Scan;
  readonly condition: Condition;
  readonly note?: string;
  readonly isToHold?: boolean;
}

export interface Check {
  readonly scan: Scan;
  /** By the tube's id. */
  readonly marks: Readonly<Record<string, Mark>>;
  /** Codes that were in the box and not on its list. */
  readonly unlisted: readonly Scan[];
  readonly arrivedAt: Time;
  readonly note: string;
}

export const checkKeyOf = (shipmentId: string): string => `receipt ${shipmentId}`;

/** A tube that is scanned after all is not missing. */
export function withScan(check: Check, id: string, scan: Scan): Check {
  const mark = check.marks[id];
  const kept = mark && mark.condition !== 'missing' ? mark : { condition: 'ok' as const };
  return withMarks(check, [id], { ...kept, scan });
}

export function withMarks(check: Check, ids: readonly string[], mark: Mark): Check {
  const given = mark.condition === 'missing' && mark.scan ? { ...mark, scan: undefined } : mark;
  return {
    ...check,
    marks: { ...check.marks, ...Object.fromEntries(ids.map((id) => [id, given])) },
  };
}

/** Takes back a mark that was given to many tubes at once, from those that still have it. */
export function without(check: Check, given: Mark): Check {
  const marks = Object.entries(check.marks).filter(([, mark]) => mark !== given);
  return { ...check, marks: Object.fromEntries(marks) };
}

/** Once any tube is scanned, the rest cannot be taken for granted. */
export function uncheckedIn({ marks }: Check, tubes: readonly Sample[]): Sample[] {
  return Object.values(marks).some(({ scan }) => scan) ? tubes.filter(({ id }) => !marks[id]) : [];
}

/** What is amiss comes first, then what has yet to be checked, and last what is sound. */
export function inOrderOfNeed({ marks }: Check, tubes: readonly Sample[]): Sample[] {
  const rankOf = ({ id, doNotTest, parentInvalid }: Sample): number => {
    const mark = marks[id];
    if (doNotTest || parentInvalid || (mark && mark.condition !== 'ok')) return 0;
    return mark ? 2 : 1;
  };
  return [0, 1, 2].flatMap((rank) => tubes.filter((tube) => rankOf(tube) === rank));
}

/** Those that are marked for a hold which this site has yet to sign. */
export function toHoldIn(
  marks: Check['marks'],
  tubes: readonly Sample[],
  siteId: string,
): Sample[] {
  return tubes.filter((tube) => marks[tube.id]?.isToHold && !whyNotSign('hold', tube, siteId));
}

export function receiptOf(
  check: Check,
  shipmentId: string,
  tubes: readonly Sample[],
): Payload<'shipment.receive'> {
  const { scan, unlisted, arrivedAt, note } = check;
  const marks = Object.entries(check.marks);
  return {
    shipmentId,
    sampleIds: tubes.map(({ id }) => id),
    scannedIds: marks.filter(([, mark]) => mark.scan).map(([id]) => id),
    exceptions: marks
      .filter(([, mark]) => !mark.scan || mark.condition !== 'ok' || mark.note)
      .map(([sampleId, mark]) => ({ sampleId, condition: mark.condition, note: mark.note })),
    unexpectedCodes: unlisted.map(({ code }) => code),
    arrivedAt,
    note,
    manualEntry: typedCodes(scan, ...unlisted, ...marks.map(([, mark]) => mark.scan)),
  };
}

/** True if a colleague confirmed the box first, without something that was found here. */
export function isLeftOutOf(check: Check, shipment: Shipment, tubes: readonly Sample[]): boolean {
  const differs = ({ id, receiptCondition, receiptNote }: Sample): boolean => {
    const { condition = receiptCondition, note = '' } = check.marks[id] ?? {};
    return condition !== receiptCondition || (note.trim() !== '' && note.trim() !== receiptNote);
  };
  return (
    (check.note.trim() !== '' && check.note.trim() !== shipment.receiptNote) ||
    tubes.some(differs) ||
    (check.unlisted.length > 0 && shipment.receivedAt !== check.arrivedAt)
  );
}
