import { APP_VERSION_HEADER } from '@csc/domain';
import { expect, test } from 'vitest';
import { networks } from './networks';
import { collect, pack, register, useClinic } from './stories';

const { clinic, phoneOf } = useClinic();

test('a list that was left out of earlier pages is fetched once phone and server both have it', async () => {
  const first = await phoneOf(clinic.staff);
  const { shipmentId } = await pack(first, await collect(first, await register(first)));
  await first.sync();

  const second = await phoneOf(null);
  second.network = async (deliver, url) => {
    const answer = await deliver();
    if (!url.includes('/sync/changes')) return answer;
    const { shipments, ...page } = await answer.json();
    return Response.json(page, { headers: answer.headers });
  };
  await second.signIn(clinic.tech);
  expect(await second.shown('shipment', shipmentId)).toBeNull();
  await (await second.restart()).reconnect();
  expect(await second.shown('shipment', shipmentId)).toMatchObject({ sync: 'synced' });
  expect(second.status.missing).toBe(0);
});

test('every request says the app’s version', async () => {
  const phone = await phoneOf(null);
  const versions = new Set();
  phone.network = (deliver, _, { headers }) => (
    versions.add(headers[APP_VERSION_HEADER]),
    networks.good(deliver)
  );
  await phone.signIn(clinic.staff);
  expect([...versions]).toEqual(['test']);
});

test('a confirmed operation is kept, with its proof', async () => {
  const phone = await phoneOf(clinic.staff);
  await register(phone);
  await phone.sync();
  const kept = await phone.site.read((sql) =>
    sql.all(`select state, operation ->> 'proof' as proof from outbox`),
  );
  expect(kept).toEqual([{ state: 'confirmed', proof: expect.any(String) }]);
});

test.each([
  `update meta set value = ''`,
  'with one as (select 1) delete from drafts',
  'drop table drafts',
])('a screen’s query cannot "%s"', async (statement) => {
  const { site } = await phoneOf(clinic.staff);
  await expect(site.read((sql) => sql.all(statement))).rejects.toThrow('can only read');
});
