// The course of any import: read, show, ask, and then store exactly what was shown.
import { basename } from 'node:path';
import { sql, type RawBuilder } from 'kysely';
import { findStudy } from '../console/studies';
import type { Database } from '../db/tables';
import { writePasswords } from './passwords';
import { countSteps, describeSteps, errorsOf, isChange, type Step } from './plan';
import { quoted } from './sheet';
import type { Table } from './table';

export interface Import {
  readonly path: string;
  readonly table: Table;
  readonly reason: string;
  readonly dryRun?: boolean;
  readonly say: (text: string) => void;
  readonly confirm: () => Promise<boolean>;
}

/** `beforeCommit` can still undo the import by throwing. */
async function run(
  db: Database,
  { path, table, reason, dryRun, say, confirm }: Import,
  call: (sharedArguments: RawBuilder<unknown>) => RawBuilder<Step>,
  beforeCommit?: (steps: readonly Step[]) => Promise<void>,
): Promise<void> {
  const stepsOn = async (on: Database, isDry: boolean): Promise<Step[]> =>
    (await call(sql.join([JSON.stringify(table.rows), basename(path), reason, isDry])).execute(on))
      .rows;

  if (table.ignoredHeadings.length > 0) say(`Ignored columns: ${quoted(table.ignoredHeadings)}.`);
  const plan = await stepsOn(db, true);
  const errors = errorsOf(plan, table.problems);
  if (errors.length > 0) throw new Error([...errors, 'Nothing was imported.'].join('\n'));

  const shown = describeSteps(plan);
  if (shown) say(shown);
  if (!plan.some(isChange)) return say(`Nothing to change: ${countSteps(plan)}.`);
  if (dryRun) return say(`This dry run imported nothing. It would be: ${countSteps(plan)}.`);
  if (!(await confirm())) throw new Error('Nothing was imported.');

  await db.transaction().execute(async (tx) => {
    const steps = await stepsOn(tx, false);
    if (describeSteps(steps) !== shown)
      throw new Error(
        'Someone changed the setup meanwhile, so nothing was imported. Run this again.',
      );
    await beforeCommit?.(steps);
  });
  say(`Imported: ${countSteps(plan)}.`);
}

export async function importSchedule(db: Database, job: Import, study: string): Promise<void> {
  const { code } = await findStudy(db, study);
  await run(db, job, (rest) => sql`select * from console.import_schedule(${code}, ${rest})`);
}

/** The passwords are on disk before their accounts exist. */
export async function importAccounts(db: Database, job: Import, output: string): Promise<void> {
  let isWritten = false;
  async function keepPasswords(steps: readonly Step[]): Promise<void> {
    await writePasswords(output, steps);
    isWritten = true;
  }
  try {
    await run(
      db,
      job,
      (rest) => sql`select * from console.import_accounts(${rest})`,
      keepPasswords,
    );
  } catch (cause) {
    if (!isWritten) throw cause;
    throw new Error(
      `The database did not confirm the import (${Object(cause).message}). Keep ${output} until --dry-run has shown whether its accounts exist.`,
      { cause },
    );
  }
  if (isWritten) job.say(`The one-time passwords are in ${output}. Hand them out, then delete it.`);
}
