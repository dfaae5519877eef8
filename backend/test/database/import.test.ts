import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ACCOUNTS, SCHEDULE } from '../../src/import/layouts';
import { importAccounts, importSchedule } from '../../src/import/run';
import { readTable } from '../../src/import/table';
import { temporaryDirectory, useBackend } from '../support/backend';
import { post, signIn } from '../support/client';
import { workbookOf } from '../support/workbook';

const backend = useBackend();
const directory = temporaryDirectory();
beforeAll(() => backend.wait(Date.now() - backend.now()));

const rows = async (query) => (await sql.raw(query).execute(backend.db)).rows;
const call = (expression) => rows(`select console.${expression}`);
const everything = () =>
  rows(`select (select count(*) from audit_entries) as entries, (select count(*) from users) as users,
    (select count(*) from expected_tubes) as tubes, reference_version from installation`);

/** Gives what the import said. */
async function load(importer, layout, content, target, more) {
  const path = join(directory, 'manual.csv');
  writeFileSync(path, Array.isArray(content) ? [layout.columns, ...content].join('\n') : content);
  const said = [];
  const job = { path, table: await readTable(path, layout), reason: 'Amendment 2' };
  const manners = { say: (text) => said.push(text), confirm: async () => true };
  await importer(backend.db, { ...job, ...manners, ...more }, target);
  return said.join('\n');
}

async function refusalOf(attempt) {
  const before = await everything();
  const { message } = await attempt().then(expect.unreachable, (error) => error);
  expect(await everything()).toEqual(before);
  return message;
}

