// What lies in front of the camera. It is reported frame after frame, for as long as it lies there.
import { Platform } from 'react-native';
import { pass } from '../app';
import { camera } from '../device';

/** What is `left` was only put down. The rest is meant for the app. */
export type Intent = 'shown' | 'typed' | 'left';

interface Label {
  readonly code: string;
  intent: Intent;
  /** The job's own camera has yet to see it. */
  isUnseen: boolean;
  coveredUntil: number;
}

/** Told of a label once, as it is first seen. Returns false if that was not by the job's camera. */
type Witness = (code: string, intent: Intent) => boolean;

const STILL_FRAME_MS = 1000;
const SETTLES_WITHIN_MS = 1000;

export class Desk {
  private labels: Label[] = [];
  private frames = 0;
  private readonly readsOneCode = Platform.OS === 'android';

  constructor(private readonly witness: Witness) {}

  get codes(): string[] {
    return this.labels.map(({ code }) => code);
  }

  put(code: string, intent: Intent): void {
    this.labels.push({ code, intent, isUnseen: true, coveredUntil: 0 });
  }

  take(code: string): void {
    this.labels = this.labels.filter((label) => label.code !== code);
  }

  cover(codes: string[], ms: number): void {
    for (const label of this.labels)
      if (codes.includes(label.code)) label.coveredUntil = Date.now() + ms;
  }

  /** An app that has just started cannot know how long anything has lain here. */
  becomeUnknown(): void {
    for (const label of this.labels.filter(({ isUnseen }) => !isUnseen))
      Object.assign(label, { intent: 'left', isUnseen: true });
  }

  async pass(ms: number): Promise<void> {
    const [start, frameMs] = [Date.now(), this.readsOneCode ? 60 : 150];
    while (Date.now() - start < ms) {
      // Once nothing moves, the frames in between would only repeat each other.
      const isStill =
        Date.now() - start > SETTLES_WITHIN_MS &&
        this.labels.every(({ coveredUntil }) => coveredUntil < Date.now() - SETTLES_WITHIN_MS);
      const isFilming = camera.isRunning() && this.labels.length > 0;
      if (isFilming) await this.frame(this.readsOneCode && !isStill);
      const left = start + ms - Date.now();
      if (isStill) await pass(Math.min(left, STILL_FRAME_MS * (isFilming ? 1 : 20)));
      else await pass(isFilming ? frameMs : 150);
    }
  }

  private async frame(hasOneCode: boolean): Promise<void> {
    const bare = this.labels.filter(({ coveredUntil }) => coveredUntil <= Date.now());
    const read = hasOneCode && bare.length > 0 ? [bare[this.frames++ % bare.length]] : bare;
    for (const label of read)
      if (label.isUnseen) label.isUnseen = !this.witness(label.code, label.intent);
    const codes = read.map(({ code }) => code);
    // A still frame stands for many, among which Android reads each code.
    for (const frame of this.readsOneCode ? codes.map((code) => [code]) : [codes])
      await camera.show(...frame);
  }
}
