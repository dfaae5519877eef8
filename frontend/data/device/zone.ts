// Hermes keeps the zone in which the app started, so the system is asked for today's.
import { MINUTE_MS } from '@csc/domain';
import { getCalendars } from 'expo-localization';

const PARTS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
} as const;
const formats = new Map<string | undefined, Intl.DateTimeFormat>();

/** Reads the zone's wall clock, which needs no more of Intl than Hermes has on both platforms. */
export function systemZone(instant: number): number {
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...PARTS, hour12: false, timeZone });
  formats.set(timeZone, format);
  const [month = 0, day, year = 0, hour = 0, minute] =
    format.format(instant).match(/\d+/g)?.map(Number) ?? [];
  // Midnight may be written as 24.
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS)
  );
}
