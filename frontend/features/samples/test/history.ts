import { DAY_MS, shipmentCodeOf } from '@csc/domain';
import { waitFor } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { colleague, press, setOnline, type } from '@/test/app';
import { databases } from '@/test/device';
import { events, openTube, sees } from './steps';

describe('the audit history', () => {
  test('tells a tube’s life in plain words, newest first, with no id or field name', async () => {
    const tech = await colleague();
    const tube = await tech.collect({ storageTempC: -20 });
    const shipmentId = await tech.ship('central-lab', tube.sampleId);
    await (await colleague('lab')).receive(shipmentId);
    await openTube(tube);
    await waitFor(() =>
      expect(events()).toEqual([
        expect.stringMatching(/Received.*Status Shipped → Received/),
        expect.stringMatching(/Sent.*Status In shipment → Shipped.*To Central Lab/),
        expect.stringMatching(`Added to a shipment.*Shipment ${shipmentCodeOf(shipmentId)}`),
        expect.stringMatching(
          /Created.*Riverside Technician.*Blood draw.*5 mL.*-20 °C.*Devicetest-phone.*Device time.*Server time/,
        ),
      ]),
    );
    expect(events().join()).not.toMatch(/volumeMl|Id\b|null|undefined|[0-9a-f]{4}-[0-9a-f]{12}/);
  });

  test('keeps the order of events when a phone’s clock is a day behind, and shows both times', async () => {
    const tech = await colleague();
    const tube = await tech.collect();
    const edit = (from, to, clock) =>
      tech.save({ ...tech.edit(tube.sampleId, { volumeMl: { from, to } }), ...clock });
    await edit(5, 4);
    await edit(4, 3, { deviceTime: tech.time(-DAY_MS), clockOffsetMs: DAY_MS });
    await edit(3, 2, { deviceTime: tech.time(-2 * DAY_MS) });
    await openTube(tube);
    await sees(/clock was 1 day behind/);
    expect(events().map((event) => event.match(/→ (\d)/)?.[1])).toEqual(['2', '3', '4', undefined]);
  });

  test('is read a page at a time, and never shows half an action', async () => {
    const tech = await colleague();
    const tube = await tech.collect({ volumeMl: 1, storageTempC: 1 });
    for (let from = 1; from <= 10; from++) {
      const change = { from, to: from + 1 };
      await tech.save(tech.edit(tube.sampleId, { volumeMl: change, storageTempC: change }));
    }
    await openTube(tube);
    await sees('Show older entries');
    expect(events()).toEqual(Array(7).fill(expect.stringMatching(/Volume.*Storage temperature/)));
    await press('Show older entries');
    await sees('Created');
    expect(events()).toHaveLength(11);
  });

  test('the phone’s database lets no entry be changed and no record be deleted', async () => {
    const tech = await colleague();
    const tube = await tech.collect();
    await tech.pack('central-lab', tube.sampleId);
    await openTube(tube);
    await setOnline(false);
    await press('Edit');
    await type('Volume', '4');
    await press('Entry error', 'radio');
    await press('Review changes');
    await press('Save changes');
    await sees('Changes saved');

    const database = await openDatabaseAsync(databases.names()[0]);
    const trails = ['server_entries', 'local_entries'];
    for (const table of trails)
      await expect(database.execAsync(`update ${table} set body = '{}'`)).rejects.toThrow(
        'allows no update',
      );
    for (const table of [...trails, 'subjects', 'samples', 'shipments'])
      await expect(database.execAsync(`delete from ${table}`)).rejects.toThrow('allows no delete');
  });
});
