import { screen, waitFor, within } from '@testing-library/react-native';
import { pass, press, startAs } from '@/test/app';

export const sees = (text) => screen.findByText(text);

/** Long enough for the sync that runs on a timer. */
export const nextSync = () => pass(31_000);

export async function openList(mailbox) {
  await startAs(mailbox);
  await press('Samples', 'tab');
}

export async function openTube({ tubeQr }, mailbox) {
  await openList(mailbox);
  await press(new RegExp(tubeQr));
  await sees('Audit history');
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** The codes in the list, from the top. */
export const listed = () =>
  within(screen.getByTestId('samples-list'))
    .queryAllByText(/^TUB-\w+$/)
    .map(textOf);

/** The text of each action in the history, from the top. */
export const events = () => screen.queryAllByTestId('audit-event').map(textOf);

export const expectNewestEvent = (pattern) => waitFor(() => expect(events()[0]).toMatch(pattern));
