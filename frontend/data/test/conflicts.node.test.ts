import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@csc/domain';
import { describe, expect, test } from 'vitest';
import { currentPayload } from '../outbox/attention';
import { overCurrent, withCode } from '../outbox/ways-out';
import { networks, onlyFor } from './networks';
import { collect, edit, newCode, pack, prepare, register, save, send, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();

const onlyRefused = async (phone) => {
  const [found, ...others] = await phone.attention();
  expect(others).toEqual([]);
  return found;
};

/** Two phones, each showing one synced tube. */
async function sharedTube() {
  const first = await phoneOf(clinic.staff);
  const subject = await register(first);
  const tube = await collect(first, subject);
  await first.sync();
  return { first, second: await phoneOf(clinic.tech), subject, tube };
}

describe('two offline phones register one participant', () => {
  async function morning(sameCard = true) {
    const [first, second] = [await phoneOf(clinic.staff), await phoneOf(clinic.tech)];
    const real = await register(first);
    const { subjectNumber, qrCode } = real;
    const twin = await register(second, sameCard ? { subjectNumber, qrCode } : { qrCode });
    const [tube, other] = [await collect(second, twin), await collect(second, twin)];
    const [child] = (await prepare(second, tube)).children;
    await first.sync();
    await second.sync();
    return { first, second, real, twin, tube, other, child, ...(await onlyRefused(second)) };
  }

  test('the tubes wait on the refused subject, and cannot be prepared or shipped', async () => {
    const { second, item, dependents, twin, other } = await morning();
    expect(item.lastError.code).toBe('code_taken');
    expect(dependents).toHaveLength(3);
    const drawnLater = await collect(second, twin);
    for (const tube of [other, drawnLater]) {
      await expect(prepare(second, tube)).rejects.toMatchObject({ code: 'needs_attention' });
      await expect(pack(second, tube)).rejects.toMatchObject({ code: 'needs_attention' });
    }
  });

  test('"same person" ends them on the one subject, credited to their collector', async () => {
    const { second, item, real, twin, tube } = await morning();
    await second.signOut();
    await second.signIn(clinic.staff);
    await second.site.mergeIntoSubject(item.id, 'Same person', { subjectId: real.subjectId });
    await second.sync();

    const { subjects, samples, auditEntries } = await clinic.feed();
    expect(subjects).toHaveLength(1);
    const credited = { subjectId: real.subjectId, createdBy: clinic.tech.id };
    expect(samples).toMatchObject([credited, credited, credited]);
    expect(auditEntries).toContainEqual(
      expect.objectContaining({
        recordId: tube.sampleId,
        action: 'resolve',
        userId: clinic.staff.id,
        oldValue: twin.subjectId,
        newValue: real.subjectId,
        reason: 'Same person',
      }),
    );
    expect(second.status).toMatchObject({ pending: 0, attention: 0 });
  });

  test('tubes prepared from them show the right subject at once, before any sync', async () => {
    const { second, item, real, child } = await morning(false);
    await second.site.mergeIntoSubject(item.id, 'Same person', { subjectId: real.subjectId });
    expect(await second.shown('sample', child.sampleId)).toMatchObject({
      record: { subjectId: real.subjectId, subjectNumber: real.subjectNumber },
    });
  });

  test('a different person gets a new number and card, which their tubes show at once', async () => {
    const { second, item, twin, child } = await morning();
    const fresh = { subjectNumber: twin.subjectId, qrCode: newCode('SUB-') };
    await expect(second.site.correct(item.id, 'Other', { qrCode: fresh.qrCode })).rejects.toThrow(
      'already used in this study',
    );
    await second.site.correct(item.id, 'Another person', fresh);
    const theirs = { subjectId: twin.subjectId, subjectNumber: fresh.subjectNumber };
    expect((await second.shown('sample', child.sampleId)).record).toMatchObject(theirs);
    await second.sync();
    expect((await clinic.feed()).samples).toMatchObject([theirs, theirs, theirs]);
  });

  test('the tubes cannot go to a subject that the server does not have', async () => {
    const { second, item } = await morning();
    const { subjectId } = await register(second);
    await expect(
      second.site.mergeIntoSubject(item.id, 'Same', { subjectId }),
    ).rejects.toMatchObject({
      code: 'subject_unconfirmed',
    });
  });

  test('a tube with a problem of its own keeps its new subject until that is mended', async () => {
    const { first, second, item, real, twin } = await morning();
    const { tubeQr } = await collect(first, real);
    const clash = await collect(second, twin, { tubeQr });
    await first.sync();
    await second.sync();
    await second.site.mergeIntoSubject(item.id, 'Same person', { subjectId: real.subjectId });
    await second.sync();
    const left = (await onlyRefused(second)).item;
    expect(left.lastError.code).toBe('code_taken');

    await second.site.correct(left.id, 'Relabelled', { tubeQr: newCode('TUB-') });
    await second.sync();
    expect(await second.shown('sample', clash.sampleId)).toMatchObject({
      sync: 'synced',
      record: { subjectId: real.subjectId },
    });
  });

  test('setting it aside takes what waits on it along, and the server keeps it all', async () => {
    const { second, item, tube } = await morning();
    await second.site.setAside(item.id, 'Entered twice');
    await second.sync();
    expect((await second.shown('sample', tube.sampleId)).sync).toBe('setAside');
    const { samples, auditEntries } = await clinic.feed();
    expect(samples).toEqual([]);
    expect(auditEntries.filter(({ note }) => note === 'set aside')).toHaveLength(4);
    expect(second.status.attention).toBe(0);
  });
});

test('Poison item: when the second of five items is refused, the other four sync', async () => {
  const { first, second, subject } = await sharedTube();
  const { tubeQr } = await collect(first, subject);
  await first.sync();
  for (const fields of [{}, { tubeQr }, {}, {}, {}]) await collect(second, subject, fields);
  await second.sync();
  expect(second.status).toMatchObject({ pending: 0, attention: 1 });
  expect((await clinic.feed()).samples).toHaveLength(2 + 4);
});

test('a new code that turns out to be taken too hands the item back, to be mended again', async () => {
  const { first, second, subject, tube } = await sharedTube();
  const [taken, alsoTaken] = [await collect(first, subject), newCode('TUB-')];
  await first.sync();
  const { children } = await prepare(second, tube, taken.tubeQr);
  await second.sync();
  await collect(first, subject, { tubeQr: alsoTaken });
  await first.sync();

  for (const code of [alsoTaken, newCode('TUB-')]) {
    const { item } = await onlyRefused(second);
    await second.site.correct(item.id, 'Relabelled', withCode(currentPayload(item), 0, code));
    await second.sync();
  }
  expect(await second.shown('sample', children[0].sampleId)).toMatchObject({ sync: 'synced' });
});

test('edits of different fields merge', async () => {
  const { first, second, tube } = await sharedTube();
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  await edit(second, tube, { comments: { from: '', to: 'Slow draw' } });
  await first.sync();
  await second.sync();
  const { record } = await second.shown('sample', tube.sampleId);
  expect(record).toMatchObject({ volumeMl: 4, comments: 'Slow draw' });
});

test('a stale edit returns to the server’s value, stays in the history, and can be made again', async () => {
  const { first, second, tube } = await sharedTube();
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  await edit(second, tube, { volumeMl: { from: 5, to: 3 } });
  await first.sync();
  await second.sync();
  const { record, sync } = await second.shown('sample', tube.sampleId);
  expect([record.volumeMl, sync]).toEqual([4, 'attention']);
  expect((await second.history(tube.sampleId))[0]).toMatchObject({ state: 'refused' });

  const { item } = await onlyRefused(second);
  await second.site.correct(item.id, 'Measured', overCurrent(currentPayload(item), record));
  await second.sync();
  expect((await clinic.feed()).auditEntries).toContainEqual(
    expect.objectContaining({ oldValue: '4', newValue: '3', userId: clinic.tech.id }),
  );
});

test('a pull keeps an edit that was saved while it travelled', async () => {
  const { first, second, tube } = await sharedTube();
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  await first.sync();
  second.network = onlyFor('/sync/changes', async (deliver) => {
    await edit(second, tube, { comments: { from: '', to: 'Slow draw' } });
    return deliver();
  });
  await second.sync();
  expect(await second.shown('sample', tube.sampleId)).toMatchObject({
    sync: 'pending',
    record: { volumeMl: 4, comments: 'Slow draw' },
  });
});

test('a tube drawn before a withdrawal elsewhere is accepted, and one drawn after is not', async () => {
  const { first, second, subject } = await sharedTube();
  await collect(second, subject);
  server.wait(MINUTE_MS);
  await save(first, 'subject.withdraw', { subjectId: subject.subjectId, reason: 'Consent' });
  await first.sync();
  server.wait(HOUR_MS);
  const late = await collect(second, subject);
  await second.sync();
  expect((await onlyRefused(second)).item).toMatchObject({
    recordId: late.sampleId,
    lastError: { code: 'subject_withdrawn' },
  });
});

test('an invalidation that lost to a send warns the tube, and can be set aside', async () => {
  const { first, second, tube } = await sharedTube();
  await save(second, 'sample.invalidate', { sampleId: tube.sampleId, invalidReason: 'spilled' });
  await send(first, await pack(first, tube));
  await second.sync();
  await second.site.setAside((await onlyRefused(second)).item.id, 'Told the lab');
  await second.sync();
  expect(await second.shown('sample', tube.sampleId)).toMatchObject({
    sync: 'synced',
    record: { status: 'Shipped', lateInvalidation: 'spilled' },
  });
});

test('a send that another phone beat needs attention, and can be set aside', async () => {
  const { first, second, tube } = await sharedTube();
  const shipment = await pack(first, tube);
  await first.sync();
  second.network = onlyFor('/send', (deliver) => send(first, shipment).then(deliver));
  await expect(send(second, shipment)).rejects.toMatchObject({ code: 'shipment_not_open' });
  await second.site.setAside((await onlyRefused(second)).item.id, 'Already sent');
  await second.sync();
  expect(second.status).toMatchObject({ pending: 0, attention: 0 });
});

test('a send whose answer is lost happens once, and the next sync shows it', async () => {
  const { first, tube } = await sharedTube();
  const shipment = await pack(first, tube);
  first.network = onlyFor('/send', networks.losingAnswers);
  expect(await send(first, shipment)).toBe('unanswered');
  await first.reconnect();
  const history = await first.history(shipment.shipmentId);
  expect(history.map(({ entry }) => entry.action)).toEqual(['send', 'create']);
});

test('a removal that the server decides otherwise still settles, and the tube shows as Invalid', async () => {
  const { first, second, tube } = await sharedTube();
  const packing = await pack(first, tube);
  await first.sync();
  await second.sync();
  await save(first, 'sample.invalidate', { sampleId: tube.sampleId, invalidReason: 'spilled' });
  await first.sync();
  await save(second, 'shipment.remove', packing);
  await second.sync();
  expect(second.status).toMatchObject({ pending: 0, attention: 0 });
  expect((await second.shown('sample', tube.sampleId)).record).toMatchObject({
    status: 'Invalid',
    leftInShipmentId: null,
  });
});

test('a refused packing leaves the list even if no pull follows, and accepted work stays', async () => {
  const { first, second, subject, tube } = await sharedTube();
  const box = { shipmentId: randomUUID() };
  await save(second, 'shipment.create', { ...box, toSiteId: 'central-lab' });
  await second.sync();
  await first.sync();
  await save(first, 'shipment.cancel', box);
  await first.sync();

  const unsent = await collect(second, subject);
  for (const { sampleId } of [tube, unsent]) {
    await edit(second, { sampleId }, { volumeMl: { from: 5, to: 4 } });
    await save(second, 'shipment.add', { ...box, sampleId });
  }
  second.network = onlyFor('/sync/changes', networks.offline);
  await second.sync();
  for (const { sampleId } of [tube, unsent])
    expect(await second.shown('sample', sampleId)).toMatchObject({
      sync: 'attention',
      record: { status: 'Collected', shipmentId: null, volumeMl: 4 },
    });
});
