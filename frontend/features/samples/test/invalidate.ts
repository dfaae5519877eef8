import { shipmentCodeOf } from '@csc/domain';
import { screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { colleague, pass, press, server, setOnline, signAs, type } from '@/test/app';
import { databases } from '@/test/device';
import { expectNewestEvent, openTube, sees } from './steps';

const entries = (wanted) => server.tables.auditEntries.filter(({ action }) => action === wanted);
const statusOf = ({ sampleId }) => server.tables.samples.find(({ id }) => id === sampleId).status;

async function confirm(reason = 'Spilled') {
  await press('Invalidate');
  await press(reason, 'radio');
  await press('Continue');
}

async function sign(password = server.password) {
  await signAs('staff', password);
  await press('Sign and invalidate');
}

describe('invalidating a tube', () => {
  test.each([
    ['server', true],
    ['phone', false],
  ])(
    'takes the password, checked by the %s, and then shows the signature',
    async (checker, isOnline) => {
      const tube = await (await colleague()).collect();
      await openTube(tube);
      await setOnline(isOnline);
      await confirm('Wrong tube');
      await sees(new RegExp(`Tube ${tube.tubeQr} of subject .* cannot be restored`));
      await sign('wrong');
      await screen.findByText('The password is wrong.', {}, { timeout: 20_000 });
      await sign();
      await screen.findByText('Invalid: Wrong tube', {}, { timeout: 20_000 });
      await sees(`${tube.tubeQr} is Invalid, which is final. Its record can no longer be changed.`);
      await expectNewestEvent(
        new RegExp(
          `Reason: Wrong tube.*Signed by Riverside Staff.*Meaning: invalidation.*checked by the ${checker}`,
        ),
      );

      const database = await openDatabaseAsync(databases.names()[0]);
      for (const table of ['outbox', 'meta', 'local_entries'])
        expect(JSON.stringify(await database.getAllAsync(`select * from ${table}`))).not.toMatch(
          server.password,
        );
      await setOnline(true);
      await pass(1000);
      expect(entries('sign_in_failed')).toMatchObject([
        { note: `invalidate, checked by the ${checker}` },
      ]);
      expect(entries('invalidate')).toMatchObject([
        { alsoSet: { signature: { passwordCheckedBy: checker } } },
      ]);
    },
  );

  test('needs a reason, text for "Other", and a password', async () => {
    await openTube(await (await colleague()).collect());
    await press('Invalidate');
    await press('Continue');
    await sees('Choose a reason.');
    await press('Other', 'radio');
    await press('Continue');
    await sees('Give a reason.');
    await type('Details', 'Left out overnight');
    await press('Continue');
    await sign('');
    await sees('Enter your password.');
    await sign();
    await sees('Reason: Other: Left out overnight');
    expect(entries('sign_in_failed')).toEqual([]);
  });

  test('five wrong passwords lock it, and change nothing', async () => {
    const tube = await (await colleague()).collect();
    await openTube(tube);
    await confirm();
    for (let tries = 0; tries < 4; tries++) {
      await sign('wrong');
      await sees('The password is wrong.');
    }
    await sign('wrong');
    await sees(/locked for 15 minutes/);
    await sign();
    await sees(/locked for 15 minutes/);
    await pass(1000);
    expect(statusOf(tube)).toBe('Collected');
  });

  test.each([
    ['invalidates unshipped descendants when asked', 'Invalid', true],
    ['otherwise leaves descendants as they are', 'InShipment', false],
  ])('shows what else it touches, and %s', async (_, status, isTicked) => {
    const tech = await colleague();
    const tube = await tech.collect();
    const [child, sent] = (await tech.save(tech.preparation(tube.sampleId, [2, 2]))).children;
    const [packed] = (await tech.save(tech.preparation(child.sampleId, [1]))).children;
    await tech.ship('central-lab', sent.sampleId);
    const shipmentId = await tech.pack('central-lab', packed.sampleId);
    await openTube(tube);
    await confirm();
    await sees(`${sent.tubeQr} (Central Lab)`);
    if (isTicked) {
      await press('Also invalidate the 2 unshipped tubes', 'checkbox');
      await sees(
        `${packed.tubeQr} leaves open shipment ${shipmentCodeOf(shipmentId)}. Take it out of the box.`,
      );
    }
    await sign();
    await sees('Invalid: Spilled');
    await pass(1000);
    expect([tube, packed, sent].map(statusOf)).toEqual(['Invalid', status, 'Shipped']);
    expect(entries('invalidate')).toHaveLength(isTicked ? 3 : 1);
  });

  test('takes it out of its open shipment, and offers to record it again with a new label', async () => {
    const tech = await colleague();
    const tube = await tech.collect();
    const shipment = shipmentCodeOf(await tech.pack('central-lab', tube.sampleId));
    await openTube(tube);
    await confirm('Mislabelled');
    await sees(`${tube.tubeQr} leaves open shipment ${shipment}. Take it out of the box.`);
    await sign();
    await sees('Invalid: Mislabelled');
    await expectNewestEvent(/Invalidated.*In shipment → Collected.*Collected → Invalid/);
    await press('Record again with a new label');
    await sees(new RegExp(`^Recording ${tube.tubeQr} again`));
  });
});
