import { atom } from 'jotai/vanilla';

import type { Services } from '../../services/services';
import { isUnlockedAtom } from '../app-lock/lock-status';

/** Set by the thread screen while it has the focus. */
export const focusedThreadIdAtom = atom<number | null>(null);

/** A focused thread is not visible while the app is locked, the screen is off or another app is in front. */
export function isThreadVisible(
  { appActivity, store }: Pick<Services, 'appActivity' | 'store'>,
  threadId: number,
): boolean {
  return (
    appActivity.isActive() &&
    store.get(isUnlockedAtom) &&
    store.get(focusedThreadIdAtom) === threadId
  );
}
