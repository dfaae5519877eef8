import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorState, Notice } from '@/components';
import type { KeptDraft } from '@/data/drafts';
import { useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useQuestion } from '@/shared/forms/useQuestion';

interface Props {
  draft: KeptDraft;
  /** The code of the tube that it records again. */
  replaces?: string;
  /** Without it, the notice says which card finishes the tube. */
  onFinish?: () => void;
}

/** Tubes that wait to be saved, with the two ways to end that. */
export function KeptNotice({ draft, replaces, onFinish }: Props): ReactElement {
  const { t } = useTranslation('drafts');
  const site = useSite();
  const { id, job, userName, subjectNumber: number } = draft;
  const codes = draft.codes.join(', ');
  const question = useQuestion();
  const discard = useAction(async () => {
    const isSure = await question.ask({
      destructive: true,
      title: t('discardTitle'),
      message: t('discardWhy', { codes: codes || t('noLabel') }),
      confirmLabel: t('discard'),
      cancelLabel: t('keep'),
    });
    if (isSure) await site.discardDraft(id);
  });
  const lines = [
    t(`unsaved.${job}`, { number }),
    [codes, userName && t('startedBy', { name: userName })].filter(Boolean).join(' · '),
    replaces && t('replaces', { code: replaces }),
    !onFinish && t(draft.isWithdrawn ? 'withdrawn' : 'how', { number }),
  ];
  return (
    <View className="gap-2">
      <Notice tone="warning" title={t(`title.${job}`)} message={lines.filter(Boolean).join('\n')} />
      {discard.error ? <ErrorState message={explain(discard.error)} /> : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          className="grow"
          label={t('discard')}
          onPress={discard.run}
        />
        {onFinish && <Button compact className="grow" label={t('finish')} onPress={onFinish} />}
      </View>
      {question.dialog}
    </View>
  );
}
