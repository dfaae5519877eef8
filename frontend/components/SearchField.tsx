import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { usePalette } from './usePalette';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The blue button at the end, such as "Scan a tube". */
  action?: { icon: IconName; label: string; onPress: () => void };
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  action,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row overflow-hidden rounded-full border border-outline bg-card web:focus-within:border-accent">
      <View className="justify-center pl-4">
        <Icon name="search" color="quiet" size={20} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={usePalette().quiet}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-field min-w-0 flex-1 px-2 font-regular text-body text-ink web:outline-none"
      />
      {value ? (
        <IconButton
          icon="close"
          color="quiet"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
      {action && <IconButton {...action} color="inverse" className="w-14 bg-primary" />}
    </View>
  );
}
