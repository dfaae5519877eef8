// What is really there in the simulation, whatever the records say.
import { withCheckCharacter, type Condition, type Transport } from '@csc/domain';
import type { Phone } from './phone';
import type { Random } from './random';

export const CENTRAL_LAB = 'central-lab';
/** Places from which no bench takes a tube: with the courier, kept aside by a lab, or disposed of. */
export const [ASTRAY, APART, BIN] = ['astray', 'apart', 'bin'];

export interface Person {
  readonly name: string;
  readonly subjectNumber: string;
}

export interface Tube {
  readonly name: string;
  /** Whose specimen it holds. */
  readonly person: Person;
  readonly parent: Tube | null;
  /** A box, the bench of the site with this id, one of the above, or nowhere once it has no label. */
  place: Box | string | null;
  /** The sites that a courier brought it to. */
  readonly reached: string[];
  damage?: Condition;
}

export interface Box {
  readonly shipmentId: string;
  readonly siteId: string;
  readonly toSiteId: string;
  readonly transport: Transport;
  /** The reference on its waybill, and what its senders read there. */
  readonly courierRef: string;
  readonly typedRef: string;
  sendId?: string;
  /** What had been packed when it left, and what was in it on arrival. */
  sentWith?: Tube[];
  arrivedWith?: Tube[];
  isUnpacked?: boolean;
}

export type Thing = Person | Tube;

/** A card in someone's hand or a label on a tube, and the action that gave it to a record. */
export interface Label {
  readonly code: string;
  readonly on: Thing;
  readonly recordId: string;
  readonly actionId: string;
  readonly phone: Phone;
  isOff?: boolean;
}

export const isTube = (thing: Thing): thing is Tube => 'place' in thing;

export class PhysicalWorld {
  readonly people: Person[];
  readonly boxes: Box[] = [];
  readonly labels: Label[] = [];
  private made = 0;

  constructor(
    private readonly random: Random,
    private readonly seed: number,
  ) {
    this.people = [1, 2, 3, 4, 5, 6].map((index) => ({
      name: `person ${index}`,
      subjectNumber: this.subjectNumber(8),
    }));
  }

  /** Few are on offer, so that two people get the same. */
  subjectNumber(choices: number) {
    return `${this.seed}-${this.random.below(choices)}`;
  }

  /** A sheet was printed twice, so a code often repeats one that another phone has just used. */
  codeFromSheet(prefix: string, phone: Phone) {
    const others = this.labels.filter((one) => one.phone !== phone && one.code.startsWith(prefix));
    const repeated = this.random.fraction() < 0.3 && this.random.pick(others.slice(-3));
    return repeated ? repeated.code : withCheckCharacter(`${prefix}${this.seed}X${this.made++}X`);
  }

  fill(person: Person, parent: Tube | null, siteId: string): Tube {
    return { name: `tube ${this.made++}`, person, parent, place: siteId, reached: [] };
  }

  get tubes() {
    return [...new Set(this.labels.map(({ on }) => on))].filter(isTube);
  }

  tubesIn(place: Box | string) {
    return this.tubes.filter((tube) => tube.place === place);
  }

  boxesAt(siteId: string) {
    return this.boxes.filter((box) => box.siteId === siteId && !box.sentWith);
  }

  /** One that has been sent there, and not yet unpacked. */
  boxArrivedAt(siteId: string) {
    return this.boxes.find((box) => box.sentWith && box.toSiteId === siteId && !box.isUnpacked);
  }

  /** Those that went astray from a box which this site has unpacked. */
  tubesDueAt(siteId: string) {
    return this.boxes
      .filter(({ toSiteId, isUnpacked }) => toSiteId === siteId && isUnpacked)
      .flatMap(({ sentWith }) => sentWith.filter(({ place }) => place === ASTRAY));
  }

  /** People can always be called back. */
  isWithinReach(thing: Thing, siteId: string) {
    return !isTube(thing) || [siteId, ...this.boxesAt(siteId)].includes(thing.place);
  }

  /** Oldest first. A tube that was recorded again keeps its old label beside the new one. */
  labelsOn(thing: Thing) {
    return this.labels.filter(({ on, isOff }) => on === thing && !isOff);
  }

  /** The person or tube that a record was made for. */
  thingOf(recordId: string) {
    return this.labels.find((label) => label.recordId === recordId)?.on;
  }

  relabel(old: Label, code: string) {
    this.labels.splice(this.labels.indexOf(old) + 1, 0, { ...old, code });
    this.lose(old.on, old.code);
  }

  /** Two registrations of one person can share a card. */
  lose(thing: Thing, code: string) {
    for (const label of this.labelsOn(thing)) if (label.code === code) label.isOff = true;
  }

  /** A tube with no label left is thrown away. */
  takeOff(label: Label) {
    label.isOff = true;
    if (isTube(label.on) && this.labelsOn(label.on).length === 0) label.on.place = null;
  }
}
