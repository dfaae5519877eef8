// Who is in the chair, and so whose sample went into each tube.
import { announcements } from '../device';
import type { Intent } from './desk';

export interface Person {
  /** The newest last. */
  readonly cards: string[];
  readonly numbers: string[];
  subjectId?: string;
}

export class Chair {
  /**
   * The person last shown or answered for. After them come those whose cards have since been put
   * down unmeant, which no camera can tell from being shown.
   */
  private sitters: Person[] = [];
  private readonly drawnFrom = new Map<string, Person[]>();
  private heard = 0;

  cardSeen(person: Person, intent: Intent): void {
    this.noteScans();
    this.sitters = intent === 'left' ? [...this.sitters, person] : [person];
  }

  answered(person: Person): void {
    this.cardSeen(person, 'shown');
  }

  /** The person dropped this label, so it may go on anyone's tube. */
  release(label: string): void {
    this.noteScans();
    this.drawnFrom.delete(label);
  }

  donorsOf(label: string): Person[] {
    this.noteScans();
    return this.drawnFrom.get(label) ?? [];
  }

  /** A tube is filled when its label is first accepted, however much later it is saved. */
  private noteScans(): void {
    for (const words of announcements.slice(this.heard)) {
      const [, label] = /^Accepted\. (TUB-\w+)$/.exec(words) ?? [];
      if (label && !this.drawnFrom.has(label)) this.drawnFrom.set(label, this.sitters);
    }
    this.heard = announcements.length;
  }
}
