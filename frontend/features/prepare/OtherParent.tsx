import type { Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchQuestion } from '@/shared/scanner/SwitchQuestion';

interface Props {
  parent: Sample;
  other: Sample;
  onSwitch: () => void;
  onStay: () => void;
}

/** The labels that follow another subject's tube are likely to be for that subject. */
export function OtherParent({ parent, other, ...answers }: Props): ReactElement {
  const { t } = useTranslation('prepare');
  return (
    <SwitchQuestion
      {...answers}
      title={t('otherSubject')}
      message={t('otherSubjectWhy', {
        code: other.tubeQr,
        other: other.subjectNumber,
        number: parent.subjectNumber,
      })}
      switchLabel={t('switchTo', { number: other.subjectNumber })}
      stayLabel={t('stayWith', { number: parent.subjectNumber })}
    />
  );
}
