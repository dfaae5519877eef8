import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, SectionHeading, Text, Touchable } from '@/components';
import { StatusBadge } from '@/shared/records/badges';
import { openRecord } from '@/shared/records/links';
import { useNames } from '@/shared/records/names';
import { branchesFrom, type Branch, type TubeFacts } from '@/shared/records/tube';

const SHOWN_AT_FIRST = 8;
const INDENT = 20;
/** Deeper tubes would leave no room for their codes. */
const DEEPEST_INDENT = 3;

function BranchRow({
  branch: { tube, depth },
  isCurrent,
}: {
  branch: Branch;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const facts = [
    useNames().type(tube.sampleTypeId),
    t('records:volume', { volume: tube.volumeMl }),
  ];
  const frame = 'flex-1 flex-row items-center gap-1 rounded-control border py-2 pl-3 pr-2';
  const content = (
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text bold>{tube.tubeQr}</Text>
        <StatusBadge status={tube.status} />
      </View>
      <Text variant="small" color={isCurrent ? 'accent' : 'quiet'}>
        {(isCurrent ? [t('detail.thisTube'), ...facts] : facts).join(' · ')}
      </Text>
    </View>
  );
  return (
    <View
      className="flex-row items-center gap-1"
      style={{ paddingLeft: Math.min(Math.max(depth - 1, 0), DEEPEST_INDENT) * INDENT }}
    >
      {depth > 0 && <Icon name="return-down-forward" color="quiet" size={INDENT} />}
      {isCurrent ? (
        <View accessible className={clsx(frame, 'border-accent bg-card')}>
          {content}
        </View>
      ) : (
        <Touchable
          onPress={() => openRecord('sample', tube.id)}
          className={clsx(frame, 'border-line bg-card')}
        >
          {content}
          <Icon name="chevron-forward" color="quiet" size={20} />
        </Touchable>
      )}
    </View>
  );
}

/** The tubes that this one came from or gave rise to, as a tree. */
export function Lineage({ tube: { record, family } }: { tube: TubeFacts }): ReactElement | null {
  const { t } = useTranslation('samples');
  const [showsAll, setShowsAll] = useState(false);
  const byId = new Map(family.map((tube) => [tube.id, tube]));
  const line = new Set([record.id]);
  let root = record;
  for (let parent; (parent = byId.get(root.parentSampleId ?? '')); root = parent)
    line.add(parent.id);
  if (family.length <= 1 && root.parentSampleId === null) return null;

  const branches = branchesFrom(root, family);
  const shown = branches.filter(
    ({ tube }, index) => showsAll || index < SHOWN_AT_FIRST || line.has(tube.id),
  );
  return (
    <View className="gap-2">
      <SectionHeading>{t('detail.lineage')}</SectionHeading>
      {root.parentSampleId !== null && (
        <Text variant="small" color="quiet">
          {t('detail.parentElsewhere', { code: root.tubeQr })}
        </Text>
      )}
      {shown.map((branch) => (
        <BranchRow key={branch.tube.id} branch={branch} isCurrent={branch.tube.id === record.id} />
      ))}
      {shown.length < branches.length && (
        <Button
          compact
          variant="secondary"
          label={t('detail.allTubes', { count: branches.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
