import { atom } from 'jotai/vanilla';

export type SyncStatus =
  /** The first sync of this process has not compared the system store yet. */
  | { state: 'starting' }
  | { state: 'importing'; importedCount: number; totalCount: number }
  | { state: 'idle' }
  | { state: 'failed' };

export const syncStatusAtom = atom<SyncStatus>({ state: 'starting' });
