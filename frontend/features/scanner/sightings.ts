// The camera reports a code many times a second. This turns that into one result a presentation.
import { attempt, codeKey, parseCode } from '@csc/domain';

/** A code that is not seen for this long has left the view, and counts anew when it returns. */
export const LEAVES_AFTER_MS = 1500;
/** A camera takes a while to start and to see what is still lying in front of it. */
const CAMERA_START_MS = 4000;

function keyOf(raw: string): string {
  const code = attempt(() => parseCode(raw));
  return typeof code === 'string' ? codeKey(code) : raw;
}

export class Sightings {
  private readonly inViewUntil = new Map<string, number>();
  private readonly carried: Set<string>;

  /** `carried` were dealt with a step earlier, and may still be in view. */
  constructor(carried: readonly string[]) {
    this.carried = new Set(carried.map(keyOf));
  }

  /** Nothing could be seen to leave while the camera was off, as it is behind the lock. */
  cameraStarted(now: number): void {
    for (const key of this.carried) this.inViewUntil.set(key, now + CAMERA_START_MS);
  }

  /** True for a carried code that has not been out of view since. */
  isCarried(raw: string): boolean {
    return this.carried.has(keyOf(raw));
  }

  /** True the first time that a code comes into view. */
  isNew(raw: string, now: number): boolean {
    const key = keyOf(raw);
    const wasInView = now < (this.inViewUntil.get(key) ?? -Infinity);
    this.inViewUntil.set(key, now + LEAVES_AFTER_MS);
    if (!wasInView) this.carried.delete(key);
    return !wasInView;
  }

  forget(raws: readonly string[]): void {
    for (const raw of raws) this.inViewUntil.delete(keyOf(raw));
  }
}
