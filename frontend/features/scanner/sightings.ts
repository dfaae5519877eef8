// The camera reports a code many times a second. This turns that into one result a presentation.
import { attempt, codeKey, parseCode } from '@csc/domain';

/** A code that is not seen for this long has left the view, and counts anew when it returns. */
const LEAVES_AFTER_MS = 1500;
/** A camera takes a while to start and to see what is still lying in front of it. */
const CAMERA_START_MS = 4000;

function keyOf(raw: string): string {
  const code = attempt(() => parseCode(raw));
  return typeof code === 'string' ? codeKey(code) : raw;
}

export class Sightings {
  private readonly inViewUntil = new Map<string, number>();

  /** `carried` were dealt with a step earlier, and may still be in view. */
  constructor(carried: readonly string[], now: number) {
    for (const code of carried) this.inViewUntil.set(keyOf(code), now + CAMERA_START_MS);
  }

  /** True the first time that a code comes into view. */
  isNew(raw: string, now: number): boolean {
    const key = keyOf(raw);
    const wasInView = now < (this.inViewUntil.get(key) ?? -Infinity);
    this.inViewUntil.set(key, now + LEAVES_AFTER_MS);
    return !wasInView;
  }

  forget(raws: readonly string[]): void {
    for (const raw of raws) this.inViewUntil.delete(keyOf(raw));
  }
}
