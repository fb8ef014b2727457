import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';

import { AppLoader } from './features/shell/app-loader';
import type { PlatformServices, Services } from './services/services';

const routes = require.context('./app');

/** `loadServices` comes from `createServicesLoader`. `Frame` is rendered around the whole app. */
export function registerApp(
  loadServices: () => Promise<Services>,
  platformServices: PlatformServices,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Frame>
      <AppLoader loadServices={loadServices} platformServices={platformServices}>
        <ExpoRoot context={routes} />
      </AppLoader>
    </Frame>
  ));
}
