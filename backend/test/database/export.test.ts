import { PassThrough, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { writeExport } from '../../src/export/export';
import { useBackend, useUsers } from '../support/backend';
import { newCode } from '../support/client';
import { readCsv } from '../support/program';

const backend = useBackend();
const users = useUsers(backend);

const EVERYTHING = { studyId: null, siteIds: null };

async function bytesOf(kind, format, scope = {}) {
  const file = new PassThrough();
  const wanted = { kind, format, scope: { ...EVERYTHING, ...scope } };
  return (await Promise.all([buffer(file), writeExport(backend.db, wanted, file)]))[0];
}

const exported = async (kind, studyId = null) => String(await bytesOf(kind, 'csv', { studyId }));

const addEntries = (count) =>
  sql`select append_to_trail(null, array_agg(gen_random_uuid()), array_agg('user'::text),
    array_agg('x'::text), array_agg('{}'::json)) from generate_series(1, ${count}::int)`.execute(
    backend.db,
  );

async function rowsOf(kind, ...ids) {
  const rows = readCsv(await exported(kind));
  return ids.map((id) => rows.find((row) => row.id === id));
}

test('an export with no rows has a byte order mark and its header', async () => {
  expect(await exported('samples')).toMatch(/^\ufeff"study","subject_number",[^\n]*\r\n$/);
});

test('a derived, invalidated tube has the time of the draw, names and its signature', async () => {
  const { tech } = users;
  const [collectedAt, comments] = ['2026-12-07T19:30:00-06:00', '=1+1, "é"\nnext line'];
  const parent = await tech.collect({ collectedAt, comments });
  const [child] = (await tech.save(tech.preparation(parent.sampleId, [2.5]))).children;
  await tech.save(tech.edit(child.sampleId, { storageTempC: { from: -80, to: -20 } }));
  await tech.save(tech.invalidation(child.sampleId));

  const signature = { signed_by: 'Riverside Technician', signature_meaning: 'invalidation' };
  const tubes = readCsv(await exported('samples'));
  expect(tubes.find(({ id }) => id === parent.sampleId).comments).toBe(`'${comments}`);
  expect(tubes.find(({ id }) => id === child.sampleId)).toMatchObject({
    ...signature,
    parent_tube_code: parent.tubeQr,
    drawn_at: collectedAt,
    prepared_at: '2026-12-08T12:00:00.000+00:00',
    sample_type: 'Serum separation',
    site: 'Riverside Clinic',
    volume_ml: '2.5',
    storage_temp_c: '-20',
  });
  const trail = readCsv(await exported('audit')).filter(({ record }) => record === child.tubeQr);
  expect(trail).toMatchObject([
    {
      action: 'create',
      server_time: '2026-12-08T12:00:00.000Z',
      new_value: expect.stringContaining(`parent tube: ${parent.tubeQr}`),
    },
    { old_value: '-80', new_value: '-20', reason: 'Misread' },
    { action: 'invalidate', ...signature },
  ]);
  expect(trail[0].new_value).toContain('site: Riverside Clinic; sample type: Serum separation');
  expect(trail[0].new_value).not.toMatch(/[{"]|[0-9a-f]{8}-[0-9a-f]{4}-/);
});

test("a study's export has its own records and the sign-ins, and no other study's", async () => {
  const { staff } = users;
  await staff.collect();
  const subject = await staff.save(
    staff.registration({ studyId: 'demo-02', qrCode: newCode('PT-') }),
  );
  const { tubeQr } = await staff.save(
    staff.collection(subject.subjectId, { tubeQr: newCode('VL-') }),
  );
  expect(readCsv(await exported('samples', 'demo-02'))).toMatchObject([{ tube_code: tubeQr }]);
  const trail = await exported('audit', 'demo-02');
  for (const text of [tubeQr, subject.qrCode, 'sign_in']) expect(trail).toContain(text);
  expect(trail).not.toMatch(/TUB-|SUB-/);
});

test('subject 007 is 007 in CSV and text in XLSX, where times, numbers and flags have their types', async () => {
  const { hillview } = users;
  const [collectedAt, comments] = ['2026-12-07T19:30:00-06:00', 'ok;=1+1'];
  const { subjectId } = await hillview.save(hillview.registration({ subjectNumber: '007' }));
  await hillview.save(hillview.collection(subjectId, { collectedAt, comments, storageTempC: -80 }));
  const scope = { siteIds: ['hillview'] };

  expect(readCsv(String(await bytesOf('samples', 'csv', scope)))).toMatchObject([
    {
      subject_number: '007',
      comments: "ok;'=1+1",
      storage_temp_c: '-80',
      drawn_at: collectedAt,
    },
  ]);
  const book = await new ExcelJS.Workbook().xlsx.load(await bytesOf('samples', 'xlsx', scope));
  const [, names, ...rows] = book.getWorksheet('samples').getSheetValues();
  expect(
    rows.map((row) => Object.fromEntries(names.flatMap((name, at) => [[name, row[at]]]))),
  ).toMatchObject([
    {
      subject_number: '007',
      comments,
      storage_temp_c: -80,
      do_not_test: false,
      drawn_at: new Date(collectedAt),
      drawn_at_local: collectedAt,
      present_site: 'Hillview Clinic',
    },
  ]);
});

test('what a lab found in a box is in the exports of its tubes and of the box', async () => {
  const { staff, lab } = users;
  const [leaked, missing, extra] = [
    await staff.collect(),
    await staff.collect(),
    await staff.collect(),
  ];
  const shipmentId = await staff.pack('central-lab', leaked.sampleId, missing.sampleId);
  await staff.send(shipmentId, { transport: 'frozen' });
  await lab.receive(shipmentId, {
    exceptions: [
      { sampleId: leaked.sampleId, condition: 'leaked', note: 'Cap loose' },
      { sampleId: missing.sampleId, condition: 'missing' },
    ],
    unexpectedCodes: [extra.tubeQr],
  });
  await staff.save(
    staff.operation('problem.acknowledge', { recordId: leaked.sampleId, problem: 'leaked' }),
  );

  expect(await rowsOf('samples', leaked.sampleId, missing.sampleId, extra.sampleId)).toMatchObject([
    {
      status: 'Received',
      transport: 'frozen',
      receipt_condition: 'leaked',
      receipt_note: 'Cap loose',
      received_at: '2026-12-08T12:00:00.000+00:00',
      unacknowledged_problem: '',
    },
    {
      status: 'Shipped',
      receipt_condition: 'missing',
      received_at: '',
      received_by: '',
      unacknowledged_problem: 'missing',
    },
    { status: 'Collected', found_at_site: 'Central Lab', unacknowledged_problem: 'stray' },
  ]);
  expect(await rowsOf('shipments', shipmentId)).toMatchObject([
    {
      site: 'Riverside Clinic',
      destination: 'Central Lab',
      transport: 'frozen',
      tubes: '2',
      missing: '1',
      damaged: '1',
      unexpected_codes: extra.tubeQr,
      unacknowledged_problem: 'unexpected',
    },
  ]);
});

test('a tube that must not be tested has its causes, its draw and its signatures in the exports', async () => {
  const { tech } = users;
  const { sampleId, subjectId, tubeQr } = await tech.collect();
  const [child] = (await tech.save(tech.preparation(sampleId, [2]))).children;
  const [grandchild] = (await tech.save(tech.preparation(child.sampleId, [1]))).children;
  await tech.save(tech.signature('sample.hold', { sampleId, reason: 'Cloudy' }));
  await tech.save(tech.operation('subject.revoke_use', { subjectId, reason: 'Asked by letter' }));
  await tech.save(
    tech.signature('sample.dispose', { sampleId: grandchild.sampleId, reason: 'Use revoked' }),
  );

  const now = '2026-12-08T12:00:00.000+00:00';
  expect(await rowsOf('samples', grandchild.sampleId)).toMatchObject([
    {
      do_not_test: 'true',
      do_not_test_causes: 'hold: Cloudy; revoked',
      subject_status: 'Withdrawn',
      use_revoked_at: now,
      disposed_at: now,
      parent_tube_code: child.tubeQr,
      draw_tube_code: tubeQr,
    },
  ]);
  const signed = readCsv(await exported('audit')).filter(
    ({ record, signed_by }) => signed_by && [tubeQr, grandchild.tubeQr].includes(record),
  );
  expect(signed).toMatchObject([
    { action: 'hold', signature_meaning: 'hold', signed_by: 'Riverside Technician' },
    { action: 'dispose', signature_meaning: 'disposal', reason: 'Use revoked' },
  ]);
});

test.each(['csv', 'xlsx'])('an export as %s fails when its file does', async (format) => {
  const file = new Writable({ write: (_, __, done) => done(new Error('The disk is full')) });
  const wanted = { kind: 'audit', format, scope: EVERYTHING };
  await expect(writeExport(backend.db, wanted, file)).rejects.toThrow('The disk is full');
});

// PGlite has one session, so nothing can be written there meanwhile.
test.runIf(inject('backend').kind === 'postgres')(
  'what is saved during an export is not in it',
  async () => {
    const before = readCsv(await exported('audit')).length;
    let chunks = 0;
    const file = new Writable({
      write: (_, __, done) => (++chunks === 2 ? addEntries(1).then(() => done(), done) : done()),
    });
    expect(
      await writeExport(backend.db, { kind: 'audit', format: 'csv', scope: EVERYTHING }, file),
    ).toBe(before);
    expect(readCsv(await exported('audit'))).toHaveLength(before + 1);
  },
);
