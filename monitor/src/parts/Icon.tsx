import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';

export type IconName = keyof typeof glyphs;

export function Icon({ name }: { name: IconName }): ReactElement {
  return <span className="icon" aria-hidden data-glyph={String.fromCodePoint(glyphs[name])} />;
}
