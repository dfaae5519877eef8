import { Refusal } from '@csc/domain';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useInFront } from '@/components';
import { useSite } from '@/data/hooks';
import { useNames } from '@/features/records/names';
import { DRAFT, useCollection } from './collection';
import type { Draft } from './flow';

/** Above the first step's camera: the tube that waits for its subject's card. */
export function UnfinishedTube({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('collect');
  const names = useNames();
  const { subject, tube, typeId, replaces, lapse } = useCollection().flow;
  const action = { label: t('discard'), onPress: onDiscard };
  if (!subject) {
    const title = t('again', { code: replaces?.tubeQr ?? '' });
    return <Notice title={title} message={t('againHow')} action={action} />;
  }
  const facts = [typeId && names.type(typeId), tube?.code].filter(Boolean).join(' · ');
  const isWithdrawn = lapse instanceof Refusal && lapse.code === 'subject_withdrawn';
  const how = isWithdrawn ? '' : t('unfinishedHow', { number: subject.subjectNumber });
  return (
    <Notice
      tone="warning"
      title={t('unfinished')}
      message={`${facts}\n${how}`.trim()}
      action={action}
    />
  );
}

/** For Home, where the user lands after a restart. */
export function UnfinishedNotice(): ReactElement | null {
  const { t } = useTranslation('collect');
  const site = useSite();
  const { data: draft } = useQuery({
    queryKey: ['draft', DRAFT],
    queryFn: () => site.readDraft<Draft>(DRAFT),
    enabled: useInFront(),
    staleTime: 0,
  });
  const number = (draft?.subject ?? draft?.replaces)?.subjectNumber;
  if (number === undefined) return null;
  return (
    <Notice
      tone="warning"
      title={t('unfinished')}
      message={t('unfinishedWhy', { number })}
      action={{ label: t('resume'), onPress: () => router.navigate('/collect') }}
    />
  );
}
