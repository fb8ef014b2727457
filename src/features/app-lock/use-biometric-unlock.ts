import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { appLockAtom } from '../../use-cases/app-lock/lock-status';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';

/** `isUnavailable` means that the phone has no fingerprint or face, which overrides the setting. */
export function useBiometricUnlock(): { isUnavailable: boolean; isEnabled: boolean } {
  const { biometrics } = useServices();
  const appLock = useAtomValue(appLockAtom);
  const { data: isEnrolled } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'biometricEnrollment'],
    queryFn: () => biometrics.isEnrolled(),
  });
  return {
    isUnavailable: isEnrolled === false,
    isEnabled: isEnrolled === true && appLock?.isBiometricEnabled === true,
  };
}
