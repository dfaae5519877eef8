// Adding a command or a field must work, or fail loudly.
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { COMMANDS, completed, decide, loadWorld, parseCommand, withoutDefaults } from '../src';
import { fromAuditValue, toAuditValue } from '../src/trail';
import { idOf, REFERENCE, Study, technicianAt } from './study';

afterEach(() => vi.restoreAllMocks());

test('a command that is accepted and writes nothing is an error', () => {
  const study = new Study();
  const subjectId = study.register();
  vi.spyOn(COMMANDS['subject.withdraw'], 'rule').mockReturnValue();
  expect(() => study.run('subject.withdraw', { subjectId, reason: 'Moved' })).toThrow(
    'wrote nothing',
  );
});

test('a rule that looks at what its command did not ask for throws, rather than find nothing', async () => {
  const study = new Study();
  const shipmentId = study.pack('central', study.collect());
  const source = { byId: async (_, ids) => ids.map(study.get) };
  vi.spyOn(COMMANDS['shipment.cancel'], 'reads').mockImplementation((needs) =>
    needs.record('shipment', shipmentId),
  );
  const command = parseCommand('shipment.cancel', { shipmentId });
  const world = await loadWorld(source, REFERENCE, [command]);
  const context = { operationId: idOf(1), actor: technicianAt('clinic') };
  expect(() => decide(world, command, context)).toThrow(/shipmentId .* left out/);
});

test.each([
  [v.optional(v.nullable(v.number()), null), [7, 0, null]],
  [v.optional(v.boolean(), false), [true, false]],
  [v.string(), ['7', 'false', '']],
  [v.nullable(v.picklist(['7'])), ['7', null]],
  [v.array(v.string()), [['7'], []]],
])('a field’s shape alone says how its audit value is read', (shape, values) => {
  expect(values.map((value) => fromAuditValue(shape, toAuditValue(value)))).toEqual(values);
});

test('a body stored before a field existed reads with that field’s default', () => {
  const study = new Study();
  const tube = study.get(study.collect());
  const { parentReplaced, replacedBySampleId, ...older } = tube;
  expect(completed('sample', older)).toEqual(tube);
});

test.each([null, 0, -20])(
  'a body without its defaults reads whole, with a temperature of %s',
  (storageTempC) => {
    const study = new Study();
    const tube = { ...study.get(study.collect()), storageTempC, parentReplaced: true };
    const body = withoutDefaults('sample', tube);
    expect(body).not.toHaveProperty('replacedBySampleId');
    expect(completed('sample', JSON.parse(JSON.stringify(body)))).toEqual(tube);
  },
);
