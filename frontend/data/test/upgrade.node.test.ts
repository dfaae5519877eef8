// A phone that ran 0.1.0 is updated with work unsent, and so is its server.
import { asUnusedCode, DAY_MS, withCheckCharacter } from '@csc/domain';
import sqlite from 'node-sqlite3-wasm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { released, RELEASED_AT } from '../../../backend/test/released';
import { Client, newCode, signIn } from '../../../backend/test/support/client';
import { findTubes } from '../../features/samples/list/queries';
import { findSubjects } from '../../features/subjects/queries';
import { keptDrafts } from '../drafts';
import { networks } from './networks';
import { Phone } from './phone';
import { PASSWORD, TestServer } from './server';

const server = new TestServer();
const phone = new Phone(server);
const tube = (number: number) => withCheckCharacter(`TUB-0000${String(number).padStart(2, '0')}`);
const onServer = async (number: number) =>
  (await (await signIn(server, 'tech')).pull()).samples.find(
    ({ tubeQr }) => tubeQr === tube(number),
  );

beforeAll(async () => {
  await server.startAsReleased();
  const { databaseName, secrets, settings } = JSON.parse(released('phone.json'));
  const database = new sqlite.Database(':memory:');
  database.exec(released('phone.sql'));
  phone.databases.set(databaseName, database);
  for (const [key, value] of Object.entries<string>(secrets)) phone.secrets.set(key, value);
  for (const [key, value] of Object.entries<string>(settings)) phone.settings.set(key, value);
  phone.network = networks.offline;
  await phone.restart();
});
afterAll(() => {
  phone.discard();
  return server.stop();
});

test('it opens offline with its items, and its password still works', async () => {
  expect(phone.state.phase).toBe('active');
  expect(phone.status).toMatchObject({ pending: 3, attention: 2 });
  await phone.access.unlock(PASSWORD);
});

test('its unfinished tube is kept, with its label and the tube that it replaces', async () => {
  expect(await phone.site.read(keptDrafts)).toMatchObject([
    {
      subjectNumber: '1001',
      userName: 'Riverside Staff',
      form: {
        details: { volumeMl: '7,5', comments: 'Half typed' },
        replaces: { id: (await onServer(8)).id },
      },
    },
  ]);
  expect(await phone.site.scan(tube(62), asUnusedCode('sample'))).toMatchObject({
    code: 'code_unsaved',
  });
});

test('twin numbers are both found, with their tubes', async () => {
  const subjects = await phone.site.read((sql) => findSubjects(sql, '1001', 10, 0));
  expect(subjects.map(({ record }) => record.subjectNumber).sort()).toEqual(['1001', '１００１']);
  const count = async (search) =>
    (await phone.site.read((sql) => findTubes(sql, { order: 'newest', text: '', ...search })))
      .length;
  const own = await Promise.all(
    subjects.map(({ record }) => count({ subject: { subjectId: record.id } })),
  );
  expect(await count({ text: '1001' })).toBe(own[0] + own[1]);
});

test('its unsent work goes up under its author, the offline signature included', async () => {
  await phone.reconnect();
  expect(phone.status).toMatchObject({ pending: 0, attention: 2, problem: null });
  expect(await onServer(61)).toMatchObject({ createdBy: 'riverside-staff' });
  expect(await onServer(1)).toMatchObject({ storageTempC: -80 });
  expect(await onServer(10)).toMatchObject({
    status: 'Invalid',
    signature: { userId: 'riverside-staff', passwordCheckedBy: 'phone' },
  });
});

test('its refused and waiting items can be resolved', async () => {
  const [registration, edit] = await phone.attention();
  await phone.site.correct(registration.item.id, 'Another person', { subjectNumber: '3004' });
  await phone.site.setAside(edit.item.id, 'No longer applies');
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 0, attention: 0 });
  expect(await onServer(60)).toMatchObject({ subjectNumber: '3004' });
});

test('its sign-in can neither sign for, nor rewrite, what was recorded after it had ended', async () => {
  const old = new Client(
    server,
    JSON.parse(JSON.parse(released('phone.json')).secrets.credentials),
  );
  const backdated = (name, payload) =>
    old.signed(old.operation(name, payload, { deviceTime: new Date(RELEASED_AT).toISOString() }));
  server.wait(90 * DAY_MS);
  const tech = await signIn(server, 'tech');
  const [one, other] = [await tech.collect(), await tech.collect()];
  const refused = tech.preparation(one.sampleId, [2]);
  const [child] = refused.payload.children;
  child.tubeQr = other.tubeQr;
  const correction = {
    parentSampleId: other.sampleId,
    children: [{ ...child, tubeQr: newCode('TUB-') }],
  };
  expect(
    await tech.verdicts(
      backdated('sample.invalidate', { sampleId: one.sampleId, invalidReason: 'spilled' }),
      refused,
      backdated('operation.resolve', {
        refusedOperationId: refused.id,
        reason: 'Checked',
        correction,
      }),
    ),
  ).toEqual(['signature_missing', 'code_taken', 'correction_not_allowed']);
});
