import { DAY_MS, instantOf, MINUTE_MS } from '@csc/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { phone } from '@/data/device/phone';
import { newCode, pass, press, server, setOnline, type } from '@/test/app';
import { entriesOf, nextSync, openCollect, pick, reachDetails, reachTube } from '@/test/collect';
import { save, scan, see, synced, valueOf } from '@/test/collect';
import { announcements, databases, system } from '@/test/device';

afterEach(() => jest.restoreAllMocks());

describe('the main job', () => {
  test('Acceptance check 5: a wrong check character shows "Invalid code", and nothing is saved', async () => {
    await reachTube();
    await scan('TUB-000001P');
    await see(/^Invalid code/);
    await press('Home', 'tab');
    await see('Pending sync: 0');
    await nextSync();
    expect(server.tables.samples).toEqual([]);
  });

  test('Acceptance check 6: a blood sample in a new tube is Collected and linked to its subject', async () => {
    const { first, tube } = await reachDetails();
    await press('Save Blood draw for 1001');
    const sample = await synced();
    expect(sample).toMatchObject({
      status: 'Collected',
      subjectId: first.subjectId,
      tubeQr: tube,
      sampleTypeId: 'blood-draw',
      volumeMl: 5,
      storageTempC: null,
    });
    const [entry, ...others] = entriesOf(sample);
    expect(others).toEqual([]);
    expect(entry).toMatchObject({ action: 'create', userId: 'riverside-staff', note: null });
    expect([entry.deviceId, entry.deviceTime, entry.serverTime].every(Boolean)).toBe(true);
    expect(JSON.parse(entry.newValue)).toMatchObject({ tubeQr: tube, volumeMl: 5 });
  });

  test('Acceptance check 11: a sample collected offline is pending, and gains its server time later', async () => {
    await reachDetails();
    await setOnline(false);
    await save();
    await see('Sample saved');
    expect(screen.getAllByText('Not synced yet')).not.toEqual([]);
    await press('Home', 'tab');
    await see('Pending sync: 1');
    expect(server.tables.samples).toEqual([]);

    await setOnline(true);
    await see('Pending sync: 0');
    expect(entriesOf(server.tables.samples[0])).toMatchObject([{ serverTime: expect.any(String) }]);
  });

  test('a further tube takes one scan and Save, and all of today’s tubes are listed', async () => {
    const { tube, prepared } = await reachDetails(async (tech, { subjectId }, second) => ({
      old: await tech.save(tech.collection(subjectId, { collectedAt: tech.time(-3 * DAY_MS) })),
      others: await tech.save(tech.collection(second.subjectId)),
    }));
    await save();
    await press('Collect another for this subject');
    await scan(newCode('TUB-'));
    await press('Save Blood draw for 1001');
    await see('2 tubes from this subject today');
    expect(screen.getByText(tube)).toBeOnTheScreen();
    expect(screen.queryByText(prepared.old.tubeQr)).toBeNull();
    expect(screen.queryByText(prepared.others.tubeQr)).toBeNull();
  });

  test('the subject, the step and the user are shown and spoken, and Back loses nothing', async () => {
    const { first, tube } = await reachDetails();
    await see('Subject 1001');
    await see('DEMO-01 · Born 1974');
    await see('Recording as Riverside Staff');
    await type('Comments', 'Left arm');
    await see('492 characters left');
    await press('Back');
    await see('DEMO-01 · Born 1974');
    await see(tube);
    await press('Back');
    await see(first.qrCode);
    await press('Continue with subject 1001');
    await press('Continue');
    await save();
    expect(await synced()).toMatchObject({ tubeQr: tube, comments: 'Left arm' });
    expect(announcements).toEqual(
      expect.arrayContaining([
        'Subject 1001. DEMO-01 · Born 1974',
        'Step 2 of 3: Type and tube',
        `Accepted. ${tube}`,
        `Sample saved. ${tube}. Blood draw · 5 mL · Subject 1001`,
      ]),
    );
  });

  test('a card that nobody has can be registered, and the collection goes on', async () => {
    await openCollect();
    await scan(newCode('SUB-'));
    await see(/^No subject at this site has the code/);
    await see(/^Last synced .* sync first/);
    await press('Register this subject');
    await type('Subject number', '1003');
    await press(/^Save/);
    await see('Step 2 of 3: Type and tube');
    await see('Subject 1003');
  });

  test('a card that a colleague has just registered is found by syncing', async () => {
    const { tech } = await openCollect();
    const { qrCode } = await tech.save(tech.registration({ subjectNumber: '1003' }));
    await scan(qrCode);
    await press('Sync now');
    await see('Subject 1003');
  });
});

