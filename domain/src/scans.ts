// What a scanned or typed code means to a site. Screens and commands use the same judges.
import { codeKey, labelOf, parseCode } from './codes';
import { audienceOf } from './records';
import type { Actor, Entity, Records, Sample, Shipment, Study, Subject, Tagged } from './records';
import { Refusal } from './refusals';
import { checkAction } from './tube-actions';
import { NOUNS, type World } from './world';

export interface View {
  readonly world: World;
  readonly siteId: string;
}

/** Accepts a raw code or throws its refusal. */
export type ScanJudge<T> = (view: View, raw: string) => T;

function checkKind(found: Entity, expected: Entity): void {
  if (found !== expected) {
    throw new Refusal(`code_is_${NOUNS[found]}`, { expected: NOUNS[expected] });
  }
}

function nameOf(owner: Tagged, siteId: string): string {
  if (!audienceOf(owner).includes(siteId)) return 'a record at another site';
  const { entity, record } = owner;
  if (entity === 'subject') return `subject ${record.subjectNumber}`;
  if (entity === 'shipment') return `shipment ${record.qrCode}`;
  return `tube ${record.tubeQr} of subject ${record.subjectNumber}`;
}

/** A code that no record has, for a new record; of the given study, if there is one. */
export function asUnusedCode(
  entity: Entity,
  studyId?: string,
): ScanJudge<{ code: string; study: Study | null }> {
  return ({ world, siteId }, raw) => {
    const code = parseCode(raw);
    const { studies } = world.reference;
    const label = labelOf(code, studies);
    if (label) checkKind(label.entity, entity);
    if (label?.study && studyId !== undefined && label.study.id !== studyId) {
      const wanted = studies.find(({ id }) => id === studyId);
      if (!wanted) throw new Refusal('unknown_study');
      const prefix = entity === 'subject' ? wanted.subjectQrPrefix : wanted.tubeQrPrefix;
      throw new Refusal('code_other_study', { study: label.study.code, prefix });
    }
    const owner = world.ownerOf(code);
    if (owner) throw new Refusal('code_taken', { owner: nameOf(owner, siteId) });
    if (!label) throw new Refusal('code_unknown_prefix', { code });
    return { code, study: label.study };
  };
}

function findRecord({ world, siteId }: View, raw: string, expected?: Entity): Tagged {
  const code = parseCode(raw);
  const owner = world.ownerOf(code);
  const entity = owner?.entity ?? labelOf(code, world.reference.studies)?.entity;
  if (!entity) throw new Refusal('code_unknown_prefix', { code });
  if (expected) checkKind(entity, expected);
  if (!owner || !audienceOf(owner).includes(siteId)) {
    throw new Refusal(`${NOUNS[entity]}_unknown`, { code });
  }
  // A lost card may now be in someone else's hands.
  if (owner.entity === 'subject' && codeKey(owner.record.qrCode) !== codeKey(code)) {
    throw new Refusal('code_replaced', { subject: owner.record.subjectNumber });
  }
  return owner;
}

/** Whichever record the code belongs to. */
export const asAnyRecord: ScanJudge<Tagged> = (view, raw) => findRecord(view, raw);

export function asRecord<E extends Entity>(entity: E): ScanJudge<Records[E]> {
  return (view, raw) => findRecord(view, raw, entity).record as Records[E];
}

export function checkActive(subject: Subject): Subject {
  if (subject.status === 'Active') return subject;
  throw new Refusal('subject_withdrawn', { subject: subject.subjectNumber });
}

export const asActiveSubject: ScanJudge<Subject> = (view, raw) =>
  checkActive(asRecord('subject')(view, raw));

export function asParent(actor: Actor): ScanJudge<Sample> {
  return (view, raw) => {
    const tube = asRecord('sample')(view, raw);
    checkAction('prepare', tube, actor, view.world.reference);
    return tube;
  };
}

/** A new tube for a preparation that already lists these codes. */
export function asChildOf(parent: Sample, listed: readonly string[]): ScanJudge<string> {
  return (view, raw) => {
    const { code } = asUnusedCode('sample', parent.studyId)(view, raw);
    if (listed.map(codeKey).includes(codeKey(code))) throw new Refusal('code_repeated', { code });
    return code;
  };
}

export function asTubeToPack(shipmentId: string, actor: Actor): ScanJudge<Sample> {
  return (view, raw) => {
    const tube = asRecord('sample')(view, raw);
    if (tube.shipmentId === shipmentId) throw new Refusal('code_repeated', { code: tube.tubeQr });
    checkAction('ship', tube, actor, view.world.reference);
    return tube;
  };
}

/** Null when this user can receive the shipment now. */
export function whyNotReceive({ toSiteId, status }: Shipment, actor: Actor): Refusal | null {
  if (actor.role !== 'lab_tech' || actor.siteId !== toSiteId)
    return new Refusal('destination_only');
  return status === 'Sent' ? null : new Refusal('shipment_not_sent', { status });
}

export function asIncomingShipment(actor: Actor): ScanJudge<Shipment> {
  return (view, raw) => {
    const shipment = asRecord('shipment')(view, raw);
    const refusal = whyNotReceive(shipment, actor);
    if (refusal) throw refusal;
    return shipment;
  };
}
