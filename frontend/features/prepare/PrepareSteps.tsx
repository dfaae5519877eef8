import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Steps } from '@/components';

const STEPS = ['parent', 'type', 'tubes'] as const;

export function PrepareSteps({ current }: { current: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation('prepare');
  return <Steps names={STEPS.map((step) => t(`steps.${step}`))} current={STEPS.indexOf(current)} />;
}
