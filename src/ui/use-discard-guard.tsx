import { router, usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { DiscardDialog } from './discard-dialog';
import { navigateBack } from './navigate-back';

type DiscardGuard = {
  discardDialog: ReactNode;
  /** Goes back without asking. */
  leaveScreen(): void;
  /** Replaces the screen with the route at `path` without asking. */
  replaceScreen(path: string): void;
};

/** Asks before the user leaves a form with unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const [state, setState] = useState<'editing' | 'confirming' | 'leaving'>('editing');
  const [replacementPath, setReplacementPath] = useState<string | null>(null);
  const leaveScreen = (): void => setState('leaving');
  usePreventRemove(hasChanges && state !== 'leaving' && replacementPath === null, () =>
    setState('confirming'),
  );
  useEffect(() => {
    if (state === 'leaving') {
      navigateBack();
    } else if (replacementPath !== null) {
      router.replace(replacementPath);
    }
  }, [replacementPath, state]);

  const discardDialog = state === 'confirming' && (
    <DiscardDialog onConfirm={leaveScreen} onDismiss={() => setState('editing')} />
  );
  return { discardDialog, leaveScreen, replaceScreen: setReplacementPath };
}
