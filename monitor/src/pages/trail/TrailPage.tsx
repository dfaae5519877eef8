import type { TrailShortcut, TrailSummary } from '@csc/domain/reports';
import { addDays, isValid, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { usePlace } from '../../data/place';
import { useEntries, useReport } from '../../data/reports';
import { Choice, Segments } from '../../parts/Choice';
import { Entries } from '../../parts/Entries';
import { Icon } from '../../parts/Icon';
import { Page } from '../../parts/Page';
import { When } from '../../parts/values';
import { showAction } from '../../words';

const SHORTCUTS: [TrailShortcut | undefined, string][] = [
  [undefined, 'Everything'],
  ['edits', 'Edits'],
  ['invalidations', 'Invalidations'],
  ['typed', 'Typed codes'],
];

/** Midnight in the reader's zone. A year that is still being typed is no filter. */
function startOf(day: string | undefined, daysOn: number): string | undefined {
  const date = addDays(parseISO(day ?? ''), daysOn);
  return isValid(date) && day?.startsWith('2') ? date.toISOString() : undefined;
}

function Verification({ lastPassedAt, lastFailedAt }: TrailSummary): ReactElement {
  const tone = lastFailedAt ? 'error' : lastPassedAt ? 'success' : 'warning';
  return (
    <p className={`notice ${tone}`}>
      <Icon name={tone === 'success' ? 'shield-checkmark' : 'alert-circle'} />
      <span>
        {lastFailedAt && (
          <strong>
            Verification failed on <When time={lastFailedAt} />. Tell the administrator.{' '}
          </strong>
        )}
        {lastPassedAt ? (
          <>
            Verification last passed on <When time={lastPassedAt} />
          </>
        ) : (
          'Verification has never passed. Ask the administrator to run it.'
        )}
      </span>
    </p>
  );
}

function Day({ label, name }: { label: string; name: string }): ReactElement {
  const { param, here, go } = usePlace();
  return (
    <label className="field">
      <span>{label}</span>
      <input
        type="date"
        max="2999-12-31"
        autoComplete="off"
        value={param(name) ?? ''}
        onChange={({ target }) => go(here({ [name]: target.value }))}
      />
    </label>
  );
}

export function TrailPage(): ReactElement {
  const { param, here, go, to } = usePlace();
  const [user, action, from, until, only] = ['user', 'action', 'from', 'to', 'only'].map(param);
  const { data: summary } = useReport('trail-summary');
  const entries = useEntries('trail', {
    user,
    action,
    only,
    from: startOf(from, 0),
    until: startOf(until, 1),
  });
  const actions = (summary?.actions ?? []).map((id) => ({ id, name: showAction(id) }));
  return (
    <Page
      title="Audit Trail"
      lead="Newest first, in the order in which the server received them."
      aside={summary && <Verification {...summary} />}
    >
      <div className="card">
        <div className="filters">
          <Segments
            label="Shortcuts"
            segments={SHORTCUTS.map(([id, name]) => ({
              name,
              href: here({ only: id }),
              isCurrent: id === only,
            }))}
          />
          <Choice
            label="User"
            any="Anyone"
            value={user}
            options={summary?.users ?? []}
            onChange={(id) => go(here({ user: id }))}
          />
          <Choice
            label="Action"
            any="Any action"
            value={action}
            options={actions.sort((one, other) => one.name.localeCompare(other.name))}
            onChange={(id) => go(here({ action: id }))}
          />
          <Day label="Synced from" name="from" />
          <Day label="Synced up to" name="to" />
          {(user ?? action ?? from ?? until) && (
            <Link className="button" href={to('/trail', { only })}>
              Clear
            </Link>
          )}
        </div>
        <Entries of="trail" query={entries} />
      </div>
    </Page>
  );
}
