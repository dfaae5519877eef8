import { asActiveSubject, asRecord, MOST_OPERATIONS } from '@csc/domain';
import { expect, test } from 'vitest';
import { networks, onlyFor } from './networks';
import { collect, edit, newCode, prepare, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();
const asTube = asRecord('sample');

/** A phone that has had only the first item of its feed, and can ask the server anything else. */
async function newPhone() {
  const phone = await phoneOf(null);
  let letRestThrough;
  const rest = new Promise((resolve) => (letRestThrough = resolve));
  phone.network = async (deliver, url, init) => {
    if (url.includes('since=&')) return server.fetch(url.replace(/limit=\d+/, 'limit=1'), init);
    const answer = await deliver();
    if (url.includes('/sync/changes')) await rest;
    return answer;
  };
  await phone.access.signIn(clinic.tech.email, server.password);
  const syncing = phone.sync();
  await expect.poll(() => phone.status.progress, { timeout: 10_000 }).not.toBeNull();
  return { phone, finish: () => (letRestThrough(), syncing) };
}

test('at a large site, the newest subject and tube can be worked on before the feed reaches them', async () => {
  const colleague = await clinic.colleague();
  const { subjectId } = await colleague.collect();
  for (const operationOf of [() => colleague.registration(), () => colleague.collection(subjectId)])
    await colleague.push(...Array.from({ length: MOST_OPERATIONS }, operationOf));
  const tube = await colleague.collect();

  const { phone, finish } = await newPhone();
  const counts = () =>
    phone.onDisk('select count(*) as n from subjects union all select count(*) from samples');
  await expect.poll(counts, { timeout: 60_000 }).toEqual([{ n: 1002 }, { n: 1002 }]);
  await collect(phone, tube);
  await edit(phone, tube, { volumeMl: { from: 5, to: 4 } });
  await prepare(phone, tube);
  expect(phone.status.lastSyncAt).toBeNull();

  await finish();
  expect(await phone.shown('sample', tube.sampleId)).toMatchObject({
    sync: 'synced',
    record: { volumeMl: 4, status: 'Processed' },
  });
  expect(await phone.outbox()).toEqual([]);
  expect((await phone.history(tube.sampleId)).map(({ state }) => state)).toEqual(
    Array(3).fill('confirmed'),
  );
});

test('a scanned code is looked up, and one that nobody has is not called unknown until the feed is whole', async () => {
  const colleague = await clinic.colleague();
  const subject = await colleague.save(colleague.registration());
  const tube = await colleague.collect();
  const { phone, finish } = await newPhone();
  expect(await phone.site.scan(subject.qrCode, asActiveSubject)).toMatchObject({
    id: subject.subjectId,
  });
  expect(await phone.site.scan(tube.tubeQr, asTube)).toMatchObject({ id: tube.sampleId });
  await expect(collect(phone, subject, { tubeQr: tube.tubeQr })).rejects.toMatchObject({
    code: 'code_taken',
  });
  expect(await phone.site.scan(newCode('TUB-'), asTube)).toMatchObject({ code: 'site_incomplete' });
  await finish();
  expect(await phone.site.scan(newCode('TUB-'), asTube)).toMatchObject({ code: 'tube_unknown' });
});

test('a look-up brings a colleague’s change, under the phone’s own work', async () => {
  const colleague = await clinic.colleague();
  const tube = await colleague.collect();
  const { phone, finish } = await newPhone();
  await phone.site.scan(tube.tubeQr, asTube);
  await edit(phone, tube, { volumeMl: { from: 5, to: 4 } });
  await colleague.save(colleague.edit(tube.sampleId, { comments: { from: '', to: 'Cloudy' } }));
  const sibling = await colleague.save(colleague.collection(tube.subjectId));
  expect(await phone.site.scan(sibling.tubeQr, asTube)).toMatchObject({ id: sibling.sampleId });
  expect((await phone.shown('sample', tube.sampleId)).record).toMatchObject({
    volumeMl: 4,
    comments: 'Cloudy',
  });
  await finish();
});

test('a record that was looked up, and that a restore then took away, is set aside', async () => {
  const colleague = await clinic.colleague();
  const { subjectId } = await colleague.collect();
  const { phone, finish } = await newPhone();
  const restore = await server.backUp();
  const tube = await colleague.save(colleague.collection(subjectId));
  await phone.site.scan(tube.tubeQr, asTube);
  await restore();
  await finish();
  await phone.reconnect();
  expect(await phone.shown('sample', tube.sampleId)).toMatchObject({ sync: 'setAside' });
  expect(phone.status).toMatchObject({ hasPastChanged: true, problem: null });
});

test('a record that is newer than the feed’s last page is not taken for lost', async () => {
  const colleague = await clinic.colleague();
  await colleague.collect();
  const { phone, finish } = await newPhone();
  const tube = await colleague.collect();
  await phone.site.scan(tube.tubeQr, asTube);
  await finish();
  expect(await phone.shown('sample', tube.sampleId)).toMatchObject({ sync: 'synced' });
  await phone.sync();
  expect(phone.status).toMatchObject({ hasPastChanged: false, problem: null });
});

test('a page that was on its way does not put back what a look-up has since changed', async () => {
  const colleague = await clinic.colleague();
  const tube = await colleague.collect();
  const { phone, finish } = await newPhone();
  await colleague.save(colleague.invalidation(tube.sampleId));
  await phone.site.scan(tube.tubeQr, asTube);
  phone.network = networks.offline;
  await finish();
  expect((await phone.shown('sample', tube.sampleId)).record.status).toBe('Invalid');
});

test('a code is unknown if the feed became whole while it was looked up', async () => {
  await (await clinic.colleague()).collect();
  const { phone, finish } = await newPhone();
  phone.network = onlyFor('look-up', async (deliver) => {
    void finish();
    await expect.poll(() => phone.status.lastSyncAt).not.toBeNull();
    return deliver();
  });
  expect(await phone.site.scan(newCode('TUB-'), asTube)).toMatchObject({ code: 'tube_unknown' });
  await finish();
});

test('a version that was looked up, and that a restore took away, is gone when the first sync ends', async () => {
  const colleague = await clinic.colleague();
  const { sampleId, tubeQr } = await colleague.collect();
  const { phone, finish } = await newPhone();
  const restore = await server.backUp();
  for (const from of [5, 4])
    await colleague.save(colleague.edit(sampleId, { volumeMl: { from, to: from - 1 } }));
  await phone.site.scan(tubeQr, asTube);
  await restore();
  await colleague.save(colleague.invalidation(sampleId));
  phone.network = (deliver) => (phone.status.lastSyncAt ? networks.offline() : deliver());
  await finish();
  expect((await phone.shown('sample', sampleId)).record.status).toBe('Invalid');
});

test('what is looked up while a restored server’s feed is read afresh outlasts an older page', async () => {
  const colleague = await clinic.colleague();
  const tube = await colleague.collect();
  const { phone, finish } = await newPhone();
  const restore = await server.backUp();
  await phone.site.scan((await colleague.collect()).tubeQr, asTube);
  await restore();
  let newest;
  phone.network = onlyFor('since=&', async (deliver) => {
    const page = await deliver();
    await colleague.save(colleague.invalidation(tube.sampleId));
    newest = await colleague.save(colleague.collection(tube.subjectId));
    await phone.site.scan(tube.tubeQr, asTube);
    phone.network = networks.offline;
    return page;
  });
  await finish();
  expect((await phone.shown('sample', tube.sampleId)).record.status).toBe('Invalid');
  expect(await phone.shown('sample', newest.sampleId)).toMatchObject({ sync: 'synced' });
});

test('a look-up that a full disk took back is made again at the next scan', async () => {
  const colleague = await clinic.colleague();
  await colleague.collect();
  const { subjectId: id, qrCode } = await colleague.save(colleague.registration());
  const { phone, finish } = await newPhone();
  await phone.site.scan(qrCode, asActiveSubject);
  phone.beforeUse = (what) => {
    if (what === 'commit') throw new Error('database or disk is full');
  };
  await finish();
  phone.beforeUse = () => {};
  expect(await phone.site.scan(qrCode, asActiveSubject)).toMatchObject({ id });
});
