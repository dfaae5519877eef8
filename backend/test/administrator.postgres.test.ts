import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { temporaryDirectory } from './support/backend';
import { post, signIn } from './support/client';
import { createDatabase } from './support/postgres';
import { startProgram } from './support/program';
import { startServer } from './support/server';
import { MOST_FAILURES_A_MINUTE } from '../src/services/failure-limit';

const directory = temporaryDirectory();
const role = `admin_${randomBytes(4).toString('hex')}`;
let ownerUrl, adminUrl, owner, admin;

const run = (url, ...args) => startProgram(args, { DATABASE_URL: url }).ended;

beforeAll(async () => {
  ownerUrl = await createDatabase(inject('backend').url);
  const server = await startServer({ databaseUrl: ownerUrl });
  await (await signIn(server, 'staff')).collect().finally(server.stop);
  adminUrl = Object.assign(new URL(ownerUrl), { username: role, password: 'p@ss/word' }).href;
  [owner, admin] = [new pg.Client(ownerUrl), new pg.Client(adminUrl)];
  await owner.connect();
  await owner.query(`create role ${role} login password 'p@ss/word';
    select console.add_administrator('${role}')`);
  await admin.connect();
});
afterAll(() => Promise.all([owner.end(), admin.end()]));

const relationsIn = async (schema) =>
  (
    await owner.query(`select table_name from information_schema.tables
      where table_schema = '${schema}'`)
  ).rows.map(({ table_name }) => `${schema}.${table_name}`);

test('an administrator can neither read nor change any table directly', async () => {
  const tables = await relationsIn('public');
  expect(tables).toContain('public.audit_entries');
  for (const table of tables) {
    const { rows } = await admin.query(
      `select has_table_privilege($1, 'select, insert, update, delete, truncate, trigger') as may`,
      [table],
    );
    expect(rows, table).toEqual([{ may: false }]);
  }
});

test.each([
  `update console.sites set name = 'X'`,
  `update console.sample_types set retired = true`,
  `select console_parts.audit('user', 'x', 'create', null, null, null, null)`,
  `select append_to_trail(null, array[gen_random_uuid()], '{user}', '{x}', array['{}'::json])`,
  `select console.add_administrator('postgres')`,
  `create table public.notes ()`,
])('an administrator is refused: %s', async (statement) => {
  await expect(admin.query(statement)).rejects.toThrow(/permission denied/);
});

test('an administrator reads every view, and none shows a hash, token or key', async () => {
  const { rows } = await owner.query(`select password_hash as secret from users
    union select token_hash from sessions union select proof_key from sessions union select secret from installation`);
  for (const view of await relationsIn('console')) {
    const shown = JSON.stringify((await admin.query(`select * from ${view}`)).rows);
    for (const { secret } of rows) expect(shown).not.toContain(secret);
  }
});

test('a temporary table of the same name does not divert the trail', async () => {
  await admin.query(`create temp table audit_entries (id uuid);
    select console.create_site('South Clinic', 'clinical')`);
  const trail = `select user_name from console.audit_trail where record = 'South Clinic'`;
  expect((await owner.query(trail)).rows).toEqual([{ user_name: role }]);
});

test('no function that runs as the owner takes a type or setting of its caller’s', async () => {
  const { rows } = await owner.query(
    `select proname, proconfig, proargtypes::regtype[]::text[] as types from pg_proc where prosecdef`,
  );
  expect(rows.length).toBeGreaterThan(10);
  for (const { proname, proconfig, types } of rows) {
    expect(proconfig, proname).toContain('search_path=public, console_parts, pg_temp');
    expect(['text', 'text[]', 'name', 'boolean'], proname).toEqual(expect.arrayContaining(types));
  }
});

test.each([
  `create_sample_type('Saliva', 'collection', 'x'::pg_temp.own)`,
  `change_sample_type('Urine', default_volume_ml => 'x'::pg_temp.own, reason => 'Test')`,
])('a temporary type’s cast runs as the administrator in %s', async (call) => {
  await admin.query(`begin; create type pg_temp.own as enum ('x');
    create function pg_temp.who(pg_temp.own) returns text language plpgsql
      as $$ begin raise exception 'Run by %', current_user; end $$;
    create cast (pg_temp.own as text) with function pg_temp.who`);
  await expect(admin.query(`select console.${call}`)).rejects.toThrow(`Run by ${role}`);
  await admin.query('rollback');
});

test('an administrator can verify, and a transaction left open after a change times out', async () => {
  expect(await run(adminUrl, 'verify')).toMatchObject({ status: 0 });
  await admin.query(`begin; select console.create_site('Left Open', 'clinical')`);
  const { rows } = await admin.query('show idle_in_transaction_session_timeout');
  await admin.query('rollback');
  expect(Object.values(rows[0])).toEqual(['1min']);
});

test('a script that fails halfway changes nothing', async () => {
  const script = `select create_site('East', 'clinical'); select create_site('West', 'ward')`;
  const { status, output } = await run(adminUrl, 'console', '-c', script);
  expect(output).toContain('The kind must be one of');
  expect(status).not.toBe(0);
  expect((await owner.query(`select from sites where name = 'East'`)).rowCount).toBe(0);
});

test('an export that loses its connection leaves no file', async () => {
  await owner.query('begin; lock table shipments');
  const exported = run(adminUrl, 'export', 'samples', '-o', join(directory, 'samples.csv'));
  const cutOff = `select pg_terminate_backend(pid) from pg_locks
    where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect.poll(async () => (await owner.query(cutOff)).rowCount, { timeout: 60_000 }).toBe(1);
  await owner.query('rollback');
  expect((await exported).status).toBe(1);
  expect(readdirSync(directory)).toEqual([]);
});

test('a removed administrator is told so', async () => {
  await owner.query(`select console.remove_administrator('${role}', 'Left')`);
  const { output } = await run(adminUrl, 'export', 'audit', '-o', join(directory, 'audit.csv'));
  expect(output).toContain('not an administrator');
  await expect(admin.query(`select console.create_site('X', 'clinical')`)).rejects.toThrow(
    /denied/,
  );
});

test('serve refuses a demo, and needs a database', async () => {
  expect(await run(ownerUrl, 'serve')).toEqual({
    status: 1,
    output: expect.stringContaining('holds a demo'),
  });
  expect((await run('', 'serve')).output).toContain('Set DATABASE_URL');
});

test('a served database takes no demo, and behind a proxy limits each address alone', async () => {
  const databaseUrl = await createDatabase(inject('backend').url);
  const serving = startProgram(['serve'], { DATABASE_URL: databaseUrl, TRUST_PROXY: '127.0.0.1' });
  try {
    const server = { url: await serving.served(), password: '' };
    await expect(startServer({ databaseUrl })).rejects.toThrow('holds a real study');

    const guess = { email: 'nobody@example.org', password: 'wrong' };
    const guessFrom = async (address) =>
      (await post(server, '/auth/sign-in', guess, { 'x-forwarded-for': address })).status;
    const statuses = new Set();
    for (let sent = 0; sent < 5 * MOST_FAILURES_A_MINUTE && !statuses.has(429); sent += 10) {
      const guesses = Array.from({ length: 10 }, () => guessFrom('192.0.2.1'));
      for (const status of await Promise.all(guesses)) statuses.add(status);
    }
    expect(statuses).toContain(429);
    expect(await guessFrom('192.0.2.2')).toBe(423);
  } finally {
    serving.child.kill();
    await serving.ended;
  }
});
