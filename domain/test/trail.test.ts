import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEntry, audienceOf, codeKeysOf, instantOf, timeAt, volumeLeft } from '../src';
import { NOON, SEEDED, Study } from './study';

/** One of the last few records of a kind that the actor can see, so that commands collide. */
function choose(study: Study, entity: string, choice: number) {
  const seen = [...study.recordIds]
    .map((id) => study.world.find(id))
    .filter((found) => found.entity === entity && audienceOf(found).includes(study.actor.siteId));
  return seen.at(-1 - (choice % Math.min(seen.length, 3)))?.record ?? { id: study.newId() };
}

function commandsFor(study: Study, one: number, other: number) {
  const subject = choose(study, 'subject', one);
  const sample = choose(study, 'sample', one);
  const ids = {
    subjectId: subject.id,
    sampleId: sample.id,
    shipmentId: choose(study, 'shipment', other).id,
  };
  const edit = (record, field, to) => ({
    ...ids,
    reason: 'Misread',
    changes: { [field]: { from: record[field] ?? (to === null ? 1 : to), to } },
  });
  const subjectNumber = `S${other % 9}`;
  const qrCode = study.newCode('SUB-');
  const descendantIds = study.world
    .descendantsOf(sample.id)
    .slice(other % 3)
    .map(({ id }) => id);
  const changes = {
    storageTempC: { from: sample.storageTempC ?? null, to: other % 2 ? -20 : null },
  };
  return [
    [
      'subject.create',
      { subjectId: study.newId(), studyId: 'one', subjectNumber, qrCode, yearOfBirth: 1970 },
    ],
    ['subject.edit', edit(subject, 'subjectNumber', subjectNumber)],
    ['subject.edit', edit(subject, 'qrCode', qrCode)],
    ['subject.edit', edit(subject, 'yearOfBirth', other % 2 ? 1980 : null)],
    ['subject.withdraw', { ...ids, reason: 'Moved away' }],
    ...Array(3).fill(['sample.collect', study.collection(subject.id)]),
    ...Array(3).fill(['sample.prepare', study.preparation(sample.id, [1.1, (other % 4) + 0.2])]),
    ['sample.edit', edit(sample, 'volumeMl', (other % 6) + 0.5)],
    ['sample.edit', edit(sample, 'comments', ['', 'null', '12', 'Fasting'][other % 4])],
    ['sample.edit', edit(sample, 'collectedAt', timeAt(NOON + ((other % 90) - 30) * 1000, 60))],
    ['sample.edit', { ...ids, reason: 'Moved', changes }],
    ['sample.invalidate', { ...ids, invalidReason: 'other', text: 'Cracked', descendantIds }],
    ['shipment.create', { shipmentId: study.newId(), toSiteId: 'prep' }],
    ...Array(4).fill(['shipment.add', ids]),
    ['shipment.remove', ids],
    ['shipment.cancel', ids],
    ...Array(2).fill(['shipment.send', { ...ids, courierRef: 'BOX' }]),
    ...Array(2).fill(['shipment.receive', { ...ids, note: 'Cold' }]),
  ];
}

const number = fc.noBias(fc.nat(9999));
const step = fc.tuple(fc.constantFrom('clinic', 'clinic', 'prep'), number, number, number);

function checkAfterRandomCommands(check: (study: Study) => void) {
  const property = fc.property(fc.array(step, { minLength: 80, maxLength: 120 }), (steps) => {
    const study = new Study();
    study.collect();
    for (const [siteId, kind, one, other] of steps) {
      const commands = commandsFor(study.at(siteId), one, other);
      study.run(...commands[kind % commands.length]);
    }
    check(study);
  });
  fc.assert(property, { ...SEEDED, numRuns: 100 });
}

test('after any commands, the audit entries alone rebuild every record', () => {
  const actions = new Set();
  checkAfterRandomCommands((study) => {
    const rebuilt = new Map();
    for (const entry of JSON.parse(JSON.stringify(study.entries))) {
      rebuilt.set(entry.recordId, applyEntry(rebuilt.get(entry.recordId), entry));
      actions.add(entry.action);
    }
    expect(rebuilt).toEqual(new Map([...study.recordIds].map((id) => [id, study.get(id)])));
    expect(new Set(study.entries.map(({ id }) => id)).size).toBe(study.entries.length);
  });
  expect([...actions].sort().join(' ')).toBe(
    'add_to_shipment cancel create invalidate link_qr receive remove_from_shipment send update withdraw',
  );
});

test('after any commands, each code has one owner and each tube agrees with its lineage', () => {
  checkAfterRandomCommands((study) => {
    const records = [...study.recordIds].map((id) => study.world.find(id));
    const keys = records.flatMap(codeKeysOf);
    expect(new Set(keys).size).toBe(keys.length);

    for (const { record: tube } of records.filter(({ entity }) => entity === 'sample')) {
      const children = study.world.samplesWith('parentSampleId', tube.id);
      expect(volumeLeft(tube.volumeMl, children)).toBeGreaterThanOrEqual(0);
      expect(tube.subjectNumber).toBe(study.get(tube.subjectId).subjectNumber);
      for (const child of children) {
        expect(instantOf(child.collectedAt)).toBeGreaterThanOrEqual(instantOf(tube.collectedAt));
        expect(child.drawnAt).toBe(tube.drawnAt);
        expect(child.parentInvalid).toBe(tube.parentInvalid || tube.status === 'Invalid');
      }
    }
  });
});
