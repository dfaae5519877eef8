import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@csc/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { networks, onlyFor } from './networks';
import { collect, edit, newCode, pack, register, save, send, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();

/** Two phones that show one tube, and a backup of just that. */
async function backedUp() {
  const first = await phoneOf(clinic.staff);
  const subject = await register(first);
  const tube = await collect(first, subject);
  await first.sync();
  const second = await phoneOf(clinic.tech);
  return { first, second, subject, tube, restore: await server.backUp() };
}

const syncEach = async (...phones) => {
  for (const phone of phones) await phone.sync();
};
const onServer = async ({ sampleId }) =>
  (await clinic.feed()).samples.find(({ id }) => id === sampleId);
const invalidate = (phone, { sampleId }) =>
  save(phone, 'sample.invalidate', { sampleId, invalidReason: 'mislabelled' });

test('lost work goes up before what was built on it, and the phone says that the past changed', async () => {
  const { first, subject, restore } = await backedUp();
  const tube = await collect(first, subject);
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  await first.sync();
  await restore();
  await edit(first, tube, { volumeMl: { from: 4, to: 3 } });
  await first.sync();
  expect(first.status).toMatchObject({
    pending: 0,
    attention: 0,
    missing: 0,
    hasPastChanged: true,
  });
  expect(await onServer(tube)).toMatchObject({ volumeMl: 3 });
  expect((await clinic.feed()).auditEntries).toContainEqual(
    expect.objectContaining({ entity: 'trail', recordId: clinic.id }),
  );
  await first.site.sync.dismissChangedPast();
  expect((await first.restart()).status.hasPastChanged).toBe(false);
});

test('so does work that was accepted and lost before the phone had pulled it', async () => {
  const { first, tube, restore } = await backedUp();
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  first.network = onlyFor('/sync/changes', networks.offline);
  await first.sync();
  await restore();
  await edit(first, tube, { volumeMl: { from: 4, to: 3 } });
  await first.reconnect();
  await first.sync();
  expect(await onServer(tube)).toMatchObject({ volumeMl: 3 });
  expect(await first.outbox()).toEqual([]);
});

test('a colleague’s lost invalidation still shows, and stops the tube, until their phone sends it', async () => {
  const { first, second, tube, restore } = await backedUp();
  await invalidate(first, tube);
  await syncEach(first, second);
  await restore();
  await second.sync();
  expect(await second.shown('sample', tube.sampleId)).toMatchObject({
    sync: 'attention',
    record: { status: 'Invalid' },
  });
  expect((await second.history(tube.sampleId))[0]).toMatchObject({ state: 'lost' });
  await expect(pack(second, tube)).rejects.toMatchObject({ code: 'tube_invalid' });
  await syncEach(first, second);
  expect(await second.shown('sample', tube.sampleId)).toMatchObject({
    sync: 'synced',
    record: { status: 'Invalid' },
  });
});

/** It takes the first page of its feed for one of several, and loses its signal. */
function halfReading(phone) {
  phone.network = onlyFor('since=&', async (deliver) => {
    const answer = await deliver();
    phone.network = networks.offline;
    return Response.json({ ...(await answer.json()), hasMore: true }, { headers: answer.headers });
  });
  return phone;
}

test('nothing is rolled back while the feed is only half read again', async () => {
  const { first, second, tube, restore } = await backedUp();
  await invalidate(first, tube);
  await syncEach(first, second);
  await restore();
  await halfReading(second).sync();
  expect((await second.shown('sample', tube.sampleId)).record.status).toBe('Invalid');
});

test('two phones’ edits come back in their order, whichever phone is first', async () => {
  const { first, second, tube, restore } = await backedUp();
  for (const [phone, from] of [
    [first, 5],
    [second, 4],
    [first, 3],
  ] as const) {
    await edit(phone, tube, { volumeMl: { from, to: from - 1 } });
    await syncEach(phone, first, second);
  }
  await restore();
  await second.sync();
  expect(second.status).toMatchObject({ held: 1, missing: 1, attention: 0 });
  await syncEach(first, second, first, second);
  expect(await onServer(tube)).toMatchObject({ volumeMl: 2, version: 4 });
  for (const { status } of [first, second])
    expect(status).toMatchObject({ pending: 0, missing: 0, attention: 0 });
});

test('a label that was refused and replaced stays replaced, even if its rival is not back yet', async () => {
  const { first, second, subject, restore } = await backedUp();
  const { tubeQr } = await collect(first, subject);
  const relabelled = await collect(second, subject, { tubeQr });
  await syncEach(first, second);
  const newLabel = newCode('TUB-');
  await second.site.correct((await second.attention())[0].item.id, 'Relabelled', {
    tubeQr: newLabel,
  });
  await second.sync();
  await restore();
  await syncEach(second, first);
  expect(await onServer(relabelled)).toMatchObject({ tubeQr: newLabel });
  expect(first.status).toMatchObject({ pending: 0, attention: 0 });
});

test('if that phone is gone, one user decides for all, and the trail keeps what was lost', async () => {
  const { first, second, subject, tube, restore } = await backedUp();
  const third = await phoneOf(clinic.staff);
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  const later = await collect(first, subject);
  await syncEach(first, second, third);
  await restore();
  await third.sync();
  await third.access.closed();
  await third.signIn(clinic.staff);
  await second.sync();
  await second.site.giveUpLost([tube.sampleId, later.sampleId], 'That phone is gone');
  await syncEach(second, third);
  for (const phone of [second, third]) {
    expect(await phone.shown('sample', tube.sampleId)).toMatchObject({
      sync: 'synced',
      record: { volumeMl: 5 },
    });
    expect((await phone.shown('sample', later.sampleId)).sync).toBe('setAside');
  }
  expect((await (await clinic.colleague()).history(later.sampleId)).at(-1)).toMatchObject({
    reason: 'That phone is gone',
    oldValue: expect.stringContaining(later.tubeQr),
  });
});

test('what a colleague gave up needs attention when its phone returns, and can be put back', async () => {
  const { first, second, subject, restore } = await backedUp();
  const later = await collect(first, subject);
  await syncEach(first, second);
  await restore();
  await second.sync();
  await second.site.giveUpLost([later.sampleId], 'That phone is gone');
  await syncEach(second, first, first);
  expect(await onServer(later)).toBeUndefined();
  const [{ item }] = await first.attention();
  expect(item.lastError.code).toBe('given_up');

  await first.site.correct(item.id, 'Nobody recorded it again', {});
  await syncEach(first, second);
  expect(await onServer(later)).toMatchObject({ createdBy: clinic.staff.id });
  for (const phone of [first, second])
    expect((await phone.shown('sample', later.sampleId)).sync).toBe('synced');
});

test.each([
  [
    'corrected',
    'synced',
    (site, id) => site.correct(id, 'Relabelled', { tubeQr: newCode('TUB-') }),
  ],
  ['set aside', 'setAside', (site, id) => site.setAside(id, 'Recorded again')],
])('a colleague stops waiting for lost work that was refused and %s', async (_, sync, resolve) => {
  const { first, second, subject, restore } = await backedUp();
  const later = await collect(first, subject);
  await syncEach(first, second);
  await restore();
  const unaware = await phoneOf(clinic.tech);
  await collect(unaware, subject, { tubeQr: later.tubeQr });
  await syncEach(unaware, second, first);
  await resolve(first.site, (await first.attention())[0].item.id);
  await syncEach(first, second);
  expect(second.status.missing).toBe(0);
  expect((await second.shown('sample', later.sampleId)).sync).toBe(sync);
});

test('work keeps its order when an older dump is restored while the feed is read again', async () => {
  const { first, tube, restore: restoreOlder } = await backedUp();
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  await first.sync();
  const restoreNewer = await server.backUp('newer');
  await edit(first, tube, { volumeMl: { from: 4, to: 3 } });
  await first.sync();
  await restoreNewer();
  await halfReading(first).sync();
  await restoreOlder();
  await first.reconnect();
  expect(first.status).toMatchObject({ pending: 0, attention: 0 });
  expect(await onServer(tube)).toMatchObject({ volumeMl: 3 });
});

test('nothing is sent again that the right dump brings back after the wrong one', async () => {
  const { first, second, tube, restore: restoreWrong } = await backedUp();
  const box = await pack(second, tube);
  await syncEach(second, first);
  await send(first, box);
  await syncEach(first, second);
  const restoreRight = await server.backUp('newer');
  await restoreWrong();
  await first.sync();
  await restoreRight();
  await syncEach(first, first);
  expect(first.status).toMatchObject({ pending: 0, attention: 0, missing: 0 });
  expect(await onServer(tube)).toMatchObject({ status: 'Shipped' });
});

test('a phone that has moved to another site asks for someone of the first', async () => {
  const other = await server.addSite(randomUUID());
  const { first, tube, restore } = await backedUp();
  const needsOwnUser = async () => {
    await first.access.unsent.idle();
    return first.access.unsent.bySite.getState()[clinic.id].needsOwnUser;
  };
  await invalidate(first, tube);
  await first.signOut();
  await restore();
  await first.signIn(other.staff);
  expect(await needsOwnUser()).toBe(true);
  await first.signOut();
  await first.signIn(clinic.tech);
  expect(await needsOwnUser()).toBe(false);
  expect(await onServer(tube)).toMatchObject({ status: 'Invalid' });
});

test('a phone notices a past that was rewritten with new hashes', async () => {
  const { second } = await backedUp();
  server.wait(MINUTE_MS);
  await sql`set local session_replication_role = replica;
    update audit_entries set hash = sha256(hash); update chain_heads set hash = sha256(hash)`.execute(
    server.db,
  );
  await second.sync();
  expect(second.status).toMatchObject({ hasPastChanged: true, problem: null });
});

test('a sign-out that a clock set back has dated too early does not overtake work that waits', async () => {
  const { first, second, tube, restore } = await backedUp();
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  await syncEach(first, second);
  second.network = networks.offline;
  second.sleep(180 * MINUTE_MS);
  await edit(second, tube, { volumeMl: { from: 4, to: 3 } });
  second.clockErrorMs = -60 * MINUTE_MS;
  await second.signOut();
  second.network = networks.good;
  await second.signIn(clinic.tech);
  await restore();
  await second.signOut();
  await second.signIn(clinic.tech);
  await syncEach(first, second);
  expect(await onServer(tube)).toMatchObject({ volumeMl: 3 });
  expect(await second.outbox()).toEqual([]);
});
