// Runs a command on the phone: its records, audit entries and outbox item, in one transaction.
import { decide, loadWorld, parseCommand, Refusal } from '@csc/domain';
import type { Changes, DirectCommand, Operation, Reference, Sample, World } from '@csc/domain';
import { LIST, type Sql, type Writer } from '../database/database';
import { NEEDING_ATTENTION, recordSource } from '../database/read-records';
import { noteUnsureTimes } from '../unsure-times';
import { contextOf, type Author } from './author';
import { storeChanges } from './items';
import { queue } from './transitions';

/** One transaction, and who works in it. */
export interface SaveScope<Handle extends Sql = Writer> {
  readonly sql: Handle;
  readonly author: Author;
  readonly reference: Reference;
}

/** A tube whose record, or whose new subject, the server has refused must not be used or sent. */
export async function checkSettled(sql: Sql, tubes: readonly Pick<Sample, 'id'>[]): Promise<void> {
  const [flagged] = await sql.all<{ code: string }>(
    `select t.body ->> 'tubeQr' as code from samples t
     where t.id in ${LIST} and (t.id in ${NEEDING_ATTENTION} or exists (
       select 1 from subjects s
       where s.id = t.subject_id and s.generation is null
         and (s.set_aside or s.id in ${NEEDING_ATTENTION})))
     limit 1`,
    JSON.stringify(tubes.map(({ id }) => id)),
  );
  if (flagged) throw new Refusal('needs_attention', flagged);
}

/** Its record still has its whole volume, and could not become Processed once it has left. */
async function checkNotInPreparation(
  sql: Sql,
  tubes: readonly Pick<Sample, 'id'>[],
): Promise<void> {
  const [parent] = await sql.all<{ code: string }>(
    `select t.body ->> 'tubeQr' as code from drafts d cross join samples t on t.id = d.record_id
     where d.record_id in ${LIST}`,
    JSON.stringify(tubes.map(({ id }) => id)),
  );
  if (parent) throw new Refusal('tube_in_preparation', parent);
}

function tubesUsedBy({ name, payload }: DirectCommand, world: World): Pick<Sample, 'id'>[] {
  if (name === 'sample.prepare') return [{ id: payload.parentSampleId }];
  if ('replacesSampleId' in payload) return [{ id: payload.replacesSampleId ?? '' }];
  if (name === 'shipment.add') return [{ id: payload.sampleId }];
  return name === 'shipment.send' ? world.samplesWith('shipmentId', payload.shipmentId) : [];
}

/** Decides a command and stores nothing. Throws its refusal. */
export async function rehearse(
  { sql, author, reference }: SaveScope<Sql>,
  given: DirectCommand,
  signingKey?: string,
): Promise<{ operation: Operation; changes: Changes }> {
  const command = parseCommand(given.name, given.payload) as DirectCommand;
  const operation = author.sign(command, signingKey);
  const world = await loadWorld(recordSource(sql), reference, [command]);
  const { refusal, ...changes } = decide(world, command, contextOf(operation, author.actor));
  if (refusal) throw refusal;
  const tubes = tubesUsedBy(command, world);
  if (tubes.length > 0) await checkSettled(sql, tubes);
  if (command.name.startsWith('shipment.') && tubes.length > 0)
    await checkNotInPreparation(sql, tubes);
  return { operation, changes };
}

export async function save(
  scope: SaveScope,
  command: DirectCommand,
  signingKey?: string,
): Promise<Changes> {
  const { operation, changes } = await rehearse(scope, command, signingKey);
  await storeChanges(scope.sql, changes);
  await noteUnsureTimes(scope.sql, changes, scope.author.clock);
  await queue(scope.sql, operation, scope.author.actor);
  return changes;
}
