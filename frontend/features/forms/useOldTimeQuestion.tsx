import { DAY_MS, instantOf, showTime, type Time } from '@csc/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components';
import { useSession } from '@/data/hooks';

interface OldTimeQuestion {
  /** True at once for a recent time. For one over 24 hours ago, or `inDoubt`, the user's answer. */
  readonly confirm: (time: Time, inDoubt?: boolean) => Promise<boolean>;
  /** Render this; over a Sheet, inside that Sheet. */
  readonly dialog: ReactElement | null;
}

interface Asked {
  readonly time: Time;
  readonly ageMs: number;
  readonly resolve: (isRight: boolean) => void;
}

export function useOldTimeQuestion(): OldTimeQuestion {
  const { t } = useTranslation('forms');
  const { clock } = useSession();
  const [asked, setAsked] = useState<Asked | null>(null);
  const answer = (isRight: boolean): void => {
    setAsked(null);
    asked?.resolve(isRight);
  };
  return {
    async confirm(time, inDoubt = false) {
      const ageMs = clock.now() - instantOf(time);
      if (ageMs <= DAY_MS && !inDoubt) return true;
      return new Promise((resolve) => setAsked({ time, ageMs, resolve }));
    },
    dialog: asked && (
      <ConfirmDialog
        visible
        title={t(asked.ageMs > DAY_MS ? 'oldTime' : 'checkTime')}
        message={t('oldTimeWhy', {
          time: showTime(asked.time),
          distance: formatDistanceStrict(0, asked.ageMs),
        })}
        confirmLabel={t('oldTimeYes')}
        cancelLabel={t('oldTimeNo')}
        onConfirm={() => answer(true)}
        onCancel={() => answer(false)}
      />
    ),
  };
}
