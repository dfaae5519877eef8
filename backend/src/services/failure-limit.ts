// Slows down guessing across many accounts. It is generous, as a whole clinic shares one address.
import { MINUTE_MS, Refusal } from '@csc/domain';

export const MOST_FAILURES_A_MINUTE = 200;

export class FailureLimit {
  private readonly failures = new Map<string, number>();
  private since = 0;

  check(address: string, now: number): void {
    if (Math.abs(now - this.since) >= MINUTE_MS) {
      this.failures.clear();
      this.since = now;
    }
    if ((this.failures.get(address) ?? 0) >= MOST_FAILURES_A_MINUTE) {
      throw new Refusal('too_many_failures');
    }
  }

  count(address: string): void {
    this.failures.set(address, (this.failures.get(address) ?? 0) + 1);
  }
}
