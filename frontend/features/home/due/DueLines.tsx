import type { TubeJob } from '@csc/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components';
import type { Sql } from '@/data/database/database';
import { useAccess, useSite, useSiteQuery } from '@/shared/hooks';
import { showDuration, TimeLeft } from '@/shared/schedule/timeLeft';
import { useNow } from '@/shared/useNow';
import { dueDraws, MOST_COUNTED, waitingGroups, type DueDraw, type Place } from './queries';

interface Line {
  readonly job: TubeJob | 'draw';
  readonly count: number;
  /** Infinity when none of them has a limit. */
  readonly dueAt: number;
  readonly firstDrawnAt?: number;
  readonly first?: DueDraw;
}

async function dueLines(sql: Sql, place: Place, now: number): Promise<Line[]> {
  const draws = await dueDraws(sql, place.reference, now);
  const groups = await waitingGroups(sql, place);
  const lines = [...new Set(groups.map(({ job }) => job))].map((job): Line => {
    const own = groups.filter((group) => group.job === job);
    return {
      job,
      count: own.reduce((sum, { count }) => sum + count, 0),
      dueAt: Math.min(
        ...own.map(({ firstDrawnAt, withinMs }) => firstDrawnAt + (withinMs ?? Infinity)),
      ),
      firstDrawnAt: Math.min(...own.map(({ firstDrawnAt }) => firstDrawnAt)),
    };
  });
  const [first] = draws;
  if (first) lines.unshift({ job: 'draw', count: draws.length, dueAt: first.dueAt, first });
  return lines.sort((one, other) => one.dueAt - other.dueAt || 0);
}

export function DueLines(): ReactElement | null {
  const { t } = useTranslation('home');
  const { clock } = useAccess();
  const site = useSite();
  const now = useNow();
  const { data: lines = [] } = useSiteQuery(['due'], (sql) =>
    dueLines(sql, { reference: site.reference, siteId: site.actor.siteId }, clock.now()),
  );
  if (lines.length === 0) return null;
  function subtitleOf({ first, dueAt, firstDrawnAt = now }: Line): string | undefined {
    if (first)
      return t('due.first', {
        number: first.subject.subjectNumber,
        what: first.row.timepoint ?? first.row.visit,
      });
    return dueAt === Infinity
      ? t('due.oldest', { duration: showDuration(now - firstDrawnAt) })
      : undefined;
  }
  return (
    <View className="gap-2">
      {lines.map((line) => (
        <ListRow
          key={line.job}
          title={t(`due.${line.job}.line`, {
            count: Math.min(line.count, MOST_COUNTED),
            more: line.count < MOST_COUNTED ? '' : '+',
          })}
          subtitle={subtitleOf(line)}
          badge={
            line.dueAt < Infinity && (
              <TimeLeft
                dueAt={line.dueAt}
                windowMinutes={line.first?.row.windowMinutes}
                now={now}
              />
            )
          }
          onPress={() => router.push(`/due?job=${line.job}` as Href)}
        />
      ))}
    </View>
  );
}
