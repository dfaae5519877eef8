// What users do in the simulation. Few codes and numbers are on offer, so that phones collide.
import { withCheckCharacter } from '@csc/domain';
import { shownRecords } from '../database/read-records';
import { currentPayload } from '../outbox/attention';
import { codesIn, fixesFor, overCurrent, waysOut, withCode, withValue } from '../outbox/ways-out';
import type { Phone } from './phone';
import type { Random } from './random';

const ENTITY_OF = { 'subject.edit': 'subject', 'sample.edit': 'sample' };

export async function recordsOn(phone: Phone, entity) {
  const rows = await phone.site.read((sql) => shownRecords(sql, entity, 'where not set_aside'));
  return rows.map(({ record }) => record);
}

export class Commands {
  constructor(
    private readonly random: Random,
    private readonly seed: number,
  ) {}

  private code(prefix: string, choices: number) {
    return withCheckCharacter(`${prefix}${this.seed}X${this.random.below(choices)}X`);
  }

  private number(choices: number) {
    return `${this.seed}-${this.random.below(choices)}`;
  }

  /** It may well be one that the phone refuses. */
  async any(phone: Phone, toSiteId: string) {
    const { random } = this;
    const subject = random.pick(await recordsOn(phone, 'subject'));
    const tube = random.pick(await recordsOn(phone, 'sample'));
    const shipments = await recordsOn(phone, 'shipment');
    const shipmentId = random.pick(shipments.filter(({ status }) => status === 'Open'))?.id;
    const [subjectId, sampleId, reason] = [subject?.id, tube?.id, 'Simulated'];
    const { clock } = phone.session;
    const change = (record, values) => {
      const [field, to] = random.pick(Object.entries(values));
      return { [field]: { from: record[field], to } };
    };
    const newTube = (volumeMl) => ({
      sampleId: random.uuid(),
      tubeQr: this.code('TUB-', 30),
      volumeMl,
    });
    const person = { subjectNumber: this.number(6), qrCode: this.code('SUB-', 6) };
    const collectedAt = clock.time();
    const tubeValues = { volumeMl: 1 + random.below(6), comments: random.uuid(), collectedAt };

    const choices = [
      [3, 'subject.create', { subjectId: random.uuid(), studyId: 'demo-01', ...person }],
      subject && [1.5, 'subject.edit', { subjectId, reason, changes: change(subject, person) }],
      subject && [0.3, 'subject.withdraw', { subjectId, reason }],
      subject && [
        6,
        'sample.collect',
        { ...newTube(5), subjectId, sampleTypeId: 'blood-draw', collectedAt },
      ],
      tube && [4, 'sample.edit', { sampleId, reason, changes: change(tube, tubeValues) }],
      tube && [1, 'sample.invalidate', { sampleId, invalidReason: 'spilled' }],
      tube && [
        3,
        'sample.prepare',
        {
          parentSampleId: sampleId,
          sampleTypeId: 'aliquoting',
          children: [newTube(1), newTube(2)],
        },
      ],
      [shipmentId ? 0.3 : 2, 'shipment.create', { shipmentId: random.uuid(), toSiteId }],
      shipmentId && tube && [3, 'shipment.add', { shipmentId, sampleId }],
      tube?.shipmentId && [2, 'shipment.remove', { shipmentId: tube.shipmentId, sampleId }],
      shipmentId && [0.3, 'shipment.cancel', { shipmentId }],
    ];
    const [, name, payload] = random.weighted(choices.filter(Boolean));
    return { name, payload };
  }

  /** Takes one of the ways out that the screen would offer. */
  async resolve(phone: Phone, item) {
    const { random } = this;
    const { site } = phone;
    const refusals = [item.lastError.code];
    const way = random.pick(waysOut(item.name, refusals));
    const subjectId = random.pick(await recordsOn(phone, 'subject'))?.id;
    if (way === 'setAside') return site.setAside(item.id, 'Simulated');
    if (way === 'samePerson') return site.mergeIntoSubject(item.id, 'Simulated', { subjectId });

    const entity = ENTITY_OF[item.name];
    const current = entity && (await phone.shown(entity, item.recordId))?.record;
    const prefix = item.name.startsWith('subject.') ? 'SUB-' : 'TUB-';
    const fixes = {
      code: (payload) =>
        withCode(payload, random.below(codesIn(payload).length), this.code(prefix, 60)),
      number: (payload) => withValue(payload, 'subjectNumber', this.number(20)),
      time: (payload) => withValue(payload, 'collectedAt', phone.session.clock.time()),
      subject: () => ({ subjectId }),
      overCurrent: (payload) => overCurrent(payload, current),
    };
    const correction = {};
    for (const fix of way === 'correct' ? fixesFor(item.name, refusals) : [])
      Object.assign(correction, fixes[fix]({ ...currentPayload(item), ...correction }));
    return site.correct(item.id, 'Simulated', correction);
  }
}
