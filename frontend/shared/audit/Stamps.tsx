import { instantOf, MINUTE_MS, offsetOf, showDay, showZone, timeAt, type Time } from '@csc/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';
import type { HistoryEvent } from './events';

/** To the second, and at one offset, so that two times can be compared by eye. */
function showExactly(time: Time, offset: number): string {
  const local = timeAt(instantOf(time), offset);
  return `${showDay(local)}, ${local.slice(11, 19)} ${showZone(local)}`;
}

function Stamp({
  label,
  value,
  warns,
}: {
  label: string;
  value: string;
  warns?: boolean;
}): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-2">
      <Text variant="small" color="quiet">
        {label}
      </Text>
      <Text variant="small" bold={warns} color={warns ? 'warning' : 'quiet'}>
        {value}
      </Text>
    </View>
  );
}

/** The device, and what each clock said. */
export function Stamps({
  event: { entry, state, resolution },
}: {
  event: HistoryEvent;
}): ReactElement {
  const { t } = useTranslation('audit');
  const { deviceId, deviceTime, correctedTime, serverTime } = entry;
  const offset = offsetOf(correctedTime);
  const aheadMs = instantOf(deviceTime) - instantOf(correctedTime);
  const unconfirmed = t(state === 'refused' ? 'notApplied' : 'unsent');
  return (
    <View className="border-t border-line pt-2">
      <Stamp label={t('device')} value={deviceId.replace(/^([0-9a-f]{8})-[0-9a-f-]{27}$/, '$1')} />
      <Stamp label={t('deviceTime')} value={showExactly(deviceTime, offset)} />
      {!resolution && (
        <Stamp
          label={t('serverTime')}
          value={serverTime ? showExactly(serverTime, offset) : unconfirmed}
          warns={!serverTime}
        />
      )}
      {Math.abs(aheadMs) >= MINUTE_MS && (
        <Text variant="small" color="warning">
          {t(aheadMs > 0 ? 'clockAhead' : 'clockBehind', {
            amount: formatDistanceStrict(aheadMs, 0),
          })}
        </Text>
      )}
    </View>
  );
}
