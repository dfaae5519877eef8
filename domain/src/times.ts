// Instants with the offset at which they were entered. Nothing here reads a clock or a zone.
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';
import { plainText } from './keyboards';
import type { Time } from './records';
import { Refusal } from './refusals';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const CLOCK_TOLERANCE_MINUTES = 5;
export const EARLIEST_MS = Date.UTC(2000, 0, 1);

/** A time zone: its offset from UTC, in minutes, at an instant. */
export type Zone = (instant: number) => number;

const SHAPE =
  /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export function isTime(text: string): boolean {
  // Only the 29th to the 31st can be missing from a month, and Date.parse would roll them over.
  return SHAPE.test(text) && (text.slice(8, 10) <= '28' || !Number.isNaN(Number(parseISO(text))));
}

export function instantOf(time: Time): number {
  // eslint-disable-next-line no-restricted-properties -- a Time has passed isTime
  return Date.parse(time);
}

export function offsetOf(time: Time): number {
  if (time.endsWith('Z')) return 0;
  const minutes = Number(time.slice(-5, -3)) * 60 + Number(time.slice(-2));
  return time.at(-6) === '-' ? -minutes : minutes;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function timeAt(instant: number, offset: number): Time {
  const wall = new Date(instant + offset * MINUTE_MS).toISOString().slice(0, -1);
  const size = Math.abs(offset);
  return `${wall}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** The day where the time was entered, as YYYY-MM-DD. */
export function dayOf(time: Time): string {
  return time.slice(0, 10);
}

/** What the clock on the wall said, as YYYY-MM-DDTHH:mm. */
export function wallTimeOf(time: Time): string {
  return time.slice(0, 16);
}

/** The times that a wall clock's reading can mean: two in the hour when clocks go back. */
export function timesAtWall(wall: string, zone: Zone): Time[] {
  if (!isTime(`${wall}Z`)) throw new Refusal('time_malformed');
  const asUtc = instantOf(`${wall}Z`);
  const times = [...new Set([zone(asUtc - DAY_MS), zone(asUtc + DAY_MS)])]
    .filter((offset) => zone(asUtc - offset * MINUTE_MS) === offset)
    .map((offset) => timeAt(asUtc - offset * MINUTE_MS, offset));
  if (times.length === 0) throw new Refusal('time_skipped');
  return times;
}

const TIME_OF_DAY = /^([01]?\d|2[0-3])(?:([:.,h ]?)([0-5]\d))? ?(?:([ap])\.? ?m\.?)?$/i;

/** Reads "9:05", "09.05", "9,05", "9h05", "0905", "905" or "9:05 am" as HH:mm. */
export function parseTimeOfDay(typed: string): string {
  const text = plainText(typed).trim().replace(/\s+/g, ' ');
  const [, hours, separator, minutes, half] = TIME_OF_DAY.exec(text) ?? [];
  const hour = Number(hours);
  const isMeant = half ? hour >= 1 && hour <= 12 : minutes !== undefined;
  if (!isMeant) throw new Refusal('time_of_day_malformed');
  if (half) return `${twoDigits((hour % 12) + (/p/i.test(half) ? 12 : 0))}:${minutes ?? '00'}`;
  // "213" is as likely to be 21:30 with a key missed as 02:13.
  if (text.length === 3 && !separator && Number(text.slice(0, 2)) < 24) {
    throw new Refusal('time_of_day_short', { typed: text });
  }
  return `${twoDigits(hour)}:${minutes}`;
}

export function checkCollectionTime(time: Time, now: number): Time {
  if (!isTime(time)) throw new Refusal('time_malformed');
  const instant = instantOf(time);
  if (instant < EARLIEST_MS) throw new Refusal('time_too_old');
  if (isAfter(instant, addMinutes(now, CLOCK_TOLERANCE_MINUTES))) {
    throw new Refusal('time_in_future');
  }
  return time;
}

/** "8 Dec 2026", from a day or a time. */
export function showDay(time: Time): string {
  return format(parseISO(dayOf(time)), 'd MMM yyyy');
}

export function showTimeOfDay(time: Time): string {
  return time.slice(11, 16);
}

/** "UTC-6" or "UTC+5:30". */
export function showZone(time: Time): string {
  if (offsetOf(time) === 0) return 'UTC';
  return `UTC${time.slice(-6).replace(/^(.)0/, '$1').replace(':00', '')}`;
}

/** "8 Dec 2026, 19:30 UTC-6": the same on every phone, wherever it is. */
export function showTime(time: Time): string {
  return `${showDay(time)}, ${showTimeOfDay(time)} ${showZone(time)}`;
}
