import { randomBytes } from 'node:crypto';
import { Writable } from 'node:stream';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { writeCsv } from '../src/export/csv';
import { writeXlsx } from '../src/export/xlsx';

test.each([
  ['CSV', writeCsv],
  ['XLSX', writeXlsx],
])('%s stops reading endless rows while its file takes nothing', async (_, write) => {
  let read = 0;
  async function* batches() {
    for (; ; read++) {
      await setImmediate();
      yield Array.from({ length: 100 }, () => [randomBytes(500).toString('hex')]);
    }
  }
  const file = new Writable({ write() {} });
  const columns = [{ name: 'text', isTime: false }];
  const writing = write({ name: 'rows', columns, batches: batches(), isVerbatim: false }, file);
  async function hasStopped() {
    const before = read;
    await setTimeout(300);
    return read === before;
  }
  await expect.poll(hasStopped, { timeout: 60_000 }).toBe(true);

  file.destroy(new Error('Gone'));
  await expect(writing).rejects.toThrow('Gone');
});
