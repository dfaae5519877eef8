// Decides a batch and stores it. Nothing is answered before it is committed.
import { randomUUID } from 'node:crypto';
import { Refusal, type Operation, type OperationResult } from '@csc/domain';
import { decideBatch } from './batch/decide-batch';
import type { Session, Upload } from './batch/ports';
import { deviceFieldsOf, type Device } from './device';
import type { Services } from './services';

export const MOST_ENTRIES_A_REQUEST = 20_000;

export async function runOperations(
  { store, seals, now }: Services,
  upload: Upload,
): Promise<OperationResult[]> {
  const { siteId, operations } = upload;
  const siteIds = [siteId];
  const results: OperationResult[] = [];
  let entries = 0;
  while (results.length < operations.length) {
    if (entries >= MOST_ENTRIES_A_REQUEST) {
      const problem = `it makes over ${MOST_ENTRIES_A_REQUEST} audit entries. The first ${results.length} operations were decided; send the rest again.`;
      throw new Refusal('request_too_large', { problem });
    }
    const waiting = { ...upload, operations: operations.slice(results.length) };
    const stored = await store.transaction(siteIds, async (tx) => {
      const decided: OperationResult[] = [];
      for await (const part of decideBatch(tx, seals, waiting, now())) {
        // Only deciding shows which other sites are concerned. Their records may have moved on,
        // so this part and the rest are decided again under their locks too.
        const unlocked = [...part.writes.feeds.keys()].filter((id) => !siteIds.includes(id));
        siteIds.push(...unlocked);
        if (unlocked.length > 0) break;
        await tx.write(part.writes, siteId);
        decided.push(...part.results);
        if ((entries += part.writes.entries.length) >= MOST_ENTRIES_A_REQUEST) break;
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
  const [result] = await runOperations(services, {
    caller: { ...caller, proofRequired: false },
    siteId: caller.actor.siteId,
    operations: [operation],
    vouchers: [],
    channel: 'endpoint',
  });
  return result?.code ? new Refusal(result.code, result.values) : null;
}
