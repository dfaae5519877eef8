// How much to ask for or send at once, so that each request ends in time on a slow link.
import { Refusal } from '@csc/domain';
import { NoAnswer } from '../api';

/** Twice as much would still end well within a request's time. */
const QUICK_MS = 4000;

export class Portion {
  size: number;
  private readonly least: number;
  private readonly most: number;

  constructor(least: number, most: number) {
    this.least = least;
    this.most = this.size = most;
  }

  /** `count` is how many the request is for. */
  async measure<T>(count: number, request: () => Promise<T>): Promise<T> {
    const startedAt = performance.now();
    try {
      const answer = await request();
      if (performance.now() - startedAt < QUICK_MS)
        this.size = Math.min(this.most, Math.max(this.size, count * 2));
      return answer;
    } catch (error) {
      // Less may get through a slow link or a strict proxy. With no signal at all, size is not the cause.
      const mayBeTooMuch = error instanceof NoAnswer ? error.timedOut : error instanceof Refusal;
      if (mayBeTooMuch) this.size = Math.max(this.least, Math.ceil(count / 4));
      throw error;
    }
  }
}
