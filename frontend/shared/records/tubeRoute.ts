// A tube's routes. They remember that its code was typed, for the note on the audit entry.
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { Scan } from '@/shared/scanner/scanning';

export interface TubeRoute {
  readonly id: string;
  readonly wasTyped: boolean;
}

export function openTube(
  { id, wasTyped }: TubeRoute,
  page: '' | '/edit' | '/invalidate' | '/aliquots' = '',
): void {
  router.push(`/sample/${id}${page}${wasTyped ? '?typed=1' : ''}` as Href);
}

export function openScannedTube(id: string, { typed }: Scan): void {
  openTube({ id, wasTyped: typed });
}

export function useTubeRoute(): TubeRoute {
  const { id, typed } = useLocalSearchParams<{ id: string; typed?: string }>();
  return { id, wasTyped: typed === '1' };
}
