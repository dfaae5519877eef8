import { HOUR_MS, instantOf, MINUTE_MS } from '@csc/domain';
import { screen } from '@testing-library/react-native';
import { colleague, pass, press, server, startAs } from '@/test/app';
import { lookAway, nextSync, pick, scan, see } from '@/test/collect';
import { onDayOne } from '@/test/schedule';

const lines = () =>
  screen.queryAllByText(/^\d+ (timed|tubes? (to|await))/).map(({ props }) => props.children);

test('Home shows nothing while nothing waits, and without limits how many do and the oldest', async () => {
  const { tech } = await onDayOne();
  await startAs();
  expect(lines()).toEqual([]);
  await tech.collect({ collectedAt: tech.time(-2.1 * HOUR_MS) });
  await tech.collect();
  const held = await tech.collect({ collectedAt: tech.time(-9 * HOUR_MS) });
  await tech.save(tech.signature('sample.hold', { sampleId: held.sampleId, reason: 'Query' }));
  await nextSync();
  await see('2 tubes to prepare or ship');
  await see(/^The oldest was drawn 2 h \d min ago/);
});

test('the lines come soonest first, and each opens its list and its job', async () => {
  const { draw, preDose } = await onDayOne(70);
  await draw('pk-30', 40);
  await draw('screening-urine', 10, { sampleTypeId: 'urine' });
  await startAs('tech');
  await see('First: subject 2001, PK 1 h');
  expect(lines()).toEqual(['2 tubes to prepare', '2 timed draws', '1 tube to ship']);
  await see('15 min overdue');

  await press(/2 tubes to prepare/);
  await see('Due in 20 min');
  expect(screen.getAllByText(/^VL-/)[0]).toHaveTextContent(preDose.tubeQr);
  await press('Back');
  await press(/2 timed draws/);
  await see(/^Day 1 · PK 2 h · Blood draw/);
  await press('Collect sample');
  await see('Step 1 of 3: Subject');
});

test('a subject shows each visit, and a draw is recorded as missed there without the card', async () => {
  await onDayOne(45);
  await startAs();
  await press(/3 timed draws/);
  await press(/PK 30 min/);
  await see('1 of 4 tubes');
  expect(screen.getAllByText('Partly done')).toHaveLength(2);
  await see('To come');
  await press(/1 of 4 tubes/);
  await pick(/PK 30 min/);
  await press('Not drawn: PK 30 min');
  await pick('Subject not present');
  await press('Record as not drawn');
  await nextSync();
  expect(server.tables.subjects[0].missedDraws).toMatchObject([{ reason: 'Subject not present' }]);
});

test('a lab reports the results of a box, leaving out a held tube, and a tube shows its whole way', async () => {
  const { tech, draw } = await onDayOne(60);
  const tubes = [await draw('pk-30', 30), await draw('pk-60')];
  const boxId = await tech.ship('central-lab', ...tubes.map(({ sampleId }) => sampleId));
  await (await colleague('lab')).receive(boxId);
  await tech.save(tech.signature('sample.hold', { sampleId: tubes[1].sampleId, reason: 'Query' }));
  await startAs('lab');
  await press(/1 tube awaits results/);
  await press('Report results');
  await scan(tubes[1].tubeQr);
  await see(/no results can be reported/);
  await scan(server.tables.shipments.find(({ id }) => id === boxId).qrCode);
  await see(/^1 tube of SHP.* is left out/);
  await press('Record results for 1 tube');
  await see('Results are recorded as reported for 1 tube.');
  await nextSync();
  expect(server.tables.samples.filter(({ reportedAt }) => reportedAt).map(({ id }) => id)).toEqual([
    tubes[0].sampleId,
  ]);

  await press('Back');
  await see('Nothing is waiting');
  await press('Back');
  await press('Scan', 'tab');
  await scan(tubes[0].tubeQr);
  await see('Sent to Central Lab');
  expect(screen.getAllByText(/ 3\d min after the draw$/)).toHaveLength(3);
  await press('Take back the report');
  await pick('Wrong tube');
  await press('Take it back');
  await see('Not yet');
});

test('a wrong timepoint is corrected through Edit, and samples are filtered by visit', async () => {
  const { draw, screening } = await onDayOne(60);
  const tube = await draw('pk-30', 0, { deviationReason: 'Late' });
  await startAs();
  await press('Samples');
  await see(screening.tubeQr);
  await press('Filter');
  await press('Day 1', 'checkbox');
  await press('Show 2 samples');
  expect(screen.queryByText(screening.tubeQr)).toBeNull();

  await press(new RegExp(tube.tubeQr));
  await see('Out of window: Late');
  await press('Edit');
  await press('Day 1 · PK 30 min');
  await pick('Day 1 · PK 1 h');
  await pick('Entry error');
  await press('Review changes');
  await press('Save changes');
  await nextSync();
  expect(server.tables.samples.at(-1)).toMatchObject({ timepoint: 'PK 1 h', outOfWindow: false });
});

test('a tube that was taken off a report stays off, and each report starts with its own time', async () => {
  const tech = await colleague();
  const [kept, removed] = [await tech.collect(), await tech.collect()];
  await (
    await colleague('lab')
  ).receive(await tech.ship('central-lab', kept.sampleId, removed.sampleId));
  const box = server.tables.shipments[0].qrCode;
  await startAs('lab');
  await press('Shipments');
  await press('Report results');
  await scan(box);
  await press(`Remove ${removed.tubeQr}`);
  await lookAway();
  await scan(box);
  await press('Record results for 1 tube');

  await pass(5 * MINUTE_MS);
  await scan(removed.tubeQr);
  await press(`Use ${removed.tubeQr}`);
  await press('Record results for 1 tube');
  await nextSync();
  const [first, second] = server.tables.samples.map(({ reportedAt }) => instantOf(reportedAt));
  expect(second - first).toBeGreaterThanOrEqual(5 * MINUTE_MS);
});
