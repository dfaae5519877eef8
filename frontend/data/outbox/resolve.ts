// The ways out of "Needs attention". Each queues `resolve` operations and works offline.
import { correctedCommand, decide, decideResolution, loadWorld, Refusal } from '@csc/domain';
import type { DirectCommand } from '@csc/domain';
import { recordSource, shownRecords } from '../database/read-records';
import { markSetAside, propose } from '../database/write-records';
import { moveDrafts } from '../drafts';
import { attentionItem, currentPayload, type AttentionItem } from './attention';
import { contextOf } from './author';
import { idsCreatedBy, storeChanges, type OutboxItem } from './items';
import { save, type SaveScope } from './save';
import * as outbox from './transitions';
import { withTyped, type Correction } from './ways-out';

async function open({ sql }: SaveScope, operationId: string): Promise<AttentionItem> {
  const found = await attentionItem(sql, operationId);
  if (!found) throw new Refusal('already_resolved');
  return found;
}

/** Throws, having written nothing, if the corrected operation would be refused too. */
async function queueResolution(
  scope: SaveScope,
  item: OutboxItem,
  reason: string,
  given: Correction | null,
): Promise<void> {
  const { sql, author, reference } = scope;
  const correction = given && { ...item.correction, ...given };
  const payload = { refusedOperationId: item.id, reason, correction };
  const isConfirmed = item.lastError?.code !== 'proof_invalid';
  const original = {
    name: item.name,
    payload: item.operation.payload,
    context: isConfirmed ? contextOf(item.operation, item.author) : null,
    code: item.lastError?.code,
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
  await outbox.queue(sql, operation, author.actor);
  await outbox.markResolved(sql, item.id, operation.id, correction);
}

/** Moves an item behind the resolution that it waits for, so that they go up in that order. */
async function requeue(scope: SaveScope, item: OutboxItem, reason: string): Promise<void> {
  const { sql, reference } = scope;
  await outbox.moveToEnd(sql, item.id);
  // The reason that vouches for a registration also vouches for what the same sign-in built on it.
  const isLate = item.lastError?.code === 'sign_in_ended';
  if (isLate || item.correction) return replayIfPossible(scope, item, reason, {});
  if (item.state === 'failed') return;
  await outbox.stopWaiting(sql, item.id);

  // Decided again, so that its tubes show the subject and number that they will have on the server.
  const command = { name: item.name, payload: item.operation.payload } as DirectCommand;
  const source = recordSource(sql, await idsCreatedBy(sql, item.id));
  const world = await loadWorld(source, reference, [command]);
  const context = { ...contextOf(item.operation, item.author), afterTheFact: true };
  await propose(sql, decide(world, command, context).records);
}

/** Replays the item with some payload fields replaced. An empty correction tries it again as it is. */
export async function correct(
  scope: SaveScope,
  operationId: string,
  reason: string,
  correction: Correction,
): Promise<void> {
  const { item, dependents } = await open(scope, operationId);
  await queueResolution(scope, item, reason, correction);
  for (const dependent of dependents) await requeue(scope, dependent, reason);
}

export async function setAside(
  scope: SaveScope,
  operationId: string,
  reason: string,
): Promise<void> {
  const { item, dependents } = await open(scope, operationId);
  for (const each of [item, ...dependents]) await queueResolution(scope, each, reason, null);
}

export interface Merge {
  /** The subject who already exists. */
  readonly subjectId: string;
  /** Their code, if it was typed rather than scanned. */
  readonly typedCode?: string;
  /** One that only the duplicate has, and that the user chose to carry over. */
  readonly yearOfBirth?: number;
}

/** "Same person": a refused registration is set aside. Only its tubes go to the existing subject. */
export async function mergeIntoSubject(
  scope: SaveScope,
  operationId: string,
  reason: string,
  { subjectId, typedCode, yearOfBirth }: Merge,
): Promise<void> {
  const { item, dependents } = await open(scope, operationId);
  if (item.name !== 'subject.create') throw new Refusal('not_correctable');
  const where = 'where id = ? and generation is not null';
  const [existing] = await shownRecords(scope.sql, 'subject', where, subjectId);
  if (!existing) throw new Refusal('subject_unconfirmed');
  if (existing.record.studyId !== currentPayload(item).studyId)
    throw new Refusal('subject_other_study');

  await queueResolution(scope, item, reason, null);
  for (const dependent of dependents) {
    const payload = currentPayload(dependent);
    const correction = { subjectId, ...withTyped(payload, typedCode ? [typedCode] : []) };
    if (dependent.name.startsWith('subject.'))
      await queueResolution(scope, dependent, reason, null);
    else if (payload.subjectId === item.recordId)
      await replayIfPossible(scope, dependent, reason, correction);
    else await requeue(scope, dependent, reason);
  }
  await moveDrafts(scope.sql, item.recordId ?? '', subjectId);
  if (yearOfBirth === undefined) return;
  const changes = { yearOfBirth: { from: null, to: yearOfBirth } };
  await save(scope, { name: 'subject.edit', payload: { subjectId, changes, reason } });
}

/** An item with a problem of its own keeps the correction and needs attention by itself. */
async function replayIfPossible(
  scope: SaveScope,
  item: OutboxItem,
  reason: string,
  correction: Correction,
): Promise<void> {
  try {
    await queueResolution(scope, item, reason, correction);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await outbox.keepCorrection(scope.sql, item.id, { ...item.correction, ...correction }, error);
  }
}
