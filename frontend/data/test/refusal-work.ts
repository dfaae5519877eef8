// A simulated user takes a way out that the screen offers, and does with their hands what it says.
import { asRecord, asUnusedCode, type Entity } from '@csc/domain';
import { currentPayload, type AttentionItem } from '../outbox/attention';
import type { OutboxItem } from '../outbox/items';
import {
  codesIn,
  fixesFor,
  overCurrent,
  timeFieldOf,
  waysOut,
  withCode,
  withValue,
} from '../outbox/ways-out';
import { checkBoxFor } from './box-work';
import type { Label, Tube } from './physical';
import { REASON, unlessRefused, type User } from './user';

/** Those that are still on, and that the user can get at. */
function labelsAtHand({ day: { world }, siteId }: User, items: OutboxItem[]) {
  return world.labels.filter(
    ({ actionId, on, isOff }) =>
      items.some(({ id }) => id === actionId) && !isOff && world.isWithinReach(on, siteId),
  );
}

async function checkBoxes(user: User, items: OutboxItem[]) {
  for (const item of items.filter(({ name }) => /^shipment\.(add|remove)$/.test(name)))
    await checkBoxFor(user, currentPayload(item) as never);
}

export async function setAside(user: User, { item, dependents }: AttentionItem) {
  const items = [item, ...dependents];
  await user.site.setAside(item.id, REASON);
  for (const label of labelsAtHand(user, items)) user.day.world.takeOff(label);
  await checkBoxes(user, items);
}

/** Says whether one of the person's cards opened another record that is truly theirs. */
async function mergeIfSamePerson(user: User, { item, dependents }: AttentionItem) {
  const { world, tally } = user.day;
  const person = world.thingOf(item.recordId);
  for (const { code } of world.labelsOn(person)) {
    const existing = await unlessRefused(() => user.read(code, asRecord('subject'), item.id));
    if (!existing || existing.id === item.recordId || world.thingOf(existing.id) !== person)
      continue;
    await user.site.mergeIntoSubject(item.id, REASON, { subjectId: existing.id });
    const ofDuplicate = [item, ...dependents].filter(({ name }) => name.startsWith('subject.'));
    for (const card of labelsAtHand(user, ofDuplicate)) world.takeOff(card);
    tally.add('registrations merged as the same person');
    return true;
  }
  return false;
}

async function correct(user: User, item: OutboxItem, labels: Label[]) {
  const { random, world, excuses, tally } = user.day;
  const entity = item.name.split('.')[0] as Entity;
  const taken = labels.find(({ code }) => code === item.lastError.values?.code) ?? labels[0];
  let newCode: string | undefined;
  const fixes = {
    async code(payload) {
      const prefix = entity === 'subject' ? 'SUB-' : 'TUB-';
      newCode = await user.freshCode(prefix, asUnusedCode(entity), item.id);
      return withCode(payload, codesIn(payload).indexOf(taken.code), newCode);
    },
    async subject() {
      const card = random.pick(world.labelsOn((taken.on as Tube).person));
      if (!card) return {};
      const { record, excuse } = await user.scan(card, asRecord('subject'), item.id);
      excuses.grantRecord(item.recordId, excuse);
      return { subjectId: record.id };
    },
    number: (payload) => withValue(payload, 'subjectNumber', world.subjectNumber(30)),
    time: (payload) => withValue(payload, timeFieldOf(payload), user.phone.access.clock.time()),
    overCurrent: async (payload) =>
      overCurrent(payload, (await user.phone.shown(entity, item.recordId)).record),
  };
  const correction = {};
  for (const fix of fixesFor(item.name, [item.lastError.code]))
    Object.assign(correction, await fixes[fix]({ ...currentPayload(item), ...correction }));
  await user.site.correct(item.id, REASON, correction);
  if (!newCode || newCode === taken.code) return;
  world.relabel(taken, newCode);
  tally.add('cards and tubes relabelled');
}

export async function resolve(user: User, refused: AttentionItem) {
  const { item } = refused;
  const { random } = user.day;
  const labels = labelsAtHand(user, [item]);
  const isAtHand = labels.length === codesIn(currentPayload(item)).length;
  const mending = waysOut(item.name, [item.lastError.code]).filter((way) => way !== 'setAside');
  const way = isAtHand && random.below(4) > 0 ? random.pick(mending) : undefined;
  if (!way) return setAside(user, refused);
  if (mending.includes('samePerson') && (await mergeIfSamePerson(user, refused))) return;
  if (way !== 'tryAgain') return correct(user, item, labels);
  await user.site.correct(item.id, REASON, {});
  await checkBoxes(user, [item]);
}
