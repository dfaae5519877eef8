import { withCheckCharacter } from '@csc/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { keyIn, newCode, pass, press, server, type } from '@/test/app';
import { entriesOf, lookAway, openCollect, pick, reachDetails, reachTube } from '@/test/collect';
import { save, scan, see, synced, valueOf } from '@/test/collect';
import { announcements, camera, setAppState, vibrations } from '@/test/device';

const TUBE = 'TUB-000001O';
const PRINTED = withCheckCharacter('TUB-7K3M-9XQ2-');

async function enter(text) {
  await type('Code', text);
  await act(async () => fireEvent(screen.getByLabelText('Code'), 'submitEditing'));
  await pass(50);
}

test('each wrong code at the subject step has its own message, and scanning goes on', async () => {
  const { first, second } = await openCollect((tech, _, { subjectId }) =>
    tech.save(tech.operation('subject.withdraw', { subjectId, reason: 'Moved away' })),
  );
  for (const [code, message] of [
    [TUBE, "This is a tube's code. Scan a subject instead."],
    [second.qrCode, 'Subject 1002 has withdrawn and accepts no new collections.'],
    [newCode('SUB-'), /^No subject at this site has the code/],
  ]) {
    await scan(code);
    await see(message);
  }
  await scan(first.qrCode);
  await see('Subject 1001');
  expect(vibrations).toEqual(['several', 'several', 'several', 'one']);
});

