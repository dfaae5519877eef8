// A tube must never land on the previous subject.
import { MINUTE_MS } from '@csc/domain';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fc from 'fast-check';
import { newCode, pass, press, relaunch, server, signIn, type } from '@/test/app';
import { lookAway, nextSync, pick, reachDetails, reachTube } from '@/test/collect';
import { save, scan, see, synced, valueOf } from '@/test/collect';
import { camera, setAppState, vibrations } from '@/test/device';
import { draftOf, START } from './flow';
import { nextFlow } from './nextFlow';

const FIRST_STEP = 'Step 1 of 3: Subject';

/** Time passes and no timer fires, as on a sleeping phone. */
const sleep = (ms) => jest.setSystemTime(Date.now() + ms);

async function lockAndUnlock() {
  await pass(15 * MINUTE_MS + 10_000);
  await type('Password', server.password);
  await press('Unlock');
}

const interruptions = [
  ['five idle minutes', () => pass(5 * MINUTE_MS + 5000)],
  ['the lock', lockAndUnlock],
  [
    'a restart',
    async () => {
      relaunch();
      await press('Collect', 'tab');
    },
  ],
  [
    'six minutes in the background',
    async () => {
      act(() => setAppState('background'));
      sleep(6 * MINUTE_MS);
      act(() => setAppState('active'));
    },
  ],
];

describe.each(interruptions)('after %s', (_, interrupt) => {
  test('no further tube is taken until a card is scanned', async () => {
    await reachDetails();
    await save();
    await press('Collect another for this subject');
    await interrupt();
    await see(FIRST_STEP);
    await scan(newCode('TUB-'));
    await see("This is a tube's code. Scan a subject instead.");
    expect(screen.queryByText('Unfinished collection')).toBeNull();
  });

  test('an unfinished tube comes back with its subject’s card, and its time is confirmed', async () => {
    const { first, tube } = await reachDetails();
    await type('Volume', '4');
    const time = valueOf('Collection time');
    await interrupt();
    await see(/Scan the card of subject 1001/);
    await lookAway();
    await scan(first.qrCode);
    await save();
    await see('Confirm the collection time');
    await press('Yes, the time is right');
    expect(await synced()).toMatchObject({
      subjectId: first.subjectId,
      tubeQr: tube,
      volumeMl: 4,
      collectedAt: expect.stringContaining(`T${time}`),
    });
  });
});

test('a short look at another app, or steady work, keeps the subject', async () => {
  await reachDetails();
  act(() => setAppState('background'));
  await pass(4 * MINUTE_MS);
  act(() => setAppState('active'));
  await type('Comments', 'Difficult vein');
  await pass(4 * MINUTE_MS);
  await save();
  expect(await synced()).toMatchObject({ subjectNumber: '1001' });
});

test('a scan or a Save that comes too late does nothing, even before a timer has noticed', async () => {
  const { first } = await reachTube();
  sleep(6 * MINUTE_MS);
  await scan(newCode('TUB-'));
  await see('Scan the subject again');
  expect(vibrations).toEqual(['heavy', 'error']);

  await lookAway();
  await scan(first.qrCode);
  await scan(newCode('TUB-'));
  sleep(6 * MINUTE_MS);
  await save();
  await see(FIRST_STEP);
  await nextSync();
  expect(server.tables.samples).toEqual([]);
});

test.each([
  ['the lock', lockAndUnlock],
  ['Next subject', () => press('Next subject')],
])('a card left lying in view does not scan itself after %s', async (_, interrupt) => {
  const { first } = await reachDetails();
  await save();
  await see('Sample saved');
  await interrupt();
  for (let frame = 0; frame < 24; frame++) await scan(first.qrCode);
  await see(FIRST_STEP);
  await press(`Use ${first.qrCode}`);
  await see('Subject 1001');
});

test('the offer to use the last card ends when that card is taken away', async () => {
  const { first } = await reachTube();
  await press('Stop collecting');
  await scan(first.qrCode);
  await see(`Use ${first.qrCode}`);
  await lookAway();
  expect(screen.queryByText(`Use ${first.qrCode}`)).toBeNull();
});

test('an unfinished tube never passes to the next subject', async () => {
  const { second, tube } = await reachDetails();
  await type('Comments', 'About the first subject');
  await pass(6 * MINUTE_MS);
  await scan(second.qrCode);
  await see(/Switching discards the unsaved tube/);
  await press('Switch to subject 1002');
  await see('Scan the tube');
  expect(screen.queryByText(tube)).toBeNull();
  await scan(newCode('TUB-'));
  await pick('Urine');
  await save();
  expect(await synced()).toMatchObject({ subjectId: second.subjectId, comments: '' });
});

test('an unfinished tube is offered back to its own user only', async () => {
  await reachDetails();
  relaunch();
  await see('A tube from subject 1001 is not saved yet.');
  await press('Sign out');
  await signIn('tech');
  await press('Collect sample');
  await see('Scan the subject’s card');
  expect(screen.queryByText('Unfinished collection')).toBeNull();

  await press('Home', 'tab');
  await press('Sign out');
  await signIn('staff');
  await press('Finish it');
  await see(/Scan the card of subject 1001/);
});

