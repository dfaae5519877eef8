import pg from 'pg';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { Client, createDatabase, post, request, signIn, startServer } from './support';

let databaseUrl: string;
let servers = [];

// Both start at once on an empty database, so both try to migrate it and to seed it.
beforeAll(async () => {
  databaseUrl = await createDatabase(inject('backend').url);
  const starts = await Promise.allSettled([
    startServer({ databaseUrl }),
    startServer({ databaseUrl }),
  ]);
  servers = starts.flatMap((start) => start.value ?? []);
  expect(starts.map((start) => start.reason)).toEqual([undefined, undefined]);
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

/** Keeps what a phone would: the last version of each tube, and every entry as often as it came. */
function mirrorOf(phone: Client) {
  const mirror = { versions: new Map(), entryIds: [], cursor: undefined };
  return async () => {
    const { samples, auditEntries, cursor } = await phone.pull(mirror.cursor);
    for (const { id, version } of samples) mirror.versions.set(id, version);
    mirror.entryIds.push(...auditEntries.map(({ id }) => id));
    mirror.entryIds.sort();
    return Object.assign(mirror, { cursor });
  };
}

test('50 phones that save, ship and pull through two servers miss no change', async () => {
  const mailboxes = ['staff', 'tech', 'hillview', 'prep', 'lab'];
  const users = await Promise.all(mailboxes.map((mailbox) => signIn(servers[0], mailbox)));
  const [prep, lab] = users.slice(3);
  const phones = Array.from({ length: 50 }, (_, index) => {
    const phone = new Client(servers[index % 2], users[index % 5].session);
    return { phone, sync: mirrorOf(phone) };
  });

  await Promise.all(
    phones.map(async ({ phone, sync }) => {
      // The labs ship to each other, which takes the same two locks from both sides.
      const receiver = phone.session === lab.session ? prep : lab;
      for (let round = 0; round < 3; round++) {
        const { sampleId } = await phone.collect();
        await sync();
        const shipmentId = await phone.ship(receiver.session.user.siteId, sampleId);
        await sync();
        expect((await receiver.receive(shipmentId)).status).toBe(200);
      }
    }),
  );

  const tubesSeen = { riverside: 60, hillview: 30, 'prep-lab': 60, 'central-lab': 150 };
  for (const { phone, sync } of phones) {
    const { versions, entryIds } = await sync();
    const afresh = await mirrorOf(phone)();
    expect([...versions.values()]).toEqual(Array(tubesSeen[phone.session.user.siteId]).fill(4));
    expect(entryIds).toEqual(afresh.entryIds);
  }
});

test('one shipment sent through both servers at once goes once', async () => {
  const staff = await signIn(servers[0], 'staff');
  const phones = [staff, new Client(servers[1], staff.session)];
  for (let round = 0; round < 10; round++) {
    const { sampleId } = await staff.collect();
    const boxes = [await staff.pack('central-lab'), await staff.pack('prep-lab')];
    await Promise.all(
      phones.map((phone, index) =>
        phone.push(phone.operation('shipment.add', { shipmentId: boxes[index], sampleId })),
      ),
    );
    const answers = await Promise.all(
      boxes.flatMap((box) => phones.map((phone) => phone.send(box))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  }
});

test('parallel wrong passwords through both servers get no more than five tries', async () => {
  const guess = (index: number, password: string) =>
    post(servers[index % 2], '/auth/sign-in', { email: 'admin@example.org', password });
  const answers = await Promise.all(
    Array.from({ length: 30 }, (_, index) => guess(index, `guess ${index}`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(4).fill(401),
    ...Array(26).fill(423),
  ]);
  expect((await guess(0, servers[0].password)).status).toBe(423);
});

test('the servers outlive the loss of their database connections', async () => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await client.end();
  for (const server of servers) {
    await expect
      .poll(async () => (await request(server, '/health')).status, { timeout: 30_000 })
      .toBe(200);
  }
});
