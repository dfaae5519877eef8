import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  checkCollectionTime,
  dayOf,
  instantOf,
  isTime,
  MINUTE_MS,
  offsetOf,
  parseTimeOfDay,
  showTime,
  timeAt,
  timesAtWall,
} from '../src';
import { NOON, outcomeOf, SEEDED, Study } from './study';

const berlin = (instant: number) =>
  instant >= Date.UTC(2026, 2, 29, 1) && instant < Date.UTC(2026, 9, 25, 1) ? 120 : 60;

test('19:30 on 8 December in Chicago stays on 8 December', () => {
  const time = timeAt(Date.UTC(2026, 11, 9, 1, 30), -360);
  expect(dayOf(time)).toBe('2026-12-08');
  expect(showTime(time)).toBe('8 Dec 2026, 19:30 UTC-6');
});

test('a zone is shown with its minutes only when it has some', () => {
  expect(showTime(timeAt(NOON, 330))).toBe('8 Dec 2026, 17:30 UTC+5:30');
  expect(showTime(timeAt(NOON, 600))).toBe('8 Dec 2026, 22:00 UTC+10');
  expect(showTime('2026-12-08T12:00:00Z')).toBe('8 Dec 2026, 12:00 UTC');
});

test('02:30 on 29 March 2026 did not exist in Berlin', () => {
  expect(outcomeOf(() => timesAtWall('2026-03-29T02:30', berlin))).toBe('time_skipped');
});

test('02:30 on 25 October 2026 came twice in Berlin, and 03:30 once', () => {
  expect(timesAtWall('2026-10-25T02:30', berlin).map(offsetOf)).toEqual([120, 60]);
  expect(timesAtWall('2026-10-25T03:30', berlin)).toEqual(['2026-10-25T03:30:00.000+01:00']);
});

test('a time keeps its instant and its offset', () => {
  const instants = fc.integer({ min: Date.UTC(2000, 0, 2), max: NOON });
  const property = fc.property(instants, fc.integer({ min: -720, max: 840 }), (instant, offset) => {
    const time = checkCollectionTime(timeAt(instant, offset), NOON);
    expect([instantOf(time), offsetOf(time)]).toEqual([instant, offset]);
  });
  fc.assert(property, SEEDED);
});

test('a collection may be dated five minutes ahead, and no more', () => {
  const latest = timeAt(NOON + 5 * MINUTE_MS, 0);
  expect(checkCollectionTime(latest, NOON)).toBe(latest);
  expect(outcomeOf(() => checkCollectionTime(latest, NOON - 1))).toBe('time_in_future');
});

test.each([
  ['2026-02-30T10:00:00Z', 'time_malformed'],
  ['2026-12-08T10:00:00', 'time_malformed'],
  ['2026-12-08', 'time_malformed'],
  ['2026-13-01T10:00:00Z', 'time_malformed'],
  ['2026-12-07T24:00:00Z', 'time_malformed'],
  ['1999-12-31T10:00:00Z', 'time_too_old'],
])('the collection time %s is refused as %s', (time, code) => {
  expect(outcomeOf(() => checkCollectionTime(time, NOON))).toBe(code);
});

test('a time of day is read as people type it', () => {
  expect(['9:05', '09.05', '9h05', '0905'].map(parseTimeOfDay)).toEqual(Array(4).fill('09:05'));
  expect(outcomeOf(() => parseTimeOfDay('24:00'))).toBe('time_of_day_malformed');
});

test('editing only the comment keeps the seconds and offset of the time, with one entry', () => {
  const study = new Study();
  const collectedAt = '2026-12-07T19:30:42-06:00';
  const sampleId = study.collect({ collectedAt });
  const changes = {
    comments: { from: null, to: 'Fasting' },
    collectedAt: { from: collectedAt, to: '2026-12-08T01:30:42Z' },
  };
  const entries = study.save('sample.edit', { sampleId, changes, reason: 'Left out' });
  expect(entries.map(({ field }) => field)).toEqual(['comments']);
  expect(study.get(sampleId).collectedAt).toBe(collectedAt);
});

test.each([
  ['０９：３０', '09:30'],
  ['9:30 pm', '21:30'],
  ['12:05 a.m.', '00:05'],
  ['12 PM', '12:00'],
  ['930', '09:30'],
  ['213', 'time_of_day_short'],
  ['13:30 pm', 'time_of_day_malformed'],
  ['9', 'time_of_day_malformed'],
])('the typed time of day %j gives %s', (typed, expected) => {
  expect(outcomeOf(() => parseTimeOfDay(typed))).toBe(expected);
});

test('no month or day is taken on the word of the engine’s own parser', () => {
  const lenient = vi.spyOn(Date, 'parse').mockReturnValue(0);
  const days = ['2026-13-01', '2026-00-10', '2026-01-00', '2026-02-29', '2028-02-29'];
  expect(days.filter((day) => isTime(`${day}T10:00Z`))).toEqual(['2028-02-29']);
  lenient.mockRestore();
});
