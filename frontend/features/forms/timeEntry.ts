// A time field holds a Time, or else an entry that is not one yet: a day, "T", and what was typed.
import { attempt, checkCollectionTime, dayOf, instantOf, isTime, offsetOf } from '@csc/domain';
import { parseTimeOfDay, Refusal, timesAtWall, wallTimeOf } from '@csc/domain';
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

/** What keeps the field's value from being saved, if anything. */
export function problemWith(value: string, zone: Zone, now: number): string | undefined {
  const result = isTime(value)
    ? attempt(() => checkCollectionTime(value, now))
    : meaningsOf(value, zone);
  if (result instanceof Refusal) return explain(result);
  return Array.isArray(result) ? i18n.t('timeDoubled', { ns: 'forms' }) : undefined;
}
