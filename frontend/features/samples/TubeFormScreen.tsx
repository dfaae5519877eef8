// What Edit and Invalidate share: they load their tube, and name it above the form.
import type { Sample } from '@csc/domain';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SubScreen, Text } from '@/components';
import { StatusBadge } from '@/shared/records/badges';
import { MissingRecord } from '@/shared/records/DetailScreen';
import { useNames } from '@/shared/records/names';
import { useTubeRoute } from '@/shared/records/tubeRoute';
import { useTube, type TubeFacts } from '@/shared/records/tube';

export interface TubeFormProps {
  title: string;
  tube: TubeFacts;
  manualEntry: string[] | undefined;
}

export function TubeFormScreen({
  title,
  Form,
}: {
  title: string;
  Form: ComponentType<TubeFormProps>;
}): ReactElement {
  const { id, wasTyped } = useTubeRoute();
  const query = useTube(id);
  const tube = query.data;
  if (tube)
    return (
      <Form title={title} tube={tube} manualEntry={wasTyped ? [tube.record.tubeQr] : undefined} />
    );
  return (
    <SubScreen title={title}>
      <MissingRecord query={query} />
    </SubScreen>
  );
}

export const TubeCard = memo(function TubeCard({ tube }: { tube: Sample }): ReactElement {
  const { t } = useTranslation('records');
  const names = useNames();
  return (
    <Card accessible>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="accent">
          {tube.tubeQr}
        </Text>
        <StatusBadge status={tube.status} />
      </View>
      <Text>{`${t('subject', { number: tube.subjectNumber })} · ${names.type(tube.sampleTypeId)}`}</Text>
    </Card>
  );
});
