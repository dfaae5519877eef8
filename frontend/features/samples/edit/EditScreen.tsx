import { parseReason, type Payload } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack, Notice, SubScreen, Text } from '@/components';
import { useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { showBesideField } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { useOldTimeQuestion } from '@/shared/forms/useOldTimeQuestion';
import { useSavedEdit } from '../savedEdit';
import { TubeCard, TubeFormScreen, type TubeFormProps } from '../TubeFormScreen';
import { useObstacle } from '../useObstacle';
import { editsOf } from './changes';
import { EditFields } from './EditFields';
import { NewsSheet, ReviewSheet } from './Sheets';
import { useEditForm } from './useEditForm';

type Edit = Payload<'sample.edit'>;

function EditForm({ title, tube, manualEntry }: TubeFormProps): ReactElement {
  const { t } = useTranslation('samples');
  const site = useSite();
  const { record } = tube;
  const { form, seen, hasChanges, hasTyping, news, acceptNews } = useEditForm(record);
  const obstacle = useObstacle('edit', tube);
  const guard = useLeaveGuard(hasTyping);
  const oldTime = useOldTimeQuestion();
  const [edit, setEdit] = useState<Edit | null>(null);
  const isSaved = useSavedEdit(({ sampleId }) => sampleId === record.id);

  const review = useAction(
    form.handleSubmit(async (values) => {
      const changes = editsOf(seen, values);
      const payload = {
        sampleId: record.id,
        changes,
        reason: parseReason(values.reason),
        manualEntry,
      };
      try {
        await site.preview({ name: 'sample.edit', payload });
      } catch (error) {
        return showBesideField(form, error);
      }
      if (!changes.collectedAt || (await oldTime.confirm(changes.collectedAt.to))) setEdit(payload);
    }),
  );
  const save = useAction(async (payload: Edit) => {
    await site.save({ name: 'sample.edit', payload });
    useSavedEdit.setState({ sampleId: record.id });
    guard.leave(goBack);
  });
  const closeReview = (): void => {
    save.reset();
    setEdit(null);
  };

  // The user's own save is no news.
  const hasNews = Object.keys(news).length > 0 && !save.busy && !isSaved;
  const problem = obstacle ?? (review.error ? explain(review.error) : null);
  const onSeen = (): void => {
    closeReview();
    acceptNews();
  };
  return (
    <SubScreen
      title={title}
      footer={
        <>
          {problem ? <Notice tone="error" message={problem} /> : null}
          <Button
            icon="checkmark"
            label={t(hasChanges ? 'edit.review' : 'edit.unchanged')}
            disabled={!hasChanges || obstacle !== null}
            onPress={review.run}
          />
        </>
      }
    >
      <TubeCard tube={record} />
      <EditFields tube={record} control={form.control} />
      <Text variant="small" color="quiet">
        {t('edit.fixed')}
      </Text>
      {hasNews && <NewsSheet tube={record} news={news} onSeen={onSeen} />}
      {edit && !hasNews && !obstacle && (
        <ReviewSheet tube={record} edit={edit} save={save} onClose={closeReview} />
      )}
      {oldTime.dialog}
      {guard.question}
    </SubScreen>
  );
}

export function EditScreen(): ReactElement {
  const { t } = useTranslation('samples');
  return <TubeFormScreen title={t('edit.title')} Form={EditForm} />;
}
