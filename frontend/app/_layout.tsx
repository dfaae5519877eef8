import '../global.css';
import '@/features/forms/useBrowserBack';
import type { ReactElement } from 'react';
import { Appearance } from '@/components/Appearance';
import { SessionRoot } from '@/features/session/SessionRoot';

export default function RootLayout(): ReactElement {
  return (
    <Appearance>
      <SessionRoot />
    </Appearance>
  );
}
