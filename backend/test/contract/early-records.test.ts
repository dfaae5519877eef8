import { EARLY_RECORDS, shipmentCodeOf } from '@csc/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';
import { newCode } from '../support/client';

const users = useUsers(useBackend());
const NOTHING = { subjects: [], samples: [], shipments: [] };

async function idsAt(user, path) {
  const { body } = await user.get(path);
  expect(v.parse(EARLY_RECORDS, body)).toEqual(body);
  return Object.fromEntries(
    Object.entries(body).map(([list, records]) => [list, records.map(({ id }) => id)]),
  );
}
const lookUp = (user, code) => idsAt(user, `/sync/look-up?code=${encodeURIComponent(code)}`);

test('what is in use is the site’s own, not yet sent or invalid, and comes in pages', async () => {
  const { staff, hillview, lab } = users;
  const [loose, packed, sent, invalid] = await Promise.all([1, 2, 3, 4].map(() => staff.collect()));
  await hillview.collect();
  const openBox = await staff.pack('central-lab', packed.sampleId);
  await staff.ship('central-lab', sent.sampleId);
  await staff.save(staff.invalidation(invalid.sampleId));

  const inUse = (query, user = staff) => idsAt(user, `/sync/in-use?entity=${query}`);
  const [last, first] = [loose.sampleId, packed.sampleId].sort();
  expect(await inUse('sample')).toEqual({ ...NOTHING, samples: [first, last] });
  expect((await inUse('sample&limit=1')).samples).toEqual([first]);
  expect((await inUse(`sample&before=${first}`)).samples).toEqual([last]);
  expect((await inUse('shipment')).shipments).toEqual([openBox]);
  expect((await inUse('subject')).subjects).toHaveLength(4);
  expect(await inUse('sample', lab)).toEqual(NOTHING);
});

test.each(['', 'entity=users', 'entity=sample&before=1'])('in-use?%s is refused', async (query) => {
  expect((await users.staff.get(`/sync/in-use?${query}`)).body.code).toBe('request_malformed');
});

test('a code gives the records around it, as far as the site may see them', async () => {
  const { staff, hillview, lab } = users;
  const { subjectId, qrCode } = await staff.save(staff.registration());
  const kept = await staff.save(staff.collection(subjectId));
  const sent = await staff.save(staff.collection(subjectId));
  const box = await staff.ship('central-lab', sent.sampleId);

  const both = expect.arrayContaining([kept.sampleId, sent.sampleId]);
  for (const code of [qrCode, kept.tubeQr.toLowerCase()])
    expect(await lookUp(staff, code)).toEqual({
      subjects: [subjectId],
      samples: both,
      shipments: [],
    });
  for (const code of [sent.tubeQr, shipmentCodeOf(box)])
    expect(await lookUp(lab, code)).toEqual({
      subjects: [],
      samples: [sent.sampleId],
      shipments: [box],
    });
  for (const code of [qrCode, kept.tubeQr]) expect(await lookUp(lab, code)).toEqual(NOTHING);
  expect(await lookUp(hillview, sent.tubeQr)).toEqual(NOTHING);
  for (const code of [newCode('TUB-'), '', 'a\0b'])
    expect(await lookUp(staff, code)).toEqual(NOTHING);
});
