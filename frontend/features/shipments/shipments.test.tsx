import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  colleague,
  newCode,
  pass,
  press,
  server,
  setOnline,
  signIn,
  startAs,
  type,
} from '@/test/app';
import { camera } from '@/test/device';

const statuses = () => server.tables.samples.map(({ status }) => status);
const entries = (action) => server.tables.auditEntries.filter((entry) => entry.action === action);
const openShipment = (id) => act(async () => router.push(`/shipment/${id}`));

async function collect(count) {
  const other = await colleague();
  const tubes = [];
  while (tubes.length < count) tubes.push(await other.collect());
  return { other, tubes, ids: tubes.map(({ sampleId }) => sampleId) };
}

async function startPacking() {
  await startAs();
  await press('Shipments');
  await press('New shipment');
  await press('Central Lab', 'radio');
  await press('Start packing');
}

async function pack({ tubeQr }) {
  await camera.show(tubeQr);
  await screen.findByLabelText(`Remove ${tubeQr}`);
}

/** Opens a shipment that a colleague has packed with one tube. */
async function openPacked() {
  const { other, tubes, ids } = await collect(2);
  const shipmentId = await other.pack('central-lab', ids[0]);
  await startAs();
  await openShipment(shipmentId);
  await screen.findByText(tubes[0].tubeQr);
  return { other, shipmentId, spareId: ids[1] };
}

async function closeBox() {
  await press('Close and send');
  await type('Courier reference', 'DHL 42');
}

async function startReceiving() {
  await press('Shipments');
  await press('Receive shipment');
}

/** Lets a test stand between the phone and the server for send and receive. */
function onHandover(intercept) {
  globalThis.fetch = (url, init) =>
    /\/(send|receive)$/.test(url)
      ? intercept(() => server.fetch(url, init))
      : server.fetch(url, init);
}

function loseSignal() {
  server.setOffline(true);
  throw new TypeError('Network request failed');
}

