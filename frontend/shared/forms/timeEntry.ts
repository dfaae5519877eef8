// A time field holds a Time, or else an entry that is not one yet: a day, "T", and what was typed.
import { attempt, checkCollectionTime, dayOf, instantOf, isTime, offsetOf } from '@csc/domain';
import {
  DAY_MS,
  HOUR_MS,
  parseTimeOfDay,
  Refusal,
  timeAt,
  timesAtWall,
  wallTimeOf,
} from '@csc/domain';
import type { Time, Zone } from '@csc/domain';
import { i18n } from '@/i18n';
import { explain } from './explain';

export const entryOf = (day: string, typed: string): string => `${day}T${typed}`;
export const typedIn = (entry: string): string => entry.slice(entry.indexOf('T') + 1);

/** A time that was entered in another zone is corrected in that zone. */
export function zoneFor(time: Time, phoneZone: Zone): Zone {
  return phoneZone(instantOf(time)) === offsetOf(time) ? phoneZone : () => offsetOf(time);
}

/** The times that an entry can mean, or why it means none. */
export function meaningsOf(entry: string, zone: Zone): Time[] | Refusal {
  return attempt(() => timesAtWall(entryOf(dayOf(entry), parseTimeOfDay(typedIn(entry))), zone));
}

/** The entry as a Time if it can mean only one. `before` keeps its seconds if it reads the same. */
export function settle(entry: string, zone: Zone, before: Time): string {
  const meanings = meaningsOf(entry, zone);
  const [only, other] = meanings instanceof Refusal ? [] : meanings;
  if (!only || other) return entry;
  return wallTimeOf(only) === wallTimeOf(before) ? before : only;
}

/** So near, a time of day on the other side of midnight is likelier than one on the same day. */
const ACROSS_MIDNIGHT_MS = 6 * HOUR_MS;

/** The same time of day on the day before or after, if that is close to `anchor`. */
export function acrossMidnight(time: string, anchor: Time, zone: Zone): Time | undefined {
  if (!isTime(time)) return undefined;
  const gapMs = instantOf(time) - instantOf(anchor);
  if (Math.abs(gapMs) < DAY_MS - ACROSS_MIDNIGHT_MS) return undefined;
  const day = dayOf(timeAt(instantOf(time) - Math.sign(gapMs) * DAY_MS, offsetOf(time)));
  const meanings = meaningsOf(entryOf(day, time.slice(11, 16)), zone);
  return meanings instanceof Refusal ? undefined : meanings[0];
}

/** What keeps the field's value from being saved, if anything. */
export function problemWith(value: string, zone: Zone, now: number): string | undefined {
  const result = isTime(value)
    ? attempt(() => checkCollectionTime(value, now))
    : meaningsOf(value, zone);
  if (result instanceof Refusal) return explain(result);
  if (!Array.isArray(result)) return undefined;
  return i18n.t(result.length > 1 ? 'timeDoubled' : 'dayUnclear', { ns: 'forms' });
}
