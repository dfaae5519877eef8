import type { BarcodeBounds } from 'expo-camera';
import type { View } from 'react-native';

/** The middle of a code, in the pane's own points. Both platforms report it so. */
export const placeInPane: (
  bounds: BarcodeBounds,
  pane: View | null,
) => { x: number; y: number } = ({ origin, size }) => ({
  x: origin.x + size.width / 2,
  y: origin.y + size.height / 2,
});
