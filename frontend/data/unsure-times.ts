// Tubes whose time came from a clock that the next contact with the server showed to be wrong.
import {
  completed,
  instantOf,
  offsetOf,
  timeAt,
  type Changes,
  type Sample,
  type Time,
} from '@csc/domain';
import { WRONG_BY_MS, type Clock, type ClockDoubt, type ClockFinding } from './clock';
import type { Sql, Writer } from './database/database';

const confirmedIn = (table: string): string => `exists (select 1 from ${table} e
  where e.record_id = u.sample_id and e.body ->> 'action' = 'confirm')`;
const IS_CONFIRMED = `(${confirmedIn('server_entries')} or ${confirmedIn('local_entries')})`;

export async function noteUnsureTimes(
  sql: Writer,
  { records }: Changes,
  clock: Clock,
): Promise<void> {
  const doubt = clock.doubt();
  // What it has learnt of its jumps must last as long as the tubes that it dates.
  if (doubt) await clock.save();
  for (const { entity, record } of records) {
    if (entity !== 'sample') continue;
    const { id, collectedAt, replacesSampleId, version } = record;
    if (version === 1 && replacesSampleId) {
      await sql.write(
        `insert or ignore into unsure_times select ?, time, saved_at, contact_at, ahead_ms, set_back_ms, error_ms
         from unsure_times u where sample_id = ? and not ${IS_CONFIRMED}`,
        ...[id, replacesSampleId],
      );
    } else if (doubt && version === 1) {
      await sql.write(
        'insert into unsure_times values (?, ?, ?, ?, ?, ?, null)',
        ...[id, collectedAt, instantOf(record.createdAt)],
        ...[doubt.contactAt, doubt.aheadMs, doubt.setBackMs],
      );
    } else if (doubt) {
      // A time that was changed under the same clock is no surer.
      await sql.write(
        `update unsure_times set time = ?
         where sample_id = ? and error_ms is null and contact_at = ? and set_back_ms = ?`,
        ...[collectedAt, id, doubt.contactAt, doubt.setBackMs],
      );
    }
  }
}

/** The clock went wrong before this moment, or was put right after it, or both. No sleep is negative. */
function errorAt(
  { aheadMs, setBackMs }: Omit<ClockDoubt, 'contactAt'>,
  finding: ClockFinding,
): number {
  const setBackSince = finding.setBackMs - setBackMs;
  const likely = [finding.errorMs - setBackSince, -setBackSince, finding.errorMs];
  return likely.find((errorMs) => aheadMs + errorMs > -WRONG_BY_MS) ?? 0;
}

export async function applyFindings(sql: Writer, findings: readonly ClockFinding[]): Promise<void> {
  for (const finding of findings) {
    const rows = await sql.all<ClockDoubt & { id: string; time: Time; savedAt: number }>(
      `select sample_id as id, time, saved_at as savedAt, ahead_ms as aheadMs, set_back_ms as setBackMs
       from unsure_times where contact_at = ? and error_ms is null`,
      finding.contactAt,
    );
    for (const row of rows) {
      const errorMs = errorAt(row, finding);
      // A time that is nearer the truth than the clock was came from somewhere else.
      const wasTyped = errorMs < 0 && instantOf(row.time) - row.savedAt < errorMs / 2;
      const isWrong = Math.abs(errorMs) > WRONG_BY_MS && !wasTyped;
      await sql.write(
        'update unsure_times set error_ms = ? where sample_id = ?',
        isWrong ? errorMs : 0,
        row.id,
      );
    }
  }
}

export interface WrongTime {
  readonly tube: Sample;
  readonly likely: Time;
}

/** Those that nobody has confirmed or corrected, oldest first. */
export async function wrongTimes(sql: Sql): Promise<WrongTime[]> {
  const rows = await sql.all<{ body: string; time: Time; errorMs: number }>(
    `select t.body, time, error_ms as errorMs from unsure_times u cross join samples t on t.id = u.sample_id
     where error_ms and not t.set_aside and t.status <> 'Invalid'
       and t.collected_at = unixepoch(time, 'subsec') and not ${IS_CONFIRMED}
     order by saved_at, t.rowid`,
  );
  return rows.map(({ body, time, errorMs }) => ({
    tube: completed('sample', JSON.parse(body)),
    likely: timeAt(instantOf(time) + Math.round(errorMs), offsetOf(time)),
  }));
}
