// What the person's three jobs have in common.
import { withCheckCharacter } from '@csc/domain';
import type { Intent } from './desk';
import type { Hands } from './hands';
import type { View } from './view';

/** A weight, and what is done. */
export type Move = readonly [number, () => unknown];

/** How likely the person is to tap each control. The first match counts. */
export type Leanings = readonly (readonly [RegExp, number])[];

export interface Job {
  /** Who may sign in to do it. */
  readonly mailboxes: string[];
  /** The control on Home that leads to it. */
  readonly tile: RegExp;
  /** Runs before the phone first syncs. */
  setUp(colleague): Promise<void>;
  isOnScreen(view: View): boolean;
  leanings(view: View): Leanings;
  /** The label or card that the person reaches for, and how keen they are to show one now. */
  nextCode(view: View): string;
  urgeToShow(view: View): number;
  /** Moves that only this job has. */
  chores?(view: View, hands: Hands): Move[];
  /** Gives the words for the story. */
  colleagueActs(colleague): Promise<string>;

  /** A code reached the app: the camera first saw it, or the Code field was sent with it. */
  presented(code: string, intent: Intent): void;
  /** A tap that the person meant. A second, bouncing tap is not told. */
  tapped(name: string, view: View): void;
  /** Throws if the app has departed from what happened. */
  check(view: View, onDesk: string[]): void;
  /** Throws if the app has passed over this code, which it was just shown, without a word. */
  checkAnswered(code: string, view: View): void;
  /** The same for the server's records, once everything has synced. */
  checkRecords(): void;
}

/** The same in every run, and easy to follow in a story. */
export const codeOf = (prefix: string, number: number) =>
  withCheckCharacter(prefix + String(number).padStart(6, '0'));

export function insist(isTrue: unknown, fault: string): void {
  if (!isTrue) throw new Error(fault);
}
