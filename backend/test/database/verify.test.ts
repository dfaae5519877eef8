// The owner, with triggers off, tries each way of altering the past.
import { hash } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { exportCsv } from '../../src/export/csv';
import { verify } from '../../src/verify/verify';
import { useBackend, useUsers } from '../support/backend';
import { readCsv } from '../support/program';
import { copyTables } from '../support/tables';

const server = useBackend();
const users = useUsers(server);
const asOwner = (statements) =>
  sql.raw(`set local session_replication_role = replica; ${statements}`).execute(server.db);
const rows = async (query) => (await sql.raw(query).execute(server.db)).rows;
const entry = (number) => `chain = 'riverside' and number = ${number}`;
let tube, digest, putBack;

beforeAll(async () => {
  const { tech, lab } = users;
  tube = await tech.collect({ comments: 'Süß, "quoted"\nand 😀' });
  await tech.save(tech.edit(tube.sampleId, { volumeMl: { from: 5, to: 4 } }));
  const [child] = (await tech.save(tech.preparation(tube.sampleId, [2]))).children;
  await lab.receive(await tech.ship('central-lab', child.sampleId));
  await tech.post('/auth/verify-password', { password: 'wrong' });
  await rows(`select console.create_site('North', 'clinical')`);
  digest = await verify(server.db);
  putBack = await copyTables(server.db);
});
afterEach(() => putBack());

/** As an owner who has read the method would. */
const REHASH = `
  create temporary table kept on commit drop as table audit_entries;
  delete from audit_entries; delete from chain_heads;
  select append_to_trail(site_id, array[id], array[entity], array[record_id::text], array[body])
  from (select * from kept order by sequence) in_order`;

test.each([
  [
    'changes an entry',
    `update audit_entries set body = replace(body::text, 'Misread', 'Typo')::json`,
    /Entry 6 of chain riverside .* does not fit its hash/,
  ],
  [
    'points an entry at another record',
    `update audit_entries set record_id = 'x' where ${entry(1)}`,
    /Entry 1 of chain riverside .* does not fit/,
  ],
  [
    'moves an entry to another site',
    `update audit_entries set site_id = 'hillview' where ${entry(1)}`,
    /Entry 1 of chain riverside .* another site/,
  ],
  [
    'deletes an entry',
    `delete from audit_entries where ${entry(2)}`,
    /Entry 2 of chain riverside is missing/,
  ],
  [
    'inserts an entry',
    `update audit_entries set number = -number - 1 where chain = 'riverside' and number > 1;
     update audit_entries set number = -number where number < 0;
     insert into audit_entries (id, site_id, entity, record_id, body, chain, number, hash)
     select gen_random_uuid(), site_id, entity, record_id, body, chain, 2, hash from audit_entries where ${entry(1)}`,
    /Entry 2 of chain riverside .* does not fit/,
  ],
  [
    'swaps two entries',
    `update audit_entries set number = -number where chain = 'riverside' and number < 3;
     update audit_entries set number = 3 + number where number < 0`,
    /Entry 1 of chain riverside .* does not fit/,
  ],
  [
    'reorders their arrival',
    `update audit_entries set sequence = default where ${entry(1)}`,
    /Entry 2 of chain riverside .* order of arrival/,
  ],
  [
    'cuts off the end',
    `delete from audit_entries where chain = 'riverside' and number > 9`,
    /riverside was cut off: it has 9/,
  ],
  ['truncates the table', 'truncate audit_entries', /was cut off: it has 0/],
  [
    'changes a record alone',
    `update samples set body = replace(body::text, '"volumeMl":4', '"volumeMl":9')::json`,
    /The tube TUB-.* has volumeMl 9, but its entries give 4/,
  ],
  [
    'changes what a record is found by',
    'update samples set subject_id = id',
    /The tube .* has subject_id/,
  ],
  ['deletes a record', 'delete from shipments', /The shipment .* has entries, but was deleted/],
  [
    'adds a record',
    'insert into shipments (id, body) select gen_random_uuid(), body from shipments',
    /has no entry that creates it/,
  ],
])('it is found out when the owner %s', async (_, statements, finding) => {
  await asOwner(statements);
  await expect(verify(server.db)).rejects.toThrow(finding);
});

test.each([
  [
    'rewrites an entry',
    `update audit_entries set body = replace(body::text, 'Misread', 'Typo')::json`,
    /riverside .* is not as the digest has it/,
  ],
  [
    'cuts off the end',
    `delete from audit_entries where body ->> 'action' = 'sign_in_failed'`,
    /riverside was cut off.* the digest has/,
  ],
])(
  'only a digest shows that the owner %s and makes the hashes again',
  async (_, statement, finding) => {
    await asOwner(`${statement}; ${REHASH}`);
    await verify(server.db);
    await expect(verify(server.db, digest)).rejects.toThrow(finding);
    expect(
      await rows(`select field from console.audit_trail where action = 'verify' order by number`),
    ).toEqual(['passed', 'passed', 'failed'].map((field) => ({ field })));
  },
);

test('a rollback leaves no gap, and later work passes against the digest', async () => {
  await expect(
    rows(`select console.create_site('East', 'clinical'); select 1 / 0`),
  ).rejects.toThrow('zero');
  await rows(`select console.create_site('West', 'clinical')`);
  await users.tech.collect();
  await verify(server.db, digest);
  expect(
    await rows(
      'select chain from console.audit_trail group by chain having max(number) <> count(*)',
    ),
  ).toEqual([]);
});

test('an auditor gets the digest from an export alone', async () => {
  const file = new PassThrough();
  const [csv] = await Promise.all([
    text(file),
    exportCsv(server.db, { kind: 'chains' }, file, () => {}),
  ]);
  const hashes = {};
  for (const { chain, number, id, entity, record_id, entry } of readCsv(` ${csv}`)) {
    if (number > digest[chain].number) continue;
    hashes[chain] = hash(
      'sha256',
      [hashes[chain] ?? '', chain, number, id, entity, record_id, entry].join('\n'),
    );
  }
  expect(hashes).toEqual(
    Object.fromEntries(Object.entries(digest).map(([chain, head]) => [chain, head.hash])),
  );
});
