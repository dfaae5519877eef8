import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '@/constants/colors';

/** The current colours, for props that take no class name. */
export function usePalette(): Palette {
  return palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
