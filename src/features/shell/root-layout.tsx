import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';

import { OverlayHost } from '../../ui/overlay-host';
import { ToastHost } from '../../ui/toast';
import { isUnlockedAtom } from '../../use-cases/app-lock/lock-status';
import { startMessaging } from '../../use-cases/sync/start-messaging';
import { LockGate } from '../app-lock/lock-gate';
import { useAppLockLoader } from '../app-lock/use-app-lock-loader';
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
  // These suspend here, behind the splash screen, so that no screen has to.
  useDeviceAccess();
  useAppLockLoader();
  const isUnlocked = useAtomValue(isUnlockedAtom);

  useEffect(() => startMessaging(services), [services]);

  return (
    <AppWindow themeSetting={theme} language={language}>
      <LockGate>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
      </LockGate>
      {isUnlocked && <ToastHost />}
      {isUnlocked && <ComposeIntentHandler />}
    </AppWindow>
  );
}
