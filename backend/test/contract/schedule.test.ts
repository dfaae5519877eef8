import { MINUTE_MS } from '@csc/domain';
import { expect, test } from 'vitest';
import { newCode } from '../support';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);
const [PK_30, PK_60] = ['demo-02-pk-30', 'demo-02-pk-60'];

async function dosedSubject(minutesAgo: number | null) {
  const { tech } = users;
  const { subjectId } = await tech.save(
    tech.registration({ studyId: 'demo-02', qrCode: newCode('PT-') }),
  );
  const dose = (minutes, fields = {}) =>
    tech.operation('visit.dose', {
      subjectId,
      visit: 'Day 1',
      dosedAt: minutes === null ? null : tech.time(-minutes * MINUTE_MS),
      ...fields,
    });
  const draw = (expectedTubeId, fields = {}) =>
    tech.collection(subjectId, { tubeQr: newCode('VL-'), expectedTubeId, ...fields });
  const miss = (expectedTubeId, reason = 'No access') =>
    tech.operation('visit.miss', { subjectId, expectedTubeId, reason });
  const subject = async () => (await tech.pull()).subjects.find(({ id }) => id === subjectId);
  async function aliquotOf({ sampleId }) {
    const preparation = tech.preparation(sampleId, [2]);
    preparation.payload.children[0].tubeQr = newCode('VL-');
    return (await tech.save(preparation)).children[0];
  }
  if (minutesAgo !== null) await tech.save(dose(minutesAgo));
  return { tech, subjectId, dose, draw, miss, subject, aliquotOf };
}

test('the feed has DEMO-02’s schedule, and none for DEMO-01', async () => {
  const { expectedTubes } = await users.tech.page();
  expect(new Set(expectedTubes.map(({ studyId }) => studyId))).toEqual(new Set(['demo-02']));
  expect(expectedTubes.find(({ id }) => id === PK_60)).toMatchObject({
    visit: 'Day 1',
    timepoint: 'PK 1 h',
    sampleTypeId: 'blood-draw',
    count: 1,
    minutesAfterDose: 60,
    windowMinutes: 10,
  });
});

test('a draw keeps its visit and timepoint, and the lab sees them on its aliquot', async () => {
  const { tech, draw, aliquotOf } = await dosedSubject(60);
  const aliquot = await aliquotOf(await tech.save(draw(PK_60)));
  await tech.ship('central-lab', aliquot.sampleId);
  expect(await users.lab.sample(aliquot.sampleId)).toMatchObject({
    visit: 'Day 1',
    timepoint: 'PK 1 h',
    outOfWindow: false,
  });
});

test('a row of another study or type is refused', async () => {
  const { tech, draw } = await dosedSubject(60);
  const { subjectId } = await tech.save(tech.registration());
  expect(
    await tech.verdicts(
      tech.collection(subjectId, { expectedTubeId: PK_60 }),
      draw('nothing'),
      draw(PK_60, { sampleTypeId: 'urine' }),
    ),
  ).toEqual(['not_in_schedule', 'not_in_schedule', 'other_type_expected']);
});

test('a draw outside its window, or one too many, takes a reason and is marked', async () => {
  const { tech, draw } = await dosedSubject(60);
  const [late, extra] = [PK_30, PK_60].map((id) => draw(id, { deviationReason: ' Hard  access ' }));
  expect(
    await tech.verdicts(
      draw(PK_30),
      draw(PK_30, { deviationReason: ' ' }),
      late,
      draw(PK_60),
      draw(PK_60),
      extra,
    ),
  ).toEqual(['out_of_window', 'out_of_window', 'ok', 'ok', 'extra_tube', 'ok']);
  expect(await tech.sample(late.payload.sampleId)).toMatchObject({
    outOfWindow: true,
    extra: false,
    deviationReason: expect.stringMatching(/^Hard/),
  });
  expect(await tech.sample(extra.payload.sampleId)).toMatchObject({
    outOfWindow: false,
    extra: true,
  });
});

