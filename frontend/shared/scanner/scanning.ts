// Turns what the camera sees and what is typed into verdicts, one at a time.
import { IDLE_LOCK_MS, Refusal, type RefusalCode, type ScanRule } from '@csc/domain';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Queue } from '@/data/queue';
import type { Access } from '@/data/session/access';
import { isUnknown, type SiteData } from '@/data/site';
import { vibrateAccepted, vibrateRefused } from './feedback';
import { keyOf, Sightings } from './sightings';
import { usedCodesOf } from './usedCodes';

/** How long codes count as seen at once. Android reports one code a frame, so it needs several. */
const TOGETHER_MS = Platform.OS === 'android' ? 200 : 10;
/** Long enough to lower a label and tap, and too short to stand for the next one. */
const OFFERED_FOR_MS = 3500;

const WRONG_KIND: readonly RefusalCode[] = ['code_is_subject', 'code_is_tube', 'code_is_shipment'];
/** A neighbour refused for one of these is plainly not the label that the user means. */
const BYSTANDERS: readonly RefusalCode[] = [
  ...WRONG_KIND,
  'code_malformed',
  'code_unknown_prefix',
  'code_taken',
  'code_repeated',
  'code_checked',
  'code_not_courier',
];

export interface Scan {
  /** In its clean form, if it has one. */
  readonly code: string;
  readonly typed: boolean;
}

export interface ScannerRules<T> {
  rule: ScanRule<T>;
  /** Gets the text as it was read when `rule` has refused it, and may know better. */
  lookUp?: (raw: string, refusal: Refusal) => Promise<T | Refusal>;
  /** May throw, and the code is then shown as refused. `beside` were in view with it. */
  onAccept: (value: T, scan: Scan, beside: string[]) => void | Promise<void>;
  /**
   * Hears of every refused code, even while a question is open. Return true to take over: a code
   * seen beside this one then needs a tap.
   */
  onRefuse?: (refusal: Refusal, scan: Scan) => boolean | Promise<boolean>;
  /** Codes from the step before. One that is in view as the camera starts is offered, not taken. */
  carried?: readonly string[];
  /** Carries every code that a scanner of this job has taken, until a camera has seen it leave. */
  job?: string;
  /** True for what the camera only ever offers, such as a tube that was taken off the list. */
  needsTap?: (value: T, code: string) => boolean | Promise<boolean>;
  /** True for what may be taken along with others in view, with no question which was meant. */
  isTakenWithOthers?: (value: T) => boolean;
  /** The draft or refused item that the code is for. */
  workId?: string;
  /** Syncs and looks again before calling a code unknown. */
  looksAgain?: boolean;
  /** The job is asking something, so no code is accepted. */
  isPaused?: boolean;
}

export type Outcome =
  | { readonly kind: 'accepted' | 'asking'; readonly scan: Scan }
  | {
      readonly kind: 'refused';
      readonly scan: Scan;
      readonly error: unknown;
      readonly wasOffline?: boolean;
    }
  | { readonly kind: 'several'; readonly codes: readonly string[] };

export interface ScanningState {
  readonly outcome: Outcome | null;
  /** A code that is merely in view: offered for a tap, or else passed over for this reason. */
  readonly inView: { readonly code: string; readonly refusal: Refusal | null } | null;
}

interface Reading {
  readonly raw: string;
  readonly how: 'shown' | 'lingering' | 'chosen' | 'typed';
  /** Other codes that were seen since then count as beside it. */
  readonly since: number;
}

const codesIn = (outcome: Outcome): readonly string[] =>
  'codes' in outcome ? outcome.codes : [outcome.scan.code];

export class Scanning<T> {
  readonly state: StoreApi<ScanningState> = createStore<ScanningState>(() => ({
    outcome: null,
    inView: null,
  }));
  private rules: ScannerRules<T> | null = null;
  private readonly access: Access;
  private readonly site: SiteData;
  private readonly queue = new Queue();
  private sightings = new Sightings([], 0);
  private readonly gathered: Reading[] = [];
  /** Seen while a question was open, and to be judged once it is answered. */
  private readonly skipped: string[] = [];
  /** A hand that hides a label for a while has not shown it again. */
  private readonly offered = new Set<string>();

  constructor(access: Access, site: SiteData) {
    this.access = access;
    this.site = site;
  }

  /** Null once the scanner has left the screen. */
  follow(rules: ScannerRules<T> | null): void {
    this.rules = rules;
    if (rules && !this.isPaused()) this.sightings.forget(this.skipped.splice(0));
  }

  /** Gives what to call when the camera stops. */
  readonly cameraStarted = (): (() => void) => {
    const { clock } = this.access;
    const used = usedCodesOf(this.site, this.rules?.job);
    const sightings = new Sightings([...(this.rules?.carried ?? []), ...used], clock.now());
    this.sightings = sightings;
    this.state.setState({ inView: null });
    return () => {
      for (const code of used) if (!sightings.mayBeInView(code, clock.now())) used.delete(code);
    };
  };

  readonly see = (raw: string): void => {
    const now = this.access.clock.now();
    const how = this.sightings.see(raw, now);
    if (how === 'again' || this.gathered.push({ raw, how, since: now - TOGETHER_MS }) > 1) return;
    setTimeout(() => void this.handle(this.gathered.splice(0)), TOGETHER_MS);
  };

  /** Judges one code that the user typed or chose. */
  submit(raw: string, how: 'typed' | 'chosen'): Promise<Outcome | null> {
    return this.handle([{ raw, how, since: this.access.clock.now() - OFFERED_FOR_MS }]);
  }

