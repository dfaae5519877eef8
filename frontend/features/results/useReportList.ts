import { Refusal, shipmentCodeOf, whyNotReport, type Sample, type Tagged } from '@csc/domain';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { recordSource } from '@/data/database/read-records';
import { useSite } from '@/shared/hooks';
import type { Scan } from '@/shared/scanner/scanning';

export interface ReportList {
  /** The latest first. */
  readonly tubes: readonly Sample[];
  readonly scans: readonly Scan[];
  /** Only their own scan brings these back. */
  readonly removedIds: readonly string[];
  /** Of the last box. */
  readonly leftOut: { readonly code: string; readonly count: number } | null;
}

const EMPTY: ReportList = { tubes: [], scans: [], removedIds: [], leftOut: null };

interface Actions {
  add(found: Tagged, scan: Scan): Promise<void>;
  remove(id: string): void;
  clear(): void;
}

/** Starts with the tubes of `?box=`. */
export function useReportList(): ReportList & Actions {
  const site = useSite();
  const { box } = useLocalSearchParams<{ box?: string }>();
  const [list, setList] = useState(EMPTY);

  const addTubes = (tubes: readonly Sample[], leftOut: ReportList['leftOut']): void =>
    setList((last) => ({
      ...last,
      leftOut,
      tubes: [
        ...new Map(
          [...tubes.filter(({ id }) => !last.removedIds.includes(id)), ...last.tubes].map(
            (tube) => [tube.id, tube],
          ),
        ).values(),
      ],
    }));

  const addBox = useCallback(
    async (id: string): Promise<void> => {
      const all = await site.read((sql) => recordSource(sql).samplesWith('shipmentId', [id]));
      const tubes = all.filter(
        (tube) => !tube.reportedAt && !whyNotReport(tube, site.actor, site.reference),
      );
      const count = all.length - tubes.length;
      addTubes(tubes, count > 0 ? { code: shipmentCodeOf(id), count } : null);
    },
    [site],
  );
  useEffect(() => {
    // If the storage fails, the list stays empty, and scanning says why.
    if (box) addBox(box).catch(() => undefined);
  }, [addBox, box]);

  return {
    ...list,
    async add({ entity, record }, scan) {
      if (entity === 'sample' && list.tubes.some(({ id }) => id === record.id))
        throw new Refusal('code_repeated', { code: record.tubeQr });
      setList((last) => ({
        ...last,
        scans: [...last.scans, scan],
        removedIds: last.removedIds.filter((id) => id !== record.id),
      }));
      if (entity === 'sample') addTubes([record], null);
      else await addBox(record.id);
    },
    remove: (id) =>
      setList((last) => ({
        ...last,
        tubes: last.tubes.filter((tube) => tube.id !== id),
        removedIds: [...last.removedIds, id],
      })),
    clear: () => setList(({ removedIds }) => ({ ...EMPTY, removedIds })),
  };
}
