import type { Sample } from './records';
import { Refusal } from './refusals';
import { instantOf, showTime } from './times';
import type { World } from './world';

const INHERITED = [
  ...(['subjectId', 'studyId', 'subjectNumber', 'drawnAt', 'subjectWithdrawn'] as const),
  ...(['parentInvalid', 'parentReplaced', 'lateInvalidation', 'doNotTest', 'causes'] as const),
  ...(['expectedTubeId', 'visit', 'timepoint', 'outOfWindow'] as const),
];

type Dated = Pick<Sample, 'collectedAt'>;

export function checkChildrenLater(parent: Dated, children: readonly Dated[]): void {
  const drawn = instantOf(parent.collectedAt);
  const earlier = children.find((child) => instantOf(child.collectedAt) < drawn);
  if (!earlier) return;
  throw new Refusal('after_children', { time: showTime(earlier.collectedAt) }, 'collectedAt');
}

export function originFor({
  origin,
  parentSampleId,
  tubeQr,
  sampleTypeId,
  siteId,
}: Sample): Sample['origin'] {
  return parentSampleId === null ? { tubeQr, sampleTypeId, siteId } : origin;
}

/** What a tube takes from the one that it is prepared from. */
export function inheritedFrom(
  parent: Sample,
): Pick<Sample, (typeof INHERITED)[number] | 'origin' | 'parentSampleId'> {
  const copied = Object.fromEntries(INHERITED.map((field) => [field, parent[field]]));
  return {
    ...(copied as Pick<Sample, (typeof INHERITED)[number]>),
    parentSampleId: parent.id,
    origin: originFor(parent),
  };
}

/** Every record that a tube's specimen has had, oldest first. */
export function recordsOfSpecimen(world: World, tube: Sample): Sample[] {
  const earlier = world.chainFrom(tube, 'replacesSampleId').slice(1).reverse();
  return [...earlier, ...world.chainFrom(tube, 'replacedBySampleId')];
}

/** What was prepared from a specimen under any of its labels, at any depth. */
export function derivedFrom(world: World, tube: Sample): Sample[] {
  return recordsOfSpecimen(world, tube).flatMap(({ id }) => world.descendantsOf(id));
}
