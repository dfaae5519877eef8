import { HOUR_MS } from '@csc/domain';
import { screen } from '@testing-library/react-native';
import { common } from '@/components/texts';
import { Access } from '@/data/session/access';
import { colleague, newCode, pass, press, server, setOnline, startAs, type } from '@/test/app';
import { confirmCard, pick, save, scan, synced } from '@/test/collect';
import { camera } from '@/test/device';

/** Starts offline, beside a colleague's phone, with one synced tube. */
async function start() {
  const other = await colleague();
  const tube = await other.collect();
  const started = jest.spyOn(Access.prototype, 'start');
  await startAs();
  const access = started.mock.contexts.at(-1);
  const { site } = access.state.getState();
  await setOnline(false);
  server.setOffline(false);
  const online = globalThis.fetch;
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

  async function saveHere({ entity, op, payload }) {
    const command = { name: `${entity}.${op}`, payload };
    if (op === 'invalidate')
      await Promise.all([access.sign(command, server.password, 'staff@example.org'), pass(5000)]);
    else await Promise.all([site.save(command), pass(0)]);
    return payload;
  }
  async function review(title) {
    globalThis.fetch = online;
    await setOnline(true);
    await press('Review');
    await press(title);
    await screen.findByText('Not accepted');
  }
  return { other, tube, saveHere, review };
}

async function resolveBecause(reason) {
  await press(reason, 'radio');
  await press('Resolve');
  await screen.findByText('Nothing needs attention');
  await pass(1000);
}

const ways = () =>
  screen
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => label !== 'Back');
const onServer = ({ sampleId }) => server.tables.samples.find(({ id }) => id === sampleId);
const corrections = () => server.tables.auditEntries.filter(({ action }) => action === 'resolve');

async function registeredTwice(fields) {
  const { other, saveHere, review } = await start();
  const real = await other.save(other.registration({ subjectNumber: 'R-7' }));
  const twin = await saveHere(other.registration({ subjectNumber: 'R-7', ...fields?.(real) }));
  const tube = await saveHere(other.collection(twin.subjectId));
  await review(/Registration of subject R-7/);
  return { real, twin, tube };
}

test('"Same person" needs the existing subject’s card, and a typed one is noted', async () => {
  const { real, twin, tube } = await registeredTwice();
  expect(screen.getByText('Subject number R-7 is already used in this study.')).toBeVisible();
  expect(screen.getByText(`Collection of ${tube.tubeQr}`)).toBeVisible();
  expect(ways()).toEqual(['Same person', 'A different person', 'Set aside']);

  await press('Same person');
  await camera.show(twin.qrCode);
  await screen.findByText(/The server does not have that subject/);
  expect(screen.getByRole('button', { name: 'Scan the code first' })).toBeDisabled();
  await press('Type the code');
  await type('Code', real.qrCode);
  await press('Use this code');
  await press('I have checked that this is one person', 'checkbox');
  await press('Resolve');
  await screen.findByText('Give a reason.');
  await resolveBecause('Registered on two phones');
  expect(onServer(tube)).toMatchObject({ subjectId: real.subjectId, createdBy: 'riverside-staff' });
  expect(server.tables.auditEntries).toContainEqual(
    expect.objectContaining({ recordId: tube.sampleId, action: 'create', note: 'manual entry' }),
  );
});

test('a different person takes a new number and card, and keeps their tubes', async () => {
  const { twin, tube } = await registeredTwice(({ qrCode }) => ({ qrCode }));
  await press('A different person');
  await press(`Replace ${twin.qrCode}, which is taken`);
  await camera.show(newCode('SUB-'));
  await screen.findByText(/ becomes SUB-/);
  await press('Entry error', 'radio');
  await press('Resolve');
  await screen.findByText('Subject number R-7 is already used in this study.');
  await type('Subject number', 'R-8');
  await resolveBecause('Entry error');
  expect(onServer(tube)).toMatchObject({ subjectId: twin.subjectId, subjectNumber: 'R-8' });
});

test('going back leads to the other ways out, and asks first once a reason is typed', async () => {
  await registeredTwice();
  await press('Set aside');
  await press('Back');
  await press('A different person');
  await type('Or write your own', 'Twins');
  await press('Back');
  expect(await screen.findByText(common.unsaved.title)).toBeVisible();
});

test('setting a registration aside takes its tubes along', async () => {
  const { tube } = await registeredTwice();
  await press('Set aside');
  expect(screen.getByText(/It and all that waits on it/)).toBeVisible();
  await resolveBecause('Entered twice');
  expect(onServer(tube)).toBeUndefined();
  expect(corrections()).toMatchObject([{ note: 'set aside' }, { note: 'set aside' }]);
});

test('a tube whose code is taken goes up with a freshly scanned label', async () => {
  const { other, tube, saveHere, review } = await start();
  const mine = await saveHere(other.collection(tube.subjectId));
  server.conflictOn(mine.tubeQr);
  await review(/Collection of/);
  expect(screen.getByText('Code already assigned to a record at another site.')).toBeVisible();
  expect(screen.getByText(/^Riverside Staff · /)).toBeVisible();
  expect(screen.getByText('5 mL')).toBeVisible();

  await press('Use a new label');
  const label = newCode('TUB-');
  await camera.show(label);
  await screen.findByText(`${mine.tubeQr} becomes ${label}`);
  await resolveBecause('Entry error');
  expect(corrections()).toMatchObject([{ oldValue: mine.tubeQr, newValue: label }]);
});

