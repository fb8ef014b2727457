import type { Services } from '../../services/services';
import { readLockRecord } from './app-lock-store';

export async function isAppLockEnabled(services: Pick<Services, 'secureStore'>): Promise<boolean> {
  return (await readLockRecord(services, 'appLock')) !== null;
}
