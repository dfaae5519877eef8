import '../global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Appearance } from '@/components/Appearance';

export default function RootLayout(): ReactElement {
  return (
    <Appearance>
      <Stack screenOptions={{ headerShown: false }} />
    </Appearance>
  );
}
