import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useBackend, useUsers } from './support/backend';

const server = useBackend();
const users = useUsers(server);

test('a transaction that holds one site stops no other, and that site is told to try again', async () => {
  const { staff, hillview } = users;
  const operations = Array.from({ length: 30 }, () => staff.registration());
  await server.db.transaction().execute(async (tx) => {
    await sql`select from feed_heads where site_id = 'riverside' for update`.execute(tx);
    let answered = 0;
    const pushes = operations.map((one) =>
      staff.post('/sync/outbox', { operations: [one] }).finally(() => answered++),
    );
    const waiting = () =>
      sql`select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`.execute(
        server.db,
      );
    await expect.poll(async () => (await waiting()).rows.length).toBe(1);

    const { sampleId } = await hillview.collect();
    expect(await hillview.sample(sampleId)).toBeDefined();
    expect((await staff.get('/sync/changes')).status).toBe(200);
    expect(answered).toBeLessThan(operations.length);
    for (const answer of await Promise.all(pushes))
      expect(answer).toMatchObject({ status: 503, body: { code: 'server_busy' } });
  });
  expect(new Set(await staff.verdicts(...operations))).toEqual(new Set(['ok']));
});
