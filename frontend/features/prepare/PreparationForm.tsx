import { asChildOf, MOST_CHILDREN, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Choices, Notice, SectionHeading, SubScreen, Text } from '@/components';
import { shownRecord } from '@/data/database/read-records';
import { useReference, useSiteQuery } from '@/data/hooks';
import { explain } from '@/features/forms/explain';
import { useLeaveGuard } from '@/features/forms/useLeaveGuard';
import { Flags } from '@/features/records/badges';
import { TubeRow } from '@/features/records/TubeRow';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/useScanner';
import { ChildRow } from './ChildRow';
import { PrepareSteps } from './PrepareSteps';
import { usePreparation } from './usePreparation';
import { VolumeLeft } from './VolumeLeft';

interface Props {
  parent: Sample;
  parentScan: Scan;
  onRescan: () => void;
  onSaved: (childCodes: string[]) => void;
}

export function PreparationForm({ parent, parentScan, onRescan, onSaved }: Props): ReactElement {
  const { t } = useTranslation('prepare');
  const types = useReference().sampleTypes.filter(({ category }) => category === 'preparation');
  const [typeId, setTypeId] = useState<string | null>(null);
  const { control, rows, add, remove, save } = usePreparation(parent, parentScan, onSaved);
  const guard = useLeaveGuard(rows.length > 0);
  // A sync may correct the parent's volume meanwhile.
  const { data: shown } = useSiteQuery(['parent', parent.id], (sql) =>
    shownRecord(sql, 'sample', parent.id),
  );
  const type = types.find(({ id }) => id === typeId);
  const codes = rows.map(({ code }) => code);

  if (!type) {
    return (
      <SubScreen title={t('title')}>
        <PrepareSteps current="type" />
        {shown && <TubeRow tube={shown} />}
        <Choices
          label={t('type')}
          options={types.map(({ id, name, defaultVolumeMl: volume }) => ({
            value: id,
            label: name,
            detail: t('each', { volume }),
          }))}
          value={typeId}
          onChange={setTypeId}
        />
        {rows.length === 0 && (
          <Button compact variant="plain" label={t('otherParent')} onPress={onRescan} />
        )}
        {guard.question}
      </SubScreen>
    );
  }
  return (
    <SubScreen
      key="tubes"
      title={t('title')}
      footer={
        <>
          {save.error ? <Notice tone="error" message={explain(save.error)} /> : null}
          <VolumeLeft control={control} parentMl={(shown?.record ?? parent).volumeMl} />
          <Button
            icon="save-outline"
            label={t('save')}
            busy={save.busy}
            onPress={() => save.run(type)}
          />
        </>
      }
    >
      <PrepareSteps current="tubes" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <Text bold>{type.name}</Text>
          <Text variant="small" color="quiet">
            {t('from', { code: parent.tubeQr })}
          </Text>
        </View>
        <Button compact variant="plain" label={t('changeType')} onPress={() => setTypeId(null)} />
      </View>
      {shown && <Flags sync="synced" tube={shown.record} />}
      {rows.length < MOST_CHILDREN ? (
        <Scanner
          fillsList
          prompt={t('scanChild')}
          carried={[parent.tubeQr, ...codes]}
          judge={asChildOf(parent, codes)}
          onAccept={(_, scan) => add(scan, type)}
        />
      ) : (
        <Notice message={t('full', { limit: MOST_CHILDREN })} />
      )}
      {rows.length > 0 && <SectionHeading>{t('children', { count: rows.length })}</SectionHeading>}
      {rows.map(({ id, code }, index) => (
        <ChildRow
          key={id}
          control={control}
          index={index}
          code={code}
          onRemove={() => remove(index)}
          onVolumeChange={save.reset}
        />
      ))}
      {guard.question}
    </SubScreen>
  );
}
