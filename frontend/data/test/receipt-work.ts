// A simulated lab says what it finds in a box, and the sender that it has heard.
import {
  asIncomingShipment,
  asRecord,
  asTubeInBox,
  shipmentCodeOf,
  whyNotReceiveLate,
  type Sample,
} from '@csc/domain';
import { listOf } from './box-work';
import { APART, ASTRAY, type Box, type Tube } from './physical';
import { scanTube } from './tube-work';
import { REASON, unlessRefused, type User } from './user';

/** A tube that was recorded again has two labels, and the user turns it until one is ticked off. */
function labelToScan({ day: { world } }: User, tube: Tube, rows: Sample[]) {
  const codes = world.labelsOn(tube).map(({ code }) => code);
  return codes.find((code) => rows.some(({ tubeQr }) => tubeQr === code)) ?? codes.at(-1);
}

async function checkTubes(user: User, box: Box, rows: Sample[]) {
  const seen = new Map<string, Tube>();
  const rule = asTubeInBox((code) => seen.has(code));
  for (const tube of user.day.world.tubesIn(box)) {
    const code = await unlessRefused(() => user.read(labelToScan(user, tube, rows), rule));
    if (code) seen.set(code, tube);
  }
  const conditionOf = ({ tubeQr }: Sample) =>
    seen.has(tubeQr) ? (seen.get(tubeQr).damage ?? 'ok') : 'missing';
  return {
    scannedIds: rows.filter(({ tubeQr }) => seen.has(tubeQr)).map(({ id }) => id),
    exceptions: rows
      .map((row) => ({ sampleId: row.id, condition: conditionOf(row) }))
      .filter(({ condition }) => condition !== 'ok'),
    unexpectedCodes: [...seen.keys()].filter((code) => !rows.some(({ tubeQr }) => tubeQr === code)),
  };
}

async function confirmReceipt(user: User, box: Box) {
  const { site, day } = user;
  const { id } = await user.read(shipmentCodeOf(box.shipmentId), asIncomingShipment(site.actor));
  const rows = await listOf(user, box);
  const findings = await checkTubes(user, box, rows);
  const [sampleId, ...alsoIds] = findings.exceptions.map((finding) => finding.sampleId);
  if (sampleId && day.random.below(3) === 0)
    await unlessRefused(() => user.save('sample.hold', { sampleId, alsoIds, reason: REASON }));
  const isOneTap = !sampleId && findings.unexpectedCodes.length === 0 && day.random.below(2) === 0;
  const payload = { shipmentId: id, sampleIds: rows.map((row) => row.id) };
  await site.call({
    name: 'shipment.receive',
    payload: isOneTap ? payload : { ...payload, ...findings },
  } as never);
}

/** Once the phone shows the box as received, its tubes go to the bench, and strangers aside. */
export async function receive(user: User) {
  const { siteId, phone, day } = user;
  const box = day.world.boxArrivedAt(siteId);
  await phone.sync();
  await unlessRefused(() => confirmReceipt(user, box));
  const shipment = (await user.records('shipment')).find(({ id }) => id === box.shipmentId);
  if (shipment?.status !== 'Received') return;
  const ours = (await user.records('sample')).map(({ id }) => day.world.thingOf(id));
  for (const tube of day.world.tubesIn(box)) tube.place = ours.includes(tube) ? siteId : APART;
  box.isUnpacked = true;
}

/** The courier brings a tube that went astray, by itself. */
export async function receiveLate(user: User) {
  const { random, world, excuses } = user.day;
  const tube = random.pick(world.tubesDueAt(user.siteId));
  if (!tube) return;
  const { record, excuse } = await scanTube(user, tube, asRecord('sample'));
  if (whyNotReceiveLate(record, user.site.actor)) return;
  const damage = random.pick([undefined, 'thawed'] as const);
  await user.save('sample.receive_late', { sampleId: record.id, condition: damage });
  if (tube.place === ASTRAY) Object.assign(tube, { place: user.siteId, damage });
  tube.reached.push(user.siteId);
  excuses.grantRecord(record.id, excuse);
}

export async function acknowledge(user: User) {
  const records = [...(await user.records('shipment')), ...(await user.records('sample'))];
  const reported = user.day.random.pick(records.filter(({ problem }) => problem));
  if (reported)
    await user.save('problem.acknowledge', { recordId: reported.id, problem: reported.problem });
}
