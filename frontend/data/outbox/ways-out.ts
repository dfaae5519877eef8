// Which ways out fit a refused item, and the correction that each makes.
import { definitionOf, VOIDING_A_SIGNATURE } from '@csc/domain';
import type { CommandName, Fix, RefusalCode } from '@csc/domain';

export type Correction = Record<string, unknown>;

export type WayOut = 'samePerson' | 'correct' | 'tryAgain' | 'setAside';

/** Nothing that anyone does later can lift these. */
const FOR_GOOD: readonly RefusalCode[] = [
  'already_withdrawn',
  'subject_withdrawn',
  'already_revoked',
  'already_held',
  'already_drawn',
  'already_reported',
  'dose_recorded',
  'tube_disposed',
  'problem_changed',
  'tube_invalid',
  'tube_processed',
  'tube_shipped',
  'already_replaced',
  'parent_replaced',
  'shipment_not_open',
  'operation_id_reused',
  'operation_malformed',
  'not_correctable',
  'signature_missing',
];

/** `refusals` are all that the item has met: mending one can bring the next to light. */
export function fixesFor(name: CommandName, refusals: readonly RefusalCode[]): Fix[] {
  return [...new Set(refusals.flatMap((code) => definitionOf(name).fixes?.[code] ?? []))];
}

export function waysOut(name: CommandName, refusals: readonly RefusalCode[]): WayOut[] {
  const { signing, fixes } = definitionOf(name);
  const isUnsigned = signing && refusals.some((code) => VOIDING_A_SIGNATURE.includes(code));
  if (!fixes || isUnsigned || refusals.some((code) => FOR_GOOD.includes(code))) return ['setAside'];
  if (fixesFor(name, refusals).length === 0) return ['tryAgain', 'setAside'];
  if (name === 'subject.create') return ['samePerson', 'correct', 'setAside'];
  // The other side may give way: the other subject is renumbered, or the missing record arrives.
  const mayLift = refusals.some((code) => code !== 'code_taken' && code !== 'edit_stale');
  return mayLift ? ['correct', 'tryAgain', 'setAside'] : ['correct', 'setAside'];
}

type Changes = Record<string, { from: unknown; to: unknown }>;

export function timeFieldOf(payload: Correction): string {
  return 'children' in payload ? 'preparedAt' : 'collectedAt';
}

/** The value that a payload gives a field, whether it creates a record or edits one. */
export function enteredValue(payload: Correction, field: string): unknown {
  return payload.changes ? (payload.changes as Changes)[field]?.to : payload[field];
}

export function withValue(payload: Correction, field: string, value: unknown): Correction {
  const changes = payload.changes as Changes | undefined;
  return changes
    ? { changes: { ...changes, [field]: { ...changes[field], to: value } } }
    : { [field]: value };
}

/** The codes that a payload gives to records. */
export function codesIn(payload: Correction): string[] {
  const children = payload.children as { tubeQr: string }[] | undefined;
  if (children) return children.map(({ tubeQr }) => tubeQr);
  return [payload.tubeQr ?? enteredValue(payload, 'qrCode') ?? []].flat() as string[];
}

/** `index` counts in `codesIn`. */
export function withCode(payload: Correction, index: number, code: string): Correction {
  const children = payload.children as object[] | undefined;
  if (!children) return withValue(payload, 'tubeQr' in payload ? 'tubeQr' : 'qrCode', code);
  return {
    children: children.map((child, at) => (at === index ? { ...child, tubeQr: code } : child)),
  };
}

export function withTyped(payload: Correction, codes: readonly string[]): Correction {
  const earlier = (payload.manualEntry ?? []) as string[];
  return codes.length > 0 ? { manualEntry: [...earlier, ...codes] } : {};
}

export function overCurrent(payload: Correction, current: object): Correction {
  const changes = Object.entries(payload.changes as Changes).map(([field, { to }]) => [
    field,
    { from: Object(current)[field], to },
  ]);
  return { changes: Object.fromEntries(changes) };
}
