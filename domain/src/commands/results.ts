// A lab's word that it has reported a tube's results. The results themselves are kept elsewhere.
import * as v from 'valibot';
import type { Tagged } from '../entities';
import { parseReason } from '../fields';
import type { Ledger } from '../ledger';
import type { Actor, Reference, Sample, Time } from '../records';
import { inField, Refusal } from '../refusals';
import { asAnyRecord, asRecord, type ScanRule } from '../scans';
import { ids, manualEntry, text, uuid } from '../shapes';
import {
  checkCollectionTime,
  CLOCK_TOLERANCE_MINUTES,
  instantOf,
  MINUTE_MS,
  showTime,
} from '../times';
import { presentSiteOf } from '../tube-actions';
import { defineCommand } from './define';
import { isSameTime } from './edits';

export function reportsResults({ role, siteId }: Actor, { sites }: Reference): boolean {
  return role === 'lab_tech' && sites.some(({ id, kind }) => id === siteId && kind !== 'clinical');
}

/** Null when this user's lab has the tube, and may have tested it. */
export function whyNotReport(
  tube: Sample,
  actor: Actor,
  reference: Reference,
  hasHappened = false,
): Refusal | null {
  const code = tube.tubeQr;
  if (!reportsResults(actor, reference)) return new Refusal('labs_only');
  if (tube.status === 'Invalid') return new Refusal('tube_invalid', { code });
  const wasHere = hasHappened && tube.siteId === actor.siteId;
  if (presentSiteOf(tube) !== actor.siteId && !wasHere)
    return new Refusal('tube_elsewhere', { code });
  return tube.doNotTest && !hasHappened
    ? new Refusal('do_not_test', { code, context: 'report' })
    : null;
}

function alreadyReported({ tubeQr: code }: Sample, reportedAt: Time): Refusal {
  return new Refusal('already_reported', { code, time: showTime(reportedAt) });
}

/** A tube that awaits its results here, or a box. */
export function asToReport(actor: Actor): ScanRule<Tagged> {
  return (view, raw) => {
    const found = asAnyRecord(view, raw);
    if (found.entity === 'shipment') return found;
    const tube = asRecord('sample')(view, raw);
    const refusal = tube.reportedAt
      ? alreadyReported(tube, tube.reportedAt)
      : whyNotReport(tube, actor, view.world.reference);
    if (refusal) throw refusal;
    return found;
  };
}

function timeOfReport(
  ledger: Ledger,
  { receivedAt, collectedAt, destinationSiteId, tubeQr: code }: Sample,
  given: Time,
): Time {
  const time = inField('reportedAt', () => checkCollectionTime(given, ledger.now));
  const earliest = (destinationSiteId === ledger.siteId && receivedAt) || collectedAt;
  const earlyMs = instantOf(earliest) - instantOf(time);
  if (earlyMs > CLOCK_TOLERANCE_MINUTES * MINUTE_MS)
    throw new Refusal('before_arrival', { code, time: showTime(earliest) }, 'reportedAt');
  return earlyMs > 0 ? earliest : time;
}

function reportable(ledger: Ledger, id: string, hasHappened: boolean): Sample {
  const tube = ledger.get('sample', id);
  const refusal = whyNotReport(tube, ledger.context.actor, ledger.world.reference, hasHappened);
  if (refusal) throw refusal;
  return tube;
}

/** One that arrives after its tube was sent on stays in the trail, and leaves the field to the next lab. */
function report(ledger: Ledger, tube: Sample, to: Time | null, reason?: string | null): void {
  const step = { action: 'report_results', field: 'reportedAt', reason } as const;
  if (presentSiteOf(tube) === ledger.siteId)
    return ledger.change('sample', tube.id, { ...step, to });
  const note = `${to ? `reported at ${showTime(to)}` : 'taken back'}, before it was sent on`;
  ledger.change('sample', tube.id, { ...step, to: tube.reportedAt, note });
}

/** With a reason it corrects the time, or takes the report back. */
export const reportResults = defineCommand({
  shape: v.object({ sampleId: uuid, reportedAt: v.nullable(text), reason: v.nullish(text) }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ sampleId }) => sampleId,
  reads: (needs, { sampleId }) => needs.record('sample', sampleId),
  rule(ledger, { sampleId, reportedAt, reason: typed }) {
    const tube = reportable(ledger, sampleId, ledger.context.afterTheFact || reportedAt === null);
    const to = reportedAt === null ? null : timeOfReport(ledger, tube, reportedAt);
    if (to === null && tube.reportedAt === null) throw new Refusal('nothing_changed');
    if (tube.reportedAt !== null && !isSameTime(tube.reportedAt, to) && !typed)
      throw alreadyReported(tube, tube.reportedAt);
    const reason = typed ? inField('reason', () => parseReason(typed)) : null;
    report(ledger, tube, to, reason);
  },
});

/** A tube that a colleague has reported meanwhile keeps that time. */
export const reportAllResults = defineCommand({
  shape: v.object({ sampleIds: v.pipe(ids, v.minLength(1)), reportedAt: text, manualEntry }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ sampleIds: [first = ''] }) => first,
  reads(needs, { sampleIds }) {
    for (const id of sampleIds) needs.record('sample', id);
  },
  rule(ledger, { sampleIds, reportedAt }) {
    for (const id of new Set(sampleIds)) {
      const tube = reportable(ledger, id, ledger.context.afterTheFact);
      const isReportedHere = tube.reportedAt && presentSiteOf(tube) === ledger.siteId;
      report(
        ledger,
        tube,
        isReportedHere ? tube.reportedAt : timeOfReport(ledger, tube, reportedAt),
      );
    }
  },
});
