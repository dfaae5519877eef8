// Before tubes move to another subject, the user sees the two records side by side.
import { codeKey, searchKeyOf, type Subject } from '@csc/domain';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Checkbox, Notice, Text } from '@/components';
import { showField, showValue } from '@/shared/audit/values';
import { useNames } from '@/shared/records/names';
import type { CardAnswer } from './answers';
import type { RefusedWork } from './queries';

const FIELDS = ['qrCode', 'subjectNumber', 'yearOfBirth'] as const;
type Compared = (typeof FIELDS)[number];

/** Everything differs from a subject that this phone does not have. */
export function differences(entered: Subject | undefined, existing: Subject): Compared[] {
  const keyOf = (subject: Subject, field: Compared): string =>
    field === 'qrCode' ? codeKey(subject.qrCode) : searchKeyOf(String(subject[field]));
  return FIELDS.filter((field) => !entered || keyOf(entered, field) !== keyOf(existing, field));
}

function SideBySide({ entered, existing }: { entered?: Subject; existing: Subject }): ReactElement {
  const { t } = useTranslation('attention');
  const glossary = { names: useNames(), labels: {} };
  const differing = differences(entered, existing);
  return (
    <Card className="px-2">
      <View className="flex-row gap-2 px-2">
        <Text bold className="flex-1">
          {t('compare.entered')}
        </Text>
        <Text bold className="flex-1">
          {t('compare.existing')}
        </Text>
      </View>
      {FIELDS.map((field) => {
        const differs = differing.includes(field);
        return (
          <View
            accessible
            key={field}
            className={clsx('rounded-control px-2 py-1', differs && 'bg-warning-soft')}
          >
            <Text variant="small" bold={differs} color={differs ? 'warning' : 'quiet'}>
              {differs ? t('compare.differs', { field: showField(field) }) : showField(field)}
            </Text>
            <View className="flex-row gap-2">
              <Text className="flex-1">{showValue(field, entered?.[field], glossary)}</Text>
              <Text className="flex-1">{showValue(field, existing[field], glossary)}</Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

interface Props {
  work: RefusedWork;
  value: CardAnswer;
  onChange: (value: CardAnswer | null) => void;
}

export function SamePerson({ work, value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['attention', 'scanner']);
  const { subject: entered, item, dependents } = work;
  const { subject: existing } = value;
  const differing = differences(entered, existing);
  const number = existing.subjectNumber;
  const isMerge = item.name === 'subject.create';
  const year = isMerge && existing.yearOfBirth === null ? entered?.yearOfBirth : null;
  return (
    <>
      <SideBySide entered={entered} existing={existing} />
      {differing.includes('qrCode') && differing.includes('subjectNumber') && (
        <Notice tone="error" message={t('compare.strangers')} />
      )}
      {existing.status === 'Withdrawn' && (
        <Notice tone="warning" message={t('compare.withdrawn', { number })} />
      )}
      {differing.length > 0 && (
        <Checkbox
          label={t('compare.confirm')}
          checked={value.isConfirmed}
          onChange={(isConfirmed) => onChange({ ...value, isConfirmed })}
        />
      )}
      {year ? (
        <Checkbox
          label={t('compare.takeYear', { year, number })}
          checked={value.yearOfBirth !== undefined}
          onChange={(isTaken) => onChange({ ...value, yearOfBirth: isTaken ? year : undefined })}
        />
      ) : null}
      {entered && differing.includes('qrCode') && (
        <Notice
          icon="card-outline"
          message={t('compare.takeBack', { old: entered.qrCode, kept: existing.qrCode })}
        />
      )}
      {dependents.some(
        ({ name }) => name === 'subject.withdraw' || name === 'subject.revoke_use',
      ) && <Notice tone="warning" message={t('compare.withdrawal', { number })} />}
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={t('scanner:rescan')}
        onPress={() => onChange(null)}
      />
    </>
  );
}
