import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  asActiveSubject,
  asUnusedCode,
  attempt,
  parseCode,
  shipmentCodeOf,
  withCheckCharacter,
} from '../src';
import { outcomeOf, SEEDED, Study } from './study';

const ALPHABET = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const codes = fc
  .string({ unit: fc.constantFrom(...ALPHABET), minLength: 5, maxLength: 39 })
  .map(withCheckCharacter);
const read = (raw: string) => outcomeOf(() => parseCode(raw));

test.each([
  'TUB-000001O',
  'A1-2425G-ABC1234002-M',
  '0000-0000-D07A-0090-Q',
  '1881-66C7-3420-6541-Y',
])('%s has the right check character', (code) => expect(read(code)).toBe(code));

test.each(['A1-2425G-ABC1234002-Q', '0000-0001-8CFA-0000-A'])(
  '%s has a wrong check character',
  (code) => expect(read(code)).toBe('code_check_failed'),
);

test.each([' tub-000001o ', 'TUB\u2013000001O', '\x1DTUB-000001O', 'TUB-000001O\r\n'])(
  'the typed or framed code %j is read as TUB-000001O',
  (raw) => expect(read(raw)).toBe('TUB-000001O'),
);

test.each([
  ['a NUL inside', 'TUB-000\x00001O'],
  ['a web address', 'https://example.org/TUB-000001O'],
  ['4,000 characters', 'A'.repeat(4000)],
  ['a hyphen at the end', 'TUB-000001O-'],
  ['five characters', withCheckCharacter('ABCD')],
  ['41 characters', withCheckCharacter('A'.repeat(40))],
  ['a letter that upper-cases to two', withCheckCharacter('TUB-FF').replace('FF', 'ﬀ')],
  ['nothing', ''],
])('a code with %s is invalid', (_, raw) => {
  expect(() => parseCode(raw)).toThrow(/^Invalid code: a code has/);
});

test('the check character catches every single wrong character', () => {
  const property = fc.property(codes, fc.nat(), (code, place) => {
    const index = place % code.length;
    const valid = ALPHABET.filter((character) => {
      const typed = code.slice(0, index) + character + code.slice(index + 1);
      return read(typed) === typed;
    });
    expect(valid).toEqual([code[index]]);
  });
  fc.assert(property, SEEDED);
});

test('the check character catches more than 99% of swapped neighbours', () => {
  const swaps = fc
    .sample(codes, { ...SEEDED, numRuns: 500 })
    .flatMap((code) =>
      [...code.slice(1)]
        .map((next, index) => code.slice(0, index) + next + code[index] + code.slice(index + 2))
        .filter((swapped) => swapped !== code),
    );
  const missed = swaps.filter((swapped) => read(swapped) === swapped);
  expect(missed.length / swaps.length).toBeLessThan(0.01);
});

test("every shipment's code is valid and short enough to write on a box", () => {
  const property = fc.property(fc.uuid(), (id) => {
    expect(read(shipmentCodeOf(id))).toMatch(/^SHP-\w{4}-\w{4}-\w$/);
  });
  fc.assert(property, SEEDED);
});

test('a label of the wrong kind or study is refused, saying what it is', () => {
  const study = new Study();
  const view = { world: study.world, siteId: 'clinic' };
  const asTube = (prefix: string) =>
    attempt(() => asUnusedCode('sample', 'one')(view, study.newCode(prefix)));

  expect(asTube('SUB-').message).toBe("This is a subject's code. Scan a tube instead.");
  expect(asTube('SHP-').code).toBe('code_is_shipment');
  expect(asTube('VL-').message).toBe('This label is for study TWO. Use one that starts with TUB-.');
  expect(asTube('XYZ-').code).toBe('code_unknown_prefix');
  expect(outcomeOf(() => asActiveSubject(view, 'TUB-000001O'))).toBe('code_is_tube');
});

test('a used code stays taken however its hyphens are placed, also once its tube is Invalid', () => {
  const study = new Study();
  const sampleId = study.collect({ tubeQr: 'TUB-000001O' });
  study.save('sample.invalidate', { sampleId, invalidReason: 'spilled' });
  const again = study.collection(undefined, { tubeQr: 'TUB-000-001O' });
  expect(study.verdict('sample.collect', again)).toBe('code_taken');
});

test('a replaced card no longer finds its subject', () => {
  const study = new Study();
  const subjectId = study.register();
  const [from, to] = [study.get(subjectId).qrCode, study.newCode('SUB-')];
  study.save('subject.edit', { subjectId, changes: { qrCode: { from, to } }, reason: 'Lost' });

  const view = { world: study.world, siteId: 'clinic' };
  expect(outcomeOf(() => asActiveSubject(view, from))).toBe('code_replaced');
  expect(asActiveSubject(view, to).id).toBe(subjectId);
});

test.each(['TUB 000001 O', 'TUB000001O', ']Q1TUB-000001O', 'ＴＵＢ－０００００１Ｏ'])(
  'a new tube given as %j is stored as TUB-000001O, and is then taken',
  (tubeQr) => {
    const study = new Study();
    expect(study.get(study.collect({ tubeQr })).tubeQr).toBe('TUB-000001O');
    expect(study.verdict('sample.collect', study.collection(undefined, { tubeQr }))).toBe(
      'code_taken',
    );
  },
);

test.each([
  ['TUB)ààààà&O', /keyboard layout may be wrong/],
  ['ЕГИ-000001Щ', /keyboard layout may be wrong/],
  ['6204418823-01', /^Invalid code: 6204418823-01 is not one of this study's labels/],
])('%s is refused with its cause', (raw, cause) => {
  const view = { world: new Study().world, siteId: 'clinic' };
  expect(() => asUnusedCode('sample', 'one')(view, raw)).toThrow(cause);
});
