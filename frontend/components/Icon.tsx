import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import { usePalette } from './usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, color = 'ink', size = 24 }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
