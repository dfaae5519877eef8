import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { colleague, pass, press, server, startAs, type } from '@/test/app';
import { entriesOf, lookAway, nextSync, scan, see, valueOf } from '@/test/collect';
import { printer } from '@/test/device';
import { sendBox, startReceiving, stored } from './steps';

const FEDEX_BARCODE = '9622001900008000123400111122223333';

async function openShipment(id) {
  await startAs();
  await act(async () => router.push(`/shipment/${id}`));
}

async function openPacked(fields = {}) {
  const clinic = await colleague();
  const tube = await clinic.collect(fields);
  const id = await clinic.pack('central-lab', tube.sampleId);
  await openShipment(id);
  await see(tube.tubeQr);
  return { clinic, tube, box: () => server.tables.shipments.find((one) => one.id === id) };
}

describe('how a box travels', () => {
  test('a frozen tube goes ambient only after a question, and its history says so', async () => {
    const { clinic, tube, box } = await openPacked();
    await clinic.save(clinic.edit(tube.sampleId, { storageTempC: { from: null, to: -80 } }));
    await nextSync();
    await press('Close and send');
    await see('A tube in this box is stored frozen.');
    expect(screen.getByRole('radio', { name: 'Frozen' })).not.toBeChecked();
    await type('Courier reference', 'DHL 42');
    await press('Ambient', 'radio');
    await press('Send shipment');
    await see(`${tube.tubeQr} is stored at -80 °C, and this box travels ambient.`);
    await press('Go back');
    expect(box().status).toBe('Open');
    await press('Send shipment');
    await press('Send it ambient');
    await see('Sent on');
    expect(box().transport).toBe('ambient');
    expect(entriesOf(stored(tube)).at(-1).note).toBe('stored at -80 °C, and sent ambient');
  });

  test('a packed tube that is put on hold must come out before the box can be closed', async () => {
    const { clinic, tube } = await openPacked();
    await clinic.save(clinic.signature('sample.hold', { sampleId: tube.sampleId, reason: 'Why' }));
    await nextSync();
    await see(`${tube.tubeQr} is now marked “Do not test”. Take it out of the box.`);
    expect(screen.getByRole('button', { name: 'Close and send' })).toBeDisabled();
    await press(`${tube.tubeQr} is out of the box`);
    await lookAway();
    await scan(tube.tubeQr);
    await see(/so it cannot be prepared or shipped/);
    expect(stored(tube).status).toBe('Collected');
  });
});

describe('the courier reference', () => {
  test('is scanned, questioned when it was used before, and corrected with a reason', async () => {
    const earlier = await sendBox(1, { courierRef: '111122223333' });
    const { tube, box } = await openPacked();
    await press('Close and send');
    await press('Scan the courier’s barcode');
    await scan(tube.tubeQr);
    await see(/^That is one of the study’s own labels/);
    await scan('1111 2222 3333');
    expect(valueOf('Courier reference')).toBe('1111 2222 3333');
    await press('Send shipment');
    await see(new RegExp(`^${earlier.box().qrCode} was sent under`));
    await press('Yes, it is right');

    await press('Correct the reference');
    await type('Courier reference', '1111 2222 4444');
    await press('Save the reference');
    await see('Give a reason.');
    await press('Entry error', 'radio');
    await press('Save the reference');
    await pass(1000);
    expect(entriesOf(box()).at(-1)).toMatchObject({
      oldValue: '1111 2222 3333',
      newValue: '1111 2222 4444',
      reason: 'Entry error',
    });
  });

  test('finds the box from a FedEx label of 34 digits, which is then no extra tube', async () => {
    const { box } = await sendBox(1, { courierRef: '1111 2222 3333' });
    await startReceiving();
    await scan(FEDEX_BARCODE);
    await see(box().qrCode);
    await scan(FEDEX_BARCODE);
    expect(screen.queryByText(new RegExp(FEDEX_BARCODE))).toBeNull();
    await lookAway();
    await scan(FEDEX_BARCODE);
    await see(/^This is a shipment's code/);
  });

  test('that two boxes share opens neither', async () => {
    for (const courierRef of ['111122223333', '1111 2222 3333']) await sendBox(1, { courierRef });
    await startReceiving();
    await scan(FEDEX_BARCODE);
    expect(await see(/^Several boxes have that courier reference/)).toBeOnTheScreen();
  });
});

describe('the manifest', () => {
  test('has the QR code, both sites and each tube, with users’ text as text', async () => {
    const { box, tubes } = await sendBox(2, { courierRef: '<img src=x> & "B"' });
    await openShipment(box().id);
    await press('Print or share the manifest');
    await pass(100);
    const [page, second] = printer.pages;
    expect(second).toBeUndefined();
    const codes = [box().qrCode, ...tubes.map(({ tubeQr }) => tubeQr)];
    for (const part of ['<svg', 'Riverside Clinic', 'Central Lab', ...codes])
      expect(page).toContain(part);
    expect(page).toContain('&lt;img src=x&gt; &amp; &quot;B&quot;');
    expect(page).not.toContain('<img');
  });

  test('says when it could not be printed, but not when the user closed the sheet', async () => {
    const { box } = await sendBox(1);
    await openShipment(box().id);
    printer.outcome = 'failed';
    await press('Print or share the manifest');
    await see(/could not be printed/);
    printer.outcome = 'closed';
    await press('Print or share the manifest');
    await pass(100);
    expect(printer.pages).toHaveLength(1);
    expect(screen.queryByText(/could not be printed/)).toBeNull();
  });
});
