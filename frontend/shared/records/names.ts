import type { Reference } from '@csc/domain';
import { useReference } from '@/shared/hooks';

export interface Names {
  study(id: string): string;
  site(id: string): string;
  type(id: string): string;
}

export function namesIn({ studies, sites, sampleTypes }: Reference): Names {
  return {
    study: (id) => studies.find((study) => study.id === id)?.code ?? id,
    site: (id) => sites.find((site) => site.id === id)?.name ?? id,
    type: (id) => sampleTypes.find((type) => type.id === id)?.name ?? id,
  };
}

export function useNames(): Names {
  return namesIn(useReference());
}
