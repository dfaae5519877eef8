import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  currentVisit,
  DAY_MS,
  MINUTE_MS,
  minutesOffWindow,
  nextItem,
  nextStepOf,
  timeAt,
  visitsOf,
} from '../src';

const DOSE = Date.UTC(2027, 0, 6, 8, 0, 40);
const row = (visit, timepoint, minutesAfterDose = null, more = {}) => ({
  id: `${visit} ${timepoint}`,
  visit,
  timepoint,
  sampleTypeId: 'blood',
  count: 1,
  minutesAfterDose,
  windowMinutes: minutesAfterDose === null ? null : 5,
  ...more,
});
const SCHEDULE = [
  row('Screening', null),
  row('Day 1', 'Pre'),
  row('Day 1', '30', 30),
  row('Day 1', '60', 60),
  row('Day 1', '24 h', 1440),
  row('Day 8', null),
];
const dosed = { doses: [{ visit: 'Day 1', dosedAt: timeAt(DOSE, 0) }], missedDraws: [] };
const undosed = { doses: [], missedDraws: [] };
const drawOf = (slot, instant = DOSE) => ({
  ...slot,
  parentSampleId: null,
  status: 'Collected',
  drawnAt: timeAt(instant, 0),
});

test.each([
  ['a new subject', undosed, [], 0, 'Screening null'],
  ['a visit that was just finished', undosed, [0], 60, undefined],
  ['a week after it', undosed, [0], 7 * 1440, 'Day 1 Pre'],
  ['before the first timed draw', dosed, [0, 1], 10, 'Day 1 30'],
  ['one that was skipped does not stand before one that is due', dosed, [0, 1], 57, 'Day 1 60'],
  ['a pre-dose tube that is still open after the dose', dosed, [0], 10, 'Day 1 30'],
  ['one that was skipped, once a later one is drawn', dosed, [0, 1, 3], 100, 'Day 1 24 h'],
  ['the morning after', dosed, [0, 1, 2, 3], 1430, 'Day 1 24 h'],
  ['a visit that was left unfinished last week', dosed, [0, 1], 7 * 1440, 'Day 8 null'],
])('the proposal for %s', (_, subject, drawn, minutes, id) => {
  const now = DOSE + minutes * MINUTE_MS;
  const visits = visitsOf(
    SCHEDULE,
    subject,
    drawn.map((index) => drawOf(SCHEDULE[index])),
  );
  expect(nextItem(currentVisit(visits, now), now)?.row.id).toBe(id);
});

test('a draw that is declined in advance begins no visit, and an overdue draw keeps its own', () => {
  const proposed = (subject, drawn, minutes) => {
    const now = DOSE + minutes * MINUTE_MS;
    return nextItem(currentVisit(visitsOf(schedule, subject, drawn), now), now)?.row.id;
  };
  const swab = row('Day 8', 'Swab');
  const schedule = [...SCHEDULE, swab];
  expect(proposed({ ...dosed, missedDraws: [{ ...swab, reason: 'Declined' }] }, [], 40)).toBe(
    'Day 1 30',
  );
  expect(proposed(dosed, [drawOf(swab, DOSE + 1400 * MINUTE_MS)], 1450)).toBe('Day 1 24 h');
});

test('a window goes by the minutes that the screens show', () => {
  const off = (time) => minutesOffWindow(SCHEDULE[2], dosed, Date.parse(`2027-01-06T${time}Z`));
  expect(['08:24:59', '08:25:00', '08:35:59', '08:36:00'].map(off)).toEqual([-6, 0, 0, 6]);
});

test('a row whose limits change keeps its tubes, and an Invalid tube or an aliquot counts for nothing', () => {
  const changed = [row('Day 1', '30', 35, { id: 'new', count: 2 })];
  const tube = drawOf(SCHEDULE[2]);
  const [{ items }] = visitsOf(changed, dosed, [
    tube,
    { ...tube, status: 'Invalid' },
    { ...tube, parentSampleId: 'x' },
  ]);
  expect(items).toMatchObject([{ draws: [tube], isOpen: true }]);
});

test('whatever was drawn and when, only an open row is proposed, and one is unless the dose has passed it', () => {
  const moment = fc.integer({ min: -DAY_MS, max: 3 * DAY_MS }).map((ms) => DOSE + ms);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...SCHEDULE), moment)),
      fc.subarray(SCHEDULE),
      fc.constantFrom(dosed, undosed),
      moment,
      (drawn, missed, { doses }, now) => {
        const subject = { doses, missedDraws: missed.map((slot) => ({ ...slot, reason: 'No' })) };
        const visit = currentVisit(
          visitsOf(
            SCHEDULE,
            subject,
            drawn.map(([slot, at]) => drawOf(slot, at)),
          ),
          now,
        );
        const open = SCHEDULE.filter(
          (one) =>
            one.visit === visit.name &&
            !missed.includes(one) &&
            !drawn.some(([slot]) => slot === one),
        );
        expect(open.length > 0 && !visit.dosedAt ? open : [...open, undefined]).toContain(
          nextItem(visit, now)?.row,
        );
        expect(visit.progress === 'done').toBe(open.length === 0);
      },
    ),
    { seed: 17 },
  );
});

test.each([
  ['Collected', 'clinical', { prepareWithinMinutes: 60, shipWithinHours: 2 }, 'prepare', 60],
  ['Prepared', 'clinical', { prepareWithinMinutes: 60, shipWithinHours: 2 }, 'ship', 120],
  ['Collected', 'clinical', { shipWithinHours: 2 }, 'ship', 120],
  ['Collected', 'clinical', undefined, 'handle', null],
  ['Received', 'prep_lab', { prepareWithinMinutes: 60 }, 'prepare', 60],
  ['Received', 'central_lab', { prepareWithinMinutes: 60 }, 'report', null],
])('a %s tube at a %s site with the limits %o is to %s', (status, kind, limits, job, minutes) => {
  expect(nextStepOf(status, limits, kind)).toEqual({
    job,
    withinMs: minutes && minutes * MINUTE_MS,
  });
});
