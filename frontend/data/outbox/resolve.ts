// The ways out of "Needs attention". Each queues `resolve` operations and works offline.
import { correctedCommand, decideResolution, loadWorld, Refusal } from '@csc/domain';
import { recordSource } from '../database/read-records';
import { markSetAside, overlay } from '../database/write-records';
import { attentionItem, currentPayload, type AttentionItem } from './attention';
import { contextOf } from './author';
import { addItem, entriesOf, idsCreatedBy, storeChanges, type OutboxItem } from './items';
import type { Desk } from './save';

type Correction = Record<string, unknown>;

async function open({ sql }: Desk, operationId: string): Promise<AttentionItem> {
  const found = await attentionItem(sql, operationId);
  if (!found) throw new Refusal('already_resolved');
  return found;
}

/** Throws, having written nothing, if the corrected operation would be refused too. */
async function queueResolution(
  desk: Desk,
  item: OutboxItem,
  reason: string,
  given: Correction | null,
): Promise<void> {
  const { sql, author, reference } = desk;
  const correction = given && { ...item.correction, ...given };
  const payload = { refusedOperationId: item.id, reason, correction };
  const isConfirmed = item.lastError?.code !== 'proof_invalid';
  const original = {
    name: item.name,
    payload: item.operation.payload,
    context: isConfirmed ? contextOf(item.operation, item.author) : null,
  };
  const replay = correctedCommand(original, payload);
  const created = await idsCreatedBy(sql, item.id);
  const world = await loadWorld(recordSource(sql, created), reference, replay ? [replay] : []);
  const operation = author.sign({ name: 'operation.resolve', payload });
  const decision = decideResolution(world, payload, contextOf(operation, author.actor), original);
  if (decision.refusal) throw decision.refusal;

  // Storing the replay brings back each record that it still creates.
  await markSetAside(sql, created, true);
  await storeChanges(sql, decision);
  await addItem(sql, operation, author.actor, 'pending');
  await sql.all(
    'update outbox set resolved_by = ?, correction = coalesce(?, correction) where id = ?',
    operation.id,
    correction && JSON.stringify(correction),
    item.id,
  );
}

/** Moves an item behind the resolution that it waits for, so that they go up in that order. */
async function requeue({ sql }: Desk, item: OutboxItem): Promise<void> {
  if (item.state === 'failed') return;
  await sql.all(
    `update outbox set state = 'pending', seq = (select max(seq) + 1 from outbox) where id = ?`,
    item.id,
  );
  await overlay(sql, await entriesOf(sql, item.id));
}

/** Replays the item with some payload fields replaced. An empty correction tries it again as it is. */
export async function correct(
  desk: Desk,
  operationId: string,
  reason: string,
  correction: Correction,
): Promise<void> {
  const { item, dependents } = await open(desk, operationId);
  await queueResolution(desk, item, reason, correction);
  for (const dependent of dependents) await requeue(desk, dependent);
}

export async function setAside(desk: Desk, operationId: string, reason: string): Promise<void> {
  const { item, dependents } = await open(desk, operationId);
  for (const each of [item, ...dependents]) await queueResolution(desk, each, reason, null);
}

/** "Same person": a refused registration is set aside, and its tubes go to the existing subject. */
export async function mergeIntoSubject(
  desk: Desk,
  operationId: string,
  reason: string,
  subjectId: string,
): Promise<void> {
  const { item, dependents } = await open(desk, operationId);
  const [subject] = await recordSource(desk.sql).byId('subject', [subjectId]);
  if (item.name !== 'subject.create' || !subject || subjectId === item.recordId)
    throw new Refusal('not_correctable');
  if (subject.studyId !== currentPayload(item).studyId) throw new Refusal('subject_other_study');

  await queueResolution(desk, item, reason, null);
  for (const dependent of dependents) {
    if (dependent.name === 'subject.edit') await queueResolution(desk, dependent, reason, null);
    else if (currentPayload(dependent).subjectId === item.recordId)
      await redirect(desk, dependent, reason, subjectId);
    else await requeue(desk, dependent);
  }
}

/** An item with a problem of its own keeps its new subject and needs attention by itself. */
async function redirect(
  desk: Desk,
  item: OutboxItem,
  reason: string,
  subjectId: string,
): Promise<void> {
  try {
    await queueResolution(desk, item, reason, { subjectId });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await desk.sql.all(
      'update outbox set correction = ?, last_error = ? where id = ?',
      JSON.stringify({ ...item.correction, subjectId }),
      JSON.stringify({ code: error.code, reason: error.message, values: error.values }),
      item.id,
    );
  }
}
