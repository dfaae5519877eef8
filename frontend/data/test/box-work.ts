// What simulated users do with boxes. They trust the list, unless the phone tells them to check it.
import { asTubeToPack, TRANSPORTS, whyNotUse, type Sample } from '@csc/domain';
import { tubesLeftIn } from '../sync/shipment-calls';
import type { Box, Tube } from './physical';
import { fullTubes, pickTube, scanTube } from './tube-work';
import { REASON, unlessRefused, type User } from './user';

/** The boxes at this site that the phone shows as open. */
async function openBoxes(user: User) {
  const open = (await user.records('shipment')).filter(({ status }) => status === 'Open');
  const boxes = user.day.world.boxesAt(user.siteId);
  return boxes.filter(({ shipmentId }) => open.some(({ id }) => id === shipmentId));
}

export async function listOf(user: User, box: Box): Promise<Sample[]> {
  return (await user.records('sample')).filter(({ shipmentId }) => shipmentId === box.shipmentId);
}

export async function startBox(user: User, toSiteId: string) {
  const { random, world } = user.day;
  const courierRef = `BOX ${world.boxes.length}`;
  const box = {
    ...{ shipmentId: random.uuid(), siteId: user.siteId, toSiteId, courierRef },
    typedRef: random.pick([courierRef, `${courierRef}0`]),
    transport: random.pick(TRANSPORTS),
  };
  await user.save('shipment.create', { shipmentId: box.shipmentId, toSiteId });
  world.boxes.push(box);
  return box;
}

async function putIn(user: User, box: Box, tube: Tube) {
  const { world, excuses } = user.day;
  const { shipmentId } = box;
  const { record, excuse } = await scanTube(user, tube, asTubeToPack(shipmentId, user.site.actor));
  await user.save('shipment.add', { shipmentId, sampleId: record.id });
  tube.place = box;
  if (excuse) excuses.grantPacking(box, [tube, world.thingOf(record.id) as Tube], excuse);
}

/** Nothing is scanned here: the user looks in the box for the label that the row names. */
async function takeOut(user: User, box: Box, row: Sample) {
  const { random, world, excuses } = user.day;
  const labels = world.tubesIn(box).flatMap((tube) => world.labelsOn(tube));
  const tube = random.pick(labels.filter(({ code }) => code === row.tubeQr))?.on as Tube;
  await user.save('shipment.remove', { shipmentId: box.shipmentId, sampleId: row.id });
  if (!tube) return;
  tube.place = user.siteId;
  const meant = world.thingOf(row.id) as Tube;
  if (tube !== meant) excuses.grantPacking(box, [tube, meant], 'twinTube');
}

export async function pack(user: User, toSiteId: string) {
  const { random, world } = user.day;
  const received = world.boxes.flatMap(({ sentWith }) => sentWith ?? []);
  const toShip = () => fullTubes(user).filter((tube) => !received.includes(tube));
  if (toShip().length === 0) return;
  const box = random.pick(await openBoxes(user)) ?? (await startBox(user, toSiteId));
  for (let scans = 0; scans < 4; scans++) {
    const tube = pickTube(user, toShip());
    if (tube) await unlessRefused(() => putIn(user, box, tube));
  }
}

export async function unpack(user: User) {
  const { random, world } = user.day;
  const box = random.pick(await openBoxes(user));
  const row = box && random.pick(await listOf(user, box));
  if (row && (world.thingOf(row.id) as Tube).place === box) await takeOut(user, box, row);
}

export async function takeOutInvalid(user: User) {
  for (const box of await openBoxes(user))
    for (const row of await user.site.read((sql) => tubesLeftIn(sql, box.shipmentId))) {
      await takeOut(user, box, row);
      user.day.tally.add('Invalid tubes confirmed out of a box');
    }
}

/** After a refused packing or removal: the tube gets onto the list, or leaves both list and box. */
export async function checkBoxFor(user: User, { shipmentId, sampleId }) {
  const { world } = user.day;
  const box = world.boxesAt(user.siteId).find((one) => one.shipmentId === shipmentId);
  if (!box) return;
  const tube = world.thingOf(sampleId) as Tube;
  const row = (await listOf(user, box)).find(({ id }) => world.thingOf(id) === tube);
  if (row && tube.place !== box) await unlessRefused(() => takeOut(user, box, row));
  if (row || tube.place !== box) return;
  tube.place = user.siteId;
  await unlessRefused(() => putIn(user, box, tube));
}

export async function cancelBox(user: User) {
  const { random, world } = user.day;
  const box = random.pick((await openBoxes(user)).filter((one) => world.tubesIn(one).length === 0));
  if (box) await user.save('shipment.cancel', { shipmentId: box.shipmentId });
}

export async function send(user: User) {
  const { random } = user.day;
  if (random.below(2) === 0) await takeOutInvalid(user);
  const box = random.pick(await openBoxes(user));
  if (!box) return;
  if (random.below(2) === 0)
    for (const row of (await listOf(user, box)).filter(whyNotUse)) await takeOut(user, box, row);
  const sampleIds = (await listOf(user, box)).map(({ id }) => id);
  if (sampleIds.length === 0) return;
  const { shipmentId, typedRef: courierRef, transport } = box;
  const payload = { shipmentId, courierRef, transport, sampleIds };
  await user.site.call({ name: 'shipment.send', payload });
}

export async function correctCourierRef(user: User) {
  for (const { id: shipmentId, courierRef: from, fromSiteId } of await user.records('shipment')) {
    const to = user.day.world.boxes.find((box) => box.shipmentId === shipmentId)?.courierRef;
    if (!from || from === to || fromSiteId !== user.siteId) continue;
    const changes = { courierRef: { from, to } };
    return user.save('shipment.edit', { shipmentId, changes, reason: REASON });
  }
}
