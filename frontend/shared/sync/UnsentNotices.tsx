import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components';
import { useAccess } from '@/shared/hooks';

/** Work on this phone that is not the present user's site's, if there is a present user. */
export function UnsentNotices({ exceptSiteId }: { exceptSiteId?: string }): ReactElement {
  const { t } = useTranslation('sync');
  const sites = Object.values(useStore(useAccess().unsent.bySite));
  return (
    <>
      {sites
        .filter(
          ({ id, pending, attention, needsOwnUser }) =>
            id !== exceptSiteId && (pending + attention > 0 || needsOwnUser),
        )
        .map(({ id, name: site, pending, attention, needsOwnUser }) => (
          <Notice
            key={id}
            tone="warning"
            title={t('unsent.title', { site })}
            message={[
              needsOwnUser
                ? t('unsent.restored')
                : pending > 0 && t('unsent.pending', { count: pending }),
              attention > 0 && t('unsent.attention', { count: attention }),
            ]
              .filter(Boolean)
              .join(' ')}
          />
        ))}
    </>
  );
}