test('each wrong code at the tube step has its own message, and scanning goes on', async () => {
  const { first, prepared } = await reachTube((tech, { subjectId }) =>
    tech.save(tech.collection(subjectId)),
  );
  await lookAway();
  for (const [code, message] of [
    ['TUB-000\x00001O', /^Invalid code: a code has/],
    ['TUB-000001P', /^Invalid code: the last character/],
    ['https://example.org/TUB-000001O', /^Invalid code: a code has/],
    [withCheckCharacter('XYZ-00001'), /^Invalid code: XYZ-\w+ is not one of this study's labels/],
    ['TUB)ààààà&O', /keyboard layout may be wrong/],
    ['6204418823-01', "Invalid code: 6204418823-01 is not one of this study's labels."],
    ['A'.repeat(4000), /^Invalid code: a code has/],
    [newCode('VL-'), /^This label is for study DEMO-02/],
    [first.qrCode, "This is a subject's code. Scan a tube instead."],
    [prepared.tubeQr, `Code already assigned to tube ${prepared.tubeQr} of subject 1001.`],
  ]) {
    await scan(code);
    await see(message);
    expect(announcements.at(-1)).toMatch(/^Not accepted/);
  }
  await scan(TUBE);
  await see('Accepted');
});

test('a code framed by a reader’s control characters is the code, and Rescan replaces it', async () => {
  await reachTube();
  await scan(`\x1d${TUBE}`);
  await see(TUBE);
  await press('Rescan');
  const other = newCode('TUB-');
  await scan(`${other}\r\n`);
  await save();
  expect(await synced()).toMatchObject({ tubeQr: other });
});

test('a code seen 30 times a second gives one result, and the card in view raises no error', async () => {
  const { first } = await openCollect();
  const hold = async (code, frames) => {
    for (let frame = 0; frame < frames; frame++) {
      await camera.show(code);
      await pass(33);
    }
  };
  await hold(first.qrCode, 180);
  await see('Scan the tube');
  expect(screen.queryByText('Not accepted')).toBeNull();
  await hold('TUB-000001P', 30);
  expect(vibrations).toEqual(['one', 'several']);
});

test('the tube just saved is named, with no error, while it stays in view', async () => {
  const { tube } = await reachDetails();
  await save();
  await press('Collect another for this subject');
  await scan(tube);
  await see(`Still in view. Code already assigned to tube ${tube} of subject 1001.`);
  expect(screen.queryByText('Not accepted')).toBeNull();
  await lookAway();
  await scan(tube);
  await see(/^Code already assigned/);
});

test('two unused tubes in view are asked about, but a used neighbour is passed over', async () => {
  const { prepared: used } = await reachTube((tech) => tech.collect());
  const [left, right] = [newCode('TUB-'), newCode('TUB-')];
  await scan(left, right);
  await see('More than one code is in view');
  await press(right);
  await see('Accepted');
  await see(right);

  await press('Rescan');
  const fresh = newCode('TUB-');
  await scan(used.tubeQr, fresh);
  await save();
  expect(await synced()).toMatchObject({ tubeQr: fresh });
});

test.each([' tub-000001o ', 'TUB–000001O'])(
  'the typed code "%s" is cleaned, taken on Enter and audited as manual entry',
  async (typed) => {
    await reachTube();
    await press('Type the code');
    await enter(typed);
    await save();
    const sample = await synced();
    expect(sample.tubeQr).toBe(TUBE);
    expect(entriesOf(sample)).toMatchObject([{ action: 'create', note: 'manual entry' }]);
  },
);

test.each([
  ['a wrong last character', 'TUB-0000015'],
  ['another study’s prefix', newCode('VL-')],
])(
  'a code with %s stays to be corrected, and a reader’s next code replaces it',
  async (_, code) => {
    await reachTube();
    await press('Type the code');
    await enter(code);
    await see('Not accepted');
    expect(valueOf('Code')).toBe(code);

    await keyIn('Code', 'TUB-000003K');
    await press('Use this code');
    await save();
    expect(await synced()).toMatchObject({ tubeQr: 'TUB-000003K' });
  },
);

test('a reader’s next code is whole even if it starts before the last one is refused', async () => {
  await reachTube();
  await press('Type the code');
  await type('Code', 'TUB-0000015');
  const box = screen.getByLabelText('Code');
  fireEvent(box, 'submitEditing');
  fireEvent.changeText(box, `${box.props.value}T`);
  await keyIn('Code', 'UB-000003K');
  expect(valueOf('Code')).toBe('TUB-000003K');
});

test.each([
  ['TUB 000001 O', TUBE],
  ['TUB000001O', TUBE],
  ['TUB-000-001O', TUBE],
  [']Q1TUB-000001O', TUBE],
  [PRINTED.replaceAll('-', ''), PRINTED],
])('a new tube typed as "%s" is stored as its label reads', async (typed, label) => {
  await reachTube();
  await press('Type the code');
  await enter(typed);
  await save();
  expect(await synced()).toMatchObject({ tubeQr: label });
});

test('a supplier’s hyphens are kept when scanned, and then learnt for typed codes', async () => {
  const [scanned, typed] = ['TUB-01-0001', 'TUB-01-0002'].map(withCheckCharacter);
  await reachTube();
  await scan(scanned);
  await save();
  await press('Collect another for this subject');
  await press('Type the code');
  await enter(typed.replaceAll('-', ' '));
  await save();
  await synced();
  await pass(1000);
  expect(server.tables.samples.map(({ tubeQr }) => tubeQr)).toEqual([scanned, typed]);
});

test('Rescan offers the code that is still in view, and does not take it again', async () => {
  const { tube } = await reachDetails();
  await press('Rescan');
  await scan(tube);
  await see(`Use ${tube}`);
  await pass(2000);
  await scan(tube);
  await see('Step 2 of 3: Type and tube');
  await press(`Use ${tube}`);
  await see('Step 3 of 3: Details');
});

test('the Scan tab offers the last tube again, and syncs for one that it does not know', async () => {
  const { tech, prepared } = await openCollect((tech) => tech.collect());
  await press('Scan', 'tab');
  await scan(prepared.tubeQr);
  await press('Close');
  await scan(prepared.tubeQr);
  await see(`Use ${prepared.tubeQr}`);

  const fresh = await tech.collect();
  await scan(fresh.tubeQr);
  await see('Audit history');
  expect(screen).toHavePathname(`/sample/${fresh.sampleId}`);
});

test('with the camera denied a card can be typed, and scanning works once it is allowed', async () => {
  camera.deny();
  const { first } = await openCollect();
  await see('Camera access is off');
  await press('Type the code');
  await enter(first.qrCode);
  await pick('Blood draw');
  await press('Open settings');
  act(() => setAppState('background'));
  camera.allow();
  act(() => setAppState('active'));
  await scan(TUBE);
  await save();
  expect(entriesOf(await synced())).toMatchObject([{ note: 'manual entry' }]);
});

test('the camera is released on another tab', async () => {
  await openCollect();
  await camera.show();
  await press('Home', 'tab');
  expect(camera.isRunning()).toBe(false);
});

test('two codes that have run together are never taken as one', async () => {
  await reachTube();
  await press('Type the code');
  await enter('TUB-0000015TUB-000003K');
  await see(/two codes have run together/);
});
