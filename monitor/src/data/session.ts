// Who is signed in. The tab keeps the token so that a reload goes on, and keeps nothing of a study.
import {
  IDLE_LOCK_MS,
  MONITOR_PAGES,
  REFUSAL_TEXTS,
  type SignInAnswer,
  type User,
} from '@csc/domain';
import { create } from 'zustand';
import { ApiError, call } from './api';

interface Session {
  readonly user: User;
  /** Null once locked, which ends the session on the server too. */
  readonly token: string | null;
  readonly mustChangePassword: boolean;
  readonly activeAt: number;
}

const { sessionKey } = MONITOR_PAGES;
const ACTIVITY = ['pointerdown', 'keydown', 'wheel'];
const CHECK_EVERY_MS = 1000;

export const useSession = create<{ session: Session | null }>(() => ({
  session: JSON.parse(sessionStorage.getItem(sessionKey) ?? 'null'),
}));
useSession.subscribe(({ session }) =>
  session
    ? sessionStorage.setItem(sessionKey, JSON.stringify(session))
    : sessionStorage.removeItem(sessionKey),
);

const present = (): Session | null => useSession.getState().session;

function update(changes: Partial<Session>): void {
  useSession.setState(({ session }) => ({ session: session && { ...session, ...changes } }));
}

/** If the server cannot be told, it ends the session itself once that has been idle. */
function endOnServer(token: string | null | undefined): void {
  if (token) call('/auth/sign-out', token, {}).catch(() => undefined);
}

export async function signIn(email: string, password: string): Promise<void> {
  const answer = await call('/auth/sign-in', null, { email, password });
  const { token, user, mustChangePassword }: SignInAnswer = await answer.json();
  if (user.role !== 'monitor') {
    endOnServer(token);
    throw new ApiError(
      'not_a_monitor',
      REFUSAL_TEXTS[user.role === 'admin' ? 'console_only' : 'not_a_monitor'],
    );
  }
  useSession.setState({ session: { token, user, mustChangePassword, activeAt: Date.now() } });
}

export function signOut(): void {
  endOnServer(present()?.token);
  useSession.setState({ session: null });
}

export async function callSignedIn(url: string, body?: object): Promise<Response> {
  const token = present()?.token ?? null;
  try {
    return await call(url, token, body);
  } catch (error) {
    if (Object(error).code === 'session_ended' && present()?.token === token)
      update({ token: null });
    throw error;
  }
}

export async function changePassword(password: string, newPassword: string): Promise<void> {
  await callSignedIn('/auth/change-password', { password, newPassword });
  update({ mustChangePassword: false });
}

function lockIfIdle(): void {
  const session = present();
  // A clock that was set back must not keep the page open.
  if (!session?.token || Math.abs(Date.now() - session.activeAt) < IDLE_LOCK_MS) return;
  endOnServer(session.token);
  update({ token: null });
}

export function watchForIdleness(): void {
  const onActivity = (): void => {
    lockIfIdle();
    update({ activeAt: Date.now() });
  };
  for (const name of ACTIVITY)
    document.addEventListener(name, onActivity, { capture: true, passive: true });
  lockIfIdle();
  setInterval(lockIfIdle, CHECK_EVERY_MS);
}
