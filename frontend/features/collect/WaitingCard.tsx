import { asActiveSubject, Refusal } from '@csc/domain';
import { router, type Href } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorState, Notice, useInFront } from '@/components';
import { useSite, useSyncStatus } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useLastSyncText } from '@/shared/sync/useLastSyncText';
import type { Scan } from '@/shared/scanner/scanning';
import { holderOf, useCollection } from './collection';
import type { Holder } from './flow';

/** Offers to register a card that nobody has. If a sync brings its subject, going on takes a tap. */
export function WaitingCard({ scan }: { scan: Scan }): ReactElement | null {
  const { t } = useTranslation('collect');
  const { collection } = useCollection();
  const site = useSite();
  const inFront = useInFront();
  const revision = useSyncStatus((status) => status.revision);
  const lastSync = useLastSyncText();
  const [found, setFound] = useState<{ holder?: Holder; problem?: unknown }>({});
  const isRegistering = useRef(false);

  // Whoever has just asked for this card's subject has them at hand. A sync by itself asks nothing.
  const lookUp = useCallback(
    async (wasAsked: boolean) => {
      try {
        const subject = await site.scan(scan.code, asActiveSubject);
        if (subject instanceof Refusal) throw subject;
        const holder = await holderOf(site, subject);
        if (collection.state.getState().waitingCard !== scan) return;
        if (wasAsked) collection.act({ type: 'cardScanned', holder, scan });
        else setFound({ holder });
      } catch (problem) {
        setFound({ problem });
      }
    },
    [collection, site, scan],
  );
  const sync = useAction(() => site.sync.run().then(() => lookUp(true)));

  useEffect(() => {
    if (!inFront) return;
    void lookUp(isRegistering.current);
    isRegistering.current = false;
  }, [lookUp, inFront, revision]);

  const { holder, problem } = found;
  if (holder) {
    const { subjectNumber: number } = holder.subject;
    const onPress = (): void => void collection.act({ type: 'cardScanned', holder, scan });
    return (
      <Notice
        small
        message={t('cardArrived', { code: scan.code, number })}
        action={{ label: t('continueWith', { number }), onPress }}
      />
    );
  }
  if (!problem) return null;
  if (!(problem instanceof Refusal) || problem.code !== 'subject_unknown')
    return <ErrorState message={explain(problem)} />;
  const register = (): void => {
    isRegistering.current = true;
    router.push(`/subject/new?code=${scan.code}${scan.typed ? '&typed=1' : ''}` as Href);
  };
  return (
    <View className="gap-2">
      <Notice
        small
        tone="warning"
        title={explain(problem)}
        message={`${lastSync}. ${t('unknownCardWhy')}`}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button compact className="grow" label={t('register')} onPress={register} />
        <Button
          compact
          className="grow"
          variant="secondary"
          label={t('syncNow')}
          busy={sync.busy}
          onPress={sync.run}
        />
      </View>
    </View>
  );
}
