import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '@/components';
import { SignatureBlock } from '@/features/audit/SignatureBlock';
import { showInvalidReason } from '@/features/audit/values';
import type { TubeFacts } from '../tube';

/** What must be read before anything else about the tube. */
export function Warnings({ tube: { record, sync } }: { tube: TubeFacts }): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const { invalidReason, invalidText, lateInvalidation, parentInvalid, signature } = record;
  const isCondemned = invalidReason !== null || lateInvalidation !== null;
  return (
    <>
      {isCondemned && (
        <View className="gap-2 rounded-box border border-error bg-error-soft p-3">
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
      {parentInvalid && (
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
