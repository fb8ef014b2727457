import type { UseQueryOptions } from '@tanstack/react-query';

import type { AdConsent, Ads } from '../../services/ads';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';

/** Gathers consent once per launch. After a failure it runs again on return to the foreground. */
export function createAdConsentQuery(ads: Ads): UseQueryOptions<AdConsent> {
  return {
    queryKey: [DEVICE_QUERY_KEY, 'adConsent'],
    queryFn: () => ads.gatherConsent(),
    gcTime: Infinity,
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
  };
}
