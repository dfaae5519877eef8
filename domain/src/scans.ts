// What a scanned or typed code means to a site. Screens and commands use the same rules.
import { codeKey, labelOf, parseCode, respell, tidyCode, type Label } from './codes';
import { audienceOf, KINDS, type Entity, type Records, type Tagged } from './entities';
import type { Actor, Sample, Shipment, Study, Subject } from './records';
import { Refusal } from './refusals';
import { checkAction } from './tube-actions';
import type { World } from './world';

export interface View {
  readonly world: World;
  readonly siteId: string;
  /** What only a phone knows of the scanned code. */
  readonly local?: {
    /** It stops a scan that would otherwise go on, as a code that two records claim must. */
    readonly obstacle: Refusal | null;
    readonly setAside: Tagged | undefined;
  };
}

/** Accepts a raw code or throws its refusal. */
export type ScanRule<T> = (view: View, raw: string) => T;

function checkKind(found: Entity, expected: Entity): void {
  if (found !== expected) {
    throw new Refusal(`code_is_${KINDS[found].noun}`, { expected: KINDS[expected].noun });
  }
}

/** A stranger's label is called that, although its last character is wrong by our rule too. */
function readLabel({ world }: View, raw: string): { code: string; label?: Label; owner?: Tagged } {
  const code = tidyCode(raw);
  const [label, owner] = [labelOf(code, world.reference.studies), world.ownerOf(code)];
  if (!label && !owner) throw new Refusal('code_unknown_prefix', { code });
  parseCode(code);
  return {
    code: label && !code.startsWith(label.prefix) ? respell(code, label) : code,
    label,
    owner,
  };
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
): ScanRule<{ code: string; study: Study | null }> {
  return (view, raw) => {
    const { code, label, owner } = readLabel(view, raw);
    const { studies } = view.world.reference;
    if (label) checkKind(label.entity, entity);
    if (label?.study && studyId !== undefined && label.study.id !== studyId) {
      const wanted = studies.find(({ id }) => id === studyId);
      if (!wanted) throw new Refusal('unknown_study');
      const prefix = entity === 'subject' ? wanted.subjectQrPrefix : wanted.tubeQrPrefix;
      throw new Refusal('code_other_study', { study: label.study.code, prefix });
    }
    if (view.local?.obstacle) throw view.local.obstacle;
    if (owner) throw new Refusal('code_taken', { code, owner: nameOf(owner, view.siteId) });
    return { code, study: label?.study ?? null };
  };
}

function findRecord(view: View, raw: string, expected?: Entity): Tagged {
  const { siteId, local } = view;
  const { code, label, owner } = readLabel(view, raw);
  const { entity } = (owner ?? label) as Pick<Label, 'entity'>;
  if (expected) checkKind(entity, expected);
  if (local?.obstacle) throw local.obstacle;
  if (!owner && local?.setAside) {
    if (!expected) return local.setAside;
    throw new Refusal(entity === 'subject' ? 'card_set_aside' : 'tube_set_aside', { code });
  }
  if (!owner || !audienceOf(owner).includes(siteId)) {
    throw new Refusal(`${KINDS[entity].noun}_unknown`, { code });
  }
  // A lost card may now be in someone else's hands.
  if (owner.entity === 'subject' && codeKey(owner.record.qrCode) !== codeKey(code)) {
    throw new Refusal('code_replaced', { subject: owner.record.subjectNumber });
  }
  return owner;
}

/** Whichever record the code belongs to. */
export const asAnyRecord: ScanRule<Tagged> = (view, raw) => findRecord(view, raw);

export function asRecord<E extends Entity>(entity: E): ScanRule<Records[E]> {
  return (view, raw) => findRecord(view, raw, entity).record as Records[E];
}

export function checkActive(subject: Subject): Subject {
  if (subject.status === 'Active') return subject;
  throw new Refusal('subject_withdrawn', { subject: subject.subjectNumber });
}

export const asActiveSubject: ScanRule<Subject> = (view, raw) =>
  checkActive(asRecord('subject')(view, raw));

export function asParent(actor: Actor): ScanRule<Sample> {
  return (view, raw) => {
    const tube = asRecord('sample')(view, raw);
    checkAction('prepare', tube, actor, view.world.reference);
    return tube;
  };
}

/** A new tube for a preparation that already lists these codes. */
export function asChildOf(parent: Sample, listed: readonly string[]): ScanRule<string> {
  return (view, raw) => {
    const { code } = asUnusedCode('sample', parent.studyId)(view, raw);
    if (listed.map(codeKey).includes(codeKey(code))) throw new Refusal('code_repeated', { code });
    return code;
  };
}

export function asTubeToPack(shipmentId: string, actor: Actor): ScanRule<Sample> {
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

export function asIncomingShipment(actor: Actor): ScanRule<Shipment> {
  return (view, raw) => {
    const shipment = asRecord('shipment')(view, raw);
    const refusal = whyNotReceive(shipment, actor);
    if (refusal) throw refusal;
    return shipment;
  };
}

/** Whatever a lab finds in a box, another lab's label included, unless it has that already. */
export function asTubeInBox(wasSeen: (code: string) => boolean): ScanRule<string> {
  return ({ world }, raw) => {
    const code = tidyCode(raw);
    const label = labelOf(code, world.reference.studies);
    if (label) checkKind(label.entity, 'sample');
    if (label) parseCode(code);
    if (wasSeen(code)) throw new Refusal('code_checked', { code });
    return code;
  };
}
