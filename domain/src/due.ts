// What a tube at a site is waiting for, and for how long it may.
import type { ExpectedTube, SampleStatus, Site } from './records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './times';

/** After that, a timed draw that nobody recorded counts as missed. */
export const DRAW_OVERDUE_FOR_MS = 3 * DAY_MS;

/** `handle` is for a draw that may be either prepared or shipped. */
export type TubeJob = 'prepare' | 'ship' | 'handle' | 'report';

export interface NextStep {
  readonly job: TubeJob;
  /** From the draw. */
  readonly withinMs: number | null;
}

export function nextStepOf(
  status: SampleStatus,
  row: ExpectedTube | undefined,
  siteKind: Site['kind'],
): NextStep {
  const { prepareWithinMinutes: minutes, shipWithinHours: hours } = row ?? {};
  const prepare = { job: 'prepare', withinMs: minutes ? minutes * MINUTE_MS : null } as const;
  const ship = { job: 'ship', withinMs: hours ? hours * HOUR_MS : null } as const;
  if (status === 'InShipment') return ship;
  if (siteKind === 'central_lab') return { job: 'report', withinMs: null };
  if (status === 'Received' || (status === 'Collected' && minutes)) return prepare;
  return status === 'Collected' && !hours ? { job: 'handle', withinMs: null } : ship;
}
