// What may be done with a tube in each status.
import { shipmentCodeOf } from './codes';
import type { Actor, Reference, Sample } from './records';
import { Refusal } from './refusals';

export type TubeAction = 'edit' | 'invalidate' | 'prepare' | 'ship';

/** Null when the action is allowed. One that has happened already is flagged rather than refused. */
export function whyNot(
  action: TubeAction,
  sample: Sample,
  actor: Actor,
  { sites }: Reference,
  hasHappened = false,
): Refusal | null {
  const code = sample.tubeQr;
  if (action === 'prepare' && actor.role !== 'lab_tech') return new Refusal('technicians_only');
  if (sample.status === 'Invalid') return new Refusal('tube_invalid', { code });
  const usesTheTube = action === 'prepare' || action === 'ship';
  if (usesTheTube && sample.status === 'Processed') return new Refusal('tube_processed', { code });
  const warning = usesTheTube && !hasHappened ? whyNotUse(sample) : null;
  if (warning) return warning;
  if (sample.destinationSiteId === actor.siteId) {
    const isHere = (context: string): Refusal => new Refusal('tube_shipped', { code, context });
    if (sample.status === 'Shipped') return isHere('arriving');
    if (action !== 'prepare') return isHere('received');
    const isPreparationLab = sites.some(
      ({ id, kind }) => id === actor.siteId && kind === 'prep_lab',
    );
    return isPreparationLab ? null : isHere('testing');
  }
  if (sample.destinationSiteId !== null) return new Refusal('tube_shipped', { code });
  if (usesTheTube && sample.shipmentId !== null) {
    return new Refusal('tube_in_shipment', { code, shipment: shipmentCodeOf(sample.shipmentId) });
  }
  return null;
}

export function whyNotUse({
  tubeQr: code,
  parentReplaced,
  doNotTest,
  disposedAt,
}: Sample): Refusal | null {
  if (disposedAt) return new Refusal('tube_disposed', { code });
  if (parentReplaced) return new Refusal('parent_replaced', { code });
  return doNotTest ? new Refusal('do_not_test', { code }) : null;
}

/** Null while it is on its way, or missing. */
export function presentSiteOf({ status, siteId, destinationSiteId }: Sample): string | null {
  return status === 'Shipped' ? null : (destinationSiteId ?? siteId);
}

export function checkAction(...facts: Parameters<typeof whyNot>): void {
  const refusal = whyNot(...facts);
  if (refusal) throw refusal;
}

/** Only these two statuses can be packed, so a tube's origin says which one it returns to. */
export function unpackedStatus(sample: Sample): 'Collected' | 'Prepared' {
  return sample.parentSampleId === null ? 'Collected' : 'Prepared';
}
