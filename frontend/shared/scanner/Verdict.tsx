import { Refusal } from '@csc/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components';
import { explain } from '@/shared/forms/explain';
import type { Outcome, ScanningState } from './scanning';

export function RefusalNotice({
  error,
  wasOffline,
}: Extract<Outcome, { kind: 'refused' }>): ReactElement {
  const { t } = useTranslation('scanner');
  const canResolve =
    error instanceof Refusal && ['code_disputed', 'needs_attention'].includes(error.code);
  return (
    <Notice
      small
      tone="error"
      title={t('refused')}
      message={wasOffline ? `${explain(error)} ${t('notAsked')}` : explain(error)}
      action={
        canResolve
          ? { label: t('resolve'), onPress: () => router.push('/attention' as Href) }
          : undefined
      }
    />
  );
}

interface ChoiceProps {
  onChoose: (code: string) => void;
}

export function SeveralCodes({
  codes,
  onChoose,
  onScanAgain,
}: ChoiceProps & { codes: readonly string[]; onScanAgain: () => void }): ReactElement {
  const { t } = useTranslation('scanner');
  return (
    <>
      <Notice small tone="warning" title={t('several')} message={t('severalWhich')} />
      <View className="flex-row flex-wrap gap-2">
        {codes.map((code) => (
          <Button
            compact
            key={code}
            variant="secondary"
            className="grow"
            label={code}
            onPress={() => onChoose(code)}
          />
        ))}
        <Button
          compact
          variant="plain"
          className="grow"
          label={t('scanAgain')}
          onPress={onScanAgain}
        />
      </View>
    </>
  );
}

/** No error and no vibration: the label may just be lying there. */
export function InViewNotice({
  code,
  refusal,
  offer,
  onChoose,
}: ChoiceProps & NonNullable<ScanningState['inView']> & { offer?: string }): ReactElement {
  const { t } = useTranslation('scanner');
  if (refusal) return <Notice small message={t('passedOver', { why: explain(refusal) })} />;
  return (
    <Notice
      small
      message={offer ?? t('offer')}
      action={{ label: t('useLingering', { code }), onPress: () => onChoose(code) }}
    />
  );
}
