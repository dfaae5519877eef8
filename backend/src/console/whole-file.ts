// A file that has its name only once it is complete.
import { existsSync, rmSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import type { Writable } from 'node:stream';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** `write` must end the stream and wait for it, as `pipeline` does. */
export async function writeWholeFile<T>(
  path: string,
  write: (stream: Writable) => Promise<T>,
): Promise<T> {
  if (existsSync(path)) throw new Error(`${path} already exists. Choose another name.`);
  const draft = `${path}.${process.pid}.partial`;
  const file = await open(draft, 'wx', 0o600).catch(({ code }) => {
    throw new Error(`${path} cannot be written: ${code === 'ENOENT' ? 'no such folder' : code}.`);
  });
  const stream = file.createWriteStream({ flush: true, highWaterMark: 2 ** 22 });
  const discard = (): void => rmSync(draft, { force: true });
  const onSignal = (signal: NodeJS.Signals): void => {
    discard();
    process.kill(process.pid, signal);
  };
  for (const signal of SIGNALS) process.once(signal, onSignal);
  try {
    const result = await write(stream);
    await rename(draft, path);
    return result;
  } finally {
    for (const signal of SIGNALS) process.off(signal, onSignal);
    stream.destroy();
    discard();
  }
}
