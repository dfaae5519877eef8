import { MINUTE_MS } from '@csc/domain';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  colleague,
  launch,
  pass,
  press,
  relaunch,
  server,
  setOnline,
  signIn,
  startAs,
  type,
} from '@/test/app';
import { pressBack, secrets, setAppState, uninstall } from '@/test/device';

const failures = () =>
  server.tables.auditEntries.filter(({ action }) => action === 'sign_in_failed');

test('Acceptance check 2: five wrong passwords lock sign-in for 15 minutes, each audited', async () => {
  launch();
  for (let tries = 0; tries < 4; tries++) {
    await signIn('staff', 'wrong');
    await screen.findByText('The e-mail address or password is wrong.');
  }
  await signIn('staff', 'wrong');
  await screen.findByText(/locked for 15 minutes/);
  expect(failures()).toHaveLength(5);

  await pass(10 * MINUTE_MS);
  await signIn();
  await screen.findByText(/locked for 5 minutes/);
  await pass(5 * MINUTE_MS);
  await signIn();
  await screen.findByText('Welcome,');
});

test('a monitor is turned away, and told where to go', async () => {
  launch();
  await signIn('monitor');
  await screen.findByText(/does not work in this app. Open the server’s address in a browser/);
  expect(server.tables.auditEntries.map(({ action }) => action)).toEqual(['sign_in', 'sign_out']);
});

test('the app locks after 15 idle minutes, stays locked over a restart, and unlocks offline', async () => {
  await startAs();
  await setOnline(false);
  await pass(15 * MINUTE_MS + 10_000);
  expect(screen.getByText('App Locked')).toBeOnTheScreen();
  expect(screen.queryByText('Welcome,')).toBeNull();

  relaunch();
  await type('Password', 'wrong');
  await press('Unlock');
  await screen.findByText('The password is wrong.');
  await type('Password', server.password);
  await press('Unlock');
  await screen.findByText('Welcome,');

  await setOnline(true);
  await pass(1000);
  expect(failures()).toMatchObject([
    { userId: 'riverside-staff', note: 'unlock, checked by the phone' },
  ]);
});

test('a failed sign-in leaves no password for the next user to reveal', async () => {
  launch();
  await press('Show password');
  await signIn('stuff');
  await screen.findByText('The e-mail address or password is wrong.');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    value: '',
    secureTextEntry: true,
  });
});

test('old typos lock nothing once the server has stopped counting them', async () => {
  launch();
  for (let tries = 0; tries < 5; tries++) {
    if (tries === 4) await colleague('staff');
    await signIn('staff', 'wrong');
    await screen.findByText('The e-mail address or password is wrong.');
  }
  await signIn();
  await screen.findByText('Welcome,');
});

describe('on a real phone', () => {
  async function lockOverForm() {
    await startAs();
    await press('Subjects');
    await press('Add subject');
    await type('Subject number', 'R-9');
    await pass(15 * MINUTE_MS + 10_000);
  }

  test('the lock covers the screens without removing them, and Back does not reach them', async () => {
    await lockOverForm();
    expect(screen.queryByLabelText('Subject number')).toBeNull();
    const hidden = screen.getByLabelText('Subject number', { includeHiddenElements: true });
    const styles = [];
    for (let view = hidden; view; view = view.parent)
      styles.push(StyleSheet.flatten(view.props.style));
    expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: 'none' }));
    expect(styles).not.toContainEqual(expect.objectContaining({ display: 'none' }));

    await act(async () => pressBack());
    await type('Password', server.password);
    await press('Unlock');
    expect(await screen.findByDisplayValue('R-9')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your work?')).toBeNull();
  });

  test('on Wi-Fi that leads nowhere, unlocking waits three seconds for the server', async () => {
    await lockOverForm();
    server.setDelay(60_000);
    await type('Password', server.password);
    await press('Unlock');
    await pass(3200);
    expect(screen.queryByText('App Locked')).toBeNull();
  });

  test('the app switcher shows neither a screen nor its sheet', async () => {
    await startAs();
    await press('Shipments');
    await press('New shipment');
    act(() => setAppState('inactive'));
    expect(screen.getAllByTestId('switcher-cover', { includeHiddenElements: true })).toHaveLength(
      2,
    );
    act(() => setAppState('active'));
    expect(screen.queryByTestId('switcher-cover')).toBeNull();
  });

  test('after a reinstall, the keychain signs nobody in', async () => {
    await startAs();
    screen.unmount();
    await uninstall();
    launch();
    await screen.findByLabelText('E-mail');
    expect(secrets.size).toBe(0);
  });
});

describe('passwords', () => {
  const FRESH = 'heron under the bridge';
  async function choose(fresh, repeated = fresh) {
    await type('New password', fresh);
    await type('New password again', repeated);
    await press('Save new password');
  }

  test('one that an administrator set has to be changed before anything opens', async () => {
    server.resetPassword('staff@example.org', 'given by the administrator');
    launch();
    await screen.findByText(/Ask your study’s administrator/);
    await signIn('staff', 'given by the administrator');
    await choose(FRESH, 'heron under the fridge');
    await screen.findByText('The two are not the same.');
    await choose('Password2027!');
    await screen.findByText(/too easy to guess/);
    await choose(FRESH);
    await screen.findByText(/^Last synced/);
  });

  test('that screen lapses, so that the next person cannot choose it', async () => {
    server.resetPassword('staff@example.org', 'given by the administrator');
    launch();
    await signIn('staff', 'given by the administrator');
    await screen.findByLabelText('New password');
    await pass(6 * MINUTE_MS);
    await choose(FRESH);
    await screen.findByText('Your session has ended. Sign in again.');
  });

  test('a change needs the present password and a connection', async () => {
    await startAs();
    await press('Change password');
    await type('Present password', 'wrong');
    await choose(FRESH);
    await screen.findByText('The password is wrong.');
    await type('Present password', server.password);
    await setOnline(false);
    await press('Save new password');
    await screen.findByText(/^Connection required/);
    await setOnline(true);
    await press('Save new password');
    await screen.findByText('Password changed', {}, { timeout: 20_000 });
  });
});
