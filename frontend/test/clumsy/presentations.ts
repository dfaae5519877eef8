// The tubes that the app may take. One presentation is good for one use: a label that is still
// lying there afterwards has not been presented again.
import { insist } from './job';
import type { Tally } from './tally';
import { codesIn, type View } from './view';

export class Presentations {
  private unused = new Set<string>();

  constructor(private readonly tally: Tally) {}

  add(code: string): void {
    this.unused.add(code);
  }

  /** False if it was not presented, or that has been used. */
  use(code: string): boolean {
    return this.unused.delete(code);
  }

  keepOnly(onDesk: string[]): void {
    this.unused = new Set(onDesk.filter((code) => this.unused.has(code)));
  }

  /** Choosing a code, or undoing its removal, presents it anew. */
  tapped(name: string, view: View): void {
    if (name === 'Undo') this.add(codesIn(view.line(/^Removed /))[0]);
    if (name.startsWith('Switch to ')) this.add(codesIn(view.line(/ is from subject /))[0]);
    if (!/^(Use )?TUB-\w+$/.test(name)) return;
    this.add(codesIn(name)[0]);
    this.tally.add('questions answered');
  }

  /** Holds a list on screen against the one that the person made, and adds its new rows to that. */
  checkList(listed: string[], made: Set<string>): void {
    for (const code of made) insist(listed.includes(code), `${code} left the list by itself.`);
    for (const code of listed.filter((one) => !made.has(one))) {
      insist(this.use(code), `${code} joined the list, but was not presented for it.`);
      made.add(code);
      this.tally.add('rows added');
    }
  }
}

/** A good tube must join the list, unless the app asks about it or is already asking. */
export function checkTakenOrAsked(code: string, view: View): void {
  const isAnswered = view.control(new RegExp(`^((Remove |Use )?${code}|Scan again|Stay with .*)$`));
  insist(isAnswered, `${code} was presented, and is neither on the list nor asked about.`);
}
