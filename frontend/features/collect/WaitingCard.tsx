import { asActiveSubject, Refusal } from '@csc/domain';
import { router, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorState, Notice, useInFront } from '@/components';
import { useSite, useSyncStatus } from '@/data/hooks';
import { explain } from '@/features/forms/explain';
import { useLastSyncText } from '@/features/home/SyncCard';
import type { Scan } from '@/features/scanner/useScanner';
import { useCollection } from './collection';

/** Offers to register a card that nobody has, and goes on as soon as somebody does. */
export function WaitingCard({ scan }: { scan: Scan }): ReactElement | null {
  const { t } = useTranslation('collect');
  const { collection } = useCollection();
  const site = useSite();
  const inFront = useInFront();
  const revision = useSyncStatus((status) => status.revision);
  const lastSync = useLastSyncText();
  const [problem, setProblem] = useState<unknown>(null);
  const [isSyncing, setSyncing] = useState(false);

  useEffect(() => {
    if (!inFront) return;
    site.scan(scan.code, asActiveSubject).then((subject) => {
      if (collection.state.getState().waitingCard !== scan) return;
      if (subject instanceof Refusal) setProblem(subject);
      else collection.act({ type: 'cardScanned', subject, scan });
    }, setProblem);
  }, [collection, site, scan, inFront, revision]);

  if (!problem) return null;
  if (!(problem instanceof Refusal) || problem.code !== 'subject_unknown')
    return <ErrorState message={explain(problem)} />;
  const form = `/subject/new?code=${scan.code}${scan.typed ? '&typed=1' : ''}`;
  return (
    <View className="gap-2">
      <Notice
        tone="warning"
        title={explain(problem)}
        message={`${lastSync}. ${t('unknownCardWhy')}`}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          label={t('register')}
          onPress={() => router.push(form as Href)}
        />
        <Button
          compact
          className="grow"
          variant="secondary"
          label={t('syncNow')}
          busy={isSyncing}
          onPress={() => {
            setSyncing(true);
            void site.sync.run().then(() => setSyncing(false));
          }}
        />
      </View>
    </View>
  );
}
