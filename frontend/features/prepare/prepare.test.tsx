import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  colleague,
  newCode,
  pass,
  press,
  relaunch,
  server,
  setOnline,
  startAs,
  type,
} from '@/test/app';
import { camera } from '@/test/device';

const children = () => server.tables.samples.filter(({ parentSampleId }) => parentSampleId);
const field = (code, label) => within(screen.getByLabelText(code)).getByLabelText(label);
const fill = (code, label, text) => act(async () => fireEvent.changeText(field(code, label), text));

async function startWithParent(fields = {}) {
  const other = await colleague('staff');
  const parent = await other.collect(fields);
  await startAs('tech');
  await press('Prepare sample');
  await camera.show(parent.tubeQr);
  await press('Serum separation', 'radio');
  return { other, ...parent };
}

async function scanChild(code = newCode('TUB-')) {
  await camera.show(code);
  await screen.findByLabelText(`Remove ${code}`);
  return code;
}

test('Acceptance check 7: two 2 mL serum aliquots are Prepared, and their 5 mL parent Processed', async () => {
  const { sampleId } = await startWithParent();
  const first = await scanChild();
  await fill(first, 'Storage', '-80');
  const second = await scanChild();
  await screen.findByText('1 mL left of 5 mL');
  await press('Save preparation');
  await screen.findByText('2 tubes prepared');
  await pass(1000);

  const child = { parentSampleId: sampleId, status: 'Prepared', volumeMl: 2, storageTempC: -80 };
  expect(server.tables.samples).toMatchObject([
    { id: sampleId, status: 'Processed' },
    { ...child, tubeQr: first },
    { ...child, tubeQr: second },
  ]);
});

