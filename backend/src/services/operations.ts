// Decides a batch and stores it. Nothing is answered before it is committed.
import { randomUUID } from 'node:crypto';
import { Refusal, type Operation, type OperationResult } from '@csc/domain';
import { decideBatch } from './batch/decide-batch';
import type { Session } from './batch/ports';
import type { Channel } from './batch/read-batch';
import { deviceFieldsOf, type Device } from './device';
import type { Services } from './services';

export async function runOperations(
  { store, seals, now }: Services,
  caller: Session,
  operations: readonly unknown[],
  channel: Channel,
): Promise<OperationResult[]> {
  const { siteId } = caller.actor;
  const siteIds = [siteId];
  const results: OperationResult[] = [];
  while (results.length < operations.length) {
    const waiting = operations.slice(results.length);
    const stored = await store.transaction(siteIds, async (tx) => {
      const decided: OperationResult[] = [];
      for await (const part of decideBatch(tx, seals, caller, waiting, channel, now())) {
        // Only deciding shows which other sites are concerned. Their records may have moved on,
        // so this part and the rest are decided again under their locks too.
        const unlocked = [...part.writes.feeds.keys()].filter((id) => !siteIds.includes(id));
        siteIds.push(...unlocked);
        if (unlocked.length > 0) break;
        await tx.write(part.writes, siteId);
        decided.push(...part.results);
      }
      return decided;
    });
    results.push(...stored);
  }
  return results;
}

export interface DirectCall extends Device {
  /** Makes a repeat after a lost answer harmless. */
  readonly operationId?: string | null;
}

/** Runs one command that the caller asks for right now, and gives its refusal, if any. */
export async function runDirectly(
  services: Services,
  caller: Session,
  command: Pick<Operation, 'entity' | 'op' | 'payload'>,
  call: DirectCall,
): Promise<Refusal | null> {
  const operation: Operation = {
    id: call.operationId ?? randomUUID(),
    ...command,
    ...deviceFieldsOf(call, caller.deviceId, services.now()),
    userId: caller.actor.id,
  };
  const author = { ...caller, proofRequired: false };
  const [result] = await runOperations(services, author, [operation], 'endpoint');
  return result?.code ? new Refusal(result.code, result.values) : null;
}
