import { createStandIn } from '@csc/stand-in';
import { DAY_MS, HOUR_MS, SERVER_TIME_HEADER } from '@csc/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  colleague,
  newCode,
  pass,
  press,
  server,
  setOnline,
  signIn,
  startAs,
  type,
} from '@/test/app';
import { camera, setAppState } from '@/test/device';

async function addSubject() {
  await press('Subjects');
  await press('Add subject');
  const card = newCode('SUB-');
  await camera.show(card);
  await screen.findByText(card);
  await type('Subject number', 'R-001');
  await press('Save subject');
  await screen.findByText('Active');
  await press('Home', 'tab');
  return card;
}

test('offline, Home says so and counts unsent work, which goes up on reconnecting', async () => {
  await startAs();
  await setOnline(false);
  await addSubject();
  expect(await screen.findByText('Pending sync: 1')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
  await setOnline(true);
  await screen.findByText('Pending sync: 0');
  expect(screen.queryByText('Offline')).toBeNull();
});

test('sync runs on returning to the app, on request and every 30 seconds', async () => {
  await startAs();
  await pass(1000);
  const calls = jest.spyOn(server, 'fetch');
  await act(async () => setAppState('active'));
  await pass(0);
  expect(calls).toHaveBeenCalledTimes(1);
  await press('Sync now');
  await pass(0);
  expect(calls).toHaveBeenCalledTimes(2);
  await pass(30_000);
  expect(calls).toHaveBeenCalledTimes(3);
});

test('Home says when an item needs attention', async () => {
  await startAs();
  await setOnline(false);
  server.conflictOn(await addSubject());
  await setOnline(true);
  expect(await screen.findByText('1 item needs attention')).toBeVisible();
});

test('a failing server is told apart from having no signal', async () => {
  await startAs();
  const headers = { [SERVER_TIME_HEADER]: String(Date.now()) };
  globalThis.fetch = async () => new Response('{"code":"server_error"}', { status: 500, headers });
  await press('Sync now');
  await screen.findByText('The server failed. Nothing is lost; try again shortly.');
  expect(screen.queryByText('Offline')).toBeNull();
});

test.each([
  ['ahead', -DAY_MS],
  ['behind', DAY_MS],
])('Wrong clock: Home warns of a phone that is a day %s', async (direction, serverLeadMs) => {
  const { fetch } = createStandIn({ now: () => Date.now() + serverLeadMs });
  globalThis.fetch = fetch;
  await startAs();
  await screen.findByText(new RegExp(`It is (1 day|24 hours) ${direction}`));
});

test('Home warns in the session’s last hour, and Sign-in says why it ended', async () => {
  await startAs();
  expect(screen.queryByText(/Your session ends at/)).toBeNull();
  jest.setSystemTime(Date.now() + 11.5 * HOUR_MS);
  await pass(10_000);
  await type('Password', server.password);
  await press('Unlock');
  await screen.findByText(/Your session ends at/);
  jest.setSystemTime(Date.now() + HOUR_MS);
  await pass(10_000);
  await screen.findByText(/Your 12-hour session is over/);
});

test('signing out offline with unsent work warns of both, and keeps the work', async () => {
  await startAs();
  await setOnline(false);
  await addSubject();
  await press('Sign out');
  expect(screen.getByText(/1 item has not reached the server/)).toBeVisible();
  expect(screen.getByText(/Nobody can sign in on this phone/)).toBeVisible();
  await press('Sign out anyway');
  await signIn('tech');
  await screen.findByText(/Connection required/);

  await setOnline(true);
  await signIn('tech');
  await screen.findByText('Pending sync: 0');
  expect(server.tables.subjects).toMatchObject([{ createdBy: 'riverside-staff' }]);
});

test('signing out with nothing unsent asks no question', async () => {
  await startAs();
  await press('Sign out');
  expect(await screen.findByLabelText('E-mail')).toBeVisible();
});

test('the sender sees each problem with a box until someone there acknowledges it', async () => {
  const clinic = await colleague();
  const [missing, leaked, extra] = [
    await clinic.collect(),
    await clinic.collect(),
    await clinic.collect(),
  ];
  const shipmentId = await clinic.ship('central-lab', missing.sampleId, leaked.sampleId);
  await (
    await colleague('lab')
  ).receive(shipmentId, {
    exceptions: [
      { sampleId: missing.sampleId, condition: 'missing' },
      { sampleId: leaked.sampleId, condition: 'leaked', note: 'Cap was loose' },
    ],
    unexpectedCodes: [extra.tubeQr],
  });
  await startAs();
  await screen.findByText(/^Central Lab found more in SHP-/);
  await press('Show all 4 problems');
  await screen.findByText('Reported Problems');
  await screen.findByText(`${missing.tubeQr} did not arrive at Central Lab`);
  await screen.findByText(`${leaked.tubeQr} arrived leaked at Central Lab`);
  await screen.findByText(/Cap was loose$/);
  await screen.findByText(`Central Lab found ${extra.tubeQr} in a box that did not list it`);

  for (let left = 4; left > 0; left--) {
    expect(screen.getAllByText('Acknowledge')).toHaveLength(left);
    await act(async () => fireEvent.press(screen.getAllByText('Acknowledge')[0]));
    await pass(1000);
  }
  await screen.findByText('No problem is open');
  expect(server.tables.auditEntries.filter(({ action }) => action === 'acknowledge')).toMatchObject(
    Array(4).fill({ userId: 'riverside-staff' }),
  );
});

test('a lab sees a box on its way, and later a tube that it holds and must not test', async () => {
  const clinic = await colleague();
  const { sampleId, subjectId, tubeQr } = await clinic.collect();
  const shipmentId = await clinic.ship('central-lab', sampleId);
  await startAs('lab');
  await screen.findByText('1 box is on its way');
  await (await colleague('lab')).receive(shipmentId);
  await clinic.save(clinic.operation('subject.revoke_use', { subjectId, reason: 'Private' }));
  await press('Sync now');
  await screen.findByText('1 tube here must not be tested');
  expect(screen.queryByText('1 box is on its way')).toBeNull();
  await press('Show the tubes');
  await press(new RegExp(tubeQr));
  await screen.findByText('Do not test this tube');
  expect(screen.queryByText(/Private/)).toBeNull();
});
