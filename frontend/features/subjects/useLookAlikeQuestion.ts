import { parseSubjectNumber, type Subject } from '@csc/domain';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/shared/hooks';
import { useQuestion, type Question } from '@/shared/forms/useQuestion';
import { lookAlikeOf } from './queries';

interface LookAlikeQuestion extends Pick<Question, 'dialog'> {
  /** False if a subject has a number like this one, and the user does not say that it is someone else. */
  readonly isNewPerson: (
    typed: Pick<Subject, 'id' | 'studyId' | 'subjectNumber'>,
  ) => Promise<boolean>;
}

export function useLookAlikeQuestion(): LookAlikeQuestion {
  const { t } = useTranslation('subjects');
  const site = useSite();
  const { ask, dialog } = useQuestion();
  return {
    dialog,
    async isNewPerson(typed) {
      const subjectNumber = parseSubjectNumber(typed.subjectNumber);
      const alike = await site.read((sql) => lookAlikeOf(sql, { ...typed, subjectNumber }));
      if (!alike) return true;
      const year = alike.yearOfBirth ?? t('notRecorded');
      return ask({
        title: t('alike.title'),
        message: t('alike.why', { number: alike.subjectNumber, code: alike.qrCode, year }),
        confirmLabel: t('alike.other', { number: subjectNumber }),
        cancelLabel: t('alike.same'),
      });
    },
  };
}
