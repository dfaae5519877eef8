// The camera reports a code many times a second. This turns that into one result a presentation.
import { attempt, codeKey, tidyCode } from '@csc/domain';

/** A code that is not seen for this long has left the view, and counts anew when it returns. */
const LEAVES_AFTER_MS = 1500;
/** A camera takes a while to start and to see what is still lying in front of it. */
const CAMERA_START_MS = 4000;

export function keyOf(raw: string): string {
  const code = attempt(() => tidyCode(raw));
  return typeof code === 'string' ? codeKey(code) : raw;
}

/** What one run of the camera has seen. */
export class Sightings {
  private readonly seenAt = new Map<string, number>();
  private readonly carried: Set<string>;
  private readonly startedAt: number;

  /** `carried` were dealt with earlier, and nothing could be seen to leave while the camera was off. */
  constructor(carried: readonly string[], now: number) {
    this.carried = new Set(carried.map(keyOf));
    this.startedAt = now;
  }

  /** A lingering code is one that may have lain there all along, rather than been shown. */
  see(raw: string, now: number): 'shown' | 'lingering' | 'again' {
    const key = keyOf(raw);
    const wasInView = this.wasSeenSince(raw, now - LEAVES_AFTER_MS);
    this.seenAt.set(key, now);
    if (wasInView) return 'again';
    return this.carried.has(key) && now < this.startedAt + CAMERA_START_MS ? 'lingering' : 'shown';
  }

  /** False only if the camera has looked for longer than a hand would cover it. */
  mayBeInView(raw: string, now: number): boolean {
    return now < this.startedAt + CAMERA_START_MS || this.wasSeenSince(raw, now - CAMERA_START_MS);
  }

  wasSeenSince(raw: string, instant: number): boolean {
    return (this.seenAt.get(keyOf(raw)) ?? -Infinity) > instant;
  }

  seenSince(instant: number): string[] {
    return [...this.seenAt].flatMap(([key, at]) => (at >= instant ? key : []));
  }

  forget(raws: readonly string[]): void {
    for (const raw of raws) this.seenAt.delete(keyOf(raw));
  }
}

export function isAmong(code: string, codes: readonly string[]): boolean {
  return codes.map(keyOf).includes(keyOf(code));
}
