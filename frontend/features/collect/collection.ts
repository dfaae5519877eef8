// The running collection: its state, and the clock that decides whether a card's scan still counts.
import { MINUTE_MS, type Subject } from '@csc/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/data/clock';
import { keptDrafts } from '@/data/drafts';
import type { SiteData } from '@/data/site';
import { START, type Flow, type FlowEvent, type Holder, type TubeForm } from './flow';
import { nextFlow } from './nextFlow';

const CARD_COUNTS_FOR_MS = 5 * MINUTE_MS;

export class Collection {
  readonly state: StoreApi<Flow> = createStore<Flow>(() => START);
  private readonly clock: Clock;
  private lastActionMs: number;

  constructor(clock: Clock) {
    this.clock = clock;
    this.lastActionMs = clock.read().atMostMs;
  }

  /** Something that the user did not do, so it does not put off the five minutes. */
  note(event: FlowEvent): void {
    this.state.setState((flow) => nextFlow(flow, event), true);
  }

  /** Forgets the card if it is due. Timers stop while a phone sleeps, so every action asks too. */
  lapseIfIdle(): boolean {
    const { card, otherCard, waitingCard } = this.state.getState();
    const isIdle = this.clock.read().atMostMs - this.lastActionMs >= CARD_COUNTS_FOR_MS;
    if (!isIdle || !(card ?? otherCard ?? waitingCard)) return false;
    this.note({ type: 'lapsed', lapse: 'idle' });
    return true;
  }

  /** Something that the user did. If it comes too late it is dropped, and the answer is false. */
  act(event: FlowEvent): boolean {
    if (this.lapseIfIdle()) return false;
    this.lastActionMs = this.clock.read().atMostMs;
    this.note(event);
    return true;
  }
}

export async function holderOf(site: SiteData, subject: Subject): Promise<Holder> {
  const drafts = await site.read(keptDrafts<TubeForm>);
  return { subject, kept: drafts.find(({ recordId }) => recordId === subject.id) };
}

/** If the storage fails, the tube is still listed as kept. */
export function discardTube(site: SiteData, collection: Collection): void {
  const { draftId } = collection.state.getState();
  if (draftId) site.discardDraft(draftId).catch(() => undefined);
  collection.note({ type: 'ended' });
}

export const CollectionContext = createContext<Collection | null>(null);

export function useCollection(): { collection: Collection; flow: Flow } {
  const collection = use(CollectionContext);
  if (!collection) throw new Error('This step is outside the Collect screen.');
  return { collection, flow: useStore(collection.state) };
}
