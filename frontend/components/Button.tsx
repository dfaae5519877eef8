import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { raised } from '@/constants/sizes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

const looks = {
  primary: { background: 'bg-primary', color: 'inverse' },
  secondary: { background: 'bg-card', color: 'ink' },
  destructive: { background: 'bg-destructive', color: 'inverse' },
  plain: { background: 'bg-transparent', color: 'accent' },
} as const;
const disabledLook = { background: 'bg-card', color: 'quiet' } as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Lower, with the icon beside the label, for buttons that share a row. */
  compact?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  compact,
  className,
}: Props): ReactElement {
  const palette = usePalette();
  const { background, color } = disabled ? disabledLook : looks[variant];
  const symbol = busy ? (
    <ActivityIndicator aria-hidden color={palette[color]} />
  ) : (
    icon && <Icon name={icon} color={color} size={22} />
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={variant === 'plain' ? undefined : raised}
      className={clsx('max-w-full justify-center rounded-control', background, className)}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 py-2',
          compact ? 'px-3' : 'min-h-button px-5',
        )}
      >
        {symbol}
        <Text bold color={color} className={clsx('shrink text-center', !compact && 'grow')}>
          {label}
        </Text>
        {symbol && !compact && <View className="w-5" />}
      </View>
    </Touchable>
  );
}
