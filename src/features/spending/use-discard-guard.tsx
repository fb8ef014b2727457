import { router, usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../ui/app-bar';
import { ConfirmDialog } from '../../ui/confirm-dialog';

type DiscardGuard = {
  discardDialog: ReactNode;
  /** Goes back without asking. */
  leaveScreen(): void;
  /** Replaces the screen with the route at `path` without asking. */
  replaceScreen(path: string): void;
};

/** Asks before the user leaves a form with unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const [state, setState] = useState<'editing' | 'asking' | 'leaving'>('editing');
  const [replacementPath, setReplacementPath] = useState<string | null>(null);
  const leaveScreen = (): void => setState('leaving');
  usePreventRemove(hasChanges && state !== 'leaving' && replacementPath === null, () =>
    setState('asking'),
  );
  useEffect(() => {
    if (state === 'leaving') {
      navigateBack();
    } else if (replacementPath !== null) {
      router.replace(replacementPath);
    }
  }, [replacementPath, state]);

  const discardDialog = state === 'asking' && (
    <ConfirmDialog
      title={t('spending.editor.discardTitle')}
      confirmLabel={t('spending.editor.discard')}
      isDanger
      onConfirm={leaveScreen}
      onDismiss={() => setState('editing')}
    />
  );
  return { discardDialog, leaveScreen, replaceScreen: setReplacementPath };
}
