import { atom } from 'jotai/vanilla';

export type SyncStatus =
  /** The first sync of this process has not compared the system store yet. */
  | { state: 'starting' }
  /** The system store cannot be compared without the SMS permission. */
  | { state: 'noAccess' }
  | { state: 'importing'; importedCount: number; totalCount: number }
  | { state: 'idle' }
  | { state: 'failed' };

export const syncStatusAtom = atom<SyncStatus>({ state: 'starting' });
