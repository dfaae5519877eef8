import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, Text, ValueRow } from '@/components';
import { showField, showValue } from '@/shared/audit/values';
import { explainRefusal } from '@/shared/forms/explain';
import { useNames } from '@/shared/records/names';
import { titleOf } from '@/shared/sync/refused';
import { bylineOf, enteredIn } from './describe';
import type { RefusedWork } from './queries';

export function Entered({ work: { item, labels } }: { work: RefusedWork }): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label" color="accent">
        {titleOf(item, labels)}
      </Text>
      <Text variant="small" color="quiet">
        {bylineOf(item)}
      </Text>
      {enteredIn(item, { names: useNames(), labels }).map(([label, value]) => (
        <ValueRow key={label} label={label}>
          {value}
        </ValueRow>
      ))}
    </Card>
  );
}

/** What was entered, what stands against it, and what waits on it. */
export function Summary({ work }: { work: RefusedWork }): ReactElement {
  const { t } = useTranslation('attention');
  const { item, dependents, labels } = work;
  const isTooLate = item.name === 'sample.invalidate' && item.lastError?.code === 'tube_shipped';
  return (
    <>
      <Entered work={work} />
      <Notice tone="error" title={t('against')} message={explainRefusal(item.lastError ?? {})} />
      {isTooLate && <Notice tone="warning" message={t('tellLab')} />}
      {dependents.length > 0 && (
        <Card>
          <Text bold>{t('waiting', { count: dependents.length })}</Text>
          {dependents.map((dependent) => (
            <View accessible key={dependent.id}>
              <Text>{titleOf(dependent, labels)}</Text>
              <Text variant="small" color="quiet">
                {bylineOf(dependent)}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

export function NowOnRecord({
  record,
  fields,
}: {
  record: object;
  fields: string[];
}): ReactElement {
  const { t } = useTranslation('attention');
  const glossary = { names: useNames(), labels: {} };
  return (
    <Card>
      <Text variant="label">{t('current')}</Text>
      {fields.map((field) => (
        <ValueRow key={field} label={showField(field)}>
          {showValue(field, Object(record)[field], glossary)}
        </ValueRow>
      ))}
    </Card>
  );
}
