import { castsDoubt, shipmentCodeOf, type InvalidReason, type Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Checkbox, Text } from '@/components';
import { useNames } from '@/shared/records/names';
import { branchesFrom, type TubeFacts } from '@/shared/records/tube';

export interface Descendants {
  readonly unshipped: readonly Sample[];
  readonly shipped: readonly Sample[];
}

/** The tubes prepared from this one, at any depth, that are not Invalid already. */
export function descendantsOf({ record, family }: TubeFacts): Descendants {
  const tubes = branchesFrom(record, family)
    .slice(1)
    .map(({ tube }) => tube)
    .filter(({ status }) => status !== 'Invalid');
  return {
    unshipped: tubes.filter(({ destinationSiteId }) => destinationSiteId === null),
    shipped: tubes.filter(({ destinationSiteId }) => destinationSiteId !== null),
  };
}

interface Props extends Descendants {
  tube: Sample;
  reason: InvalidReason;
  includesUnshipped: boolean;
  onInclude: (includes: boolean) => void;
}

export function Consequences({
  tube,
  reason,
  unshipped,
  shipped,
  includesUnshipped,
  onInclude,
}: Props): ReactElement | null {
  const { t } = useTranslation('samples');
  const names = useNames();
  const count = unshipped.length + shipped.length;
  if (count === 0 && tube.shipmentId === null) return null;
  return (
    <Card>
      <Text bold>{t('invalidate.touches')}</Text>
      {[tube, ...(includesUnshipped ? unshipped : [])].map(
        ({ id, tubeQr, shipmentId }) =>
          shipmentId !== null && (
            <Text key={id}>
              {t('invalidate.leaves', { code: tubeQr, shipment: shipmentCodeOf(shipmentId) })}
            </Text>
          ),
      )}
      {count > 0 && <Text>{t('invalidate.children', { count })}</Text>}
      {count > 0 && castsDoubt(reason) && <Text bold>{t('invalidate.doubted')}</Text>}
      {unshipped.length > 0 && (
        <View>
          <Checkbox
            label={t('invalidate.include', { count: unshipped.length })}
            checked={includesUnshipped}
            onChange={onInclude}
          />
          <Text variant="small" color="quiet">
            {unshipped.map(({ tubeQr }) => tubeQr).join(', ')}
          </Text>
        </View>
      )}
      {shipped.length > 0 && (
        <View accessible className="rounded-control bg-warning-soft p-3">
          <Text bold variant="small" color="warning">
            {t('invalidate.shipped')}
          </Text>
          {shipped.map(({ id, tubeQr, destinationSiteId }) => (
            <Text key={id} variant="small">
              {t('invalidate.shippedTo', {
                code: tubeQr,
                site: names.site(destinationSiteId ?? ''),
              })}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}
