import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { colleague, pass, press, server, setOnline, startAs, type } from '@/test/app';
import { databases } from '@/test/device';
import { events, expectNewestEvent, nextSync, openTube, sees } from './steps';

const edits = () =>
  server.tables.auditEntries.filter(
    ({ action, field }) => action === 'update' && field !== 'status',
  );

async function startEditing(fields = {}) {
  const tech = await colleague();
  const tube = await tech.collect(fields);
  await openTube(tube);
  await press('Edit');
  return { tech, tube };
}

async function review() {
  await press('Entry error', 'radio');
  await press('Review changes');
}

async function save() {
  await review();
  await press('Save changes');
  await sees('Changes saved');
  await pass(1000);
}

test('Acceptance check 9: an edit from 3 to 2.5 mL is audited with its reason and user', async () => {
  await startEditing({ volumeMl: 3 });
  await setOnline(false);
  await type('Volume', '2,5');
  await press('Review changes');
  await sees('Give a reason.');
  await type('Or write your own', ' Misread the scale ');
  await press('Review changes');
  for (const text of ['Old', '3 mL', 'New', '2.5 mL']) await sees(text);
  await press('Save changes');
  await sees('Volume 3 mL → 2.5 mL');
  await expectNewestEvent(/Riverside Staff.*Reason: Misread the scale.*Not synced yet/);

  await setOnline(true);
  await pass(1000);
  expect(events()[0]).not.toMatch('Not synced yet');
  expect(edits()).toMatchObject([
    { oldValue: '3', newValue: '2.5', reason: 'Misread the scale', userId: 'riverside-staff' },
  ]);
});

describe('editing a tube', () => {
  test('2.50 over 2.5 is no change, so there is nothing to save', async () => {
    await startEditing({ volumeMl: 2.5, comments: 'Fasted' });
    await type('Volume', '2.50');
    await type('Comments', ' Fasted ');
    expect(screen.getByRole('button', { name: 'No changes to save' })).toBeDisabled();
  });

  test('an untouched time keeps its seconds and offset, and a comment makes one entry', async () => {
    const collectedAt = '2025-12-08T19:30:42.123-06:00';
    await startEditing({ collectedAt });
    await type('Comments', 'Fasted');
    await save();
    expect(edits()).toMatchObject([{ field: 'comments', oldValue: null, newValue: 'Fasted' }]);
    expect(server.tables.samples[0].collectedAt).toBe(collectedAt);
  });

  test('each changed field gets its own entry, and optional ones can be cleared', async () => {
    await startEditing({
      collectedAt: '2025-12-08T19:30:00-06:00',
      storageTempC: 4,
      comments: 'Fasted',
    });
    await type('Collection time', '1915');
    await type('Storage temperature', '');
    await type('Comments', '');
    await review();
    await press('Yes, the time is right');
    await press('Save changes');
    await pass(1000);
    expect(edits()).toMatchObject([
      { field: 'collectedAt', newValue: '2025-12-08T19:15:00.000-06:00' },
      { field: 'storageTempC', oldValue: '4', newValue: null },
      { field: 'comments', oldValue: 'Fasted', newValue: null },
    ]);
    expect(events()).toHaveLength(2);
  });

  test('a bad value, or a volume below that of the children, is refused beside its field', async () => {
    const { tech, tube } = await startEditing();
    await tech.save(tech.preparation(tube.sampleId, [2, 2]));
    await nextSync();
    await type('Volume', '50.01');
    await type('Storage temperature', '61');
    await review();
    await sees('Enter a volume from 0.01 to 50 mL.');
    await sees('Enter a whole number from -196 to 60.');
    await type('Volume', '3.99');
    await type('Storage temperature', '');
    await review();
    await sees(/prepared tubes total 4 mL/);
    expect(screen.queryByText('Save changes')).toBeNull();
  });

  test('a sync that changes the tube is shown, keeps what was typed, and is not overwritten', async () => {
    const { tech, tube } = await startEditing();
    await type('Volume', '4');
    await review();
    await tech.save(
      tech.edit(tube.sampleId, {
        volumeMl: { from: 5, to: 6 },
        comments: { from: null, to: 'Fasted' },
      }),
    );
    await nextSync();
    await sees('This Tube Has Changed');
    expect(screen.queryByText('Save changes')).toBeNull();
    await press('Continue from these values');
    await save();
    expect(edits().slice(2)).toMatchObject([{ oldValue: '6', newValue: '4' }]);
    expect(server.tables.samples[0].comments).toBe('Fasted');
  });

  test('a tube that is shipped while the form is open takes no edit', async () => {
    const { tech, tube } = await startEditing();
    await type('Volume', '4');
    await tech.ship('central-lab', tube.sampleId);
    await nextSync();
    await sees(/has already been shipped/);
    expect(screen.getByRole('button', { name: 'Review changes' })).toBeDisabled();
  });

  test('going back asks before typed work is lost', async () => {
    await startEditing();
    await type('Volume', '4');
    await act(async () => router.back());
    await press('Keep working');
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('4');
    await press('Back');
    await press('Discard');
    await sees('Audit history');
    expect(events()).toHaveLength(1);
  });

  test('a save that fails says so, stores nothing, and can be tried again', async () => {
    await startEditing();
    await type('Volume', '4');
    await review();
    databases.failNext(/insert into outbox/);
    await press('Save changes');
    await sees(/storage failed/);
    await press('Save changes');
    await sees('Volume 5 mL → 4 mL');
    expect(events()).toHaveLength(2);
  });

  test('a tube that was opened by typing its code has "manual entry" on the edit', async () => {
    const { tubeQr } = await (await colleague()).collect();
    await startAs();
    await press('Scan', 'tab');
    await press('Type the code');
    await type('Code', tubeQr.toLowerCase());
    await press('Use this code');
    await press('Edit');
    await type('Volume', '4');
    await save();
    await expectNewestEvent('Note: manual entry');
  });
});
