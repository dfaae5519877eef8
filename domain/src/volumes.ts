import { plainText } from './keyboards';
import { Refusal } from './refusals';

const MOST_HUNDREDTHS = 5000;

/** Volumes are added and compared as whole hundredths of a mL, so that sums are exact. */
export function hundredths(volumeMl: number): number {
  return Math.round(volumeMl * 100);
}

export function totalVolume(tubes: readonly { volumeMl: number }[]): number {
  return tubes.reduce((sum, tube) => sum + hundredths(tube.volumeMl), 0) / 100;
}

export function volumeLeft(parentMl: number, children: readonly { volumeMl: number }[]): number {
  return (hundredths(parentMl) - hundredths(totalVolume(children))) / 100;
}

export function checkVolume(volumeMl: number): number {
  if (!(volumeMl >= 0.01 && volumeMl <= MOST_HUNDREDTHS / 100)) {
    throw new Refusal('volume_out_of_range');
  }
  if (hundredths(volumeMl) / 100 !== volumeMl) throw new Refusal('volume_too_precise');
  return volumeMl;
}

/** Reads a typed volume. "1,000" is refused: it may be one or a thousand. */
export function parseVolume(typed: string): number {
  const text = plainText(typed)
    .trim()
    .replace(/\s?ml$/i, '');
  if (text === '') throw new Refusal('volume_required');
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) throw new Refusal('volume_not_number');
  if (/[.,]\d{3}/.test(text)) throw new Refusal('volume_too_precise');
  return checkVolume(Number(text.replace(',', '.')));
}

export function checkChildrenFit(
  parentMl: number,
  children: readonly { volumeMl: number }[],
): void {
  if (volumeLeft(parentMl, children) >= 0) return;
  const values = { total: totalVolume(children), parent: parentMl };
  throw new Refusal('children_exceed_parent', values, 'volumeMl');
}
