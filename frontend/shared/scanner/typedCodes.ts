import type { Scan } from './scanning';

/** A payload's `manualEntry`: those of its codes that were typed. */
export function typedCodes(...scans: (Scan | null | undefined)[]): string[] | undefined {
  const codes = scans.flatMap((scan) => (scan?.typed ? scan.code : []));
  return codes.length > 0 ? codes : undefined;
}
