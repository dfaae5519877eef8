import { HOUR_MS, withCheckCharacter } from '@csc/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { colleague, newCode, press, server, setOnline, startAs, type } from '@/test/app';
import { camera } from '@/test/device';
import { expectNewestEvent, listed, nextSync, openList, sees } from './steps';

const SEARCH = 'Search by code or subject number';
const [A, B, C] = ['TUB-AA11', 'TUB-BB22', 'TUB-CC33'].map(withCheckCharacter);
const expectListed = (...codes) => waitFor(() => expect(listed()).toEqual(codes));

/** Newest first they are B, C, A; by subject C, A, B. */
async function threeTubes() {
  const tech = await colleague();
  const first = await tech.save(tech.registration({ subjectNumber: 'É-01' }));
  const second = await tech.save(tech.registration({ subjectNumber: 'Ö 50%' }));
  const draw = ({ subjectId }, tubeQr, fields) =>
    tech.save(tech.collection(subjectId, { tubeQr, ...fields }));
  const a = await draw(second, A, { collectedAt: '2025-12-08T19:30:00-06:00' });
  const b = await draw(second, B, { sampleTypeId: 'urine' });
  await draw(first, C, { collectedAt: tech.time(-72 * HOUR_MS) });
  return { tech, a, b };
}

describe('the Samples list', () => {
  test('tells no samples from no match, and updates by itself after a sync', async () => {
    await openList();
    await sees('No samples yet');
    await threeTubes();
    await nextSync();
    await sees('3 samples');
    await type(SEARCH, 'nothing');
    await sees('No samples match');
    await press('Clear search and filters');
    await expectListed(B, C, A);
  });

  test('finds any part of a code or subject number, whatever the case, spaces and dashes', async () => {
    await threeTubes();
    await openList();
    const searches = {
      ' tub–aa 1': [A],
      b22: [B],
      é01: [C],
      'ö-5': [B, A],
      '%': [B, A],
      _: [],
      '*': [],
      '[': [],
      "'": [],
    };
    for (const [typed, codes] of Object.entries(searches)) {
      await type(SEARCH, '');
      await expectListed(B, C, A);
      await type(SEARCH, typed);
      await expectListed(...codes);
    }
  });

  test('sorts by time, subject or code', async () => {
    await threeTubes();
    await openList();
    const orders = {
      'Oldest first': [A, C, B],
      'By subject number': [C, A, B],
      'By tube code': [A, B, C],
    };
    for (const [order, codes] of Object.entries(orders)) {
      await press('Sort');
      await press(order, 'radio');
      await expectListed(...codes);
    }
  });

  test('combines filters, shows them as removable chips, and keeps them over a visit to a detail', async () => {
    const { tech, b } = await threeTubes();
    await tech.save(tech.invalidation(b.sampleId));
    await openList();
    await press('Filter');
    await press('Collected', 'checkbox');
    await press('Blood draw', 'checkbox');
    await type('Find a subject', '50');
    await press('Ö 50%', 'checkbox');
    await press('Show 1 sample');
    await press(new RegExp(A));
    await press('Close');
    await expectListed(A);

    await press('Remove Subject Ö 50%');
    await expectListed(C, A);
    await press('Remove Collected');
    await press('Remove Blood draw');
    await expectListed(B, C, A);
  });

  test('filters by the day on which a tube was collected', async () => {
    jest.setSystemTime(new Date(2026, 5, 15, 12));
    const tech = await colleague();
    const evening = await tech.collect({ collectedAt: '2026-06-14T19:30:00-06:00' });
    await tech.collect({ collectedAt: '2026-06-13T23:30:00-06:00' });
    await openList();
    await press('Filter');
    await press('Yesterday', 'checkbox');
    await press('Show 1 sample');
    await sees('14 Jun 2026');
    await expectListed(evening.tubeQr);
  });

  test('filters for refused work, whose detail shows the refusal and leads to Needs attention', async () => {
    const { tech, b } = await threeTubes();
    await openList();
    await setOnline(false);
    await press(new RegExp(B));
    await press('Edit');
    await type('Volume', '4');
    await press('Entry error', 'radio');
    await press('Review changes');
    await press('Save changes');
    await press('Close');
    await sees(/Urine · 4 mL/);

    server.setOffline(false);
    await tech.save(tech.edit(b.sampleId, { volumeMl: { from: 5, to: 6 } }));
    await setOnline(true);
    await sees(/Urine · 6 mL/);
    await press('Filter');
    await press('Needs attention', 'checkbox');
    await press('Show 1 sample');
    await press(new RegExp(B));
    await sees(/^The record now has 6 as its volume/);
    await expectNewestEvent(/Refused by the server.*Volume 5 mL → 4 mL.*Not applied/);
    await press('Resolve it');
    expect(screen).toHavePathname('/attention');
  });

  test('opens a scanned tube', async () => {
    await threeTubes();
    await openList();
    await press('Scan a tube');
    await camera.show(C);
    await screen.findByLabelText(`QR code ${C}`);
  });
});

test('the Scan tab opens whichever record a code belongs to, and says so when there is none', async () => {
  const tech = await colleague();
  const subject = await tech.save(tech.registration());
  const tube = await tech.save(tech.collection(subject.subjectId));
  await startAs();
  await press('Scan', 'tab');
  const unused = newCode('TUB-');
  await camera.show(unused);
  await sees(`No tube at this site has the code ${unused}.`);

  await camera.show(tube.tubeQr);
  await screen.findByLabelText(`QR code ${tube.tubeQr}`);
  await press('Close');
  // The tube is still in view, and does not open again.
  await camera.show(tube.tubeQr, subject.qrCode);
  await waitFor(() => expect(screen).toHavePathname(`/subject/${subject.subjectId}`));
});