describe('another card at the tube step', () => {
  test('it stops the flow, even with a tube beside it, and offers to switch', async () => {
    const { second } = await reachTube();
    await scan(newCode('TUB-'), second.qrCode);
    await see('This is another subject’s card');
    expect(camera.isRunning()).toBe(false);
    await press('Switch to subject 1002');
    await scan(newCode('TUB-'));
    await pick('Blood draw');
    await save();
    expect(await synced()).toMatchObject({ subjectId: second.subjectId });
  });

  test('the user can stay, and is not asked again while it lies there', async () => {
    const { second } = await reachTube();
    await scan(second.qrCode);
    await press('Stay with subject 1001');
    await scan(second.qrCode, newCode('TUB-'));
    await press('Save Blood draw for 1001');
    expect(await synced()).toMatchObject({ subjectNumber: '1001' });
  });

  test('a card that is not registered stops it too', async () => {
    await reachTube();
    await scan(newCode('SUB-'));
    await press('Switch to this card');
    await see('Register this subject');
  });
});

describe('leaving', () => {
  test('coming back from another tab starts with the card', async () => {
    await reachTube();
    await press('Home', 'tab');
    await press('Collect sample');
    await see(FIRST_STEP);
  });

  test('a look at a tube’s detail keeps the subject, unless it leads to another tab', async () => {
    await reachDetails();
    await save();
    const { id } = await synced();
    await act(async () => router.push(`/sample/${id}`));
    await act(async () => router.back());
    await see('Sample saved');

    await act(async () => router.push(`/sample/${id}`));
    await act(async () => router.dismissTo('/samples'));
    await press('Collect', 'tab');
    await see(FIRST_STEP);
  });

  test('with an unsaved tube it asks first, and the tube can be kept or discarded', async () => {
    const { first, tube } = await reachDetails();
    await press('Home', 'tab');
    await press('Keep collecting');
    await see('Step 3 of 3: Details');

    await press('Home', 'tab');
    await press('Keep it for later');
    await press('Finish it');
    await see(FIRST_STEP);
    await scan(first.qrCode);
    await see(tube);

    await press('Stop collecting');
    await press('Discard it');
    await pass(100);
    relaunch();
    await press('Collect', 'tab');
    await see('Scan the subject’s card');
    expect(screen.queryByText('Unfinished collection')).toBeNull();
  });
});

describe('a sync in the middle', () => {
  const change = (tech, op, payload) =>
    tech.save(tech.operation(op, { reason: 'Asked by the site', ...payload })).then(nextSync);

  test('a withdrawal stops the collection', async () => {
    const { tech, first } = await reachDetails();
    await change(tech, 'subject.withdraw', { subjectId: first.subjectId });
    await see('Subject 1001 has withdrawn and accepts no new collections.');
    expect(screen.queryByRole('button', { name: /^Save / })).toBeNull();
  });

  test('a new number is shown and pointed out', async () => {
    const { tech, first } = await reachDetails();
    const changes = { subjectNumber: { from: '1001', to: '1010' } };
    await change(tech, 'subject.edit', { subjectId: first.subjectId, changes });
    await see(/changed from 1001 to 1010/);
    await press('Save Blood draw for 1010');
    expect(await synced()).toMatchObject({ subjectId: first.subjectId });
  });

  test('a replaced card no longer counts, and the new one finishes the tube', async () => {
    const { tech, first, tube } = await reachDetails();
    const changes = { qrCode: { from: first.qrCode, to: newCode('SUB-') } };
    await change(tech, 'subject.edit', { subjectId: first.subjectId, changes });
    await see('This card of subject 1001 was replaced. Scan the new one.');
    await scan(changes.qrCode.to);
    await see(tube);
  });
});

test('in any order of events, a tube reaches Save only with the subject it was scanned for', () => {
  const sampleType = { id: 'blood-draw', defaultVolumeMl: 5 };
  const cards = ['A', 'B'].flatMap((id) =>
    ['cardScanned', 'otherCardSeen'].map((type) => ({ type, subject: { id }, scan: { code: id } })),
  );
  const plain = 'switched stayed wentBack wentOn ended cardDropped tubeDropped restarted';
  const anyEvent = fc.constantFrom(
    ...cards,
    ...plain.split(' ').map((type) => ({ type })),
    { type: 'typeChosen', sampleType },
    { type: 'tubeScanned', now: '2026-12-08T19:30-06:00' },
    { type: 'saved', sample: {}, sampleType },
    { type: 'lapsed', lapse: 'idle' },
    { type: 'lapsed', lapse: 'left' },
    { type: 'againAsked', sample: { subjectId: 'A', collectedAt: '2026-12-08T09:00-06:00' } },
  );
  let timesAtSave = 0;
  const story = (events) => {
    let flow = START;
    for (const event of events) {
      const draft = draftOf(flow);
      if (event.type === 'restarted')
        flow = draft ? nextFlow(START, { type: 'draftFound', draft }) : START;
      else flow = nextFlow(flow, { scan: { code: `tube of ${flow.card?.code}` }, ...event });

      if (flow.step !== 'subject') expect(flow.card.code).toBe(flow.subject.id);
      if (flow.tube) expect(flow.tube.code).toBe(`tube of ${flow.subject.id}`);
      if (flow.step === 'details') timesAtSave += 1;
    }
  };
  fc.assert(fc.property(fc.array(anyEvent, { minLength: 60 }), story), { seed: 1, numRuns: 300 });
  expect(timesAtSave).toBeGreaterThan(100);
});
