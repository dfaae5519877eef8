import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkVolume,
  parseReason,
  parseSubjectNumber,
  parseTemperature,
  parseVolume,
  parseYearOfBirth,
  sortKeyOf,
  volumeLeft,
} from '../src';
import { outcomeOf, SEEDED, Study } from './study';

test.each([
  ['1,5', 1.5],
  ['2,5', 2.5],
  ['2.50', 2.5],
  [' 2.5 ', 2.5],
  ['.5', 0.5],
  ['5 mL', 5],
  ['٢٫٥', 2.5],
  ['２．５', 2.5],
  ['2²', 'volume_not_number'],
  ['1,2.3', 'volume_not_number'],
  ['1e1', 'volume_not_number'],
  ['1,000', 'volume_too_precise'],
  ['2.555', 'volume_too_precise'],
  ['0', 'volume_out_of_range'],
  ['-1', 'volume_out_of_range'],
  ['50.01', 'volume_out_of_range'],
  [' ', 'volume_required'],
])('the typed volume %j gives %s', (typed, expected) => {
  expect(outcomeOf(() => parseVolume(typed))).toBe(expected);
});

test('every volume from 0.01 to 50 mL is read exactly, with a point or a comma', () => {
  for (let hundredths = 1; hundredths <= 5000; hundredths++) {
    const typed = `${Math.floor(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
    expect([parseVolume(typed), parseVolume(typed.replace('.', ','))]).toEqual([+typed, +typed]);
  }
});

test('whatever is typed as a volume is refused or read as written, never rounded', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0125.,e- '), maxLength: 6 });
  const property = fc.property(typing, (typed) => {
    const outcome = outcomeOf(() => parseVolume(typed));
    if (typeof outcome === 'string') expect(outcome).toMatch(/^volume_/);
    else expect(outcome).toBe(Number(typed.replace(',', '.')));
  });
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});

test.each([NaN, Infinity, 0.001, 2.555])('a volume of %s cannot be stored', (volume) => {
  expect(outcomeOf(() => checkVolume(volume))).toMatch(/^volume_/);
});

test('three children of 1.10 mL fit in 3.30 mL', () => {
  const study = new Study();
  expect(study.prepare(study.collect({ volumeMl: 3.3 }), [1.1, 1.1, 1.1])).toHaveLength(3);
});

test('children that use up their parent leave exactly nothing', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 500 })), (parts) => {
    const parentMl = parts.reduce((sum, part) => sum + part, 0) / 100;
    expect(
      volumeLeft(
        parentMl,
        parts.map((part) => ({ volumeMl: part / 100 })),
      ),
    ).toBe(0);
  });
  fc.assert(property, SEEDED);
});

test.each([
  ['-80', -80],
  ['\u221220 °C', -20],
  ['－８０', -80],
  ['-80℃', -80],
  ['-0', 0],
  ['', null],
  ['-197', 'temperature_invalid'],
  ['61', 'temperature_invalid'],
  ['4.5', 'temperature_invalid'],
])('the typed temperature %j gives %s', (typed, expected) => {
  expect(outcomeOf(() => parseTemperature(typed))).toBe(expected);
});

test('a year of birth is optional, and lies between 1900 and this year', () => {
  const read = (typed: string) => outcomeOf(() => parseYearOfBirth(typed, '2026-12-08'));
  expect(['', '1900', '2026'].map(read)).toEqual([null, 1900, 2026]);
  expect(['1899', '2027', '85'].map(read)).toEqual(Array(3).fill('year_implausible'));
});

test('a reason has 1 to 500 characters once trimmed, all of them storable', () => {
  const read = (typed: string) => outcomeOf(() => parseReason(typed));
  expect(read(` ${'🧪'.repeat(500)} `)).toBe('🧪'.repeat(500));
  expect(read('x'.repeat(501))).toBe('text_too_long');
  expect(read(' \n')).toBe('reason_required');
  expect([read('a\x00b'), read('a\ud800b')]).toEqual(['text_unreadable', 'text_unreadable']);
});

test('a subject number is the same with any dash or invisible character', () => {
  expect(parseSubjectNumber('\ufeffR\u2013\u200b001')).toBe('R-001');
});

test('a subject number is one trimmed line', () => {
  expect(parseSubjectNumber(' 01 \n a ')).toBe('01 a');
});

test('subject １００１ is taken where 1001 exists', () => {
  const study = new Study();
  const register = (subjectNumber: string) =>
    study.verdict('subject.create', {
      subjectId: study.newId(),
      studyId: 'one',
      subjectNumber,
      qrCode: study.newCode('SUB-'),
    });
  expect(['1001', '１００１', '١٠٠١'].map(register)).toEqual([
    'ok',
    'subject_number_taken',
    'subject_number_taken',
  ]);
});

test('subject numbers sort as numbers, and leading zeros make no difference', () => {
  const numbers = fc.nat({ max: 1e9 });
  const property = fc.property(numbers, numbers, (one, other) => {
    const [first, second] = [sortKeyOf(`R-00${one}`), sortKeyOf(`r${other}`)];
    expect([first < second, first === second]).toEqual([one < other, one === other]);
  });
  fc.assert(property, SEEDED);
});
