// Tubes and doses whose time came from a clock that the next contact with the server showed to be wrong.
import { completed, doseOf, instantOf, offsetOf, timeAt } from '@csc/domain';
import type { Changes, Sample, Subject, Time } from '@csc/domain';
import { WRONG_BY_MS, type Clock, type ClockDoubt, type ClockFinding } from './clock';
import { ID_LENGTH, type Sql, type Writer } from './database/database';

const isIn = (test: string): string =>
  `(${['server_entries', 'local_entries']
    .map(
      (table) =>
        `exists (select 1 from ${table} e where e.record_id = substr(u.key, 1, ${ID_LENGTH}) and ${test})`,
    )
    .join(' or ')})`;
const IS_CONFIRMED = isIn(`e.body ->> 'action' = 'confirm'`);
const IS_DOSE_CONFIRMED =
  isIn(`e.body ->> 'action' = 'dose' and e.body ->> 'note' = substr(u.key, ${ID_LENGTH + 1})
  and e.body ->> 'oldValue' = e.body ->> 'newValue'`);

async function noteTime(
  sql: Writer,
  key: string,
  time: Time,
  savedAt: Time | null,
  doubt: ClockDoubt,
): Promise<void> {
  const { contactAt, aheadMs, setBackMs } = doubt;
  if (savedAt) {
    const row = [key, time, instantOf(savedAt), contactAt, aheadMs, setBackMs];
    await sql.write('insert or replace into unsure_times values (?, ?, ?, ?, ?, ?, null)', ...row);
  } else {
    // A time that was changed under the same clock is no surer.
    await sql.write(
      'update unsure_times set time = ? where key = ? and error_ms is null and contact_at = ? and set_back_ms = ?',
      ...[time, key, contactAt, setBackMs],
    );
  }
}

export async function noteUnsureTimes(
  sql: Writer,
  { records, entries }: Changes,
  clock: Clock,
): Promise<void> {
  const doubt = clock.doubt();
  // What it has learnt of its jumps must last as long as the tubes that it dates.
  if (doubt) await clock.save();
  const dose = entries.find(({ action }) => action === 'dose');
  for (const { entity, record } of records) {
    const isNew = record.version === 1;
    if (entity === 'sample' && isNew && record.replacesSampleId) {
      await sql.write(
        `insert or ignore into unsure_times select ?, time, saved_at, contact_at, ahead_ms, set_back_ms, error_ms
         from unsure_times u where key = ? and not ${IS_CONFIRMED}`,
        ...[record.id, record.replacesSampleId],
      );
    } else if (entity === 'sample' && doubt) {
      await noteTime(sql, record.id, record.collectedAt, isNew ? record.createdAt : null, doubt);
    } else if (entity === 'subject' && doubt && dose?.note) {
      const time = doseOf(record, dose.note);
      if (time)
        await noteTime(
          sql,
          record.id + dose.note,
          time,
          dose.reason ? null : dose.correctedTime,
          doubt,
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
      `select key as id, time, saved_at as savedAt, ahead_ms as aheadMs, set_back_ms as setBackMs
       from unsure_times where contact_at = ? and error_ms is null`,
      finding.contactAt,
    );
    for (const row of rows) {
      const errorMs = errorAt(row, finding);
      // A time that is nearer the truth than the clock was came from somewhere else.
      const wasTyped = errorMs < 0 && instantOf(row.time) - row.savedAt < errorMs / 2;
      const isWrong = Math.abs(errorMs) > WRONG_BY_MS && !wasTyped;
      await sql.write(
        'update unsure_times set error_ms = ? where key = ?',
        isWrong ? errorMs : 0,
        row.id,
      );
    }
  }
}

const shifted = (time: Time, errorMs: number): Time =>
  timeAt(instantOf(time) + Math.round(errorMs), offsetOf(time));

export interface WrongTime {
  readonly tube: Sample;
  readonly likely: Time;
}

/** Those that nobody has confirmed or corrected, oldest first. */
export async function wrongTimes(sql: Sql): Promise<WrongTime[]> {
  const rows = await sql.all<{ body: string; time: Time; errorMs: number }>(
    `select t.body, time, error_ms as errorMs from unsure_times u cross join samples t on t.id = u.key
     where error_ms and not t.set_aside and t.status <> 'Invalid'
       and t.collected_at = unixepoch(time, 'subsec') and not ${IS_CONFIRMED}
     order by saved_at, t.rowid`,
  );
  return rows.map(({ body, time, errorMs }) => ({
    tube: completed('sample', JSON.parse(body)),
    likely: shifted(time, errorMs),
  }));
}

export interface WrongDose {
  readonly subject: Subject;
  readonly visit: string;
  readonly dosedAt: Time;
  readonly likely: Time;
}

export async function wrongDoses(sql: Sql): Promise<WrongDose[]> {
  const rows = await sql.all<{ body: string; key: string; time: Time; errorMs: number }>(
    `select s.body, key, time, error_ms as errorMs
     from unsure_times u cross join subjects s on s.id = substr(key, 1, ${ID_LENGTH})
     where error_ms and not s.set_aside and not ${IS_DOSE_CONFIRMED} order by saved_at`,
  );
  return rows.flatMap(({ body, key, time, errorMs }) => {
    const [subject, visit] = [completed('subject', JSON.parse(body)), key.slice(ID_LENGTH)];
    return doseOf(subject, visit) === time
      ? { subject, visit, dosedAt: time, likely: shifted(time, errorMs) }
      : [];
  });
}
