import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { ROUTINES } from '../../src/db/routines';
import { installRoutines } from '../../src/db/routines/install';
import { restoreReleased } from '../released';
import { emptyLocation, temporaryDirectory } from '../support/backend';

const directory = temporaryDirectory();

test('the console is replaced when its source changes, and everyone keeps what they were granted', async () => {
  const role = `admin_${randomUUID().slice(0, 8)}`;
  const location = await emptyLocation(directory);
  const grants = `create role ${role}; select console.add_administrator('${role}');
    revoke select on console.accounts from public; revoke execute on function console.reset_password from public;
    grant execute on function console.reset_password to ${role}`;
  await restoreReleased(location, (db) => sql.raw(grants).execute(db));
  const db = await openDatabase(location);
  const one = async (query: string) => (await sql.raw(query).execute(db)).rows[0];
  const rights = () =>
    one(`select has_schema_privilege('${role}', 'console', 'usage') as console,
      has_table_privilege('${role}', 'console.tubes', 'select') as tubes,
      has_table_privilege('${role}', 'console.accounts', 'select') as accounts,
      has_function_privilege('${role}', 'console.reset_password'::regproc, 'execute') as resets,
      has_function_privilege('public', 'console.reset_password'::regproc, 'execute') as anyone_resets,
      has_function_privilege('${role}', 'console.add_administrator'::regproc, 'execute') as appoints`);
  const granted = {
    console: true,
    tubes: true,
    accounts: false,
    resets: true,
    anyone_resets: false,
    appoints: false,
  };
  try {
    expect(await rights()).toEqual(granted);
    const identity = () => one(`select 'console.tubes'::regclass::oid as id`);
    const before = await identity();
    await installRoutines(db);
    expect(await identity()).toEqual(before);

    await installRoutines(db, `${ROUTINES} create view console.newer as select 7 as value;`);
    expect(await one('table console.newer')).toEqual({ value: 7 });
    await installRoutines(db);
    expect(await one(`select to_regclass('console.newer') as view`)).toEqual({ view: null });
    expect(await rights()).toEqual(granted);
  } finally {
    await db.destroy();
  }
});
