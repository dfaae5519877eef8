import { whyNotSign, type Sample } from '@csc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '@/components';
import { useSite } from '@/shared/hooks';
import { Flags } from '@/shared/records/badges';
import { useNames } from '@/shared/records/names';
import type { Mark } from './check';

interface Props {
  tube: Sample;
  mark: Mark | undefined;
  onPress: (tube: Sample) => void;
}

export const CheckRow = memo(function CheckRow({ tube, mark, onPress }: Props): ReactElement {
  const { t } = useTranslation(['shipments', 'records']);
  const { siteId } = useSite().actor;
  const awaitsHold = mark?.isToHold && !whyNotSign('hold', tube, siteId);
  const facts = [
    t('records:subject', { number: tube.subjectNumber }),
    useNames().type(tube.sampleTypeId),
    mark?.note,
  ];
  const state =
    mark &&
    (mark.condition === 'ok' && mark.scan
      ? t('check.scanned')
      : t(`records:condition.${mark.condition}`));
  return (
    <ListRow
      title={tube.tubeQr}
      subtitle={facts.filter(Boolean).join(' · ')}
      badge={state && <Badge label={state} tone={mark.condition === 'ok' ? 'success' : 'error'} />}
      onPress={() => onPress(tube)}
    >
      {awaitsHold && <Badge tone="warning" label={t('check.toHold')} />}
      <Flags sync="synced" tube={tube} />
    </ListRow>
  );
});