test('what a phone saved without knowing of a colleague’s dose or tube is kept, and marked', async () => {
  const { tech, draw } = await dosedSubject(60);
  const [first, second] = [tech.signed(draw(PK_30)), tech.signed(draw(PK_30))];
  expect(await tech.verdicts(first, second)).toEqual(['ok', 'ok']);
  expect(await tech.sample(second.payload.sampleId)).toMatchObject({
    outOfWindow: true,
    extra: true,
    deviationReason: null,
  });
});

test('a dose is changed only with a reason, and its tubes and their aliquots are judged again', async () => {
  const { tech, dose, draw, subject, aliquotOf } = await dosedSubject(null);
  const tube = await tech.save(draw(PK_60));
  const aliquot = await aliquotOf(tube);
  const marks = async () => [
    (await tech.sample(tube.sampleId)).outOfWindow,
    (await tech.sample(aliquot.sampleId)).outOfWindow,
  ];
  const { dosedAt } = await tech.save(dose(120, { visit: ' day  1' }));
  expect(await marks()).toEqual([true, true]);

  const reason = 'Entry error';
  expect(
    await tech.verdicts(
      dose(-30),
      dose(60, { visit: 'Day 99' }),
      dose(60),
      dose(60, { reason, formerDosedAt: tech.time() }),
      dose(60, { formerDosedAt: dosedAt }),
      dose(60, { reason, formerDosedAt: dosedAt }),
    ),
  ).toEqual([
    'time_in_future',
    'not_in_schedule',
    'dose_recorded',
    'dose_recorded',
    'reason_required',
    'ok',
  ]);
  expect(await marks()).toEqual([false, false]);
  expect((await tech.history(aliquot.sampleId)).at(-1)).toMatchObject({
    field: 'outOfWindow',
    reason: null,
  });
  await tech.save(dose(null, { reason }));
  expect((await subject()).doses).toEqual([]);
  expect(await tech.verdicts(dose(58, { reason, formerDosedAt: dosedAt }))).toEqual([
    'dose_recorded',
  ]);
});

test('a draw that was not made is recorded with its reason, until it is made after all', async () => {
  const { tech, draw, miss, subject, subjectId } = await dosedSubject(60);
  expect(await tech.verdicts(miss(PK_60, ''), miss(PK_60))).toEqual(['reason_required', 'ok']);
  expect((await subject()).missedDraws).toEqual([
    { visit: 'Day 1', timepoint: 'PK 1 h', sampleTypeId: 'blood-draw', reason: 'No access' },
  ]);
  expect(await tech.verdicts(draw(PK_60), miss(PK_60))).toEqual(['ok', 'already_drawn']);
  expect((await subject()).missedDraws).toEqual([]);
  expect((await tech.history(subjectId)).at(-1)).toMatchObject({
    field: 'missedDraws',
    note: 'drawn after all',
  });
});

test('an edit moves a draw and its aliquots to another timepoint, and a new time is judged too', async () => {
  const { tech, draw, aliquotOf } = await dosedSubject(60);
  const tube = await tech.save(draw(PK_30, { deviationReason: 'Late' }));
  const aliquot = await aliquotOf(tube);
  const move = ({ sampleId }, from, to) => tech.edit(sampleId, { expectedTubeId: { from, to } });
  expect(
    await tech.verdicts(
      move(aliquot, PK_30, PK_60),
      move(tube, PK_30, 'demo-02-screening-urine'),
      move(tube, null, PK_60),
      move(tube, PK_30, PK_60),
    ),
  ).toEqual(['visit_of_draw', 'other_type_expected', 'edit_stale', 'ok']);
  expect(await tech.sample(aliquot.sampleId)).toMatchObject({
    expectedTubeId: PK_60,
    timepoint: 'PK 1 h',
    outOfWindow: false,
  });
  expect(await tech.history(tube.sampleId)).toContainEqual(
    expect.objectContaining({
      field: 'timepoint',
      oldValue: 'PK 30 min',
      newValue: 'PK 1 h',
      reason: 'Misread',
    }),
  );
  await tech.save(
    tech.edit(tube.sampleId, {
      collectedAt: { from: tube.collectedAt, to: tech.time(-20 * MINUTE_MS) },
    }),
  );
  expect((await tech.sample(aliquot.sampleId)).outOfWindow).toBe(true);
});

