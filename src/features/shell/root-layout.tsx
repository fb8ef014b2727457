import { useEffect, type ReactNode } from 'react';

import { OverlayHost } from '../../ui/overlay-host';
import { ToastHost } from '../../ui/toast';
import { startMessaging } from '../../use-cases/sync/start-messaging';
import { useServices } from '../data/services-context';
import { useDeviceAccess } from '../data/use-device-access';
import { useSettings } from '../data/use-settings';
import { ComposeIntentHandler } from '../new-message/compose-intent-handler';
import { AppWindow } from './app-window';
import { RootStack } from './root-stack';
import { useAppLanguage } from './use-app-language';

export function RootLayout(): ReactNode {
  const services = useServices();
  const { theme } = useSettings();
  const language = useAppLanguage();
  // Suspends here, behind the splash screen, so that no screen has to.
  useDeviceAccess();

  useEffect(() => startMessaging(services), [services]);

  return (
    <AppWindow themeSetting={theme} language={language}>
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      <ToastHost />
      <ComposeIntentHandler />
    </AppWindow>
  );
}
