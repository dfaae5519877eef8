import { asActiveSubject, asAnyRecord, asParent, asTubeToPack, asUnusedCode } from '@csc/domain';
import { expect, test } from 'vitest';
import { overCurrent } from '../outbox/ways-out';
import { collect, edit, newCode, register, save, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();

async function twoPhones() {
  const first = await phoneOf(clinic.staff);
  const [one, other] = [await register(first), await register(first)];
  await first.sync();
  return { first, second: await phoneOf(clinic.tech), one, other };
}

const verdictOn = async ({ site }, code, rule) => (await site.scan(code, rule)).code ?? 'taken';

test('a label that two phones used stops every scanner on the refused one, until it is resolved', async () => {
  const { first, second, one, other } = await twoPhones();
  const { tubeQr } = await collect(first, one);
  await collect(second, other, { tubeQr });
  await first.sync();
  await second.sync();
  const { actor } = second.site;
  for (const rule of [
    asParent(actor),
    asTubeToPack('box', actor),
    asAnyRecord,
    asUnusedCode('sample'),
  ])
    expect(await verdictOn(second, tubeQr, rule)).toBe('code_disputed');

  const [{ item }] = await second.attention();
  await second.site.correct(item.id, 'Relabelled', { tubeQr: newCode('TUB-') });
  expect(await second.site.scan(tubeQr, asParent(actor))).toMatchObject({
    subjectId: one.subjectId,
  });
});

test.each(['qrCode', 'subjectNumber'])(
  'the card of a subject whose %s was refused opens nobody',
  async (field) => {
    const { first, second } = await twoPhones();
    const real = await register(first);
    const twin = await register(second, { [field]: real[field] });
    await first.sync();
    await second.sync();
    expect(await verdictOn(second, twin.qrCode, asActiveSubject)).toBe('code_disputed');
  },
);

test('a replacement card that another phone gave to someone else opens nobody', async () => {
  const { first, second, one } = await twoPhones();
  const { qrCode } = await register(first);
  const changes = { qrCode: { from: one.qrCode, to: qrCode } };
  await save(second, 'subject.edit', { subjectId: one.subjectId, changes, reason: 'Lost' });
  await first.sync();
  await second.sync();
  expect(await verdictOn(second, qrCode, asActiveSubject)).toBe('code_disputed');
});

test('a tube that was set aside says so, and its record can be opened', async () => {
  const { first, second, one } = await twoPhones();
  await save(first, 'subject.withdraw', { subjectId: one.subjectId, reason: 'Moved away' });
  await first.sync();
  server.wait(60_000);
  const { sampleId, tubeQr } = await collect(second, one);
  await second.sync();
  await second.site.setAside((await second.attention())[0].item.id, 'Drawn in error');
  expect(await verdictOn(second, tubeQr, asParent(second.site.actor))).toBe('tube_set_aside');
  expect(await second.site.scan(tubeQr, asAnyRecord)).toMatchObject({ record: { id: sampleId } });
});

test('a refusal that was resolved goes down the history, under its correction', async () => {
  const { first, second, one } = await twoPhones();
  const tube = await collect(first, one);
  await first.sync();
  await second.sync();
  await edit(first, tube, { volumeMl: { from: 5, to: 4 } });
  await edit(second, tube, { volumeMl: { from: 5, to: 3 } });
  await first.sync();
  await second.sync();
  const [{ item }] = await second.attention();
  await second.site.correct(
    item.id,
    'Measured',
    overCurrent(item.operation.payload, { volumeMl: 4 }),
  );
  await second.sync();
  const history = await second.history(tube.sampleId);
  expect(history.map(({ entry, resolution }) => resolution ?? entry.action)).toEqual([
    'resolve',
    'update',
    'corrected',
    'update',
    'create',
  ]);
});

test('two people who enter the same value agree, and both are in the trail', async () => {
  const { first, second, one } = await twoPhones();
  const tube = await collect(first, one);
  await first.sync();
  await second.sync();
  for (const phone of [first, second]) await edit(phone, tube, { volumeMl: { from: 5, to: 4 } });
  for (const phone of [first, second]) await phone.sync();
  expect(second.status).toMatchObject({ pending: 0, attention: 0 });
  expect(await second.history(tube.sampleId)).toMatchObject([
    { entry: { userId: clinic.tech.id, oldValue: '4', newValue: '4' }, state: 'confirmed' },
    { entry: { userId: clinic.staff.id, oldValue: '5', newValue: '4' } },
    { entry: { action: 'create' } },
  ]);
});
