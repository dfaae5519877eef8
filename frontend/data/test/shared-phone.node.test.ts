import { HOUR_MS } from '@csc/domain';
import { expect, test } from 'vitest';
import { waysOut } from '../outbox/ways-out';
import { networks } from './networks';
import { collect, edit, register, save, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();

/** A staff member collects offline and signs out. */
async function leftBehind(network = networks.offline) {
  const phone = await phoneOf(clinic.staff);
  const subject = await register(phone);
  await phone.sync();
  const tube = await collect(phone, subject);
  phone.network = network;
  await phone.signOut();
  phone.network = networks.good;
  return { phone, tube };
}

function tamper(phone, path: string, value: unknown) {
  const [database] = phone.databases.values();
  database.run(
    `update outbox set operation = json_set(operation, ?, ?) where name = 'sample.collect'`,
    [path, value],
  );
}

test('Shared phone: the next user’s sync names the first on the sample and its trail', async () => {
  const { phone, tube } = await leftBehind();
  expect(phone.secrets.size).toBe(0);
  server.wait(24 * HOUR_MS);
  await phone.signIn(clinic.tech);
  const { samples, auditEntries } = await clinic.feed();
  expect(samples).toMatchObject([{ createdBy: clinic.staff.id }]);
  expect(auditEntries.filter(({ userId }) => userId === clinic.staff.id).slice(-2)).toMatchObject([
    { action: 'create', recordId: tube.sampleId },
    { action: 'sign_out' },
  ]);
});

test('a user from another site sees only that it is there, and it goes up under its author', async () => {
  const { phone, tube } = await leftBehind();
  const unsent = () => phone.access.unsent.bySite.getState()[clinic.id];
  await phone.restart();
  expect(unsent()).toMatchObject({ name: clinic.id, pending: 1 });
  const other = await server.addSite(`${clinic.id}-b`);
  await phone.signIn(other.staff);
  await phone.access.unsent.idle();
  expect(await phone.shown('sample', tube.sampleId)).toBeNull();
  expect(unsent()).toMatchObject({ pending: 0, attention: 0 });
  expect((await clinic.feed()).samples).toMatchObject([{ createdBy: clinic.staff.id }]);
  expect((await other.feed()).samples).toEqual([]);
});

test('nobody saves their own work in another site’s name', async () => {
  const colleague = await (await server.addSite(`${clinic.id}-b`)).colleague();
  const operations = [colleague.registration(), colleague.signed(colleague.registration())];
  const { body } = await colleague.post(`/sync/outbox?site=${clinic.id}`, { operations });
  expect(body.results).toMatchObject([{ code: 'proof_invalid' }, { code: 'proof_invalid' }]);
  expect(await colleague.verdicts(...operations)).toEqual(['ok', 'ok']);
});

test.each([
  ['$.payload.volumeMl', () => 1],
  ['$.userId', () => clinic.tech.id],
  ['$.clockOffsetMs', () => -60_000],
  ['$.proof', () => null],
])('an unsent item whose %s was changed is credited to nobody', async (path, value) => {
  const { phone } = await leftBehind();
  tamper(phone, path, value());
  await phone.signIn(clinic.tech);
  expect((await clinic.feed()).samples).toEqual([]);
  expect(await phone.attention()).toMatchObject([
    { item: { lastError: { code: 'proof_invalid' } } },
  ]);
});

test('whoever tries a changed item again takes it over, and the trail says so', async () => {
  const { phone, tube } = await leftBehind();
  tamper(phone, '$.payload.volumeMl', 1);
  await phone.signIn(clinic.tech);
  await phone.site.correct((await phone.attention())[0].item.id, 'The tube is here', {});
  await phone.sync();
  expect(await phone.history(tube.sampleId)).toMatchObject([
    { entry: { action: 'resolve', note: 'taken over from an unconfirmed author' } },
    { entry: { action: 'create', userId: clinic.tech.id } },
    { entry: { action: 'create' }, state: 'refused', resolution: 'corrected' },
  ]);
});

test('an item changed after the server took it leaves the original, and can be set aside', async () => {
  const { phone } = await leftBehind(networks.losingAnswers);
  tamper(phone, '$.payload.volumeMl', 1);
  await phone.signIn(clinic.tech);
  await phone.site.setAside((await phone.attention())[0].item.id, 'Already there');
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 0, attention: 0 });
  expect((await clinic.feed()).samples).toMatchObject([{ volumeMl: 5 }]);
});

test('tubes drawn after an administrator ended the sign-in go up once a colleague vouches', async () => {
  const phone = await phoneOf(clinic.staff);
  await server.endSignInsOf(clinic.staff);
  server.wait(HOUR_MS);
  const subject = await register(phone);
  await edit(phone, await collect(phone, subject), { volumeMl: { from: 5, to: 4 } });
  await collect(phone, subject);
  await phone.sync();
  await phone.signIn(clinic.tech);

  const [{ item }] = await phone.attention();
  expect(item.lastError.code).toBe('sign_in_ended');
  await phone.site.correct(item.id, 'I checked the tubes', {});
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 0, attention: 0 });
  const { samples } = await clinic.feed();
  expect(samples.map(({ createdBy, volumeMl }) => [createdBy, volumeMl]).sort()).toEqual([
    [clinic.staff.id, 4],
    [clinic.staff.id, 5],
  ]);
});

test('a signature given after its sign-in was ended can only be set aside', async () => {
  const phone = await phoneOf(clinic.staff);
  const { sampleId } = await collect(phone, await register(phone));
  await phone.sync();
  phone.network = networks.offline;
  await server.endSignInsOf(clinic.staff);
  server.wait(HOUR_MS);
  await save(phone, 'sample.invalidate', { sampleId, invalidReason: 'spilled' });
  await phone.signOut();
  phone.network = networks.good;
  await phone.signIn(clinic.tech);
  const [{ item }] = await phone.attention();
  expect(waysOut(item.name, [item.lastError.code])).toEqual(['setAside']);
  await expect(phone.site.correct(item.id, 'Checked', {})).rejects.toMatchObject({
    code: 'not_correctable',
  });

  const colleague = await clinic.colleague();
  const replay = { refusedOperationId: item.id, reason: 'Checked', correction: {} };
  expect(await colleague.verdicts(colleague.operation('operation.resolve', replay))).toEqual([
    'not_correctable',
  ]);
});
