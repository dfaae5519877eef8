// Checks one snapshot of the trail and the records, and audits the outcome.
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import { verifyChains } from './chains';
import { Difference } from './difference';
import type { Heads } from './digest';
import { verifyRecords } from './records';

export interface Checked {
  entries: number;
  records: number;
}

export function describe({ entries, records }: Checked): string {
  return `${entries.toLocaleString('en')} entries and ${records.toLocaleString('en')} records`;
}

/** Throws the first `Difference`. `checked` is counted up as it goes. */
export async function verify(
  db: Database,
  earlier: Heads = {},
  checked: Checked = { entries: 0, records: 0 },
): Promise<Heads> {
  const audit = (passed: boolean, finding: string): Promise<unknown> =>
    sql`select console.audit_verification(${passed}, ${finding})`.execute(db);
  try {
    const heads = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (tx) => {
        const found = await verifyChains(tx, earlier, (count) => (checked.entries += count));
        await verifyRecords(tx, (count) => (checked.records += count));
        return found;
      });
    const against = Object.keys(earlier).length > 0 ? ', against an earlier digest' : '';
    await audit(true, describe(checked) + against);
    return heads;
  } catch (error) {
    // A broken chain may take no further entry, and the finding matters more.
    if (error instanceof Difference) await audit(false, error.message).catch(() => undefined);
    throw error;
  }
}
