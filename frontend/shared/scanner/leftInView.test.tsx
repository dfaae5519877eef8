// A label that has done its job and still lies in view is never taken again without a tap.
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { colleague, newCode, press, startAs } from '@/test/app';
import { openCollect, scan, see } from '@/test/collect';

const offerOf = (code) => screen.queryByRole('button', { name: `Use ${code}` });

async function startPreparing() {
  const other = await colleague();
  const [first, second] = [await other.collect(), await other.collect()];
  await startAs('tech');
  await press('Prepare sample');
  await scan(first.tubeQr);
  await press('Serum separation', 'radio');
  return { first, second };
}

test('the card of the subject before last does not seat them again', async () => {
  const { first, second } = await openCollect();
  await scan(first.qrCode);
  await see('Subject 1001');
  await scan(first.qrCode, second.qrCode);
  await press('Switch to subject 1002');
  await scan(first.qrCode);
  await press('Stay with subject 1002');
  await press('Stop collecting');
  await scan(first.qrCode);
  expect(screen.queryByText('Subject 1001')).toBeNull();
  expect(offerOf(first.qrCode)).toBeOnTheScreen();
});

test('an aliquot does not become the parent when Prepare is opened again', async () => {
  await startPreparing();
  const child = newCode('TUB-');
  await scan(child);
  await press('Save preparation');
  await see('1 tube prepared');
  await press('Back');
  await press('Prepare sample');
  await scan(child);
  expect(screen.queryByText('Preparation type')).toBeNull();
  expect(offerOf(child)).toBeOnTheScreen();
});

test('an aliquot of the preparation before last does not become the parent', async () => {
  const { second } = await startPreparing();
  const child = newCode('TUB-');
  await scan(child);
  await press('Save preparation');
  await press('Prepare another');
  await scan(child, second.tubeQr);
  await see('0 new tubes');
  await scan(child, newCode('TUB-'));
  await press('Save preparation');
  await press('Prepare another');
  await scan(child);
  expect(screen.getByText('Scan the parent tube')).toBeOnTheScreen();
  expect(offerOf(child)).toBeOnTheScreen();
});

test('a tube taken off one preparation does not join that of the next parent', async () => {
  const { second } = await startPreparing();
  const removed = newCode('TUB-');
  await scan(removed);
  await press(`Remove ${removed}`);
  await scan(removed, newCode('TUB-'));
  await press('Save preparation');
  await press('Prepare another');
  await scan(removed, second.tubeQr);
  await see('0 new tubes');
  await scan(removed);
  expect(screen.queryByLabelText(`Remove ${removed}`)).toBeNull();
  expect(offerOf(removed)).toBeOnTheScreen();
});

test('a tube taken out of the box is not packed when the shipment is opened again', async () => {
  const other = await colleague();
  const { sampleId, tubeQr } = await other.collect();
  const shipmentId = await other.pack('central-lab', sampleId);
  const open = () => act(async () => router.push(`/shipment/${shipmentId}`));
  await startAs();
  await open();
  await scan(tubeQr);
  await press(`Remove ${tubeQr}`);
  await see('0 tubes');
  await press('Close');
  await open();
  await scan(tubeQr);
  expect(screen.queryByLabelText(`Remove ${tubeQr}`)).toBeNull();
  expect(offerOf(tubeQr)).toBeOnTheScreen();
});
