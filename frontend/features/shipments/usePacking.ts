import type { Sample } from '@csc/domain';
import { useCallback, useState } from 'react';
import { useSite } from '@/shared/hooks';
import type { Scan } from '@/shared/scanner/scanning';
import { typedCodes } from '@/shared/scanner/typedCodes';

interface Packing {
  /** How many tubes went into the box since this screen opened. */
  readonly scans: number;
  /** The tubes that came out and could go back, the last first. */
  readonly removed: readonly Sample[];
  readonly error: unknown;
  readonly pack: (tube: Sample, scan?: Scan) => Promise<void>;
  readonly remove: (tube: Sample) => void;
  readonly undoRemoval: () => void;
}

export function usePacking(shipmentId: string): Packing {
  const site = useSite();
  const [scans, setScans] = useState(0);
  const [removed, setRemoved] = useState<Sample[]>([]);
  const [error, setError] = useState<unknown>(null);

  async function pack({ id: sampleId }: Sample, scan?: Scan): Promise<void> {
    setError(null);
    setScans((count) => count + 1);
    const payload = { shipmentId, sampleId, manualEntry: typedCodes(scan) };
    await site.save({ name: 'shipment.add', payload });
    setRemoved((tubes) => tubes.filter(({ id }) => id !== sampleId));
  }
  const remove = useCallback(
    (tube: Sample) => {
      setError(null);
      site
        .save({ name: 'shipment.remove', payload: { shipmentId, sampleId: tube.id } })
        .then(
          () =>
            tube.status !== 'Invalid' && !tube.doNotTest && setRemoved((tubes) => [tube, ...tubes]),
          setError,
        );
    },
    [site, shipmentId],
  );
  const undoRemoval = (): void => void (removed[0] && pack(removed[0]).catch(setError));
  return { scans, removed, error, pack, remove, undoRemoval };
}
