import { useSuspenseQuery } from '@tanstack/react-query';

import { getSettings } from '../../database/settings';
import type { Settings } from '../../domain/settings/settings';
import { useServices } from './services-context';

/** Suspends only on the first call, which the root layout makes. */
export function useSettings(): Settings {
  const { database } = useServices();
  return useSuspenseQuery({ queryKey: ['settings'], queryFn: () => getSettings(database) }).data;
}
