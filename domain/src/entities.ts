// The one list of the kinds of record that sites share. The feed and both databases follow it.
import * as v from 'valibot';
import { SAMPLE, SHIPMENT, SUBJECT, type Shaped } from './records';

interface Kind<S extends v.GenericSchema, List extends string, Noun extends string> {
  readonly shape: S;
  /** Its list on the wire, and its table on the phone and the server. */
  readonly list: List;
  readonly noun: Noun;
  /** The sites that may see a record and its audit entries. They only ever grow. */
  readonly audience: (record: Shaped<S>) => string[];
  /** Every code that a record holds. Null for a kind that has no label. */
  readonly codes: ((record: Shaped<S>) => string[]) | null;
}

const kind = <S extends v.GenericSchema, const List extends string, const Noun extends string>(
  given: Kind<S, List, Noun>,
): Kind<S, List, Noun> => given;

/** In the order in which a feed lists them. */
export const KINDS = {
  subject: kind({
    shape: SUBJECT,
    list: 'subjects',
    noun: 'subject',
    audience: ({ siteId }) => [siteId],
    codes: ({ qrCode, formerCodes }) => [qrCode, ...formerCodes],
  }),
  shipment: kind({
    shape: SHIPMENT,
    list: 'shipments',
    noun: 'shipment',
    audience: ({ fromSiteId, toSiteId, sentAt }) =>
      sentAt ? [fromSiteId, toSiteId] : [fromSiteId],
    codes: ({ qrCode }) => [qrCode],
  }),
  sample: kind({
    shape: SAMPLE,
    list: 'samples',
    noun: 'tube',
    audience: ({ siteId, destinationSiteId }) =>
      destinationSiteId ? [siteId, destinationSiteId] : [siteId],
    codes: ({ tubeQr }) => [tubeQr],
  }),
};

export type Entity = keyof typeof KINDS;
export type Records = { [E in Entity]: Shaped<(typeof KINDS)[E]['shape']> };
export type Tagged = { [E in Entity]: { entity: E; record: Records[E] } }[Entity];
export type RecordList = (typeof KINDS)[Entity]['list'];

export const ENTITIES = Object.keys(KINDS) as Entity[];

/** An object with a value for each kind of record. */
export function perEntity<T>(valueOf: (entity: Entity) => T): Record<Entity, T> {
  return Object.fromEntries(ENTITIES.map((entity) => [entity, valueOf(entity)])) as Record<
    Entity,
    T
  >;
}

export function audienceOf({ entity, record }: Tagged): string[] {
  return KINDS[entity].audience(record as never);
}

export function codesOf({ entity, record }: Tagged): string[] {
  return KINDS[entity].codes?.(record as never) ?? [];
}

const DEFAULTS = perEntity((entity) =>
  Object.entries(v.getDefaults(KINDS[entity].shape)).filter(([, value]) => value !== undefined),
);

/** Parsed, which gives an object that engines copy and fill many times faster than a built one. */
const BLANKS = perEntity((entity) => {
  const fields = Object.keys(KINDS[entity].shape.entries).map((field) => [field, null]);
  return JSON.parse(JSON.stringify(Object.fromEntries([...fields, ...DEFAULTS[entity]])));
});

/** A body with the fields that it lacks, as a new one or one stored by an older version does. */
export function completed<E extends Entity>(entity: E, body: object): Records[E] {
  const isWhole = DEFAULTS[entity].every(([field]) => field in body);
  return isWhole ? (body as Records[E]) : Object.assign({ ...BLANKS[entity] }, body);
}

const DEFAULT_OF = perEntity((entity) => new Map<string, unknown>(DEFAULTS[entity]));

/** The reverse of `completed`, which halves a usual tube. */
export function withoutDefaults(entity: Entity, record: Records[Entity]): { id: string } {
  const [defaults, body] = [DEFAULT_OF[entity], {} as Record<string, unknown>];
  for (const field in record) {
    const value = record[field as keyof typeof record];
    if (value !== defaults.get(field)) body[field] = value;
  }
  return body as { id: string };
}
