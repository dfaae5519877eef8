import { asChildOf, MOST_CHILDREN } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Choices, Notice, SectionHeading, SubScreen, UndoNotice } from '@/components';
import { shownRecord } from '@/data/database/read-records';
import { useReference, useSiteQuery } from '@/data/hooks';
import { explain } from '@/features/forms/explain';
import { useLeaveGuard } from '@/features/forms/useLeaveGuard';
import { Flags } from '@/features/records/badges';
import { TubeRow } from '@/features/records/TubeRow';
import { Scanner } from '@/features/scanner/Scanner';
import { useCodeBox } from '@/features/scanner/useCodeBox';
import { ChildRow } from './ChildRow';
import { PrepareSteps } from './PrepareSteps';
import { usePreparation, type Started } from './usePreparation';
import { VolumeLeft } from './VolumeLeft';

interface Props {
  started: Started;
  onRescan: () => void;
  onSaved: Parameters<typeof usePreparation>[1];
}

export function PreparationForm({ started, onRescan, onSaved }: Props): ReactElement {
  const { t } = useTranslation('prepare');
  const { parent } = started;
  const types = useReference().sampleTypes.filter(({ category }) => category === 'preparation');
  const preparation = usePreparation(started, onSaved);
  const { control, type, rows, removed, save } = preparation;
  const [isChoosing, setChoosing] = useState(false);
  const guard = useLeaveGuard(rows.length > 0, preparation.discard);
  const codeBox = useCodeBox();
  // A sync may correct the parent's volume meanwhile.
  const { data: shown } = useSiteQuery(['parent', parent.id], (sql) =>
    shownRecord(sql, 'sample', parent.id),
  );
  const codes = rows.map(({ code }) => code);

  if (!type || isChoosing) {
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
          value={type?.id}
          onChange={(id) => {
            types.filter((one) => one.id === id).forEach(preparation.chooseType);
            setChoosing(false);
          }}
        />
        {rows.length === 0 && (
          <Button compact variant="plain" label={t('otherParent')} onPress={onRescan} />
        )}
        {guard.question}
      </SubScreen>
    );
  }
  const scanner = (
    <Scanner
      prompt={t('scanChild')}
      judge={asChildOf(parent, codes)}
      workId={started.id}
      carried={[parent.tubeQr, ...codes]}
      tapOnly={removed.map(({ code }) => code)}
      offer={t('putBack')}
      codeBox={codeBox.ref}
      onAccept={(_, scan) => preparation.add(scan)}
    />
  );
  return (
    <SubScreen
      key="tubes"
      title={t('title')}
      subtitle={t('from', { type: type.name, code: parent.tubeQr })}
      pinned={
        rows.length < MOST_CHILDREN ? (
          scanner
        ) : (
          <Notice message={t('full', { limit: MOST_CHILDREN })} />
        )
      }
      footer={
        <>
          {codeBox.notice}
          {save.error ? <Notice tone="error" message={explain(save.error)} /> : null}
          {removed[0] && <UndoNotice label={removed[0].code} onUndo={preparation.undoRemoval} />}
          <VolumeLeft control={control} parentMl={(shown?.record ?? parent).volumeMl} />
          <Button
            icon="save-outline"
            label={t('save')}
            busy={save.busy}
            onPress={codeBox.before(save.run)}
          />
        </>
      }
    >
      {shown && <Flags sync="synced" tube={shown.record} />}
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionHeading>{t('children', { count: rows.length })}</SectionHeading>
        <Button
          compact
          variant="plain"
          label={t('changeType')}
          onPress={codeBox.before(() => setChoosing(true))}
        />
      </View>
      {rows.map(({ id, code }, index) => (
        <ChildRow
          key={id}
          control={control}
          index={index}
          code={code}
          onRemove={() => preparation.remove(index)}
          onVolumeChange={save.reset}
        />
      ))}
      {guard.question}
    </SubScreen>
  );
}
