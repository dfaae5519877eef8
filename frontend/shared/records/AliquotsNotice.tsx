import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useSiteQuery } from '@/shared/hooks';
import { openTube } from './tubeRoute';
import { aliquotsOf } from './aliquots';

/** A tube that was recorded again is not done until its aliquots are. */
export function AliquotsNotice({ oldId: id }: { oldId: string }): ReactElement | null {
  const { t } = useTranslation('records');
  const count = useSiteQuery(['aliquots', id], (sql) => aliquotsOf(sql, id)).data?.waiting.length;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      message={t('aliquots.waiting', { count })}
      action={{
        label: t('aliquots.begin', { count }),
        onPress: () => openTube({ id, wasTyped: false }, '/aliquots'),
      }}
    />
  );
}
