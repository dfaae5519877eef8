import { attempt, Refusal, type ScanJudge } from '@csc/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useSite } from '@/data/hooks';
import type { Scan, ScannerRules } from '@/features/scanner/useScanner';

interface Arrivals<T> {
  readonly rules: ScannerRules<T | null>;
  /** Says that the server is being asked. */
  readonly notice: ReactNode;
}

/** A box may have been sent since the last sync, so an unknown one is judged again after another. */
export function useArrivals<T>(
  judge: ScanJudge<T>,
  onAccept: (found: T, scan: Scan) => void,
): Arrivals<T> {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const [isAsking, setAsking] = useState(false);

  async function judgeAfterSync(code: string): Promise<T> {
    setAsking(true);
    const found = await site.sync
      .afterSync(() => site.scan(code, judge))
      .finally(() => setAsking(false));
    if (found instanceof Refusal) throw found;
    return found;
  }

  return {
    notice: isAsking && <Notice message={t('asking')} />,
    rules: {
      judge(view, raw) {
        const found = attempt(() => judge(view, raw));
        if (!(found instanceof Refusal)) return found;
        if (found.code === 'shipment_unknown') return null;
        throw found;
      },
      onAccept: async (known, scan) => onAccept(known ?? (await judgeAfterSync(scan.code)), scan),
    },
  };
}
