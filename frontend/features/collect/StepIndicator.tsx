import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Steps } from '@/components';
import { useSignedIn } from '@/shared/hooks';
import { useCollection } from './collection';

const STEPS = ['subject', 'tube', 'details'] as const;

export const StepIndicator = memo(function StepIndicator({
  step,
}: {
  step: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation('collect');
  // Phones are shared, and the tube will carry this name. The tube step needs the room.
  const recorder = t('recordingAs', { name: useSignedIn().user.displayName });
  const { replaces } = useCollection().flow;
  return (
    <>
      <Steps
        aside={step === 'tube' ? undefined : recorder}
        names={STEPS.map((name) => t(`steps.${name}`))}
        current={STEPS.indexOf(step)}
      />
      {replaces && (
        <Notice
          small
          icon="refresh"
          message={t('again', { code: replaces.tubeQr, number: replaces.subjectNumber })}
        />
      )}
    </>
  );
});