describe('a schedule', () => {
  let [study, studies] = ['', 0];
  beforeEach(async () => {
    study = `S${(studies += 1) + 100}`;
    await call(`create_study('${study}', 'Study', 'A${study}-', 'B${study}-')`);
  });
  const schedule = (content, more?) => load(importSchedule, SCHEDULE, content, study, more);
  const stored = () => rows(`select * from console.schedule where study = '${study}'`);
  const trail = () =>
    rows(
      `select * from console.audit_trail where entity = 'schedule' and study = '${study}' order by sequence`,
    );

  test('reaches a phone in the order of its file', async () => {
    const staff = await signIn(backend, 'staff');
    const { cursor } = await staff.pull();
    expect(
      await schedule(['Day 1,Pre-dose,BLOOD  DRAW,,-30,0', 'Day 1,,nasal-swab,2,,,45,"1,5"']),
    ).toBe(
      [
        'add     Day 1 · Pre-dose · Blood draw: 1 tube, 30 min before the dose ± 0 min',
        'add     Day 1 · Nasal swab: 2 tubes, prepare within 45 min, ship within 1.5 h',
        'Imported: 2 added.',
      ].join('\n'),
    );
    const { expectedTubes } = await staff.page(cursor);
    expect(expectedTubes.filter(({ studyId }) => studyId !== 'demo-02')).toMatchObject([
      {
        timepoint: 'Pre-dose',
        sampleTypeId: 'blood-draw',
        count: 1,
        minutesAfterDose: -30,
        windowMinutes: 0,
      },
      {
        timepoint: null,
        sampleTypeId: 'nasal-swab',
        count: 2,
        prepareWithinMinutes: 45,
        shipWithinHours: 1.5,
      },
    ]);
  });

  test('keeps the id of an unchanged row, replaces a changed one, and audits each with the reason', async () => {
    await schedule(['A,,Urine', 'B,PK,Urine,1,60,5', 'C,,Urine']);
    const [kept, changed, removed] = await stored();
    expect(await schedule(['New,,Urine', 'A,,Urine', 'B,PK,Urine,1,60,10'])).toContain(
      '1 added, 1 changed, 1 removed, 1 unchanged',
    );
    const now = await stored();
    expect(now).toMatchObject([{ visit: 'New' }, kept, { window_minutes: 10 }]);
    expect(now[2].id).not.toBe(changed.id);
    const { formerExpectedTubes } = await (await signIn(backend, 'staff')).page();
    expect(formerExpectedTubes).toContainEqual(
      expect.objectContaining({ id: changed.id, windowMinutes: 5 }),
    );
    expect(formerExpectedTubes).toContainEqual(expect.objectContaining({ id: removed.id }));
    expect((await trail()).slice(3)).toMatchObject([
      { record: study, action: 'add', field: 'New · Urine', old_value: null, new_value: '1 tube' },
      {
        action: 'change',
        old_value: '1 tube, 60 min after the dose ± 5 min',
        new_value: '1 tube, 60 min after the dose ± 10 min',
        reason: 'Amendment 2',
        note: 'Imported from manual.csv, row 4',
      },
      { action: 'remove', field: 'C · Urine', old_value: '1 tube', new_value: null },
    ]);
  });

  test('in a new order keeps its ids', async () => {
    await schedule(['A,,Urine', 'B,,Urine']);
    const before = await stored();
    expect(await schedule(['B,,Urine', 'A,,Urine'])).toContain('Imported: 2 moved.');
    expect(await stored()).toEqual(before.reverse());
    expect((await trail()).at(-1)).toMatchObject({
      action: 'move',
      old_value: 'row 2',
      new_value: 'row 3',
    });
  });

  test('changes nothing when it comes again, however that is typed', async () => {
    await schedule(['Étape 1,PK 1 h,Urine,2,1440,5,30,24', 'Étape 1,,Urine,1,-5']);
    const before = await everything();
    const again = [
      '',
      `étape1, pk  1H ,urine,2.0,1 440 min,±5,'30,"24,00 h"`,
      'ÉTAPE 1,-,Urine,,−5,n/a',
    ];
    expect(await schedule(again)).toBe('Nothing to change: 2 unchanged.');
    expect(await everything()).toEqual(before);
  });

  test('spells a name as it was first spelt, also after it had left the schedule', async () => {
    await schedule([
      'Day 1,PK 1 h,Urine',
      'DAY 1,pk 1h,Blood draw',
      'Day 1 2,,Urine',
      'Day 12,,Urine',
    ]);
    await schedule(['Other,,Urine']);
    await schedule(['day1,Pk1h,Nasal swab', 'day 12,,Urine']);
    expect(await stored()).toMatchObject([
      { visit: 'Day 1', timepoint: 'PK 1 h' },
      { visit: 'Day 12' },
    ]);
    expect((await trail())[1].field).toBe('Day 1 · PK 1 h · Blood draw');
  });

  test('keeps quotes and SQL as text', async () => {
    const visit = `'); drop table sites; -- %s \\`;
    await schedule([`${visit},=1+1,Urine`]);
    expect(await stored()).toMatchObject([{ visit, timepoint: '=1+1' }]);
  });

  test('with errors names the row and cause of each, and changes nothing', async () => {
    const faults = [
      ['Day 1,PK,Urine'],
      ['day 1,pk,URINE', 'already in row 2'],
      [
        ',,Plasma,0',
        'count must be a whole number from 1 to 50',
        'visit is missing',
        'no sample type "Plasma"',
      ],
      ['A,,Aliquoting', 'is a preparation'],
      ['B,,', 'sample_type is missing'],
      ['C,,Urine,1.5', 'not "1.5"'],
      ['D,,Urine,1,,5', 'window needs minutes_after_dose'],
      ['E,,Urine,1,1e9,5', 'minutes_after_dose must be'],
      ['F,,Urine,1,1.440', 'can be read in two ways'],
      ['G,,Urine,1,2 h,-5', 'window_minutes must be', 'not "2 h"'],
      ['H,,Urine,1,,,0,99999', 'ship_within_hours must be', 'prepare_within_minutes must be'],
      ['ditto,,Urine', 'Write the visit out'],
      [`${'I'.repeat(61)},,Urine`, 'at most 60 characters'],
    ];
    const message = await refusalOf(() => schedule(faults.map(([line]) => line)));
    const expected = faults.flatMap(([, ...causes], i) =>
      causes.map((cause) => expect.stringMatching(`^Row ${i + 2}: .*${cause}`)),
    );
    expect(message.split('\n')).toEqual(expect.arrayContaining(expected));
    expect(message.split('\n')).toHaveLength(expected.length + 1);
  });

  test('names a cell that cannot be read once, beside the other errors', async () => {
    const lines = [
      ['visit', 'sample_type', 'count'],
      ['A', 'Tears', { error: '#REF!' }],
    ];
    const file = await workbookOf({ Draws: lines });
    expect(await refusalOf(() => schedule(file))).toMatch(
      /^Row 2: The count shows the error #REF!.\nRow 2: There is no sample type "Tears".*\nNothing/,
    );
  });

  test('is not stored in a dry run, without a reason, or when the answer is no', async () => {
    const before = await everything();
    expect(await schedule(['A,,Urine'], { dryRun: true })).toMatch(/A · Urine[^]*dry run/);
    expect(await everything()).toEqual(before);
    expect(await refusalOf(() => schedule(['A,,Urine'], { reason: ' ' }))).toContain(
      'reason is missing',
    );
    const confirm = async () => false;
    expect(await refusalOf(() => schedule(['A,,Urine'], { confirm }))).toBe(
      'Nothing was imported.',
    );
  });

  test('is not stored if it would now do more than was shown', async () => {
    const confirm = async () => Boolean(await schedule(['B,,Urine']));
    await expect(schedule(['A,,Urine'], { confirm })).rejects.toThrow('meanwhile');
    expect(await stored()).toMatchObject([{ visit: 'B' }]);
  });

  test('keeps a sample type from being retired, and takes none that is', async () => {
    await call(`create_sample_type('Saliva', 'collection', 1)`);
    await schedule(['A,,Saliva']);
    const retire = (reason) => call(`retire_sample_type('saliva', '${reason}')`);
    expect(await refusalOf(() => retire('Dropped'))).toContain(`in the schedule of ${study}`);
    await schedule(['A,,Urine']);
    expect(await refusalOf(() => retire(''))).toContain('reason is missing');
    await retire('Dropped');
    expect(await refusalOf(() => retire('Again'))).toContain('Nothing would change');
    expect(await rows('select name from console.sample_types where retired')).toEqual([
      { name: 'Saliva' },
    ]);
    const { sampleTypes } = await (await signIn(backend, 'staff')).page();
    expect(sampleTypes.at(-1)).toMatchObject({ name: 'Saliva', retired: true });
    expect(await refusalOf(() => schedule(['A,,Saliva']))).toContain('is retired');

    await call(`reinstate_sample_type('Saliva', 'Back')`);
    expect(await schedule(['A,,Saliva'])).toContain('1 added');
    expect(
      await rows(
        `select new_value, reason from console.audit_trail where field = 'retired' order by sequence`,
      ),
    ).toEqual([
      { new_value: 'true', reason: 'Dropped' },
      { new_value: 'false', reason: 'Back' },
    ]);
  });
});