  scanAgain(): void {
    const { outcome } = this.state.getState();
    if (outcome) this.sightings.forget(codesIn(outcome));
    this.state.setState({ outcome: null });
  }

  forgetIfGone(): void {
    const { inView } = this.state.getState();
    const since = this.access.clock.now() - OFFERED_FOR_MS;
    if (inView && !this.sightings.wasSeenSince(inView.code, since))
      this.state.setState({ inView: null });
  }

  private isPaused(): boolean {
    return Boolean(this.rules?.isPaused) || this.state.getState().outcome?.kind === 'several';
  }

  private handle(readings: Reading[], hasSynced = false): Promise<Outcome | null> {
    const { access } = this;
    return this.queue.run(async () => {
      // Locks the app if that is overdue.
      if (access.idleMs() >= IDLE_LOCK_MS) access.touch();
      if (!this.rules || access.state.getState().phase !== 'active') return null;
      const [{ raw, how }] = readings as [Reading];
      const outcome = await this.decideAmong(readings, this.rules, hasSynced).catch(
        (error): Outcome => ({
          kind: 'refused',
          scan: { code: raw, typed: how === 'typed' },
          error,
        }),
      );
      if (outcome === undefined) return null;
      if (outcome?.kind === 'accepted') {
        // This is work, even with no hand on the screen. A stray label in view is not.
        access.touch();
        vibrateAccepted();
        this.offered.delete(keyOf(outcome.scan.code));
        this.state.setState({ inView: null });
      } else if (outcome?.kind === 'asking') void this.lookAgain(outcome);
      else vibrateRefused();
      this.state.setState({ outcome });
      return outcome;
    });
  }

  /** Null when the job took over, and undefined when nothing was meant. */
  private async decideAmong(
    readings: Reading[],
    { rule, lookUp, workId, looksAgain }: ScannerRules<T>,
    hasSynced: boolean,
  ): Promise<Outcome | null | undefined> {
    const { site } = this;
    const judged = await Promise.all(
      readings.map(async ({ raw, how }) => {
        const typed = how === 'typed';
        const scan = { code: await site.spell(raw, typed), typed };
        const value = await site.scan(scan.code, rule, workId);
        return {
          scan,
          how,
          value: value instanceof Refusal && lookUp ? await lookUp(raw, value) : value,
        };
      }),
    );
    for (const { scan, value } of judged) {
      if (!(value instanceof Refusal) || !(await this.rules?.onRefuse?.(value, scan))) continue;
      for (const beside of judged.filter((one) => !(one.value instanceof Refusal))) {
        this.skipped.push(beside.scan.code);
        this.offered.add(keyOf(beside.scan.code));
      }
      return null;
    }

    const good: { scan: Scan; value: T }[] = [];
    const bad: { scan: Scan; error: Refusal }[] = [];
    for (const { scan, how, value } of judged) {
      const { code } = scan;
      const isSeen = how === 'shown' || how === 'lingering';
      if (isSeen ? this.isPaused() : this.rules?.isPaused) this.skipped.push(code);
      else if (value instanceof Refusal) {
        if (how !== 'lingering') bad.push({ scan, error: value });
        else if (!WRONG_KIND.includes(value.code))
          this.state.setState({ inView: { code, refusal: value } });
      } else if (
        isSeen &&
        (how === 'lingering' ||
          this.offered.has(keyOf(code)) ||
          (await this.rules?.needsTap?.(value, code)))
      ) {
        this.offered.add(keyOf(code));
        // What was said of it before no longer holds.
        this.state.setState(({ outcome }) => ({
          inView: { code, refusal: null },
          outcome: outcome && codesIn(outcome).includes(code) ? null : outcome,
        }));
      } else good.push({ scan, value });
    }

    const [first] = good;
    if (!first) {
      const [refused] = bad;
      if (!refused || !looksAgain || !isUnknown(refused.error, site.reference))
        return refused && { kind: 'refused', ...refused };
      const wasOffline = site.sync.status.getState().problem !== null;
      return hasSynced
        ? { kind: 'refused', ...refused, wasOffline }
        : { kind: 'asking', scan: refused.scan };
    }
    const rivals = [...good, ...bad.filter(({ error }) => !BYSTANDERS.includes(error.code))];
    const areAllMeant =
      rivals.length === good.length &&
      good.every(({ value }) => this.rules?.isTakenWithOthers?.(value));
    if (rivals.length > 1 && !areAllMeant)
      return { kind: 'several', codes: rivals.map(({ scan }) => scan.code) };
    if (!this.rules) return undefined;
    try {
      const { outcome } = this.state.getState();
      const seen = [
        ...this.sightings.seenSince(readings[0]?.since ?? Infinity),
        ...(outcome?.kind === 'several' ? outcome.codes : []),
      ];
      const { job, onAccept } = this.rules;
      for (const { value, scan } of good) {
        const beside = seen.filter((code) => keyOf(code) !== keyOf(scan.code));
        usedCodesOf(site, job).add(scan.code);
        await onAccept(value, scan, beside);
      }
      return { kind: 'accepted', scan: first.scan };
    } catch (error) {
      return { kind: 'refused', scan: first.scan, error };
    }
  }

  /** Scanning goes on meanwhile, and any later code ends the search. */
  private async lookAgain(asking: Outcome & { scan: Scan }): Promise<void> {
    await this.site.sync.run();
    const { code, typed } = asking.scan;
    if (this.state.getState().outcome === asking)
      await this.handle([{ raw: code, how: typed ? 'typed' : 'chosen', since: Infinity }], true);
  }
}
