import { showTime } from '@csc/domain';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Text, type IconName, type Tone } from '@/components';
import { tones } from '@/components/tones';
import type { HistoryEvent, Line } from './events';
import { SignatureBlock } from './SignatureBlock';
import { Stamps } from './Stamps';

const looks: Partial<Record<HistoryEvent['kind'], [IconName, Tone]>> = {
  create: ['add', 'success'],
  invalidate: ['ban', 'error'],
  lateInvalidation: ['ban', 'error'],
  parentInvalid: ['warning', 'error'],
  withdraw: ['person-remove', 'error'],
  link_qr: ['qr-code', 'info'],
  processed: ['git-network', 'info'],
  add_to_shipment: ['cube', 'info'],
  remove_from_shipment: ['cube-outline', 'neutral'],
  send: ['paper-plane', 'info'],
  receive: ['checkmark-done', 'success'],
  takenOut: ['cube-outline', 'neutral'],
  replaced: ['refresh', 'warning'],
  parentReplaced: ['refresh', 'warning'],
  hold: ['hand-left', 'error'],
  causes: ['hand-left', 'warning'],
  lift_hold: ['checkmark', 'success'],
  revoke_use: ['ban', 'error'],
  dispose: ['trash', 'neutral'],
  missing: ['help', 'error'],
  foundAtSiteId: ['help', 'warning'],
  acknowledge: ['checkmark', 'neutral'],
  cancel: ['close', 'neutral'],
  resolve: ['build', 'warning'],
  sentAgain: ['refresh', 'warning'],
};

function ChangeLine({ line: { label, from, to } }: { line: Line }): ReactElement {
  return from === undefined ? (
    <Text variant="small" color="quiet">
      {label} <Text variant="small">{to}</Text>
    </Text>
  ) : (
    <Text>
      {label} {from} → <Text bold>{to}</Text>
    </Text>
  );
}

/** One action: who did what, when and why. */
export function EventCard({ event }: { event: HistoryEvent }): ReactElement {
  const { t } = useTranslation('audit');
  const { entry, kind, lines, reason, note, signature, state, refusal, resolution, tube } = event;
  const [icon, tone] = looks[kind] ?? ['pencil', 'info'];
  const look = tones[state === 'refused' ? 'neutral' : tone];
  return (
    <Card role="listitem" testID="audit-event">
      <View accessible className="flex-row items-center gap-3">
        <View
          className={clsx('h-10 w-10 items-center justify-center rounded-full', look.background)}
        >
          <Icon name={icon} color={look.color} size={20} />
        </View>
        <View className="flex-1">
          <Text bold>
            {tube ? t(`packing.${kind as 'takenOut'}`, { tube }) : t(`action.${kind}`)}
          </Text>
          <Text variant="small">{entry.userName}</Text>
          <Text variant="small" color="quiet">
            {showTime(entry.correctedTime)}
          </Text>
        </View>
      </View>
      {state === 'refused' && (
        <View
          accessible
          className={clsx('rounded-control p-3', resolution ? 'bg-line' : 'bg-error-soft')}
        >
          <Text bold color={resolution ? 'ink' : 'error'}>
            {t(resolution ? `resolved.${resolution}` : 'refused')}
          </Text>
          {refusal ? <Text variant="small">{refusal}</Text> : null}
        </View>
      )}
      {state === 'lost' && <Badge tone={resolution ? 'neutral' : 'error'} label={t('lost')} />}
      <View className="gap-0.5">
        {lines.map((line, index) => (
          <ChangeLine key={index} line={line} />
        ))}
        {reason ? <Text>{t('reason', { reason })}</Text> : null}
        {note ? <Text>{t('note', { note })}</Text> : null}
      </View>
      {signature && <SignatureBlock signature={signature} />}
      <Stamps event={event} />
    </Card>
  );
}
