// Rebuilds every record from its audit entries alone, and compares it with the one that is stored.
import { isDeepStrictEqual } from 'node:util';
import { applyEntry, completed, KINDS } from '@csc/domain';
import type { AuditEntry, Entity, Records } from '@csc/domain';
import { sql } from 'kysely';
import { batchesOf } from '../db/cursor';
import type { Database } from '../db/tables';
import { columnsOf } from '../db/write-batch';
import { Difference } from './difference';

interface Stored {
  readonly entity: Entity;
  readonly id: string;
  readonly record: string | null;
  /** The columns that it is looked up by. */
  readonly keys: string;
  readonly entries: string | null;
}

type Values = Record<string, unknown>;

function firstDifference(stored: Values, rebuilt: Values): string | null {
  for (const side of [rebuilt, stored]) {
    for (const field in side) {
      const [is, was] = [stored[field], rebuilt[field]];
      if (is !== was && !isDeepStrictEqual(is, was))
        return `has ${field} ${JSON.stringify(is)}, but its entries give ${JSON.stringify(was)}`;
    }
  }
  return null;
}

function faultOf({ entity, id, record, keys, entries }: Stored): string | null {
  if (record === null) return 'has entries, but was deleted';
  const trail: AuditEntry[] = JSON.parse(`[${entries ?? ''}]`);
  // The order between two chains is in no hash, but each entry's version is.
  const versions = trail.flatMap(({ recordVersion }) => recordVersion ?? []);
  if (versions.some((version, at) => version < (versions[at - 1] ?? 0)))
    return 'has its entries out of order';
  const rebuilt = trail.reduce<Records[Entity] | undefined>(applyEntry, undefined);
  if (rebuilt?.id !== id) return 'has no entry that creates it';
  const columns = columnsOf(entity);
  const storedKeys: Values = JSON.parse(keys);
  const rebuiltKeys: Values = {};
  for (const name in storedKeys) rebuiltKeys[name] = columns[name]?.[1](rebuilt);
  return (
    firstDifference(completed(entity, JSON.parse(record)), rebuilt) ??
    firstDifference(storedKeys, rebuiltKeys)
  );
}

function nameOf({ entity, id, record }: Stored): string {
  const { tubeQr, qrCode } = Object(JSON.parse(record ?? '{}'));
  return [`The ${KINDS[entity].noun}`, tubeQr ?? qrCode, `(id ${id})`].filter(Boolean).join(' ');
}

export async function verifyRecords(
  tx: Database,
  onProgress: (records: number) => void,
): Promise<void> {
  for await (const batch of batchesOf<Stored>(tx, sql`select * from console.stored_records`)) {
    for (const stored of batch) {
      const fault = faultOf(stored);
      if (fault) throw new Difference(`${nameOf(stored)} ${fault}.`);
    }
    onProgress(batch.length);
  }
}