describe('volume, temperature and comments', () => {
  test('a type fills in its volume, but never over one that was typed', async () => {
    await reachDetails();
    expect(valueOf('Volume')).toBe('5');
    await pick('Urine');
    expect(valueOf('Volume')).toBe('10');
    await type('Volume', '1,5');
    await pick('Nasal swab');
    await press('Back');
    await pick('Blood draw');
    await save();
    expect(await synced()).toMatchObject({ volumeMl: 1.5, sampleTypeId: 'blood-draw' });
    await press('Collect another for this subject');
    await scan(newCode('TUB-'));
    expect(valueOf('Volume')).toBe('5');
  });

  test('a value that cannot be right is refused beside its field, with the cause', async () => {
    await reachDetails();
    for (const [label, typed, cause, right] of [
      ['Volume', '1,2.3', /as one number/, '2'],
      ['Volume', '1e1', /as one number/, '2'],
      ['Volume', '1,000', /no thousands separator/, '2'],
      ['Volume', '0', /from 0.01 to 50/, '2'],
      ['Volume', '50.01', /from 0.01 to 50/, '2'],
      ['Volume', '', /Enter the volume in mL/, '2'],
      [/^Storage/, '-200', /from -196 to 60/, ''],
      ['Comments', 'x'.repeat(501), /at most 500/, ''],
      ['Collection time', '25:00', /as HH:mm/, null],
    ]) {
      await type(label, typed);
      await save();
      await see(cause);
      expect(screen.getByLabelText(label).props.accessibilityHint).toMatch(cause);
      if (right !== null) await type(label, right);
    }
    await nextSync();
    expect(server.tables.samples).toEqual([]);
  });

  test('a minus can be entered on a keypad that has none', async () => {
    await reachDetails();
    await type(/^Storage/, '80');
    await press('Switch between minus and plus');
    await save();
    expect(await synced()).toMatchObject({ storageTempC: -80 });
  });
});

