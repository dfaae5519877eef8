import { DEMO_REFERENCE } from '@csc/stand-in';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CHANGES_PAGE } from '@csc/domain';
import { useBackend, useUsers } from '../support/backend';

const users = useUsers(useBackend());
const NO_RECORDS = { subjects: [], samples: [], shipments: [], shipmentItems: [] };
const NO_REFERENCE = Object.fromEntries(Object.keys(DEMO_REFERENCE).map((list) => [list, []]));

test('the first page has the reference lists and no records, and the next has nothing', async () => {
  const first = await users.staff.page();
  expect(first).toMatchObject({
    ...DEMO_REFERENCE,
    ...NO_RECORDS,
    hasMore: false,
    restarted: false,
  });
  expect(await users.staff.page(first.cursor)).toEqual({
    ...first,
    ...NO_REFERENCE,
    auditEntries: [],
  });
});

test('a record that changed twice comes once, as it now stands, with its entries in order', async () => {
  const { staff } = users;
  const { cursor } = await staff.pull();
  const { sampleId } = await staff.collect();
  await staff.save(staff.edit(sampleId, { volumeMl: { from: 5, to: 4 } }));
  await staff.save(staff.edit(sampleId, { volumeMl: { from: 4, to: 3 } }));
  const page = await staff.page(cursor);
  expect(page).toMatchObject({ ...NO_REFERENCE, samples: [{ volumeMl: 3, version: 3 }] });
  expect(page.auditEntries.slice(-2).map(({ newValue }) => newValue)).toEqual(['4', '3']);
});

test('a page has exactly the fields that the reference documents', async () => {
  const { staff } = users;
  await staff.ship('central-lab', (await staff.collect()).sampleId);
  await staff.save(staff.invalidation((await staff.collect()).sampleId));
  const page = await staff.page();
  expect(v.parse(CHANGES_PAGE, page)).toEqual(page);
});

test("a cursor that is garbage, ahead, another database's or another site's starts afresh", async () => {
  const { staff, hillview } = users;
  const first = await staff.page();
  const [position, token, version] = first.cursor.split('.');
  for (const cursor of [
    'garbage\x00',
    `${Number(position) + 5}.${token}.${version}`,
    `${position}.${'0'.repeat(32)}.${version}`,
    `${'9'.repeat(40)}.${token}.${version}`,
    (await hillview.page()).cursor,
  ]) {
    expect(await staff.page(cursor)).toEqual({ ...first, restarted: true });
  }
});

test('a long feed comes in pages that count down, and miss or repeat nothing', async () => {
  const { hillview } = users;
  const { subjectId } = await hillview.save(hillview.registration());
  const { cursor } = await hillview.pull();
  const tubes = Array.from({ length: 2300 }, () => hillview.collection(subjectId));
  for (const start of [0, 1000, 2000]) await hillview.push(...tubes.slice(start, start + 1000));

  const { pages, samples, auditEntries } = await hillview.pull(cursor);
  const ids = tubes.map(({ payload }) => payload.sampleId);
  expect(pages.map(({ remaining }) => remaining)).toEqual([2600, 600, 0]);
  expect(auditEntries.map(({ recordId }) => recordId)).toEqual(ids);
  expect(samples.map(({ id }) => id).sort()).toEqual(ids.sort());
});

test.each([1, 7, 333])('pages of %i items together hold what whole pages do', async (limit) => {
  const { hillview } = users;
  const { cursor: start } = await hillview.pull();
  const { subjectId, sampleId } = await hillview.collect();
  await hillview.push(...Array.from({ length: limit * 2 }, () => hillview.collection(subjectId)));
  await hillview.ship('central-lab', sampleId);
  const pages = [{ cursor: start, hasMore: true }];
  while (pages.at(-1).hasMore)
    pages.push(
      (await hillview.get(`/sync/changes?limit=${limit}&since=${pages.at(-1).cursor}`)).body,
    );

  const whole = await hillview.pull(start);
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  const joined = (list) => pages.slice(1).flatMap((page) => page[list]);
  expect(joined('auditEntries')).toEqual(whole.auditEntries);
  for (const list of ['subjects', 'samples', 'shipments'])
    expect(byId(joined(list))).toEqual(byId(whole[list]));
  expect(
    Math.max(...pages.slice(1).map((page) => page.samples.length + page.auditEntries.length)),
  ).toBeLessThanOrEqual(limit);
  expect(pages.at(-1).cursor).toBe(whole.cursor);
});

test('a page foretells the next one’s cursor, but never lets the last page be asked for early', async () => {
  const { hillview } = users;
  const pages = [{ ...(await hillview.pull()), hasMore: true }];
  for (let count = 0; count < 5; count++) await hillview.collect();
  while (pages.at(-1).hasMore)
    pages.push((await hillview.get(`/sync/changes?limit=3&since=${pages.at(-1).cursor}`)).body);
  expect(pages.length).toBeGreaterThan(6);
  expect(pages.slice(1).map(({ cursorAhead }) => cursorAhead)).toEqual([
    ...pages.slice(2, -2).map(({ cursor }) => cursor),
    ...Array(3).fill(null),
  ]);
});
