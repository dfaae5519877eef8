import { DAY_MS, instantOf, showTime, type Time } from '@csc/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/shared/hooks';
import { useQuestion, type Question } from './useQuestion';

interface OldTimeQuestion extends Pick<Question, 'dialog'> {
  /** True at once for a recent time. For one over 24 hours ago, or `inDoubt`, the user's answer. */
  readonly confirm: (time: Time, inDoubt?: boolean) => Promise<boolean>;
}

export function useOldTimeQuestion(): OldTimeQuestion {
  const { t } = useTranslation('forms');
  const { clock } = useAccess();
  const { ask, dialog } = useQuestion();
  return {
    dialog,
    async confirm(time, inDoubt = false) {
      const ageMs = clock.now() - instantOf(time);
      if (ageMs <= DAY_MS && !inDoubt) return true;
      return ask({
        title: t(ageMs > DAY_MS ? 'oldTime' : 'checkTime'),
        message: t('oldTimeWhy', {
          time: showTime(time),
          distance: formatDistanceStrict(0, ageMs),
        }),
        confirmLabel: t('oldTimeYes'),
        cancelLabel: t('oldTimeNo'),
      });
    },
  };
}
