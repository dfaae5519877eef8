import { MINUTE_MS } from '@csc/domain';
import { screen } from '@testing-library/react-native';
import { colleague, pass, press } from '@/test/app';
import { openTube, sees } from './steps';

describe('a tube’s detail', () => {
  test('shows every field with names for ids, the QR code, the wait and the sync state', async () => {
    const tech = await colleague();
    const { subjectId } = await tech.save(tech.registration({ subjectNumber: 'R-7' }));
    const fields = {
      collectedAt: tech.time(-135 * MINUTE_MS),
      storageTempC: 0,
      comments: 'Left arm',
    };
    const tube = await tech.save(tech.collection(subjectId, fields));
    await openTube(tube);
    expect(screen.getByLabelText(`QR code ${tube.tubeQr}`)).toBeOnTheScreen();
    for (const text of [
      'Blood draw',
      '5 mL',
      '0 °C',
      'Left arm',
      'DEMO-01',
      'Riverside Clinic',
      'Riverside Technician',
      'Synced',
    ])
      expect(screen.getAllByText(text)).not.toEqual([]);
    await sees('Waiting 2 h 15 min');
    await pass(65_000);
    await sees('Waiting 2 h 16 min');
    await press(/Subject R-7/);
    expect(screen).toHavePathname(`/subject/${subjectId}`);
  });

  test('shows the lineage as a tree whose tubes open', async () => {
    const tech = await colleague();
    const tube = await tech.collect();
    const [child] = (await tech.save(tech.preparation(tube.sampleId, [2, 2]))).children;
    const [grandchild] = (await tech.save(tech.preparation(child.sampleId, [1]))).children;
    await openTube(tube);
    expect(screen.queryByText(/^Waiting/)).toBeNull();
    await press(new RegExp(grandchild.tubeQr));
    await sees(`Prepared from ${child.tubeQr}`);
    await press(new RegExp(tube.tubeQr));
    await screen.findByLabelText(`QR code ${tube.tubeQr}`);
  });

  test('works at a destination, warns against testing, and says why it allows no action', async () => {
    const tech = await colleague();
    const tube = await tech.collect();
    const [child] = (await tech.save(tech.preparation(tube.sampleId, [2]))).children;
    await tech.ship('central-lab', child.sampleId);
    await tech.save(tech.invalidation(tube.sampleId, { descendantIds: [child.sampleId] }));
    await openTube(child, 'lab');
    await sees('Do not test this tube');
    expect(screen.getAllByRole('alert')[0]).toHaveTextContent(
      /too late to keep it from being sent: Spilled/,
    );
    await sees('Parent is Invalid');
    await sees(`${child.tubeQr} was prepared from a tube at another site.`);
    await sees(
      `${child.tubeQr} is on its way to this site. Receive its shipment first. Its record can no longer be changed.`,
    );
    expect(screen.queryByRole('button', { name: /Edit|Invalidate|Subject/ })).toBeNull();
  });
});
