import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack, Notice, SubScreen } from '@/components';
import { useAccess, useSignedIn } from '@/shared/hooks';
import { NewPasswordForm } from './NewPasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('session');
  const access = useAccess();
  const { user, locks } = useSignedIn();
  const [isDone, setDone] = useState(false);
  return (
    <SubScreen title={t('change.title')} subtitle={user.email}>
      {isDone ? (
        <>
          <Notice tone="success" title={t('change.done')} message={t('change.doneWhy')} />
          <Button label={t('change.leave')} onPress={goBack} />
        </>
      ) : (
        <NewPasswordForm
          // No password stays typed behind the lock.
          key={locks}
          asksPresent
          onChange={(fresh, present) =>
            access.changePassword(present, fresh).then(() => setDone(true))
          }
        />
      )}
    </SubScreen>
  );
}
