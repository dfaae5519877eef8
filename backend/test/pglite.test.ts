import fs from 'node:fs';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openPglite } from '../src/db/pglite';
import { temporaryDirectory } from './support/backend';

const directory = temporaryDirectory();

async function open() {
  const db = await openPglite(directory);
  onTestFinished(() => db.destroy());
  return async (text: string) => (await sql.raw(text).execute(db)).rows;
}

test('every commit reaches the disk before it is answered', async () => {
  const run = await open();
  await run('create table notes (text text)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commits = 1; commits <= 20; commits++) {
    fsync.mockClear();
    await run(`insert into notes values ('${commits}')`);
    expect(fsync).toHaveBeenCalled();
  }
});

test('a checkpoint is made every minute', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const run = await open();
  const lastCheckpoint = () => run('select checkpoint_lsn::text from pg_control_checkpoint()');
  const before = await lastCheckpoint();
  await run('create table more_notes (text text)');
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await lastCheckpoint()).not.toEqual(before);
});
