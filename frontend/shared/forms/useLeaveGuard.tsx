import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, goBack, useInFront } from '@/components';
import { useBrowserBack } from './useBrowserBack';

export interface LeaveGuard {
  /** Belongs anywhere in the screen. */
  readonly question: ReactElement;
  /** Navigates with no question, once the work is saved. */
  readonly leave: (navigate: () => void) => void;
}

/** Asks before the back arrow, button or swipe takes a screen with unsaved work away. */
export function useLeaveGuard(hasUnsavedWork: boolean, onDiscard?: () => void): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedWork, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  useBrowserBack(useInFront() && hasUnsavedWork, goBack);
  return {
    leave(navigate) {
      isSaved.current = true;
      navigate();
    },
    question: (
      <ConfirmDialog
        destructive
        visible={held !== null}
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        confirmLabel={t('unsaved.discard')}
        cancelLabel={t('unsaved.keep')}
        onConfirm={() => {
          onDiscard?.();
          if (held) navigation.dispatch(held);
        }}
        onCancel={() => setHeld(null)}
      />
    ),
  };
}
