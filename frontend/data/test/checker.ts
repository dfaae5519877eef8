// The promises that must hold once every phone has synced.
import { applyEntry, codeKeysOf, ENTITIES, KINDS, subjectNumberKey } from '@csc/domain';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { shownRecords } from '../database/read-records';
import type { Phone } from './phone';
import type { TestServer, TestSite } from './server';

/** An action that a phone told its user was saved. */
export interface SavedAction {
  id: string;
  name: string;
  payload: Record<string, unknown>;
  userId: string;
  phone: Phone;
}

const entriesFor = (feed, id) => feed.auditEntries.filter(({ recordId }) => recordId === id);

const recordsIn = (lists) =>
  ENTITIES.flatMap((entity) => lists[KINDS[entity].list].map((record) => ({ entity, record })));

/** A shipped record is in the feeds of two sites, and counts once. */
export function joinFeeds(feeds) {
  const join = (table) => [
    ...new Map(feeds.flatMap((feed) => feed[table]).map((record) => [record.id, record])).values(),
  ];
  const [subjects, samples, shipments, auditEntries] = [
    'subjects',
    'samples',
    'shipments',
    'auditEntries',
  ].map(join);
  return { subjects, samples, shipments, auditEntries };
}

export function checkServer(feeds) {
  const all = joinFeeds(feeds);
  const keys = [...recordsIn(all).flatMap(codeKeysOf), ...all.subjects.map(subjectNumberKey)];
  expect(keys, 'a code or number used twice').toEqual([...new Set(keys)]);
  for (const feed of feeds)
    for (const { record } of recordsIn(feed)) {
      const rebuilt = entriesFor(feed, record.id).reduce(applyEntry, undefined);
      expect(rebuilt, 'a change without its audit entry').toEqual(record);
    }
  for (const { subjectId, subjectNumber } of feeds.flatMap(({ samples }) => samples))
    expect(all.subjects, 'a tube under a wrong number').toContainEqual(
      expect.objectContaining({ id: subjectId, subjectNumber }),
    );
}

async function checkPhone(phone: Phone, feed) {
  expect(phone.status, 'a phone that cannot finish').toMatchObject({
    pending: 0,
    missing: 0,
    problem: null,
  });
  for (const entity of ENTITIES) {
    const shown = await phone.site.read((sql) => shownRecords(sql, entity, ''));
    const onServer = new Map(feed[KINDS[entity].list].map((record) => [record.id, record]));
    // A record that only the phone has must be flagged.
    const unflagged = shown.filter(
      ({ record, sync }) => onServer.has(record.id) || !['attention', 'setAside'].includes(sync),
    );
    const onPhone = new Map(unflagged.map(({ record }) => [record.id, record]));
    expect(onPhone, 'a phone that disagrees with the server').toEqual(onServer);
    for (const id of onPhone.keys()) {
      const history = (await phone.history(id)).filter(
        ({ state }) => state !== 'refused' && state !== 'lost',
      );
      const sent = history.filter(({ state, refusal }) => state === 'confirmed' || !refusal);
      expect(sent.map(({ entry }) => entry).reverse(), 'a history that differs').toEqual(
        entriesFor(feed, id),
      );
    }
  }
}

function fateOf(action: SavedAction, feed, { resolutionId, wasRefused }, flaggedIds: Set<string>) {
  // An invalidation that lost to a send leaves a warning, although it is refused.
  const isWarning = ({ field }) =>
    action.name === 'sample.invalidate' && (field === 'lateInvalidation' || field === 'causes');
  const effectOf = (id) =>
    feed.auditEntries.filter(
      (entry) =>
        entry.operationId === id &&
        entry.action !== 'resolve' &&
        (!isWarning(entry) || (id === action.id && !wasRefused)),
    );
  const fates = {
    accepted: effectOf(action.id).length > 0,
    corrected: effectOf(resolutionId).length > 0,
    setAside: entriesFor(feed, action.id).some(({ note }) => note === 'set aside'),
    attention: flaggedIds.has(action.id),
  };
  const met = Object.keys(fates).filter((fate) => fates[fate]);
  expect(met, `an action lost or doubled: ${action.name} ${action.id}`).toHaveLength(1);
  for (const { userId } of [...effectOf(action.id), ...effectOf(resolutionId)])
    expect(userId, 'an entry under the wrong user').toBe(action.userId);
  const tube = feed.samples.find(({ id }) => id === action.payload.sampleId);
  if (action.name === 'sample.collect' && tube) {
    const move = entriesFor(feed, tube.id).find(({ field }) => field === 'subjectId');
    expect(tube.subjectId, 'a tube moved to another subject without a trace').toBe(
      move?.newValue ?? action.payload.subjectId,
    );
  }
  return met[0];
}

/** Says what became of the actions that were saved on one site's phones. */
export async function checkSite(
  server: TestServer,
  { site, phones }: { site: TestSite; phones: Phone[] },
  feed,
  saved: SavedAction[],
) {
  const flagged = (await Promise.all(phones.map((phone) => phone.attention()))).flat();
  const flaggedIds = new Set(
    flagged.flatMap(({ item, dependents }) => [item, ...dependents].map(({ id }) => id)),
  );
  const { rows } = await sql<{ id: string }>`
    select id, resolved_by as "resolutionId", result is not null as "wasRefused" from operations where site_id = ${site.id}`.execute(
    server.db,
  );
  const resolutions = new Map(rows.map((row) => [row.id, row]));

  const outcome = { accepted: 0, corrected: 0, setAside: 0, attention: 0 };
  for (const action of saved.filter(({ phone }) => phones.includes(phone)))
    outcome[fateOf(action, feed, resolutions.get(action.id) ?? {}, flaggedIds)]++;
  for (const phone of phones) await checkPhone(phone, feed);
  // A refused send is flagged too, although it was never saved.
  return { ...outcome, attention: flaggedIds.size };
}

/** It depends on whether the tube's record or the receipt came first. `checkCustody` tests both. */
function withoutStrayMark({ foundAtSiteId, ...record }) {
  return { ...record, problem: record.problem === 'stray' ? null : record.problem };
}

/** One site cannot order its work against what it cannot see of another's, so versions and the order of causes may differ. */
function outcomeOf(feeds) {
  const { auditEntries, ...lists } = joinFeeds(feeds);
  const actions = auditEntries
    .filter(
      ({ entity, field }) => entity !== 'user' && entity !== 'trail' && field !== 'foundAtSiteId',
    )
    .map(({ operationId, userId, action, correctedTime }) => {
      // A call is first dated by its arrival, and then by the moment at which it was made.
      const isCall = action === 'send' || action === 'receive';
      return `${operationId} ${userId} ${isCall || correctedTime}`;
    });
  const records = recordsIn(lists).map(
    ({ record: { version, updatedAt, sentAt, receivedAt, ...rest } }) => [
      rest.id,
      { ...withoutStrayMark(rest), causes: new Set(rest.causes) },
    ],
  );
  return { actions: [...new Set(actions)].sort(), records: Object.fromEntries(records) };
}

/** Gives the number of entries that the server has stored anew. */
export function checkRestored(before, after) {
  expect(outcomeOf(after), 'a change that did not come back as it was').toEqual(outcomeOf(before));
  const stampsIn = (feeds) =>
    joinFeeds(feeds)
      .auditEntries.filter(({ entity }) => entity in KINDS)
      .map(({ id, serverTime }) => id + serverTime);
  const kept = new Set(stampsIn(before));
  return stampsIn(after).filter((stamp) => !kept.has(stamp)).length;
}
