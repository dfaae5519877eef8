import { useQuery } from '@tanstack/react-query';
import { useInFront } from '@/components';
import { keptDrafts, type KeptDraft } from '@/data/drafts';
import { useSite } from '@/shared/hooks';

/** Read afresh by each screen and for each one in hand, since keeping one tells nobody. */
export function useKeptDrafts(inHandId: string | null = null): KeptDraft[] {
  const site = useSite();
  const query = {
    queryKey: ['drafts', inHandId],
    queryFn: () => site.read(keptDrafts),
    staleTime: 0,
  };
  return useQuery({ ...query, enabled: useInFront() }).data ?? [];
}
