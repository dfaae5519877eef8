import { HOUR_MS, instantOf, MINUTE_MS } from '@csc/domain';
import { expect, test } from 'vitest';
import { wrongDoses, wrongTimes } from '../unsure-times';
import { networks } from './networks';
import { collect, edit, newCode, pack, register, save, send, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();

async function offline(clockErrorMs = 0) {
  const phone = await phoneOf(clinic.staff, clockErrorMs);
  const subject = await register(phone);
  phone.network = networks.offline;
  const draw = async (fields = {}) => ({
    ...(await collect(phone, subject, fields)),
    trueAt: server.now(),
  });
  const listed = async () =>
    (await phone.site.read(wrongTimes)).map(({ tube, likely }) => [tube.id, instantOf(likely)]);
  return { phone, draw, listed };
}

test('a clock that is set forward and put right is followed, and only the tube in between is listed', async () => {
  const { phone, draw, listed } = await offline();
  phone.sleep(20 * MINUTE_MS);
  await draw();
  phone.clockErrorMs = 3 * HOUR_MS;
  const between = await draw();
  server.wait(MINUTE_MS);
  phone.clockErrorMs = 0;
  expect(instantOf((await draw()).collectedAt)).toBe(server.now());
  phone.sleep(4 * HOUR_MS);
  await (await phone.restart()).reconnect();
  expect(await listed()).toEqual([[between.sampleId, between.trueAt]]);
});

test('a clock that was a day behind and is put right offline dates the next tube rightly', async () => {
  const { phone, draw } = await offline(-24 * HOUR_MS);
  phone.clockErrorMs = 0;
  expect(instantOf((await draw()).collectedAt)).toBe(server.now());
});

test('a clock set back during sleep is found out, and its tubes stay here until each is answered', async () => {
  const { phone, draw, listed } = await offline();
  await draw();
  phone.sleep(7 * HOUR_MS);
  phone.clockErrorMs = -2 * HOUR_MS;
  const [corrected, confirmed] = [await draw(), await draw()];
  const box = await pack(phone, corrected);
  await phone.reconnect();
  expect(await listed()).toEqual(
    [corrected, confirmed].map(({ sampleId, trueAt }) => [sampleId, trueAt]),
  );
  await expect(send(phone, box)).rejects.toMatchObject({ code: 'time_unconfirmed' });

  await edit(phone, corrected, {
    collectedAt: { from: corrected.collectedAt, to: phone.access.clock.time() },
  });
  await save(phone, 'sample.confirm_time', { sampleId: confirmed.sampleId, reason: 'Checked' });
  expect(await send(phone, box)).toBe('done');
  expect(await listed()).toEqual([]);
  expect((await phone.history(confirmed.sampleId))[0]).toMatchObject({
    state: 'confirmed',
    entry: { action: 'confirm', reason: 'Checked' },
  });
});

test('plain sleep lists nothing, and nor does a time that was typed from another clock', async () => {
  const { phone, draw, listed } = await offline();
  phone.sleep(HOUR_MS);
  await draw();
  phone.clockErrorMs = 3 * HOUR_MS;
  await draw({ collectedAt: phone.access.clock.time(server.now()) });
  await phone.reconnect();
  expect(await listed()).toEqual([]);
});

async function setBackInSleep() {
  const setUp = await offline();
  setUp.phone.sleep(7 * HOUR_MS);
  setUp.phone.clockErrorMs = -2 * HOUR_MS;
  return { ...setUp, tube: await setUp.draw() };
}

test('a clock that the network puts right just before the contact is still found out', async () => {
  const { phone, draw, listed, tube } = await setBackInSleep();
  phone.isInFront = true;
  await phone.access.tick();
  phone.clockErrorMs = 0;
  await draw();
  await phone.reconnect();
  expect(await listed()).toEqual([[tube.sampleId, tube.trueAt]]);
});

test('a time that was edited under the same wrong clock is still listed', async () => {
  const { phone, listed, tube } = await setBackInSleep();
  const to = phone.access.clock.time(instantOf(tube.collectedAt) - 2 * MINUTE_MS);
  await edit(phone, tube, { collectedAt: { from: tube.collectedAt, to } });
  await phone.reconnect();
  expect(await listed()).toEqual([[tube.sampleId, tube.trueAt - 2 * MINUTE_MS]]);
});

test('a tube that is recorded again takes its doubtful time along', async () => {
  const { phone, draw, listed, tube } = await setBackInSleep();
  await save(phone, 'sample.invalidate', { sampleId: tube.sampleId, invalidReason: 'mislabelled' });
  const again = await draw({ collectedAt: tube.collectedAt, replacesSampleId: tube.sampleId });
  await phone.reconnect();
  expect(await listed()).toEqual([[again.sampleId, tube.trueAt]]);
});

test.each(['corrected', 'confirmed'])(
  'a dose under a wrong clock is listed until it is %s',
  async (answer) => {
    const { phone } = await setBackInSleep();
    const { subjectId } = await register(phone, { studyId: 'demo-02', qrCode: newCode('PT-') });
    const { dosedAt, ...dose } = await save(phone, 'visit.dose', {
      subjectId,
      visit: 'Day 1',
      dosedAt: phone.access.clock.time(),
    });
    await phone.reconnect();
    const [{ likely }] = await phone.site.read(wrongDoses);
    expect(instantOf(likely)).toBe(server.now());
    await save(phone, 'visit.dose', {
      ...dose,
      formerDosedAt: dosedAt,
      dosedAt: answer === 'corrected' ? likely : dosedAt,
      reason: 'Checked',
    });
    expect(await phone.site.read(wrongDoses)).toEqual([]);
  },
);
