import { MINUTE_MS } from '@csc/domain';
import { colleague, press, server, startAs } from '@/test/app';
import { scan, see } from '@/test/collect';

export const stored = ({ sampleId }) => server.tables.samples.find(({ id }) => id === sampleId);
export const findings = (tubes) =>
  tubes.map(stored).map(({ status, receiptCondition }) => `${status} ${receiptCondition}`);

export async function collect(clinic, count) {
  const tubes = [];
  while (tubes.length < count) tubes.push(await clinic.collect());
  return tubes;
}

/** A box that left for the central lab at 09:00. It is now 09:30. */
export async function sendBox(count, fields = {}) {
  jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));
  const clinic = await colleague();
  const tubes = await collect(clinic, count);
  const id = await clinic.pack('central-lab', ...tubes.map(({ sampleId }) => sampleId));
  await clinic.send(id, fields);
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  const box = () => server.tables.shipments.find((shipment) => shipment.id === id);
  return { clinic, tubes, box };
}

export async function startReceiving() {
  await startAs('lab');
  await press('Shipments');
  await press('Receive shipment');
}

export async function openBox(count) {
  const sent = await sendBox(count);
  await startReceiving();
  await scan(sent.box().qrCode);
  await see(`Scan each tube: 0 of ${count}`);
  return sent;
}

export async function confirm(name = /^Confirm receipt/) {
  await press(name);
  await see('Both sites now see what arrived.');
}
