import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';

import type { Services } from '../../services/services';
import { refetchOnChanges } from './refetch-on-changes';
import { ServicesContext } from './services-context';

type Props = { services: Services; children: ReactNode };

export function DataProvider({ services, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => refetchOnChanges(services, queryClient), [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function createQueryClient(): QueryClient {
  // The default networkMode, 'online', pauses local reads and writes while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
