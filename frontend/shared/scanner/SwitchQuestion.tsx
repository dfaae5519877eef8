import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/components';

interface Props {
  title: string;
  message: string;
  switchLabel: string;
  stayLabel: string;
  onSwitch: () => void;
  onStay: () => void;
}

/** A scanner's `question`, when a code of another subject comes into view. */
export function SwitchQuestion({
  title,
  message,
  switchLabel,
  stayLabel,
  onSwitch,
  onStay,
}: Props): ReactElement {
  return (
    <>
      <Notice small tone="warning" icon="hand-left" title={title} message={message} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          icon="swap-horizontal"
          label={switchLabel}
          onPress={onSwitch}
        />
        <Button compact className="grow" variant="secondary" label={stayLabel} onPress={onStay} />
      </View>
    </>
  );
}
