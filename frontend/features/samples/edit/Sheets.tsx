import type { Payload, Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components';
import { explain } from '@/shared/forms/explain';
import type { Action } from '@/shared/forms/useAction';
import { useSite } from '@/shared/hooks';
import { TubeCard } from '../TubeFormScreen';
import type { Edits } from './changes';
import { Comparison } from './Comparison';

interface ReviewProps {
  tube: Sample;
  edit: Payload<'sample.edit'>;
  save: Action<[Payload<'sample.edit'>]>;
  onClose: () => void;
}

export function ReviewSheet({ tube, edit, save, onClose }: ReviewProps): ReactElement {
  const { t } = useTranslation('samples');
  const { actor } = useSite();
  return (
    <Sheet
      visible
      title={t('edit.reviewTitle')}
      onClose={onClose}
      footer={
        <>
          {save.error ? <Notice tone="error" message={explain(save.error)} /> : null}
          <Button
            icon="save-outline"
            label={t('edit.save')}
            busy={save.busy}
            onPress={() => save.run(edit)}
          />
        </>
      }
    >
      <TubeCard tube={tube} />
      <Comparison tube={tube} edits={edit.changes} />
      <View accessible>
        <Text bold>{t('edit.reason')}</Text>
        <Text>{edit.reason}</Text>
      </View>
      <Text variant="small" color="quiet">
        {t('edit.credited', { name: actor.displayName })}
      </Text>
    </Sheet>
  );
}

/** Stops the user until they have seen what a sync changed under their form. */
export function NewsSheet({
  tube,
  news,
  onSeen,
}: {
  tube: Sample;
  news: Edits;
  onSeen: () => void;
}): ReactElement {
  const { t } = useTranslation('samples');
  return (
    <Sheet
      visible
      title={t('edit.changedElsewhere')}
      onClose={onSeen}
      footer={<Button label={t('edit.takeCurrent')} onPress={onSeen} />}
    >
      <Comparison tube={tube} edits={news} />
      <Text>{t('edit.typedKept')}</Text>
    </Sheet>
  );
}
