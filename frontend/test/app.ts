// The whole app on the native preset: real SQLite, the stand-in, and Jest's fake timers.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandIn } from '@csc/stand-in';
import { renderRouter } from 'expo-router/testing-library';
import { signIn as signInOverHttp } from '../../backend/test/support/client';
import { network, restartDevice } from './device';

export { newCode } from '../../backend/test/support/client';

jest.mock('@/data/device/api-url', () => ({ apiUrl: 'http://stand-in.invalid' }));

/** A fresh one for each test. */
export let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createStandIn();
  globalThis.fetch = (url, init) => server.fetch(url, init);
});

/** Another phone, which speaks HTTP and skips the app's checks. */
export const colleague = (mailbox = 'tech') => signInOverHttp(server, mailbox);

export const launch = () => renderRouter('./app');

export function relaunch() {
  screen.unmount();
  restartDevice();
  launch();
}

let taps = 0;

/** Taps twice, as a gloved finger does. Each control is at a place of its own. */
export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  const nativeEvent = { pageX: 100, pageY: 100 * ++taps };
  await act(async () => {
    fireEvent.press(target, { nativeEvent, timeStamp: 0 });
    fireEvent.press(target, { nativeEvent, timeStamp: 300 });
  });
}

/** Adds to what the field shows, one key at a time. */
export async function keyIn(label, text, keyMs = 50) {
  const field = await screen.findByLabelText(label);
  for (const key of text) {
    await act(async () => {
      jest.advanceTimersByTime(keyMs);
      fireEvent.changeText(field, field.props.value + key);
    });
  }
}

/** Replaces the field's text. All but the last keys of a long text are pasted. */
export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  const keys = [...text];
  const pasted = keys.splice(0, Math.max(1, keys.length - 40)).join('');
  await act(async () => fireEvent.changeText(field, pasted));
  await keyIn(label, keys);
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export function setOnline(isOnline) {
  server.setOffline(!isOnline);
  return act(async () => network.setOnline(isOnline));
}

export async function signIn(mailbox = 'staff', password = server.password) {
  await type('E-mail', `${mailbox}@example.org`);
  await type('Password', password);
  await press('Sign in');
}

/** Launches the app and ends on Home, with all that the server had by then. */
export async function startAs(mailbox = 'staff') {
  launch();
  await signIn(mailbox);
  await screen.findByText(/^Last synced/);
}

/** Fills in a signature. Only the first since opening or unlocking asks for the address. */
export async function signAs(mailbox = 'staff', password = server.password) {
  await type('Password', password);
  if (screen.queryByLabelText('E-mail')) await type('E-mail', `${mailbox}@example.org`);
}
