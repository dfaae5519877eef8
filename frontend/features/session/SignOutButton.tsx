import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components';
import { useSession, useSyncStatus } from '@/data/hooks';
import { useKeptDrafts } from '@/features/drafts/useKeptDrafts';
import { useAction } from '@/features/forms/useAction';

/** Asks first only when signing out has a cost. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation('session');
  const session = useSession();
  const unsent = useSyncStatus(({ pending }) => pending);
  const online = useSyncStatus((status) => status.online);
  const [isAsking, setAsking] = useState(false);
  const signOut = useAction(() => session.signOut());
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
