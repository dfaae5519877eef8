import { expect, test } from 'vitest';
import { signIn } from '../support';
import { useBackend, useUsers } from '../support/backend';

const backend = useBackend();
const users = useUsers(backend);

test('a monitor can neither push, pull, send, receive nor get a receipt to sign with', async () => {
  const { staff } = users;
  const monitor = await signIn(backend, 'monitor');
  const { sampleId } = await staff.collect();
  const shipmentId = await staff.pack('central-lab', sampleId);
  const before = await staff.pull();

  const operations = [monitor.registration(), staff.signed(staff.registration())];
  for (const answer of [
    await monitor.post('/sync/outbox', { operations }),
    await monitor.post('/sync/outbox?site=riverside', { operations }),
    await monitor.get('/sync/changes'),
    await monitor.send(shipmentId),
    await monitor.receive(shipmentId),
    await monitor.post('/auth/verify-password', { password: backend.password }),
  ])
    expect(answer).toMatchObject({ status: 403, body: { code: 'monitor_only' } });
  expect((await staff.pull()).cursor).toBe(before.cursor);
});

test("a site's phone cannot carry a monitor's work", async () => {
  const monitor = await signIn(backend, 'monitor');
  expect(await users.staff.verdicts(monitor.signed(monitor.registration()))).toEqual([
    'proof_invalid',
  ]);
});

test('a monitor signs out', async () => {
  const monitor = await signIn(backend, 'monitor');
  expect((await monitor.post('/auth/sign-out')).status).toBe(204);
  expect((await monitor.get('/sync/changes')).status).toBe(401);
});
