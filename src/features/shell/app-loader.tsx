import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { setLanguage } from '../../i18n/i18n';
import { resolveLanguage } from '../../i18n/languages';
import type { PlatformServices, Services } from '../../services/services';
import { FONT_SOURCES } from '../../ui/fonts';
import { rebuildDatabase } from '../../use-cases/recovery/rebuild-database';
import { applyLanguage } from '../../use-cases/settings/apply-language';
import { DataProvider } from '../data/data-provider';
import { RecoveryProgressScreen, RecoveryScreen } from './recovery-screen';

type Props = {
  loadServices: () => Promise<Services>;
  platformServices: PlatformServices;
  children: ReactNode;
};

type Attempt = 'open' | 'retry' | 'rebuild';

type LoadState =
  { status: 'loading' | 'failed'; attempt: Attempt } | { status: 'loaded'; services: Services };

/** Renders `children` once the fonts, the database and the language are ready. */
export function AppLoader({ loadServices, platformServices, children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [state, setState] = useState<LoadState>({ status: 'loading', attempt: 'open' });

  useEffect(() => {
    if (state.status === 'loading') {
      void loadApp(platformServices, loadServices, state.attempt).then(setState);
    }
  }, [loadServices, platformServices, state]);

  if (!areFontsLoaded && fontError === null) {
    return null;
  }
  if (state.status === 'loading') {
    // The splash screen covers the first attempt.
    return state.attempt === 'open' ? null : <RecoveryProgressScreen />;
  }
  if (state.status === 'loaded') {
    return <DataProvider services={state.services}>{children}</DataProvider>;
  }
  return (
    <RecoveryScreen
      hasRebuildFailed={state.attempt === 'rebuild'}
      onRetry={() => setState({ status: 'loading', attempt: 'retry' })}
      onRebuild={() => setState({ status: 'loading', attempt: 'rebuild' })}
    />
  );
}

async function loadApp(
  platformServices: PlatformServices,
  loadServices: () => Promise<Services>,
  attempt: Attempt,
): Promise<LoadState> {
  try {
    if (attempt === 'rebuild') {
      await rebuildDatabase(platformServices, loadServices);
    }
    const services = await loadServices();
    await applyLanguage(services);
    return { status: 'loaded', services };
  } catch {
    // The language setting is in the database, so the recovery screen follows the phone.
    const languageTags = platformServices.deviceInfo.listLanguageTags();
    setLanguage(resolveLanguage(null, languageTags), languageTags);
    return { status: 'failed', attempt };
  }
}