test('an unscheduled draw can be put on the schedule in the batch that brings it', async () => {
  const { tech, draw } = await dosedSubject(60);
  await tech.save(draw(PK_60));
  const loose = draw(null);
  const { sampleId } = loose.payload;
  expect(
    await tech.verdicts(loose, tech.edit(sampleId, { expectedTubeId: { from: null, to: PK_60 } })),
  ).toEqual(['ok', 'ok']);
  expect(await tech.sample(sampleId)).toMatchObject({ visit: 'Day 1', extra: true });
});

test('a tube that is recorded again keeps its row and its reason, and is no extra', async () => {
  const { tech, draw } = await dosedSubject(60);
  const old = await tech.save(draw(PK_30, { deviationReason: 'Late' }));
  await tech.save(tech.invalidation(old.sampleId, { invalidReason: 'mislabelled' }));
  const { sampleId } = await tech.save(
    draw(undefined, { replacesSampleId: old.sampleId, collectedAt: old.collectedAt }),
  );
  expect(await tech.sample(sampleId)).toMatchObject({
    timepoint: 'PK 30 min',
    outOfWindow: true,
    extra: false,
    deviationReason: 'Late',
  });
});

test('a pre-dose tube that is drawn after the dose takes a reason, and is marked', async () => {
  const { tech, draw } = await dosedSubject(20);
  const unaware = tech.signed(draw('demo-02-pre-dose'));
  expect(await tech.verdicts(draw('demo-02-pre-dose'), unaware)).toEqual(['out_of_window', 'ok']);
  expect((await tech.sample(unaware.payload.sampleId)).outOfWindow).toBe(true);
});

test('moving one of two tubes away leaves neither an extra, and no reason that no longer applies', async () => {
  const { tech, draw } = await dosedSubject(60);
  const wrong = await tech.save(draw(PK_30, { deviationReason: 'Late' }));
  const right = await tech.save(
    draw(PK_30, { deviationReason: 'Repeat', collectedAt: tech.time(-30 * MINUTE_MS) }),
  );
  await tech.save(tech.edit(wrong.sampleId, { expectedTubeId: { from: PK_30, to: PK_60 } }));
  expect(await tech.sample(wrong.sampleId)).toMatchObject({
    outOfWindow: false,
    deviationReason: null,
  });
  expect((await tech.sample(right.sampleId)).extra).toBe(false);
});

test('a shipped aliquot follows its draw when that is recorded again, and when the new record is edited', async () => {
  const { tech, draw, aliquotOf } = await dosedSubject(60);
  const old = await tech.save(draw(PK_30, { deviationReason: 'Late' }));
  const { sampleId } = await aliquotOf(old);
  await tech.ship('central-lab', sampleId);
  await tech.save(tech.invalidation(old.sampleId, { invalidReason: 'other', text: 'Label torn' }));
  const again = await tech.save(
    draw(PK_60, { replacesSampleId: old.sampleId, collectedAt: old.collectedAt }),
  );
  expect(await users.lab.sample(sampleId)).toMatchObject({
    timepoint: 'PK 1 h',
    outOfWindow: false,
  });
  const to = tech.time(-15 * MINUTE_MS);
  await tech.save(tech.edit(again.sampleId, { collectedAt: { from: again.collectedAt, to } }));
  expect(await users.lab.sample(sampleId)).toMatchObject({ drawnAt: to, outOfWindow: true });
});
