import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';

export default function CollectRoute(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.collect')} />;
}
