// The head of each chain, to be filed where the server's owner cannot change it.
import { readFile } from 'node:fs/promises';
import { CHAIN_HEAD, type ChainHead } from '@csc/domain';
import * as v from 'valibot';

export type Heads = Record<string, ChainHead>;

const FORMAT = 'clinical-sample-collection digest 1';
const DIGEST = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.object({ format: v.literal(FORMAT), chains: v.record(v.string(), CHAIN_HEAD) }),
);

export function digestText(chains: Heads, madeAt: Date): string {
  return `${JSON.stringify({ format: FORMAT, madeAt, chains }, null, 2)}\n`;
}

export async function readDigest(path: string): Promise<Heads> {
  const text = await readFile(path, 'utf8').catch(({ code }) => {
    throw new Error(`${path} cannot be read: ${code === 'ENOENT' ? 'no such file' : code}.`);
  });
  const digest = v.safeParse(DIGEST, text);
  if (!digest.success) throw new Error(`${path} is not a digest that "verify --output" wrote.`);
  return digest.output.chains;
}
