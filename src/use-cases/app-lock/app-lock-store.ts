import type { AppLock } from '../../domain/app-lock/app-lock';
import type { FailedAttempts } from '../../domain/app-lock/lockout';
import type { Services } from '../../services/services';

/** Kept in the secure store, so that no backup contains them and a rebuilt database keeps them. */
type LockRecords = { appLock: AppLock; failedPinAttempts: FailedAttempts };

export async function readLockRecord<Key extends keyof LockRecords>(
  { secureStore }: Pick<Services, 'secureStore'>,
  key: Key,
): Promise<LockRecords[Key] | null> {
  const json = await secureStore.getValue(key);
  return json === null ? null : JSON.parse(json);
}

/** A null `record` deletes the key. */
export function writeLockRecord<Key extends keyof LockRecords>(
  { secureStore }: Pick<Services, 'secureStore'>,
  key: Key,
  record: LockRecords[Key] | null,
): Promise<void> {
  return record === null
    ? secureStore.deleteValue(key)
    : secureStore.setValue(key, JSON.stringify(record));
}
