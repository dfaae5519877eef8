import { MINUTE_MS } from '@csc/domain';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';
import { newCode } from '../support/client';

const backend = useBackend();
const users = useUsers(backend);
const rows = async (query) => (await sql.raw(query).execute(backend.db)).rows;
const at = (time) => `2026-12-08T${time}:00.000+00:00`;
const subject = { study: 'DEMO-02', site: 'Riverside Clinic', subject_number: '201' };

beforeAll(async () => {
  const { staff, lab } = users;
  const save = (name, fields) => staff.save(staff.operation(name, { subjectId, ...fields }));
  const { subjectId } = await staff.save(
    staff.registration({ studyId: 'demo-02', subjectNumber: '201', qrCode: newCode('PT-') }),
  );
  await save('visit.dose', { visit: 'Screening', dosedAt: at('08:00') });
  await save('visit.dose', { visit: 'Day 1', dosedAt: at('10:00') });
  await save('visit.dose', { visit: 'Day 1', dosedAt: at('10:05'), reason: 'Misread' });
  await save('visit.miss', { expectedTubeId: 'demo-02-pk-30', reason: 'No vein' });
  const late = { expectedTubeId: 'demo-02-pk-60', deviationReason: 'Subject was at lunch' };
  const { sampleId } = await staff.save(
    staff.collection(subjectId, { ...late, tubeQr: newCode('VL-') }),
  );
  await staff.collect();
  await lab.receive(await staff.ship('central-lab', sampleId));
  backend.wait(30 * MINUTE_MS);
  await lab.save(lab.operation('sample.report', { sampleId, reportedAt: at('12:20') }));
});

test('the console lists doses and missed draws by name', async () => {
  expect(await rows('select * from console.doses order by dosed_at')).toMatchObject([
    { ...subject, visit: 'Screening', dosed_at_local: at('08:00') },
    { ...subject, visit: 'Day 1', dosed_at_local: at('10:05') },
  ]);
  expect(await rows('table console.missed_draws')).toMatchObject([
    {
      ...subject,
      visit: 'Day 1',
      timepoint: 'PK 30 min',
      sample_type: 'Blood draw',
      reason: 'No vein',
    },
  ]);
});

test('a tube shows its place in the schedule, its deviation and its report', async () => {
  expect(await rows('select * from console.tubes order by study')).toMatchObject([
    { visit: null, out_of_window: false, extra: false, reported_at_local: null },
    {
      visit: 'Day 1',
      timepoint: 'PK 1 h',
      out_of_window: true,
      extra: false,
      deviation_reason: 'Subject was at lunch',
      reported_at_local: at('12:20'),
    },
  ]);
});

test('the trail shows only the dose or missed draw that changed', async () => {
  const trail = await rows(`select action, old_value, new_value, reason from console.audit_trail
    where record = '201' and field in ('doses', 'missedDraws') order by sequence`);
  expect(trail.map(Object.values)).toEqual([
    ['dose', null, `Screening: ${at('08:00')}`, null],
    ['dose', null, `Day 1: ${at('10:00')}`, null],
    ['dose', `Day 1: ${at('10:00')}`, `Day 1: ${at('10:05')}`, 'Misread'],
    ['miss_draw', null, 'Day 1 · PK 30 min · Blood draw: No vein', 'No vein'],
  ]);
});
