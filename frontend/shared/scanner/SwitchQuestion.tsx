import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice, type IconName } from '@/components';

interface Props {
  icon?: IconName;
  title: string;
  message: string;
  switchLabel: string;
  stayLabel: string;
  onSwitch: () => void;
  onStay: () => void;
}

/** A scanner's `question`, when a code comes into view that may not belong. */
export function SwitchQuestion({
  icon = 'swap-horizontal',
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
        <Button compact className="grow" icon={icon} label={switchLabel} onPress={onSwitch} />
        <Button compact className="grow" variant="secondary" label={stayLabel} onPress={onStay} />
      </View>
    </>
  );
}
