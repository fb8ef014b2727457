import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { appLockAtom } from '../../use-cases/app-lock/lock-status';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';

/** `isEnabled` is false while the phone has no fingerprint or face, whatever the setting. */
export function useBiometricUnlock(): { isEnrolled: boolean; isEnabled: boolean } {
  const { biometrics } = useServices();
  const appLock = useAtomValue(appLockAtom);
  const { data: isEnrolled = false } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'biometricEnrollment'],
    queryFn: () => biometrics.isEnrolled(),
  });
  return { isEnrolled, isEnabled: isEnrolled && appLock?.isBiometricEnabled === true };
}
