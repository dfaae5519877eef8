// Slows down guessing across many accounts. It is generous, as a whole clinic shares one address.
import { MINUTE_MS, Refusal } from '@csc/domain';

export const MOST_FAILURES_A_MINUTE = 200;
/** Each waits for the slow hash, so these bound how long a sign-in can be kept waiting. */
export const MOST_AT_ONCE = { fromOneAddress: 25, inAll: 100 };

export class FailureLimit {
  private readonly failures = new Map<string, number>();
  private readonly underWay: string[] = [];
  private since = 0;

  /** An attempt counts from its start, so that parallel ones are refused before they are hashed. */
  async run<T>(address: string, now: number, attempt: () => Promise<T>): Promise<T> {
    const { failures, underWay } = this;
    if (Math.abs(now - this.since) >= MINUTE_MS) {
      failures.clear();
      this.since = now;
    }
    const own = underWay.filter((one) => one === address).length;
    if (
      own >= MOST_AT_ONCE.fromOneAddress ||
      own + (failures.get(address) ?? 0) >= MOST_FAILURES_A_MINUTE
    )
      throw new Refusal('too_many_failures');
    if (underWay.length >= MOST_AT_ONCE.inAll) throw new Refusal('server_busy');

    underWay.push(address);
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof Refusal) failures.set(address, (failures.get(address) ?? 0) + 1);
      throw error;
    } finally {
      underWay.splice(underWay.indexOf(address), 1);
    }
  }
}
