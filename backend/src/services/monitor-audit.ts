// What a monitor does belongs to no site, so it goes into the trail and into no feed.
import { randomUUID } from 'node:crypto';
import { auditEntry } from '@csc/domain';
import { NO_WRITES, type Session } from './batch/ports';
import type { Services } from './services';

export function auditMonitor(
  { store, now }: Services,
  { actor, deviceId }: Session,
  facts: Parameters<typeof auditEntry>[1],
): Promise<void> {
  const time = new Date(now()).toISOString();
  const times = { deviceTime: time, correctedTime: time, serverTime: time };
  const context = { operationId: randomUUID(), actor, deviceId, ...times };
  const entry = auditEntry({ ...context, passwordCheckedBy: null, afterTheFact: false }, facts);
  return store.transaction([], (tx) => tx.write({ ...NO_WRITES, entries: [entry] }, null));
}
