import '../global.css';
import '@/texts';
import '@/shared/forms/useBrowserBack';
import type { ReactElement } from 'react';
import { Appearance } from '@/components/Appearance';
import { AccessRoot } from '@/features/session/AccessRoot';

export default function RootLayout(): ReactElement {
  return (
    <Appearance>
      <AccessRoot />
    </Appearance>
  );
}
