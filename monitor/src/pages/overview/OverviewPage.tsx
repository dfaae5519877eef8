import { FOLLOW_UP_KINDS, type Overview } from '@csc/domain/reports';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { usePlace } from '../../data/place';
import { useReport } from '../../data/reports';
import { Icon } from '../../parts/Icon';
import { Page } from '../../parts/Page';
import { Empty, Loaded } from '../../parts/States';
import { FOLLOW_UPS, showCount } from '../../words';
import { ByStage, ByWeek } from './Turnaround';

function FollowUps({ counts }: { counts: Overview['followUps'] }): ReactElement {
  const { to } = usePlace();
  return (
    <section aria-labelledby="follow-ups">
      <h2 id="follow-ups">Needs someone now</h2>
      <div className="tiles">
        {FOLLOW_UP_KINDS.map((kind) => {
          const [{ title, meaning, icon, isUrgent }, count] = [FOLLOW_UPS[kind], counts[kind] ?? 0];
          const tone = count === 0 ? 'plain' : isUrgent ? 'error' : 'warning';
          return (
            <Link key={kind} className="tile card" href={to(`/follow-ups/${kind}`)}>
              <span className={`disc ${tone}`}>
                <Icon name={icon} />
              </span>
              <span>
                <strong>{title}</strong> <small>{meaning}</small>
              </span>{' '}
              <b className={count === 0 ? 'quiet' : undefined}>{showCount(count)}</b>
            </Link>
          );
        })}
      </div>
    </section>
  );
}

export function OverviewPage(): ReactElement {
  return (
    <Page
      title="Study Overview"
      lead="Time from the draw, by the clinic that drew the tube. Each figure opens its tubes."
    >
      <Loaded query={useReport('overview')}>
        {(overview) => (
          <>
            {overview.byStage.length > 0 ? (
              <div className="pair">
                <ByStage overview={overview} />
                <ByWeek overview={overview} />
              </div>
            ) : (
              <div className="card">
                <Empty icon="bar-chart-outline" title="No turnaround yet">
                  Figures appear once a tube has been prepared or sent, and its site has synced.
                </Empty>
              </div>
            )}
            <FollowUps counts={overview.followUps} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
