import { MONITOR_PAGES } from '@csc/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { reports } from './data/reports';
import { useSession, watchForIdleness } from './data/session';
import { FirstPassword, Locked, SignIn } from './pages/session/gates';
import { Shell } from './Shell';
import { applyTheme } from './theme';

function Monitor(): ReactElement {
  const user = useSession(({ session }) => session?.user);
  const isLocked = useSession(({ session }) => !session?.token);
  const mustChangePassword = useSession(({ session }) => session?.mustChangePassword);
  if (!user) return <SignIn />;
  if (isLocked) return <Locked user={user} />;
  return mustChangePassword ? <FirstPassword /> : <Shell userName={user.displayName} />;
}

applyTheme();
watchForIdleness();
createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={reports}>
    <Router base={MONITOR_PAGES.path}>
      <Monitor />
    </Router>
  </QueryClientProvider>,
);
