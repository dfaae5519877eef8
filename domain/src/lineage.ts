import type { Sample } from './records';
import { Refusal } from './refusals';
import { instantOf, showTime } from './times';

type Dated = Pick<Sample, 'collectedAt'>;

export function checkChildrenLater(parent: Dated, children: readonly Dated[]): void {
  const drawn = instantOf(parent.collectedAt);
  const earlier = children.find((child) => instantOf(child.collectedAt) < drawn);
  if (!earlier) return;
  throw new Refusal('after_children', { time: showTime(earlier.collectedAt) }, 'collectedAt');
}
