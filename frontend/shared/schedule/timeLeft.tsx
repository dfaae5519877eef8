import { MINUTE_MS, minutesBetween } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';
import { i18n } from '@/i18n';

const SOON_MS = 15 * MINUTE_MS;

export function showDuration(ms: number): string {
  const total = Math.max(0, Math.floor(ms / MINUTE_MS));
  const parts = {
    days: Math.floor(total / (24 * 60)),
    hours: Math.floor(total / 60) % 24,
    minutes: total % 60,
  };
  const unit = parts.days > 0 ? 'days' : parts.hours > 0 ? 'hours' : 'minutes';
  return i18n.t(`schedule:duration.${unit}`, parts);
}

interface Props {
  dueAt: number;
  /** For so long either side of its time, it is due and not yet overdue. */
  windowMinutes?: number | null;
  now: number;
}

export function TimeLeft({ dueAt, windowMinutes, now }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const minutes = minutesBetween(now, dueAt);
  const duration = showDuration(Math.abs(minutes) * MINUTE_MS);
  if (Math.abs(minutes) <= (windowMinutes ?? 0))
    return <Badge tone="warning" label={t('dueNow')} />;
  if (minutes < 0) return <Badge tone="error" label={t('overdue', { duration })} />;
  return (
    <Badge tone={dueAt - now <= SOON_MS ? 'warning' : 'info'} label={t('dueIn', { duration })} />
  );
}
