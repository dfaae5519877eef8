import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';

/** Leads from a flagged record to where it is resolved. */
export function AttentionNotice({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('records');
  return (
    <Notice
      tone="error"
      title={t('sync.attention')}
      message={message ?? t('refused')}
      action={{ label: t('review'), onPress: () => router.push('/attention' as Href) }}
    />
  );
}
