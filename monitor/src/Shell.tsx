// The bar, the choice of study and site, and the page that the address names.
import { FOLLOW_UP_KINDS } from '@csc/domain/reports';
import { useContext, useEffect, type ReactElement } from 'react';
import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import { withQuery } from './data/api';
import { AccessContext, usePlace } from './data/place';
import { useAccess } from './data/reports';
import { signOut } from './data/session';
import { ExportsPage } from './pages/ExportsPage';
import { FollowUpsPage } from './pages/overview/FollowUpsPage';
import { OverviewPage } from './pages/overview/OverviewPage';
import { TubesPage } from './pages/overview/TubesPage';
import { FindPage } from './pages/records/FindPage';
import { RecordPage } from './pages/records/RecordPage';
import { TrailPage } from './pages/trail/TrailPage';
import { Choice } from './parts/Choice';
import { Icon } from './parts/Icon';
import { Loaded } from './parts/States';

const SECTIONS = [
  { path: '/', name: 'Overview', icon: 'stats-chart', covers: /^\/($|tubes|follow-ups)/ },
  { path: '/find', name: 'Find', icon: 'search', covers: /^\/(find|records)/ },
  { path: '/trail', name: 'Audit trail', icon: 'document-text', covers: /^\/trail/ },
  { path: '/exports', name: 'Exports', icon: 'download', covers: /^\/exports/ },
] as const;

function useSection(): (typeof SECTIONS)[number] {
  const [path] = useLocation();
  return SECTIONS.find(({ covers }) => covers.test(path)) ?? SECTIONS[0];
}

function Bar({ userName }: { userName: string }): ReactElement {
  const { to } = usePlace();
  const section = useSection();
  return (
    <header className="bar">
      <span className="brand">
        <img src="/monitor/files/mark.svg" alt="" /> Clinical Sample Collection
      </span>
      <nav aria-label="Sections">
        {SECTIONS.map(({ path, name, icon }) => (
          <Link
            key={path}
            href={to(path)}
            aria-current={path === section.path ? 'page' : undefined}
          >
            <Icon name={icon} /> {name}
          </Link>
        ))}
      </nav>
      <span className="user">{userName}</span>
      <button onClick={signOut}>
        <Icon name="log-out-outline" /> Sign out
      </button>
    </header>
  );
}

function ScopeChoice(): ReactElement {
  const { studies, isLimitedToSites } = useContext(AccessContext);
  const { scope, study, go, here } = usePlace();
  const { path } = useSection();
  return (
    <div className="scope">
      <Choice
        label="Study"
        value={scope.study}
        options={studies.map(({ code, name }) => ({ id: code, name: `${code} · ${name}` }))}
        onChange={(code) => go(withQuery(path, { study: code }))}
      />
      <Choice
        label="Site"
        any={isLimitedToSites ? 'All my sites' : 'All sites'}
        value={scope.site}
        options={study?.sites ?? []}
        onChange={(site) => go(here({ site, offset: null }))}
      />
    </div>
  );
}

function Pages(): ReactElement {
  const [path] = useLocation();
  const offset = usePlace().param('offset');
  useEffect(() => void scrollTo(0, 0), [path, offset]);
  return (
    <Switch>
      <Route path="/" component={OverviewPage} />
      <Route path="/tubes" component={TubesPage} />
      {FOLLOW_UP_KINDS.map((kind) => (
        <Route key={kind} path={`/follow-ups/${kind}`}>
          <FollowUpsPage kind={kind} />
        </Route>
      ))}
      <Route path="/find" component={FindPage} />
      <Route path="/records/:id">{({ id }) => <RecordPage id={id} />}</Route>
      <Route path="/trail" component={TrailPage} />
      <Route path="/exports" component={ExportsPage} />
      <Redirect to="/" replace />
    </Switch>
  );
}

export function Shell({ userName }: { userName: string }): ReactElement {
  const access = useAccess();
  const none = useContext(AccessContext);
  return (
    <AccessContext value={access.data ?? none}>
      <Bar userName={userName} />
      <main className="pages">
        {/* A refresh that fails leaves the page as it is. Each page reports its own failures. */}
        <Loaded query={{ ...access, error: access.data ? null : access.error }}>
          {() => (
            <>
              <ScopeChoice />
              <Pages />
            </>
          )}
        </Loaded>
      </main>
    </AccessContext>
  );
}
