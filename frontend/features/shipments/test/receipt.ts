import { MINUTE_MS } from '@csc/domain';
import { screen } from '@testing-library/react-native';
import {
  colleague,
  newCode,
  pass,
  press,
  relaunch,
  server,
  setOnline,
  signAs,
  type,
} from '@/test/app';
import { entriesOf, lookAway, nextSync, scan, see } from '@/test/collect';
import { vibrations } from '@/test/device';
import { confirm, findings, openBox, stored } from './steps';

const open = ({ tubeQr }) => press(new RegExp(`^${tubeQr}`));
const topRow = () => screen.getAllByText(/^TUB-\w+$/)[0];
const notesOn = (tubes) => tubes.map((tube) => entriesOf(stored(tube)).at(-1).note);

describe('checking a box', () => {
  test('Short box: once a tube is scanned, each other one must be called present or missing', async () => {
    const { tubes } = await openBox(3);
    await scan(tubes[0].tubeQr);
    await see('Scan each tube: 1 of 3');
    expect(screen.queryByText(/^Confirm receipt/)).toBeNull();
    await open(tubes[1]);
    await press('Mark it');
    await press('The other is missing');
    await confirm('Confirm receipt of 2 tubes, 1 missing');
    expect(findings(tubes)).toEqual(['Received ok', 'Received ok', 'Shipped missing']);
    expect(notesOn(tubes)).toEqual(['scanned', 'not scanned', null]);
  });

  test('a slip on the rest can be undone, and a tube called missing is only offered', async () => {
    const { tubes } = await openBox(3);
    await scan(tubes[0].tubeQr);
    await press('The other 2 are present');
    await press('Undo');
    await press('The other 2 are missing');
    await scan(tubes[1].tubeQr);
    await see('Scan each tube: 1 of 3');
    await press(`Use ${tubes[1].tubeQr}`);
    await confirm('Confirm receipt of 2 tubes, 1 missing');
    expect(findings(tubes)).toEqual(['Received ok', 'Received ok', 'Shipped missing']);
  });

  test('listed tubes that are in view together are all ticked, but not beside a stranger', async () => {
    const { tubes } = await openBox(3);
    await scan(tubes[0].tubeQr, tubes[1].tubeQr);
    await see('Scan each tube: 2 of 3');
    await scan(tubes[2].tubeQr, newCode('TUB-'));
    await see('More than one code is in view');
    expect(screen.getByText('Scan each tube: 2 of 3')).toBeOnTheScreen();
  });

  test('the tube in hand tops the list, also when it is shown again, and counts once', async () => {
    const { tubes } = await openBox(3);
    for (const { tubeQr } of [tubes[0], tubes[1], tubes[0]]) {
      await lookAway();
      await scan(tubeQr);
      expect(topRow()).toHaveTextContent(tubeQr);
    }
    await see(`${tubes[0].tubeQr} is checked already.`);
    await see('Scan each tube: 2 of 3');
  });

  test('a leaked tube is noted and put on hold in the same step', async () => {
    const { tubes } = await openBox(2);
    await open(tubes[1]);
    await press('Leaked', 'radio');
    await press('Put it on hold', 'checkbox');
    await type('Note on this tube', 'Cap was loose');
    await press('Close');
    await press('Keep working');
    await press('Mark it');
    await press('Confirm receipt of 2 tubes');
    await see('You sign as Central Technician. Meaning: not to be tested.');
    await signAs('lab');
    await confirm('Sign and confirm');
    expect(tubes.map(stored)).toMatchObject([
      { status: 'Received', receiptCondition: 'ok', doNotTest: false },
      { receiptCondition: 'leaked', receiptNote: 'Cap was loose', doNotTest: true },
    ]);
  });

  test('Extra tube: its code is recorded after a question, and nothing of its record is shown', async () => {
    const { clinic, box } = await openBox(1);
    const [extra, nearby] = [await clinic.collect(), await clinic.collect()];
    await scan(nearby.tubeQr);
    await see(`${nearby.tubeQr} is not on the list`);
    expect(vibrations.at(-1)).toBe('several');
    await press('Leave it out');
    await scan(extra.tubeQr);
    await press('It was in the box');
    await confirm();
    await nextSync();
    expect(box().unexpectedCodes).toEqual([extra.tubeQr]);
    expect([extra, nearby].map(stored)).toMatchObject([{ problem: 'stray' }, { problem: null }]);
    expect(screen.queryByText(new RegExp(stored(extra).subjectNumber))).toBeNull();
  });

  test('the time of arrival can be set earlier, but not before the box was sent', async () => {
    const { box } = await openBox(1);
    await press('Arrival and note');
    await type('Time of arrival', '08:15');
    await press('Done');
    await see(/^It cannot have arrived before it was sent/);
    await type('Time of arrival', '09:10');
    await press('Done');
    await confirm();
    expect(Date.parse(box().receivedAt)).toBe(Date.parse('2027-03-01T09:10:00Z'));
  });

  test('a half-checked box survives lost signal, the lock and a restart', async () => {
    const { tubes } = await openBox(3);
    await setOnline(false);
    await scan(tubes[0].tubeQr);
    await open(tubes[0]);
    await press('Thawed', 'radio');
    await pass(16 * MINUTE_MS);
    await type('Password', server.password);
    await press('Unlock');
    await press('Mark it');
    await pass(100);

    relaunch();
    await press('Shipments');
    await press('Receive shipment');
    await press(/^Go on checking/);
    await see('Scan each tube: 1 of 3');
    await press('The other 2 are present');
    await press('Confirm receipt of 3 tubes');
    await see(/^Connection required/);
    await setOnline(true);
    await confirm();
    expect(findings(tubes)).toEqual(['Received thawed', 'Received ok', 'Received ok']);
  });

  test('if a colleague confirms the box first, the screen says that its marks were not saved', async () => {
    const { tubes, box } = await openBox(1);
    await open(tubes[0]);
    await press('Broken', 'radio');
    await press('Mark it');
    await (await colleague('lab')).receive(box().id);
    await nextSync();
    await see(/^Someone else confirmed it first/);
    expect(findings(tubes)).toEqual(['Received ok']);
  });
});
