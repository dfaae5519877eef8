// A real dump of a real PostgreSQL database, restored as the manual says.
import { execFileSync } from 'node:child_process';
import { MINUTE_MS } from '@csc/domain';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { verify } from '../../../backend/src/verify/verify';
import { createDatabase } from '../../../backend/test/support/postgres';
import { networks } from './networks';
import { collect, edit, pack, register, save, send, useClinic } from './stories';

let databaseUrl;
const { server, clinic, phoneOf } = useClinic(
  async () => (databaseUrl = await createDatabase(inject('backend').url)),
);

test('all that was done after the dump comes back at both sites, under its authors, times and signatures', async () => {
  const labSite = await server.addSite('other-lab', 'prep_lab');
  const early = await phoneOf(clinic.staff);
  const subject = await register(early);
  const tubes = [
    await collect(early, subject),
    await collect(early, subject),
    await collect(early, subject),
  ];
  await early.sync();
  const dump = execFileSync('pg_dump', ['--format=custom', databaseUrl], { maxBuffer: 2 ** 26 });

  server.wait(MINUTE_MS);
  const [late, lab] = [await phoneOf(clinic.tech), await phoneOf(labSite.tech)];
  await save(early, 'sample.invalidate', {
    sampleId: tubes[0].sampleId,
    invalidReason: 'mislabelled',
  });
  await edit(late, tubes[1], { volumeMl: { from: 5, to: 4 } });
  const { shipmentId } = await pack(late, tubes[2], labSite.id);
  await send(late, { shipmentId });
  await lab.site.call({ name: 'shipment.receive', payload: { shipmentId } });
  await save(early, 'subject.withdraw', { subjectId: subject.subjectId, reason: 'Consent' });
  for (const phone of [early, late, lab]) await phone.sync();
  const before = await clinic.feed();
  late.network = networks.offline;
  const unsent = await register(late);

  server.wait(MINUTE_MS);
  const restoredUrl = await createDatabase(inject('backend').url);
  execFileSync('pg_restore', ['--single-transaction', '--dbname', restoredUrl], { input: dump });
  await server.moveTo(restoredUrl);
  for (const [phone, user] of [
    [lab, labSite.tech],
    [late, clinic.staff],
  ] as const) {
    await phone.reconnect();
    await phone.access.closed();
    await phone.signIn(user);
  }
  // The withdrawal marks the shipped tube too, so it waits for the receipt.
  for (const phone of [early, late, lab, early, late, lab]) await phone.sync();

  const after = await clinic.feed();
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const list of ['subjects', 'samples', 'shipments'])
    expect(byId(after[list])).toMatchObject(byId(before[list]));
  expect(byId(after.subjects)[unsent.subjectId].createdBy).toBe(clinic.tech.id);
  for (const { status } of [early, late, lab])
    expect(status).toMatchObject({ pending: 0, attention: 0, missing: 0 });
  expect(
    (await sql`select from console.audit_trail where action = 'restore'`.execute(server.db)).rows,
  ).toHaveLength(1);
  await verify(server.db);
});
