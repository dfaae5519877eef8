import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { seedDemo } from '../../src/demo/seed';
import { emptyLocation, temporaryDirectory } from '../support/backend';

const directory = temporaryDirectory();

test('the demo refuses a database that holds a real study, and leaves it as it is', async () => {
  const db = await openDatabase(await emptyLocation(directory));
  onTestFinished(() => db.destroy());
  await db.insertInto('sites').values({ id: 'real', name: 'Real', kind: 'clinical' }).execute();

  await expect(seedDemo(db)).rejects.toThrow('This database holds a real study.');
  expect(await db.selectFrom('users').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('installation').select('is_demo').execute()).toEqual([
    { is_demo: false },
  ]);
});
