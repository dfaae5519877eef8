import type { Entity } from '@csc/domain';
import { router, type Href } from 'expo-router';

export function detailOf(entity: Entity, id: string): Href {
  return `/${entity}/${id}` as Href;
}

export function openRecord(entity: Entity, id: string): void {
  router.push(detailOf(entity, id));
}

/** A detail slides up by itself, so its route must not also slide in from the side. */
export function isDetailRoute(name: string): boolean {
  return /^(subject|sample|shipment)\/\[id\](\/index)?$/.test(name);
}
