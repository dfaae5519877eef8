import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Steps } from '@/components';

const STEPS = ['subject', 'tube', 'details'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation('collect');
  return <Steps names={STEPS.map((name) => t(`steps.${name}`))} current={STEPS.indexOf(step)} />;
}
