// The program's subcommands as processes, and what a person would do with their files.
import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { PROGRAM } from './server';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

export function watch(child: ChildProcessWithoutNullStreams, input = '') {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  child.stdin.on('error', () => {}).end(input);
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  /** The address of a `serve` or a `demo`. */
  const served = () =>
    new Promise<string>((resolve, reject) => {
      const look = () =>
        /(served|running) at \S+\n/.test(output) && resolve(/http:\S+/.exec(output)[0]);
      look();
      child.stdout.on('data', look);
      ended.then(() => reject(new Error(output)));
    });
  return { child, ended, served };
}

export function startProgram(args: string[], env: object, input?: string) {
  const child = spawn(process.execPath, [...PROGRAM, ...args], {
    cwd: ROOT,
    env: { ...process.env, DATABASE_URL: '', HOST: '127.0.0.1', PORT: '0', ...env },
  });
  return watch(child, input);
}

/** The QR codes on a PDF's first page, as a printer of that resolution would make them. */
export async function scanPdf(pdf: Uint8Array, dotsPerInch: number) {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
  const options = ['-png', '-gray', '-aaVector', 'no', '-singlefile', '-r', `${dotsPerInch}`, '-'];
  const picture = execFileSync('pdftoppm', options, { input: pdf, maxBuffer: 2 ** 26 });
  return (await readBarcodes(picture, { formats: ['QRCode'] })).map(({ text }) => text);
}

/** Rows by column name. */
export function readCsv(text: string): Record<string, string>[] {
  return parse(text.slice(1), { columns: true });
}
