// A tube must never land on the previous subject.
import { MINUTE_MS } from '@csc/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { keyIn, newCode, pass, press, relaunch, server, signIn, type } from '@/test/app';
import {
  confirmCard,
  lookAway,
  nextSync,
  openCollect,
  pick,
  reachDetails,
  reachTube,
} from '@/test/collect';
import { save, scan, see, synced, valueOf } from '@/test/collect';
import { setAppState, vibrations } from '@/test/device';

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
    await confirmCard(first.qrCode);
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
  expect(vibrations).toEqual(['one', 'several']);

  await lookAway();
  await confirmCard(first.qrCode);
  await pick('Blood draw');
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

test.each([
  ['a restart', async () => (relaunch(), press('Collect', 'tab'))],
  ['a visit to Home', () => press('Home', 'tab').then(() => press('Collect sample'))],
  ['five idle minutes', () => pass(5 * MINUTE_MS + 5000)],
])(
  'after %s, the last card needs a tap, even if a hand covers it for a while',
  async (_, interrupt) => {
    const { first } = await reachTube();
    await interrupt();
    for (const coveredMs of [0, 2000, 10_000]) {
      await pass(coveredMs);
      await scan(first.qrCode);
      await see(`Use ${first.qrCode}`);
    }
  },
);

test('a card that a sync brings later is offered, and forgotten once another is shown', async () => {
  const { tech, second } = await openCollect((tech, _, { subjectId }) =>
    tech.save(tech.operation('subject.withdraw', { subjectId, reason: 'Moved away' })),
  );
  const [early, late] = [newCode('SUB-'), newCode('SUB-')];
  await scan(early);
  await scan(second.qrCode);
  await tech.save(tech.registration({ qrCode: early, subjectNumber: '1003' }));
  await nextSync();
  expect(screen.queryByText(/1003/)).toBeNull();

  await scan(late);
  await tech.save(tech.registration({ qrCode: late, subjectNumber: '1004' }));
  await nextSync();
  await see(FIRST_STEP);
  await press('Continue with subject 1004');
  await see('Subject 1004');
});

test('a label that lay in view under one subject needs a tap under the next', async () => {
  const { second } = await reachTube();
  const [taken, left] = [newCode('TUB-'), newCode('TUB-')];
  await scan(taken, left);
  await press(taken);
  await save();
  await press('Next subject');
  await scan(second.qrCode);
  await see('Subject 1002');
  await scan(left);
  await see(`Use ${left}`);
});

test('the offer to use the last card ends when that card is taken away', async () => {
  const { first } = await reachTube();
  await press('Stop collecting');
  await scan(first.qrCode);
  await see(`Use ${first.qrCode}`);
  await lookAway();
  expect(screen.queryByText(`Use ${first.qrCode}`)).toBeNull();
});

describe('a kept tube', () => {
  test('it blocks nobody else, and its label cannot go to them', async () => {
    const { first, second, tube } = await reachDetails();
    await type('Comments', 'About the first subject');
    await pass(6 * MINUTE_MS);
    await scan(second.qrCode);
    await see('Scan the tube');
    await lookAway();
    await scan(tube);
    await see(`${tube} is on an unsaved tube of subject 1001. Finish or discard that first.`);
    await scan(newCode('TUB-'));
    await pick('Urine');
    await save();
    expect(await synced()).toMatchObject({ subjectId: second.subjectId, comments: '' });

    await press('Next subject');
    await scan(first.qrCode);
    await see(tube);
    expect(valueOf('Comments')).toBe('About the first subject');
  });

  test('it is discarded only after a question that names it', async () => {
    const { tube } = await reachDetails();
    await pass(6 * MINUTE_MS);
    await press('Discard it');
    await see(new RegExp(`There will be no record of ${tube}`));
    await press('Keep it');
    await see('Unfinished collection');
  });

  test('it can wait while another tube is taken from the same subject', async () => {
    const { first, tube } = await reachDetails();
    await pass(6 * MINUTE_MS);
    await confirmCard(first.qrCode);
    await press('Keep it, and collect another');
    await scan(newCode('TUB-'));
    await pick('Urine');
    await save();
    await press('Collect another for this subject');
    await press('Finish it');
    await see(tube);
  });

  test('signing out warns of it, and the next user can finish it for its own subject only', async () => {
    const { first, second, tube } = await reachDetails();
    relaunch();
    await see('A tube from subject 1001 is not saved yet.');
    await press('Sign out');
    await see(new RegExp(`Not saved yet: ${tube}, from subject 1001`));
    await press('Sign out anyway');
    await signIn('tech');
    await press('Finish it');
    await see(/Started by Riverside Staff/);
    await scan(second.qrCode);
    await scan(tube);
    await see(/is on an unsaved tube of subject 1001/);

    await scan(first.qrCode);
    await press('Switch to subject 1001');
    await save();
    await press('Yes, the time is right');
    expect(await synced()).toMatchObject({ subjectId: first.subjectId, tubeQr: tube });
  });
});

describe('another card at the tube step', () => {
  test('it stops the flow, even with a tube beside it, and offers to switch', async () => {
    const { second } = await reachTube();
    await scan(newCode('TUB-'), second.qrCode);
    await see('This is another subject’s card');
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

  test('staying answers for one tube, so that card stops the next one too', async () => {
    const { second } = await reachTube();
    await scan(second.qrCode);
    await press('Stay with subject 1001');
    await scan(newCode('TUB-'));
    await save();
    await press('Collect another for this subject');
    await scan(second.qrCode);
    await scan(newCode('TUB-'));
    await see('This is another subject’s card');
    expect(screen.queryByRole('button', { name: /^Save / })).toBeNull();
  });

  test('it stops the flow while the app asks which of two tubes is meant', async () => {
    const { second } = await reachTube();
    const left = newCode('TUB-');
    await scan(left, newCode('TUB-'));
    await see('More than one code is in view');
    await scan(second.qrCode);
    await see('This is another subject’s card');
    expect(screen.queryByRole('button', { name: left })).toBeNull();
  });

  test('the last subject’s card stops it, although it has lain there all along', async () => {
    const { first, second } = await reachTube();
    await press('Stop collecting');
    await scan(first.qrCode, second.qrCode);
    await see('Subject 1002');
    await scan(first.qrCode);
    await see('Switch to subject 1001');
  });

  test('a card that the user stayed against never opens its subject by itself', async () => {
    const { second } = await reachTube();
    await scan(second.qrCode);
    await press('Stay with subject 1001');
    await pass(6 * MINUTE_MS);
    await scan(second.qrCode);
    await see(`Use ${second.qrCode}`);
  });

  test('with a barcode reader, the next tube’s step is listening for it too', async () => {
    const { second } = await reachTube();
    const read = async (code) => {
      await keyIn('Code', code, 5);
      await act(async () => fireEvent(screen.getByLabelText('Code'), 'submitEditing'));
    };
    await press('Type the code');
    await read(newCode('TUB-'));
    await save();
    await press('Collect another for this subject');
    await read(second.qrCode);
    await see('This is another subject’s card');
  });

  test('the subject’s own former card is not called someone else’s', async () => {
    const { first, prepared: card } = await openCollect(async (tech, { subjectId, qrCode }) => {
      const changes = { qrCode: { from: qrCode, to: newCode('SUB-') } };
      await tech.save(tech.operation('subject.edit', { subjectId, changes, reason: 'Lost' }));
      return changes.qrCode.to;
    });
    await scan(card);
    await see('Scan the tube');
    await scan(first.qrCode);
    await see("This is a subject's code. Scan a tube instead.");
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
    await confirmCard(first.qrCode);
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
