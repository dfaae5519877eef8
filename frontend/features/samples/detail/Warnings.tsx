import type { Sample } from '@csc/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Notice, Text } from '@/components';
import { SignatureBlock } from '@/shared/audit/SignatureBlock';
import { showInvalidReason } from '@/shared/audit/values';
import { openRecord } from '@/shared/records/links';
import { AliquotsNotice } from '@/shared/records/AliquotsNotice';
import type { TubeFacts } from '@/shared/records/tube';

function OtherRecord({ title, tube }: { title: string; tube: Sample }): ReactElement {
  const { t } = useTranslation('records');
  const subtitle = t('subject', { number: tube.subjectNumber });
  return (
    <ListRow title={title} subtitle={subtitle} onPress={() => openRecord('sample', tube.id)} />
  );
}

/** What must be read before anything else about the tube. */
export function Warnings({ tube }: { tube: TubeFacts }): ReactElement {
  const { record, sync, replaces, replacedBy } = tube;
  const { t } = useTranslation(['samples', 'records']);
  const { invalidReason, invalidText, lateInvalidation, parentInvalid, signature } = record;
  const isCondemned = invalidReason !== null || lateInvalidation !== null;
  return (
    <>
      {isCondemned && (
        <View className="gap-2 rounded-control border border-error bg-error-soft p-3">
          <View accessible role="status" className="gap-0.5">
            <Text variant="label" color="error">
              {invalidReason
                ? t('detail.invalid', { reason: showInvalidReason(invalidReason) })
                : t('detail.late')}
            </Text>
            {invalidText ? <Text>{invalidText}</Text> : null}
            <Text variant={invalidReason ? 'small' : 'body'}>
              {invalidReason
                ? t('detail.codeTaken')
                : t('detail.lateWhy', { reason: showInvalidReason(lateInvalidation ?? '') })}
            </Text>
          </View>
          {signature && <SignatureBlock signature={signature} />}
        </View>
      )}
      {replacedBy && (
        <OtherRecord
          title={t('detail.replacedBy', { code: replacedBy.tubeQr })}
          tube={replacedBy}
        />
      )}
      {replaces && (
        <OtherRecord title={t('detail.replaces', { code: replaces.tubeQr })} tube={replaces} />
      )}
      {replacedBy && <AliquotsNotice oldId={record.id} />}
      {replaces && <AliquotsNotice oldId={replaces.id} />}
      {record.parentReplaced && !replacedBy && (
        <Notice
          tone="error"
          title={t('detail.parentReplaced')}
          message={t('detail.parentReplacedWhy')}
        />
      )}
      {parentInvalid && !record.parentReplaced && (
        <Notice
          tone="error"
          title={t('records:parentInvalid')}
          message={t('detail.parentInvalidWhy')}
        />
      )}
      {sync === 'attention' && (
        <Notice
          tone="warning"
          message={t('detail.attention')}
          action={{ label: t('detail.resolve'), onPress: () => router.push('/attention' as Href) }}
        />
      )}
    </>
  );
}
