// SQL that words the trail's values for a reader: names and codes in place of ids and JSON.
import { ENTITIES, KINDS } from '@csc/domain';

const OWN_WORDS: Record<string, string> = {
  tubeQr: 'code',
  qrCode: 'code',
  volumeMl: 'volume (mL)',
  storageTempC: 'storage (°C)',
  parentSampleId: 'parent tube',
  replacesSampleId: 'replaces',
  replacedBySampleId: 'replaced by',
  origin: 'original draw',
  fromSiteId: 'from',
  toSiteId: 'to',
  destinationSiteId: 'destination',
  display_name: 'name',
  site_id: 'site',
};

const WORDS = {
  ...Object.fromEntries(
    ENTITIES.flatMap((entity) => Object.keys(KINDS[entity].shape.entries)).map((field) => [
      field,
      field.replace(/Id$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`),
    ]),
  ),
  ...OWN_WORDS,
};

/** Other fields of the same entry, or other columns, say the same in words. */
const SAID_ELSEWHERE = `'subjectId', 'expectedTubeId', 'signature'`;

export const wordsFor = (field: string): string =>
  `coalesce('${JSON.stringify(WORDS)}'::jsonb ->> ${field}, replace(${field}, '_', ' '))`;

/** A function could not do this: it would read the tables with its caller's rights. */
export function plainValue(field: string, value: string): string {
  const nameIn = (table: string, name: string, id = value): string =>
    `(select ${name} from public.${table} named where named.id = ${id})`;
  const each = (words: string): string =>
    `(select string_agg(${words}, ', ') from json_array_elements(${value}::json) item)`;
  const typeOfItem = nameIn('sample_types', 'name', `item->>'sampleTypeId'`);
  return `case
    when ${value} is null or ${value} = '[]' then null
    when ${field} = 'studyId' then coalesce(${nameIn('studies', 'code')}, ${value})
    when ${field} in ('siteId', 'fromSiteId', 'toSiteId', 'destinationSiteId', 'foundAtSiteId', 'site_id')
      then coalesce(${nameIn('sites', 'name')}, ${value})
    when ${field} = 'sampleTypeId' then coalesce(${nameIn('sample_types', 'name')}, ${value})
    when ${field} in ('scannedBy', 'receivedBy') then coalesce(${nameIn('users', 'display_name')}, ${value})
    when ${field} in ('parentSampleId', 'replacesSampleId', 'replacedBySampleId')
      then coalesce(${nameIn('samples', `body->>'tubeQr'`, `console_parts.as_uuid(${value})`)}, ${value})
    when ${field} in ('shipmentId', 'leftInShipmentId')
      then coalesce(${nameIn('shipments', `body->>'qrCode'`, `console_parts.as_uuid(${value})`)}, ${value})
    when ${field} = 'origin' then ${value}::json->>'tubeQr'
    when ${field} in ('formerCodes', 'unexpectedCodes') then ${each(`item #>> '{}'`)}
    when ${field} = 'causes' then ${each(`concat_ws(': ', item->>'kind', item->>'reason')`)}
    when ${field} = 'doses' then ${each(`concat_ws(' at ', item->>'visit', item->>'dosedAt')`)}
    when ${field} = 'missedDraws'
      then ${each(`concat_ws(' ', item->>'visit', item->>'timepoint', ${typeOfItem})`)}
    else ${value} end`;
}

/** "code: TUB-000001O; sample type: Blood draw", from a JSON object. What is empty is left out. */
export function plainFields(object: string, { withoutFalse = false } = {}): string {
  return `(select string_agg(${wordsFor('given.key')} || ': ' || ${plainValue('given.key', 'given.value')}, '; ')
    from json_each_text(${object}) given
    where given.value <> '' and given.key not in (${SAID_ELSEWHERE})
      ${withoutFalse ? `and (given.value <> 'false' or given.key in ('comments', 'subjectNumber'))` : ''})`;
}

export const plainValues = String.raw`
create function console_parts.as_uuid(given text) returns uuid language sql immutable
  return case when given like '________-____-____-____-____________'
    and translate(given, '0123456789abcdef', '') = '----' then given::uuid end;
`;
