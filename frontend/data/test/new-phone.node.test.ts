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

test('pages that are answered out of order, while a colleague edits, give the server’s records', async () => {
  const colleague = await clinic.colleague();
  const tubes = [];
  for (let count = 0; count < 8; count++) tubes.push(await colleague.collect());
  const phone = await phoneOf(null);
  let [asked, overtaken] = [0, 0];
  phone.network = onlyFor('/sync/changes', async (_, url, init) => {
    const turn = ++asked;
    if (turn % 2 === 0) {
      await new Promise((resolve) => setTimeout(resolve, 20));
      if (asked > turn) overtaken++;
      for (const { sampleId } of tubes.splice(1, 1))
        await colleague.save(colleague.edit(sampleId, { volumeMl: { from: 5, to: 4 } }));
    }
    return server.fetch(url.replace(/limit=\d+/, 'limit=3'), init);
  });
  await phone.signIn(clinic.tech);
  expect(overtaken).toBeGreaterThan(0);
  const { samples, auditEntries } = await colleague.pull();
  for (const tube of samples) expect((await phone.shown('sample', tube.id)).record).toEqual(tube);
  expect(phone.onDisk('select id from server_entries order by rowid')).toEqual(
    auditEntries.map(({ id }) => ({ id })),
  );
});

test('a page whose first steps are lost in another write’s commit is pulled again', async () => {
  const phone = await phoneOf(clinic.tech);
  const tube = await (await clinic.colleague()).collect();
  let remembering;
  phone.beforeUse = (what) => {
    if (what.startsWith('insert into samples')) remembering = phone.site.remember('job', 'kept');
    if (what !== 'commit' || !remembering) return;
    phone.beforeUse = () => {};
    throw new Error('database or disk is full');
  };
  await phone.sync();
  await remembering;
  expect(phone.status.problem).toBe('storage_failed');
  expect(await phone.site.recall('job')).toBe('kept');
  await phone.sync();
  expect(await phone.shown('sample', tube.sampleId)).toMatchObject({ sync: 'synced' });
});

test('pages that a full disk takes back with a later one are pulled again', async () => {
  const phone = await phoneOf(clinic.tech);
  const colleague = await clinic.colleague();
  const tubes = [await colleague.collect(), await colleague.collect(), await colleague.collect()];
  phone.network = (_, url, init) => server.fetch(url.replace(/limit=\d+/, 'limit=2'), init);
  let stored = 0;
  phone.beforeUse = (what) => {
    if (what.startsWith('insert into samples') && ++stored === 3)
      throw new Error('database or disk is full');
  };
  await phone.sync();
  expect(phone.status.problem).toBe('storage_failed');
  await phone.sync();
  for (const { sampleId } of tubes) expect(await phone.history(sampleId)).toHaveLength(1);
  expect(phone.onDisk('select id from samples')).toHaveLength(3);
});

test('a read that fails within a step of a pull leaves the phone’s own edit showing', async () => {
  const colleague = await clinic.colleague();
  const tube = await colleague.collect();
  const phone = await phoneOf(clinic.tech);
  await colleague.save(colleague.edit(tube.sampleId, { comments: { from: '', to: 'Cloudy' } }));
  phone.network = onlyFor('/sync/changes', async (deliver) => {
    await edit(phone, tube, { volumeMl: { from: 5, to: 4 } });
    let last = '';
    phone.beforeUse = (what) => {
      const followsTube = last.startsWith('insert into samples');
      last = what;
      if (followsTube) throw new Error('disk I/O error');
    };
    return deliver();
  });
  await phone.sync();
  expect(phone.status.problem).toBe('storage_failed');
  expect((await phone.shown('sample', tube.sampleId)).record.volumeMl).toBe(4);
});