test('Acceptance check 8: children totalling 6 mL from a 5 mL parent are blocked', async () => {
  await startWithParent();
  await fill(await scanChild(), 'Volume', '3');
  const last = await scanChild();
  await screen.findByText('1 mL more than the parent’s 5 mL');
  await press('Save preparation');
  await screen.findByText(/total 6 mL, more than their parent's volume of 5 mL/);
  await pass(1000);
  expect(server.tables.samples).toMatchObject([{ status: 'Collected' }]);
  await fill(last, 'Volume', '2');
  expect(screen.queryByText(/total 6 mL/)).toBeNull();
});

test('three children of 1,10 mL fit a 3.30 mL parent, offline too', async () => {
  await startWithParent({ volumeMl: 3.3 });
  await setOnline(false);
  await fill(await scanChild(), 'Volume', '1,10');
  await scanChild();
  await scanChild();
  await screen.findByText('0 mL left of 3.3 mL');
  await press('Save preparation');
  await screen.findByText('3 tubes prepared');
  await setOnline(true);
  await pass(1000);
  expect(children().map(({ volumeMl }) => volumeMl)).toEqual([1.1, 1.1, 1.1]);
});

test('a repeated tube and a bad value are refused, and a removed row is not saved', async () => {
  await startWithParent();
  const [kept, dropped] = [await scanChild(), await scanChild()];
  await press('Type the code');
  await type('Code', kept.toLowerCase());
  await press('Use this code');
  await screen.findByText(`${kept} is already in this list.`);
  await type('Code', '');

  await fill(kept, 'Volume', '1.5');
  await fill(dropped, 'Storage', '-300');
  await press('Save preparation');
  await within(screen.getByLabelText(dropped)).findByText(/from -196 to 60/);
  await press('Back');
  await press('Keep working');
  await press(`Remove ${dropped}`);
  await press('Save preparation');
  await pass(1000);
  expect(children()).toMatchObject([{ tubeQr: kept, volumeMl: 1.5, storageTempC: null }]);
  await press('Back');
  expect(screen).toHavePathname('/');
});

test('a parent that is invalidated meanwhile makes no children, and the rows stay', async () => {
  const { other, sampleId, tubeQr } = await startWithParent();
  const child = await scanChild();
  await other.save(other.invalidation(sampleId));
  await pass(31_000);
  await press('Save preparation');
  await screen.findByText(`${tubeQr} is Invalid, which is final.`);
  expect(field(child, 'Volume')).toHaveDisplayValue('2');
  expect(children()).toEqual([]);
});

test("a Processed or shipped tube is no parent, but a withdrawn subject's tube is", async () => {
  const other = await colleague();
  const [processed, shipped, usable] = [
    await other.collect(),
    await other.collect(),
    await other.collect(),
  ];
  await other.save(other.preparation(processed.sampleId, [1]));
  await other.ship('central-lab', shipped.sampleId);
  await other.save(
    other.operation('subject.withdraw', { subjectId: usable.subjectId, reason: 'Moved' }),
  );
  await startAs('tech');
  await press('Prepare sample');
  await camera.show(processed.tubeQr);
  await screen.findByText(/already been processed/);
  await camera.show(shipped.tubeQr);
  await screen.findByText(/already been shipped/);
  await camera.show(usable.tubeQr);
  expect(await screen.findByText('Preparation type')).toBeOnTheScreen();
});

test('site staff have no Prepare tile, and its address tells them why', async () => {
  await startAs();
  expect(screen.queryByRole('button', { name: 'Prepare sample' })).toBeNull();
  await act(async () => router.push('/prepare'));
  await screen.findByText('Only a laboratory technician can do this.');
  expect(camera.isRunning()).toBe(false);
});

test('a code left in the Code field joins the list, and the parent is not Processed without it', async () => {
  await startWithParent();
  await scanChild();
  await press('Type the code');
  await type('Code', newCode('TUB-'));
  await press('Save preparation');
  await screen.findByText(/was still in the Code field/);
  await press('Save preparation');
  await screen.findByText('2 tubes prepared');
});

test('a removed tube comes back with Undo, as it was typed', async () => {
  await startWithParent();
  const child = await scanChild();
  await fill(child, 'Volume', '1.25');
  await press(`Remove ${child}`);
  await press('Undo');
  expect(field(child, 'Volume').props.value).toBe('1.25');
});

test('another type brings its default volume, but not over a typed one', async () => {
  await startWithParent();
  const [usual, typed] = [await scanChild(), await scanChild()];
  await fill(typed, 'Volume', '0.5');
  await press('Change type');
  await press('Aliquoting', 'radio');
  expect([usual, typed].map((code) => field(code, 'Volume').props.value)).toEqual(['1', '0.5']);
});

test('a half-finished preparation survives a restart, and is gone once it is saved', async () => {
  await startWithParent();
  const child = await scanChild();
  await fill(child, 'Storage', '-20');
  await pass(100);
  relaunch();
  await press('Finish it');
  await screen.findByText('Scan the parent tube');
  await press('Finish it');
  await press('Save preparation');
  await press('Prepare another');
  await pass(1000);
  expect(children()).toMatchObject([{ tubeQr: child, storageTempC: -20 }]);
  expect(screen.queryByText('Unfinished preparation')).toBeNull();
});

test('a preparation that the server refuses stops saying saved, and marks the taken label', async () => {
  await startWithParent();
  const [good, taken] = [await scanChild(), await scanChild()];
  server.conflictOn(taken);
  await press('Save preparation');
  await screen.findByText(/^Not accepted: Preparation from/);
  expect(screen.queryByText('2 tubes prepared')).toBeNull();
  await press('Resolve it');
  await press('Use a new label');
  await screen.findByText(`Replace ${taken}, which is taken`);
  expect(screen.getByText(`Replace ${good}`)).toBeOnTheScreen();
});

test('another subject’s tube stops the list, and switching keeps it for its own parent', async () => {
  const { other, sampleId, tubeQr } = await startWithParent();
  const next = await other.collect();
  await pass(31_000);
  const child = await scanChild();
  const scannedAt = Date.now();
  await camera.show(next.tubeQr);
  await screen.findByText('This is another subject’s tube');
  await press(/^Switch to subject/);
  await press('Serum separation', 'radio');
  await screen.findByText('0 new tubes');

  await press('Back');
  await press('Shipments');
  await press('New shipment');
  await press('Central Lab', 'radio');
  await press('Start packing');
  await camera.show(tubeQr);
  await screen.findByText(
    `Tubes prepared from ${tubeQr} are not saved yet. Finish or discard that first.`,
  );

  await pass(600_000);
  await act(async () => router.push('/prepare'));
  await press('Finish it');
  await press('Save preparation');
  await pass(1000);
  expect(children()).toMatchObject([{ tubeQr: child, parentSampleId: sampleId }]);
  expect(Date.parse(children()[0].collectedAt)).toBeLessThanOrEqual(scannedAt);
});

test('a preparation takes an earlier time and comments, and only its type and storage carry over', async () => {
  jest.setSystemTime(new Date('2027-03-01T09:30:00Z'));
  const { other } = await startWithParent({ collectedAt: '2027-03-01T09:00:00.000Z' });
  const next = await other.collect();
  await pass(31_000);
  await fill(await scanChild(), 'Storage', '-80');
  await press(/^Time and comments/);
  await type('Preparation time', '09:10');
  await type('Comments', 'Spun twice');
  await press('Done');
  await press('Save preparation');
  await press('Prepare another');

  await camera.show(next.tubeQr);
  await screen.findByText(`Serum separation from ${next.tubeQr}`);
  await screen.findByText(/^Subject .* · Blood draw · 5 mL$/);
  await scanChild();
  await press('Save preparation');
  await pass(1000);
  const carried = { sampleTypeId: 'serum-separation', storageTempC: -80 };
  expect(children()).toMatchObject([
    { ...carried, comments: 'Spun twice', collectedAt: expect.stringContaining('T09:10') },
    { ...carried, comments: '', collectedAt: expect.stringContaining('T09:3') },
  ]);
});
