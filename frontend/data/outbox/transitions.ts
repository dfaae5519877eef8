// Every way in which an outbox item is added or changes. No other module writes to that table.
import { commandNameOf, parseCommand, Refusal, targetOf } from '@csc/domain';
import type { Actor, Operation, OperationResult } from '@csc/domain';
import { LIST, type Writer } from '../database/database';
import { HAS_COME_BACK } from '../database/write-records';
import type { OutboxItem } from './items';

/** SQLite keeps in memory all that one statement overwrites. */
const ITEMS_A_STATEMENT = 1000;

type Objection = Refusal | OperationResult;

const stored = (why: Objection): string =>
  JSON.stringify(
    why instanceof Refusal
      ? { code: why.code, reason: why.message, values: why.values }
      : { ...why, verdict: undefined },
  );

async function add(sql: Writer, operation: Operation, author: Actor, state: string): Promise<void> {
  const name = commandNameOf(operation);
  await sql.write(
    'insert into outbox (id, name, record_id, state, author, operation) values (?, ?, ?, ?, ?, ?)',
    operation.id,
    name,
    targetOf(parseCommand(name, operation.payload)),
    state,
    JSON.stringify(author),
    JSON.stringify(operation),
  );
}

// Going up. These match by seq: an item that was requeued while in flight has a new one.

export function queue(sql: Writer, operation: Operation, author: Actor): Promise<void> {
  return add(sql, operation, author, 'pending');
}

export async function noteFailedUpload(
  sql: Writer,
  seqs: readonly (number | null)[],
  why: Refusal,
): Promise<void> {
  await sql.write(
    `update outbox set attempts = attempts + 1, last_error = ? where seq in ${LIST}`,
    stored(why),
    JSON.stringify(seqs),
  );
}

export async function accept(sql: Writer, seqs: readonly (number | null)[]): Promise<void> {
  await sql.write(
    `update outbox set state = 'accepted' where seq in ${LIST}`,
    JSON.stringify(seqs),
  );
}

export async function keepVerdict(sql: Writer, seq: number, verdict: string): Promise<void> {
  await sql.write('update outbox set verdict = ? where seq = ?', verdict, seq);
}

/** An item with nothing in it for a user to correct closes itself. The server keeps its refusal. */
export async function refuse(sql: Writer, item: OutboxItem, why: Objection): Promise<void> {
  const closesItself = item.name === 'operation.resolve' || item.name.startsWith('session.');
  await sql.write(
    'update outbox set state = ?, attempts = attempts + 1, last_error = ?, resolved_by = ? where seq = ?',
    why.code === 'unknown_record' ? 'waiting' : 'failed',
    stored(why),
    closesItself ? item.id : item.resolvedBy,
    item.seq,
  );
}

/** A pull has ended, so the phone has the effect of all that the server accepted before it began. */
export async function confirmAccepted(sql: Writer): Promise<void> {
  // Unless the server has lost it since, as in a restore: then it goes up again.
  const confirmSome = `update outbox set state = iif(exists (
       select 1 from local_entries e where e.operation_id = outbox.id and ${HAS_COME_BACK}
       -- A call whose answer was lost has no entries of its own.
       union all
       select 1 from (select outbox.record_id, outbox.id as operation_id) e where ${HAS_COME_BACK}
     ), 'confirmed', 'pending')
     where seq in (select seq from outbox where state = 'accepted' limit ?) returning seq`;
  while ((await sql.write(confirmSome, ITEMS_A_STATEMENT)).length === ITEMS_A_STATEMENT);
  await sql.write(`update outbox set state = 'checked' where state = 'unanswered'`);
}

/** A restored server has lost what came of these. They keep their place in the order. */
export async function sendAgain(sql: Writer, ids: readonly string[]): Promise<void> {
  await sql.write(`update outbox set state = 'pending' where id in ${LIST}`, JSON.stringify(ids));
}

/** The server has them after all, as when a newer dump is restored over an older one. */
export async function confirmReturned(sql: Writer, ids: readonly string[]): Promise<void> {
  await sql.write(
    `update outbox set state = 'confirmed' where id in ${LIST} and state = 'pending'`,
    JSON.stringify(ids),
  );
}

// Resolving a refusal.

export async function markResolved(
  sql: Writer,
  id: string,
  resolutionId: string,
  correction: object | null,
): Promise<void> {
  await sql.write(
    'update outbox set resolved_by = ?, correction = coalesce(?, correction) where id = ?',
    resolutionId,
    correction && JSON.stringify(correction),
    id,
  );
}

/** The corrected item has another problem, and the next correction builds on this one. */
export async function keepCorrection(
  sql: Writer,
  id: string,
  correction: object,
  why: Refusal,
): Promise<void> {
  await sql.write(
    'update outbox set correction = ?, last_error = ? where id = ?',
    JSON.stringify(correction),
    stored(why),
    id,
  );
}

/** The server refused the resolution, so the item has that problem now. */
export async function reopen(sql: Writer, id: string, result: OperationResult): Promise<void> {
  await sql.write(
    `update outbox set resolved_by = null, last_error = ?, correction = iif(?, null, correction)
     where id = ? and state in ('failed', 'waiting')
       -- The server holds another operation under this id, and keeps no refusal to resolve.
       and last_error ->> 'code' is not 'operation_id_reused'`,
    stored(result),
    Number(result.code === 'correction_not_allowed'),
    id,
  );
}

export async function moveToEnd(sql: Writer, id: string): Promise<void> {
  await sql.write('update outbox set seq = (select max(seq) + 1 from outbox) where id = ?', id);
}

export async function stopWaiting(sql: Writer, id: string): Promise<void> {
  await sql.write(`update outbox set state = 'pending' where id = ?`, id);
}

// An online call.

/** Stored before the call, so that even a killed app knows that it has to ask what came of it. */
export async function beginCall(
  sql: Writer,
  operation: Operation,
  author: Actor,
  recordId: string,
): Promise<void> {
  await sql.write(`delete from outbox where state = 'checked' and record_id = ?`, recordId);
  await add(sql, operation, author, 'unanswered');
}

/** An earlier refusal of the same call then no longer needs anyone's attention. */
export async function acceptCall(sql: Writer, id: string): Promise<void> {
  await sql.write(`update outbox set state = 'accepted' where id = ?`, id);
  await sql.write(
    `update outbox set resolved_by = ?1 where state = 'failed' and resolved_by is null
       and (name, record_id) = (select name, record_id from outbox where id = ?1)`,
    id,
  );
}

export async function refuseCall(sql: Writer, id: string, conflict: Refusal): Promise<void> {
  await sql.write(
    `update outbox set state = 'failed', attempts = 1, last_error = ? where id = ?`,
    stored(conflict),
    id,
  );
}

/** It did not happen, and its user has been told why. */
export async function forgetCall(sql: Writer, id: string): Promise<void> {
  await sql.write('delete from outbox where id = ?', id);
}
