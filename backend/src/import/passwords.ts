// The file that hands back new accounts' one-time passwords.
import { open } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { writeWholeFile } from '../console/whole-file';
import { textCell } from '../export/cells';
import type { Step } from './plan';

/** A new name outlasts a power cut only once its folder is on disk. Windows cannot be asked to. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function writePasswords(path: string, steps: readonly Step[]): Promise<void> {
  // A password gets no apostrophe, which its user would type. It is hex digits and hyphens.
  const rows = steps.flatMap(({ item, password }) =>
    password ? [[textCell(item), password]] : [],
  );
  const text = stringify([['email', 'password'], ...rows]);
  await writeWholeFile(path, (file) => pipeline([text], file));
  await flushFolder(dirname(path));
}
