import { attempt, parseReason, Refusal, whyNotSign, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components';
import { SignatureFields } from '@/shared/account/SignatureFields';
import { ReasonField } from '@/shared/forms/ReasonField';
import { useSite } from '@/shared/hooks';
import { useTubeRoute } from '@/shared/records/tubeRoute';

const ICONS = { hold: 'hand-left', lift_hold: 'checkmark', dispose: 'trash-outline' } as const;
type Signed = keyof typeof ICONS;

function SignedAction({ what, tube }: { what: Signed; tube: Sample }): ReactElement {
  const { t } = useTranslation('samples');
  const { wasTyped } = useTubeRoute();
  const [state, setState] = useState<'closed' | 'open' | 'signing'>('closed');
  const { control, reset } = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control, name: 'reason' });
  const payload = { sampleId: tube.id, reason, manualEntry: wasTyped ? [tube.tubeQr] : undefined };
  return (
    <>
      <Button
        compact
        className="grow"
        variant="secondary"
        icon={ICONS[what]}
        label={t(`signed.${what}.button`)}
        onPress={() => setState('open')}
      />
      <Sheet
        visible={state !== 'closed'}
        title={t(`signed.${what}.title`)}
        onClose={() => state === 'open' && setState('closed')}
      >
        <Text>{t(`signed.${what}.what`, { code: tube.tubeQr })}</Text>
        <ReasonField
          control={control}
          name="reason"
          usual={Object.values(t(`signed.${what}.usual`, { returnObjects: true }))}
        />
        {!(attempt(() => parseReason(reason)) instanceof Refusal) && (
          <SignatureFields
            icon={ICONS[what]}
            label={t(`signed.${what}.sign`)}
            command={{ name: `sample.${what}`, payload }}
            onBusy={(isBusy) => setState(isBusy ? 'signing' : 'open')}
            onSigned={() => {
              setState('closed');
              reset();
            }}
          />
        )}
      </Sheet>
    </>
  );
}

/** Those of the given signatures that this site can give for the tube now. */
export function SignedActions({
  tube,
  among,
}: {
  tube: Sample;
  among: readonly Signed[];
}): ReactElement | null {
  const { siteId } = useSite().actor;
  const possible = among.filter((what) => !whyNotSign(what, tube, siteId));
  if (possible.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {possible.map((what) => (
        <SignedAction key={what} what={what} tube={tube} />
      ))}
    </View>
  );
}
