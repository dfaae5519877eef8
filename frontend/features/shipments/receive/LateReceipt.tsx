import type { Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useSite } from '@/shared/hooks';
import type { Scan } from '@/shared/scanner/scanning';
import { typedCodes } from '@/shared/scanner/typedCodes';
import { toHoldIn, type Mark } from './check';
import { HoldSheet } from './HoldSheet';
import { MarkSheet } from './MarkSheet';

interface Props {
  tube: Sample;
  scan: Scan;
  onReceived: () => void;
  onClose: () => void;
}

/** A missing tube that has turned up by itself. It is received first, and then any hold is signed. */
export function LateReceipt({ tube, scan, onReceived, onClose }: Props): ReactElement {
  const site = useSite();
  const [toSign, setToSign] = useState<Sample[]>([]);

  async function receive(mark: Mark): Promise<void> {
    const { condition, note } = mark;
    if (condition === 'missing') return;
    const payload = { sampleId: tube.id, condition, note, manualEntry: typedCodes(scan) };
    await site.save({ name: 'sample.receive_late', payload });
    onReceived();
    const toHold = toHoldIn({ [tube.id]: mark }, [tube], site.actor.siteId);
    if (toHold.length > 0) setToSign(toHold);
    else onClose();
  }

  return toSign.length > 0 ? (
    <HoldSheet tubes={toSign} onSigned={onClose} onClose={onClose} />
  ) : (
    <MarkSheet isLate tube={tube} mark={undefined} onDone={receive} onClose={onClose} />
  );
}