test('a stale edit shows the value now on record, and can be made again over it', async () => {
  const { other, tube, saveHere, review } = await start();
  await other.save(other.edit(tube.sampleId, { volumeMl: { from: 5, to: 4 } }));
  await saveHere(other.edit(tube.sampleId, { volumeMl: { from: 5, to: 3 } }));
  await review(/Edit of/);
  expect(screen.getByText('5 mL → 3 mL')).toBeVisible();
  await press('Make the edit again');
  expect(await screen.findByText('4 mL')).toBeVisible();
  await resolveBecause('Checked against the source');
  expect(onServer(tube).volumeMl).toBe(3);
});

test('a time that the server finds in the future can be corrected', async () => {
  jest.setSystemTime(new Date(2026, 11, 8, 9));
  const { other, tube, saveHere, review } = await start();
  const trueNow = Date.now();
  jest.setSystemTime(trueNow + HOUR_MS / 6);
  const mine = await saveHere(other.collection(tube.subjectId));
  jest.setSystemTime(trueNow);
  await pass(0);
  await review(/Collection of/);
  await press('Correct the time');
  await type('Collection time', '0855');
  await resolveBecause('Entry error');
  expect(new Date(onServer(mine).collectedAt)).toEqual(new Date(2026, 11, 8, 8, 55));
});

test('an edit that the parent’s volume stood against can be tried again as it is', async () => {
  const { other, tube, saveHere, review } = await start();
  const { children } = await other.save(other.preparation(tube.sampleId, [4]));
  await saveHere(other.edit(tube.sampleId, { volumeMl: { from: 5, to: 3 } }));
  await review(/Edit of/);
  await press('Try again as it is');
  await other.save(other.edit(children[0].sampleId, { volumeMl: { from: 4, to: 2 } }));
  await pass(31_000);
  await resolveBecause('The cause is mended');
  expect(onServer(tube).volumeMl).toBe(3);
});

test('an invalidation that lost to a send says to tell the lab, and can only be set aside', async () => {
  const { other, tube, saveHere, review } = await start();
  await other.ship('central-lab', tube.sampleId);
  await saveHere(other.invalidation(tube.sampleId));
  await review(/Invalidation of/);
  expect(screen.getByText('Spilled')).toBeVisible();
  expect(screen.getByText(/Tell the lab/)).toBeVisible();
  expect(ways()).toEqual(['Set aside']);
  await press('Set aside');
  await resolveBecause('No longer applies');
  expect(corrections()).toMatchObject([{ reason: 'No longer applies' }]);
});

test('a retry that meets another refusal says so, and offers the ways out of that', async () => {
  const { other, tube, saveHere, review } = await start();
  await other.save(other.preparation(tube.sampleId, [4]));
  await saveHere(other.edit(tube.sampleId, { volumeMl: { from: 5, to: 3 } }));
  await review(/Edit of/);
  await other.save(other.invalidation(tube.sampleId));
  await pass(31_000);
  await press('Try again as it is');
  await press('The cause is mended', 'radio');
  await press('Resolve');
  await screen.findByText(`${tube.tubeQr} is Invalid, which is final.`);
  expect(ways()).toEqual(['Set aside']);
});

test('"Same person" shows what differs, asks, and moves the tubes but not a withdrawal', async () => {
  const { other, saveHere, review } = await start();
  const real = await other.save(other.registration({ subjectNumber: 'R-7' }));
  const twin = await saveHere(other.registration({ subjectNumber: 'R-7', yearOfBirth: 1974 }));
  const { subjectId } = twin;
  const tube = await saveHere(other.collection(subjectId));
  await saveHere(other.operation('subject.withdraw', { subjectId, reason: 'Registered in error' }));
  await review(/Registration of subject R-7/);
  await press('Same person');
  await camera.show(real.qrCode);
  await screen.findByText('Code: differs');
  expect(screen.getByText('Year of birth: differs')).toBeVisible();
  expect(screen.queryByText('Accepted')).toBeNull();
  expect(screen.getByText(new RegExp(`^Take card ${twin.qrCode} back`))).toBeVisible();
  expect(screen.getByText(/^The withdrawal entered here is not carried over/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Check the differences first' })).toBeDisabled();

  await press('I have checked that this is one person', 'checkbox');
  await press('Add the year of birth 1974 to subject R-7', 'checkbox');
  await resolveBecause('Registered on two phones');
  expect(onServer(tube).subjectId).toBe(real.subjectId);
  expect(server.tables.subjects.at(-1)).toMatchObject({ status: 'Active', yearOfBirth: 1974 });
});

test('Home counts the rows of the list, and a tube kept for the duplicate is finished after the merge', async () => {
  const { other, saveHere, review } = await start();
  const real = await other.save(other.registration({ subjectNumber: 'R-7' }));
  const twin = await saveHere(other.registration({ subjectNumber: 'R-7', qrCode: real.qrCode }));
  await saveHere(other.collection(twin.subjectId));
  await press('Collect sample');
  await scan(twin.qrCode);
  await pick('Urine');
  const kept = newCode('TUB-');
  await scan(kept);
  await press('Home', 'tab');
  await press('Keep it for later');
  await review(/Registration of subject R-7/);
  await press('Same person');
  expect(
    screen.getByText('1 item needs attention', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  await scan(real.qrCode);
  await resolveBecause('Registered on two phones');

  await press('Back');
  await press('Finish it');
  await confirmCard(real.qrCode);
  await save();
  await press('Yes, the time is right');
  expect(await synced()).toMatchObject({ tubeQr: kept, subjectId: real.subjectId });
});
