import { expect, test } from 'vitest';
import { networks, onlyFor } from './networks';
import { collect, edit, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();
const pageOf = (limit, url, init) => server.fetch(url.replace(/limit=\d+/, `limit=${limit}`), init);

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
    return pageOf(3, url, init);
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
  phone.network = (_, url, init) => pageOf(2, url, init);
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

test('a restore between two pages that travel at once is noticed', async () => {
  const colleague = await clinic.colleague();
  const { subjectId } = await colleague.collect();
  const phone = await phoneOf(clinic.tech);
  const tubes = [];
  while (tubes.length < 7) tubes.push(await colleague.save(colleague.collection(subjectId)));
  const { sampleId } = tubes[2];
  const restore = await server.backUp();
  let [asked, second] = [0, null];
  phone.network = onlyFor('/sync/changes', async (_, url, init) => {
    if (++asked !== 2) return Promise.resolve(second).then(() => pageOf(4, url, init));
    second = colleague
      .save(colleague.edit(sampleId, { volumeMl: { from: 5, to: 4 } }))
      .then(() => pageOf(4, url, init))
      .finally(restore);
    return second;
  });
  await phone.sync();
  expect(phone.status.hasPastChanged).toBe(true);
  expect((await phone.shown('sample', sampleId)).record.volumeMl).toBe(5);
});

test('two reads that fail at once during a pull leave the next save’s transaction whole', async () => {
  const colleague = await clinic.colleague();
  const subject = await colleague.collect();
  const phone = await phoneOf(clinic.tech);
  await colleague.collect();
  const statements = [];
  let saving;
  phone.beforeUse = (what) => {
    statements.push(what);
    if (saving || !what.startsWith('insert into samples')) return;
    phone.site
      .read((sql) => Promise.all([sql.all(`select json('{')`), sql.all(`select json('[')`)]))
      .catch(() => undefined);
    saving = collect(phone, subject);
  };
  await phone.sync();
  expect(await phone.history((await saving).sampleId)).toHaveLength(1);
  expect(statements).not.toContain('rollback');
});

test('reading afresh takes no tube for changed because it was stored with its defaults', async () => {
  const colleague = await clinic.colleague();
  const { sampleId } = await colleague.collect();
  const phone = await phoneOf(clinic.tech);
  const [database] = phone.databases.values();
  const body = JSON.stringify(await colleague.sample(sampleId));
  database.run('update samples set body = ?', [body]);
  const restore = await server.backUp();
  await colleague.save(colleague.registration());
  await phone.sync();
  await restore();
  await phone.sync();
  expect(phone.status.hasPastChanged).toBe(true);
  expect(phone.onDisk('select body from samples')).toEqual([{ body }]);
});

test('a record that came a page ahead of its entries, and that a restore took away, is set aside', async () => {
  const colleague = await clinic.colleague();
  const phone = await phoneOf(clinic.tech);
  const restore = await server.backUp();
  const { subjectId } = await colleague.save(colleague.registration());
  phone.network = (_, url, init) => {
    phone.network = networks.offline;
    return pageOf(1, url, init);
  };
  await phone.sync();
  expect(await phone.shown('subject', subjectId)).toMatchObject({ sync: 'synced' });
  await restore();
  await phone.reconnect();
  expect(await phone.shown('subject', subjectId)).toMatchObject({ sync: 'setAside' });
});
