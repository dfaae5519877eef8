import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Steps } from '@/components';
import { useSignedIn } from '@/data/hooks';

const STEPS = ['subject', 'tube', 'details'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation('collect');
  // Phones are shared, and the tube will carry this name. The tube step needs the room.
  const recorder = t('recordingAs', { name: useSignedIn().user.displayName });
  return (
    <Steps
      aside={step === 'tube' ? undefined : recorder}
      names={STEPS.map((name) => t(`steps.${name}`))}
      current={STEPS.indexOf(step)}
    />
  );
}
