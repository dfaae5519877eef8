// Everything that can come between a card's scan and Save.
import { asActiveSubject, Refusal } from '@csc/domain';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useInFront } from '@/components';
import { useAccess, useSite } from '@/shared/hooks';
import type { SiteData } from '@/data/site';
import type { Collection } from './collection';

/** The subjects' cards that were last in front of this phone. */
const LAST_CARDS = 'last cards';

const CHECK_EVERY_MS = 5000;

/** A sync may have withdrawn, renumbered or re-carded the subject. */
async function judgeCardAgain(collection: Collection, site: SiteData): Promise<void> {
  const { card, subject } = collection.state.getState();
  if (!card) return;
  const holder = await site.scan(card.code, asActiveSubject);
  if (collection.state.getState().card !== card) return;
  if (holder instanceof Refusal) collection.note({ type: 'lapsed', lapse: holder });
  else if (holder.id !== subject?.id) collection.note({ type: 'lapsed', lapse: 'reassigned' });
  else if (JSON.stringify(holder) !== JSON.stringify(subject))
    collection.note({ type: 'subjectUpdated', subject: holder });
}

export function useLapses(collection: Collection): void {
  const access = useAccess();
  const site = useSite();
  const navigation = useNavigation();
  const inFront = useInFront();

  useEffect(() => {
    // A card can lie there through a restart or a change of user. If the storage fails, Save says so.
    site.recall<string[]>(LAST_CARDS).then(
      (codes) => collection.note({ type: 'cardsRemembered', codes: codes ?? [] }),
      () => undefined,
    );
    const stops = [
      collection.state.subscribe(({ lastCards }, before) => {
        if (lastCards !== before.lastCards)
          site.remember(LAST_CARDS, lastCards).catch(() => undefined);
      }),
      access.state.subscribe(({ phase }) => {
        if (phase === 'locked') collection.note({ type: 'lapsed', lapse: 'locked' });
      }),
      site.sync.status.subscribe(({ revision }, before) => {
        // If this read fails, Save still checks the subject.
        if (revision !== before.revision) judgeCardAgain(collection, site).catch(() => undefined);
      }),
      // A screen opened over this one, such as a tube's detail, does not count as leaving.
      navigation.addListener('state', ({ data: { state: tabs } }) => {
        if (tabs.routes[tabs.index]?.name !== 'collect')
          collection.note({ type: 'lapsed', lapse: 'left' });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [collection, access, site, navigation]);

  useEffect(() => {
    if (!inFront) return;
    const check = (): void => void collection.lapseIfIdle();
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    const appState = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [collection, inFront]);
}
