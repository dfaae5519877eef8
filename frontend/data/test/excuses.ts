// The only ways in which a record may differ from the truth: those that no phone could know of.
import { codeKey, codeKeysOf, type Sample } from '@csc/domain';
import type { Phone } from './phone';
import {
  isTube,
  type Box,
  type Label,
  type PhysicalWorld,
  type Thing,
  type Tube,
} from './physical';

export type Excuse =
  /** The user scanned the card of someone who was not in the chair. */
  | 'wrongCard'
  /** Two people had cards with one code, and the phone knew of only the other. */
  | 'twinCard'
  /** Two tubes had labels with one code, and the phone knew of only the other. */
  | 'twinTube'
  /** The tube went in or out on another phone, whose work was unsent, refused or lost when the box left. */
  | 'packedElsewhere'
  /** The same on any phone, when a send that had gone unanswered reached the server after all. */
  | 'lateSend';

const PACKINGS = `select id, record_id, resolved_by from outbox where name in ('shipment.add', 'shipment.remove')`;

export class Excuses {
  private readonly records: { id: string; excuse: Excuse }[] = [];
  private readonly packings: { box: Box; tube: Tube; excuse: Excuse }[] = [];
  private readonly mistakenForDisposed = new Set<Thing>();

  constructor(private readonly world: PhysicalWorld) {}

  /** Why a phone may have taken a label for the given record, which is another thing's. */
  async forMisreading(phone: Phone, label: Label, recordId: string): Promise<Excuse | undefined> {
    const sameCode = this.world.labels.filter(({ code }) => code === label.code);
    const twin = sameCode.find((one) => one.recordId === recordId);
    if (!twin || (await wasToldIsTaken(phone, twin))) return;
    for (const own of sameCode.filter(({ on, isOff }) => on === label.on && !isOff))
      if (await knowsOf(phone, own)) return;
    return isTube(label.on) ? 'twinTube' : 'twinCard';
  }

  grantRecord(id: string, ...excuses: (Excuse | undefined)[]) {
    for (const excuse of excuses.filter(Boolean)) this.records.push({ id, excuse });
  }

  grantPacking(box: Box, tubes: Tube[], excuse: Excuse) {
    for (const tube of tubes) this.packings.push({ box, tube, excuse });
  }

  /** Its twin was disposed of under its record. */
  grantDisposal(tube: Thing) {
    this.mistakenForDisposed.add(tube);
  }

  coversDisposal({ id, replacesSampleId }: Sample, samples: Sample[]) {
    const isOnTwin = replacesSampleId && this.ofRecord(id, samples).includes('twinTube');
    return isOnTwin || this.mistakenForDisposed.has(this.world.thingOf(id));
  }

  /** `settled` are the operations that the server has accepted. */
  grantUnsettledPacking(box: Box, phones: Phone[], settled: Set<unknown>, excuse: Excuse) {
    const tubes = phones
      .flatMap((phone) => phone.onDisk(PACKINGS))
      .filter(({ id, resolved_by }) => !settled.has(id) && !settled.has(resolved_by))
      .map(({ record_id }) => this.world.thingOf(String(record_id)) as Tube);
    this.grantPacking(box, tubes, excuse);
  }

  /** Aliquots inherit their parent's. Recording again mends a wrong card, but not a wrong tube. */
  ofRecord(id: string | null, samples: Sample[]): Excuse[] {
    const record = samples.find((sample) => sample.id === id);
    if (!record) return [];
    return [
      ...this.records.filter((granted) => granted.id === id).map(({ excuse }) => excuse),
      ...this.ofRecord(record.parentSampleId, samples),
      ...this.ofRecord(record.replacesSampleId, samples).filter((one) => one === 'twinTube'),
    ];
  }

  ofPacking(box: Box, tube: Tube) {
    return this.packings.find((granted) => granted.box === box && granted.tube === tube)?.excuse;
  }
}

async function knowsOf(phone: Phone, label: Label) {
  if (label.phone === phone) return true;
  const entity = isTube(label.on) ? 'sample' : 'subject';
  const shown = await phone.shown(entity, label.recordId);
  return (
    shown !== null &&
    shown.sync !== 'setAside' &&
    codeKeysOf({ entity, record: shown.record }).includes(codeKey(label.code))
  );
}

async function wasToldIsTaken(phone: Phone, { actionId, code }: Label) {
  const item = (await phone.outbox()).find(({ id }) => id === actionId);
  return item?.lastError?.code === 'code_taken' && item.lastError.values?.code === code;
}
