import { describe, expect, test } from 'vitest';
import { SAMPLE_STATUSES } from '../src';
import { Study } from './study';

/** Each takes a Collected tube, and gives a tube in the status it is named for. */
const REACH = {
  Collected: (_, id) => id,
  Prepared: (study, id) => study.prepare(id)[0],
  Processed: (study, id) => study.prepare(id) && id,
  InShipment: (study, id) => study.pack('central', id) && id,
  Shipped: (study, id) => study.send('central', id) && id,
  Received: (study, id) => study.deliver('central', id) ?? id,
  Invalid: (study, id) =>
    study.save('sample.invalidate', { sampleId: id, invalidReason: 'spilled' }) && id,
};

const ACTIONS = {
  edit: (study, sampleId) =>
    study.verdict('sample.edit', {
      sampleId,
      changes: { comments: { from: '', to: 'x' } },
      reason: 'x',
    }),
  invalidate: (study, sampleId) =>
    study.verdict('sample.invalidate', { sampleId, invalidReason: 'spilled' }),
  prepare: (study, id) => study.verdict('sample.prepare', study.preparation(id, [1])),
  pack: (study, sampleId) =>
    study.verdict('shipment.add', { shipmentId: study.pack('prep'), sampleId }),
};

/** The status afterwards or the refusal, for each action in order. */
const OUTCOMES = {
  Collected: ['Collected', 'Invalid', 'Processed', 'InShipment'],
  Prepared: ['Prepared', 'Invalid', 'Processed', 'InShipment'],
  Processed: ['Processed', 'Invalid', 'tube_processed', 'tube_processed'],
  InShipment: ['InShipment', 'Invalid', 'tube_in_shipment', 'tube_in_shipment'],
  Shipped: Array(4).fill('tube_shipped'),
  Received: Array(4).fill('tube_shipped'),
  Invalid: Array(4).fill('tube_invalid'),
};

describe.each(SAMPLE_STATUSES)('a tube that is %s', (status) => {
  const cases = Object.keys(ACTIONS).map((action, index) => [action, OUTCOMES[status][index]]);
  test.each(cases)('answers "%s" with %s', (action, expected) => {
    const study = new Study();
    const id = REACH[status](study, study.collect());
    expect(study.get(id).status).toBe(status);

    const verdict = ACTIONS[action](study, id);
    expect(verdict === 'ok' ? study.get(id).status : verdict).toBe(expected);
    if (verdict !== 'ok') expect(study.get(id).status).toBe(status);
  });
});

test.each(['Collected', 'Prepared'])('a %s tube taken out of a shipment is so again', (status) => {
  const study = new Study();
  const sampleId = REACH[status](study, study.collect());
  study.save('shipment.remove', { shipmentId: study.pack('central', sampleId), sampleId });
  expect(study.get(sampleId)).toMatchObject({ status, shipmentId: null });
});

test('a tube Received at a preparation lab is a parent there, and not at the clinic', () => {
  const study = new Study();
  const id = study.collect();
  study.deliver('prep', id);
  expect(ACTIONS.prepare(study.at('clinic'), id)).toBe('tube_shipped');
  const [child] = study.at('prep').prepare(id);
  expect(study.get(child)).toMatchObject({ siteId: 'prep', drawnAt: study.get(id).collectedAt });
  expect(ACTIONS.edit(study, id)).toBe('tube_shipped');
});

test('a withdrawn subject accepts no new collection', () => {
  const study = new Study();
  const subjectId = study.register();
  study.save('subject.withdraw', { subjectId, reason: 'Moved away' });
  expect(study.verdict('sample.collect', study.collection(subjectId))).toBe('subject_withdrawn');
});

test('a shipped tube and its shipped descendant, invalidated together, are each warned once', () => {
  const study = new Study().at('prep');
  const root = study.collect();
  const [child] = study.prepare(root);
  study.deliver('prep2', child);
  const [grandchild] = study.prepare(child);
  study.deliver('prep', grandchild);
  const [last] = study.prepare(grandchild);
  study.send('central', last);

  const payload = { sampleId: root, invalidReason: 'mislabelled', descendantIds: [child, last] };
  const warnings = study
    .save('sample.invalidate', payload)
    .filter(({ field }) => field === 'lateInvalidation');
  expect(warnings.map(({ recordId }) => recordId)).toEqual([child, grandchild, last]);
});

test('a lab that holds a tube is not told that it has been shipped', () => {
  const study = new Study();
  const id = study.collect();
  study.deliver('central', id);
  const { refusal } = study.run('sample.prepare', study.preparation(id, [1]));
  expect(refusal.message).toMatch(/was received here for testing/);
});
