import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components';
import { useAccess, useSyncStatus } from '@/shared/hooks';
import { useKeptDrafts } from '@/shared/drafts/useKeptDrafts';
import { useAction } from '@/shared/forms/useAction';

/** Asks first only when signing out has a cost. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const access = useAccess();
  const unsent = useSyncStatus(({ pending }) => pending);
  const online = useSyncStatus((status) => status.online);
  const [isAsking, setAsking] = useState(false);
  const signOut = useAction(() => access.signOut());
  const unsaved = useKeptDrafts().map(({ codes, subjectNumber: number }) =>
    t('signOutUnsaved', { number, codes: codes.join(', ') || '…' }),
  );
  const warnings = [
    ...unsaved,
    unsent > 0 && t('signOutUnsent', { count: unsent }),
    !online && t('signOutOffline'),
  ].filter(Boolean);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut')}
        onPress={warnings.length > 0 ? () => setAsking(true) : signOut.run}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('signOutTitle')}
        message={warnings.join('\n\n')}
        confirmLabel={t('signOutAnyway')}
        busy={signOut.busy}
        onConfirm={signOut.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
