// The time, corrected by the server's, in a form that setting the phone's clock cannot abuse.
import { IDLE_LOCK_MS, timeAt, type Time, type Zone } from '@csc/domain';
import { readJson, type Device } from './device/ports';

const KEY = 'clock';
/** Smaller differences are network delay. */
const JITTER_MS = 2000;

interface Reading {
  offsetMs: number;
  now: number;
  /** All the time that may have passed: it counts sleep, and so a clock set forward. */
  atMostMs: number;
  /** The time that surely passed, while the app ran. */
  atLeastMs: number;
  /** The server's last word plus the time that surely passed since. */
  confirmedNow: number;
}

export class Clock {
  readonly zone: Zone;
  private readonly device: Device;
  private reading: Reading = { offsetMs: 0, now: 0, atMostMs: 0, atLeastMs: 0, confirmedNow: 0 };
  private uptime: number;

  constructor(device: Device) {
    this.device = device;
    this.zone = device.zone;
    this.uptime = device.uptime();
    this.reading.now = device.now();
  }

  async load(): Promise<void> {
    const saved = await readJson<Reading>(this.device.settings, KEY);
    if (!saved) return;
    this.reading = saved;
    this.uptime = this.device.uptime();
  }

  save(): Promise<void> {
    return this.device.settings.setItem(KEY, JSON.stringify(this.read()));
  }

  read(): Readonly<Reading> {
    const last = this.reading;
    const uptime = this.device.uptime();
    const ranMs = Math.max(0, uptime - this.uptime);
    const deviceNow = this.device.now();
    const earliest = Math.round(last.now + ranMs);
    const wasSetBack = deviceNow + last.offsetMs < earliest - JITTER_MS;
    const offsetMs = wasSetBack ? earliest - deviceNow : last.offsetMs;
    const now = deviceNow + offsetMs;
    this.uptime = uptime;
    this.reading = {
      offsetMs,
      now,
      // Setting it back hides how long the phone slept, so that counts as idle.
      atMostMs: last.atMostMs + now - last.now + (wasSetBack ? IDLE_LOCK_MS : 0),
      atLeastMs: last.atLeastMs + ranMs,
      confirmedNow: last.confirmedNow + ranMs,
    };
    return this.reading;
  }

  learn(serverNow: number): void {
    const last = this.read();
    const error = Math.abs(serverNow - last.now) > JITTER_MS ? serverNow - last.now : 0;
    this.reading = {
      ...last,
      offsetMs: last.offsetMs + error,
      now: last.now + error,
      atMostMs: last.atMostMs + Math.max(0, error),
      confirmedNow: serverNow,
    };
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
