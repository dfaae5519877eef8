import { MINUTE_MS } from '@csc/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { networks, onlyFor } from './networks';
import { collect, edit, newCode, pack, register, save, useClinic } from './stories';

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

test('nothing is rolled back while the feed is only half read again', async () => {
  const { first, second, tube, restore } = await backedUp();
  await invalidate(first, tube);
  await syncEach(first, second);
  await restore();
  second.network = onlyFor('since=&', async (deliver) => {
    const answer = await deliver();
    second.network = networks.offline;
    return Response.json({ ...(await answer.json()), hasMore: true }, { headers: answer.headers });
  });
  await second.sync();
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
  expect((await clinic.feed()).auditEntries.at(-1)).toMatchObject({
    reason: 'That phone is gone',
    oldValue: expect.stringContaining(later.tubeQr),
  });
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
