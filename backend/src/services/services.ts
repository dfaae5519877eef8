import type { FailureLimit } from './failure-limit';
import type { Seals } from './seals';
import type { Store } from './store';

/** All that a service may use of the world outside it. */
export interface Services {
  readonly store: Store;
  readonly now: () => number;
  /** Without a hash it answers false, and takes as long as with one. */
  readonly passwordMatches: (
    password: string,
    hash: string | undefined,
    isSignedIn: boolean,
  ) => Promise<boolean>;
  readonly hashPassword: (password: string) => Promise<string>;
  readonly seals: Seals;
  readonly failureLimit: FailureLimit;
}
