import { Mutex } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import type { Services } from '../../services/services';

type ProcessLock = <Result>(
  services: Pick<Services, 'store'>,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs its operations one at a time within a process. */
export function createProcessLock(): ProcessLock {
  const mutexAtom = atom(() => new Mutex());
  return async ({ store }, operation) => {
    const mutex = store.get(mutexAtom);
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  };
}