describe('the collection time', () => {
  const inZone = (now, zone) => {
    jest.setSystemTime(Date.parse(now));
    system.timeZone = zone;
  };
  const [chicago, berlin] = ['America/Chicago', 'Europe/Berlin'];
  async function pickWallTime(wall) {
    await press('Pick a date and time');
    await press('Date and time');
    const wheels = screen.UNSAFE_getAllByProps({ testID: 'picker-wheels' })[0];
    await act(async () => wheels.props.onValueChange({}, new Date(`${wall}:00Z`)));
  }

  test('it defaults to now, and a late evening in Chicago stays on its own day', async () => {
    inZone('2026-12-08T19:30-06:00', chicago);
    await reachDetails();
    expect(valueOf('Collection time')).toBe('19:30');
    await see('8 Dec 2026');
    await save();
    expect((await synced()).collectedAt).toMatch(/^2026-12-08T19:30:.*-06:00$/);
    await see('1 tube from this subject today');
  });

  test('it can be typed, and the next tube can take the same time', async () => {
    inZone('2026-12-08T10:00-06:00', chicago);
    await reachDetails();
    expect(screen.queryByText('Same time as the previous tube')).toBeNull();
    await type('Collection time', '935');
    await save();
    await press('Collect another for this subject');
    await scan(newCode('TUB-'));
    expect(valueOf('Collection time')).toBe('10:00');
    await press('Same time as the previous tube');
    await save();
    await synced();
    expect(server.tables.samples.map(({ collectedAt }) => collectedAt)).toEqual(
      Array(2).fill('2026-12-08T09:35:00.000-06:00'),
    );
  });

  test('a time still to come is refused, and just after midnight the evening before is offered', async () => {
    inZone('2026-12-09T00:10-06:00', chicago);
    await reachDetails();
    await type('Collection time', '23:50');
    await save();
    await see(/in the future/);
    await press('Use 8 Dec 2026, 23:50 UTC-6');
    await save();
    expect((await synced()).collectedAt).toBe('2026-12-08T23:50:00.000-06:00');
  });

  test('after travel, a typed time is in the zone that the phone now has', async () => {
    inZone('2026-12-08T10:00-06:00', chicago);
    await reachTube();
    system.timeZone = 'Asia/Kolkata';
    await scan(newCode('TUB-'));
    await type('Collection time', '2115');
    await save();
    expect((await synced()).collectedAt).toBe('2026-12-08T21:15:00.000+05:30');
  });

  test('three digits that can mean two times are refused', async () => {
    inZone('2026-12-08T22:00-06:00', chicago);
    await reachDetails();
    await type('Collection time', '213');
    await save();
    await see(/^213 can mean two times/);
    await type('Collection time', '9:30 pm');
    await save();
    expect((await synced()).collectedAt).toBe('2026-12-08T21:30:00.000-06:00');
  });

  test('a time typed just after midnight never goes to the day before unasked', async () => {
    inZone('2026-12-08T23:59-06:00', chicago);
    await reachDetails();
    await pass(2 * MINUTE_MS);
    await type('Collection time', '0030');
    await save();
    await see(/in the future/);
    await type('Collection time', '0003');
    await save();
    await see(/it can mean either day/);
    await press('9 Dec 2026', 'radio');
    await save();
    expect((await synced()).collectedAt).toBe('2026-12-09T00:03:00.000-06:00');
  });

  test('a time more than 24 hours ago is saved only once it is confirmed', async () => {
    inZone('2026-12-08T10:00-06:00', chicago);
    await reachDetails();
    await pickWallTime('2026-12-07T09:00');
    await save();
    await see('More than 24 hours ago');
    await press('Change the time');
    await nextSync();
    expect(server.tables.samples).toEqual([]);
    await save();
    await press('Yes, the time is right');
    expect((await synced()).collectedAt).toBe('2026-12-07T09:00:00.000-06:00');
  });

  test('02:30 on 29 March 2026 in Berlin is refused, as it did not exist', async () => {
    inZone('2026-03-29T09:00+02:00', berlin);
    await reachDetails();
    await type('Collection time', '02:30');
    await save();
    await see(/That time did not exist/);
    expect(screen.queryByText('Sample saved')).toBeNull();
  });

  test('for 02:30 on 25 October 2026 in Berlin, the user chooses which of the two', async () => {
    inZone('2026-10-25T09:00+01:00', berlin);
    await reachDetails();
    await type('Collection time', '02:30');
    await save();
    await see(/came twice/);
    await pick(/^The first/);
    await save();
    expect((await synced()).collectedAt).toBe('2026-10-25T02:30:00.000+02:00');
  });

  test.each([
    ['ahead', DAY_MS],
    ['behind', -DAY_MS],
  ])('a phone that is a day %s warns, and still records the right time', async (_, errorMs) => {
    jest.spyOn(phone, 'now').mockImplementation(() => Date.now() + errorMs);
    await reachDetails();
    await see('This phone’s clock is wrong');
    await save();
    const sample = await synced();
    const [{ deviceTime, serverTime }] = entriesOf(sample);
    expect(Math.abs(instantOf(sample.collectedAt) - Date.now())).toBeLessThan(MINUTE_MS);
    expect(Math.abs(instantOf(deviceTime) - instantOf(serverTime) - errorMs)).toBeLessThan(
      MINUTE_MS,
    );
  });
});

describe('Save', () => {
  test('a refusal by the server shows with its way out, also at the next tube', async () => {
    const { tube } = await reachDetails();
    server.conflictOn(tube);
    await save();
    await see(`Not accepted: Collection of ${tube}`);
    await see('Not accepted by the server');
    expect(screen.queryByText('Sample saved')).toBeNull();
    await press('Collect another for this subject');
    await press('Resolve it');
    await see('Use a new label');
  });

  test('an Invalid tube does not count among today’s', async () => {
    await reachDetails(async (tech, { subjectId }) => {
      const { sampleId } = await tech.save(tech.collection(subjectId));
      await tech.save(tech.invalidation(sampleId));
    });
    await save();
    await see('1 tube from this subject today');
  });

  test('a double tap makes one sample', async () => {
    await reachDetails();
    const button = screen.getByRole('button', { name: /^Save / });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await synced();
    expect(server.tables.samples).toHaveLength(1);
  });

  test('a failed write stores nothing, keeps the form and says so', async () => {
    await reachDetails();
    await type('Volume', '4');
    databases.failNext(/insert into outbox/);
    await save();
    await see(/storage failed, so nothing was saved/);
    await save();
    const sample = await synced();
    expect(server.tables.samples).toMatchObject([{ volumeMl: 4 }]);
    expect(entriesOf(sample)).toHaveLength(1);
  });

  test('a code that was used elsewhere meanwhile is refused, and a new label keeps the details', async () => {
    const { tech, second, tube } = await reachDetails();
    await type('Comments', 'Fasting');
    await tech.save(tech.collection(second.subjectId, { tubeQr: tube }));
    await nextSync();
    await save();
    await see(`Code already assigned to tube ${tube} of subject 1002.`);
    await press('Rescan');
    await scan('TUB-000001O');
    await save();
    expect(await synced()).toMatchObject({ tubeQr: 'TUB-000001O', comments: 'Fasting' });
  });
});