describe('a list of accounts', () => {
  let output;
  beforeEach(() => void (output = join(directory, `${randomUUID()}.csv`)));
  const accounts = (content, more?) => load(importAccounts, ACCOUNTS, content, output, more);
  const nurse = (mailbox) => `${mailbox}@example.org,A Nurse,site_staff,Riverside Clinic`;

  test('gives passwords that must be changed, in a private file and nowhere else', async () => {
    const said = await accounts([' Ana@Example.org ,Ana Núñez,Lab Tech,central lab', nurse('bo')]);
    expect(said).toContain('ana@example.org: Ana Núñez, lab_tech at Central Lab');
    expect(statSync(output).mode & 0o777).toBe(0o600);
    const handed = parse(readFileSync(output), { columns: true });
    expect(handed).toMatchObject([{ email: 'ana@example.org' }, { email: 'bo@example.org' }]);
    const trail = await rows(
      `select * from console.audit_trail where entity = 'user' and action = 'create'`,
    );
    expect(trail).toContainEqual(
      expect.objectContaining({
        record: 'bo@example.org',
        reason: 'Amendment 2',
        note: 'Imported from manual.csv, row 3',
      }),
    );
    for (const credentials of handed) {
      expect(said + JSON.stringify(trail)).not.toContain(credentials.password);
      expect((await post(backend, '/auth/sign-in', credentials)).body.mustChangePassword).toBe(
        true,
      );
    }
  });

  test('leaves alone an account that exists, also a deactivated one', async () => {
    await accounts([nurse('cy'), nurse('di')]);
    await call(`deactivate_account('di@example.org', 'Left')`);
    const before = await everything();
    expect(await accounts([nurse('cy'), nurse('di')])).toMatch(/deactivated.*\nNothing to change/);
    expect(await everything()).toEqual(before);
    output += '.more';
    await accounts([nurse('cy'), nurse('di'), nurse('ed')]);
    expect(parse(readFileSync(output), { columns: true })).toMatchObject([
      { email: 'ed@example.org' },
    ]);
  });

  test('with errors names each, and makes neither an account nor a file', async () => {
    const lines = [nurse('fay'), nurse('FAY'), nurse('lab'), 'gus,,doctor,Nowhere'];
    expect((await refusalOf(() => accounts(lines))).split('\n')).toEqual(
      [
        /^Row 3: fay@example.org is already in row 2/,
        /^Row 4: lab@example.org already exists as .*lab_tech at Central Lab/,
        /^Row 5: The name is missing/,
        /^Row 5: The role must be one of/,
        /^Row 5: There is no site "Nowhere"/,
        /^Row 5: The e-mail address must look/,
        /^Nothing was imported/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
    expect(existsSync(output)).toBe(false);
  });

  test('makes no account whose password cannot be written, and replaces no file', async () => {
    writeFileSync(output, 'earlier');
    expect(await refusalOf(() => accounts([nurse('hal')]))).toContain('already exists');
    expect(readFileSync(output, 'utf8')).toBe('earlier');
    output = join(directory, 'nowhere', 'passwords.csv');
    expect(await refusalOf(() => accounts([nurse('hal')]))).toContain('no such folder');
  });

  test('keeps the passwords when the commit fails, since its outcome may be unknown', async () => {
    await rows(`create constraint trigger failing after insert on users initially deferred
      for each row when (new.email = 'ivy@example.org') execute function refuse_change()`);
    expect(await refusalOf(() => accounts([nurse('ivy')]))).toContain(`Keep ${output}`);
    expect(readFileSync(output, 'utf8')).toContain('ivy@example.org');
  });
});
