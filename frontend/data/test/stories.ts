// What the stories share: a server, a new clinic for each test, and the day's usual actions.
import { randomUUID } from 'node:crypto';
import { definitionOf } from '@csc/domain';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { newCode } from '../../../backend/test/support/client';
import { Phone } from './phone';
import { TestServer, type TestSite } from './server';

export { newCode };

export function useClinic(databaseUrl?: () => Promise<string>) {
  const server = new TestServer();
  const clinic = {} as TestSite;
  const phones: Phone[] = [];
  beforeAll(async () => void (await server.start(await databaseUrl?.())));
  beforeEach(async () => void Object.assign(clinic, await server.addSite(randomUUID())));
  afterEach(() => phones.splice(0).forEach((phone) => phone.discard()));
  afterAll(() => server.stop());

  async function phoneOf(user, clockErrorMs = 0) {
    const phone = Object.assign(new Phone(server), { clockErrorMs });
    phones.push(phone);
    await phone.restart();
    if (user) await phone.signIn(user);
    return phone;
  }
  return { server, clinic, phoneOf };
}

export async function save<P>(phone: Phone, name: string, payload: P) {
  const command = { name, payload } as never;
  await (definitionOf(name as never).signing ? phone.sign(command) : phone.site.save(command));
  return payload;
}

export const register = (phone: Phone, fields = {}) =>
  save(phone, 'subject.create', {
    subjectId: randomUUID(),
    studyId: 'demo-01',
    subjectNumber: randomUUID().slice(0, 13),
    qrCode: newCode('SUB-'),
    ...fields,
  });

export const collect = (phone: Phone, { subjectId }, fields = {}) =>
  save(phone, 'sample.collect', {
    sampleId: randomUUID(),
    subjectId,
    sampleTypeId: 'blood-draw',
    tubeQr: newCode('TUB-'),
    collectedAt: phone.access.clock.time(),
    volumeMl: 5,
    ...fields,
  });

export const prepare = (phone: Phone, { sampleId }, tubeQr = newCode('TUB-')) =>
  save(phone, 'sample.prepare', {
    parentSampleId: sampleId,
    sampleTypeId: 'serum-separation',
    children: [{ sampleId: randomUUID(), tubeQr, volumeMl: 2, storageTempC: -80 }],
  });

export const edit = (phone: Phone, { sampleId }, changes: object) =>
  save(phone, 'sample.edit', { sampleId, changes, reason: 'Misread' });

export async function pack(phone: Phone, { sampleId }, toSiteId = 'central-lab') {
  const shipmentId = randomUUID();
  await save(phone, 'shipment.create', { shipmentId, toSiteId });
  return save(phone, 'shipment.add', { shipmentId, sampleId });
}

export const send = (phone: Phone, { shipmentId }) =>
  phone.site.call({ name: 'shipment.send', payload: { shipmentId, courierRef: 'BOX 1' } });
