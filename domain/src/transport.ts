// How a box travels, and how its courier's reference is recognised.
import { plainText } from './keyboards';
import type { Transport } from './records';

/** A shorter ending would fit by chance. */
const SHORTEST_ENDING = 8;

export function transportFor(storageTempC: number): Transport {
  return storageTempC < 0 ? 'frozen' : storageTempC <= 10 ? 'chilled' : 'ambient';
}

const keyOf = (reference: string): string =>
  plainText(reference)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();

/** A courier's barcode often has routing digits in front of the reference that is printed beside it. */
export function isSameCourierRef(one: string, other: string): boolean {
  const [shorter = '', longer = ''] = [keyOf(one), keyOf(other)].sort(
    (a, b) => a.length - b.length,
  );
  return (
    shorter !== '' &&
    (shorter === longer || (shorter.length >= SHORTEST_ENDING && longer.endsWith(shorter)))
  );
}
