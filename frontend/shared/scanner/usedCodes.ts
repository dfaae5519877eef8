import type { SiteData } from '@/data/site';

const bySite = new WeakMap<SiteData, Map<string, Set<string>>>();

/** The labels that a job has taken and that may still lie in view, whichever of its screens opens next. */
export function usedCodesOf(site: SiteData, job: string | undefined): Set<string> {
  if (job === undefined) return new Set();
  const byJob = bySite.get(site) ?? new Map<string, Set<string>>();
  const used = byJob.get(job) ?? new Set();
  bySite.set(site, byJob.set(job, used));
  return used;
}
