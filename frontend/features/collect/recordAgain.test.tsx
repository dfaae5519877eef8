import { MINUTE_MS, showTimeOfDay } from '@csc/domain';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { newCode, pass, press, server, signAs } from '@/test/app';
import { confirmCard, entriesOf, lookAway, openCollect, pick, reachDetails } from '@/test/collect';
import { save, scan, see, synced, valueOf } from '@/test/collect';

const withInvalidTube =
  (volumes = []) =>
  async (tech, { subjectId }) => {
    const collectedAt = tech.time(-40 * MINUTE_MS);
    const old = await tech.save(tech.collection(subjectId, { collectedAt, volumeMl: 3.5 }));
    const made = volumes.length > 0 && (await tech.save(tech.preparation(old.sampleId, volumes)));
    await tech.save(tech.invalidation(old.sampleId, { invalidReason: 'mislabelled' }));
    return { ...old, aliquots: made.children };
  };
const open = (id) => act(async () => router.push(`/sample/${id}`));
const banner = ({ tubeQr }) => see(`Recording ${tubeQr} again, which was under subject 1001`);
const onServer = (id) => server.tables.samples.find((tube) => tube.id === id);

async function askAgain({ sampleId }) {
  await open(sampleId);
  await press('Record again with a new label');
}

test('every step names the old tube, and the two records end linked each way, once', async () => {
  const { first, prepared: old } = await openCollect(withInvalidTube());
  await askAgain(old);
  await banner(old);
  await scan(first.qrCode);
  await see('Scan the new label');
  await banner(old);
  await scan(old.tubeQr);
  await see(/Code already assigned/);
  await scan(newCode('TUB-'));
  await pick('Urine');
  await banner(old);
  expect(valueOf('Collection time')).toBe(showTimeOfDay(old.collectedAt));
  await save();
  const fresh = await synced();
  expect(fresh).toMatchObject({
    subjectId: first.subjectId,
    sampleTypeId: 'urine',
    collectedAt: old.collectedAt,
    volumeMl: 3.5,
    comments: '',
    replacesSampleId: old.sampleId,
  });

  await open(fresh.id);
  await press(new RegExp(`^Replaces ${old.tubeQr}`));
  await see(`Recorded again as ${fresh.tubeQr}`);
  expect(screen.queryByText('Record again with a new label')).toBeNull();
});

test('switching card midway asks, and it is still the old tube with its old time', async () => {
  const { first, second, prepared: old } = await openCollect(withInvalidTube());
  await askAgain(old);
  await scan(first.qrCode);
  await see('Scan the new label');
  await scan(second.qrCode);
  await press('It was taken from subject 1002');
  await banner(old);
  await scan(newCode('TUB-'));
  await save();
  const fresh = await synced();
  expect(fresh).toMatchObject({ subjectId: second.subjectId, collectedAt: old.collectedAt });
  for (const tube of [fresh, onServer(old.sampleId)])
    expect(entriesOf(tube).at(-1).note).toContain('subject changed from 1001 to 1002');
});

test('its aliquots are signed off and relabelled under the new record', async () => {
  const { second, prepared: old } = await openCollect(withInvalidTube([1, 2]));
  await askAgain(old);
  await scan(second.qrCode);
  await press('It was taken from subject 1002');
  await scan(newCode('TUB-'));
  await save();
  await press('Record the aliquots again');
  await press('Continue');
  await signAs();
  await press('Sign and invalidate');
  const labels = new Map(old.aliquots.map(({ tubeQr }) => [tubeQr, newCode('TUB-')]));
  await see('Scan an aliquot’s old label');
  await scan(newCode('TUB-'));
  await see(/^First scan the aliquot’s old label/);
  for (const [code, label] of [...labels].reverse()) {
    await scan(code);
    await see(`Put a new label on ${code}, and scan it`);
    await scan(label);
    await see(`${code} is now ${label}.`);
  }
  await see('No aliquot is left on the old record');
  await pass(1000);

  const parent = onServer(onServer(old.sampleId).replacedBySampleId);
  expect(parent.status).toBe('Processed');
  for (const { sampleId, tubeQr, volumeMl } of old.aliquots) {
    expect(onServer(sampleId).status).toBe('Invalid');
    expect(onServer(onServer(sampleId).replacedBySampleId)).toMatchObject({
      tubeQr: labels.get(tubeQr),
      parentSampleId: parent.id,
      subjectId: second.subjectId,
      status: 'Prepared',
      volumeMl,
    });
  }
});

test('a tube that was in hand is kept meanwhile', async () => {
  const { tube, prepared: old } = await reachDetails(withInvalidTube());
  await askAgain(old);
  await banner(old);
  await lookAway();
  await see(new RegExp(`${tube} · Started by`));
});

test('a tube that is not Invalid cannot be recorded again', async () => {
  const { prepared } = await openCollect((tech) => tech.collect());
  await act(async () => router.navigate(`/collect?again=${prepared.sampleId}`));
  await see(/^Only an Invalid tube/);
});

test.each([
  [
    'going back to rescan the card',
    () =>
      press('Back')
        .then(() => press('Back'))
        .then(() => press('Rescan')),
  ],
  ['five idle minutes', () => pass(6 * MINUTE_MS)],
])(
  'after its label is scanned and %s, another card still records it again',
  async (_, interrupt) => {
    const { first, second, prepared: old } = await openCollect(withInvalidTube());
    const label = newCode('TUB-');
    await askAgain(old);
    await scan(first.qrCode);
    await scan(label);
    await see('Step 3 of 3: Details');
    await interrupt();
    await banner(old);
    await scan(second.qrCode);
    await press('It was taken from subject 1002');
    await confirmCard(label);
    await save();
    expect(await synced()).toMatchObject({
      tubeQr: label,
      subjectId: second.subjectId,
      replacesSampleId: old.sampleId,
    });
  },
);
