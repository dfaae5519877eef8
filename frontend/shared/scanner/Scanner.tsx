import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { announce, Button, Notice, Text } from '@/components';
import { useAccess, useSite } from '@/shared/hooks';
import { StillDownloading } from '@/shared/sync/StillDownloading';
import { CameraPane } from './CameraPane';
import { CodeField, sitesWithReader } from './CodeField';
import { Scanning, type ScannerRules } from './scanning';
import type { CodeFieldGuard } from './useCodeField';
import { InViewNotice, RefusalNotice, SeveralCodes } from './Verdict';

const tones = {
  accepted: 'success',
  asking: 'info',
  refused: 'error',
  several: 'warning',
} as const;

export interface ScannerProps<T> extends Omit<ScannerRules<T>, 'isPaused'> {
  /** What to scan, such as "Scan the tube". */
  prompt: string;
  /** For a screen with little else on it. */
  tall?: boolean;
  readsBarcodes?: boolean;
  /** Stands in the verdict's place. Until it is answered, the camera only watches. */
  question?: ReactNode;
  /** The words with which a code in view is offered. */
  offer?: string;
  codeField?: Pick<CodeFieldGuard, 'ref' | 'onEdit'>;
}

/** Camera, Code field and verdict. It belongs in a screen's `pinned` part, so that all stay in view. */
export function Scanner<T>({
  prompt,
  tall,
  readsBarcodes,
  question,
  offer,
  codeField,
  ...rules
}: ScannerProps<T>): ReactElement {
  const { t } = useTranslation('scanner');
  const [access, site] = [useAccess(), useSite()];
  const [scanning] = useState(() => new Scanning<T>(access, site));
  const { outcome, inView } = useStore(scanning.state);
  const [isTyping, setTyping] = useState(sitesWithReader.has(site));

  useLayoutEffect(() => scanning.follow({ ...rules, isPaused: Boolean(question) }));
  useEffect(() => {
    const timer = setInterval(() => scanning.forgetIfGone(), 500);
    return () => {
      clearInterval(timer);
      scanning.follow(null);
    };
  }, [scanning]);
  // A code that was refused for want of the site's data is judged again once that has come.
  useEffect(
    () =>
      site.sync.status.subscribe(
        (now, before) =>
          before.lastSyncAt === null && now.lastSyncAt !== null && scanning.scanAgain(),
      ),
    [site, scanning],
  );
  useEffect(() => {
    if (outcome?.kind === 'accepted') announce(`${t('accepted')}. ${outcome.scan.code}`);
  }, [outcome, t]);

  const choose = (code: string): void => void scanning.submit(code, 'chosen');
  const hasVerdict = Boolean(question || inView || (outcome && outcome.kind !== 'accepted'));
  return (
    <View className="gap-2">
      {isTyping ? (
        <CodeField
          ref={codeField?.ref}
          onEdit={codeField?.onEdit}
          onClose={() => setTyping(false)}
          prompt={prompt}
          onSubmit={(typed) => scanning.submit(typed, 'typed')}
        />
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="grow basis-32">
            {prompt}
          </Text>
          <Button
            compact
            variant="secondary"
            icon="keypad-outline"
            label={t('typeCode')}
            onPress={() => setTyping(true)}
          />
        </View>
      )}
      <CameraPane
        size={tall ? 'tall' : hasVerdict || isTyping ? 'low' : 'usual'}
        readsBarcodes={readsBarcodes}
        onCode={scanning.see}
        onStart={scanning.cameraStarted}
        tone={question ? 'warning' : outcome ? tones[outcome.kind] : 'neutral'}
      />
      {question || (
        <>
          {outcome?.kind === 'refused' && <RefusalNotice {...outcome} />}
          {outcome?.kind === 'asking' && (
            <Notice small message={t('asking', { code: outcome.scan.code })} />
          )}
          {outcome?.kind === 'several' && (
            <SeveralCodes
              codes={outcome.codes}
              onChoose={choose}
              onScanAgain={() => scanning.scanAgain()}
            />
          )}
          {(!hasVerdict || inView?.refusal === null || outcome?.kind === 'several') && (
            <StillDownloading affects="labels" />
          )}
          {inView && <InViewNotice {...inView} offer={offer} onChoose={choose} />}
        </>
      )}
    </View>
  );
}
