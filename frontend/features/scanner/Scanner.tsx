import clsx from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce, Button, Notice, Text } from '@/components';
import { explain } from '@/features/forms/explain';
import { AcceptedCode } from './AcceptedCode';
import { CameraPane } from './CameraPane';
import { ManualEntry } from './ManualEntry';
import { useScanner, type ScannerRules } from './useScanner';

const tones = { accepted: 'success', refused: 'error', several: 'warning' } as const;

interface Props<T> extends ScannerRules<T> {
  /** What to scan, such as "Scan the tube". */
  prompt: string;
  /** Gives the camera whatever room the screen has left. */
  tall?: boolean;
  /** Each accepted code becomes the top row of a list below, so the scanner leaves that in view. */
  fillsList?: boolean;
}

/** Camera and manual entry. It goes on scanning for as long as it is shown. */
export function Scanner<T>({ prompt, tall, fillsList, ...rules }: Props<T>): ReactElement {
  const { t } = useTranslation('scanner');
  const { outcome, lingering, cameraStarted, see, submit, scanAgain } = useScanner(rules);
  useEffect(() => {
    if (fillsList && outcome?.kind === 'accepted')
      announce(`${t('accepted')}. ${outcome.scan.code}`);
  }, [fillsList, outcome, t]);
  return (
    <View className={clsx('gap-3', tall && 'grow')}>
      <Text variant="label">{prompt}</Text>
      {outcome?.kind === 'several' && (
        <>
          <Notice tone="warning" title={t('several')} message={t('severalWhich')} />
          {outcome.codes.map((code) => (
            <Button
              key={code}
              variant="secondary"
              label={code}
              onPress={() => void submit(code, false)}
            />
          ))}
          <Button compact variant="plain" label={t('scanAgain')} onPress={scanAgain} />
        </>
      )}
      <CameraPane
        low={fillsList}
        onCode={see}
        onStart={cameraStarted}
        tone={outcome ? tones[outcome.kind] : 'neutral'}
      />
      {outcome?.kind === 'accepted' && !fillsList && <AcceptedCode scan={outcome.scan} />}
      {outcome?.kind === 'refused' && !outcome.scan.typed && (
        <Notice tone="error" title={t('refused')} message={explain(outcome.error)} />
      )}
      {lingering && rules.carriedQuestion ? (
        <Notice
          message={rules.carriedQuestion}
          action={{
            label: t('useLingering', { code: lingering }),
            onPress: () => void submit(lingering, false),
          }}
        />
      ) : null}
      <ManualEntry onSubmit={(typed) => submit(typed, true)} />
    </View>
  );
}
