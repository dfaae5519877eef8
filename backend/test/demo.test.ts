import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Client, signIn, startServer } from './support';
import { temporaryDirectory } from './support/backend';

const dataDir = join(temporaryDirectory(), 'not', 'there', 'yet');

async function start(options = {}) {
  const server = await startServer({ dataDir, password: '', ...options });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('the printed password and codes work, and a restart keeps data, password and sessions', async () => {
  const first = await start();
  const staff = await signIn(first, 'staff');
  const [qrCode, tubeQr] = [/SUB-\w+/, /TUB-\w+/].map((code) => code.exec(first.output())[0]);
  const { subjectId } = await staff.save(staff.registration({ qrCode }));
  await staff.save(staff.collection(subjectId, { tubeQr }));
  expect(await first.stop('SIGINT')).toBe(0);

  const second = await start();
  expect(second.password).toBe(first.password);
  expect((await new Client(second, staff.session).pull()).samples).toMatchObject([{ tubeQr }]);
  expect(second.output()).not.toContain(tubeQr);
});

test('DEMO_PASSWORD replaces the password of an existing demo', async () => {
  const server = await start({ password: 'chosen later' });
  expect((await signIn({ ...server, password: 'chosen later' }, 'lab')).session.user.role).toBe(
    'lab_tech',
  );
});

test('a data directory in use gives one clear line, even while its owner is suspended', async () => {
  const owner = await start();
  process.kill(owner.pid, 'SIGSTOP');
  await expect(start()).rejects.toThrow(/^The data directory .* is in use by another process.*\n$/);
});

test('a taken port gives one clear line', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  await expect(start({ port: other.address().port })).rejects.toThrow(/^Port \d+ is taken.*\n$/);
});
