import { useState, type ReactElement } from 'react';
import { AcceptedCode } from './AcceptedCode';
import { Scanner, type ScannerProps } from './Scanner';
import type { Scan } from './scanning';

interface Props<T> extends ScannerProps<T> {
  scan: Scan | null;
  onRescan: () => void;
}

/** A form's one code: the scanner until it has one, and then that code. */
export function ScanField<T>({ scan, onRescan, carried = [], ...scanner }: Props<T>): ReactElement {
  const [dropped, setDropped] = useState<string[]>([]);
  if (!scan) return <Scanner {...scanner} carried={[...carried, ...dropped]} />;
  return (
    <AcceptedCode
      scan={scan}
      onRescan={() => {
        setDropped([scan.code]);
        onRescan();
      }}
    />
  );
}
