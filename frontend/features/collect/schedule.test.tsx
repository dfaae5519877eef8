import { instantOf, MINUTE_MS } from '@csc/domain';
import { screen } from '@testing-library/react-native';
import { newCode, pass, press, relaunch, server, setOnline, startAs } from '@/test/app';
import { confirmCard, nextSync, pick, save, scan, see, synced } from '@/test/collect';
import { startAsNewPhone } from '@/test/newPhone';
import { onDayOne } from '@/test/schedule';

async function seat(minutesSinceDose) {
  const day = await onDayOne(minutesSinceDose);
  await startAs();
  await press('Collect sample');
  await scan(day.subject.qrCode);
  return day;
}
const subjectOnServer = () => server.tables.subjects[0];

test('a scheduled tube takes one scan and Save, which names its visit, and the next is chosen', async () => {
  await seat(null);
  await see('Scan Day 1 · Pre-dose · Blood draw');
  expect(screen.queryByText('Nasal swab')).toBeNull();
  await scan(newCode('VL-'));
  await press('Save Day 1 · Pre-dose · Blood draw for 2001');
  expect(await synced()).toMatchObject({ visit: 'Day 1', timepoint: 'Pre-dose', volumeMl: 5 });

  await press('Dosed now');
  await see('Due in 30 min');
  await press('Collect another for this subject');
  await see('Scan Day 1 · PK 30 min · Blood draw');
  await nextSync();
  expect(subjectOnServer().doses).toHaveLength(1);
});

test('a late draw is saved only after a reason, and marked', async () => {
  await seat(40);
  await see('10 min overdue');
  await scan(newCode('VL-'));
  await save();
  await see(/PK 30 min is 10 min late, and its window is 5 min/);
  await press('Save with this reason');
  await see('Give a reason.');
  await pick('Difficult venous access');
  await press('Save with this reason');
  expect(await synced()).toMatchObject({
    outOfWindow: true,
    deviationReason: 'Difficult venous access',
  });
});

test('a second tube for one timepoint is questioned', async () => {
  await seat(30);
  await pick(/Pre-dose/);
  await scan(newCode('VL-'));
  await save();
  await pick('Repeat asked for');
  await press('Save with this reason');
  expect(await synced()).toMatchObject({ timepoint: 'Pre-dose', extra: true });
});

test('a draw that was not made is recorded, and the checklist goes on', async () => {
  await seat(30);
  await press('Not drawn: PK 30 min');
  await pick('Subject declined');
  await press('Record as not drawn');
  await see('Scan Day 1 · PK 1 h · Blood draw');
  await nextSync();
  expect(subjectOnServer().missedDraws).toMatchObject([
    { timepoint: 'PK 30 min', reason: 'Subject declined' },
  ]);
});

test('an unscheduled draw takes any type, and the checklist returns after it', async () => {
  await seat(30);
  await press('Unscheduled draw');
  await pick('Nasal swab');
  await scan(newCode('VL-'));
  await press('Save Nasal swab for 2001');
  expect(await synced()).toMatchObject({ visit: null, sampleTypeId: 'nasal-swab' });
  await press('Collect another for this subject');
  await see('Scan Day 1 · PK 30 min · Blood draw');
});

test('a finished visit proposes nothing, until the user goes on to the next', async () => {
  const { draw, subject } = await onDayOne(120);
  for (const [row, minutes] of [
    ['pk-30', 90],
    ['pk-60', 60],
    ['pk-120', 0],
  ])
    await draw(row, minutes);
  await startAs();
  await press('Collect sample');
  await scan(subject.qrCode);
  await see('Nothing more is expected at Day 1.');
  await scan(newCode('VL-'));
  await see('Choose which tube this is to go on.');
  await press('Go on to Day 8');
  await press('Save Day 8 · Blood draw for 2001');
  expect(await synced()).toMatchObject({ visit: 'Day 8', extra: false });
});

test('a colleague’s tube moves the proposal on, but not once a tube is scanned for it', async () => {
  const { draw } = await seat(30);
  await see('Scan Day 1 · PK 30 min · Blood draw');
  await draw('pk-30');
  await nextSync();
  await see('Scan Day 1 · PK 1 h · Blood draw');
  await scan(newCode('VL-'));
  await draw('pk-60', 0, { deviationReason: 'Early' });
  await nextSync();
  await press('Save Day 1 · PK 1 h · Blood draw for 2001');
  await see(/expects 1 of these, and this is one more/);
});

