import { expectedTube, showTimepoint, type Reference } from '@csc/domain';
import { useReference } from '@/shared/hooks';

export interface Names {
  study(id: string): string;
  site(id: string): string;
  type(id: string): string;
  /** The visit and timepoint of a row of the schedule. */
  timepoint(id: string): string;
}

export function namesIn(reference: Reference): Names {
  const { studies, sites, sampleTypes } = reference;
  return {
    study: (id) => studies.find((study) => study.id === id)?.code ?? id,
    site: (id) => sites.find((site) => site.id === id)?.name ?? id,
    type: (id) => sampleTypes.find((type) => type.id === id)?.name ?? id,
    timepoint: (id) => showTimepoint(expectedTube(reference, id) ?? { visit: id, timepoint: null }),
  };
}

export function useNames(): Names {
  return namesIn(useReference());
}
