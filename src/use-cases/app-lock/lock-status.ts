import { atom } from 'jotai/vanilla';

import type { AppLock } from '../../domain/app-lock/app-lock';

/** 'concealed' hides the content in the background, before it is known whether the app will lock. */
type LockStatus = 'locked' | 'concealed' | 'unlocked';

/** Mirrors the secure store once `loadAppLock` has run. Null while App Lock is off. */
export const appLockAtom = atom<AppLock | null>(null);

/** The status that applies while App Lock is on. */
export const sessionStatusAtom = atom<LockStatus>('locked');

export const lockStatusAtom = atom<LockStatus>((get) =>
  get(appLockAtom) === null ? 'unlocked' : get(sessionStatusAtom),
);

export const isUnlockedAtom = atom((get) => get(lockStatusAtom) === 'unlocked');