test('two phones that work on one visit offline end in one checklist', async () => {
  const { dose, draw } = await seat(null);
  await dose(30);
  await draw('pk-30');
  await setOnline(false);
  await scan(newCode('VL-'));
  await save();
  await see('Sample saved');
  await setOnline(true);
  await see('Synced');
  await press('Collect another for this subject');
  await see('Scan Day 1 · PK 1 h · Blood draw');
  expect(screen.getAllByText(/^Blood draw · Drawn/)).toHaveLength(2);
});

test('a kept tube comes back with its own timepoint', async () => {
  const { subject } = await seat(30);
  await pick(/PK 2 h/);
  await scan(newCode('VL-'));
  await see('Step 3 of 3: Details');
  relaunch();
  await press('Collect sample');
  await confirmCard(subject.qrCode);
  expect(
    await screen.findByRole('button', { name: 'Save Day 1 · PK 2 h · Blood draw for 2001' }),
  ).toBeOnTheScreen();
});

test('a dose is corrected or taken back only with a reason', async () => {
  await seat(30);
  const [{ dosedAt }] = subjectOnServer().doses;
  await press('Correct');
  await press('No dose was given');
  await see('Give a reason.');
  await pick('Entry error');
  await press('No dose was given');
  await screen.findByRole('button', { name: 'Dosed now' });
  await press('Dosed now');
  await nextSync();
  expect(instantOf(subjectOnServer().doses[0].dosedAt)).toBeGreaterThanOrEqual(
    instantOf(dosedAt) + 30 * MINUTE_MS,
  );
  expect(
    server.tables.auditEntries
      .filter(({ action }) => action === 'dose')
      .map(({ reason }) => reason),
  ).toEqual([null, 'Entry error', null]);
});

test('no dose is recorded under a card that was scanned too long ago', async () => {
  await seat(null);
  await screen.findByRole('button', { name: 'Dosed now' });
  jest.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await press('Dosed now');
  await pass(1000);
  await see(/^Five minutes have passed/);
  await nextSync();
  expect(subjectOnServer().doses).toEqual([]);
});

test('a mark of not drawn is taken back with a reason', async () => {
  const { tech, subject } = await seat(30);
  await tech.save(
    tech.operation('visit.miss', {
      subjectId: subject.subjectId,
      expectedTubeId: 'demo-02-pk-60',
      reason: 'Declined',
    }),
  );
  await nextSync();
  await pick(/PK 1 h/);
  await press('Expect PK 1 h again');
  await pick('Wrong row');
  await press('Remove the mark');
  await see('Scan Day 1 · PK 30 min · Blood draw');
  await nextSync();
  expect(subjectOnServer().missedDraws).toEqual([]);
});

test('a kept tube that had no row is given none by itself', async () => {
  const { subject } = await seat(30);
  await press('Unscheduled draw');
  await scan(newCode('VL-'));
  relaunch();
  await press('Collect sample');
  await confirmCard(subject.qrCode);
  await see('Type of the unscheduled draw');
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});

describe('on a new phone, which has the subject but not their Screening tube,', () => {
  async function seatWith(beforeLookUp) {
    const { subject } = await onDayOne(null);
    await startAsNewPhone(beforeLookUp);
    await press('Collect sample');
    await scan(subject.qrCode);
    await pass(2000);
  }

  test('the card waits for a slow look-up, and the right visit is chosen', async () => {
    await seatWith(() => new Promise((resolve) => setTimeout(resolve, 1500)));
    await see('Scan Day 1 · Pre-dose · Blood draw');
  });

  test('two labels are not offered as unused without a word of the download', async () => {
    await seatWith();
    await scan(newCode('VL-'), newCode('VL-'));
    await see('More than one code is in view');
    await see(/a used label may pass as new/);
  });

  test('no tube is proposed if the look-up fails', async () => {
    await seatWith(() => Promise.reject(new TypeError('Cut')));
    await see(/Check the visit, and choose the tube yourself/);
    await scan(newCode('VL-'));
    expect(screen.queryByRole('button', { name: /^Save / })).toBeNull();
  });
});
