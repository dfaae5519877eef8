import { gzipSync } from 'node:zlib';
import { MOST_OPERATIONS } from '@csc/domain';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/open';
import { ChunkedWriter } from '../database/chunked-writer';
import { keepSynced } from '../sync/schedule';
import { failingServer, networks, onlyFor } from './networks';
import { collect, pack, register, send, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();
afterEach(() => void vi.useRealTimers());

async function phoneWithUnsentTube() {
  const phone = await phoneOf(clinic.staff);
  const subject = await register(phone);
  await phone.sync();
  return { phone, subject, tube: await collect(phone, subject) };
}

test.each([
  ['No signal', networks.offline, { online: false, problem: 'connection_required' }],
  ['A portal’s page', networks.portal, { online: false, problem: 'connection_required' }],
  ['A 5xx', failingServer(server.now), { online: true, problem: 'server_error' }],
])('%s keeps the item pending and counts the attempts', async (_, network, status) => {
  const { phone, tube } = await phoneWithUnsentTube();
  phone.network = network;
  await phone.sync();
  await phone.sync();
  expect(phone.status).toMatchObject({ ...status, pending: 1, attention: 0 });
  expect(await phone.outbox()).toMatchObject([{ state: 'pending', attempts: 2 }]);
  expect(await phone.history(tube.sampleId)).toMatchObject([{ entry: { serverTime: null } }]);

  await phone.reconnect();
  expect(phone.status).toMatchObject({ online: true, problem: null, pending: 0 });
  expect(await phone.history(tube.sampleId)).toMatchObject([
    { entry: { serverTime: expect.any(String) } },
  ]);
});

test.each([
  ['its answer is lost', networks.losingAnswers],
  ['it is sent twice at once', networks.duplicating],
])('Retry: a batch gives one sample and one entry when %s', async (_, network) => {
  const { phone, tube } = await phoneWithUnsentTube();
  phone.network = network;
  await phone.sync();
  await phone.reconnect();
  expect((await clinic.feed()).samples).toHaveLength(1);
  expect(await phone.history(tube.sampleId)).toMatchObject([{ state: 'confirmed' }]);
  expect(await phone.outbox()).toEqual([]);
});

test('a call gives up after 15 seconds, and the item stays pending', async () => {
  const { phone } = await phoneWithUnsentTube();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone.network = networks.silent;
  void phone.sync();
  await vi.advanceTimersByTimeAsync(14_999);
  expect(phone.status.running).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(phone.status).toMatchObject({ running: false, online: false, pending: 1 });
});

test('retries wait twice as long each time, up to a minute', async () => {
  const { phone } = await phoneWithUnsentTube();
  vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const seconds = [];
  phone.network = () => (seconds.push(Date.now() / 1000), networks.offline());
  const stop = keepSynced(phone.site.sync);
  await vi.advanceTimersByTimeAsync(200_000);
  stop();
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a 401 leads to Sign-in, and the items go up afterwards', async () => {
  const { phone } = await phoneWithUnsentTube();
  await server.endSignInsOf(clinic.staff);
  await phone.sync();
  await phone.access.closed();
  expect(phone.state).toEqual({ phase: 'signedOut', ending: 'endedByServer' });
  await phone.signIn(clinic.staff);
  expect((await clinic.feed()).samples).toHaveLength(1);
});

test('sending a shipment needs a connection, and queues nothing', async () => {
  const { phone, tube } = await phoneWithUnsentTube();
  const shipment = await pack(phone, tube);
  await phone.sync();
  phone.network = networks.offline;
  await expect(send(phone, shipment)).rejects.toThrow('Connection required');
  expect(await phone.outbox()).toEqual([]);
});

test('whichever statement of a save fails, it stores nothing', async () => {
  const { phone, subject } = await phoneWithUnsentTube();
  const [database] = phone.databases.values();
  const contents = () =>
    ['samples', 'local_entries', 'outbox'].map((table) => database.all(`select * from ${table}`));
  const before = contents();
  for (const statement of [/into samples/, /into local_entries/, /into outbox/, /^commit/]) {
    phone.beforeUse = (sql) => {
      if (statement.test(sql)) throw new Error('database or disk is full');
    };
    await expect(collect(phone, subject)).rejects.toThrow('disk is full');
    expect(contents()).toEqual(before);
  }
});

test('a backlog of several batches survives a refusal in one and a lost answer to the next', async () => {
  const { phone, subject } = await phoneWithUnsentTube();
  const { tubeQr } = await (await clinic.colleague()).collect();
  await collect(phone, subject, { tubeQr });
  for (let count = 0; count < MOST_OPERATIONS; count++) await collect(phone, subject);
  let requests = 0;
  phone.network = (deliver) => (++requests === 2 ? networks.losingAnswers(deliver) : deliver());
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 2, attention: 1 });
  await phone.sync();
  expect(await phone.outbox()).toMatchObject([{ state: 'failed' }]);
  expect((await clinic.feed()).samples).toHaveLength(MOST_OPERATIONS + 2);
});