describe('packing', () => {
  test('Acceptance check 10: an Invalid tube is rejected and not added', async () => {
    const { other, tubes, ids } = await collect(1);
    await other.save(other.invalidation(ids[0]));
    await startPacking();
    await camera.show(tubes[0].tubeQr);
    await screen.findByText(`${tubes[0].tubeQr} is Invalid, which is final.`);
    await pass(1000);
    expect(screen.getByText('0 tubes')).toBeOnTheScreen();
    expect(server.tables.samples).toMatchObject([{ status: 'Invalid', shipmentId: null }]);
  });

  test("each refusal has its reason, scanning goes on, and a withdrawn subject's tube is taken", async () => {
    const { other, tubes, ids } = await collect(3);
    await other.pack('prep-lab', ids[0]);
    await other.save(other.preparation(ids[1], [1]));
    await other.save(
      other.operation('subject.withdraw', { subjectId: tubes[2].subjectId, reason: 'Moved' }),
    );
    await startPacking();
    await pack(tubes[2]);
    await pass(2000);
    for (const [code, reason] of [
      [tubes[0].tubeQr, /is already in shipment SHP-/],
      [tubes[1].tubeQr, /already been processed/],
      [tubes[2].tubeQr, /is already in this list/],
      [newCode('TUB-'), /No tube at this site/],
      [newCode('SUB-'), /This is a subject's code/],
    ]) {
      await camera.show(code);
      await screen.findByText(reason);
    }
    expect(screen.getByText('1 tube')).toBeOnTheScreen();
  });

  test('removed tubes return to their earlier status, and only then can the shipment be cancelled', async () => {
    const { other, tubes, ids } = await collect(2);
    const { children } = await other.save(other.preparation(ids[1], [1]));
    await startPacking();
    for (const tube of [tubes[0], children[0]]) await pack(tube);
    expect(screen.queryByText('Cancel shipment')).toBeNull();
    for (const { tubeQr } of [tubes[0], children[0]]) await press(`Remove ${tubeQr}`);
    await screen.findByText('0 tubes');
    await press('Close and send');
    await screen.findByText('Scan at least one tube before sending.');
    await press('Cancel shipment');
    await press('Yes, cancel it');
    await screen.findByText('Cancelled');
    await pass(1000);
    expect(statuses()).toEqual(['Collected', 'Processed', 'Prepared']);
    expect(entries('remove_from_shipment')).toHaveLength(2);
    expect(entries('cancel')).toHaveLength(1);
  });

  test('a full box draws one page, newest first, and still sends every tube', async () => {
    const { other, tubes, ids } = await collect(71);
    const shipmentId = await other.pack('central-lab', ...ids.slice(1));
    await startAs();
    await openShipment(shipmentId);
    await pack(tubes[0]);
    await screen.findByText('71 tubes');
    const rows = screen.getAllByLabelText(/^Remove /);
    expect(rows.length).toBeLessThanOrEqual(30);
    expect(rows[0]).toHaveAccessibleName(`Remove ${tubes[0].tubeQr}`);
    await closeBox();
    await press('Send shipment');
    await screen.findByText('Sent');
    expect(statuses()).toEqual(Array(71).fill('Shipped'));
  });

  test('a tube whose parent is Invalid carries a warning in the list and before sending', async () => {
    const { other, ids } = await collect(1);
    const { children } = await other.save(other.preparation(ids[0], [1]));
    await other.save(other.invalidation(ids[0]));
    await startPacking();
    await pack(children[0]);
    expect(screen.getByText('Parent is Invalid')).toBeOnTheScreen();
    await press('Close and send');
    await screen.findByText(/1 tube carries a warning/);
  });
});

describe('sending', () => {
  test('Acceptance check 12: three tubes go from Shipped to Received, with entries for each step', async () => {
    const { tubes, ids } = await collect(3);
    await startPacking();
    for (const tube of tubes) await pack(tube);
    await press('Close and send');
    await press('Send shipment');
    await screen.findByText('Enter the courier reference.');
    await type('Courier reference', 'DHL 42');
    await press('Send shipment');
    await screen.findByText('Sent');
    expect(statuses()).toEqual(['Shipped', 'Shipped', 'Shipped']);

    await press('Close');
    await press('Back');
    await press('Sign out');
    await signIn('lab');
    await startReceiving();
    await camera.show(server.tables.shipments[0].qrCode);
    await screen.findByText(tubes[0].tubeQr);
    await press('Confirm receipt of 3 tubes');
    await screen.findByText('Shipment received');
    expect(statuses()).toEqual(['Received', 'Received', 'Received']);
    for (const id of ids) {
      expect(
        server.tables.auditEntries.filter(({ recordId }) => recordId === id).slice(1),
      ).toMatchObject([
        { action: 'add_to_shipment', newValue: 'InShipment', userId: 'riverside-staff' },
        { action: 'send', oldValue: 'InShipment', newValue: 'Shipped' },
        { action: 'receive', oldValue: 'Shipped', newValue: 'Received' },
      ]);
    }
  });

  test('packing works offline, and Send needs a connection and uploads that work first', async () => {
    const { tubes } = await collect(1);
    await startPacking();
    await setOnline(false);
    await pack(tubes[0]);
    await closeBox();
    await press('Send shipment');
    await screen.findByText(/^Connection required/);
    expect(statuses()).toEqual(['Collected']);
    server.setOffline(false);
    await press('Send shipment');
    await screen.findByText('Sent');
    expect(server.tables.shipments).toMatchObject([{ status: 'Sent', courierRef: 'DHL 42' }]);
  });

  test('a tube that a colleague adds after the box is closed stops Send until it is seen', async () => {
    const { other, shipmentId, spareId } = await openPacked();
    await closeBox();
    await other.save(other.operation('shipment.add', { shipmentId, sampleId: spareId }));
    await pass(31_000);
    await press('Send shipment');
    await screen.findByText(/not those on this screen/);
    await screen.findByText('2 tubes');
    expect(statuses()).toEqual(['InShipment', 'InShipment']);
    await press('Close and send');
    await press('Send shipment');
    await screen.findByText('DHL 42');
    expect(statuses()).toEqual(['Shipped', 'Shipped']);
  });

  test('a tube that another phone shipped first stops Send, although it has left the list', async () => {
    const { other, tubes, ids } = await collect(2);
    await startPacking();
    await setOnline(false);
    for (const tube of tubes) await pack(tube);
    server.setOffline(false);
    await other.ship('prep-lab', ids[0]);
    await setOnline(true);
    await screen.findByText(new RegExp(`refused the packing or removal of ${tubes[0].tubeQr}`));
    await closeBox();
    await press('Send shipment');
    await screen.findByText(`${tubes[0].tubeQr} needs attention. Resolve that first, from Home.`);
    expect(statuses()).toEqual(['Shipped', 'InShipment']);
  });

  test('a packed tube that needs attention stops Send until it is removed', async () => {
    const { other, tubes, ids } = await collect(2);
    await startPacking();
    await pack(tubes[1]);
    await pack(tubes[0]);
    await pass(1000);
    await other.save(other.edit(ids[0], { volumeMl: { from: 5, to: 4 } }));
    await act(async () => router.push(`/sample/${ids[0]}/edit`));
    await type('Volume', '3');
    await type('Or write your own', 'Misread');
    await press('Review changes');
    await press('Save changes');
    await pass(1000);
    await screen.findByText('Needs attention');
    await closeBox();
    await press('Send shipment');
    await screen.findByText(/needs attention\. Resolve that first/);

    await press(`Remove ${tubes[0].tubeQr}`);
    await screen.findByText('1 tube');
    await closeBox();
    await press('Send shipment');
    await screen.findByText('Sent');
    expect(statuses()).toEqual(['Collected', 'Shipped']);
  });

  test('a 409 flags the shipment and shows on Home', async () => {
    const { other, shipmentId, spareId } = await openPacked();
    onHandover(async (send) => {
      await other.save(other.operation('shipment.add', { shipmentId, sampleId: spareId }));
      return send();
    });
    await closeBox();
    await press('Send shipment');
    await screen.findByText(/not those on this screen/);
    await screen.findByText('Needs attention');
    await press('Close');
    await press('Discard');
    expect(await screen.findByText(/^1 .*needs attention/)).toBeOnTheScreen();
  });

  test('after a lost answer the screen says that it is checking, then that the shipment went', async () => {
    await openPacked();
    onHandover((send) => send().then(loseSignal));
    await closeBox();
    await press('Send shipment');
    await screen.findByText('Checking with the server');
    expect(screen.getByRole('button', { name: 'Close and send' })).toBeDisabled();
    expect(camera.isRunning()).toBe(false);
    await setOnline(true);
    await screen.findByText('The server confirms that this shipment was sent.');
    expect(entries('send')).toHaveLength(2);
  });

  test('after a lost request the screen says that it did not go, and it can be sent again', async () => {
    await openPacked();
    onHandover(async () => loseSignal());
    await closeBox();
    await press('Send shipment');
    await screen.findByText('Checking with the server');
    await setOnline(true);
    await screen.findByText('This shipment was not sent. Send it again.');
    onHandover((send) => send());
    await press('Close and send');
    await press('Send shipment');
    await screen.findByText('DHL 42');
    expect(server.tables.shipments).toMatchObject([{ status: 'Sent' }]);
  });

  test('a refusal of the repeat does not hide that the first try went', async () => {
    await openPacked();
    let tries = 0;
    onHandover(async (send) => {
      const { headers } = await send();
      if (++tries === 1) throw new TypeError('Network request failed');
      return new Response('{"code":"too_many_failures","message":"Later"}', {
        status: 429,
        headers,
      });
    });
    await closeBox();
    await press('Send shipment');
    expect(await screen.findByText(/confirms that this shipment was sent/)).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  async function sentAfterLastSync() {
    const { other, ids } = await collect(1);
    await startAs('lab');
    await startReceiving();
    await other.ship('central-lab', ...ids);
    return { other, ...server.tables.shipments[0] };
  }

  test('a typed code that this phone has not pulled yet is found, and the note reaches the sender', async () => {
    const { other, id, qrCode } = await sentAfterLastSync();
    await press('Type the code');
    await type('Code', qrCode.toLowerCase());
    await press('Use this code');
    await press('Arrival and note');
    await type('Note', 'Dry ice gone');
    await press('Done');
    await press('Confirm receipt of 1 tube');
    await screen.findByText('Shipment received');
    await press('Done');
    await screen.findByText('Finished');
    expect((await other.pull()).shipments).toMatchObject([{ receiptNote: 'Dry ice gone' }]);
    expect((await other.history(id)).at(-1).note).toBe('manual entry; Dry ice gone');
  });

  test('the Scan tab finds a shipment that was sent since the last sync', async () => {
    const { other, ids } = await collect(1);
    await startAs('lab');
    await press('Scan', 'tab');
    const shipmentId = await other.ship('central-lab', ...ids);
    await camera.show(server.tables.shipments[0].qrCode);
    await screen.findByText('Receive shipment');
    expect(screen).toHavePathname(`/shipment/${shipmentId}`);
  });

  test('receipt needs a connection, and a lost answer ends in a plain yes', async () => {
    const { qrCode } = await sentAfterLastSync();
    server.setOffline(true);
    await camera.show(qrCode);
    await screen.findByText(/Connection required/);
    await setOnline(true);
    await pass(2000);
    await camera.show(qrCode);
    await screen.findByText('Scan each tube: 0 of 1');
    await setOnline(false);
    await press('Confirm receipt of 1 tube');
    await screen.findByText(/^Connection required/);

    await setOnline(true);
    onHandover((receive) => receive().then(loseSignal));
    await press('Confirm receipt of 1 tube');
    await screen.findByText('Checking with the server');
    await setOnline(true);
    await screen.findByText('Shipment received');
    expect(entries('receive')).toHaveLength(2);
  });

  test("the list groups a lab's shipments, and only an incoming one can be received", async () => {
    const { other, ids } = await collect(3);
    const lab = await colleague('prep');
    await other.ship('prep-lab', ids[0]);
    await other.ship('central-lab', ids[1]);
    await lab.receive(await other.ship('prep-lab', ids[2]));
    await lab.pack('central-lab');
    const [incoming, elsewhere, received, own] = server.tables.shipments.map(
      ({ qrCode }) => qrCode,
    );
    await startAs('prep');
    await press('Shipments');
    await screen.findByText('Incoming');
    expect(screen.getAllByText(/^SHP-/).map(({ children }) => children[0])).toEqual([
      incoming,
      own,
      received,
    ]);

    await press(new RegExp(incoming));
    await press('Receive shipment');
    for (const [code, reason] of [
      [elsewhere, /No shipment from or to this site/],
      [received, /is Received, so it cannot be received/],
      [own, /Only a technician at the destination/],
    ]) {
      await camera.show(code);
      await screen.findByText(reason);
    }
  });
});

describe('hurried packing', () => {
  test('a removal can be undone, and the camera does not pack that tube again by itself', async () => {
    const { tubes } = await collect(1);
    const [{ tubeQr }] = tubes;
    await startPacking();
    await pack(tubes[0]);
    await press(`Remove ${tubeQr}`);
    await pass(5000);
    await camera.show(tubeQr);
    await screen.findByText(`Use ${tubeQr}`);
    expect(statuses()).toEqual(['Collected']);
    await press('Undo');
    await pass(1000);
    expect(statuses()).toEqual(['InShipment']);
  });

  test('the camera rests under the history, which lists what was packed and removed', async () => {
    const { other, tubes, ids } = await collect(2);
    await startPacking();
    for (const tube of tubes) await pack(tube);
    await press(`Remove ${tubes[0].tubeQr}`);
    await pass(1000);
    await other.pack('prep-lab', ids[0]);
    await pass(31_000);
    await press('History');
    await screen.findByText('Created');
    expect(camera.isRunning()).toBe(false);
    expect(screen.getAllByText(/^(Packed|Removed) TUB/).map(({ props }) => props.children)).toEqual(
      expect.arrayContaining([
        `Packed ${tubes[0].tubeQr}`,
        `Packed ${tubes[1].tubeQr}`,
        `Removed ${tubes[0].tubeQr}`,
      ]),
    );
    expect(screen.getAllByTestId('audit-event')).toHaveLength(4);
  });

  test('a code left in the Code field is packed before the box can be closed', async () => {
    const { tubes } = await collect(2);
    await startPacking();
    await pack(tubes[0]);
    await press('Type the code');
    await type('Code', tubes[1].tubeQr);
    await press('Close and send');
    await screen.findByText(/was still in the Code field/);
    await press('Close and send');
    await screen.findByText(/^2 tubes go to Central Lab/);
  });

  test('a packed tube that a colleague invalidates is named until it is out of the box', async () => {
    const { other, tubes, ids } = await collect(2);
    await startPacking();
    for (const tube of tubes) await pack(tube);
    await pass(1000);
    await other.save(other.invalidation(ids[0]));
    // The sync that comes before sending is the first to hear of it.
    await closeBox();
    await press('Send shipment');
    await screen.findByText(
      `${tubes[0].tubeQr} was invalidated after it was packed. Take it out of the box.`,
    );
    expect(screen.getByRole('button', { name: 'Close and send' })).toBeDisabled();

    await press(`${tubes[0].tubeQr} is out of the box`);
    await screen.findByRole('button', { name: 'Close and send', disabled: false });
    await press('Close and send');
    await press('Send shipment');
    await screen.findByText('Sent on');
    expect(entries('remove_from_shipment').map(({ userId }) => userId)).toEqual([
      'riverside-tech',
      'riverside-staff',
    ]);
  });
});
