import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import type { Services } from '../../services/services';
import { FONT_SOURCES } from '../../ui/fonts';
import { applyLanguage } from '../../use-cases/settings/apply-language';
import { DataProvider } from '../data/data-provider';
import { FailureScreen } from './failure-screen';

type Props = { loadServices: () => Promise<Services>; children: ReactNode };

type LoadState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; services: Services };

/** Renders `children` once the fonts, the database and the language are ready. */
export function AppLoader({ loadServices, children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') {
      void loadApp(loadServices).then(setState);
    }
  }, [loadServices, state.status]);

  if (state.status === 'loading' || (!areFontsLoaded && fontError === null)) {
    return null;
  }
  if (state.status === 'failed') {
    return <FailureScreen retry={() => setState({ status: 'loading' })} />;
  }
  return <DataProvider services={state.services}>{children}</DataProvider>;
}

async function loadApp(loadServices: () => Promise<Services>): Promise<LoadState> {
  try {
    const services = await loadServices();
    await applyLanguage(services);
    return { status: 'loaded', services };
  } catch {
    return { status: 'failed' };
  }
}
