// The phone's count of an account's wrong passwords. It survives restarts and sign-outs.
import { instantOf, LOCKOUT_MS, MOST_WRONG_PASSWORDS, Refusal } from '@csc/domain';
import { ServerRefusal } from '../api';
import type { Clock } from '../clock';
import { readJson, type KeyValueStore } from '../device/ports';

interface Count {
  readonly failures: number;
  /** Of those, the ones that the server has not counted. */
  readonly offline?: number;
  readonly lock?: {
    readonly until: number;
    readonly untilAtMostMs?: number;
    readonly byServer: boolean;
  };
}

export class LockedOut extends Refusal {
  readonly leftMs: number;

  constructor(leftMs: number) {
    super('locked');
    this.leftMs = leftMs;
  }
}

export class PasswordGuard {
  private readonly settings: KeyValueStore;
  private readonly clock: Clock;
  private readonly key: string;

  constructor(settings: KeyValueStore, clock: Clock, email: string) {
    this.settings = settings;
    this.clock = clock;
    this.key = `wrong-passwords ${email.trim().toLowerCase()}`;
  }

  /** The server's own lock is for the server to lift, so it only binds when that cannot be asked. */
  async checkOpen(asking: 'server' | 'phone'): Promise<void> {
    const { lock } = await this.read();
    if (lock && (asking === 'phone' || !lock.byServer)) throw new LockedOut(this.leftOf(lock));
  }

  async isOpen(): Promise<boolean> {
    return !(await this.read()).lock;
  }

  passed(): Promise<void> {
    return this.settings.removeItem(this.key);
  }

  /** Counts an error if it is about the password, and returns what to tell the user. */
  async failed(error: unknown): Promise<unknown> {
    if (error instanceof ServerRefusal && error.retryAt) {
      return this.lock(instantOf(error.retryAt) - this.clock.now(), true);
    }
    if (
      !(error instanceof Refusal) ||
      !['wrong_password', 'wrong_credentials'].includes(error.code)
    )
      return error;
    const count = await this.read();
    // The user may have signed in elsewhere since, so the server's word replaces an older count.
    const byServer = error instanceof ServerRefusal;
    const offline = (count.offline ?? 0) + Number(!byServer);
    const counted = error.values.failures;
    const failures = counted === undefined ? count.failures + 1 : offline + Number(counted);
    if (!byServer && failures >= MOST_WRONG_PASSWORDS) return this.lock(LOCKOUT_MS, false);
    await this.settings.setItem(this.key, JSON.stringify({ failures, offline }));
    return error;
  }

  private async lock(forMs: number, byServer: boolean): Promise<LockedOut> {
    const { now, atMostMs } = this.clock.read();
    const lock = { until: now + forMs, untilAtMostMs: atMostMs + forMs, byServer };
    await this.clock.save();
    await this.settings.setItem(this.key, JSON.stringify({ failures: 0, lock }));
    return new LockedOut(forMs);
  }

  // Sleep counts, and so a clock set forward. That buys no more tries than waiting does, as it uses
  // up the session too.
  private leftOf({ until, untilAtMostMs = Infinity }: NonNullable<Count['lock']>): number {
    const { atMostMs, confirmedNow } = this.clock.read();
    return Math.min(untilAtMostMs - atMostMs, until - confirmedNow);
  }

  private async read(): Promise<Count> {
    const count = (await readJson<Count>(this.settings, this.key)) ?? { failures: 0 };
    return count.lock && this.leftOf(count.lock) <= 0 ? { failures: 0 } : count;
  }
}
