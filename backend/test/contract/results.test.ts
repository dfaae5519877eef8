import { DAY_MS, MINUTE_MS } from '@csc/domain';
import { expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);
const report = (user, { sampleId }, fields = {}) =>
  user.operation('sample.report', { sampleId, reportedAt: user.time(), ...fields });

async function shipped() {
  const { tech } = users;
  const tubes = [await tech.collect(), await tech.collect()];
  return { tubes, boxId: await tech.ship('central-lab', ...tubes.map(({ sampleId }) => sampleId)) };
}

test('only the lab that has a tube reports its results, and the clinic learns of it', async () => {
  const { tech, lab } = users;
  const {
    tubes: [tube],
    boxId,
  } = await shipped();
  expect(await lab.verdicts(report(lab, tube))).toEqual(['tube_elsewhere']);
  await lab.receive(boxId);
  expect(await tech.verdicts(report(tech, tube))).toEqual(['labs_only']);
  const right = report(lab, tube);
  expect(
    await lab.verdicts(
      report(lab, tube, { reportedAt: lab.time(DAY_MS) }),
      report(lab, tube, { reportedAt: lab.time(-DAY_MS) }),
      right,
    ),
  ).toEqual(['time_in_future', 'before_arrival', 'ok']);
  expect(await tech.sample(tube.sampleId)).toMatchObject({
    status: 'Received',
    reportedAt: right.payload.reportedAt,
  });
  expect((await tech.history(tube.sampleId)).at(-1)).toMatchObject({
    action: 'report_results',
    userId: 'central-tech',
  });
});

test('a report is changed or taken back only with a reason, and a box keeps an earlier one', async () => {
  const { lab } = users;
  const { tubes, boxId } = await shipped();
  await lab.receive(boxId);
  const { reportedAt: first } = await lab.save(report(lab, tubes[0]));
  const reportedAt = lab.time(MINUTE_MS);
  const all = lab.operation('sample.report_all', {
    sampleIds: tubes.map(({ sampleId }) => sampleId),
    reportedAt,
  });
  expect(await lab.verdicts(report(lab, tubes[0], { reportedAt }), all)).toEqual([
    'already_reported',
    'ok',
  ]);
  expect((await lab.sample(tubes[0].sampleId)).reportedAt).toBe(first);
  expect((await lab.sample(tubes[1].sampleId)).reportedAt).toBe(reportedAt);
  await lab.save(report(lab, tubes[1], { reportedAt: null, reason: 'Wrong tube' }));
  expect((await lab.history(tubes[1].sampleId)).at(-1)).toMatchObject({
    oldValue: reportedAt,
    newValue: null,
    reason: 'Wrong tube',
  });
});

test('a tube on hold takes no report, unless a phone had saved that already', async () => {
  const { tech, lab } = users;
  const {
    tubes: [tube],
    boxId,
  } = await shipped();
  await lab.receive(boxId);
  await tech.save(tech.signature('sample.hold', { sampleId: tube.sampleId, reason: 'Query open' }));
  expect(await lab.verdicts(report(lab, tube), lab.signed(report(lab, tube)))).toEqual([
    'do_not_test',
    'ok',
  ]);
});

test('what a preparation lab reported, before or as a tube left, does not stand for the next lab', async () => {
  const { tech, prep, lab } = users;
  const { sampleId } = await tech.collect();
  await prep.receive(await tech.ship('prep-lab', sampleId));
  const { children } = await prep.save(prep.preparation(sampleId, [1, 1, 1]));
  const [before, late, kept] = children.map((child) => child.sampleId);
  await prep.save(report(prep, children[0]));
  const offline = prep.signed(
    prep.operation('sample.report_all', { sampleIds: [late, kept], reportedAt: prep.time() }),
  );
  await lab.receive(await prep.ship('central-lab', before, late));
  await prep.save(offline);
  expect((await prep.sample(kept)).reportedAt).not.toBeNull();
  expect((await lab.history(late)).at(-1).note).toMatch(/^reported at .*, before it was sent on$/);
  expect(await lab.verdicts(report(lab, children[0]), report(lab, children[1]))).toEqual([
    'ok',
    'ok',
  ]);
});
