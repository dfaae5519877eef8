import { attempt, labelOf, parseCourierRef, Refusal, tidyCode, type Shipment } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, IconButton, Sheet } from '@/components';
import type { Question } from '@/shared/forms/useQuestion';
import { useSite } from '@/shared/hooks';
import { Scanner } from '@/shared/scanner/Scanner';
import { sentUnder } from './queries';

export function CourierField<Values extends FieldValues, Output>({
  control,
  name,
}: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const { field } = useController({ control, name });
  const [isScanning, setScanning] = useState(false);

  async function asReference(raw: string): Promise<string | Refusal> {
    const code = attempt(() => tidyCode(raw));
    if (typeof code === 'string' && labelOf(code, site.reference.studies))
      return new Refusal('code_not_courier');
    return attempt(() => parseCourierRef(raw.replace(/\p{Cc}/gu, '')));
  }
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={t('courier')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        right={
          <IconButton
            icon="barcode-outline"
            color="accent"
            label={t('scanCourier')}
            onPress={() => setScanning(true)}
          />
        }
      />
      <Sheet visible={isScanning} title={t('courier')} onClose={() => setScanning(false)}>
        <Scanner<string>
          tall
          readsBarcodes
          prompt={t('scanBarcode')}
          rule={() => {
            throw new Refusal('code_not_courier');
          }}
          lookUp={asReference}
          onAccept={(reference) => {
            field.onChange(reference);
            setScanning(false);
          }}
        />
      </Sheet>
    </>
  );
}

/** True at once for a reference that no other box of this site has. Otherwise the user's answer. */
export function useReuseQuestion({
  ask,
}: Question): (shipment: Shipment, reference: string) => Promise<boolean> {
  const { t } = useTranslation('shipments');
  const site = useSite();
  return async (shipment, reference) => {
    const code = await site.read((sql) => sentUnder(sql, shipment, reference));
    return (
      !code ||
      ask({
        title: t('reused.title'),
        message: t('reused.why', { code, reference }),
        confirmLabel: t('reused.yes'),
        cancelLabel: t('reused.no'),
      })
    );
  };
}
