import { asChildOf, asParent, MOST_CHILDREN, Refusal, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Choices, Notice, SectionHeading, SubScreen, UndoNotice } from '@/components';
import { shownRecord } from '@/data/database/read-records';
import { useReference, useSite, useSiteQuery } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { Flags } from '@/shared/records/badges';
import { TubeRow } from '@/shared/records/TubeRow';
import { Scanner } from '@/shared/scanner/Scanner';
import { useCodeField } from '@/shared/scanner/useCodeField';
import type { Scan } from '@/shared/scanner/scanning';
import { isAmong } from '@/shared/scanner/sightings';
import { ChildRow } from './ChildRow';
import { DetailsRow } from './DetailsRow';
import { OtherParent } from './OtherParent';
import { PrepareSteps } from './PrepareSteps';
import { usePreparation, type Started } from './usePreparation';
import { VolumeLeft } from './VolumeLeft';

interface Props {
  started: Started;
  /** The tubes of the last preparation, which may still stand in view. */
  handled: readonly string[];
  onRescan: () => void;
  onSwitch: (parent: Sample, scan: Scan) => void;
  onSaved: Parameters<typeof usePreparation>[1];
}

export function PreparationForm({
  started,
  handled,
  onRescan,
  onSwitch,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation('prepare');
  const { parent } = started;
  const types = useReference().sampleTypes.filter(
    ({ category, retired }) => category === 'preparation' && !retired,
  );
  const preparation = usePreparation(started, onSaved);
  const { control, type, rows, removed, save } = preparation;
  const [isChoosing, setChoosing] = useState(false);
  const guard = useLeaveGuard(rows.length > 0, preparation.discard);
  const codeField = useCodeField();
  // A sync may correct the parent's volume meanwhile.
  const { data: shown } = useSiteQuery(['parent', parent.id], (sql) =>
    shownRecord(sql, 'sample', parent.id),
  );
  const codes = rows.map(({ code }) => code);
  const site = useSite();
  const [other, setOther] = useState<{ tube: Sample; scan: Scan } | null>(null);

  async function stopForOtherSubject({ code }: Refusal, scan: Scan): Promise<boolean> {
    if (code !== 'code_taken' || isAmong(scan.code, handled)) return false;
    const tube = await site.scan(scan.code, asParent(site.actor));
    if (tube instanceof Refusal || tube.subjectId === parent.subjectId) return false;
    setOther({ tube, scan });
    return true;
  }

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
      rule={asChildOf(parent, codes)}
      workId={started.id}
      job="prepare"
      carried={[parent.tubeQr, ...codes]}
      needsTap={(code) => removed.some((tube) => tube.code === code)}
      onRefuse={stopForOtherSubject}
      question={
        other && (
          <OtherParent
            parent={parent}
            other={other.tube}
            onSwitch={() => onSwitch(other.tube, other.scan)}
            onStay={() => setOther(null)}
          />
        )
      }
      offer={t('putBack')}
      codeField={codeField}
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
          {codeField.notice}
          {save.error ? <Notice tone="error" message={explain(save.error)} /> : null}
          {removed[0] && <UndoNotice label={removed[0].code} onUndo={preparation.undoRemoval} />}
          <VolumeLeft control={control} parentMl={(shown?.record ?? parent).volumeMl} />
          <Button
            icon="save-outline"
            label={t('save')}
            busy={save.busy}
            onPress={codeField.before(save.run)}
          />
        </>
      }
    >
      {/* With a type that was carried over, this is the first sight of the parent. */}
      {shown && rows.length === 0 && <TubeRow tube={shown} />}
      {shown && rows.length > 0 && <Flags sync="synced" tube={shown.record} />}
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionHeading>{t('children', { count: rows.length })}</SectionHeading>
        <Button
          compact
          variant="plain"
          label={t('changeType')}
          onPress={codeField.before(() => setChoosing(true))}
        />
      </View>
      {rows.map(({ id, code }, index) => (
        <ChildRow
          key={id}
          control={control}
          index={index}
          code={code}
          onRemove={preparation.remove}
          onVolumeChange={save.reset}
        />
      ))}
      <DetailsRow control={control} onChange={preparation.setDetails} />
      {guard.question}
    </SubScreen>
  );
}
