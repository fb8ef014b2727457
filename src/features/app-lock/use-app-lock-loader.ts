import { useSuspenseQuery } from '@tanstack/react-query';

import { loadAppLock } from '../../use-cases/app-lock/configure-app-lock';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';

/** Suspends until the lock status is known. If the secure store fails, no screen renders. */
export function useAppLockLoader(): void {
  const services = useServices();
  useSuspenseQuery({
    queryKey: [DEVICE_QUERY_KEY, 'appLock'],
    queryFn: () => loadAppLock(services),
    staleTime: 'static',
  });
}
