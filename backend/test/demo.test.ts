import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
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

test('a request that is under way at a stop is answered, and its connection then ends', async () => {
  const server = await start();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(
    'POST /auth/sign-in HTTP/1.1\r\nhost: localhost\r\ncontent-type: application/json\r\ncontent-length: 2\r\nexpect: 100-continue\r\n\r\n',
  );
  await once(socket, 'readable');
  const stopped = server.stop();
  await expect
    .poll(
      () =>
        fetch(server.url).then(
          ({ body }) => body.cancel(),
          () => 'refused',
        ),
      { timeout: 30_000 },
    )
    .toBe('refused');
  socket.write('{}');
  const answer = text(socket);
  await expect.poll(() => socket.closed, { timeout: 30_000 }).toBe(true);
  expect(await answer).toMatch(/HTTP\/1.1 4\d\d [^]*"code"/);
  expect(await stopped).toBe(0);
});

test('a taken port gives one clear line', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  await expect(start({ port: other.address().port })).rejects.toThrow(/^Port \d+ is taken.*\n$/);
});

test('--with-history gives a monitor a slow clinic, a lost tube and late draws, once', async () => {
  const options = { dataDir: join(dataDir, '..', 'history'), args: ['--with-history'] };
  const overviewOf = async (server) =>
    (await (await signIn(server, 'monitor')).get('/reports/overview?study=DEMO-02')).body;
  const first = await start(options);
  const { clinics, byStage, byWeek, followUps } = await overviewOf(first);
  const toResult = (id) =>
    byStage.find(({ clinicId, stage }) => clinicId === id && stage === 'result').median;
  expect(toResult('hillview')).toBeGreaterThan(1.5 * toResult('riverside'));
  expect(new Set(byWeek.map(({ week }) => week)).size).toBeGreaterThanOrEqual(4);
  expect(followUps).toMatchObject({
    missing_tube: 1,
    slow_box: 1,
    late_draw: 4,
    refused_work: 1,
    silent_phone: 1,
  });
  await first.stop();

  const second = await start(options);
  expect(second.output()).toContain('no history was added');
  expect((await overviewOf(second)).clinics).toEqual(clinics);
}, 300_000);
