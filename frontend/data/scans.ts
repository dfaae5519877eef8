// All that this phone knows of a scanned code.
import { codeKey, codeKeysOf, labelOf, Refusal, respell, World } from '@csc/domain';
import type { Reference, Tagged, View } from '@csc/domain';
import type { Sql } from './database/database';
import { holdersOf } from './database/read-records';
import { keptDrafts } from './drafts';
import { currentPayload } from './outbox/attention';
import { idsCreatedBy, itemsWhere } from './outbox/items';
import { codesIn } from './outbox/ways-out';

const REFUSED_WITH_CODE = `state in ('failed', 'waiting') and resolved_by is null
  and instr(replace(operation || coalesce(correction, ''), '-', ''), ?1)`;

/** A refused item or an unsaved draft may have put the same label on another tube or person. */
async function claimOn(sql: Sql, code: string, exceptId = ''): Promise<Refusal | null> {
  const key = codeKey(code);
  const [maybe] = await sql.all(
    `select 1 from outbox where ${REFUSED_WITH_CODE}
     union all select 1 from drafts where id <> ?2 and instr(replace(codes, '-', ''), ?1) limit 1`,
    key,
    exceptId,
  );
  if (!maybe) return null;
  const claims = (id: string, codes: readonly string[]): boolean =>
    id !== exceptId && codes.map(codeKey).includes(key);
  const refused = await itemsWhere(sql, REFUSED_WITH_CODE, key);
  if (refused.some((item) => claims(item.id, codesIn(currentPayload(item)))))
    return new Refusal('code_disputed', { code });
  const draft = (await keptDrafts(sql)).find(({ id, codes }) => claims(id, codes));
  return draft ? new Refusal('code_unsaved', { code, subject: draft.subjectNumber }) : null;
}

/** `exceptId` is the draft or refused item that the user is working on, whose own claim is none. */
export async function viewOfCode(
  sql: Sql,
  reference: Reference,
  code: string,
  exceptId?: string,
): Promise<Omit<View, 'siteId'>> {
  const key = codeKey(code);
  const holders = (await holdersOf(sql, [key])).filter((one) => codeKeysOf(one).includes(key));
  const ownIds = exceptId && holders.length > 1 ? await idsCreatedBy(sql, exceptId) : [];
  const owners: Tagged[] = holders.filter(
    (one) => !one.isSetAside && !ownIds.includes(one.record.id),
  );
  const world = new World(reference);
  for (const { entity, record } of owners) world.put({ entity, record } as Tagged);
  // A pull can bring the rival record before the server has seen this phone's.
  const obstacle =
    owners.length > 1 ? new Refusal('code_disputed', { code }) : await claimOn(sql, code, exceptId);
  return { world, local: { obstacle, setAside: holders.find((one) => one.isSetAside) } };
}

/** A typed code as its label most likely spells it, going by the tubes whose codes sort beside it. */
export async function spellingOf(sql: Sql, reference: Reference, code: string): Promise<string> {
  const label = labelOf(code, reference.studies);
  if (!label) return code;
  const beside = (side: string, order: string): string =>
    `select * from (select body ->> 'tubeQr' as code from samples
       where code_key ${side} ?1 order by code_key ${order} limit 1)`;
  const known = await sql.all<{ code: string }>(
    label.entity === 'sample'
      ? `${beside('>=', 'asc')} union all ${beside('<', 'desc')}`
      : `select body ->> 'qrCode' as code from subjects where id in
           (select subject_id from subject_keys where key >= ?1 limit 2)`,
    codeKey(label.entity === 'sample' ? code : label.prefix),
  );
  return respell(
    code,
    label,
    known.map((one) => one.code),
  );
}
