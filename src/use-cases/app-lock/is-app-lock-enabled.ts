import type { Services } from '../../services/services';

export const APP_LOCK_KEY = 'appLock';

export async function isAppLockEnabled({
  secureStore,
}: Pick<Services, 'secureStore'>): Promise<boolean> {
  return (await secureStore.getValue(APP_LOCK_KEY)) !== null;
}
