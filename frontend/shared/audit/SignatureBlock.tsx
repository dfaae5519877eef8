import { showTime, type Signature } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components';

/** Who signed, when, and what the signature means. */
export function SignatureBlock({ signature }: { signature: Signature }): ReactElement {
  const { t } = useTranslation('audit');
  return (
    <View accessible className="flex-row gap-2 rounded-control border border-line bg-page p-3">
      <Icon name="ribbon-outline" size={22} />
      <View className="flex-1">
        <Text bold>{t('signedBy', { name: signature.name })}</Text>
        <Text variant="small">{showTime(signature.signedAt)}</Text>
        <Text variant="small">{t(`meaning.${signature.meaning}`)}</Text>
        <Text variant="small" color="quiet">
          {t(`checkedBy.${signature.passwordCheckedBy}`)}
        </Text>
      </View>
    </View>
  );
}
