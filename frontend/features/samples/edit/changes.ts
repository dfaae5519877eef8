// Between a tube and its edit form: what the form starts with, and what it really changes.
import {
  attempt,
  isSameValue,
  parseTemperature,
  parseText,
  parseVolume,
  Refusal,
} from '@csc/domain';
import type { Payload, Sample } from '@csc/domain';

export const EDITABLE = [
  'volumeMl',
  'collectedAt',
  'storageTempC',
  'comments',
  'expectedTubeId',
] as const;
export type Editable = (typeof EDITABLE)[number];
export type Typed = Record<Editable, string>;
export type Edits = Payload<'sample.edit'>['changes'];

const parsers = {
  volumeMl: parseVolume,
  collectedAt: (time: string) => time,
  storageTempC: parseTemperature,
  comments: (typed: string) => parseText(typed) || null,
  expectedTubeId: (id: string) => id || null,
};

export function typedFrom(tube: Sample): Typed {
  return {
    volumeMl: String(tube.volumeMl),
    collectedAt: tube.collectedAt,
    storageTempC: String(tube.storageTempC ?? ''),
    comments: tube.comments,
    expectedTubeId: tube.expectedTubeId ?? '',
  };
}

/** "2.50" over 2.5 is no change. Text that does not parse counts as one, so that its error shows. */
export function fieldsChanged(tube: Sample, typed: Typed): Editable[] {
  return EDITABLE.filter((field) => {
    const value = attempt(() => parsers[field](typed[field]));
    return value instanceof Refusal || !isSameValue(field, tube[field], value);
  });
}

export function editsOf(tube: Sample, typed: Typed): Edits {
  return Object.fromEntries(
    fieldsChanged(tube, typed).map((field) => [
      field,
      { from: tube[field] === '' ? null : tube[field], to: parsers[field](typed[field]) },
    ]),
  );
}
