import { parseReason, whyNotSign, type Sample } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { Button, Sheet, Text, ValueRow } from '@/components';
import { SignatureFields } from '@/shared/account/SignatureFields';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy } from '@/shared/forms/rules';
import { useSite } from '@/shared/hooks';
import { useTubeRoute } from '@/shared/records/tubeRoute';

const ICONS = { hold: 'hand-left', lift_hold: 'checkmark', dispose: 'trash-outline' } as const;
type Signed = keyof typeof ICONS;

const resolver = yupResolver(object({ reason: checkedBy(parseReason) }));

/** Asks for the reason, and then for the password under all that it signs. */
function SignedAction({ what, tube }: { what: Signed; tube: Sample }): ReactElement {
  const { t } = useTranslation('samples');
  const { siteId } = useSite().actor;
  const { wasTyped } = useTubeRoute();
  const [step, setStep] = useState<'closed' | 'reason' | 'password' | 'signing'>('closed');
  /** The hold that the user saw, which a sync may replace while the sheet is open. */
  const [heldFor, setHeldFor] = useState<string | null>();
  const form = useForm({ defaultValues: { reason: '' }, resolver });
  const reason = form.getValues('reason');
  const payload = { sampleId: tube.id, reason, manualEntry: wasTyped ? [tube.tubeQr] : undefined };

  function open(): void {
    const own = tube.causes.find(
      (cause) => cause.kind === 'hold' && cause.siteId === siteId && cause.sampleId === tube.id,
    );
    setHeldFor(own?.reason);
    setStep('reason');
  }
  const next = form.handleSubmit(() => setStep('password'));
  return (
    <>
      <Button
        compact
        className="grow"
        variant="secondary"
        icon={ICONS[what]}
        label={t(`signed.${what}.button`)}
        onPress={open}
      />
      <Sheet
        visible={step !== 'closed'}
        title={t(`signed.${what}.title`)}
        // Closing would look like cancelling, once the signature is on its way.
        onClose={() => step !== 'signing' && setStep('closed')}
        footer={
          step === 'reason' && <Button label={t('invalidate.next')} onPress={() => void next()} />
        }
      >
        <Text>{t(`signed.${what}.what`, { code: tube.tubeQr })}</Text>
        {step === 'reason' ? (
          <ReasonField
            control={form.control}
            name="reason"
            usual={Object.values(t(`signed.${what}.usual`, { returnObjects: true }))}
          />
        ) : (
          <>
            <ValueRow label={t('invalidate.because')}>{reason}</ValueRow>
            <SignatureFields
              icon={ICONS[what]}
              label={t(`signed.${what}.sign`)}
              command={
                what === 'lift_hold'
                  ? { name: 'sample.lift_hold', payload: { ...payload, heldFor } }
                  : { name: `sample.${what}`, payload }
              }
              onBusy={(isBusy) => setStep(isBusy ? 'signing' : 'password')}
              onSigned={() => {
                setStep('closed');
                form.reset();
              }}
            />
          </>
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
