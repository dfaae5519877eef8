import { referenceIn } from '@csc/domain';
import { auditEntry } from '@csc/domain';
import { namesIn } from '@/shared/records/names';
import { eventsOf } from './events';

const names = namesIn(referenceIn({}));
const time = '2026-12-08T19:30:00-06:00';

function entry(user, facts) {
  const actor = { id: user, displayName: user };
  const context = {
    operationId: 'one',
    actor,
    deviceId: 'phone',
    deviceTime: time,
    correctedTime: time,
    serverTime: time,
  };
  return auditEntry(context, { entity: 'sample', recordId: 'tube', ...facts });
}

function told(...entries) {
  const labels = { 'known-id': 'R-001' };
  const history = entries.map((one) => ({ entry: one, state: 'confirmed', refusal: null, labels }));
  return eventsOf(history, names);
}

test('a correction is told apart from the work that it replays, each under its own name', () => {
  const events = told(
    entry('Corrector', {
      action: 'resolve',
      field: 'subjectId',
      oldValue: 'other-id',
      newValue: 'known-id',
      reason: 'Same person',
    }),
    entry('Author', {
      action: 'create',
      newValue: '{"volumeMl":3,"comments":"","storageTempC":0}',
    }),
  );
  expect(events).toMatchObject([
    {
      kind: 'resolve',
      entry: { userName: 'Corrector' },
      lines: [{ label: 'Subject', from: 'a record that this site does not have', to: 'R-001' }],
    },
    { kind: 'create', entry: { userName: 'Author' }, lines: [{ to: '3 mL' }, { to: '0 °C' }] },
  ]);
});

test.each([
  ['children', '[{"tubeQr":"TUB-000001O","volumeMl":1}]', 'TUB-000001O (1 mL)'],
  ['children', 'not a list', 'not a list'],
  ['collectedAt', 'yesterday', 'yesterday'],
  ['drawnAt', time, '8 Dec 2026, 19:30 UTC-6'],
  ['lateInvalidation', 'other: spilled: twice', 'Other: spilled: twice'],
  ['comments', '{{name}} $t(back) <b>', '“{{name}} $t(back) <b>”'],
])('a corrected %s of %s reads as %s', (field, newValue, words) => {
  expect(told(entry('Staff', { action: 'resolve', field, newValue }))[0].lines[0].to).toBe(words);
});

test('the reason of an edit is shown as typed, even if it reads like one of an invalidation', () => {
  const facts = {
    action: 'update',
    field: 'volumeMl',
    oldValue: '3',
    newValue: '2',
    reason: 'wrong_tube',
  };
  expect(told(entry('Staff', facts))[0].reason).toBe('wrong_tube');
});

test('an edit that was made again reads as two plain changes', () => {
  const [oldValue, newValue] = [5, 6].map((from) => JSON.stringify({ volumeMl: { from, to: 4 } }));
  const [{ lines }] = told(
    entry('Staff', { action: 'resolve', field: 'changes', oldValue, newValue }),
  );
  expect(lines).toEqual([
    { label: 'Volume, as entered:', from: '5 mL', to: '4 mL' },
    { label: 'Volume, as corrected:', from: '6 mL', to: '4 mL' },
  ]);
});
