import { applyEntry, withCheckCharacter } from '@csc/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { seedDemo } from '../../src/demo/seed';
import { buildApp } from '../../src/http/app';
import { verify } from '../../src/verify/verify';
import { RELEASED_AT, restoreReleased } from '../released';
import { emptyLocation, temporaryDirectory } from '../support/backend';
import { signIn } from '../support/client';
import { TEST_PASSWORD } from '../support/server';

const TABLES = ['subjects', 'samples', 'shipments', 'audit_entries'];
const VIEWS = [
  'tubes',
  'turnaround',
  'audit_trail',
  'refused_operations',
  'issued_labels',
  'studies',
  'sites',
];

const directory = temporaryDirectory();
const server = { url: '', password: TEST_PASSWORD, now: () => RELEASED_AT };
let db, app, before, after;

async function contentsOf(database) {
  const queries = [
    ...TABLES.map((name) => [name, `select body from ${name} order by id`]),
    ...VIEWS.map((name) => [name, `select * from console.${name}`]),
  ];
  const contents = {};
  for (const [name, query] of queries)
    contents[name] = (await sql.raw(query).execute(database)).rows;
  return contents;
}

beforeAll(async () => {
  const location = await emptyLocation(directory);
  before = await restoreReleased(location, contentsOf);
  db = await openDatabase(location);
  after = await contentsOf(db);
  app = await buildApp({ db, webRoot: directory, now: server.now });
  server.url = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => app.close().then(() => db.destroy()));

test.each([...TABLES, ...VIEWS])('every row of %s keeps what 0.1.0 left in it', (name) => {
  // A tube that the upgrade gave a warning or its origin has a new version.
  const restamped = ['version', 'updatedAt', 'updated_at'];
  // The views now word what was JSON, and keep each time's text beside its timestamp.
  const reworded = (row) => ['also_set', row.action === 'create' && 'new_value'];
  const kept = (row) =>
    Object.fromEntries(
      Object.entries(row.body ?? row)
        .filter(([key]) => ![...restamped, ...reworded(row)].includes(key))
        .map(([key, value]) => [key, (name !== 'turnaround' && row[`${key}_local`]) || value]),
    );
  expect(before[name]).not.toEqual([]);
  expect(after[name].map(kept)).toEqual(
    expect.arrayContaining(before[name].map((row) => expect.objectContaining(kept(row)))),
  );
});

test('old tubes get their origin and their warnings, each with an entry', () => {
  const added = after.audit_trail.filter(({ user_id }) => user_id === 'upgrade');
  expect(new Set(added.map(({ field }) => field))).toEqual(
    new Set(['origin', 'causes', 'subjectWithdrawn']),
  );
  for (const tube of after.tubes) {
    expect(tube.draw_tube_code).toBe(tube.parent_tube_code);
    if (tube.invalidated_after_sending) expect(tube.do_not_test).toBe(true);
  }
});

test('the old entries are chained, and all of it verifies', async () => {
  const numbers = Object.values(await verify(db)).map(({ number }) => number);
  expect(numbers.reduce((sum, number) => sum + number)).toBe(after.audit_entries.length);
});

test('an old password has to be changed, unless it is the demo’s', async () => {
  expect((await signIn(server, 'staff')).session.mustChangePassword).toBe(true);
  await seedDemo(db, TEST_PASSWORD);
  expect((await signIn(server, 'staff')).session.mustChangePassword).toBe(false);
});

test('an old demo gains its monitor, who sees the old tubes', async () => {
  const { body } = await (await signIn(server, 'monitor')).get('/reports/tubes?study=DEMO-01');
  expect(body.total).toBe(before.tubes.filter(({ study }) => study === 'DEMO-01').length);
});

test('the sites pull every record, and each still equals its trail', async () => {
  const pulled = new Set();
  for (const mailbox of ['staff', 'prep', 'lab']) {
    const { subjects, samples, shipments, auditEntries } = await (
      await signIn(server, mailbox)
    ).pull();
    for (const record of [...subjects, ...samples, ...shipments]) {
      pulled.add(record.id);
      const entries = auditEntries.filter(({ recordId }) => recordId === record.id);
      expect(entries.reduce(applyEntry, undefined)).toMatchObject(record);
    }
  }
  expect(pulled.size).toBe(
    before.subjects.length + before.samples.length + before.shipments.length,
  );
});

test('twin numbers both stay and can be edited, and a number in other digits is taken', async () => {
  const tech = await signIn(server, 'tech');
  const twins = (await tech.pull()).subjects.filter(
    ({ subjectNumber }) => subjectNumber.normalize('NFKC') === '1001',
  );
  const edits = twins.map(({ id: subjectId, yearOfBirth: from }) =>
    tech.operation('subject.edit', {
      subjectId,
      reason: 'Checked',
      changes: { yearOfBirth: { from, to: 1950 } },
    }),
  );
  expect(await tech.verdicts(...edits)).toEqual(['ok', 'ok']);
  const taken = ['1001', '2002'].map((subjectNumber) => tech.registration({ subjectNumber }));
  expect(await tech.verdicts(...taken)).toEqual(['subject_number_taken', 'subject_number_taken']);
});

test('work goes on with the old records: a box is received, and an Invalid tube recorded again', async () => {
  const [tech, lab] = [await signIn(server, 'tech'), await signIn(server, 'lab')];
  const { samples, shipments } = await tech.pull();
  expect((await lab.receive(shipments.find(({ status }) => status === 'Sent').id)).status).toBe(
    200,
  );
  const old = samples.find(({ tubeQr }) => tubeQr === withCheckCharacter('TUB-000002'));
  const fields = { replacesSampleId: old.id, collectedAt: old.collectedAt };
  const { sampleId } = await tech.save(tech.collection(old.subjectId, fields));
  expect(await tech.sample(sampleId)).toMatchObject({ status: 'Processed' });
  await verify(db);
});
