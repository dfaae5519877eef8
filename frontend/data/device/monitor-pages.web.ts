import { MONITOR_PAGES, type SignInAnswer } from '@csc/domain';

export function openMonitorPages({ token, user, mustChangePassword }: SignInAnswer): void {
  const session = { token, user, mustChangePassword, activeAt: Date.now() };
  sessionStorage.setItem(MONITOR_PAGES.sessionKey, JSON.stringify(session));
  location.replace(MONITOR_PAGES.path);
}
