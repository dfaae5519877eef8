// The time, corrected by the server's, in a form that setting the phone's clock cannot abuse.
import {
  CLOCK_TOLERANCE_MINUTES,
  IDLE_LOCK_MS,
  MINUTE_MS,
  timeAt,
  type Time,
  type Zone,
} from '@csc/domain';
import { readJson, type Device } from './device/ports';

const KEY = 'clock';
/** Smaller differences are network delay. */
const JITTER_MS = 2000;
/** A clock that is put right lands this close to the true time. */
const NEAR_MS = 30_000;
export const WRONG_BY_MS = CLOCK_TOLERANCE_MINUTES * MINUTE_MS;
const MOST_FINDINGS = 20;

/** What a contact showed of the spell since the one before, which `contactAt` names. */
export interface ClockFinding {
  readonly contactAt: number;
  /** The server's time less the app's, at the end of the spell. */
  readonly errorMs: number;
  readonly setBackMs: number;
}

/** How a moment stands within such a spell. */
export interface ClockDoubt extends Omit<ClockFinding, 'errorMs'> {
  /** The time that the clock says has passed while the app did not run. */
  readonly aheadMs: number;
}

interface Reading {
  offsetMs: number;
  now: number;
  /** All the time that may have passed: it counts sleep, and so a clock set forward. */
  atMostMs: number;
  /** The server's last word plus the time that surely passed since, while the app ran. */
  confirmedNow: number;
  /** The server's last word plus all the time that may have passed since. */
  latestNow: number;
  contactAt: number;
  /** Since that contact: whether the clock has jumped, and how far it is known to have been set back. */
  hasJumped: boolean;
  setBackMs: number;
  findings: readonly ClockFinding[];
}

const UNCONFIRMED = { contactAt: 0, hasJumped: false, setBackMs: 0, findings: [] };

export class Clock {
  readonly zone: Zone;
  private readonly device: Device;
  private reading: Reading;
  private uptime: number;
  private wasInFront = false;

  constructor(device: Device) {
    const now = device.now();
    this.device = device;
    this.zone = device.zone;
    this.uptime = device.uptime();
    this.reading = {
      ...UNCONFIRMED,
      offsetMs: 0,
      now,
      atMostMs: 0,
      confirmedNow: 0,
      latestNow: now,
    };
  }

  async load(): Promise<void> {
    const saved = await readJson<Reading>(this.device.settings, KEY);
    if (!saved) return;
    this.reading = { ...UNCONFIRMED, ...saved, latestNow: saved.latestNow ?? saved.now };
    this.uptime = this.device.uptime();
  }

  save(): Promise<void> {
    return this.device.settings.setItem(KEY, JSON.stringify(this.read()));
  }

  read(): Readonly<Reading> {
    const last = this.reading;
    const uptime = this.device.uptime();
    const ranMs = Math.max(0, uptime - this.uptime);
    const confirmedNow = last.confirmedNow + ranMs;
    const shown = this.device.now() + last.offsetMs;
    const jumpMs = shown - Math.round(last.now + ranMs);
    const wasSetBack = jumpMs < -JITTER_MS;
    const wasPutRight =
      Math.abs(last.offsetMs) > WRONG_BY_MS && Math.abs(jumpMs - last.offsetMs) < NEAR_MS;
    // A jump forward looks like sleep, and is followed. So is one back, as far as it may undo such a jump.
    const isFollowed = !wasPutRight && !(wasSetBack && shown < confirmedNow - NEAR_MS);
    const ignoredMs = isFollowed ? 0 : jumpMs;
    const now = shown - ignoredMs;
    // Setting the clock hides how long the phone slept, so that counts as idle.
    const passedMs = wasSetBack || wasPutRight ? ranMs + IDLE_LOCK_MS : now - last.now;
    const isInFront = this.device.isInFront();
    // Under the user's eyes that was no sleep, but the network putting the clock right.
    const wasSetForward = jumpMs > JITTER_MS && isInFront && this.wasInFront;
    this.wasInFront = isInFront;
    this.uptime = uptime;
    this.reading = {
      ...last,
      offsetMs: last.offsetMs - ignoredMs,
      now,
      confirmedNow,
      atMostMs: last.atMostMs + passedMs,
      latestNow: last.latestNow + passedMs,
      hasJumped: last.hasJumped || Math.abs(jumpMs) > JITTER_MS,
      setBackMs: last.setBackMs - ((wasSetBack || wasSetForward) && isFollowed ? jumpMs : 0),
    };
    return this.reading;
  }

  learn(serverNow: number): void {
    const last = this.read();
    const { contactAt, setBackMs } = last;
    const errorMs = Math.abs(serverNow - last.now) > JITTER_MS ? serverNow - last.now : 0;
    const wasWrong =
      last.hasJumped && Math.max(Math.abs(errorMs), Math.abs(setBackMs)) > WRONG_BY_MS;
    this.reading = {
      ...UNCONFIRMED,
      offsetMs: last.offsetMs + errorMs,
      now: last.now + errorMs,
      atMostMs: last.atMostMs + Math.max(0, errorMs),
      confirmedNow: serverNow,
      latestNow: serverNow,
      contactAt: serverNow,
      findings: wasWrong
        ? [...last.findings, { contactAt, errorMs, setBackMs }].slice(-MOST_FINDINGS)
        : last.findings,
    };
  }

  /** Null while the app has run without a break since the server last told the time. */
  doubt(): ClockDoubt | null {
    const { hasJumped, contactAt, setBackMs, now, confirmedNow } = this.read();
    return hasJumped ? { contactAt, setBackMs, aheadMs: now - confirmedNow } : null;
  }

  now(): number {
    return this.read().now;
  }

  /** An instant, by default the corrected present, in the phone's zone. */
  time(instant: number = this.now()): Time {
    return timeAt(instant, this.zone(instant));
  }

  stamp(): { deviceTime: Time; clockOffsetMs: number } {
    const { now, offsetMs } = this.read();
    return { deviceTime: timeAt(now - offsetMs, this.zone(now)), clockOffsetMs: offsetMs };
  }
}