test('a long first sync shows progress, and resumes where the app was killed', async () => {
  const colleague = await clinic.colleague();
  const { subjectId } = await colleague.save(colleague.registration());
  for (let batch = 0; batch < 3; batch++)
    await colleague.push(...Array.from({ length: 1000 }, () => colleague.collection(subjectId)));
  const phone = await phoneOf(null);
  phone.network = onlyFor('since=', networks.offline);
  await phone.signIn(clinic.staff);

  await phone.restart();
  const progress = [];
  phone.site.sync.status.subscribe((status) => status.progress && progress.push(status.progress));
  phone.network = (deliver, url) => (url.includes('since=') ? deliver() : networks.offline());
  await phone.sync();
  expect(progress.length).toBeGreaterThan(0);
  expect(progress).toEqual(progress.toSorted());
  const count = await phone.site.read((sql) => sql.all('select count(*) as tubes from samples'));
  expect(count).toEqual([{ tubes: 3000 }]);
});

test('a save made during a long write goes between two of its chunks, and no item is skipped', async () => {
  const database = await openDatabase((await phoneOf(null)).device(), 'chunks.db');
  const order = [];
  let saving;
  const writer = new ChunkedWriter(database);
  const steps = writer.stepsFor('number', [...Array(2000).keys()], async (_, part) => {
    saving ??= database.transaction(async () => order.push('save'));
    order.push(...part);
  });
  await writer.write({}, steps);
  await saving;
  expect(order.indexOf('save')).toBe(250);
  expect(order.filter((item) => item !== 'save')).toEqual([...Array(2000).keys()]);
});

test('a sync whose time cannot be noted still counts, and raises no stray error', async () => {
  const { phone } = await phoneWithUnsentTube();
  const refused = [];
  phone.beforeUse = (what) => {
    if (!what.startsWith('last-sync')) return;
    refused.push(what);
    throw new Error('The disk is full.');
  };
  server.wait(1000);
  await phone.sync();
  expect(refused).toHaveLength(1);
  expect(phone.status).toMatchObject({ pending: 0, problem: null });
});

describe('Upgrade', () => {
  async function upgrade(phone, step) {
    const [name] = phone.databases.keys();
    await openDatabase(phone.device(), name, [...MIGRATIONS, step]);
  }

  test('a later migration step keeps pending items, which then sync', async () => {
    const { phone } = await phoneWithUnsentTube();
    const pending = await phone.outbox();
    await upgrade(phone, 'alter table outbox add column priority integer');
    expect(await phone.outbox()).toEqual(pending);
    await phone.sync();
    expect((await clinic.feed()).samples).toHaveLength(1);
  });

  test('a step that would drop unsent work fails, and changes nothing', async () => {
    const { phone } = await phoneWithUnsentTube();
    const step = 'drop view unsettled; delete from outbox';
    await expect(upgrade(phone, step)).rejects.toThrow('saved work allows no delete');
    await phone.restart();
    expect(phone.status.pending).toBe(1);
  });

  test('an older app leaves a newer database alone', async () => {
    const { phone } = await phoneWithUnsentTube();
    await upgrade(phone, 'alter table outbox add column priority integer');
    await phone.restart();
    expect(phone.state).toMatchObject({ cause: expect.stringContaining('newer version') });
  });
});

test('on a link that times out on a whole page, pages shrink until the phone has caught up', async () => {
  const phone = await phoneOf(clinic.staff);
  const colleague = await clinic.colleague();
  const { subjectId } = await colleague.save(colleague.registration());
  await colleague.push(...Array.from({ length: 1000 }, () => colleague.collection(subjectId)));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  const BYTES_A_MS = 50 / 8;
  phone.network = async (deliver, _, { signal }) => {
    const answer = await deliver();
    vi.advanceTimersByTime(
      gzipSync(await answer.clone().arrayBuffer(), { level: 1 }).length / BYTES_A_MS,
    );
    signal.throwIfAborted();
    return answer;
  };
  await phone.sync();
  expect(phone.status.problem).toBe('connection_required');
  await phone.sync();
  expect(phone.status.problem).toBeNull();
  expect(phone.onDisk('select id from samples')).toHaveLength(1000);
});
