import type { Sample } from '@csc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import { showValue } from '@/shared/audit/values';
import { useNames } from '@/shared/records/names';
import { EDITABLE, type Edits } from './changes';

/** Old and new, side by side, for each field that changes. */
export const Comparison = memo(function Comparison({
  tube,
  edits,
}: {
  tube: Sample;
  edits: Edits;
}): ReactElement {
  const { t } = useTranslation('samples');
  const glossary = { names: useNames(), labels: {} };
  return (
    <>
      {EDITABLE.filter((field) => edits[field]).map((field) => (
        <View accessible key={field} className="gap-1.5">
          <Text bold>
            {t(
              field === 'collectedAt' && tube.parentSampleId
                ? 'field.preparedAt'
                : `field.${field}`,
            )}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <View className="flex-1 self-stretch rounded-control border border-line bg-card px-3 py-2">
              <Text variant="small" color="quiet">
                {t('edit.before')}
              </Text>
              <Text>{showValue(field, edits[field]?.from, glossary)}</Text>
            </View>
            <Icon name="arrow-forward" color="quiet" size={18} />
            <View className="flex-1 self-stretch rounded-control border border-accent bg-accent-soft px-3 py-2">
              <Text variant="small" color="accent">
                {t('edit.after')}
              </Text>
              <Text bold>{showValue(field, edits[field]?.to, glossary)}</Text>
            </View>
          </View>
        </View>
      ))}
    </>
  );
});
