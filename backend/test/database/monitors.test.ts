import { IDLE_LOCK_MS } from '@csc/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { verify } from '../../src/verify/verify';
import { post, request, signIn } from '../support';
import { useBackend } from '../support/backend';

const backend = useBackend();
const rows = async (query: string) => (await sql.raw(query).execute(backend.db)).rows;
const call = async (text: string) => (await rows(`select console.${text} as answer`))[0].answer;
const OVERVIEW = '/reports/overview?study=DEMO-02';

test('a new monitor reads nothing until the password is their own, and loses a study at once', async () => {
  const password = await call(`create_monitor('cra@example.org', 'Ada', array['demo-02'])`);
  const cra = await signIn({ ...backend, password }, 'cra');
  expect((await cra.get(OVERVIEW)).body.code).toBe('password_change_required');
  await cra.post('/auth/change-password', { password, newPassword: 'heron under the bridge' });
  expect((await cra.get(OVERVIEW)).status).toBe(200);

  await call(
    `limit_monitor('cra@example.org', array['DEMO-01'], array['hillview clinic'], 'Moved')`,
  );
  expect((await cra.get(OVERVIEW)).status).toBe(403);
  await call(`change_account('cra@example.org', name => 'Ada L', reason => 'Spelling')`);
  await call(`deactivate_account('cra@example.org', 'Left')`);
  expect((await cra.get('/reports/access')).status).toBe(401);

  expect(
    await rows(`select * from console.monitors where email = 'cra@example.org'`),
  ).toMatchObject([
    { name: 'Ada L', studies: ['DEMO-01'], sites: ['Hillview Clinic'], active: false },
  ]);
  expect(
    await rows(
      `select * from console.audit_trail where record = 'cra@example.org' order by sequence`,
    ),
  ).toMatchObject([
    { action: 'create', new_value: expect.stringMatching(/role: monitor.*every site.*DEMO-02/) },
    { action: 'sign_in', site: null },
    { field: 'password' },
    { field: 'sites', old_value: 'every site', new_value: 'Hillview Clinic', reason: 'Moved' },
    { field: 'studies', old_value: 'DEMO-02', new_value: 'DEMO-01' },
    { field: 'display_name' },
    { field: 'active' },
  ]);
  await verify(backend.db);
});

test.each([
  [`create_monitor('a@example.org', 'A', '{}')`, 'at least one study'],
  [`create_monitor('a@example.org', 'A', '{NONE}')`, 'There is no study'],
  [`create_monitor('a@example.org', 'A', '{DEMO-01}', '{}')`, 'at least one site'],
  [`create_monitor('a@example.org', 'A', '{DEMO-01}', '{Nowhere}')`, 'There is no site'],
  [`create_monitor('staff@example.org', 'A', '{DEMO-01}')`, 'already an account'],
  [`create_account('a@example.org', 'A', 'monitor', 'Central Lab')`, 'Use create_monitor'],
  [`change_account('monitor@example.org', role => 'lab_tech', reason => 'x')`, 'keeps that role'],
  [`limit_monitor('staff@example.org', '{DEMO-01}', reason => 'x')`, 'not a monitor'],
  [`limit_monitor('monitor@example.org', '{DEMO-01}')`, 'reason is missing'],
  [
    `limit_monitor('monitor@example.org', '{DEMO-02,DEMO-01}', reason => 'x')`,
    'Nothing would change',
  ],
])('%s is refused', (text, cause) => expect(call(text)).rejects.toThrow(cause));

test('no report answers a site role, an administrator or a stranger', async () => {
  const { body } = await request(backend, '/docs/json');
  const paths = Object.keys(body.paths).filter((path) => path.startsWith('/reports/'));
  expect(paths).toContain('/reports/export');
  const others = [await signIn(backend, 'tech'), await signIn(backend, 'admin')];
  for (const path of paths.map((one) => `${one}?study=DEMO-02`)) {
    expect((await request(backend, path)).status, path).toBe(401);
    for (const other of others) expect((await other.get(path)).status, path).toBe(403);
  }
});

test('the server ends a session that has been idle, however the page behaves', async () => {
  const monitor = await signIn(backend, 'monitor');
  for (let round = 0; round < 2; round++) {
    backend.wait(IDLE_LOCK_MS - 1000);
    expect((await monitor.get(OVERVIEW)).status).toBe(200);
  }
  backend.wait(IDLE_LOCK_MS);
  expect((await monitor.get(OVERVIEW)).body.code).toBe('session_ended');
});

test('the fifth wrong password locks a monitor out', async () => {
  const attempt = async (password) =>
    (await post(backend, '/auth/sign-in', { email: 'monitor@example.org', password })).status;
  const statuses = [];
  for (const password of [...'abcde', backend.password]) statuses.push(await attempt(password));
  expect(statuses).toEqual([401, 401, 401, 401, 423, 423]);
});
