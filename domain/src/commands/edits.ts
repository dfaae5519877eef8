// What all edits share: each field carries the value that its author saw.
import { codeKey } from '../codes';
import { inField, Refusal } from '../refusals';
import { instantOf, isTime, showTime } from '../times';
import { toAuditValue } from '../trail';

const FIELD_NAMES = {
  subjectNumber: 'subject number',
  qrCode: 'code',
  yearOfBirth: 'year of birth',
  volumeMl: 'volume',
  collectedAt: 'time',
  storageTempC: 'storage temperature',
  comments: 'comments',
  courierRef: 'courier reference',
  expectedTubeId: 'visit',
} as const;

export type EditableField = keyof typeof FIELD_NAMES;
type Value = string | number | null;

/** A time equals the same instant at another offset. */
export function isSameTime(one: Value, other: Value): boolean {
  const areTimes = isTime(String(one)) && isTime(String(other));
  return areTimes ? instantOf(String(one)) === instantOf(String(other)) : one === other;
}

/** Empty text equals no value. */
export function isSameValue(field: EditableField, one: Value, other: Value): boolean {
  if (field === 'collectedAt') return isSameTime(one, other);
  if (field === 'qrCode') return codeKey(String(one)) === codeKey(String(other));
  return toAuditValue(one) === toAuditValue(other);
}

/**
 * The cleaned new value of a field, or undefined if the edit asks for no change. Two people who
 * make the same change agree, so the second gets the present value, and an entry of their own.
 */
export function editedValue<Given extends Value, Clean extends Value>(
  field: EditableField,
  current: Value,
  change: { from: Given; to: Given } | null | undefined,
  clean: (value: Given) => Clean,
  shown: Value = field === 'collectedAt' ? showTime(String(current)) : toAuditValue(current),
): Clean | undefined {
  if (!change || isSameValue(field, change.from, change.to)) return undefined;
  const to = inField(field, () => clean(change.to));
  const isAlreadySo = isSameValue(field, current, to);
  if (isSameValue(field, change.from, current)) return isAlreadySo ? undefined : to;
  if (isAlreadySo) return current as Clean;
  throw new Refusal(
    'edit_stale',
    { field: FIELD_NAMES[field], current: shown ?? 'nothing' },
    field,
  );
}

export function checkSomethingChanged(...values: unknown[]): void {
  if (values.every((value) => value === undefined)) throw new Refusal('nothing_changed');
}
