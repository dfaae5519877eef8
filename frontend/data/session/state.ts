// The session, as a reducer over what has happened.
import type { User } from '@csc/domain';
import type { SiteData } from '../site';

export interface SignedIn {
  readonly user: User;
  readonly siteName: string;
  readonly expiresAt: number;
  readonly site: SiteData;
}

export type Ending = 'signedOut' | 'expired' | 'endedByServer';

export type AccessState =
  | { readonly phase: 'starting' }
  | { readonly phase: 'signedOut'; readonly ending: Ending | null }
  /** The site's database would not open, as in a browser's second tab. */
  | { readonly phase: 'unavailable'; readonly cause: string }
  /** `locks` counts the times that it has locked, so that a flow can tell that it did. */
  | (SignedIn & { readonly phase: 'active' | 'locked'; readonly locks: number });

export type AccessEvent =
  | { readonly type: 'opened'; readonly signedIn: SignedIn; readonly isIdle: boolean }
  | { readonly type: 'wentIdle' | 'unlocked' }
  | { readonly type: 'ended'; readonly ending: Ending | null }
  | { readonly type: 'storageFailed'; readonly cause: string };

export function nextState(state: AccessState, event: AccessEvent): AccessState {
  switch (event.type) {
    case 'opened':
      return { ...event.signedIn, phase: event.isIdle ? 'locked' : 'active', locks: 0 };
    case 'wentIdle':
      return state.phase === 'active'
        ? { ...state, phase: 'locked', locks: state.locks + 1 }
        : state;
    case 'unlocked':
      return state.phase === 'locked' ? { ...state, phase: 'active' } : state;
    case 'ended':
      return { phase: 'signedOut', ending: event.ending };
    case 'storageFailed':
      return { phase: 'unavailable', cause: event.cause };
  }
}
