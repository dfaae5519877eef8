import { whyNot } from '@csc/domain';
import { useTranslation } from 'react-i18next';
import { useReference, useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import type { TubeFacts } from '@/shared/records/tube';

/** Why the action is not allowed, or null. */
export function useObstacle(
  action: 'edit' | 'invalidate',
  { record, sync }: TubeFacts,
): string | null {
  const { t } = useTranslation('samples');
  const refusal = whyNot(action, record, useSite().actor, useReference());
  if (sync === 'setAside') return t('detail.whyNot', { why: t('detail.setAside') });
  return refusal && t('detail.whyNot', { why: explain(refusal) });
}
